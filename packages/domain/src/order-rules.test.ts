import { describe, expect, it } from 'vitest';
import { DEFAULT_MARKET_LIMITS } from './fair-use';
import {
  availableActions,
  decideOrderAction,
  decidePlacement,
  decideWeighing,
  ORDER_ACTIONS,
} from './order-rules';
import { ORDER_STATUSES, type OrderStatus, ROLES } from './vocabulary';

const buyer = { hasPending: false, isBlocked: false, pendingOrders: 0, recentOrders: [] };
const NOW = Date.parse('2027-01-06T23:00:00Z');
const terms = { avgWeightKg: '2.20', scaleType: 'farm_scale', region: 'MA-09' } as const;
const offer = {
  ...terms,
  id: 'offer',
  farmerId: 'farmer',
  totalKg: 3000,
  soldKg: 1000,
  remainingKg: 2000,
  status: 'active',
  termsVersion: 3,
  pricePerKgMad: '14.50',
  availableFrom: '2027-01-08',
} as const;
const orderOf = (requestedKg: number, status: OrderStatus = 'pending') => ({
  id: 'order',
  offerId: 'offer',
  status,
  requestedKg,
  unitPriceMad: '14.50',
  loadedKg: null,
  completedAt: status === 'completed' ? '2027-01-05T02:00:00.000Z' : null,
});

function moves(from: string, to: string, notice?: { type: string; to: string }, details = {}) {
  return { scope: { orderId: 'order' }, from, change: { status: to, ...details }, event: to, notice };
}

const ACCEPTED = moves('pending', 'accepted', { type: 'order_accepted', to: 'wholesaler' });
const rejected = (details: object) =>
  moves('pending', 'rejected', { type: 'order_rejected', to: 'wholesaler' }, details);
const stockBecomes = (change: object) => [{ scope: { offerId: 'offer' }, change, confirms: true }];

describe('the transitions', () => {
  const ALLOWED: Record<string, object> = {
    'farmer accept pending': { orders: [ACCEPTED], offers: stockBecomes({ remainingKg: 1500 }) },
    'farmer reject pending': {
      orders: [rejected({ rejectCode: null, rejectNote: null, rejectRemainingKg: null })],
    },
    'farmer complete accepted': { orders: [moves('accepted', 'completed')] },
    'wholesaler cancel pending': {
      orders: [moves('pending', 'cancelled', { type: 'order_cancelled', to: 'farmer' })],
    },
  };
  const attempts = ROLES.flatMap((role) =>
    ORDER_ACTIONS.flatMap((action) => ORDER_STATUSES.map((status) => ({ role, action, status }))),
  );

  it.each(attempts)('$role, $action, $status', ({ role, action, status }) => {
    const value = ALLOWED[`${role} ${action} ${status}`];
    const isOwnAction = (action === 'cancel') === (role === 'wholesaler');

    expect(decideOrderAction(action, role, orderOf(500, status), offer)).toEqual(
      value ? { ok: true, value } : { ok: false, code: isOwnAction ? 'invalid_transition' : 'forbidden' },
    );
    expect(availableActions(status, role).includes(action)).toBe(value !== undefined);
  });
});

describe('accepting', () => {
  const accept = (requestedKg: number, status?: OrderStatus) =>
    decideOrderAction('accept', 'farmer', orderOf(requestedKg, status), offer);

  it("leaves the offer's status alone while a kilo remains", () => {
    expect(accept(1999)).toEqual({
      ok: true,
      value: { orders: [ACCEPTED], offers: stockBecomes({ remainingKg: 1 }) },
    });
  });

  it('the last kilo closes the offer, then rejects what is still pending on it', () => {
    const rivals = { ...rejected({ rejectCode: 'sold_out' }), scope: { offerId: 'offer' } };
    expect(accept(2000)).toEqual({
      ok: true,
      value: { orders: [ACCEPTED, rivals], offers: stockBecomes({ remainingKg: 0, status: 'closed' }) },
    });
  });

  it.each([
    [2000, 'pending', 'stock_changed'],
    [2001, 'pending', 'not_enough_quantity'],
    [2000, 'accepted', 'invalid_transition'],
  ] as const)('%i kg, %s, when no sell-out was shown gives %s', (requestedKg, status, code) => {
    expect(
      decideOrderAction('accept', 'farmer', orderOf(requestedKg, status), offer, { sellsOut: false }),
    ).toEqual({ ok: false, code });
  });

  it.each([
    [1999, false],
    [1999, true],
    [2000, true],
  ])('%i kg goes ahead with sellsOut %s', (requestedKg, sellsOut) => {
    expect(decideOrderAction('accept', 'farmer', orderOf(requestedKg), offer, { sellsOut })).toEqual(
      accept(requestedKg),
    );
  });

  it('more than remains is refused, after a wrong status', () => {
    expect(accept(2001)).toEqual({ ok: false, code: 'not_enough_quantity' });
    expect(accept(2001, 'accepted')).toEqual({ ok: false, code: 'invalid_transition' });
  });
});

