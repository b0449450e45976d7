import { MOST_SAVED } from '@/lib/copy/saved';
import { launch, launchLive } from '../support/launch';
import { link, scriptedStreams } from '../support/link';
import { addPastOrders, idsOf, newMarket, type Trader } from '../support/market';
import { accountRows } from '../support/phone';
import { settle } from '../support/time';

const LONG_HISTORY = 150;
const OPEN_OFFERS = 105;

beforeEach(() => void scriptedStreams());

async function bytesAtSignIn(trader: Trader) {
  link.sent = [];
  await launchLive(trader);
  return link.sent.reduce((sum, { answer = '' }) => sum + Buffer.byteLength(answer), 0);
}

/** Reads the order history and the inbox to their ends. */
async function bytesSavedAfterReadingAll(trader: Trader) {
  const app = await launchLive(trader);
  for (const list of [app.showList(app.ordersList({})), app.showList(app.inboxList)]) {
    for (await settle(); list().hasMore; await settle()) list().loadMore();
  }
  expect(app.view().orders).toHaveLength((await trader.all('/orders')).length);
  return JSON.stringify(accountRows()).length;
}

it('downloads and saves about as much with a long history as with a short one', async () => {
  const market = await newMarket();
  const measure = async () => ({
    farmer: await bytesAtSignIn(market.farmer),
    buyer: await bytesAtSignIn(market.buyer),
    saved: await bytesSavedAfterReadingAll(market.farmer),
  });
  await addPastOrders(market, MOST_SAVED.orders);
  const short = await measure();
  await addPastOrders(market, LONG_HISTORY - MOST_SAVED.orders);
  const long = await measure();

  for (const kind of ['farmer', 'buyer', 'saved'] as const)
    expect(long[kind]).toBeLessThan(short[kind] * 1.05);
});

it('saves more than 100 open orders and offers whole, behind any number of newer ones', async () => {
  const market = await newMarket();
  const { farmer, buyer } = market;
  const open = [];
  for (let n = 0; n < OPEN_OFFERS; n++) {
    const order = await buyer.order(await farmer.postOffer());
    open.unshift(n % 2 ? order : await farmer.act(order, 'accept'));
  }
  await addPastOrders(market, MOST_SAVED.orders + 5);

  for (const trader of [buyer, farmer]) {
    await bytesSavedAfterReadingAll(trader);
    const { orders } = launch().view();
    const saved = orders.filter(({ status }) => status !== 'cancelled');
    expect(idsOf(saved)).toEqual(idsOf(open));
    expect(saved.map((order) => [order.buyer.phone, order.farmer.phone])).toEqual(
      open.map(({ status }) => (status === 'accepted' ? [buyer.phone, farmer.phone] : [null, null])),
    );
    expect(orders).toHaveLength(OPEN_OFFERS + MOST_SAVED.orders);
  }
  expect(launch().view().offers).toHaveLength(OPEN_OFFERS + 1);
});
