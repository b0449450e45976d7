import { describe, expect, it } from 'vitest';
import { DEFAULT_MARKET_LIMITS } from './fair-use';
import { changedTerms, decideConfirmation, decideNewOffer, decideOfferChange } from './offer-rules';
import type { OfferState } from './outcomes';
import type { NewOffer, OfferPatch } from './schemas/offers';

const TODAY = '2027-01-06';
const posted: NewOffer = {
  avgWeightKg: '2.20',
  totalKg: 3000,
  scaleType: 'public_weighbridge',
  pricePerKgMad: '14.50',
  region: 'MA-09',
  availableFrom: TODAY,
  note: 'Ross 308',
  label: 'House 1',
};
const partlySold: OfferState = {
  ...posted,
  remainingKg: 2000,
  excessKg: 0,
  status: 'active',
  termsVersion: 1,
};
const ids = { id: 'offer', farmerId: 'farmer' };
const TERM_CHANGES: OfferPatch[] = [
  { pricePerKgMad: '14.51' },
  { avgWeightKg: '2.21' },
  { scaleType: 'farm_scale' },
  { region: 'MA-06' },
];
const BAD_DATE = { ok: false, code: 'invalid_input', fields: { availableFrom: 'date_range' } };

function edit(patch: OfferPatch, pendingOrders = 0, offer = partlySold) {
  return decideOfferChange({ ...offer, ...ids }, ['a', 'b'].slice(0, pendingOrders), patch, TODAY);
}

function becomes(fields: Partial<OfferState>, rejectCode?: string, confirms = true) {
  const scope = { offerId: ids.id };
  const rejection = {
    scope,
    from: 'pending',
    change: { status: 'rejected', rejectCode },
    event: 'rejected',
    notice: { type: 'order_rejected', to: 'wholesaler' },
  };
  const { excessKg, ...change } = { ...partlySold, ...fields };
  return {
    ok: true,
    value: { offers: [{ scope, change, confirms }], orders: rejectCode ? [rejection] : [] },
  };
}

describe('a new offer', () => {
  it('starts active with all of its kilos', () => {
    expect(decideNewOffer({ ...posted, ...ids }, TODAY, 29, DEFAULT_MARKET_LIMITS)).toEqual({
      ok: true,
      value: { posted: { ...partlySold, ...ids, remainingKg: 3000 } },
    });
  });

  it('needs a date within a year', () => {
    expect(
      decideNewOffer({ ...posted, ...ids, availableFrom: '2028-01-07' }, TODAY, 30, DEFAULT_MARKET_LIMITS),
    ).toEqual(BAD_DATE);
  });
});

describe('editing the terms', () => {
  it.each(TERM_CHANGES)('%j raises the version', (patch) => {
    expect(edit(patch)).toEqual(becomes({ ...patch, termsVersion: 2 }));
    expect(changedTerms(posted, { ...posted, ...patch })).toEqual(Object.keys(patch));
  });

  it('raises it once for several terms', () => {
    const patch = Object.assign({}, ...TERM_CHANGES) as OfferPatch;
    expect(edit(patch)).toEqual(becomes({ ...patch, termsVersion: 2 }));
  });
});

describe('editing the total', () => {
  it.each([
    [5000, 4000],
    [1001, 1],
  ])('to %i leaves %i kg', (totalKg, remainingKg) => {
    expect(edit({ totalKg })).toEqual(becomes({ totalKg, remainingKg }));
  });

  it.each([undefined, 'active', 'paused'] as const)('to what is sold closes it, with status %s', (status) => {
    expect(edit({ totalKg: 1000, status })).toEqual(
      becomes({ totalKg: 1000, remainingKg: 0, status: 'closed' }, 'offer_closed'),
    );
  });

  it('to less than is sold is refused', () => {
    expect(edit({ totalKg: 999 })).toEqual({ ok: false, code: 'total_below_sold' });
  });
});

