// For each field, values that the contract rules out. None may be accepted.
import fc from 'fast-check';
import { dayFromNow, UNKNOWN_ID } from '../support/traders';

type Values = fc.Arbitrary<unknown>;

const anyText = fc.string({ unit: 'binary', maxLength: 12 });
const around = (...pieces: string[]) =>
  fc
    .tuple(fc.string({ maxLength: 4 }), fc.constantFrom(...pieces), fc.string({ maxLength: 4 }))
    .map((parts) => parts.join(''));

/** Text that is no number, date, id or choice. */
const nonsense = fc.oneof(
  anyText.map((text) => `${text}?`),
  fc.constantFrom(
    'null',
    'undefined',
    '__proto__',
    'constructor',
    'NaN',
    "' or 1=1 --",
    '\0',
    '%',
    '٣',
    'x'.repeat(3000),
  ),
);
const structures = fc.oneof(
  fc.boolean(),
  fc.array(fc.nat(3), { minLength: 2 }),
  fc.constantFrom([[]], { length: 1 }, { $gt: '' }),
);
const numbers = fc.oneof(fc.integer(), fc.constantFrom(0.5, 1e21, -1e308));
const unstorable = around('x\0x', 'x\ud800x', 'x\udfffx');

const outside = (min: number, max: number) =>
  fc.oneof(
    fc.integer({ max: min - 1 }),
    fc.integer({ min: max + 1 }),
    fc.constantFrom(min - 1, max + 1, 2 ** 31, 2 ** 53, 1e308),
  );
const whole = (min: number, max: number) =>
  fc.oneof(outside(min, max), fc.constant(min + 0.5), nonsense, structures);
const decimal = (min: number, max: number) =>
  fc.oneof(
    outside(min, max),
    outside(min, max).map(String),
    fc.constantFrom('', '5.001', 5.001, '5,5', '5e0', '0x5', ' 5', '+5', '5.'),
    nonsense,
    structures,
  );
const choice = fc.oneof(
  nonsense,
  structures,
  numbers,
  fc.constantFrom('', 'MA-13', 'ma-09', 'ACTIVE', 'sold_out'),
);
const text = (longest: number) =>
  fc.oneof(
    unstorable,
    structures,
    numbers,
    fc.constantFrom('x', '🐔').map((letter) => letter.repeat(longest + 1)),
  );
const contact = fc.oneof(
  structures,
  numbers,
  fc.constantFrom('', '+33612345678', 'a@', '@a.ma', 'a\0@a.ma', `${'a'.repeat(3000)}@a.ma`),
  anyText.map((typed) => `${typed}?`),
);
const password = fc.oneof(text(128), fc.constant(''));

export const malformedId = fc.oneof(
  nonsense,
  fc.constantFrom(
    UNKNOWN_ID.slice(1),
    `${UNKNOWN_ID}0`,
    `${UNKNOWN_ID}\n`,
    `{${UNKNOWN_ID}}`,
    UNKNOWN_ID.replace('5', 'g'),
  ),
);

const cursor = fc.oneof(
  nonsense,
  fc.constantFrom(
    '',
    '0',
    `-1000_${UNKNOWN_ID}`,
    `${'9'.repeat(30)}_${UNKNOWN_ID}`,
    `1700000000000000_${UNKNOWN_ID}_${'9'.repeat(20)}`,
    '1700000000000000_x',
  ),
);

export const notADate = fc.oneof(
  choice,
  fc.constantFrom('2027-02-30', 'infinity', 'today', new Date(0).toISOString()),
);

export const MALFORMED: Record<string, Values> = {
  identifier: contact,
  phone: contact,
  password,
  currentPassword: password,
  newPassword: fc.oneof(password, fc.constantFrom('1234567', 'password')),
  refreshToken: fc.oneof(structures, numbers, fc.constant('')),
  token: fc.oneof(text(1024), fc.constant('')),
  displayName: fc.oneof(text(60), fc.constantFrom('', ' ', '\u200f')),
  note: text(300),
  label: text(40),
  message: text(300),
  reason: text(300),
  avgWeightKg: decimal(1, 6),
  pricePerKgMad: decimal(5, 100),
  minKg: decimal(0, 100),
  maxKg: decimal(0, 100),
  totalKg: whole(50, 100_000),
  remainingKg: whole(50, 100_000),
  requestedKg: whole(1, 100_000),
  // The sample orders are of 100 kg.
  loadedKg: whole(0, 300),
  minStockKg: fc.oneof(nonsense, fc.constantFrom('', -1, 1.5, '1e3', 2 ** 31, [1, 2])),
  rejectOnly: fc.constantFrom('id', 1, null, {}, [1], [null], [['id']]),
  rejectPending: fc.oneof(nonsense, numbers, fc.constantFrom(false, 'true', null, [true], {})),
  availableBy: fc.oneof(notADate, fc.constant('0000-01-01')),
  pickupAt: fc.oneof(
    notADate,
    fc.constantFrom(dayFromNow(3), `${dayFromNow(3)}T02:00:00`, `${dayFromNow(3)}T25:00:00Z`),
    fc
      .constantFrom('0000-01-01', dayFromNow(-1), dayFromNow(1), dayFromNow(400), '9999-12-31')
      .map((day) => `${day}T02:00:00Z`),
  ),
  termsVersion: fc.oneof(nonsense, structures, fc.constantFrom(-1, 1.5, 1e308)),
  limit: fc.oneof(whole(1, 100), fc.constant('')),
  availableFrom: fc.oneof(
    notADate,
    fc.constantFrom('0000-01-01', '9999-12-31', dayFromNow(400), dayFromNow(-400)),
  ),
  after: fc.constantFrom(1, null, true, {}, ['id']),
  sellsOut: fc.oneof(nonsense, numbers, fc.constantFrom('false', null, [false], {})),
  offerId: fc.oneof(structures, numbers),
  orderId: fc.oneof(structures, numbers),
  deviceId: fc.oneof(text(128), fc.constantFrom('', 'short', null)),
  cursor,
  ...Object.fromEntries(
    ['role', 'region', 'platform', 'scaleType', 'scale', 'sort', 'status', 'reasonCode'].map((field) => [
      field,
      choice,
    ]),
  ),
};

export const unknownField = fc.oneof(
  fc.constantFrom(
    'id',
    'farmerId',
    'buyerId',
    'pendingKg',
    'totalMad',
    'unitPriceMad',
    'toString',
    'constructor',
  ),
  anyText.map((name) => `?${name}`),
);

export const notAnObject = fc.oneof(
  fc.constantFrom(
    '{',
    '{"a":}',
    "{'a':1}",
    '[]',
    'null',
    '1',
    '"text"',
    'true',
    '{}{}',
    '\0',
    '{"__proto__":{"role":"farmer"}}',
    '['.repeat(8000) + ']'.repeat(8000),
  ),
  anyText.map((typed) => `?${typed}`),
);
