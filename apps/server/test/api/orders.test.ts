import { ORDER_ACTIONS, ORDER_STATUSES, type Order } from '@poultry-market/domain';
import { orderShape } from '@poultry-market/domain/shapes';
import { beforeEach, describe, expect, test } from 'vitest';
import { onBothDatabases } from '../support/both-databases';
import { answerOf, dayFromNow, ok, orderIn, type Trader, UNKNOWN_ID } from '../support/traders';

/** Written out again on purpose, so that a slip in the domain's table shows here. */
const MOVES = {
  accept: { by: 'farmer', from: 'pending', to: 'accepted' },
  reject: { by: 'farmer', from: 'pending', to: 'rejected' },
  cancel: { by: 'buyer', from: 'pending', to: 'cancelled' },
  complete: { by: 'farmer', from: 'accepted', to: 'completed' },
};

onBothDatabases((server) => {
  let farmer: Trader, buyer: Trader, rival: Trader;
  beforeEach(async () => {
    [farmer, buyer, rival] = await Promise.all([server.farmer(), server.wholesaler(), server.wholesaler()]);
  });

  describe('placing an order', () => {
    test('fixes the price and total, reserves nothing and tells the farmer', async () => {
      const offer = await farmer.offer();
      const reply = await buyer.tryOrder(offer, 1000, { message: '  At dawn  ', termsVersion: 1 });
      expect(reply.status).toBe(201);
      expect(orderShape.parse(reply.body)).toEqual({
        id: expect.any(String),
        offerId: offer.id,
        buyer: { id: buyer.id, displayName: 'A wholesaler', region: 'MA-09', deleted: false, phone: null },
        farmer: { id: farmer.id, displayName: 'A farmer', region: 'MA-09', deleted: false, phone: null },
        offer: {
          avgWeightKg: '2.20',
          scaleType: 'public_weighbridge',
          region: 'MA-09',
          availableFrom: offer.availableFrom,
          remainingKg: 3000,
          status: 'active',
          label: null,
          note: null,
          pendingOrders: null,
        },
        orderedAvailableFrom: offer.availableFrom,
        requestedKg: 1000,
        unitPriceMad: '14.50',
        totalMad: '14500.00',
        loadedKg: null,
        dueMad: null,
        pickupAt: null,
        rejectPriceMad: null,
        message: 'At dawn',
        status: 'pending',
        rejectReason: null,
        rejectCode: null,
        rejectNote: null,
        rejectRemainingKg: null,
        createdAt: expect.stringMatching(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/),
        decidedAt: null,
        completedAt: null,
        history: [{ type: 'placed', at: reply.body.createdAt, loadedKg: null }],
      });
      expect(await farmer.readOffer(offer)).toMatchObject({
        remainingKg: 3000,
        pendingOrders: 1,
        pendingKg: 1000,
      });
      expect((await buyer.readOffer(offer)).myPendingOrderId).toBe(reply.body.id);
      expect((await farmer.readOrder(reply.body)).offer.pendingOrders).toBe(1);
      expect(await farmer.toldOf(reply.body)).toEqual(['order_created']);
      expect(await buyer.toldOf(reply.body)).toEqual([]);
    });

    test.each([
      [0, '400 invalid_input'],
      [-1, '400 invalid_input'],
      [1.5, '400 invalid_input'],
      ['10', '400 invalid_input'],
      [1, '201'],
      [3000, '201'],
      [3001, '409 not_enough_quantity'],
      [100_000, '409 not_enough_quantity'],
      [100_001, '400 invalid_input'],
    ])('%j kg of 3,000 answers %s', async (kg, answer) => {
      expect(await answerOf(buyer.tryOrder(await farmer.offer(), kg))).toBe(answer);
    });

    test('a message holds 300 code points', async () => {
      const offer = await farmer.offer();
      const tooLong = await buyer.tryOrder(offer, 1, { message: '🐔'.repeat(301) });
      expect(tooLong.body.fieldCodes).toEqual({ message: 'text_too_long' });
      expect((await buyer.order(offer, 1, { message: '🐔'.repeat(300) })).message).toBe('🐔'.repeat(300));
    });

    test('conflicts come in order: inactive, changed terms, already pending, quantity', async () => {
      const offer = await farmer.offer();
      await ok(farmer.edit(offer, { pricePerKgMad: 15 }));
      await buyer.order(offer, 10);
      const ask = (who: Trader, termsVersion: number) =>
        answerOf(who.tryOrder(offer, 5000, { termsVersion }));
      expect(await ask(rival, 2)).toBe('409 not_enough_quantity');
      expect(await ask(buyer, 2)).toBe('409 already_pending');
      expect(await ask(buyer, 1)).toBe('409 offer_changed');
      for (const status of ['paused', 'closed']) {
        await ok(farmer.edit(offer, { status }));
        expect([await ask(buyer, 1), await ask(rival, 1)]).toEqual(Array(2).fill('409 offer_not_active'));
      }
    });

    test('an absent or malformed offer is not found, after the role and the fields are checked', async () => {
      for (const id of [UNKNOWN_ID, 'nonsense', '']) {
        expect(await answerOf(buyer.tryOrder({ id }, 10))).toBe('404 not_found');
        expect(await answerOf(buyer.tryOrder({ id }, 0))).toBe('400 invalid_input');
        expect(await answerOf(farmer.tryOrder({ id }, 0))).toBe('403 forbidden');
      }
    });

    test('a buyer may order again once the last order is settled', async () => {
      const offer = await farmer.offer();
      await ok(buyer.act(await buyer.order(offer, 10), 'cancel'));
      await ok(farmer.act(await buyer.order(offer, 10), 'accept'));
      expect(await answerOf(buyer.tryOrder(offer, 10))).toBe('201');
    });

    test('later edits never rewrite a deal', async () => {
      const order = await orderIn('accepted', farmer, buyer);
      const availableFrom = dayFromNow(9);
      const terms = {
        pricePerKgMad: 20,
        avgWeightKg: 3,
        scaleType: 'farm_scale',
        region: 'MA-01',
        availableFrom,
      };
      await ok(farmer.edit({ id: order.offerId }, terms));
      expect(await farmer.readOrder(order)).toMatchObject({
        ...order,
        offer: { ...order.offer, availableFrom },
      });
    });
  });

  describe.each(ORDER_STATUSES)('an order that is %s', (status) => {
    test.each(ORDER_ACTIONS)('answers %s rightly for every actor', async (action) => {
      const move = MOVES[action];
      const order = await orderIn(status, farmer, buyer);
      const before = await farmer.readOrder(order);
      const [otherFarmer, newcomer] = await Promise.all([server.farmer(), server.newcomer()]);
      const [party, counterpart] = move.by === 'farmer' ? [farmer, buyer] : [buyer, farmer];
      const [peer, stranger] = move.by === 'farmer' ? [otherFarmer, rival] : [rival, otherFarmer];

      expect(await answerOf(server.anyone.send('POST', `/orders/${order.id}/${action}`))).toBe(
        '401 unauthenticated',
      );
      expect(await answerOf(newcomer.act(order, action))).toBe('403 onboarding_required');
      expect(await answerOf(counterpart.act(order, action))).toBe('403 forbidden');
      expect(await answerOf(stranger.act(order, action))).toBe('403 forbidden');
      expect(await answerOf(peer.act(order, action))).toBe('404 not_found');
      expect(await farmer.readOrder(order)).toEqual(before);

      const isAllowed = move.from === status;
      expect(await answerOf(party.act(order, action))).toBe(isAllowed ? '200' : '409 invalid_transition');
      const after = await farmer.readOrder(order);
      if (isAllowed) expect(after.status).toBe(move.to);
      else expect(after).toEqual(before);
      expect(await answerOf(party.act(order, action))).toBe('409 invalid_transition');
    });

    test('shows the phones only once it is a deal, and is seen by its parties alone', async () => {
      const order = await orderIn(status, farmer, buyer);
      const phones = ['accepted', 'completed'].includes(status)
        ? [buyer.me.phone, farmer.me.phone]
        : [null, null];
      for (const party of [farmer, buyer]) {
        for (const seen of [await party.readOrder(order), ...(await party.all<Order>('/orders'))]) {
          expect([seen.buyer.phone, seen.farmer.phone]).toEqual(phones);
        }
      }
      expect(await answerOf(rival.get(`/orders/${order.id}`))).toBe('404 not_found');
    });
  });

  describe('deciding', () => {
    test('accepting takes the kilos, and completing counts the deal for both', async () => {
      const order = await buyer.order(await farmer.offer(), 1000);
      const accepted = await ok(farmer.act(order, 'accept'));
      expect(accepted).toMatchObject({ offer: { remainingKg: 2000, pendingOrders: 0 }, completedAt: null });
      expect(accepted.decidedAt! >= order.createdAt).toBe(true);
      expect((await buyer.readOrder(order)).farmer.completedDeals).toBe(0);

      const completed = await ok(farmer.act(order, 'complete'));
      expect(completed).toMatchObject({ decidedAt: accepted.decidedAt, offer: { remainingKg: 2000 } });
      expect(completed.completedAt! >= accepted.decidedAt!).toBe(true);
      expect(await buyer.readOrder(order)).toMatchObject({
        buyer: { completedDeals: 1, memberSince: buyer.me.createdAt },
        farmer: { completedDeals: 1, memberSince: farmer.me.createdAt },
      });
      expect(await buyer.toldOf(order)).toEqual(['order_accepted']);
    });

    test('an order larger than what remains stays pending, and cannot be accepted', async () => {
      const offer = await farmer.offer();
      const [small, large] = [await buyer.order(offer, 1), await rival.order(offer, 3000)];
      await ok(farmer.act(small, 'accept'));
      const refused = await farmer.act(large, 'accept');
      expect(refused.body).toEqual({ code: 'not_enough_quantity', message: 'Not enough quantity left' });
      expect(await farmer.readOffer(offer)).toMatchObject({
        remainingKg: 2999,
        pendingOrders: 1,
        pendingKg: 3000,
      });

      expect(await ok(farmer.act(large, 'reject', { reasonCode: 'not_enough_left' }))).toMatchObject({
        rejectCode: 'not_enough_left',
        rejectReason: 'Only 2,999 kg left',
        rejectRemainingKg: 2999,
      });
      expect(await answerOf(farmer.act(large, 'accept'))).toBe('409 invalid_transition');
    });

    test('the last kilo closes the offer and rejects the other orders as sold out', async () => {
      const offer = await farmer.offer({ totalKg: 2000 });
      const [winner, loser] = [await buyer.order(offer, 2000), await rival.order(offer, 2000)];
      const accepted = await ok(farmer.act(winner, 'accept'));
      expect(accepted.offer).toMatchObject({ remainingKg: 0, status: 'closed', pendingOrders: 0 });
      expect(await rival.readOrder(loser)).toMatchObject({
        status: 'rejected',
        rejectCode: 'sold_out',
        rejectReason: 'Sold out',
      });
      expect(await rival.toldOf(loser)).toEqual(['order_rejected']);
      expect(await answerOf(farmer.act(winner, 'complete'))).toBe('200');
    });

    test('orders on a paused offer can be decided, and it stays paused', async () => {
      const offer = await farmer.offer();
      const [first, second] = [await buyer.order(offer, 10), await rival.order(offer, 10)];
      await ok(farmer.edit(offer, { status: 'paused' }));
      expect((await ok(farmer.act(first, 'accept'))).offer.status).toBe('paused');
      expect(await answerOf(farmer.act(second, 'reject'))).toBe('200');
    });

    test.each([
      [undefined, null, null],
      [{ reason: '   ' }, null, null],
      [{ reason: ' Too far ' }, 'Too far', null],
      [{ reason: 'x'.repeat(300) }, 'x'.repeat(300), null],
      [{ reasonCode: 'price_moved' }, 'The price has changed', 'price_moved'],
      [{ reasonCode: 'price_moved', reason: 'Now 16' }, 'Now 16', 'price_moved'],
    ])('rejection %# keeps its reason and tells the buyer', async (body, rejectReason, rejectCode) => {
      const order = await orderIn('pending', farmer, buyer);
      await ok(farmer.act(order, 'reject', body));
      expect(await buyer.readOrder(order)).toMatchObject({
        rejectReason,
        rejectCode,
        offer: { remainingKg: 3000 },
      });
      expect(await buyer.toldOf(order)).toEqual(['order_rejected']);
    });

    test("a farmer cannot give an overlong reason, or one of the rules' own codes", async () => {
      const order = await orderIn('pending', farmer, buyer);
      for (const body of [{ reason: 'x'.repeat(301) }, { reasonCode: 'sold_out' }]) {
        expect(Object.keys((await farmer.act(order, 'reject', body)).body.fields!)).toEqual(
          Object.keys(body),
        );
      }
    });

    test('cancelling tells the farmer', async () => {
      const order = await orderIn('cancelled', farmer, buyer);
      expect(order.decidedAt).not.toBeNull();
      expect(await farmer.toldOf(order)).toEqual(['order_cancelled', 'order_created']);
    });
  });
});
