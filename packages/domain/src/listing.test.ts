import { expect, it } from 'vitest';
import { byLatestClosed, isUnderstood, matchesBrowse, OFFER_ORDERS } from './listing';
import type { BrowseFilters } from './schemas/offers';
import type { Offer } from './schemas/shapes';

const offer = (fields: Partial<Record<keyof Offer, string>> = {}) =>
  ({
    status: 'active',
    region: 'MA-09',
    scaleType: 'farm_scale',
    avgWeightKg: '2.20',
    pricePerKgMad: '14.50',
    remainingKg: 2000,
    availableFrom: '2026-03-05',
    createdAt: '2026-03-01T08:00:00.000Z',
    ...fields,
  }) as Offer;

it.for<[Partial<BrowseFilters>, boolean]>([
  [{}, true],
  [{ region: ['MA-01', 'MA-09'], scale: 'farm_scale', minKg: '2.20', maxKg: '2.20' }, true],
  [{ minKg: '0.00', maxKg: '10.00' }, true],
  [{ minStockKg: 2000, availableBy: '2026-03-05' }, true],
  [{ minStockKg: 2001 }, false],
  [{ availableBy: '2026-03-04' }, false],
  [{ region: ['MA-01'] }, false],
  [{ scale: 'buyer_scale' }, false],
  [{ minKg: '2.21' }, false],
  [{ maxKg: '2.19' }, false],
])('holds an offer against the filters %o: %s', ([filters, matches]) => {
  expect(matchesBrowse(offer(), { ...filters, sort: 'newest' })).toBe(matches);
});

it.for(['paused', 'closed', 'reserved'])('keeps a %s offer out of Browse', (status) => {
  expect(matchesBrowse(offer({ status }), { sort: 'newest' })).toBe(false);
});

it('sorts by the newest, or by price as a number and then by the newest', () => {
  const oldCheap = offer({ pricePerKgMad: '9.50', createdAt: '2026-02-28T23:59:59.999Z' });
  const middle = offer();
  const newest = offer({ createdAt: '2026-03-01T08:00:00.001Z' });
  expect([middle, oldCheap, newest].sort(OFFER_ORDERS.newest)).toEqual([newest, middle, oldCheap]);
  expect([middle, newest, oldCheap].sort(OFFER_ORDERS.price)).toEqual([oldCheap, newest, middle]);
});

it('understands an offer only if it knows its status, scale and region', () => {
  const offers = [{}, { status: 'reserved' }, { scaleType: 'crate' }, { region: 'MA-13' }].map(offer);
  expect(offers.map(isUnderstood)).toEqual([true, false, false, false]);
});

it('sorts closed orders by their completion, or else their decision', () => {
  const completed = { createdAt: '2026-03-01', decidedAt: '2026-03-02', completedAt: '2026-03-09' };
  const rejected = { createdAt: '2026-03-03', decidedAt: '2026-03-04', completedAt: null };
  const cancelled = { createdAt: '2026-02-01', decidedAt: '2026-03-05', completedAt: null };
  expect([rejected, completed, cancelled].sort(byLatestClosed)).toEqual([completed, cancelled, rejected]);
});
