import { expect, it } from 'vitest';
import { stockShares, totalForRemaining } from './stock';

const stock = { totalKg: 3000, remainingKg: 2000 };

it.each([
  [0, { soldKg: 1000, askedKg: 0, freeKg: 2000 }],
  [500, { soldKg: 1000, askedKg: 500, freeKg: 1500 }],
  [4000, { soldKg: 1000, askedKg: 2000, freeKg: 0 }],
])('splits the total into sold, asked for and free when %i kg are pending', (pendingKg, shares) => {
  expect(stockShares(stock, pendingKg)).toEqual(shares);
});

it('keeps what is sold when the remaining kilos are corrected', () => {
  expect(totalForRemaining(stock, 1200)).toBe(2200);
  expect(totalForRemaining(stock, 0)).toBe(1000);
});
