import type { Offer } from '@poultry-market/domain';
import { offerShape } from '@poultry-market/domain/shapes';
import { beforeEach, describe, expect, test } from 'vitest';
import { onBothDatabases } from '../support/both-databases';
import { answerOf, dayFromNow, offerTerms, ok, type Trader, UNKNOWN_ID } from '../support/traders';

const ACCEPTED: [field: string, sent: unknown, stored: unknown][] = [
  ['avgWeightKg', 0.5, '0.50'],
  ['avgWeightKg', '6', '6.00'],
  ['totalKg', 50, 50],
  ['totalKg', 100_000, 100_000],
  ['pricePerKgMad', 5, '5.00'],
  ['pricePerKgMad', 19.99, '19.99'],
  ['pricePerKgMad', '100.00', '100.00'],
  ['region', 'MA-01', 'MA-01'],
  ['region', 'MA-12', 'MA-12'],
  ['scaleType', 'buyer_scale', 'buyer_scale'],
  ['availableFrom', dayFromNow(-364), dayFromNow(-364)],
  ['availableFrom', dayFromNow(365), dayFromNow(365)],
  ['note', '🐔'.repeat(300), '🐔'.repeat(300)],
  ['note', " <b>دجاج</b> '); -- ", "<b>دجاج</b> '); --"],
  ['note', '  ', null],
];

const REFUSED: [field: string, sent: unknown, problem: string][] = [
  ['avgWeightKg', 0.49, 'weight_range'],
  ['avgWeightKg', '6.01', 'weight_range'],
  ['avgWeightKg', 2.255, 'weight_decimals'],
  ['totalKg', 49, 'total_range'],
  ['totalKg', 100_001, 'total_range'],
  ['totalKg', 50.5, 'kg_whole'],
  ['totalKg', '3000', 'total_range'],
  ['pricePerKgMad', 0, 'price_range'],
  ['pricePerKgMad', '4.99', 'price_range'],
  ['pricePerKgMad', 100.01, 'price_range'],
  ['pricePerKgMad', '14,50', 'price_range'],
  ['pricePerKgMad', '14.505', 'price_decimals'],
  ['region', 'MA-13', 'region_invalid'],
  ['region', null, 'region_invalid'],
  ['scaleType', 'guess', 'scale_invalid'],
  ['availableFrom', '2027-02-30', 'date_invalid'],
  ['availableFrom', dayFromNow(-367), 'date_range'],
  ['availableFrom', dayFromNow(368), 'date_range'],
  ['note', 'x'.repeat(301), 'text_too_long'],
  ['note', 'a\0b', 'text_invalid'],
  ['note', '\ud83d', 'text_invalid'],
];

