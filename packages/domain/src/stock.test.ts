import { expect, it } from 'vitest';
import { soldKg, totalForRemaining } from './stock';

const stock = { totalKg: 3000, remainingKg: 2000 };

it('trusts a known sum only once nothing remains', () => {
  expect(soldKg({ ...stock, soldKg: 700 })).toBe(1000);
  expect(soldKg({ ...stock, remainingKg: 0 })).toBe(3000);
  expect(soldKg({ ...stock, remainingKg: 0, soldKg: 3043 })).toBe(3043);
});

it('keeps what is sold when the remaining kilos are corrected', () => {
  expect(totalForRemaining(stock, 1200)).toBe(2200);
  expect(totalForRemaining(stock, 0)).toBe(1000);
});
