import { expect, it } from 'vitest';
import { patchBetween } from './patch';

const stored = { id: 'offer', totalKg: 3000, pricePerKgMad: '14.50', note: 'Ross 308' };

it('is empty when what is wanted is stored', () => {
  expect(patchBetween(stored, { totalKg: 3000, note: 'Ross 308' })).toEqual({});
});

it('holds only what differs, a cleared note included', () => {
  expect(patchBetween(stored, { totalKg: 3000, pricePerKgMad: '15.00', note: null })).toEqual({
    pricePerKgMad: '15.00',
    note: null,
  });
});
