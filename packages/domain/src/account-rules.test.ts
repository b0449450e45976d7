import { expect, it } from 'vitest';
import { decideDeparture } from './account-rules';

it("closes a deleted farmer's offers, erases their words, and tells the buyers", () => {
  const scope = { farmerId: 'user' };
  expect(decideDeparture('user', 'farmer')).toMatchObject({
    offers: [{ scope, change: { status: 'closed', note: null, label: null } }],
    orders: [
      {
        scope,
        from: 'pending',
        change: { status: 'rejected', rejectCode: 'offer_closed' },
        event: 'rejected',
      },
      { scope, change: { rejectNote: null } },
      { scope, from: 'accepted', notice: { type: 'party_left', to: 'wholesaler' } },
    ],
  });
});

it("cancels a deleted buyer's pending orders, erases their words, and tells the farmers", () => {
  const scope = { buyerId: 'user' };
  expect(decideDeparture('user', 'wholesaler')).toMatchObject({
    orders: [
      { scope, from: 'pending', change: { status: 'cancelled' }, event: 'cancelled' },
      { scope, change: { message: null } },
      { scope, from: 'accepted', notice: { type: 'party_left', to: 'farmer' } },
    ],
  });
});

it('has nothing to settle for an account with no role', () => {
  expect(decideDeparture('user', null)).toEqual({});
});
