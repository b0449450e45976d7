import type { Offer } from './schemas/shapes';

const DAY_MS = 86_400_000;

/** At this age the farmer is asked whether the birds are still for sale. */
export const ASK_AFTER_DAYS = 2;
export const PAUSE_AFTER_DAYS = 7;

type Aging = Pick<Offer, 'confirmedAt' | 'availableFrom'>;

/** Whole days since the later of its last confirmation and the day that its birds were ready. */
export function offerAgeDays({ confirmedAt, availableFrom }: Aging, now: number): number {
  const since = Math.max(Date.parse(confirmedAt), Date.parse(availableFrom));
  return Math.max(0, Math.floor((now - since) / DAY_MS));
}

/** An offer has reached the age of being paused if both its confirmation and its date are no later than this. */
export function forgottenSince(now: number): string {
  return new Date(now - PAUSE_AFTER_DAYS * DAY_MS).toISOString();
}

export function needsConfirming(offer: Aging & Pick<Offer, 'status'>, now: number): boolean {
  return offer.status === 'active' && offerAgeDays(offer, now) >= ASK_AFTER_DAYS;
}
