import { LANGUAGES } from '@poultry-market/domain';
import { ApiError, NetworkError } from '@/lib/api/failures';
import { ar } from '@/locales/ar';
import { en } from '@/locales/en';
import { fr } from '@/locales/fr';
import { Wording } from '@/lib/i18n/wording';

const words = { ar: new Wording('ar'), fr: new Wording('fr'), en: new Wording('en') };
const ltr = (text) => `\u2066${text}\u2069`;

function entries(catalogue, prefix = '') {
  return Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : entries(value, `${prefix}${key}.`),
  );
}
const stem = (key) => key.replace(/_(zero|one|two|few|many|other)$/, '');
const placeholders = (text) => (text.match(/{{\w+}}/g) ?? []).sort();

describe.each([
  ['fr', fr],
  ['ar', ar],
])('the %s catalogue', (language, catalogue) => {
  const translated = entries(catalogue);

  test('has each English key, with the same placeholders', () => {
    const summary = (rows) => Object.fromEntries(rows.map(([key, text]) => [stem(key), placeholders(text)]));
    expect(summary(translated)).toEqual(summary(entries(en)));
  });

  test('has every plural form of its language', () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const plurals = entries(en).flatMap(([key]) => (key.endsWith('_other') ? [stem(key)] : []));
    const wanted = plurals.flatMap((key) => forms.map((form) => `${key}_${form}`));
    expect(translated.map(([key]) => key)).toEqual(expect.arrayContaining(wanted));
  });
});

test('no Arabic entry is left in Latin letters', () => {
  expect(entries(ar).filter(([, text]) => /[a-z]/i.test(text.replace(/{{.*?}}/g, '')))).toEqual([]);
});

test("amounts follow each language's own format", () => {
  expect(words.en.money('14500.00')).toBe('14,500.00\u00a0MAD');
  expect(words.fr.money('14500.00')).toBe('14\u00a0500,00\u00a0DH');
  expect(words.ar.money('14500.00')).toBe(`${ltr('14\u00a0500,00')}\u00a0درهم`);
  expect(words.en.kgInBirds(1000, '2.20')).toBe('1,000\u00a0kg ≈ 455 birds');
});

test('Arabic counts take the right one of six forms', () => {
  expect([0, 1, 2, 3, 11, 1000].map((count) => words.ar.t('market.offers', { count }))).toEqual([
    'لا عروض',
    'عرض واحد',
    'عرضان',
    '3 عروض',
    '11 عرضاً',
    '1\u00a0000 عرض',
  ]);
});

test('months have their Moroccan names', () => {
  expect(['2027-07-04', '2027-08-31', '2027-12-01'].map((date) => words.ar.date(date))).toEqual([
    '4 يوليوز 2027',
    '31 غشت 2027',
    '1 دجنبر 2027',
  ]);
});

test('a phone number keeps its order in Arabic, also inside what someone wrote', () => {
  expect(words.ar.phone('+212612345678')).toBe(ltr('06 12 34 56 78'));
  expect(words.en.written('اتصل 06 12 34 56 78 عندي 3 000 كلغ')).toBe(
    `\u2068اتصل ${ltr('06 12 34 56 78')} عندي ${ltr('3 000')} كلغ\u2069`,
  );
});

test('direction overrides in a name are dropped, and the name is fenced off in Arabic', () => {
  const party = { displayName: 'Ferme\u202e\u2069 Atlas', deleted: false };
  expect(words.en.name(party)).toBe('Ferme Atlas');
  expect(words.ar.name(party)).toBe(ltr('Ferme Atlas'));
});

test("a coded rejection is in the reader's language, above the farmer's own words", () => {
  const rejection = { rejectCode: 'not_enough_left', rejectRemainingKg: 500, rejectNote: 'Call {{kg}}' };
  expect(words.fr.rejection(rejection)).toBe('Il ne reste que 500\u00a0kg\nCall {{kg}}');
});

test.each(LANGUAGES)('in %s a failure is worded by its code, or else by the server', (language) => {
  const catalogue = { ar, fr, en }[language];
  const refusal = (code) => words[language].failure(new ApiError(409, { code, message: 'From the server' }));
  expect(refusal('not_enough_quantity')).toBe(catalogue.errors.not_enough_quantity);
  expect(refusal('added_later')).toBe('From the server');
  expect(words[language].failure(new NetworkError())).toBe(catalogue.failures.network);
});
