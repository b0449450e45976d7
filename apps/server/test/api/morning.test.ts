import type { Offer, Order } from '@poultry-market/domain';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { buildApp } from '../../src/app';
import { contentsOf } from '../operations/contents';
import { ageOffer, pauseForgotten } from '../support/aging';
import { onBothDatabases } from '../support/both-databases';
import { openEvents, PATIENTLY } from '../support/event-stream';
import { TEST_SETTINGS } from '../support/stand-in';
import { answerOf, dayFromNow, ok, type Trader, UNKNOWN_ID } from '../support/traders';

const WEEK_HOURS = 7 * 24;

onBothDatabases((server) => {
  let farmer: Trader;
  let buyer: Trader;
  let offer: Offer;
  let accepted: Order;
  let pending: Order;

  beforeEach(async () => {
    [farmer, buyer] = await Promise.all([server.farmer(), server.wholesaler()]);
    offer = await farmer.offer({ availableFrom: dayFromNow(-8), label: 'House 1' });
    accepted = await ok(farmer.act(await buyer.order(offer, 1000), 'accept'));
    pending = await buyer.order(offer, 500);
  });

  describe('an edit with rejectPending', () => {
    const edit = (patch: object) => farmer.edit(offer, { ...patch, rejectPending: true });

    test.each([
      [{ pricePerKgMad: '15.00', avgWeightKg: '2.30' }, 'price_moved', '15.00'],
      [{ pricePerKgMad: '15.00', status: 'closed' }, 'price_moved', '15.00'],
      [{ pricePerKgMad: '14.50', avgWeightKg: '2.30' }, 'terms_changed', null],
      [{ remainingKg: 0 }, 'terms_changed', null],
      [{ label: 'House 2' }, 'terms_changed', null],
      [{ status: 'closed' }, 'offer_closed', null],
    ])('of %j rejects with %s', async (patch, rejectCode, rejectPriceMad) => {
      expect(await ok(edit({ ...patch, rejectOnly: [pending.id] }))).toMatchObject({
        ...patch,
        pendingOrders: 0,
      });
      expect(await buyer.readOrder(pending)).toMatchObject({
        status: 'rejected',
        rejectCode,
        rejectPriceMad,
      });
      expect(await buyer.readOrder(accepted)).toMatchObject({ status: 'accepted', unitPriceMad: '14.50' });
      expect(await buyer.toldOf(pending)).toEqual(['order_rejected']);
    });

    test('that is not locked rejects nothing', async () => {
      const patch = { note: 'Later', status: 'paused', pricePerKgMad: '14.50', rejectOnly: [] };
      expect(await ok(edit(patch))).toMatchObject({ note: 'Later', pendingOrders: 1 });
    });

    test.each([
      [{ totalKg: 999 }, '409 total_below_sold'],
      [{ availableFrom: dayFromNow(400) }, '400 invalid_input'],
      [{ rejectOnly: [UNKNOWN_ID] }, '409 offer_has_pending_orders'],
    ])('that is refused changes nothing, case %#', async (patch, answer) => {
      const before = await contentsOf(server.database);
      expect(await answerOf(edit({ pricePerKgMad: 15, ...patch }))).toBe(answer);
      expect(await contentsOf(server.database)).toEqual(before);
    });
  });

  test('a moved date is told to the buyers of the orders that stay open', async () => {
    const [first, second] = [dayFromNow(3), dayFromNow(4)];
    await ok(farmer.edit(offer, { availableFrom: first }));
    await ok(farmer.edit(offer, { availableFrom: first, note: 'No move' }));
    await ok(farmer.edit(offer, { availableFrom: second, pricePerKgMad: 15, rejectPending: true }));

    const moves = (await buyer.inbox()).items.filter(({ type }) => type === 'order_date_moved');
    const datesFor = ({ id }: Order) =>
      moves.filter(({ orderId }) => orderId === id).map(({ availableFrom }) => availableFrom);
    expect([datesFor(accepted), datesFor(pending)]).toEqual([[second, first], [first]]);
  });

  test('a label is locked by pending orders, is no term, and shows on orders as it now is', async () => {
    const label = '<b>الحظيرة</b> 2';
    expect(await answerOf(farmer.edit(offer, { label }))).toBe('409 offer_has_pending_orders');
    await ok(buyer.act(pending, 'cancel'));

    expect(await ok(farmer.edit(offer, { label, note: 'Gate 2' }))).toMatchObject({ label, termsVersion: 1 });
    expect((await buyer.readOrder(accepted)).offer).toMatchObject({ label, note: 'Gate 2' });
    expect((await ok(farmer.edit(offer, { label: ' ' }))).label).toBeNull();
  });

  describe("an offer's age", () => {
    const statusAfterLook = async () => {
      await pauseForgotten(server.database);
      return (await farmer.readOffer(offer)).status;
    };

    test.each<[string, () => Promise<unknown>, string]>([
      ['a confirmation', () => ok(farmer.confirm(offer)), 'active'],
      ['an edit', () => ok(farmer.edit(offer, { note: 'Still here' })), 'active'],
      ['an acceptance', () => ok(farmer.act(pending, 'accept')), 'active'],
      ['an edit that changes nothing', () => ok(farmer.edit(offer, { status: 'active' })), 'paused'],
      ['a rejection', () => ok(farmer.act(pending, 'reject')), 'paused'],
      ['a weighing', () => ok(farmer.act(accepted, 'complete', { loadedKg: 990 })), 'paused'],
      ['a new order', async () => (await server.wholesaler()).order(offer, 10), 'paused'],
    ])('after a week and %s, case %#', async (_, act, status) => {
      await ageOffer(server.database, offer, WEEK_HOURS);
      await act();
      expect(await statusAfterLook()).toBe(status);
    });

    test('pauses it at 7 days, once, keeping its orders, until it is resumed', async () => {
      await ageOffer(server.database, offer, WEEK_HOURS - 1);
      expect(await statusAfterLook()).toBe('active');
      await ageOffer(server.database, offer, 1);
      const { cursor } = await farmer.changes();
      expect([await statusAfterLook(), await statusAfterLook()]).toEqual(['paused', 'paused']);

      expect((await farmer.changes(cursor)).changes).toMatchObject({
        offers: [{ id: offer.id, status: 'paused', pendingOrders: 1 }],
        notifications: [{ type: 'offer_paused', offerId: offer.id, orderId: null, from: null }],
      });
      await ok(farmer.edit(offer, { status: 'active' }));
      expect(await statusAfterLook()).toBe('active');
    });

    test.each([
      [-7, 'paused'],
      [-6, 'active'],
    ])('counts from birds that were ready %i days from now', async (days, status) => {
      await ok(farmer.edit(offer, { availableFrom: dayFromNow(days) }));
      await ageOffer(server.database, offer, 30 * 24);
      expect(await statusAfterLook()).toBe(status);
    });

    test('confirming leaves a paused offer paused, and refuses a closed one', async () => {
      await ageOffer(server.database, offer, 1);
      const paused = await ok(farmer.edit(offer, { status: 'paused' }));
      const confirmed = await ok(farmer.confirm(offer));
      expect(paused.confirmedAt < offer.createdAt).toBe(true);
      expect(confirmed).toMatchObject({ status: 'paused', confirmedAt: confirmed.updatedAt });

      await ok(farmer.edit(offer, { status: 'closed' }));
      expect(await answerOf(farmer.confirm(offer))).toBe('409 offer_closed');
    });

    test('is looked at as a server starts, however many are forgotten, and again each hour', async () => {
      await server.database.pool.query(
        `insert into offers (farmer_id, avg_weight_kg, total_kg, remaining_kg, scale_type, price_per_kg_mad, region, available_from, confirmed_at)
         select $1, 2, 100, 100, 'farm_scale', 14, 'MA-01', current_date - 200, now() - interval '200 days'
         from generate_series(1, 250)`,
        [farmer.id],
      );
      vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
      onTestFinished(() => void vi.useRealTimers());
      const app = await buildApp(server.database, TEST_SETTINGS);
      onTestFinished(() => app.close());
      expect(await farmer.read('/me/counts')).toMatchObject({ offers: { active: 1, paused: 250 } });

      await ageOffer(server.database, offer, WEEK_HOURS);
      vi.advanceTimersByTime(3_600_000);
      vi.useRealTimers();
      await expect.poll(async () => (await farmer.readOffer(offer)).status, PATIENTLY).toBe('paused');
    });

    test("reaches the farmer's event stream when it pauses", async () => {
      const owner = await server.farmer();
      const stream = await openEvents(await server.listen(), owner);
      const heard = () => stream.text().match(/^event: changed/gm)?.length;
      await ageOffer(server.database, await owner.offer({ availableFrom: dayFromNow(-8) }), WEEK_HOURS);
      await expect.poll(heard, PATIENTLY).toBe(1);

      await (await buildApp(server.database, TEST_SETTINGS)).close();
      await expect.poll(heard, PATIENTLY).toBe(2);
    });
  });
});
