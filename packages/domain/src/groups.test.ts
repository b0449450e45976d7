import { expect, it } from 'vitest';
import { summariseGroups, typicalPriceIn } from './groups';
import type { Group } from './schemas/shapes';

const base = { region: 'MA-09', scaleType: 'farm_scale', weightClass: 'standard', remainingKg: 900 } as const;
const groups: Group[] = [
  { ...base, offers: 2, minPriceMad: '9.50', maxPriceMad: '14.00' },
  { ...base, weightClass: 'heavy', offers: 3, minPriceMad: '13.00', maxPriceMad: '100.00' },
  { ...base, region: 'MA-06', offers: 4, minPriceMad: '15.00', maxPriceMad: '16.00' },
];

it('adds up the groups that match, comparing prices as amounts and not as text', () => {
  expect(summariseGroups(groups, {})).toEqual({ offers: 9, minPriceMad: '9.50', maxPriceMad: '100.00' });
  expect(summariseGroups(groups, { regions: undefined, weightClass: 'standard' })).toEqual({
    offers: 6,
    minPriceMad: '9.50',
    maxPriceMad: '16.00',
  });
});

it('gives null unless one group matches every part of the filter', () => {
  expect(summariseGroups(groups, { regions: ['MA-06', 'MA-01'], weightClass: 'heavy' })).toBeNull();
  expect(summariseGroups(groups, { scaleType: 'buyer_scale' })).toBeNull();
});

it("gives the region's typical price from three farmers up, and otherwise the country's", () => {
  const sound = { region: 'MA-06', priceMad: '15.00', farmers: 3 } as const;
  const thin = { region: 'MA-09', priceMad: '5.00', farmers: 2 } as const;
  const country = { region: null, priceMad: '14.50', farmers: 5 };
  expect(typicalPriceIn([country, sound, thin], 'MA-06')).toBe(sound);
  expect(typicalPriceIn([country, sound, thin], 'MA-09')).toBe(country);
  expect(typicalPriceIn([thin, { ...thin, region: null }], 'MA-09')).toBeUndefined();
});
