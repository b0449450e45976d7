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

/** What is wrong with a pickup time, if anything. Days are counted in UTC, which Morocco keeps. */
export function pickupProblem(
  pickupAt: string,
  availableFrom: PlainDate,
  now: number,
): FieldProblem | undefined {
  const at = Date.parse(pickupAt);
  if (at < now) return 'pickup_past';
  if (at < Date.parse(availableFrom)) return 'pickup_early';
  const dayOf = (instant: number): PlainDate => new Date(instant).toISOString().slice(0, 10);
  return dayOf(at) > shiftYears(dayOf(now), 1) ? 'date_range' : undefined;
}
