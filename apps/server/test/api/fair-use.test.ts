import { DEFAULT_MARKET_LIMITS } from '@poultry-market/domain';
import { expect, onTestFinished, test } from 'vitest';
import { buildApp } from '../../src/app';
import { ageOrder } from '../support/aging';
import { onBothDatabases } from '../support/both-databases';
import { TEST_SETTINGS } from '../support/stand-in';
import { answerOf, ok, overInject, withKey } from '../support/traders';

const several = <Item>(length: number, make: () => Promise<Item>) =>
  Promise.all(Array.from({ length }, make));
const FULL = '409 too_many_open';

onBothDatabases(
  (server) => {
    /** Another server on the same database. */
    async function withoutLimits() {
      const app = await buildApp(server.database, TEST_SETTINGS);
      onTestFinished(() => app.close());
      return overInject(app);
    }

    test('a farmer has 30 open offers, paused ones included, and closing one makes room', async () => {
      const farmer = await server.farmer();
      await several(29, () => farmer.offer());
      const last = await ok(farmer.tryOffer({}, withKey('last')));
      await ok(farmer.edit(last, { status: 'paused' }));

      const refused = await farmer.tryOffer({}, withKey('more'));
      expect(refused.answer).toBe(FULL);
      expect(refused.body).toMatchObject({
        limit: { kind: 'openOffers', max: 30 },
        message: expect.stringMatching(/30 .+ Close one/),
      });
      expect((await ok(farmer.tryOffer({}, withKey('last')))).id).toBe(last.id);
      expect(await answerOf((await server.farmer()).tryOffer())).toBe('201');

      await ok(farmer.edit(last, { status: 'closed' }));
      expect(await answerOf(farmer.tryOffer({}, withKey('more')))).toBe('201');
    });

    test('offers stored past the limit stay, and can be paused and resumed', async () => {
      const farmer = await server.farmer();
      const unlimited = farmer.on(await withoutLimits());
      const [offer] = await several(32, () => unlimited.offer());

      for (const status of ['paused', 'active'])
        expect(await answerOf(farmer.edit(offer!, { status }))).toBe('200');
      expect(await answerOf(farmer.tryOffer())).toBe(FULL);
      expect(await farmer.all('/me/offers?status=active')).toHaveLength(32);
    });

    test('a buyer has 30 pending orders, and an answer to one makes room', async () => {
      const [farmer, buyer] = [(await server.farmer()).on(await withoutLimits()), await server.wholesaler()];
      const [order] = await several(30, async () => buyer.order(await farmer.offer(), 1));
      const offer = await farmer.offer();

      const refused = await buyer.tryOrder(offer, 1);
      expect(refused.answer).toBe(FULL);
      expect(refused.body).toMatchObject({
        limit: { kind: 'pendingOrders', max: 30 },
        message: expect.stringMatching(/30 .+ Cancel one/),
      });
      await ok(farmer.act(order!, 'accept'));
      expect(await answerOf(buyer.tryOrder(offer, 1))).toBe('201');
    });

    test('a buyer places 60 orders in any hour, cancelled ones included', async () => {
      const buyer = await server.wholesaler();
      const offer = await (await server.farmer()).offer();
      const placeAndCancel = async () => ok(buyer.act(await buyer.order(offer, 1), 'cancel'));
      // One that a wrong clock has dated a year ahead counts for nothing.
      await ageOrder(server.database, await placeAndCancel(), -365 * 24);
      const first = await placeAndCancel();
      await ageOrder(server.database, first, 0.5);
      for (let placed = 1; placed < 60; placed += 1) await placeAndCancel();

      const refused = await buyer.tryOrder(offer, 1);
      expect([refused.answer, refused.body.limit]).toEqual([
        '429 rate_limited',
        { kind: 'ordersPerHour', max: 60 },
      ]);
      const waitSeconds = Number(refused.headers['retry-after']);
      expect(waitSeconds).toBeLessThanOrEqual(1800);

      await ageOrder(server.database, first, waitSeconds / 3600);
      await placeAndCancel();
      expect(await answerOf(buyer.tryOrder(offer, 1))).toBe('429 rate_limited');
      expect(await answerOf(buyer.on(await withoutLimits()).tryOrder(offer, 1))).toBe('201');
    });
  },
  { limits: DEFAULT_MARKET_LIMITS },
);
