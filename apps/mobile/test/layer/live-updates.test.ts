import type { Notification, Order } from '@poultry-market/domain';
import { POLL_INTERVAL_MS } from '@/lib/live';
import { SILENCE_LIMIT_MS } from '@/lib/live/event-stream';
import { queryKeys } from '@/lib/query-keys';
import { launchSignedIn } from '../support/launch';
import { intercept, link, sentTo, type SentRequest } from '../support/link';
import { newMarket, type Trader } from '../support/market';
import { reportNetwork, setAppState } from '../support/phone';
import { stopClock, until } from '../support/time';

const streams = () => sentTo('GET /events');

/** Event streams that the test writes to, in place of the server's. */
function scriptedStreams() {
  let current: ReadableStreamDefaultController<Uint8Array>;
  intercept('GET /events', async () => {
    const body = new ReadableStream({ start: (controller) => void (current = controller) });
    return { ok: true, headers: new Headers({ 'Content-Type': 'text/event-stream' }), body } as Response;
  });
  return {
    send: (text: string) => current.enqueue(new Uint8Array(Buffer.from(text))),
    cut: () => current.error(new Error('Connection reset')),
  };
}

/** With the clock stopped, so that no poll can stand in for the stream. */
async function watchingOrders(trader: Trader) {
  const app = await launchSignedIn(trader);
  stopClock();
  const orders = app.showList<Order>(queryKeys.orderList({}), '/orders');
  const inbox = app.showList<Notification>(queryKeys.inbox, '/notifications');
  await until(() => expect([orders.rows(), inbox.rows()]).not.toContain(undefined));

  let underWay = 0;
  const counted = (_request: SentRequest, pass: () => Promise<Response>) => {
    underWay += 1;
    return pass()
      .then(async (reply) => ({ status: reply.status, text: await reply.text() }))
      .then(({ status, text }) => ({ status, text: async () => text }) as Response)
      .finally(() => (underWay -= 1));
  };
  for (const route of ['GET /orders', 'GET /notifications', 'GET /me/counts']) intercept(route, counted);

  /** Moves the clock, letting each request be answered before its deadline comes. */
  async function pass(ms: number) {
    for (let left = ms; left >= 0; left -= 1000) {
      await jest.advanceTimersByTimeAsync(Math.min(left, 1000));
      await until(() => expect(underWay + app.client.isFetching()).toBe(0));
    }
  }
  app.goLive();
  return { app, orders, inbox, pass };
}

it("shows a new order from the server's own stream, with the token in a header only", async () => {
  const { farmer, buyer, offer } = await newMarket();
  const { orders, inbox, pass } = await watchingOrders(farmer);
  await until(() => expect(sentTo('GET /orders')).toHaveLength(2));
  await pass(3000);

  const order = await buyer.order(offer);
  await until(() =>
    expect([orders.rows()?.[0]?.id, inbox.rows()?.[0]?.orderId]).toEqual([order.id, order.id]),
  );
  expect(streams()).toEqual([
    expect.objectContaining({
      query: '',
      headers: expect.objectContaining({ Authorization: expect.any(String) }),
    }),
  ]);
});

it('refetches twice for a burst of 1,000 events, even one split in mid-line', async () => {
  const stream = scriptedStreams();
  const { pass } = await watchingOrders((await newMarket()).farmer);
  await pass(2000);
  link.sent = [];

  stream.send('event: ord');
  stream.send('er\ndata: {}\n\n');
  await pass(0);
  expect(sentTo('GET /orders')).toHaveLength(1);
  stream.send('event: order\ndata: {}\n\n'.repeat(999));
  await pass(5000);
  expect(sentTo('GET /orders')).toHaveLength(2);
});

it.each(['is cut', 'asks for a resync'])('catches up on what it missed when the stream %s', async (what) => {
  const { farmer, buyer, offer } = await newMarket();
  const stream = scriptedStreams();
  const { orders, pass } = await watchingOrders(farmer);
  await pass(2000);

  await buyer.order(offer);
  if (what === 'is cut') stream.cut();
  else stream.send('event: resync\ndata: {}\n\n');
  await pass(3000);
  expect(orders.rows()).toHaveLength(1);
});

it('replaces a stream that has fallen silent, but not one that beats', async () => {
  const stream = scriptedStreams();
  const { pass } = await watchingOrders((await newMarket()).farmer);
  for (let beat = 0; beat < 4; beat++) {
    await pass(25_000);
    stream.send(': beat\n\n');
  }
  expect(streams()).toHaveLength(1);

  await pass(SILENCE_LIMIT_MS + 2000);
  expect(streams().map((request) => request.signal?.aborted)).toEqual([true, false]);
});

it('holds the stream only while visible and online', async () => {
  scriptedStreams();
  const { app, pass } = await watchingOrders((await newMarket()).farmer);
  const open = () => streams().filter((request) => !request.signal?.aborted).length;
  await pass(1000);

  setAppState('inactive');
  expect(open()).toBe(1);
  setAppState('background');
  await pass(5000);
  expect(open()).toBe(0);
  setAppState('active');
  await pass(1000);
  expect(open()).toBe(1);

  reportNetwork(false);
  expect(open()).toBe(0);
  await app.api.get('/info');
  expect(open()).toBe(1);
});

it('sees by the poll, with no stream at all, even a change that sends no notification', async () => {
  const { farmer, buyer, offer } = await newMarket();
  const order = await buyer.order(offer);
  await farmer.call('POST', `/orders/${order.id}/accept`);
  intercept('GET /events', async () => new Response('Blocked by the proxy', { status: 403 }));
  const { app, orders, pass } = await watchingOrders(buyer);
  await pass(POLL_INTERVAL_MS + 2000);

  await farmer.call('POST', `/orders/${order.id}/complete`);
  await pass(POLL_INTERVAL_MS);
  expect(orders.rows()?.[0].status).toBe('completed');
  expect(app.isOnline()).toBe(true);
  // Doubling from half a second at the least, eight tries take more than a minute.
  expect(streams().length).toBeLessThan(8);
});

it('asks only for one inbox row while idle, and for the counts after a reconnection', async () => {
  const stream = scriptedStreams();
  const { pass } = await watchingOrders((await newMarket()).farmer);
  await pass(2000);
  link.sent = [];

  await pass(POLL_INTERVAL_MS);
  stream.cut();
  await pass(POLL_INTERVAL_MS);
  expect(link.sent.map(({ route, query }) => `${route} ${query}`.trim())).toEqual([
    'GET /notifications limit=1',
    'GET /events',
    'GET /me/counts',
    'GET /notifications limit=1',
  ]);
});
