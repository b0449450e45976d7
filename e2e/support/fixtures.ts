import { randomUUID } from 'node:crypto';

import { type BrowserContext, test as base } from '@playwright/test';
import type { Language, Session } from '@poultry-market/domain';

import { ok, type Trader } from '../../apps/server/test/support/traders';
import { expect } from './expect';
import { type Market, openMarket } from './market';
import { observeDevice, Phone } from './phone';

export { asRead, expect } from './expect';

interface Device {
  /** The app's language, which is also the device's unless `locale` says otherwise. */
  language?: Language;
  locale?: string;
  theme?: 'light' | 'dark';
  timezoneId?: string;
  notifications?: boolean;
  /** Runs before the app first loads. */
  prepare?: (context: BrowserContext) => Promise<unknown>;
}

/** Opens the app on a device of its own, signed in as the trader or signed out. */
export type Open = (trader: Trader | null, path?: string, device?: Device) => Promise<Phone>;

interface Fixtures {
  /** Gives the test a server of its own with these settings, where the worker's will not do. */
  ownServer: Record<string, string> | null;
  market: Market;
  farmer: Trader;
  buyer: Trader;
  rival: Trader;
  open: Open;
}

/** Chromium logs each refused or dropped request, and a vibration before any tap. The app is meant to meet both. */
const EXPECTED = /^Failed to load resource: (net::|the server responded)|^Blocked call to navigator.vibrate/;

function deviceStorage(session: Session | null, theme?: string) {
  const values = {
    ...(theme && { 'preference.theme': theme }),
    ...(session && {
      session: JSON.stringify({ ...session, id: randomUUID(), renewAt: null }),
      'preference.device-id': randomUUID(),
    }),
  };
  return Object.entries(values).map(([key, value]) => [`poultry-market.device.${key}`, value] as const);
}

/** Runs in the page, and only on a new device. Playwright's `storageState` would open a second window for it. */
function fillStorage(entries: ReturnType<typeof deviceStorage>) {
  if (location.protocol !== 'http:' || localStorage.length > 0) return;
  for (const [key, value] of entries) localStorage.setItem(key, value);
}

export const test = base.extend<Fixtures, { workerMarket: Market }>({
  workerMarket: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const market = await openMarket();
      await use(market);
      await market.close();
    },
    { scope: 'worker' },
  ],
  ownServer: [null, { option: true }],
  market: async ({ workerMarket, ownServer }, use) => {
    const market = ownServer ? await openMarket(ownServer) : workerMarket;
    await use(market);
    await (ownServer ? market.close() : market.empty());
  },
  farmer: async ({ market }, use) => use(await market.farmer()),
  buyer: async ({ market }, use) => use(await market.wholesaler()),
  rival: async ({ market }, use) => use(await market.wholesaler({ displayName: 'Coq du Nord' })),

  open: async ({ browser, market }, use) => {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];

    await use(async (trader, path = '/', device = {}) => {
      const { language = 'en', notifications = true } = device;
      // A session of its own, so that signing out here leaves the test's API client signed in.
      const session = trader && (await ok(market.anyone.login(trader.me.identifier)));
      const context = await browser.newContext({
        baseURL: market.url,
        locale: device.locale ?? language,
        timezoneId: device.timezoneId ?? 'UTC',
        permissions: ['clipboard-read', 'clipboard-write', ...(notifications ? ['notifications'] : [])],
      });
      contexts.push(context);
      context.on('weberror', (event) => faults.push(event.error().stack ?? event.error().message));
      context.on('console', (message) => {
        if (message.type() === 'error' && !EXPECTED.test(message.text())) faults.push(message.text());
      });
      await context.addInitScript(fillStorage, deviceStorage(session, device.theme));
      await context.addInitScript(observeDevice);
      // A violation that the page catches is not logged by itself.
      await context.addInitScript(() =>
        addEventListener('securitypolicyviolation', (event) =>
          console.error(
            `Policy violation: ${event.violatedDirective} ${event.blockedURI} ${event.sourceFile}:${event.lineNumber}:${event.columnNumber}`,
          ),
        ),
      );
      await device.prepare?.(context);

      const phone = new Phone(await context.newPage(), language);
      const response = await phone.page.goto(path);
      expect(response?.headers()['content-security-policy']).toContain("script-src 'self'");
      return phone;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(faults, 'page errors and policy violations').toEqual([]);
  },
});
