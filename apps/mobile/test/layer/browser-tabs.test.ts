// The web twins of the storage modules: two copies of the app share one local storage and one real server.
import { launch } from '../support/launch';
import { holdNextReply, sentTo } from '../support/link';
import { newTrader, offerTerms } from '../support/market';
import { until } from '../support/time';

jest.mock('@/lib/storage/open-store', () => jest.requireActual('@/lib/storage/open-store.web'));
jest.mock('@/lib/storage/vault', () => jest.requireActual('@/lib/storage/vault.web'));

let storageListeners: (() => void)[];
const deliverStorageEvents = () => storageListeners.forEach((listener) => listener());

beforeEach(() => {
  storageListeners = [];
  const items: Record<string, string> = Object.create({
    getItem: (key: string) => items[key] ?? null,
    setItem: (key: string, value: string) => void (items[key] = value),
    removeItem: (key: string) => delete items[key],
  });
  Object.assign(globalThis, {
    localStorage: items,
    addEventListener: (type: string, listener: () => void) =>
      type === 'storage' && storageListeners.push(listener),
    removeEventListener: () => undefined,
  });
});

async function twoTabs() {
  const farmer = await newTrader('farmer');
  const first = launch();
  await first.signIn(farmer.credentials);
  return [first, launch()];
}

it('keeps one session when both tabs refresh at once and one reply comes very late', async () => {
  const [slow, fast] = await twoTabs();
  const expire = () => fast.saveSession({ ...fast.reloadSession()!, renewAt: 0 });

  expire();
  const late = holdNextReply('POST /auth/refresh');
  const slowCall = slow.api.get('/me');
  await late.answered;
  await fast.api.get('/me');
  expire();
  await fast.api.get('/me');
  late.release();
  await slowCall;

  for (const tab of [slow, fast, slow]) {
    expire();
    await expect(tab.api.get('/me')).resolves.toHaveProperty('role', 'farmer');
  }
  expect(sentTo('POST /auth/refresh')).toHaveLength(6);
});

it('signs out of the other tab too, and leaves nothing of what that tab wrote meanwhile', async () => {
  const [first, second] = await twoTabs();
  await first.signOut();
  second.writeAccountValue('filters', 'MA-09');
  deliverStorageEvents();
  expect(second.currentSession()).toBeNull();
  expect(Object.keys(localStorage)).toEqual(['poultry-market.device.preference.device-id']);
});

it("follows the other tab into another account, without the first account's data", async () => {
  const [first, second] = await twoTabs();
  await second.api.send('POST', '/offers', { body: offerTerms() });
  second.goLive();
  await until(() => expect(second.view().offers).toHaveLength(1));
  await first.signOut();
  await first.signIn((await newTrader('wholesaler')).credentials);
  first.writeAccountValue('filters', 'MA-01');

  deliverStorageEvents();
  expect(second.currentSession()?.user.role).toBe('wholesaler');
  expect(second.view().offers).toEqual([]);
  expect(second.readAccountValue('filters')).toBe('MA-01');
});