describe('correcting what remains', () => {
  it('works out the total from what is sold', () => {
    expect(edit({ remainingKg: 500 })).toEqual(becomes({ totalKg: 1500, remainingKg: 500 }));
    expect(edit({ remainingKg: 0 })).toEqual(
      becomes({ totalKg: 1000, remainingKg: 0, status: 'closed' }, 'offer_closed'),
    );
  });

  it.each([
    [29, 'correction_too_low'],
    [99_981, 'correction_too_high'],
  ])('refuses %i kg with 20 sold as %s, before any conflict', (remainingKg, problem) => {
    expect(edit({ remainingKg }, 1, { ...partlySold, remainingKg: 2980, status: 'closed' })).toEqual({
      ok: false,
      code: 'invalid_input',
      fields: { remainingKg: problem },
    });
  });

  it('is no change when that much already remains', () => {
    expect(edit({ remainingKg: 2000 }, 1)).toEqual({ ok: true, value: {} });
  });
});

it('blames no field that was not sent, though a heavy load took the offer past the largest total', () => {
  const overweighed = {
    ...partlySold,
    totalKg: 100_000,
    remainingKg: 0,
    excessKg: 43,
    status: 'closed',
  } as const;
  expect(edit({ note: 'Sold' }, 0, overweighed)).toEqual({ ok: false, code: 'offer_closed' });
});

describe('with pending orders', () => {
  it.each<OfferPatch>([
    ...TERM_CHANGES,
    { label: null },
    { totalKg: 3001 },
    { totalKg: 3001, rejectOnly: ['a'] },
    { totalKg: 3001, rejectPending: true, rejectOnly: ['gone'] },
    { totalKg: 999 },
    { remainingKg: 1999 },
    { totalKg: 50, status: 'closed' },
  ])('%j is refused', (patch) => {
    expect(edit(patch, 1)).toEqual({ ok: false, code: 'offer_has_pending_orders' });
  });

  it.each<OfferPatch>([{ note: null }, { status: 'paused' }])(
    '%j is allowed beside unchanged fields',
    (patch) => {
      expect(edit({ ...posted, ...patch }, 1)).toEqual(becomes(patch, undefined, 'note' in patch));
    },
  );

  it('closing rejects them', () => {
    expect(edit({ status: 'closed' }, 2)).toEqual(becomes({ status: 'closed' }, 'offer_closed', false));
  });

  it('rejectPending rejects them with the new price, or else as changed terms', () => {
    const rejections = [{ pricePerKgMad: '15.00' }, { label: null }].map((patch) =>
      edit({ ...patch, rejectPending: true, rejectOnly: ['b', 'gone', 'a'] }, 2),
    );
    expect(rejections).toMatchObject([
      {
        value: {
          orders: [{ from: 'pending', change: { rejectCode: 'price_moved', rejectPriceMad: '15.00' } }],
        },
      },
      { value: { orders: [{ from: 'pending', change: { rejectCode: 'terms_changed' } }] } },
    ]);
  });

  it('a new date is told to their buyers, and to those of accepted orders', () => {
    const told = { notice: { type: 'order_date_moved' }, news: { availableFrom: '2027-01-09' } };
    expect(edit(told.news, 1)).toMatchObject({
      value: {
        orders: [
          { ...told, from: 'pending' },
          { ...told, from: 'accepted' },
        ],
      },
    });
  });
});

it.each([{}, posted])('reports no change for %j', (patch) => {
  expect(edit(patch)).toEqual({ ok: true, value: {} });
});

it.each<OfferPatch>([{}, { status: 'active' }, { status: 'closed' }, { note: 'Again' }])(
  'refuses %j on a closed offer',
  (patch) => {
    expect(edit(patch, 0, { ...partlySold, status: 'closed' })).toEqual({ ok: false, code: 'offer_closed' });
  },
);

it('refuses a far date before any conflict, unless the offer already has it', () => {
  const availableFrom = '2020-01-01';
  expect(edit({ availableFrom }, 0, { ...partlySold, status: 'closed' })).toEqual(BAD_DATE);
  expect(edit({ availableFrom, note: null }, 0, { ...partlySold, availableFrom }).ok).toBe(true);
});

it('resuming and confirming restart the age of an offer that is not closed', () => {
  expect(edit({ status: 'active' }, 0, { ...partlySold, status: 'paused' })).toEqual(becomes({}));
  expect(decideConfirmation({ ...ids, status: 'paused' })).toEqual({
    ok: true,
    value: { offers: [{ scope: { offerId: ids.id }, change: {}, confirms: true }], orders: [] },
  });
  expect(decideConfirmation({ ...ids, status: 'closed' })).toEqual({ ok: false, code: 'offer_closed' });
});
