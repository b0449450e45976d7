/** A calendar day, `YYYY-MM-DD`, that no time zone shifts. Such strings sort in date order. */
export type PlainDate = string;

function shiftYears(date: PlainDate, years: number): string {
  return `${Number(date.slice(0, 4)) + years}${date.slice(4)}`;
}

/** Within a year of today either way. The date that an offer already has never blocks an edit. */
export function isAvailableDateAllowed(date: PlainDate, today: PlainDate, current?: PlainDate): boolean {
  return date === current || (date >= shiftYears(today, -1) && date <= shiftYears(today, 1));
}
