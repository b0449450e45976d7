// For a phone that lists what it has saved: which rows a list holds, and in what order.
import { toHundredths } from './money';
import { REGION_CODES } from './regions';
import type { BrowseFilters } from './schemas/offers';
import type { Offer } from './schemas/shapes';
import { isOneOf, OFFER_STATUSES, type OfferSort, SCALE_TYPES } from './vocabulary';

export function matchesBrowse(offer: Offer, { region, scale, minKg, maxKg }: BrowseFilters): boolean {
  const weight = toHundredths(offer.avgWeightKg);
  return (
    offer.status === 'active' &&
    (region ?? offer.region) === offer.region &&
    (scale ?? offer.scaleType) === offer.scaleType &&
    weight >= toHundredths(minKg ?? offer.avgWeightKg) &&
    weight <= toHundredths(maxKg ?? offer.avgWeightKg)
  );
}

/** Rows of one millisecond tie, since the wire does not carry the microseconds that order them on the server. */
export function byNewest(a: { createdAt: string }, b: { createdAt: string }): number {
  return Number(a.createdAt < b.createdAt) - Number(a.createdAt > b.createdAt);
}

export const OFFER_ORDERS: Record<OfferSort, (a: Offer, b: Offer) => number> = {
  newest: byNewest,
  price: (a, b) => toHundredths(a.pricePerKgMad) - toHundredths(b.pricePerKgMad) || byNewest(a, b),
};

/** False for an offer with a value from a newer server. Nobody should act on terms that they cannot read. */
export function isUnderstood({ status, scaleType, region }: Offer): boolean {
  return isOneOf(OFFER_STATUSES, status) && isOneOf(SCALE_TYPES, scaleType) && isOneOf(REGION_CODES, region);
}
