import { type Groups, needsConfirming, type Offer, type Order, typicalPriceIn } from '@poultry-market/domain';
import { expect, it, onTestFinished } from 'vitest';
import { buildApp } from '../../src/app';
import { auditDatabase } from '../../src/audit/audit-database';
import { readConfig } from '../../src/config';
import { openMemoryDatabase } from '../../src/db/embedded';
import { migrate } from '../../src/db/migrate';
import { dateIn, HOUR_MS, pickupTime } from '../../src/demo/clock';
import { seedDemo } from '../../src/demo/seed';
import { STORY } from '../../src/demo/story';
import { DEMO_PASSWORD, TRADERS } from '../../src/demo/traders';
import { TEST_SETTINGS } from '../support/stand-in';
import { overInject } from '../support/traders';
import { signIn } from './places';

it('shows the whole trade to both sign-ins, and passes the audit', async () => {
  const database = await openMemoryDatabase();
  onTestFinished(() => database.close());
  await migrate(database);
  await seedDemo(database, readConfig({}));
  const app = await buildApp(database, TEST_SETTINGS);
  onTestFinished(() => app.close());
  const farmer = await signIn(overInject(app), TRADERS.atlas.phone, DEMO_PASSWORD);
  const buyer = await signIn(overInject(app), TRADERS.baraka.phone, DEMO_PASSWORD);

  for (const [trader, pending] of [
    [farmer, 6],
    [buyer, 5],
  ] as const) {
    const orders = await trader.all<Order>('/orders');
    expect(orders.filter(({ status }) => status === 'pending')).toHaveLength(pending);
    expect(
      orders.filter(({ pickupAt }) => pickupAt && Date.parse(pickupAt) < Date.now() - 2 * HOUR_MS),
    ).toMatchObject([{ status: 'accepted' }]);
    expect(orders.filter(({ loadedKg }) => loadedKg === 0)).toMatchObject([{ offer: { status: 'closed' } }]);
    expect(orders.filter(({ history }) => history.at(-1)!.type === 'weighed')).toHaveLength(1);
    expect(orders.filter(({ rejectPriceMad }) => rejectPriceMad)).toHaveLength(1);
  }
  const offers = await farmer.all<Offer>('/me/offers');
  expect(offers.filter(({ label }) => !label)).toEqual([]);
  expect(offers.filter((offer) => needsConfirming(offer, Date.now()))).toHaveLength(1);
  expect(offers.map(({ pendingOrders }) => pendingOrders)).toContain(4);
  expect((await farmer.inbox()).items[0]!.type).toBe('offer_paused');
  expect((await buyer.inbox()).items.map(({ type }) => type)).toContain('order_date_moved');
  const { typicalPrices } = await farmer.read<Groups>('/offers/groups');
  expect(typicalPriceIn(typicalPrices, TRADERS.atlas.region)?.region).toBe(TRADERS.atlas.region);
  expect(await auditDatabase(database)).toEqual([]);
});

it('has pickups that the rules allow, and trucks still to come tonight, at every hour of the day', () => {
  for (let minutes = 5; minutes < 24 * 60; minutes += 30) {
    const now = new Date(2027, 0, 6, 0, minutes).getTime();
    const dawn = new Date(2027, 0, minutes < 6 * 60 ? 6 : 7, 6).getTime();
    for (const { readyIn, orders = [] } of STORY) {
      const ready = Date.parse(dateIn(readyIn, now));
      for (const { pickup, at } of orders) {
        if (!pickup) continue;
        const time = pickupTime(pickup, now);
        expect(time).toBeGreaterThanOrEqual(Math.max(ready, now - at * HOUR_MS));
        expect(time > now && time < dawn).toBe(pickup[0] === 0);
      }
    }
  }
});
