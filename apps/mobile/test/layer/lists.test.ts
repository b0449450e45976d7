import type { Offer } from '@poultry-market/domain';
import { launchLive } from '../support/launch';
import { link, scriptedStreams, sentTo } from '../support/link';
import { addPastOrders, idsOf, newMarket, newTrader } from '../support/market';
import { reportNetwork, setAppState } from '../support/phone';
import { pass, settle } from '../support/time';

beforeEach(() => void scriptedStreams());

async function scroll(list: () => { loadMore(): void }, pages: number) {
  await settle();
  for (let page = 1; page < pages; page++) {
    list().loadMore();
    await settle();
  }
}

function loseSignal() {
  link.up = false;
  reportNetwork(false);
}

async function leaveAndReturn(ms: number) {
  setAppState('background');
  await pass(ms);
  setAppState('active');
  await settle();
}

describe("the user's own lists", () => {
  it('show the open business with no request', async () => {
    const market = await newMarket();
    const { farmer, buyer, offer } = market;
    const accepted = await farmer.act(await buyer.order(offer), 'accept');
    await addPastOrders(market, 21);
    const pending = await buyer.order(offer);
    const app = await launchLive(farmer);
    link.sent = [];

    const lists = [
      app.showList(app.ordersList({ statuses: ['pending'] })),
      app.showList(app.ordersList({ statuses: ['accepted'], offerId: offer.id })),
      app.showList(app.ownOffersList('active')),
      app.showList(app.ownOffersList('paused')),
    ];
    await settle();
    expect(lists.map((list) => idsOf(list().items))).toEqual([[pending.id], [accepted.id], [offer.id], []]);
    expect(lists.map((list) => list().loaded)).not.toContain(false);
    expect(link.sent).toEqual([]);
  });

  it('page the past without gaps, and follow a change without fetching a page again', async () => {
    const market = await newMarket();
    const oldest = await market.buyer.order(await market.farmer.postOffer());
    const past = await addPastOrders(market, 45);
    const app = await launchLive(market.buyer);
    const all = app.showList(app.ordersList({}));
    await scroll(all, 2);
    expect(idsOf(all().items)).toEqual(idsOf(past.slice(0, 40)));

    const newest = await market.buyer.order(market.offer);
    await leaveAndReturn(20_000);
    expect(idsOf(all().items)).toEqual(idsOf([newest, ...past.slice(0, 40)]));
    expect(sentTo('GET /orders')).toHaveLength(2);

    loseSignal();
    await settle();
    expect(all().items.at(-1)?.id).toBe(oldest.id);
  });
});

describe('Browse', () => {
  let weights = 0;

  /** The server is shared, so a weight of their own sets these offers apart. Cheapest first. */
  async function browsing(count: number) {
    const avgWeightKg = `5.${++weights}0`;
    const [farmer, buyer] = await Promise.all([newTrader('farmer'), newTrader('wholesaler')]);
    const offers: Offer[] = [];
    for (let n = 0; n < count; n++)
      offers.push(await farmer.postOffer({ avgWeightKg, pricePerKgMad: 10 + n }));
    const app = await launchLive(buyer);
    const filters = { minKg: avgWeightKg, maxKg: avgWeightKg, sort: 'price' } as const;
    const list = app.showList(app.browseList(filters));
    await settle();
    const edit = (offer: Offer, patch: object) => farmer.call('PATCH', `/offers/${offer.id}`, patch);
    return { app, offers, filters, list, edit };
  }

  it('shows an offer once, at its new price, when it is repriced between two pages', async () => {
    const { offers, list, edit } = await browsing(25);
    await edit(offers[0], { pricePerKgMad: '99.00' });
    await scroll(list, 2);
    expect(idsOf(list().items)).toEqual(idsOf([...offers.slice(1), offers[0]]));
    expect(list().items.at(-1)?.pricePerKgMad).toBe('99.00');
  });

  it('starts again from one page at a refresh, and a closed offer survives on none', async () => {
    const { offers, list, edit } = await browsing(45);
    await scroll(list, 3);
    for (const closed of [offers[5], offers[30]]) await edit(closed, { status: 'closed' });
    const open = idsOf(offers.filter((_offer, at) => at !== 5 && at !== 30));

    list().refresh();
    await settle();
    expect(idsOf(list().items)).toEqual(open.slice(0, 20));
    await scroll(list, 3);
    expect(idsOf(list().items)).toEqual(open);
  });

  it('is fetched again on return after 15 seconds, unless it is more than three pages deep', async () => {
    const { list } = await browsing(61);
    await leaveAndReturn(5000);
    expect(sentTo('GET /offers')).toHaveLength(1);
    await leaveAndReturn(11_000);
    expect(sentTo('GET /offers')).toHaveLength(2);

    await scroll(list, 4);
    await leaveAndReturn(16_000);
    expect(sentTo('GET /offers')).toHaveLength(5);
  });

  it('gives up nothing at a refresh with no signal, and filters what is saved after a restart', async () => {
    const { offers, filters, list, edit } = await browsing(25);
    await edit(offers[22], { scaleType: 'farm_scale' });
    await scroll(list, 2);
    loseSignal();
    list().refresh();
    await settle();
    expect(idsOf(list().items)).toEqual(idsOf(offers));

    const app = await launchLive();
    const narrowed = app.showList(app.browseList({ ...filters, scale: 'farm_scale' }));
    await settle();
    expect(idsOf(narrowed().items)).toEqual([offers[22].id]);
  });

  it('shows again an offer that only stopped matching another filter', async () => {
    const { app, offers, filters, list, edit } = await browsing(2);
    await edit(offers[0], { remainingKg: 1500 });
    list.leave();
    const narrowed = app.showList(app.browseList({ ...filters, minStockKg: 2000 }));
    await settle();
    expect(idsOf(narrowed().items)).toEqual([offers[1].id]);

    narrowed.leave();
    const cleared = app.showList(app.browseList(filters));
    await settle();
    expect(cleared().items).toMatchObject([{ remainingKg: 1500 }, { remainingKg: 3000 }]);
  });

  it('drops an offer that proves gone when it is opened, and does not ask twice', async () => {
    const { app, offers, list, edit } = await browsing(2);
    await edit(offers[0], { status: 'paused' });
    const detail = app.showDetail('offers', offers[0].id);
    await pass(5000);
    expect(detail().error).toMatchObject({ code: 'not_found' });
    expect(sentTo(`GET /offers/${offers[0].id}`)).toHaveLength(1);
    expect(idsOf(list().items)).toEqual([offers[1].id]);
  });
});
