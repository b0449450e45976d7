import type { Order } from '@poultry-market/domain';
import { Platform } from 'react-native';
import { launch, launchLive } from '../support/launch';
import { holdNextReply, interceptOnce, link, rewriteReplies, scriptedStreams, sentTo } from '../support/link';
import { addPastOrders, idsOf, newMarket, newTrader, type Trader } from '../support/market';
import { accountRows, phone, reportNetwork } from '../support/phone';
import { DAY_MS, pass, settle } from '../support/time';

beforeEach(() => void scriptedStreams());

async function farmerWithDeal() {
  const market = await newMarket();
  const order = await market.farmer.act(await market.buyer.order(market.offer), 'accept');
  return { ...market, order, app: await launchLive(market.farmer) };
}

const rename = (trader: Trader, displayName: string) =>
  trader.call('PUT', '/me', { displayName, region: 'MA-09', phone: trader.phone });

describe('between runs', () => {
  it('shows the deals, their phones and their time weeks later, across restarts with no signal', async () => {
    const { buyer, app } = await farmerWithDeal();
    const [view, caughtUpAt] = [app.view(), app.caughtUpAt()];
    link.up = false;
    jest.setSystemTime(Date.now() + 30 * DAY_MS);

    for (let restart = 0; restart < 2; restart++) {
      const restarted = await launchLive();
      const accepted = restarted.showList(restarted.ordersList({ statuses: ['accepted'] }));
      await settle();
      expect(restarted.view()).toEqual(view);
      expect(accepted()).toMatchObject({ items: [{ buyer: { phone: buyer.phone } }], updatedAt: caughtUpAt });
    }
  });

  it('asks after a restart only for what has changed', async () => {
    const { farmer } = await farmerWithDeal();
    const newer = await farmer.postOffer();
    link.sent = [];
    expect((await launchLive()).view().offers).toHaveLength(2);
    expect(JSON.parse(sentTo('GET /me/changes')[0].answer!).changes).toMatchObject({
      fresh: false,
      offers: [{ id: newer.id }],
      orders: [],
    });
  });

  it('fetches a damaged copy again', async () => {
    const { order } = await farmerWithDeal();
    phone.databases.forEach((database) =>
      database.run(`UPDATE entries SET value = '{"cur' WHERE key LIKE '%cache%'`),
    );
    expect(launch().view().orders).toEqual([]);
    expect(idsOf((await launchLive()).view().orders)).toEqual([order.id]);
  });

  it('works on from memory when the disk is full, and misses nothing after a restart', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    const { farmer, app } = await farmerWithDeal();
    phone.diskFull = true;
    await farmer.postOffer();
    await app.catchUp();
    expect(app.view().offers).toHaveLength(2);

    phone.diskFull = false;
    await app.catchUp();
    expect((await launchLive()).view().offers).toHaveLength(2);
  });

  it('lies where no backup reaches it', async () => {
    await farmerWithDeal();
    expect([...phone.databases.keys()]).toContain(
      Platform.OS === 'ios'
        ? '/sandbox/Library/Caches/SQLite/account.db'
        : '/data/app/files/SQLite/account.db',
    );
  });
});

describe('signing out', () => {
  it('wipes the copy from memory and disk, and a late reply does not bring it back', async () => {
    const { farmer, order, app } = await farmerWithDeal();
    await farmer.act(order, 'complete');
    const late = [holdNextReply('GET /me/changes'), holdNextReply(`GET /orders/${order.id}`)];
    void app.catchUp();
    app.showDetail('orders', order.id);
    await settle();

    await app.signOut();
    late.forEach((reply) => reply.release());
    await settle();
    expect(app.view()).toMatchObject({ orders: [], offers: [], notifications: [], counts: null });
    expect(accountRows()).toEqual([]);
    for (const database of phone.databases.values())
      expect(Buffer.from(database.export()).includes('Brahim')).toBe(false);
  });

  it("lets nothing reach the next user, not even a write's late reply", async () => {
    const { order, app } = await farmerWithDeal();
    const next = await newTrader('farmer', 'Driss');
    const offer = await next.postOffer();
    const path = `/orders/${order.id}/complete`;
    const late = holdNextReply(`POST ${path}`);
    const write = app.absorb(
      () => app.api.send<Order>('POST', path),
      (row) => ({ orders: [row] }),
    );
    await late.answered;

    await app.signOut();
    await app.signIn(next.credentials);
    app.goLive();
    await settle();
    late.release();
    await expect(write).rejects.toMatchObject({ code: 'unauthenticated' });
    await settle();
    expect(app.view()).toMatchObject({ orders: [], offers: [{ id: offer.id }], notifications: [] });
    expect(JSON.stringify(accountRows())).not.toMatch(/Aicha|Brahim/);
  });
});

