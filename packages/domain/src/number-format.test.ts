import { expect, it } from 'vitest';
import { formatNumber } from './number-format';

it.each([
  [0, '0', '0'],
  [999, '999', '999'],
  [3000, '3,000', '3 000'],
  [100_000, '100,000', '100 000'],
  ['14.50', '14.50', '14,50'],
  ['1998980.01', '1,998,980.01', '1 998 980,01'],
])('%s is %s in English and %s in French and Arabic', (value, english, french) => {
  const unbreakable = french.replaceAll(' ', '\u00a0');
  expect(formatNumber(value, 'en')).toBe(english);
  expect(formatNumber(value, 'fr')).toBe(unbreakable);
  expect(formatNumber(value, 'ar')).toBe(unbreakable);
});
