import { expect, it } from 'vitest';
import { estimateBirds, kilosOfBirds, weightClassOf } from './weight';

it.each([
  ['0.50', 'light'],
  ['1.79', 'light'],
  ['1.80', 'standard'],
  ['2.50', 'standard'],
  ['2.51', 'heavy'],
  ['6.00', 'heavy'],
])('a bird of %s kg is %s', (weight, weightClass) => {
  expect(weightClassOf(weight)).toBe(weightClass);
});

it.each([
  [1000, '2.20', 455],
  [100_000, '0.50', 200_000],
  [1, '6.00', 1],
  [0, '2.20', 0],
])('%i kg of %s kg birds is about %i', (kg, weight, birds) => {
  expect(estimateBirds(kg, weight)).toBe(birds);
});

it('weighs birds to the nearest kilo', () => {
  expect([kilosOfBirds(1500, '2.20'), kilosOfBirds(50, '1.15'), kilosOfBirds(3, '2.10')]).toEqual([
    3300, 58, 6,
  ]);
});
