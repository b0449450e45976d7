import {
  type Group,
  type InboxPage,
  type Offer,
  ORDER_STATUSES,
  type Order,
  type Page,
} from '@poultry-market/domain';
import { beforeAll, describe, expect, test } from 'vitest';
import { onBothDatabases } from '../support/both-databases';
import { answerOf, ok, orderIn, type Trader, UNKNOWN_ID } from '../support/traders';

const idsOf = (rows: { id: string }[]) => rows.map((row) => row.id);

/** Mostly alike, so that a filter for the rare ones has far to read. */
const SEED_OFFERS = `
  insert into offers (farmer_id, avg_weight_kg, total_kg, remaining_kg, scale_type, price_per_kg_mad, region,
    available_from, status, created_at)
  select $1, case when n % 400 = 0 then 5.5 else (array[1.79, 1.8, 2.5, 2.51])[1 + n % 4] end, 100 + n, 100 + n,
    (case when n % 333 = 0 then 'buyer_scale' when n % 3 = 0 then 'farm_scale' else 'public_weighbridge' end),
    9.5 + n % 7, (case when n % 11 = 0 then 'MA-02' else 'MA-01' end)::region, current_date,
    (case when n % 13 = 0 then 'paused' when n % 17 = 0 then 'closed' else 'active' end),
    now() - n * interval '100 microseconds'
  from generate_series(1, 2000) n`;

