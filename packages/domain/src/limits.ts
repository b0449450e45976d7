export interface Range {
  readonly min: number;
  readonly max: number;
}

/** Both ends are allowed. Text lengths count code points. */
export const LIMITS = {
  avgWeightKg: { min: 0.5, max: 6 },
  totalKg: { min: 50, max: 100_000 },
  requestedKg: { min: 1, max: 100_000 },
  pricePerKgMad: { min: 5, max: 100 },
  displayName: { min: 1, max: 60 },
  label: { min: 0, max: 40 },
  freeText: { min: 0, max: 300 },
  password: { min: 8, max: 128 },
  pageSize: { min: 1, max: 100 },
} as const satisfies Record<string, Range>;

export const DEFAULT_PAGE_SIZE = 20;

/** How long the server remembers an idempotency key. */
export const REQUEST_KEY_DAYS = 30;

/** How long a notification is kept once it has been read, counted from when it was sent. */
export const READ_NOTIFICATION_DAYS = 90;

export function isWithin(value: number, range: Range): boolean {
  return value >= range.min && value <= range.max;
}
