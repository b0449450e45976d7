// Birds are loaded at night, and a night goes by the date of its evening. All of it is in the phone's own time.
import { comesTooEarly, type Order, type PlainDate } from '@poultry-market/domain';
import { fromPlainDate, toPlainDate } from './plain-date';

const HOUR_MS = 3_600_000;
const NIGHT_ENDS_AT = 6;
export const LOADING_HOURS = [20, 21, 22, 23, 0, 1, 2, 3, 4, 5];

export function daysAfter(date: PlainDate, days: number): PlainDate {
  const noon = fromPlainDate(date);
  noon.setDate(noon.getDate() + days);
  return toPlainDate(noon);
}

/** The night that a moment lies in, or by day the night to come. */
export function nightOf(moment: string | number): PlainDate {
  const date = new Date(moment);
  return daysAfter(toPlainDate(date), date.getHours() < NIGHT_ENDS_AT ? -1 : 0);
}

export function instantIn(night: PlainDate, hour: number): string {
  const moment = fromPlainDate(daysAfter(night, hour < NIGHT_ENDS_AT ? 1 : 0));
  moment.setHours(hour);
  return moment.toISOString();
}

const LOADING_TAKES_MS = 2 * HOUR_MS;
const UNPLANNED_WAIT_MS = 48 * HOUR_MS;

/** An accepted order whose truck should have come and gone. */
export function isOverdue({ status, pickupAt, decidedAt, offer }: Order, now: number): boolean {
  if (status !== 'accepted') return false;
  if (pickupAt && !comesTooEarly(pickupAt, offer.availableFrom))
    return now > Date.parse(pickupAt) + LOADING_TAKES_MS;
  return now > Math.max(Date.parse(decidedAt ?? ''), Date.parse(offer.availableFrom)) + UNPLANNED_WAIT_MS;
}
