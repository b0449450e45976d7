import fc from 'fast-check';
import { expect, it } from 'vitest';
import { fromHundredths, orderTotal, toHundredths } from './money';

function asDecimal(centimes: bigint) {
  return `${centimes / 100n}.${String(centimes % 100n).padStart(2, '0')}`;
}

it.each([
  [1000, '14.50', '14500.00'],
  [99_999, '19.99', '1998980.01'],
  [3, '8.35', '25.05'],
  [1, '5.00', '5.00'],
  [100_000, '100.00', '10000000.00'],
])('%i kg at %s is %s', (kg, price, total) => {
  expect(orderTotal(kg, price)).toBe(total);
});

it('agrees with BigInt on any order', () => {
  fc.assert(
    fc.property(fc.bigInt(1n, 100_000n), fc.bigInt(500n, 10_000n), (kg, centimes) => {
      return orderTotal(Number(kg), asDecimal(centimes)) === asDecimal(kg * centimes);
    }),
    { seed: 1999, numRuns: 20_000 },
  );
});

it('converts every amount up to 100.00 both ways, with or without trailing zeros', () => {
  const amounts = Array.from({ length: 10_001 }, (_, centimes) => centimes);
  const written = amounts.map((centimes) => asDecimal(BigInt(centimes)));

  expect(amounts.map(fromHundredths)).toEqual(written);
  expect(written.map(toHundredths)).toEqual(amounts);
  expect(written.map((decimal) => toHundredths(String(Number(decimal))))).toEqual(amounts);
});