onBothDatabases((server) => {
  describe('Browse', () => {
    let buyer: Trader, active: Offer[];
    beforeAll(async () => {
      const farmer = await server.farmer();
      buyer = await server.wholesaler();
      await server.database.pool.query(SEED_OFFERS, [farmer.id]);
      // The total grows with age.
      active = (await farmer.all<Offer>('/me/offers?status=active')).sort((a, b) => a.totalKg - b.totalKg);
    });

    test.each<Record<string, string>>([
      {},
      { region: 'MA-02' },
      { region: 'MA-12' },
      { scale: 'farm_scale' },
      { scale: 'buyer_scale' },
      { region: 'MA-01', scale: 'buyer_scale' },
      { minKg: '1.8', maxKg: '2.5' },
      { minKg: '2.51', maxKg: '2.51', region: 'MA-02' },
      { maxKg: '1.79', region: 'MA-02', scale: 'farm_scale' },
      { minKg: '5' },
      { minKg: '5', region: 'MA-01', scale: 'public_weighbridge' },
      { minKg: '3', maxKg: '4' },
    ])('%j gives every match once, newest or cheapest first', async (filter) => {
      const { region, scale, minKg = 0, maxKg = 9 } = filter;
      const newest = active.filter(
        (offer) =>
          offer.region === (region ?? offer.region) &&
          offer.scaleType === (scale ?? offer.scaleType) &&
          Number(offer.avgWeightKg) >= Number(minKg) &&
          Number(offer.avgWeightKg) <= Number(maxKg),
      );
      const cheapest = newest.toSorted((a, b) => Number(a.pricePerKgMad) - Number(b.pricePerKgMad));
      const limit = newest.length < 10 ? 3 : 100;
      const path = `/offers?${new URLSearchParams(filter)}`;
      expect(idsOf(await buyer.all(path, limit))).toEqual(idsOf(newest));
      expect(idsOf(await buyer.all(`${path}&sort=price`, limit))).toEqual(idsOf(cheapest));
    });

    test.each([
      ['', 20],
      ['limit=1', 1],
      ['limit=21', 21],
      ['limit=51', 51],
      ['limit=100', 100],
    ])('"%s" gives a page of %i', async (query, size) => {
      expect(idsOf((await buyer.read<Page<Offer>>(`/offers?${query}`)).items)).toEqual(
        idsOf(active.slice(0, size)),
      );
    });

    test.each([
      ['limit=0', 'limit'],
      ['limit=101', 'limit'],
      ['cursor=nonsense', 'cursor'],
      ['region=MA-00', 'region'],
      ['minKg=3&maxKg=2', 'maxKg'],
      ['sort=oldest', 'sort'],
      ['colour=red', 'colour'],
    ])('%s is refused', async (query, field) => {
      expect((await buyer.get<object>(`/offers?${query}`)).body.fields).toHaveProperty(field);
    });

    test("one order's cursor is refused in the other", async () => {
      const { nextCursor } = await buyer.read<Page<Offer>>('/offers');
      expect(await answerOf(buyer.get(`/offers?sort=price&cursor=${nextCursor}`))).toBe('400 invalid_input');
    });

    test('the groups add up the active offers by region, scale type and weight class', async () => {
      const classes: Record<string, string> = { '1.79': 'light', '1.80': 'standard', '2.50': 'standard' };
      const { items } = await buyer.read<{ items: Group[] }>('/offers/groups');
      expect(items.reduce((sum, group) => sum + group.offers, 0)).toBe(active.length);
      for (const { region, scaleType, weightClass, ...figures } of items) {
        const members = active.filter(
          (offer) =>
            offer.region === region &&
            offer.scaleType === scaleType &&
            (classes[offer.avgWeightKg] ?? 'heavy') === weightClass,
        );
        const prices = members.map((offer) => Number(offer.pricePerKgMad));
        expect(figures).toEqual({
          offers: members.length,
          remainingKg: members.reduce((sum, offer) => sum + offer.remainingKg, 0),
          minPriceMad: Math.min(...prices).toFixed(2),
          maxPriceMad: Math.max(...prices).toFixed(2),
        });
      }
    });

    test('the groups catch up with a new offer', async () => {
      await (await server.farmer()).offer({ region: 'MA-11' });
      const regions = async () =>
        (await buyer.read<{ items: Group[] }>('/offers/groups')).items.map((g) => g.region);
      await expect.poll(regions, { timeout: 60_000 }).toContain('MA-11');
    });
  });

  describe("a trader's own lists", () => {
    let farmer: Trader, buyer: Trader, stranger: Trader;
    const newestFirst: Order[] = [];
    beforeAll(async () => {
      [farmer, buyer, stranger] = await Promise.all([
        server.farmer(),
        server.wholesaler(),
        server.wholesaler(),
      ]);
      for (const status of [...ORDER_STATUSES, 'pending'] as const)
        newestFirst.unshift(await orderIn(status, farmer, buyer));
      await ok(farmer.edit({ id: newestFirst[0]!.offerId }, { status: 'paused' }));
    });

    test('orders come newest first across statuses, whole or filtered', async () => {
      for (const party of [farmer, buyer]) {
        expect(idsOf(await party.all('/orders', 2))).toEqual(idsOf(newestFirst));
        for (const statuses of [...ORDER_STATUSES, 'completed,cancelled', 'pending,pending']) {
          const wanted = newestFirst.filter((order) => statuses.includes(order.status));
          expect(idsOf(await party.all(`/orders?status=${statuses}`, 1))).toEqual(idsOf(wanted));
        }
      }
      expect(await answerOf(buyer.get('/orders?status=pending,lost'))).toBe('400 invalid_input');
    });

    test('orders by offer are only ever my own', async () => {
      const order = newestFirst[2]!;
      expect(idsOf(await farmer.all(`/orders?offerId=${order.offerId}`))).toEqual([order.id]);
      expect(await stranger.all(`/orders?offerId=${order.offerId}`)).toEqual([]);
      expect(await farmer.all('/orders?offerId=nonsense')).toEqual([]);
    });

    test('offers come newest first, whole or by status', async () => {
      const offerIds = newestFirst.map((order) => order.offerId);
      expect(idsOf(await farmer.all('/me/offers', 4))).toEqual(offerIds);
      expect(await farmer.all('/me/offers?status=paused')).toMatchObject([
        { id: offerIds[0], pendingKg: 100 },
      ]);
      expect(await farmer.read('/me/offers?status=closed')).toEqual({ items: [], nextCursor: null });
    });

    test('a full last page has no cursor', async () => {
      expect((await farmer.read<Page<Order>>('/orders?limit=6')).nextCursor).toBeNull();
    });

    test('counts name every status', async () => {
      const orders = { pending: 2, accepted: 1, rejected: 1, cancelled: 1, completed: 1 };
      expect(await farmer.read('/me/counts')).toEqual({
        offers: { active: 5, paused: 1, closed: 0 },
        orders,
      });
      expect(await buyer.read('/me/counts')).toEqual({ offers: { active: 0, paused: 0, closed: 0 }, orders });
    });

    test('the inbox says who and how much, and counts the unread beyond the page', async () => {
      expect(await farmer.read<InboxPage>('/notifications?limit=1')).toEqual({
        items: [
          {
            id: expect.any(String),
            orderId: newestFirst[0]!.id,
            offerId: newestFirst[0]!.offerId,
            type: 'order_created',
            read: false,
            createdAt: newestFirst[0]!.createdAt,
            from: { id: buyer.id, displayName: 'A wholesaler', deleted: false },
            requestedKg: 100,
            totalMad: '1450.00',
            loadedKg: null,
            dueMad: null,
            availableFrom: null,
          },
        ],
        nextCursor: expect.any(String),
        unread: 7,
      });
      expect(await buyer.all('/notifications', 2)).toMatchObject(
        ['order_accepted', 'order_rejected', 'order_accepted'].map((type) => ({
          type,
          from: { displayName: 'A farmer' },
        })),
      );
    });

    test('only its owner marks a notification read, one or all', async () => {
      const path = `/notifications/${(await buyer.inbox()).items[0]!.id}/read`;
      expect(await answerOf(farmer.send('POST', path))).toBe('404 not_found');
      expect(await answerOf(buyer.send('POST', `/notifications/${UNKNOWN_ID}/read`))).toBe('404 not_found');
      expect([await answerOf(buyer.send('POST', path)), await answerOf(buyer.send('POST', path))]).toEqual([
        '204',
        '204',
      ]);
      expect(await buyer.inbox()).toMatchObject({
        unread: 2,
        items: [{ read: true }, { read: false }, { read: false }],
      });
      expect(await answerOf(buyer.send('POST', '/notifications/read'))).toBe('204');
      expect([(await buyer.inbox()).unread, (await farmer.inbox()).unread]).toEqual([0, 7]);
    });
  });
});
