import type { Language, PlainDate } from '@poultry-market/domain';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { arMA } from 'date-fns/locale/ar-MA';
import { enUS } from 'date-fns/locale/en-US';
import { fr } from 'date-fns/locale/fr';
import type { TFunction } from 'i18next';
import { daysAfter, nightOf } from '../device/nights';
import { fromPlainDate, today as deviceToday, toPlainDate } from '../device/plain-date';
import { i18n } from './index';

const DATE_LOCALES = { ar: arMA, fr, en: enUS };
const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

/** Dates, hours and nights in words, in one language and in the phone's own time. */
export class TimeWording {
  readonly t: TFunction;

  constructor(
    readonly language: Language,
    private readonly today: PlainDate = deviceToday(),
  ) {
    this.t = i18n.getFixedT(language);
  }

  private formatted(date: Date, pattern: string): string {
    return format(date, pattern, { locale: DATE_LOCALES[this.language] });
  }

  private span(ms: number): string {
    return formatDistanceStrict(Math.max(ms, MINUTE_MS), 0, {
      locale: DATE_LOCALES[this.language],
      roundingMethod: 'floor',
    });
  }

  date(date: PlainDate): string {
    return this.formatted(fromPlainDate(date), 'd MMMM yyyy');
  }

  /** For cards: the year only when it is another. */
  shortDate(date: PlainDate): string {
    const month = this.language === 'ar' ? 'MMMM' : 'MMM';
    return this.formatted(
      fromPlainDate(date),
      date.slice(0, 4) === this.today.slice(0, 4) ? `d ${month}` : `d ${month} yyyy`,
    );
  }

  day(date: PlainDate): string {
    return date === this.today ? this.t('time.today') : this.date(date);
  }

  month(instant: string): string {
    return this.formatted(new Date(instant), 'MMMM yyyy');
  }

  clock(instant: string | number): string {
    return this.formatted(new Date(instant), 'HH:mm');
  }

  time(instant: string | number): string {
    return this.t('time.at', { day: this.day(toPlainDate(new Date(instant))), time: this.clock(instant) });
  }

  shortTime(instant: string): string {
    const date = toPlainDate(new Date(instant));
    return date === this.today
      ? this.time(instant)
      : this.t('time.at', { day: this.shortDate(date), time: this.clock(instant) });
  }

  /** By the calendar, which leaves no doubt about an hour after midnight. */
  weekdayTime(instant: string): string {
    return this.t('time.at', {
      day: this.formatted(new Date(instant), 'EEEE d MMMM'),
      time: this.clock(instant),
    });
  }

  datedNight(night: PlainDate): string {
    return this.t('pickup.nightOf', { date: this.shortDate(night) });
  }

  private nearNight(night: PlainDate, now: number): string | undefined {
    const names = { [-1]: 'lastNight', 0: 'tonight', 1: 'tomorrowNight' } as const;
    const days = ([-1, 0, 1] as const).find((each) => night === daysAfter(nightOf(now), each));
    return days === undefined ? undefined : this.t(`pickup.${names[days]}`);
  }

  night(night: PlainDate, now: number): string {
    return this.nearNight(night, now) ?? this.datedNight(night);
  }

  /** Further off it goes by the calendar: an evening's date beside 02:00 would read as a day early. */
  pickup(instant: string, now: number): string {
    const night = this.nearNight(nightOf(instant), now);
    return night
      ? `${night} ${this.clock(instant)}`
      : this.t('pickup.dated', { time: this.shortTime(instant) });
  }

  waited(since: string, now: number): string {
    return this.t('order.waited', { span: this.span(now - Date.parse(since)) });
  }

  age(days: number): string {
    return days === 0 ? this.t('offer.upToDate') : this.t('offer.age', { span: this.span(days * DAY_MS) });
  }

  availability(from: PlainDate): string {
    return from <= this.today
      ? this.t('offer.availableNow')
      : this.t('offer.readyOn', { date: this.shortDate(from) });
  }
}
