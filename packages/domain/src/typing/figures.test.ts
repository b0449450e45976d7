import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import numbers from '../../test-data/numbers.json';
import { fromHundredths } from '../money';
import { formatNumber, LANGUAGES } from '../number-format';
import { isFieldProblem } from '../problems';
import { typedBirdWeight, typedKilos, typedPrice, typedRequestedKg } from '../schemas/forms';
import { offerFields } from '../schemas/offers';
import { readBirds } from './figures';

const FIELDS = {
  price: typedPrice,
  avgWeight: typedBirdWeight,
  totalKg: typedKilos.pipe(offerFields.totalKg),
  requestedKg: typedRequestedKg,
};
type Field = keyof typeof FIELDS;

const SEEDED = { seed: 1450, numRuns: 1000 };

/** The value as text, or the problem that the form would show. */
function read(field: Field, input: string) {
  const result = FIELDS[field].safeParse(input);
  return result.success ? String(result.data) : result.error.issues[0]?.message;
}

function inArabicDigits(text: string) {
  return text.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'.charAt(Number(digit)));
}

describe('the labelled figures', () => {
  const NAMES_ITS_UNIT = {
    price: /^price_/,
    avgWeight: /^weight_/,
    totalKg: /^(kg_|total_range)/,
    requestedKg: /^(kg_|requested_range)/,
  };

  it.each(numbers.cases)('$field: $input is $value', ({ field, input, value }) => {
    const reading = read(field as Field, input);
    if (value !== null) expect(reading).toBe(value);
    else expect(reading).toMatch(input === '' ? 'required' : NAMES_ITS_UNIT[field as Field]);
  });
});

describe('other ordinary ways to write a figure', () => {
  it.each<[Field, string, string]>([
    ['price', '8,5', '8.50'],
    ['price', '14 ,50', '14.50'],
    ['price', '14dh50', '14.50'],
    ['price', '14 درهم و 50', '14.50'],
    ['price', '14,50 Dh.', '14.50'],
    ['price', '14,50 dirhams', '14.50'],
    ['price', '14,50 DH/kg', '14.50'],
    ['price', '14,50 DH / Kg', '14.50'],
    ['price', '14,50/kg', '14.50'],
    ['price', '14,50 dh le kilo', '14.50'],
    ['price', '14.5 drhm', '14.50'],
    ['price', '14,50 درهم للكيلو', '14.50'],
    ['price', '14,50 درهم الكيلو', '14.50'],
    ['price', '14,50 درهم للكيلوغرام', '14.50'],
    ['price', '14,50 درهم/كلغ', '14.50'],
    ['price', '14 درهمًا', '14.00'],
    ['price', '14 درهماً', '14.00'],
    ['price', '9 دراهم', '9.00'],
    ['price', 'درهم ١٤٫٥٠', '14.50'],
    ['price', '\u2067\u200f14,50\u00a0درهم\u2069', '14.50'],
    ['price', '１４．５', '14.50'],
    ['price', '100', '100.00'],
    ['avgWeight', '2,2KG', '2.20'],
    ['avgWeight', '2,2 kilos', '2.20'],
    ['avgWeight', '2 كيلو', '2.00'],
    ['avgWeight', '2 كيلو و 200', '2.20'],
    ['avgWeight', '2 كيلو و200 غرام', '2.20'],
    ['avgWeight', '2 kg et 200 g', '2.20'],
    ['avgWeight', '2 kg 050', '2.05'],
    ['avgWeight', '٢،٢ كغ', '2.20'],
    ['avgWeight', '2 200 g', '2.20'],
    ['avgWeight', '1800gr', '1.80'],
    ['avgWeight', '900 grammes', '0.90'],
    ['avgWeight', '2,000', '2.00'],
    ['totalKg', '3\u202f000\u00a0kg', '3000'],
    ['totalKg', "3'000", '3000'],
    ['totalKg', '3، 000', '3000'],
    ['totalKg', '3 000,00 kg', '3000'],
    ['totalKg', 'kg 3000', '3000'],
    ['totalKg', '\u202b٣٠٠٠ كيلوغرام\u202c', '3000'],
    ['totalKg', '3000 كلغم', '3000'],
    ['totalKg', '66 T', '66000'],
    ['totalKg', '3 أطنان', '3000'],
    ['totalKg', '3 طون', '3000'],
    ['totalKg', '12 طنا', '12000'],
    ['totalKg', '3t500', '3500'],
    ['totalKg', '3 طن و 500 كيلو', '3500'],
    ['totalKg', '3,05 tonnes', '3050'],
    ['requestedKg', '0,5 t', '500'],
    ['requestedKg', '0500', '500'],
    ['requestedKg', '99.999', '99999'],
  ])('%s: %s is %s', (field, input, value) => {
    expect(read(field, input)).toBe(value);
  });

  it.each<[Field, string, string]>([
    ['price', '1450', 'price_range'],
    ['price', '14,500', 'price_decimals'],
    ['price', '14 50', 'price_unreadable'],
    ['price', '14dh5', 'price_unreadable'],
    ['price', '14½', 'price_unreadable'],
    ['price', '1e1', 'price_unreadable'],
    ['price', '14 €', 'price_unreadable'],
    ['price', '14 kg', 'price_unreadable'],
    ['price', '14 dh/t', 'price_unreadable'],
    ['price', '9'.repeat(400), 'price_range'],
    ['price', ' \u200f ', 'required'],
    ['avgWeight', '2200', 'weight_range'],
    ['avgWeight', '2255 g', 'weight_decimals'],
    ['avgWeight', '2,2 g', 'weight_unreadable'],
    ['avgWeight', '2kg2', 'weight_unreadable'],
    ['avgWeight', '2 lb', 'weight_unreadable'],
    ['totalKg', '49', 'total_range'],
    ['totalKg', '101 t', 'total_range'],
    ['totalKg', '9'.repeat(400), 'total_range'],
    ['totalKg', '3 k', 'kg_unreadable'],
    ['totalKg', '3t5', 'kg_unreadable'],
    ['totalKg', '30 00', 'kg_unreadable'],
    ['totalKg', '3000 poulets', 'kg_unreadable'],
    ['totalKg', '3000 دجاجة', 'kg_unreadable'],
    ['totalKg', '30 quintaux', 'kg_unreadable'],
    ['totalKg', '3,000.500', 'kg_whole'],
    ['requestedKg', '0.500', 'kg_whole'],
    ['requestedKg', '3.0000', 'kg_whole'],
    ['requestedKg', '100 001', 'requested_range'],
  ])('%s: %s is refused with %s', (field, input, problem) => {
    expect(read(field, input)).toBe(problem);
  });
});

