import { SILENCE_LIMIT_MS } from '@/lib/live/event-stream';
import { launchLive } from '../support/launch';
import { holdNextReply, intercept, link, scriptedStreams, sentTo } from '../support/link';
import { idsOf, newMarket, newTrader } from '../support/market';
import { reportNetwork, setAppState } from '../support/phone';
import { pass, settle, until } from '../support/time';

const POLL_MS = 30_000;
const streams = () => sentTo('GET /events');
const routesSent = () => link.sent.map(({ route }) => route);

it("shows a new order from the server's own stream, for at most two requests", async () => {
  const { farmer, buyer, offer } = await newMarket();
  const app = await launchLive(farmer);
  const lists = [app.ordersList({ statuses: ['pending'] }), app.ordersList({}), app.inboxList].map(
    app.showList,
  );
  const offers = app.showList(app.ownOffersList('active'));
  await until(() => expect(sentTo('GET /me/changes')).toHaveLength(2));
  await settle();
  expect(streams()).toMatchObject([{ query: '', headers: { Authorization: expect.any(String) } }]);
  link.sent = [];

  const order = await buyer.order(offer);
  await until(() => expect(app.view().orders).toHaveLength(1));
  await pass(5000);
  expect(lists.map((list) => list().items)).toMatchObject([
    [{ id: order.id }],
    [{ id: order.id }],
    [{ orderId: order.id }],
  ]);
  expect(offers().items).toMatchObject([{ pendingOrders: 1, pendingKg: 1000 }]);
  expect(app.view()).toMatchObject({ unread: 1, counts: { orders: { pending: 1 } } });
  expect(link.sent.length).toBeLessThanOrEqual(2);
});

it('asks twice for a burst of 1,000 events, and once for one split in mid-line', async () => {
  const stream = scriptedStreams();
  await launchLive(await newTrader('farmer'));
  link.sent = [];

  stream.send('event: ord');
  stream.send('er\ndata: {}\n\n');
  await settle();
  expect(link.sent).toHaveLength(1);
  stream.send('event: order\ndata: {}\n\n'.repeat(1000));
  await pass(5000);
  expect(link.sent).toHaveLength(3);
});

it('asks again for an event that comes while an older answer is on its way', async () => {
  const { farmer, buyer, offer } = await newMarket();
  const stream = scriptedStreams();
  const app = await launchLive(farmer);
  const older = holdNextReply('GET /me/changes');
  stream.send();
  await older.answered;

  const order = await buyer.order(offer);
  stream.send();
  await settle();
  older.release();
  await settle();
  expect(idsOf(app.view().orders)).toEqual([order.id]);
});

it.each<[string, (stream: ReturnType<typeof scriptedStreams>) => void]>([
  ['the stream is cut', (stream) => stream.cut()],
  ['the stream asks for a resync', (stream) => stream.send('event: resync\ndata: {}\n\n')],
  ['the user returns to the app', () => (['background', 'active'] as const).forEach(setAppState)],
  ['the signal returns', () => [false, true].forEach(reportNetwork)],
])('catches up on what it missed when %s', async (_when, happen) => {
  const { farmer, buyer, offer } = await newMarket();
  const stream = scriptedStreams();
  const app = await launchLive(farmer);

  await buyer.order(offer);
  happen(stream);
  await pass(3000);
  expect(app.view().orders).toHaveLength(1);
});

it('replaces a stream that has fallen silent, but not one that beats', async () => {
  const stream = scriptedStreams();
  await launchLive(await newTrader('farmer'));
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
  const app = await launchLive(await newTrader('farmer'));
  const open = () => streams().filter((request) => !request.signal?.aborted).length;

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

it('finds by the poll a completion whose event is lost while the stream stays up', async () => {
  const { farmer, buyer, offer } = await newMarket();
  const order = await farmer.act(await buyer.order(offer), 'accept');
  scriptedStreams();
  const app = await launchLive(buyer);

  await farmer.act(order, 'complete');
  await pass(POLL_MS - 2000);
  expect(app.view().orders).toMatchObject([{ status: 'accepted' }]);
  await pass(2000);
  expect(app.view().orders).toMatchObject([{ status: 'completed' }]);
  expect(streams().map((request) => request.signal?.aborted)).toEqual([false]);
});

it('polls, and stays online, where no stream gets through', async () => {
  const { farmer, buyer, offer } = await newMarket();
  intercept('GET /events', async () => new Response('Blocked by the proxy', { status: 403 }));
  const app = await launchLive(farmer);
  await pass(POLL_MS + 2000);

  await buyer.order(offer);
  await pass(POLL_MS);
  expect(app.view().orders).toHaveLength(1);
  expect(app.isOnline()).toBe(true);
  // Doubling from half a second at the least, eight tries take more than a minute.
  expect(streams().length).toBeLessThan(8);
});

it('asks one small question every 30 seconds while idle, and writes no copy for it', async () => {
  const stream = scriptedStreams();
  const app = await launchLive((await newMarket()).farmer);
  app.showList(app.ownOffersList('active'));
  const saves = jest.spyOn(require('@/lib/storage/stores').accountStore, 'write');
  link.sent = [];

  await pass(POLL_MS);
  stream.send(': beat\n\n');
  await pass(POLL_MS);
  expect(routesSent()).toEqual(['GET /me/changes', 'GET /me/changes']);
  expect(link.sent.map(({ answer }) => JSON.parse(answer!).changes)).toEqual([null, null]);
  expect(saves).not.toHaveBeenCalledWith(expect.stringContaining('copy'), expect.anything());
});
