import fc from 'fast-check';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { describe, expect, it } from 'vitest';
import phones from '../../test-data/phones.json';
import { loginBody, profileBody } from '../schemas/accounts';
import { formatPhone, readPhone } from './phone';

const ORDINARY_LINES = ['MOBILE', 'FIXED_LINE', 'FIXED_LINE_OR_MOBILE'];

describe('the labelled phones', () => {
  it.each(phones.cases)('$input is $e164, as a contact and as an identifier', ({ input, e164 }) => {
    const profile = profileBody.safeParse({ displayName: 'Hassan', region: 'MA-09', phone: input });
    const login = loginBody.safeParse({ identifier: input, password: 'secret' });

    expect(profile.data?.phone ?? profile.error?.issues[0]?.message).toBe(e164 ?? 'phone_invalid');
    expect(login.data?.identifier ?? login.error?.issues[0]?.message).toBe(e164 ?? 'identifier_invalid');
  });
});

it.each([
  'GSM : 06 12 34 56 78',
  'WhatsApp +212 612 345 678',
  'tel0612345678',
  'Tél.0612345678',
  'GSM+212612345678',
  'Nº0612345678',
  '☎️0612345678',
  'الهاتف0612345678',
  'Ahmed 0612345678',
  'N° 0612345678',
  '📞 0612345678',
  'رقم الهاتف ٠٦ ١٢ ٣٤ ٥٦ ٧٨',
  '06،12،34،56،78',
  '06_12_34_56_78',
  '＋２１２６１２３４５６７８',
  '+00212612345678',
])('reads %s', (typed) => {
  expect(readPhone(typed)).toBe('+212612345678');
});

it.each(['+61 2345 6789', '+0612345678', '00612345678', '06123456**', 'tel:', '0612345678 0712345678'])(
  'refuses %s',
  (typed) => {
    expect(readPhone(typed)).toBeNull();
  },
);

it.each([
  'ahmed0655512345',
  'fatima.655512346',
  'ali_0655512345',
  'said-0655512345',
  'ali+212655512345',
  'hotel0655512345',
  'أحمدُ0655512345',
])('does not take the user name %s for a phone', (typed) => {
  expect(readPhone(typed)).toBeNull();
});

describe('beside libphonenumber', () => {
  it('reads a number of every Moroccan mobile and landline range, in each of its formats', () => {
    const misread: string[] = [];
    let ranges = 0;
    for (let range = 10_000; range <= 99_999; range += 1) {
      const known = parsePhoneNumberFromString(`+212${range}1234`);
      if (!known || !ORDINARY_LINES.includes(known.getType() ?? '')) continue;
      ranges += 1;
      const spellings = [known.number, known.formatNational(), known.formatInternational(), known.getURI()];
      misread.push(...spellings.filter((spelling) => readPhone(spelling) !== known.number));
    }
    expect(ranges).toBeGreaterThan(10_000);
    expect(misread).toEqual([]);
  });

  it('never takes a valid foreign number for a Moroccan one', () => {
    const international = fc.tuple(fc.constantFrom('+', '00'), fc.stringMatching(/^[1-9]\d{7,12}$/));
    fc.assert(
      fc.property(international, ([prefix, digits]) => {
        const known = parsePhoneNumberFromString(`+${digits}`);
        fc.pre(known?.isValid() === true && known.countryCallingCode !== '212');
        return readPhone(prefix + digits) === null;
      }),
      { seed: 212, numRuns: 300 },
    );
  });
});

it('shows a number in pairs that read back as the same number', () => {
  expect(formatPhone('+212612345678')).toBe('06 12 34 56 78');
  fc.assert(
    fc.property(fc.integer({ min: 500_000_000, max: 799_999_999 }), (national) => {
      expect(readPhone(formatPhone(`+212${national}`))).toBe(`+212${national}`);
    }),
    { seed: 212 },
  );
});