describe('whatever the app shows can be typed back', () => {
  const language = fc.constantFrom(...LANGUAGES);
  const digits = fc.constantFrom((text: string) => text, inArabicDigits);

  it.each<[Field, fc.Arbitrary<number | string>]>([
    ['price', fc.integer({ min: 500, max: 10_000 }).map(fromHundredths)],
    ['avgWeight', fc.integer({ min: 50, max: 600 }).map(fromHundredths)],
    ['totalKg', fc.integer({ min: 50, max: 100_000 })],
    ['requestedKg', fc.integer({ min: 1, max: 100_000 })],
  ])('%s', (field, values) => {
    fc.assert(
      fc.property(values, language, digits, (value, shownIn, withDigits) => {
        expect(read(field, withDigits(formatNumber(value, shownIn)))).toBe(String(value));
      }),
      SEEDED,
    );
  });
});

it('answers any typing with a figure or a problem that has a translation', () => {
  const key = fc.constantFrom(...'0123456789.,  -٣٫٬', 'kg', 'dh', 't', 'g', 'درهم', '\u200f');
  const field = fc.constantFrom(...(Object.keys(FIELDS) as Field[]));
  fc.assert(
    fc.property(field, fc.string({ unit: key, maxLength: 8 }), (name, typed) => {
      const reading = read(name, typed) ?? '';
      return isFieldProblem(reading) || /^\d+(\.\d\d)?$/.test(reading);
    }),
    { ...SEEDED, numRuns: 10_000 },
  );
});

it.each([
  ['1.500', { value: 1500 }],
  ['١٥٠٠ دجاجة', { value: 1500 }],
  ['1 500 poulets', { value: 1500 }],
  [' ', { problem: 'required' }],
  ['15,5', { problem: 'birds_unreadable' }],
  ['1500 kg', { problem: 'birds_unreadable' }],
])('reads %j as a number of birds', (typed, reading) => {
  expect(readBirds(typed)).toEqual(reading);
});
