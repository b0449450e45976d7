import type { Order } from '@poultry-market/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { contentsOf } from '../operations/contents';
import { ageOrder } from '../support/aging';
import { onBothDatabases } from '../support/both-databases';
import { openEvents, PATIENTLY } from '../support/event-stream';
import { answerOf, dayFromNow, ok, orderIn, type Trader, UNKNOWN_ID } from '../support/traders';

onBothDatabases((server) => {
  let farmer: Trader;
  let buyer: Trader;
  beforeEach(async () => {
    [farmer, buyer] = await Promise.all([server.farmer(), server.wholesaler()]);
  });

  /** An accepted order of 1,000 kg at 14.50. */
  async function deal(totalKg = 3000) {
    const offer = await farmer.offer({ totalKg });
    const order = await ok(farmer.act(await buyer.order(offer, 1000), 'accept'));
    return { offer, order };
  }
  const complete = (order: Order, loadedKg?: number | null) => farmer.act(order, 'complete', { loadedKg });
  const figuresOf = ({ history }: Order) => history.slice(2).map(({ type, loadedKg }) => [type, loadedKg]);

  describe('completing', () => {
    test('with the weighed kilos sets what is due, moves the stock and tells the buyer', async () => {
      const { offer, order } = await deal();
      const weighed = { requestedKg: 1000, totalMad: '14500.00', loadedKg: 1043, dueMad: '15123.50' };

      expect(await ok(complete(order, 1043))).toMatchObject({ ...weighed, status: 'completed' });
      expect(figuresOf(await buyer.readOrder(order))).toEqual([['completed', 1043]]);
      expect(await farmer.readOffer(offer)).toMatchObject({ remainingKg: 1957, soldKg: 1043 });
      expect(await buyer.readOffer(offer)).toMatchObject({ remainingKg: 1957, soldKg: null });
      expect((await buyer.inbox()).items[0]).toMatchObject({ ...weighed, type: 'order_weighed' });
    });

    test.each([undefined, null])('with loadedKg %s leaves the stock, and tells no one', async (loadedKg) => {
      const { order } = await deal();
      const completed = await ok(complete(order, loadedKg));

      expect(completed).toMatchObject({ loadedKg: null, dueMad: null, offer: { remainingKg: 2000 } });
      expect(figuresOf(completed)).toEqual([['completed', null]]);
      expect(await buyer.toldOf(order)).toEqual(['order_accepted']);
    });

    test('a heavy load is never refused, and sells out', async () => {
      const { offer, order } = await deal(1500);
      const rival = await (await server.wholesaler()).order(offer, 500);
      expect((await complete(order, 2101)).body.fieldCodes).toEqual({ loadedKg: 'loaded_range' });
      await ok(complete(order, 2100));

      expect(await farmer.readOffer(offer)).toMatchObject({
        totalKg: 1500,
        soldKg: 2100,
        remainingKg: 0,
        status: 'closed',
      });
      expect(await farmer.readOrder(rival)).toMatchObject({ status: 'rejected', rejectCode: 'sold_out' });
    });

    test("birds not collected come back to a closed offer, which stays closed, and are nobody's deal", async () => {
      const { offer, order } = await deal(1000);
      await ok(complete(order, 0));
      const deals = (completedDeals: number) => ({ buyer: { completedDeals }, farmer: { completedDeals } });

      expect(await farmer.readOffer(offer)).toMatchObject({
        soldKg: 0,
        remainingKg: 1000,
        status: 'closed',
        farmer: { completedDeals: 0 },
      });
      expect(await buyer.readOrder(order)).toMatchObject({
        status: 'completed',
        dueMad: '0.00',
        ...deals(0),
      });
      expect((await buyer.inbox()).items[0]).toMatchObject({ type: 'order_weighed', loadedKg: 0 });
      await ok(farmer.weigh(order, 990));
      expect(await buyer.readOrder(order)).toMatchObject(deals(1));
    });
  });

  describe('correcting the weight', () => {
    test('keeps each figure, and the same one again changes nothing', async () => {
      const { order } = await deal();
      const { completedAt } = await ok(complete(order));
      for (const kg of [1000, 0, 1043])
        expect(await ok(farmer.weigh(order, kg))).toMatchObject({
          completedAt,
          offer: { remainingKg: 3000 - kg },
        });
      const before = await contentsOf(server.database);

      expect(figuresOf(await ok(farmer.weigh(order, 1043)))).toEqual([
        ['completed', null],
        ['weighed', 1000],
        ['weighed', 0],
        ['weighed', 1043],
      ]);
      expect(await contentsOf(server.database)).toEqual(before);
      expect((await buyer.inbox()).items.map(({ dueMad }) => dueMad)).toEqual([
        '15123.50',
        '0.00',
        '14500.00',
        null,
      ]);
    });

    test('gives back only what was not sold past the total', async () => {
      const { offer, order } = await deal(1100);
      await ok(complete(order, 1400));
      await ok(farmer.weigh(order, 1200));
      expect(await farmer.readOffer(offer)).toMatchObject({ soldKg: 1200, remainingKg: 0 });
      await ok(farmer.weigh(order, 1040));
      expect(await farmer.readOffer(offer)).toMatchObject({
        soldKg: 1040,
        remainingKg: 60,
        status: 'closed',
      });
    });

    test('is open for 48 hours from completing, however late the last correction', async () => {
      const order = await orderIn('completed', farmer, buyer);
      await ageOrder(server.database, order, 47.5);
      expect(await answerOf(farmer.weigh(order, 101))).toBe('200');
      await ageOrder(server.database, order, 1);
      expect(await answerOf(farmer.weigh(order, 102))).toBe('409 invalid_transition');
    });

    test.each(['pending', 'accepted', 'rejected', 'cancelled'] as const)(
      'is refused while %s',
      async (status) => {
        expect(await answerOf(farmer.weigh(await orderIn(status, farmer, buyer), 100))).toBe(
          '409 invalid_transition',
        );
      },
    );

    test("reaches the buyer's event stream", async () => {
      const order = await orderIn('completed', farmer, buyer);
      const stream = await openEvents(await server.listen(), buyer);
      // The events of the order's past may still be on their way.
      const marker = await buyer.order(await farmer.offer(), 10);
      await expect.poll(() => stream.orderIds().at(-1), PATIENTLY).toBe(marker.id);
      await ok(farmer.weigh(order, 101));
      await expect.poll(() => stream.orderIds().at(-1), PATIENTLY).toBe(order.id);
    });
  });

  describe('the pickup', () => {
    test.each([
      ['T00:00:00Z', 2, 'T00:00:00.000Z'],
      ['T23:30:00+23:00', 2, 'T00:30:00.000Z'],
    ])('%s is kept as an instant in UTC', async (sent, days, stored) => {
      const order = await buyer.order(await farmer.offer(), 100, { pickupAt: dayFromNow(days) + sent });
      expect((await farmer.readOrder(order)).pickupAt).toBe(dayFromNow(days) + stored);
    });

    test.each([
      [`${dayFromNow(-1)}T02:00:00Z`, 'pickup_past'],
      [`${dayFromNow(1)}T23:59:00Z`, 'pickup_early'],
      [`${dayFromNow(370)}T02:00:00Z`, 'date_range'],
      ['tonight', 'pickup_invalid'],
    ])('case %# is refused', async (pickupAt, problem) => {
      expect((await buyer.tryOrder(await farmer.offer(), 100, { pickupAt })).body.fieldCodes).toEqual({
        pickupAt: problem,
      });
    });

    test('in the past is named before a missing offer', async () => {
      const reply = buyer.tryOrder({ id: UNKNOWN_ID }, 100, { pickupAt: `${dayFromNow(-1)}T02:00:00Z` });
      expect(await answerOf(reply)).toBe('400 invalid_input');
    });

    test('that a moved date has made too early is answered with the move', async () => {
      const offer = await farmer.offer();
      await ok(farmer.edit(offer, { availableFrom: dayFromNow(9) }));
      const seen = { availableFrom: offer.availableFrom, pickupAt: `${offer.availableFrom}T23:00:00Z` };
      expect(await answerOf(buyer.tryOrder(offer, 100, seen))).toBe('409 offer_changed');
    });
  });

  describe('orders by when they closed', () => {
    const CLOSED = '/orders?sort=closed&status=completed,rejected,cancelled';
    const idsOf = (orders: Order[]) => orders.map(({ id }) => id);

    test('come latest first, page by page, and a correction moves none', async () => {
      const { offer, order: completed } = await deal();
      const elsewhere = await orderIn('pending', farmer, buyer);
      const cancelled = await ok(buyer.act(await buyer.order(offer, 10), 'cancel'));
      await ok(complete(completed));
      await ok(farmer.act(elsewhere, 'reject'));
      await ok(farmer.weigh(completed, 990));
      await buyer.order(offer, 10);

      for (const trader of [farmer, buyer]) {
        expect(idsOf(await trader.all(CLOSED, 1))).toEqual(idsOf([elsewhere, completed, cancelled]));
        expect(idsOf(await trader.all(`${CLOSED}&offerId=${offer.id}`, 1))).toEqual(
          idsOf([completed, cancelled]),
        );
      }
      expect(await (await server.farmer()).all(`${CLOSED}&offerId=${offer.id}`)).toEqual([]);
    });

    test('that closed at one instant are each listed once', async () => {
      const offer = await farmer.offer();
      const orders = await Promise.all(
        [1, 2, 3, 4, 5].map(async () => (await server.wholesaler()).order(offer, 10)),
      );
      await ok(farmer.edit(offer, { status: 'closed' }));
      expect(idsOf(await farmer.all(CLOSED, 2))).toEqual(idsOf(orders).sort().reverse());
    });

    test.each(['', '&status=accepted', '&status=completed,pending'])(
      'are refused with "%s"',
      async (status) => {
        expect((await farmer.get(`/orders?sort=closed${status}`)).body.fields).toHaveProperty('status');
      },
    );
  });
});
