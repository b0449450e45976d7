// The web build installs, starts with no signal and updates itself.
import { cp, readdir, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { tempDir } from '../apps/server/test/support/server-process';
import { orderIn } from '../apps/server/test/support/traders';
import { worker } from '../scripts/lib/builders.mjs';
import { inRoot } from '../scripts/lib/run.mjs';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspection';
import { openMarket } from './support/market';
import type { Phone } from './support/phone';

const workerReady = ({ page }: Phone) =>
  expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');

function cachedPaths({ page }: Phone) {
  return page.evaluate(async () => {
    const requests = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
}

test('it can be installed, and starts with its server gone, having kept nothing of the API', async ({
  open,
}) => {
  const market = await openMarket();
  const buyer = await market.wholesaler();
  const order = await orderIn('accepted', await market.farmer(), buyer);
  const phone = await open(null, market.url);
  await phone.enter(buyer.me.identifier);
  await expect(phone.cards).toShow('Your deal');
  await workerReady(phone);
  const devtools = await phone.page.context().newCDPSession(phone.page);
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  // Each test's browser is a private one.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  expect(await devtools.send('Page.getAppManifest')).toMatchObject({
    errors: [],
    data: expect.stringContaining('standalone'),
  });

  await market.close();
  await devtools.send('Network.clearBrowserCache');
  await phone.page.goto(`${market.url}/order/${order.id}`);
  await expect(phone.screen).toShow('Offline', 'Accepted', '06 11 22 33 44');
  expect((await cachedPaths(phone)).filter((cached) => cached.startsWith('/api'))).toEqual([]);
});

/** Turns a build into another release: its script has a new name and says so, and the old one is gone. */
async function releaseAnother(dir: string) {
  const file = (name: string) => path.join(dir, name);
  const page = await readFile(file('index.html'), 'utf8');
  const old = /\/_expo\/[^"]+\.js/.exec(page)![0];
  const next = old.replace(/[0-9a-f]{32}/, 'f'.repeat(32));
  await writeFile(file(next), `window.release = 2;${await readFile(file(old), 'utf8')}`);
  await writeFile(file('index.html'), page.replace(old, next));
  const twins = (await readdir(dir, { recursive: true })).filter((name) => /\.(br|gz)$/.test(name));
  await Promise.all([old, ...twins].map((name) => rm(file(name))));
  await worker(dir);
  return { old, next };
}

test('a new release keeps an open form, and is there at the next start', async ({ open }) => {
  const root = tempDir();
  for (const part of ['package.json', 'apps/server/dist', 'apps/server/migrations', 'apps/mobile/dist'])
    await cp(inRoot(part), path.join(root, part), { recursive: true });
  await symlink(inRoot('node_modules'), path.join(root, 'node_modules'));
  const market = await openMarket({}, root);
  await (await market.farmer()).offer();
  const phone = await open(null, market.url);
  await phone.enter((await market.wholesaler()).me.identifier);
  await phone.cards.click();
  await phone.tap('Order', '1,000 kg');
  await workerReady(phone);

  const { old, next } = await releaseAnother(path.join(root, 'apps/mobile/dist'));
  await phone.page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
  await expect
    .poll(async () => (await cachedPaths(phone)).filter((cached) => [old, next].includes(cached)))
    .toEqual([next]);
  await phone.tap('Confirm order');
  await expect(phone.cards).toShow('14,500.00 MAD');
  expect(await phone.page.evaluate('window.release')).toBeUndefined();

  await market.close();
  await phone.page.reload();
  await expect(phone.cards).toShow('14,500.00 MAD');
  expect(await phone.page.evaluate('window.release')).toBe(2);
});

test("sharing uses the browser's sheet where there is one, and closing it is no failure", async ({
  open,
  farmer,
}) => {
  const offer = await farmer.offer();
  const phone = await open(farmer, `/offer/${offer.id}`);
  await phone.page.evaluate(() => {
    navigator.share = async (data) => {
      document.title = data!.text!;
      throw new DOMException('Share canceled', 'AbortError');
    };
  });
  await phone.tap('Share');
  await expect(phone.page).toHaveTitle(new RegExp(`/offer/${offer.id}$`));
  await expect(phone.screen).not.toShow('Copied', 'Something went wrong');
});

test('news shows as a banner with a vibration, though notifications are refused', async ({
  open,
  farmer,
  buyer,
}) => {
  const offer = await farmer.offer();
  const phone = await open(farmer, '/', { language: 'ar', notifications: false });
  await phone.calls.idle();
  await phone.page.evaluate(() => void (navigator.vibrate = () => Boolean((document.title = 'Vibrated'))));
  const order = await buyer.order(offer, 1000);
  const banner = phone.screen.getByTestId('news-banner');
  await expect(banner).toShow(phone.words.notifications.types.order_created, 'Volailles du Sud');
  await expect(phone.page).toHaveTitle('Vibrated');
  await inspect(phone, 'the banner');
  await banner.getByRole('button').first().click();
  await expect(phone.page).toHaveURL(`/order/${order.id}`);
  await expect(banner).toHaveCount(0);
});
