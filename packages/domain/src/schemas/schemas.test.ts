import { describe, expect, it } from 'vitest';
import type { z } from 'zod';
import { loginBody, onboardingBody, registerBody } from './accounts';
import { needsForm, offerForm, orderForm, updateForm, weighingForm, weightRangeForm } from './forms';
import { browseQuery, newOfferBody, offerPatchBody } from './offers';
import { newOrderBody, ordersQuery, rejectBody } from './orders';

const offer = {
  avgWeightKg: '2.20',
  totalKg: 3000,
  scaleType: 'farm_scale',
  pricePerKgMad: '14.50',
  region: 'MA-09',
  availableFrom: '2027-01-06',
};

/** Each case is a field, what is sent in it, and what it becomes or the problem that refuses it. */
function describeFields(
  name: string,
  schema: z.ZodType<object>,
  valid: object,
  cases: [field: string, sent: unknown, outcome: unknown][],
) {
  describe(name, () => {
    it.each(cases)('%s: %j gives %j', (field, sent, outcome) => {
      const { data, error } = schema.safeParse({ ...valid, [field]: sent });
      const problem = error?.issues.find((issue) => issue.path[0] === field)?.message;
      expect(data ? Reflect.get(data, field) : problem).toEqual(outcome);
    });
  });
}

describeFields('a new offer', newOfferBody, offer, [
  ['avgWeightKg', 0.49, 'weight_range'],
  ['avgWeightKg', 0.5, '0.50'],
  ['avgWeightKg', '6', '6.00'],
  ['avgWeightKg', '6.01', 'weight_range'],
  ['avgWeightKg', 2.255, 'weight_decimals'],
  ['pricePerKgMad', '4.99', 'price_range'],
  ['pricePerKgMad', 5, '5.00'],
  ['pricePerKgMad', 19.99, '19.99'],
  ['pricePerKgMad', '100.00', '100.00'],
  ['pricePerKgMad', 100.01, 'price_range'],
  ['pricePerKgMad', '14.500', 'price_decimals'],
  ['pricePerKgMad', '14,50', 'price_range'],
  ['pricePerKgMad', '14.50\n', 'price_range'],
  ['pricePerKgMad', '1e1', 'price_range'],
  ['pricePerKgMad', null, 'price_range'],
  ['totalKg', 49, 'total_range'],
  ['totalKg', 50, 50],
  ['totalKg', 100_000, 100_000],
  ['totalKg', 100_001, 'total_range'],
  ['totalKg', 50.5, 'kg_whole'],
  ['totalKg', '3000', 'total_range'],
  ['region', 'MA-13', 'region_invalid'],
  ['scaleType', undefined, 'scale_invalid'],
  ['availableFrom', '2028-02-29', '2028-02-29'],
  ['availableFrom', '2027-02-29', 'date_invalid'],
  ['availableFrom', '2027-01-06T00:00:00Z', 'date_invalid'],
  ['label', undefined, null],
  ['label', ' \n ', null],
  ['label', '\u200f \u200b', null],
  ['label', 'Lot  3\u00a0000', 'Lot  3\u00a0000'],
  ['label', ' House 2,\n Ouled Saïd ', 'House 2, Ouled Saïd'],
  ['label', 'a\0b', 'text_invalid'],
  ['note', undefined, null],
  ['note', ' \n ', null],
  ['note', '  <b>دجاج</b>\nبلدي ', '<b>دجاج</b>\nبلدي'],
  ['note', 'a\0b', 'text_invalid'],
  ['note', 'a\ud83d', 'text_invalid'],
  ['note', '\udc14a', 'text_invalid'],
]);

describeFields('an edit', offerPatchBody, {}, [
  ['note', undefined, undefined],
  ['note', '', null],
  ['remainingKg', -1, 'correction_too_low'],
  ['remainingKg', 0, 0],
  ['remainingKg', 0.5, 'kg_whole'],
  ['remainingKg', 100_001, 'correction_too_high'],
]);

describeFields('a new order', newOrderBody, { offerId: 'any', requestedKg: 1 }, [
  ['requestedKg', 0, 'requested_range'],
  ['requestedKg', 1, 1],
  ['requestedKg', 100_000, 100_000],
  ['requestedKg', 100_001, 'requested_range'],
  ['requestedKg', 1.5, 'kg_whole'],
]);

describeFields('a sign-up', registerBody, { identifier: '0612345678', password: 'long enough' }, [
  ['identifier', '  Hassan@Example.MA ', 'hassan@example.ma'],
  ['identifier', '\u200fhassan@example.ma', 'hassan@example.ma'],
  ['identifier', 'hassan@', 'identifier_invalid'],
  ['identifier', 'hassan', 'identifier_invalid'],
  ['password', '🐔'.repeat(7), 'password_length'],
  ['password', ' spaces ', 'password_length'],
  ['password', ' in a yard ', ' in a yard '],
]);

describeFields('a sign-in', loginBody, { identifier: '0612345678' }, [
  ['password', 'short', 'short'],
  ['password', '', 'required'],
]);

const profile = { displayName: 'Hassan', role: 'farmer', region: 'MA-09', phone: '0612345678' };

describeFields('a profile', onboardingBody, profile, [
  ['displayName', ' ح ', 'ح'],
  ['displayName', ' ', 'name_length'],
  ['displayName', '\u3164', 'name_length'],
  ['displayName', '\u2800 \uffa0', 'name_length'],
  ['displayName', '\u0007', 'name_length'],
  ['displayName', '\ufe0f\u{e0020}\u064e', 'name_length'],
  ['displayName', 'ⵣ', 'ⵣ'],
  ['displayName', '\u200f \u200b', 'name_length'],
  ['role', undefined, 'role_invalid'],
]);

