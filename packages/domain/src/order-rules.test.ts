import { describe, expect, it } from 'vitest';
import {
  availableActions,
  decideOrderAction,
  decidePlacement,
  hasTakenEffect,
  ORDER_ACTIONS,
} from './order-rules';
import { ORDER_STATUSES, ROLES } from './vocabulary';

const offer = { remainingKg: 2000, status: 'active', termsVersion: 3, pricePerKgMad: '14.50' } as const;

describe('the transitions', () => {
  const ALLOWED: Record<string, object> = {
    'farmer accept pending': { status: 'accepted', notifies: 'order_accepted', offer: { remainingKg: 1500 } },
    'farmer reject pending': { status: 'rejected', notifies: 'order_rejected', offer: { remainingKg: 2000 } },
    'farmer complete accepted': { status: 'completed', notifies: null, offer: { remainingKg: 2000 } },
    'wholesaler cancel pending': {
      status: 'cancelled',
      notifies: 'order_cancelled',
      offer: { remainingKg: 2000 },
    },
  };
  const attempts = ROLES.flatMap((role) =>
    ORDER_ACTIONS.flatMap((action) => ORDER_STATUSES.map((status) => ({ role, action, status }))),
  );

  it.each(attempts)('$role, $action, $status', ({ role, action, status }) => {
    const value = ALLOWED[`${role} ${action} ${status}`];
    const isOwnAction = (action === 'cancel') === (role === 'wholesaler');

    expect(decideOrderAction(action, role, { status, requestedKg: 500 }, offer)).toMatchObject(
      value ? { value } : { code: isOwnAction ? 'invalid_transition' : 'forbidden' },
    );
    expect(availableActions(status, role).includes(action)).toBe(value !== undefined);
  });

  it.each([
    ['accept', ['accepted', 'completed']],
    ['reject', ['rejected']],
    ['cancel', ['cancelled']],
    ['complete', ['completed']],
  ] as const)('%s has taken effect in %j', (action, statuses) => {
    expect(ORDER_STATUSES.filter((status) => hasTakenEffect(action, status))).toEqual(statuses);
  });
});

describe('accepting', () => {
  it.each([
    [1999, 'active', { value: { offer: { remainingKg: 1, status: 'active' }, rejectsPendingAs: null } }],
    [1999, 'paused', { value: { offer: { remainingKg: 1, status: 'paused' }, rejectsPendingAs: null } }],
    [
      2000,
      'active',
      { value: { offer: { remainingKg: 0, status: 'closed' }, rejectsPendingAs: 'sold_out' } },
    ],
    [
      2000,
      'paused',
      { value: { offer: { remainingKg: 0, status: 'closed' }, rejectsPendingAs: 'sold_out' } },
    ],
    [2001, 'active', { code: 'not_enough_quantity' }],
  ] as const)('%i of the 2,000 kg left on an offer that is %s', (requestedKg, status, decision) => {
    expect(
      decideOrderAction('accept', 'farmer', { status: 'pending', requestedKg }, { ...offer, status }),
    ).toMatchObject(decision);
  });

  it('names the status before the quantity', () => {
    const order = { status: 'accepted', requestedKg: 5000 } as const;
    expect(decideOrderAction('accept', 'farmer', order, offer)).toMatchObject({ code: 'invalid_transition' });
  });
});

it('rejects or cancels an order that no longer fits', () => {
  const order = { status: 'pending', requestedKg: 5000 } as const;
  expect(decideOrderAction('reject', 'farmer', order, offer).ok).toBe(true);
  expect(decideOrderAction('cancel', 'wholesaler', order, offer).ok).toBe(true);
});

it('completes a deal on a sold-out offer without selling it out again', () => {
  const soldOut = { remainingKg: 0, status: 'closed' } as const;
  expect(decideOrderAction('complete', 'farmer', { status: 'accepted', requestedKg: 5 }, soldOut)).toEqual({
    ok: true,
    value: { status: 'completed', notifies: null, offer: soldOut, rejectsPendingAs: null },
  });
});

describe('placing an order', () => {
  it.each([3, null, undefined])('prices all that is left, with terms version %s', (termsVersion) => {
    expect(decidePlacement(offer, { requestedKg: 2000, termsVersion }, false)).toEqual({
      ok: true,
      value: { unitPriceMad: '14.50', totalMad: '29000.00' },
    });
  });

  it.each([
    ['offer_not_active', 'closed', 2, true],
    ['offer_not_active', 'paused', 2, true],
    ['offer_changed', 'active', 0, true],
    ['offer_changed', 'active', 4, true],
    ['already_pending', 'active', 3, true],
    ['not_enough_quantity', 'active', 3, false],
  ] as const)('gives %s before the later refusals', (code, status, termsVersion, hasPending) => {
    const decision = decidePlacement({ ...offer, status }, { requestedKg: 2001, termsVersion }, hasPending);
    expect(decision).toEqual({ ok: false, code });
  });
});