onBothDatabases((server) => {
  let farmer: Trader, buyer: Trader, offer: Offer;
  beforeEach(async () => {
    [farmer, buyer] = await Promise.all([server.farmer(), server.wholesaler()]);
    offer = await farmer.offer();
  });

  describe('fields', () => {
    test('a new offer is active, with all of its kilos', () => {
      expect(offerShape.parse(offer)).toEqual({
        ...offerTerms({ availableFrom: offer.availableFrom }),
        id: expect.any(String),
        farmer: { id: farmer.id, displayName: 'A farmer', region: 'MA-09', deleted: false },
        remainingKg: 3000,
        note: null,
        status: 'active',
        termsVersion: 1,
        createdAt: offer.updatedAt,
        updatedAt: expect.any(String),
        confirmedAt: offer.createdAt,
        label: null,
        soldKg: 0,
        pendingOrders: 0,
        pendingKg: 0,
      });
      expect(Math.abs(Date.parse(offer.createdAt) - Date.now())).toBeLessThan(30 * 60_000);
    });

    test.each(ACCEPTED)(
      '%s, case %#, is accepted when posting and when editing',
      async (field, sent, stored) => {
        expect(await farmer.offer({ [field]: sent })).toHaveProperty(field, stored);
        expect(await ok(farmer.edit(offer, { [field]: sent }))).toHaveProperty(field, stored);
      },
    );

    test.each(REFUSED)(
      '%s, case %#, is refused when posting and when editing',
      async (field, sent, problem) => {
        for (const reply of [
          await farmer.tryOffer({ [field]: sent }),
          await farmer.edit(offer, { [field]: sent }),
        ]) {
          expect(reply.answer).toBe('400 invalid_input');
          expect(reply.body.fieldCodes).toEqual({ [field]: problem });
          expect(reply.body.fields![field]).toMatch(/^[A-Z].* /);
        }
        expect(await farmer.all('/me/offers')).toEqual([offer]);
      },
    );

    test('every missing field is named at once', async () => {
      const { fields } = (await farmer.send('POST', '/offers')).body as { fields: object };
      expect(Object.keys(fields).sort()).toEqual(Object.keys(offerTerms()).sort());
    });

    test.each(['remainingKg', 'termsVersion', 'farmerId'])('%s cannot be set', async (field) => {
      expect((await farmer.tryOffer({ [field]: 1 })).body.fields).toHaveProperty(field);
      expect((await farmer.edit(offer, { [field]: 1 })).body.fields).toHaveProperty(field);
    });
  });

  describe('editing', () => {
    test.each([
      [{ pricePerKgMad: 15 }, 2],
      [{ avgWeightKg: 2.3 }, 2],
      [{ scaleType: 'farm_scale' }, 2],
      [{ region: 'MA-01' }, 2],
      [{ totalKg: 2000 }, 1],
    ])('%j gives terms version %i, and must wait for pending orders', async (patch, termsVersion) => {
      const order = await buyer.order(offer, 10);
      expect(await answerOf(farmer.edit(offer, patch))).toBe('409 offer_has_pending_orders');
      await ok(farmer.act(order, 'reject'));
      expect(await ok(farmer.edit(offer, patch))).toMatchObject({ termsVersion });
    });

    test('with pending orders the note, date and status change, and unchanged fields may come along', async () => {
      await buyer.order(offer, 10);
      const patch = offerTerms({
        pricePerKgMad: 14.5,
        note: 'Ready',
        availableFrom: dayFromNow(5),
        status: 'paused',
      });
      expect(await ok(farmer.edit(offer, patch))).toMatchObject({
        ...patch,
        pricePerKgMad: '14.50',
        termsVersion: 1,
        pendingOrders: 1,
      });
      expect((await ok(farmer.edit(offer, { note: null }))).note).toBeNull();
    });

    test('an edit that changes nothing leaves the offer as it was', async () => {
      expect(await ok(farmer.edit(offer))).toEqual(offer);
      expect(await ok(farmer.edit(offer, { totalKg: 3000, status: 'active' }))).toEqual(offer);
    });

    test('a date that has grown old blocks no edit', async () => {
      await server.database.pool.query("update offers set available_from = '2020-01-01' where id = $1", [
        offer.id,
      ]);
      expect(await answerOf(farmer.edit(offer, { availableFrom: '2020-01-01', note: 'Still here' }))).toBe(
        '200',
      );
    });

    test('the total moves the remainder, down to what is sold, which closes the offer', async () => {
      await ok(farmer.act(await buyer.order(offer, 1000), 'accept'));
      expect(await ok(farmer.edit(offer, { totalKg: 4000 }))).toMatchObject({ remainingKg: 3000 });
      expect(await ok(farmer.edit(offer, { totalKg: 1001 }))).toMatchObject({
        remainingKg: 1,
        status: 'active',
      });
      expect(await answerOf(farmer.edit(offer, { totalKg: 999 }))).toBe('409 total_below_sold');
      expect(await ok(farmer.edit(offer, { totalKg: 1000 }))).toMatchObject({
        remainingKg: 0,
        status: 'closed',
      });
    });

    test.each(['active', 'paused'])(
      'closing an offer that is %s rejects its pending orders, for good',
      async (status) => {
        const deal = await ok(farmer.act(await buyer.order(offer, 10), 'accept'));
        const pending = await buyer.order(offer, 10);
        await ok(farmer.edit(offer, { status }));
        expect(await ok(farmer.edit(offer, { status: 'closed' }))).toMatchObject({
          remainingKg: 2990,
          pendingOrders: 0,
        });
        expect(await buyer.readOrder(pending)).toMatchObject({
          rejectCode: 'offer_closed',
          rejectReason: 'Offer closed',
        });
        expect(await buyer.toldOf(pending)).toEqual(['order_rejected']);
        expect(await answerOf(farmer.act(deal, 'complete'))).toBe('200');
        for (const patch of [
          { status: 'active' },
          { status: 'paused' },
          { status: 'closed' },
          { note: 'Back' },
        ]) {
          expect(await answerOf(farmer.edit(offer, patch))).toBe('409 offer_closed');
        }
      },
    );
  });

  describe('who sees an offer', () => {
    test.each(['active', 'paused', 'closed'])('when it is %s', async (status) => {
      const [neighbour, passerBy] = await Promise.all([server.farmer(), server.wholesaler()]);
      await ok(buyer.act(await buyer.order(offer, 10), 'cancel'));
      await ok(farmer.edit(offer, { status }));
      const path = `/offers/${offer.id}`;
      expect(await farmer.readOffer(offer)).toMatchObject({ status, pendingOrders: 0 });
      expect(await buyer.readOffer(offer)).toMatchObject({
        farmer: { memberSince: farmer.me.createdAt, completedDeals: 0 },
        pendingOrders: null,
        pendingKg: null,
        myPendingOrderId: null,
      });
      expect(await answerOf(passerBy.get(path))).toBe(status === 'active' ? '200' : '404 not_found');
      expect(await answerOf(neighbour.get(path))).toBe('404 not_found');
      expect(await answerOf(neighbour.edit(offer, { note: 'Mine' }))).toBe('404 not_found');
      expect(await answerOf(buyer.edit(offer, { note: 'Mine' }))).toBe('403 forbidden');
    });

    test.each([UNKNOWN_ID, 'nonsense', 'x'.repeat(500)])(
      'unknown id %# is not found, after bad fields',
      async (id) => {
        expect(await answerOf(buyer.get(`/offers/${id}`))).toBe('404 not_found');
        expect(await answerOf(farmer.edit({ id }, { totalKg: 100 }))).toBe('404 not_found');
        expect(await answerOf(farmer.edit({ id }, { totalKg: 1 }))).toBe('400 invalid_input');
        expect(await answerOf(farmer.edit({ id }, { availableFrom: '1999-01-01' }))).toBe(
          '400 invalid_input',
        );
      },
    );
  });
});
