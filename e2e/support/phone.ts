import type { Locator, Page } from '@playwright/test';
import type { Language } from '@poultry-market/domain';

import { PASSWORD } from '../../apps/server/test/support/traders';
import { CATALOGUES } from './catalogues';
import { expect } from './expect';
import { Calls } from './network';

declare global {
  interface Window {
    rung: string[];
    taps: number;
  }
}

/** Runs in the page. Notifications are still the browser's own; they are only remembered too. */
export function observeDevice() {
  if (!isSecureContext) return;
  window.taps = 0;
  addEventListener('pointerdown', () => window.taps++, true);
  window.rung = [];
  const { showNotification } = ServiceWorkerRegistration.prototype;
  ServiceWorkerRegistration.prototype.showNotification = async function (title, options) {
    await showNotification.call(this, title, options);
    window.rung.push(`${title}\n${options?.body}`);
  };
}

/** The app as one person holds it. Controls are found by role and name, in that person's language. */
export class Phone {
  readonly words;
  readonly screen: Locator;
  readonly title: Locator;
  readonly sheet: Locator;
  readonly cards: Locator;
  /** With their feet, which lie outside the link. */
  readonly wholeCards: Locator;
  readonly bell: Locator;
  readonly calls: Calls;

  constructor(
    readonly page: Page,
    language: Language,
  ) {
    this.words = CATALOGUES[language];
    this.calls = new Calls(page);
    this.screen = page.getByRole('main');
    this.title = page.getByRole('banner').getByRole('heading');
    this.sheet = page.getByRole('dialog');
    this.cards = this.screen.getByRole('link');
    this.wholeCards = this.screen.getByTestId('card');
    this.bell = page.getByRole('banner').getByRole('button', { name: this.words.notifications.title });
  }

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  field(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** A tab's name may go on with its count. */
  tab(name: string) {
    return this.page.getByRole('tab', { name: new RegExp(`^${name}($|[, ])`) });
  }

  async tap(...names: (string | RegExp)[]) {
    for (const name of names) await this.button(name).click();
  }

  async openTab(...names: string[]) {
    for (const name of names) await this.tab(name).click();
  }

  async fill(values: Record<string, string>) {
    for (const [name, value] of Object.entries(values)) await this.field(name).fill(value);
  }

  choose(name: string) {
    return this.page.getByRole('radio', { name }).click();
  }

  /** Opens a picker, whose name goes on with its value, and chooses. */
  async pick(picker: string, choice: string) {
    await this.tap(new RegExp(`^${picker}($|:)`));
    await this.choose(choice);
    await expect(this.sheet).toHaveCount(0);
  }

  back() {
    return this.tap(this.words.common.back);
  }

  /** Turns the wheel over the list until the row is drawn. */
  async scrollTo(row: Locator) {
    await this.page.mouse.move(180, 500);
    await expect(async () => {
      await this.page.mouse.wheel(0, 1000);
      expect(await row.count()).toBeGreaterThan(0);
    }).toPass({ intervals: [50], timeout: 60_000 });
  }

  async submitCredentials(identifier: string, password: string, action: 'signIn' | 'createAccount') {
    const { auth } = this.words;
    await this.fill({ [auth.phone]: identifier, [auth.password]: password });
    await this.tap(auth[action]);
  }

  /** From Welcome. */
  async enter(identifier: string, action: 'signIn' | 'createAccount' = 'signIn', password = PASSWORD) {
    await this.tap(this.words.auth[action]);
    await this.submitCredentials(identifier, password, action);
  }

  async signOut() {
    await this.openTab(this.words.tabs.profile);
    await this.tap(this.words.profile.signOut, this.words.signOut.confirm);
    await this.expectWelcome();
  }

  expectWelcome() {
    return expect(this.screen).toShow(this.words.welcome.purpose);
  }

  /** From an offer's detail. */
  async order(kg: string) {
    await this.tap(this.words.offer.order);
    await this.fill({ [this.words.order.requested]: kg });
    await this.tap(this.words.orderForm.confirm);
  }

  /** From an order's detail, through the confirmation. */
  async decide(action: keyof typeof this.words.orderActions) {
    const { open, confirm } = this.words.orderActions[action];
    await this.tap(open, confirm);
    await expect(this.sheet).toHaveCount(0);
  }

  rung() {
    return this.page.evaluate(() => window.rung);
  }

  /** The one notification in the tray. The browser hands its tap to the service worker. */
  tapNotification() {
    return this.page.context().serviceWorkers()[0]!
      .evaluate(`registration.getNotifications().then(([notification]) => {
      const tap = new NotificationEvent('notificationclick', { notification });
      // A script's tap may neither keep the worker alive nor raise a window.
      dispatchEvent(Object.assign(tap, { waitUntil: (work) => work.catch(() => {}) }));
    })`);
  }

  taps() {
    return this.page.evaluate(() => window.taps);
  }

  stored() {
    return this.page.evaluate(() => JSON.stringify({ ...localStorage }));
  }

  async share(button: string = this.words.share.action) {
    await this.tap(button);
    await expect(this.page.getByRole('status')).toShow(this.words.share.copied);
    return this.page.evaluate(() => navigator.clipboard.readText());
  }
}
