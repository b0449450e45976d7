import type { FieldProblem } from '../problems';
import { normaliseTyping } from './normalise';

/** A figure as the API takes it, not yet checked against its range, or why it cannot be read. */
export type Reading<T> = { readonly value: T } | { readonly problem: FieldProblem };

const KILO = '(?:kgs?|kilos?|kilogram(?:me)?s?|كل?[غج]م?|كيلو|كيلو ?[غج]راما?)';
const GRAM = '(?:gr?|gram(?:me)?s?|غ|[غج]راما?)';
const TONNE = '(?:t|ton(?:ne)?s?|طنا?|طون|[أا]طنان)';
const DIRHAM = '(?:dhs?|mad|d[ie]?rh[ae]?ms?|درهما?|دراهم|د\\.? ?م)';
const PER_KILO = `(?:(?:/|per|par|le|لل|لكل|ال) ?${KILO})`;
/** Between a unit and its remainder: "2 kg et 200 g". */
const AND = ' ?(?:et|and|و)? ?';

/** Digits and their separators, with the unit optional on either side. */
function figureIn(unit: string, suffix = ''): RegExp {
  return new RegExp(`^(?:${unit}\\.? ?)?([\\d., ]*\\d[.,]?) ?(?:${unit}\\.?)? ?${suffix}$`);
}

const IN_DIRHAMS = figureIn(DIRHAM, `${PER_KILO}?`);
const IN_KILOS = figureIn(KILO);
const IN_TONNES = new RegExp(`^(\\d*)(?:[.,](\\d{1,3}))? ?${TONNE}\\.?$`);
const IN_GRAMS = new RegExp(`^(\\d)?[ .,]?(\\d{3}) ?${GRAM}\\.?$`);
const DIRHAMS_THEN_CENTIMES = new RegExp(`^(\\d+) ?${DIRHAM}${AND}(\\d\\d)$`);
const KILOS_THEN_GRAMS = new RegExp(`^(\\d) ?${KILO}${AND}(\\d{3}) ?${GRAM}?$`);
const TONNES_THEN_KILOS = new RegExp(`^(\\d+) ?${TONNE}${AND}(\\d{3}) ?${KILO}?$`);

const ARABIC_VOWEL_MARK = /[\u064b-\u0652]/g;
const DECIMAL = /^(\d*)(?:[.,](\d*))?$/;
const THOUSANDS = /^([1-9]\d{0,2}([ .,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

function clean(typed: string): string {
  return normaliseTyping(typed)
    .replace(ARABIC_VOWEL_MARK, '')
    .replace(/[٫،]/g, ',')
    .replace(/[٬'’]/g, ' ')
    .replace(/(\d) ?([.,]) ?(?=\d)/g, '$1$2');
}

function twoPlaces(whole = '', fraction = '', tooFine: FieldProblem): Reading<string> {
  return fraction.length > 2
    ? { problem: tooFine }
    : { value: `${Number(whole)}.${fraction.padEnd(2, '0')}` };
}

function decimalIn(unit: RegExp, text: string): RegExpExecArray | null {
  const figure = unit.exec(text)?.[1];
  return figure === undefined ? null : DECIMAL.exec(figure);
}

/** Three decimals are refused even when the last is 0: "14.500" may be a count of centimes. */
export function readPrice(typed: string): Reading<string> {
  const text = clean(typed);
  if (text === '') return { problem: 'required' };
  const parts = DIRHAMS_THEN_CENTIMES.exec(text) ?? decimalIn(IN_DIRHAMS, text);
  return parts ? twoPlaces(parts[1], parts[2], 'price_decimals') : { problem: 'price_unreadable' };
}

/** No bird weighs thousands of kilos, so "2,200" is 2.2 kg. */
export function readBirdWeight(typed: string): Reading<string> {
  const text = clean(typed);
  if (text === '') return { problem: 'required' };
  const parts = KILOS_THEN_GRAMS.exec(text) ?? IN_GRAMS.exec(text) ?? decimalIn(IN_KILOS, text);
  if (!parts) return { problem: 'weight_unreadable' };
  return twoPlaces(parts[1], parts[2]?.replace(/0+$/, ''), 'weight_decimals');
}

const IN_BIRDS = figureIn('(?:birds?|chickens?|poulets?|sujets?|t[eê]tes?|دجاج(?:ة|ات)?|ر[أا]س)');

export function readBirds(typed: string): Reading<number> {
  const text = clean(typed);
  const reading = readKilos(IN_BIRDS.exec(text)?.[1] ?? '');
  if ('value' in reading) return reading;
  return { problem: text === '' ? 'required' : 'birds_unreadable' };
}

/** Kilos are whole, so a separator before three digits marks thousands: "3.000" is 3,000. */
export function readKilos(typed: string): Reading<number> {
  const text = clean(typed);
  if (text === '') return { problem: 'required' };

  const [, tonnes, thousandths] = TONNES_THEN_KILOS.exec(text) ?? IN_TONNES.exec(text) ?? [];
  if (tonnes || thousandths) return { value: Number(`${tonnes}${(thousandths ?? '').padEnd(3, '0')}`) };

  const figure = IN_KILOS.exec(text)?.[1] ?? '';
  const grouped = THOUSANDS.exec(figure);
  const [, whole, fraction = ''] = grouped ? [figure, grouped[1], grouped[3]] : (DECIMAL.exec(figure) ?? []);
  if (!whole) return { problem: fraction ? 'kg_whole' : 'kg_unreadable' };
  // "3.0000" is more likely a slip in the thousands than 3 kg.
  if (!/^0{0,3}$/.test(fraction)) return { problem: 'kg_whole' };
  return { value: Number(whole.replace(/\D/g, '')) };
}
