import {
  type Decimal,
  estimateBirds,
  formatNumber,
  formatPhone,
  isErrorCode,
  isFieldProblem,
  isOneOf,
  type Language,
  type MarketSummary,
  OFFER_STATUSES,
  type OfferStatus,
  ORDER_STATUSES,
  type OrderStatus,
  type Party,
  type PlainDate,
  REGION_CODES,
  type RegionCode,
  REGIONS,
  REJECT_CODES,
  type Rejection,
  type Role,
  SCALE_TYPES,
  type ScaleType,
  type WeightRange,
} from '@poultry-market/domain';
import { format } from 'date-fns/format';
import { arMA } from 'date-fns/locale/ar-MA';
import { enUS } from 'date-fns/locale/en-US';
import { fr } from 'date-fns/locale/fr';
import type { TFunction } from 'i18next';
import { ApiError, NetworkError } from '@/lib/api/failures';
import { fromPlainDate, toPlainDate } from '@/lib/device/plain-date';
import { leftToRight, userText } from './bidi';
import { i18n } from './index';

const DATE_LOCALES = { ar: arMA, fr, en: enUS };

/** Turns the market's values into words, in one language. */
export class Wording {
  readonly t: TFunction;

  constructor(
    readonly language: Language,
    private readonly today: PlainDate = toPlainDate(new Date()),
  ) {
    this.t = i18n.getFixedT(language);
  }

  get isRtl(): boolean {
    return this.language === 'ar';
  }

  private inOrder(text: string): string {
    return this.isRtl ? leftToRight(text) : text;
  }

  number(value: number | Decimal): string {
    return this.inOrder(formatNumber(value, this.language));
  }

  /** A figure to put in a field: no grouping and no hidden marks. */
  editable(value: number | Decimal): string {
    return this.language === 'en' ? String(value) : String(value).replace('.', ',');
  }

  /** "2.20" reads "2.2". */
  weightFigure(kg: Decimal): string {
    return this.number(Number(kg));
  }

  weight(kg: Decimal): string {
    return this.kg(Number(kg));
  }

  kg(kg: number): string {
    return `${this.number(kg)} ${this.t('units.kg')}`;
  }

  money(mad: Decimal): string {
    return `${this.number(mad)} ${this.t('units.mad')}`;
  }

  price(madPerKg: Decimal): string {
    return `${this.number(madPerKg)} ${this.t('units.madPerKg')}`;
  }

  birds(kg: number, avgWeightKg: Decimal): string {
    return this.t('units.birds', { count: estimateBirds(kg, avgWeightKg) });
  }

  kgInBirds(kg: number, avgWeightKg: Decimal): string {
    return `${this.kg(kg)} ${this.birds(kg, avgWeightKg)}`;
  }

  weightRange({ minKg, maxKg }: WeightRange): string | null {
    if (minKg && maxKg)
      return this.t('ranges.between', { low: this.weightFigure(minKg), high: this.weight(maxKg) });
    if (minKg) return this.t('ranges.atLeast', { low: this.weight(minKg) });
    return maxKg ? this.t('ranges.atMost', { high: this.weight(maxKg) }) : null;
  }

  market(summary: MarketSummary | null): string {
    if (summary === null) return this.t('market.none');
    const { offers, minPriceMad, maxPriceMad } = summary;
    const high = this.price(maxPriceMad);
    const prices =
      minPriceMad === maxPriceMad ? high : this.t('ranges.between', { low: this.number(minPriceMad), high });
    return `${this.t('market.offers', { count: offers })} · ${prices}`;
  }

  /** A newer server may send a value that this app has no words for. */
  private get unknown(): string {
    return this.t('unknown.value');
  }

  scale(type: ScaleType): string {
    return isOneOf(SCALE_TYPES, type) ? this.t(`scales.${type}`) : this.unknown;
  }

  offerStatus(status: OfferStatus): string {
    return isOneOf(OFFER_STATUSES, status) ? this.t(`offerStatuses.${status}`) : this.unknown;
  }

  orderStatus(status: OrderStatus, role: Role | null): string {
    if (!isOneOf(ORDER_STATUSES, status)) return this.unknown;
    return this.t(`orderStatuses.${status === 'pending' && role === 'wholesaler' ? 'underReview' : status}`);
  }

  region(code: RegionCode): string {
    if (!isOneOf(REGION_CODES, code)) return this.unknown;
    return this.isRtl ? REGIONS[code].nameAr : REGIONS[code].nameFr;
  }

  written(text: string): string {
    return userText(text, this.isRtl);
  }

  name(party: Pick<Party, 'displayName' | 'deleted'>): string {
    return party.deleted ? this.t('party.deleted') : this.written(party.displayName.replace(/\s+/g, ' '));
  }

  phone(e164: string): string {
    return this.inOrder(formatPhone(e164));
  }

  identifier(identifier: string): string {
    return identifier.includes('@') ? this.inOrder(identifier) : this.phone(identifier);
  }

  private formatted(date: Date, pattern: string): string {
    return format(date, pattern, { locale: DATE_LOCALES[this.language] });
  }

  date(date: PlainDate): string {
    return this.formatted(fromPlainDate(date), 'd MMMM yyyy');
  }

  month(instant: string): string {
    return this.formatted(new Date(instant), 'MMMM yyyy');
  }

  time(instant: string | number): string {
    const moment = new Date(instant);
    const day = toPlainDate(moment);
    return this.t('time.at', {
      day: day === this.today ? this.t('time.today') : this.date(day),
      time: this.formatted(moment, 'HH:mm'),
    });
  }

  availability(from: PlainDate): string {
    return from <= this.today
      ? this.t('offer.availableNow')
      : this.t('offer.availableOn', { date: this.date(from) });
  }

  /** The coded reason in the reader's language, then the farmer's own words. */
  rejection({ rejectCode, rejectNote, rejectRemainingKg }: Rejection): string {
    const coded =
      rejectCode &&
      (isOneOf(REJECT_CODES, rejectCode)
        ? this.t(`rejectReasons.${rejectCode}`, { kg: this.kg(rejectRemainingKg ?? 0) })
        : this.t('unknown.reason'));
    return [coded, rejectNote && this.written(rejectNote)].filter(Boolean).join('\n');
  }

  /** A newer server may name a problem that this app has no words for; its English is shown then. */
  problem(keyOrMessage: string): string {
    return isFieldProblem(keyOrMessage) ? this.t(`problems.${keyOrMessage}`) : keyOrMessage;
  }

  failure(error: Error): string {
    if (error instanceof NetworkError) return this.t('failures.network');
    if (!(error instanceof ApiError)) return this.t('failures.unexpected');
    if (error.retryAfterSeconds)
      return this.t('failures.wait', { count: Math.ceil(error.retryAfterSeconds / 60) });
    return isErrorCode(error.code) ? this.t(`errors.${error.code}`) : error.message;
  }
}
