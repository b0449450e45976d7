import { expect, it } from 'vitest';
import { westernDigits } from './normalise';

it.each([
  ['٠١٢٣٤٥٦٧٨٩', '0123456789'],
  ['۰۱۲۳۴۵۶۷۸۹', '0123456789'],
  [' ٠٦ ١٢  34 ', ' 06 12  34 '],
  ['١٤٫٥ درهم MAD', '14٫5 درهم MAD'],
])('turns the digits of %j Western, and nothing else', (typed, western) => {
  expect(westernDigits(typed)).toBe(western);
});
