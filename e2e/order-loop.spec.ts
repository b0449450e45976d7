// From a new offer to a completed deal in each language, without the Intl that phones lack.
import type { BrowserContext } from '@playwright/test';

import { expect, test } from './support/fixtures';

const LOOPS = [
  { language: 'ar', typed: ['٢٫٢', '٣٠٠٠', '١٤٫٥٠', '١٠٠٠'], total: '14 500,00 درهم', left: '2 000 كلغ' },
  { language: 'fr', typed: ['2,2', '3.000', '14,5', '1 000'], total: '14 500,00 DH', left: '2 000 kg' },
  { language: 'en', typed: ['2.2', '3,000', '14.50', '1000'], total: '14,500.00 MAD', left: '2,000 kg' },
] as const;

const withPhoneIntl = (context: BrowserContext) =>
  context.addInitScript(() => {
    for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Locale'])
      Reflect.deleteProperty(Intl, name);
    Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');
  });

for (const { language, typed, total, left } of LOOPS) {
  test(`the order loop in ${language}, in at most 4 taps a side`, async ({ open, farmer, buyer }) => {
    const [weight, kg, price, wanted] = typed;
    const device = { language, prepare: withPhoneIntl };
    const farm = await open(farmer, '/', device);
    const { myOffers, offer, offerForm, orderStatuses, orderTabs, scales, tabs } = farm.words;
    await farm.tap(myOffers.new);
    await expect(farm.page.locator('html')).toHaveAttribute('dir', language === 'ar' ? 'rtl' : 'ltr');
    await farm.fill({ [offerForm.avgWeight]: weight, [offer.total]: kg, [offer.price]: price });
    await farm.choose(scales.public_weighbridge);
    await farm.tap(offerForm.post);
    await expect(farm.cards).toHaveCount(1);

    const truck = await open(buyer, '/', device);
    await truck.cards.click();
    await truck.order(wanted);
    await expect(truck.cards).toShow(total);
    expect(await truck.taps()).toBeLessThanOrEqual(4);

    const tapsAtHome = await farm.taps();
    await farm.openTab(tabs.orders);
    await farm.decide('accept');
    expect((await farm.taps()) - tapsAtHome).toBe(3);
    await farm.openTab(orderTabs.accepted);
    await farm.cards.click();
    await expect(farm.screen).toShow(total, left, '07 55 66 77 88');
    await farm.decide('complete');
    await truck.openTab(orderTabs.closed);
    await expect(truck.wholeCards).toShow(orderStatuses.completed, total);
  });
}

test('an unknown device language gives Arabic, and a choice applies at once', async ({ open, buyer }) => {
  const phone = await open(null, '/', { language: 'ar', locale: 'es-ES' });
  await phone.expectWelcome();
  await phone.choose('Français');
  await phone.tap('Se connecter');
  await phone.page.reload();
  await expect(phone.page.locator('html')).toHaveAttribute('lang', 'fr');

  const signedIn = await open(buyer, '/profile');
  await signedIn.choose('العربية');
  await expect(signedIn.title).toHaveText(phone.words.tabs.profile);
  await expect(signedIn.page.locator('html')).toHaveAttribute('dir', 'rtl');
});
