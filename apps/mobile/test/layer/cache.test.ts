import type { Offer } from '@poultry-market/domain';
import { Platform } from 'react-native';
import { MOST_KEPT_OF_A_KIND } from '@/lib/cache/persistence';
import { queryKeys } from '@/lib/query-keys';
import { launch, launchSignedIn } from '../support/launch';
import { holdNextReply, link, sentTo } from '../support/link';
import { newMarket, newTrader } from '../support/market';
import { accountRows, phone, reportNetwork } from '../support/phone';
import { DAY_MS, shiftDeviceClock, until } from '../support/time';

const MINE = queryKeys.myOffers('active');
const showMyOffers = (app: ReturnType<typeof launch>) => app.showList<Offer>(MINE, '/me/offers');

async function farmerWithCachedOffer() {
  const farmer = await newTrader('farmer');
  const offer = await farmer.postOffer();
  const app = await launchSignedIn(farmer);
  const list = showMyOffers(app);
  await until(() => expect(list.rows()).toEqual([offer]));
  return { farmer, offer, app, list };
}

it('shows the last list and its time days later, across restarts and failed refetches', async () => {
  const { offer, list } = await farmerWithCachedOffer();
  const fetchedAt = list.result().dataUpdatedAt;
  link.up = false;
  shiftDeviceClock(5 * DAY_MS);

  for (let restart = 0; restart < 2; restart++) {
    const restored = showMyOffers(launch());
    expect(restored.rows()).toEqual([offer]);
    await until(() => expect(restored.result().isError).toBe(true));
    expect(restored.rows()).toEqual([offer]);
    expect(restored.result().dataUpdatedAt).toBe(fetchedAt);
  }
});

it('refetches a restored list', async () => {
  const { farmer, offer } = await farmerWithCachedOffer();
  const newer = await farmer.postOffer();
  const restored = showMyOffers(launch());
  await until(() => expect(restored.rows()).toEqual([newer, offer]));
});

it('drops what is weeks old', async () => {
  await farmerWithCachedOffer();
  shiftDeviceClock(15 * DAY_MS);
  expect(launch().client.getQueryData(MINE)).toBeUndefined();
  expect(accountRows()).toEqual([]);
});

it('drops a damaged row', async () => {
  await farmerWithCachedOffer();
  phone.databases.forEach((database) =>
    database.run(`UPDATE entries SET value = '{"for' WHERE key LIKE '%cache%'`),
  );
  expect(launch().client.getQueryData(MINE)).toBeUndefined();
  expect(accountRows()).toEqual([]);
});

it('reaches an error after one try with no data and no network, and recovers on reconnecting', async () => {
  const app = await launchSignedIn(await newTrader('farmer'));
  link.up = false;
  reportNetwork(false);
  const list = showMyOffers(app);
  await until(() => expect(list.result().isError).toBe(true));
  expect(sentTo('GET /me/offers')).toHaveLength(1);

  link.up = true;
  await until(() => expect(list.rows()).toEqual([]));
});

it('does not retry a refusal, and forgets an offer that is no longer visible', async () => {
  const { farmer, buyer, offer } = await newMarket();
  const app = await launchSignedIn(buyer);
  const detail = app.showDetail<Offer>(queryKeys.offer(offer.id), `/offers/${offer.id}`);
  await until(() => expect(accountRows()).toHaveLength(1));

  await farmer.call('PATCH', `/offers/${offer.id}`, { status: 'paused' });
  await app.refreshQueries(app.client, [queryKeys.offers]);
  expect(detail().error).toMatchObject({ code: 'not_found' });
  expect(sentTo(`GET /offers/${offer.id}`)).toHaveLength(2);
  expect(accountRows()).toEqual([]);
});

it('keeps a bounded number of details, and never loses a list to them', async () => {
  const { app, list } = await farmerWithCachedOffer();
  list.leave();
  const start = Date.now();
  for (let n = 1; n <= 100; n++)
    app.client.setQueryData(queryKeys.order(`${n}`), { n }, { updatedAt: start + n });

  expect(accountRows()).toHaveLength(MOST_KEPT_OF_A_KIND + 1);
  const { client } = launch();
  expect(client.getQueryData(MINE)).toBeDefined();
  expect(client.getQueryData(queryKeys.order('100'))).toEqual({ n: 100 });
  expect(client.getQueryData(queryKeys.order('1'))).toBeUndefined();
});

it('is wiped from the screen and the disk at sign-out, and a late reply does not bring it back', async () => {
  const { app, list } = await farmerWithCachedOffer();
  const late = holdNextReply('GET /me/offers');
  const refreshing = app.refreshQueries(app.client, [MINE]);
  await late.answered;

  await app.signOut();
  expect(list.rows()).toBeUndefined();
  late.release();
  await refreshing;
  await app.api.get('/info');
  expect(list.rows()).toBeUndefined();
  expect(accountRows()).toEqual([]);
  for (const database of phone.databases.values()) {
    expect(Buffer.from(database.export()).includes('Aicha')).toBe(false);
  }
});

it("gives a screen that stays mounted the next user's data", async () => {
  const { app, list } = await farmerWithCachedOffer();
  await app.signOut();
  await app.signIn((await newTrader('farmer', 'Driss')).credentials);
  await until(() => expect(list.rows()).toEqual([]));
});

it('works on from memory when the disk is full', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const { farmer, app, list } = await farmerWithCachedOffer();
  phone.diskFull = true;
  await farmer.postOffer();
  await app.refreshQueries(app.client, [MINE]);
  expect(list.rows()).toHaveLength(2);
});

it('lies where no backup reaches it', async () => {
  await farmerWithCachedOffer();
  expect([...phone.databases.keys()]).toContain(
    Platform.OS === 'ios' ? '/sandbox/Library/Caches/SQLite/account.db' : '/data/app/files/SQLite/account.db',
  );
});