it.each<[string, z.ZodType, object, number]>([
  ['note', newOfferBody, offer, 300],
  ['label', newOfferBody, offer, 40],
  ['message', newOrderBody, { offerId: 'any', requestedKg: 1 }, 300],
  ['reason', rejectBody, {}, 300],
  ['displayName', onboardingBody, profile, 60],
  ['password', registerBody, { identifier: '0612345678' }, 128],
])('counts the length of a %s in code points', (field, schema, valid, longest) => {
  expect(schema.safeParse({ ...valid, [field]: '🐔'.repeat(longest) }).success).toBe(true);
  expect(schema.safeParse({ ...valid, [field]: 'x'.repeat(longest + 1) }).success).toBe(false);
});

describeFields('browsing', browseQuery, { minKg: '2' }, [
  ['limit', undefined, 20],
  ['limit', '100', 100],
  ['sort', undefined, 'newest'],
  ['region', 'MA-01,MA-09,MA-01', ['MA-01', 'MA-09']],
  ['minStockKg', '2000', 2000],
  ['availableBy', '0000-01-01', 'date_invalid'],
  ['minKg', '0', '0.00'],
  ['maxKg', '2.00', '2.00'],
  ['maxKg', '10', '10.00'],
  ['maxKg', '1.99', 'weight_order'],
]);

it.each<[z.ZodType, object]>([
  [browseQuery, { limit: '0' }],
  [browseQuery, { limit: '101' }],
  [ordersQuery, { status: 'pending,' }],
  [rejectBody, { reasonCode: 'sold_out' }],
  [offerPatchBody, { remainingKg: 100, totalKg: 100 }],
])('refuses input %# that no screen sends', (schema, input) => {
  expect(schema.safeParse(input).success).toBe(false);
});

describeFields(
  'the offer form',
  offerForm('2027-01-06', { availableFrom: '2020-01-01', totalKg: 3000, remainingKg: 2000 }),
  { ...offer, totalKg: '3.000', unit: 'kg', label: '', note: '' },
  [
    ['totalKg', '3.000', 3000],
    ['totalKg', '1000', 1000],
    ['totalKg', '999', 'below_sold'],
    ['pricePerKgMad', '0', 'price_range'],
    ['pricePerKgMad', '', 'required'],
    ['scaleType', '', 'scale_invalid'],
    ['region', '', 'region_invalid'],
    ['availableFrom', '2020-01-01', '2020-01-01'],
    ['availableFrom', '2020-01-02', 'date_range'],
    ['availableFrom', '', 'date_invalid'],
  ],
);

describeFields(
  'the offer form in birds',
  offerForm('2027-01-06'),
  { ...offer, unit: 'birds', label: '', note: '' },
  [
    ['totalKg', '1500', 3300],
    ['totalKg', '22', 'total_range'],
    ['totalKg', 'many', 'birds_unreadable'],
  ],
);

describeFields(
  'birds of no weight yet',
  offerForm('2027-01-06'),
  { ...offer, unit: 'birds', avgWeightKg: '' },
  [['totalKg', '1500', 'birds_need_weight']],
);

describeFields('weighing 1,000 kg', weighingForm(1000, { required: false }), {}, [
  ['loadedKg', ' ', undefined],
  ['loadedKg', '0', 0],
  ['loadedKg', '2 100', 2100],
  ['loadedKg', '2101', 'loaded_range'],
]);

describeFields('correcting a weight', weighingForm(1000, { required: true }), {}, [
  ['loadedKg', '', 'required'],
]);

describeFields("a buyer's needs", needsForm, { minStockKg: '', availableBy: '' }, [
  ['minStockKg', '2.000', 2000],
  ['minStockKg', '0', undefined],
  ['minStockKg', '100001', 'requested_range'],
  ['availableBy', '2027-01-09', '2027-01-09'],
]);

describeFields(
  'the order form',
  orderForm({ remainingKg: 3000, availableFrom: '2027-01-08' }, () => Date.parse('2027-01-06')),
  { requestedKg: '1', message: '', pickupAt: '' },
  [
    ['pickupAt', '', undefined],
    ['pickupAt', '2027-01-08T02:00:00.000Z', '2027-01-08T02:00:00.000Z'],
    ['pickupAt', '2027-01-07T23:00:00.000Z', 'pickup_early'],
    ['pickupAt', '2027-01-08', 'pickup_invalid'],
    ['requestedKg', '3 000', 3000],
    ['requestedKg', '3001', 'over_remaining'],
    ['requestedKg', '0', 'requested_range'],
    ['requestedKg', '', 'required'],
    ['message', ' ', null],
  ],
);

describeFields(
  'a correction with 20 kg sold',
  updateForm({ totalKg: 3000, remainingKg: 2980 }),
  { pricePerKgMad: '14,5', avgWeightKg: '2,2' },
  [
    ['remainingKg', '29', 'correction_too_low'],
    ['remainingKg', '30', 30],
    ['remainingKg', '99 980', 99_980],
    ['remainingKg', '99 981', 'correction_too_high'],
  ],
);

describeFields('the weight filter', weightRangeForm, { minKg: '2,2', maxKg: '' }, [
  ['minKg', ' ', undefined],
  ['minKg', '0', undefined],
  ['minKg', '0,4', undefined],
  ['minKg', '0,5', '0.50'],
  ['minKg', '10', 'weight_range'],
  ['maxKg', '0', undefined],
  ['maxKg', '6', '6.00'],
  ['maxKg', '10', undefined],
  ['maxKg', '2200', 'weight_range'],
  ['maxKg', '2.2', '2.20'],
  ['maxKg', '2,1', 'weight_order'],
  ['minKg', 'heavy', 'weight_unreadable'],
]);
