import type { FieldProblem } from './problems';

/** A calendar day, `YYYY-MM-DD`, that no time zone shifts. Such strings sort in date order. */
export type PlainDate = string;

function shiftYears(date: PlainDate, years: number): string {
  return `${Number(date.slice(0, 4)) + years}${date.slice(4)}`;
}

/** Within a year of today either way. The date that an offer already has never blocks an edit. */
export function isAvailableDateAllowed(date: PlainDate, today: PlainDate, current?: PlainDate): boolean {
  return date === current || (date >= shiftYears(today, -1) && date <= shiftYears(today, 1));
}

/** The truck would come before the birds are ready. Days are counted in UTC, which Morocco keeps. */
export function comesTooEarly(pickupAt: string | null | undefined, availableFrom: PlainDate): boolean {
  return !!pickupAt && Date.parse(pickupAt) < Date.parse(availableFrom);
}

/** What is wrong with a pickup time, if anything. */
export function pickupProblem(
  pickupAt: string,
  availableFrom: PlainDate,
  now: number,
): FieldProblem | undefined {
  const at = Date.parse(pickupAt);
  if (at < now) return 'pickup_past';
  if (comesTooEarly(pickupAt, availableFrom)) return 'pickup_early';
  const today = new Date(now);
  const tooLate = Date.UTC(today.getUTCFullYear() + 1, today.getUTCMonth(), today.getUTCDate() + 1);
  return at >= tooLate ? 'date_range' : undefined;
}
