// For a phone that lists what it has saved: which rows a list holds, and in what order.
import { toHundredths } from './money';
import { REGION_CODES } from './regions';
import type { BrowseFilters } from './schemas/offers';
import type { Offer, Order } from './schemas/shapes';
import { isOneOf, OFFER_STATUSES, type OfferSort, SCALE_TYPES } from './vocabulary';

export function matchesBrowse(offer: Offer, filters: BrowseFilters): boolean {
  const { region, scale, minKg, maxKg, minStockKg = 0, availableBy } = filters;
  const weight = toHundredths(offer.avgWeightKg);
  return (
    offer.status === 'active' &&
    (region?.includes(offer.region) ?? true) &&
    offer.remainingKg >= minStockKg &&
    offer.availableFrom <= (availableBy ?? offer.availableFrom) &&
    (scale ?? offer.scaleType) === offer.scaleType &&
    weight >= toHundredths(minKg ?? offer.avgWeightKg) &&
    weight <= toHundredths(maxKg ?? offer.avgWeightKg)
  );
}

/** Rows of one millisecond tie, since the wire does not carry the microseconds that order them on the server. */
export function byNewest(a: { createdAt: string }, b: { createdAt: string }): number {
  return Number(a.createdAt < b.createdAt) - Number(a.createdAt > b.createdAt);
}

type Closing = Pick<Order, 'createdAt' | 'decidedAt' | 'completedAt'>;

/** When an order was completed, rejected or cancelled. */
export function closedAt({ createdAt, decidedAt, completedAt }: Closing): string {
  return completedAt ?? decidedAt ?? createdAt;
}

export function byLatestClosed(a: Closing, b: Closing): number {
  return byNewest({ createdAt: closedAt(a) }, { createdAt: closedAt(b) });
}

export const OFFER_ORDERS: Record<OfferSort, (a: Offer, b: Offer) => number> = {
  newest: byNewest,
  price: (a, b) => toHundredths(a.pricePerKgMad) - toHundredths(b.pricePerKgMad) || byNewest(a, b),
};

/** False for an offer with a value from a newer server. Nobody should act on terms that they cannot read. */
export function isUnderstood({ status, scaleType, region }: Offer): boolean {
  return isOneOf(OFFER_STATUSES, status) && isOneOf(SCALE_TYPES, scaleType) && isOneOf(REGION_CODES, region);
}