it('rejects or cancels an order that no longer fits', () => {
  const reason = { reasonCode: 'not_enough_left', reason: 'Sorry' } as const;
  expect(decideOrderAction('reject', 'farmer', orderOf(5000), offer, reason)).toEqual({
    ok: true,
    value: {
      orders: [rejected({ rejectCode: 'not_enough_left', rejectNote: 'Sorry', rejectRemainingKg: 2000 })],
    },
  });
  expect(decideOrderAction('cancel', 'wholesaler', orderOf(5000), offer).ok).toBe(true);
});

it('completes a deal on a sold-out offer without selling it out again', () => {
  expect(
    decideOrderAction('complete', 'farmer', orderOf(5, 'accepted'), { ...offer, remainingKg: 0 }),
  ).toEqual({
    ok: true,
    value: { orders: [moves('accepted', 'completed')] },
  });
});

describe('weighing', () => {
  const completed = orderOf(1000, 'completed');
  const load = { loadedKg: 1043, dueMad: '15123.50' };
  const told = {
    scope: { orderId: 'order' },
    notice: { type: 'order_weighed', to: 'wholesaler' },
    news: load,
  };
  const offers = [{ scope: { offerId: 'offer' }, change: { remainingKg: 1957, excessKg: 0 } }];

  it('on completing is one event, and a correction is another', () => {
    expect(
      decideOrderAction('complete', 'farmer', orderOf(1000, 'accepted'), offer, { loadedKg: 1043 }),
    ).toEqual({
      ok: true,
      value: { offers, orders: [{ ...moves('accepted', 'completed', told.notice, load), ...told }] },
    });
    expect(decideWeighing(completed, offer, { loadedKg: 1043 }, NOW)).toEqual({
      ok: true,
      value: { offers, orders: [{ ...told, event: 'weighed', change: load }] },
    });
  });

  it('past the total keeps the excess, and sells out', () => {
    expect(
      decideWeighing(completed, { totalKg: 1020, soldKg: 1000, remainingKg: 20 }, { loadedKg: 1043 }, NOW),
    ).toMatchObject({
      value: {
        offers: [{ change: { remainingKg: 0, excessKg: 23, status: 'closed' } }],
        orders: [told, { from: 'pending', change: { rejectCode: 'sold_out' } }],
      },
    });
  });

  it('refuses a figure out of range, then a late one, and passes over the same again', () => {
    const [weighed, late] = [{ ...completed, loadedKg: 0 }, NOW + 4 * 3_600_000];
    expect(decideWeighing(weighed, offer, { loadedKg: 2101 }, late)).toMatchObject({
      fields: { loadedKg: 'loaded_range' },
    });
    expect(decideWeighing(weighed, offer, { loadedKg: 0 }, late)).toEqual({
      ok: false,
      code: 'invalid_transition',
    });
    expect(decideWeighing(weighed, offer, { loadedKg: 0 }, NOW)).toEqual({ ok: true, value: {} });
  });
});

describe('placing an order', () => {
  const request = { id: 'order', buyerId: 'buyer', message: 'Hello', requestedKg: 2000 };

  it.each([3, null, undefined])('prices all that is left, with terms version %s', (termsVersion) => {
    const order = {
      ...request,
      ...terms,
      offerId: 'offer',
      farmerId: 'farmer',
      status: 'pending',
      unitPriceMad: '14.50',
      totalMad: '29000.00',
      orderedAvailableFrom: '2027-01-08',
      pickupAt: null,
    };
    expect(decidePlacement(offer, { ...request, termsVersion }, buyer, NOW, DEFAULT_MARKET_LIMITS)).toEqual({
      ok: true,
      value: { placed: { order, event: 'placed', notice: { type: 'order_created', to: 'farmer' } } },
    });
  });

  it('holds to the date that the buyer saw, if they say', () => {
    const seeing = (availableFrom: string | null, hasPending = false) =>
      decidePlacement(
        offer,
        { ...request, availableFrom },
        { ...buyer, hasPending },
        NOW,
        DEFAULT_MARKET_LIMITS,
      );
    expect([seeing(offer.availableFrom).ok, seeing(null).ok]).toEqual([true, true]);
    expect(seeing('2027-01-07', true)).toEqual({ ok: false, code: 'offer_changed' });
  });

  it.each([
    ['offer_not_active', 'closed', 2, true],
    ['offer_not_active', 'paused', 2, true],
    ['offer_changed', 'active', 0, true],
    ['offer_changed', 'active', 4, true],
    ['already_pending', 'active', 3, true],
    ['not_enough_quantity', 'active', 3, false],
  ] as const)('gives %s before the later refusals', (code, status, termsVersion, hasPending) => {
    const decision = decidePlacement(
      { ...offer, status },
      { ...request, requestedKg: 2001, termsVersion },
      { ...buyer, hasPending, pendingOrders: 30 },
      NOW,
      DEFAULT_MARKET_LIMITS,
    );
    expect(decision).toEqual({ ok: false, code });
  });
});
