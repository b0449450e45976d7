import { formatNumber } from './number-format';

/** Reasons that a farmer picks with one tap. */
export const READY_REASONS = ['not_enough_left', 'price_moved', 'birds_not_ready', 'sold_elsewhere'] as const;
export type ReadyReason = (typeof READY_REASONS)[number];

/** The first three are given by the rules, never by a farmer. */
export const REJECT_CODES = ['sold_out', 'offer_closed', 'terms_changed', ...READY_REASONS] as const;
export type RejectCode = (typeof REJECT_CODES)[number];

export const REJECT_REASON_TEXT = {
  sold_out: 'Sold out',
  offer_closed: 'Offer closed',
  terms_changed: 'The terms have changed',
  not_enough_left: 'Only {{kg}} left',
  price_moved: 'The price has changed',
  birds_not_ready: 'The birds are not ready',
  sold_elsewhere: 'Sold to another buyer',
} as const satisfies Record<RejectCode, string>;

export interface Rejection {
  readonly rejectCode: RejectCode | null;
  /** The farmer's own words. */
  readonly rejectNote: string | null;
  /** What the offer had left at that moment, kept for `not_enough_left`. */
  readonly rejectRemainingKg: number | null;
}

/** The API's `rejectReason`: the farmer's words, or else the code in English. */
export function rejectReasonOf({ rejectCode, rejectNote, rejectRemainingKg }: Rejection): string | null {
  if (rejectNote !== null || rejectCode === null) return rejectNote;
  return REJECT_REASON_TEXT[rejectCode].replace('{{kg}}', `${formatNumber(rejectRemainingKg ?? 0, 'en')} kg`);
}