describe('a late reply', () => {
  it('does not undo what a catch-up has brought meanwhile', async () => {
    const { farmer, order, app } = await farmerWithDeal();
    const late = holdNextReply(`GET /orders/${order.id}`);
    const detail = app.showDetail('orders', order.id);
    await settle();
    await farmer.act(order, 'complete');
    await app.catchUp();
    late.release();
    await settle();
    expect(detail().row?.status).toBe('completed');
  });

  it("still adds its parties' standing", async () => {
    const { buyer, order, app } = await farmerWithDeal();
    const late = holdNextReply(`GET /orders/${order.id}`);
    const detail = app.showDetail('orders', order.id);
    await settle();
    await rename(buyer, 'Brahim Alaoui');
    await app.catchUp();
    late.release();
    await settle();
    expect(detail().row?.buyer).toMatchObject({ displayName: 'Brahim Alaoui', completedDeals: 0 });
  });

  it('does not bring back a name that was changed and changed back', async () => {
    const { buyer, order, app } = await farmerWithDeal();
    await rename(buyer, 'Barhim');
    const late = holdNextReply(`GET /orders/${order.id}`);
    const detail = app.showDetail('orders', order.id);
    await settle();
    await rename(buyer, 'Brahim');
    await app.catchUp();
    late.release();
    await settle();
    expect(detail().row?.buyer.displayName).toBe('Brahim');
  });
});

it('says that nothing has come with no copy and no signal, and recovers on reconnecting', async () => {
  const { farmer, offer } = await newMarket();
  interceptOnce('POST /auth/login', (_request, send) => send().finally(() => (link.up = false)));
  const app = await launchLive(farmer);
  const list = app.showList(app.ownOffersList('active'));
  await settle();
  expect(list()).toMatchObject({ loaded: false, error: { name: 'NetworkError' } });

  link.up = true;
  reportNetwork(true);
  await pass(1000);
  expect(list()).toMatchObject({ loaded: true, error: null, items: [{ id: offer.id }] });
});

it('drops what a restored server no longer has, and pages its history anew', async () => {
  const market = await newMarket();
  const past = await addPastOrders(market, 25);
  // The phone hears of an order, an offer and a notification that came after the backup.
  const stopAdding = rewriteReplies((key, rows: { id: string }[]) =>
    ['orders', 'offers', 'notifications'].includes(key) && rows.length > 0
      ? [...rows, { ...rows[0], id: 'lost' }]
      : rows,
  );
  const pending = await market.buyer.order(market.offer);
  const app = await launchLive(market.farmer);
  const all = app.showList(app.ordersList({}));
  await settle();
  all().loadMore();
  await settle();
  const lost = () =>
    JSON.stringify([
      app.view().orders,
      app.view().notifications,
      app.ownOffersList('active').select(app.view()),
    ]).match(/"lost"/g);
  expect(lost()).toHaveLength(3);

  stopAdding();
  // A restored server answers a cursor from before as it answers none.
  interceptOnce('GET /me/changes', (_request, send) => send(''));
  await app.catchUp();
  await settle();
  expect(lost()).toBeNull();
  expect(app.view().counts).toEqual(await market.farmer.call('GET', '/me/counts'));
  all().loadMore();
  await settle();
  expect(idsOf(all().items)).toEqual(idsOf([pending, ...past]));
  expect(JSON.stringify(accountRows())).not.toContain('"lost"');
});
