import type { PlainDate } from '@poultry-market/domain';
import { format } from 'date-fns/format';

/** From the device's own calendar: just after midnight, `toISOString` would give yesterday. */
export function toPlainDate(date: Date): PlainDate {
  return format(date, 'yyyy-MM-dd');
}

/** Noon on that day, device time, which no clock change can move to another day. */
export function fromPlainDate(date: PlainDate): Date {
  return new Date(`${date}T12:00:00`);
}

export function today(): PlainDate {
  return toPlainDate(new Date());
}
