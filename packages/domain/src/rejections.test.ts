import { expect, it } from 'vitest';
import { rejectionFor } from './order-rules';
import { rejectReasonOf } from './rejections';
import type { RejectInput } from './schemas/orders';

it.each<[RejectInput, string | null]>([
  [{}, null],
  [{ reason: 'Truck too small' }, 'Truck too small'],
  [{ reasonCode: 'price_moved' }, 'The price has changed'],
  [{ reasonCode: 'not_enough_left' }, 'Only 1,200 kg left'],
  [{ reasonCode: 'not_enough_left', reason: 'Only {{kg}} $&' }, 'Only {{kg}} $&'],
])('a rejection with %j reads %s', (input, reason) => {
  expect(rejectReasonOf(rejectionFor(input, { remainingKg: 1200 }))).toBe(reason);
});

it.each([
  ['sold_out', 'Sold out'],
  ['offer_closed', 'Offer closed'],
] as const)('the automatic %s reads %s', (rejectCode, reason) => {
  expect(rejectReasonOf({ rejectCode, rejectNote: null, rejectRemainingKg: null })).toBe(reason);
});
