// What a trader sees without scrolling, on a 360 × 740 phone.
import type { Locator } from '@playwright/test';

import { dayFromNow } from '../apps/server/test/support/traders';
import { expect, test } from './support/fixtures';
import type { Market } from './support/market';
import type { Phone } from './support/phone';

const WHOLE = { ratio: 0.99 };

/** Every other offer has a label, and every other order a pickup and a message. */
async function busyDay(market: Market) {
  const [farmer, buyer] = [await market.farmer(), await market.wholesaler()];
  for (let house = 1; house <= 8; house++) {
    const full = house % 2 === 0;
    const offer = await farmer.offer({
      totalKg: 14_000,
      region: 'MA-06',
      label: full ? `Bâtiment ${house}` : null,
    });
    const extras = { message: 'Camion bleu, '.repeat(9), pickupAt: `${dayFromNow(3)}T02:00:00Z` };
    await buyer.order(offer, 2500, full ? extras : {});
  }
  return { farmer, buyer };
}

async function expectRows(phone: Phone, count: number) {
  const figures = phone.screen.getByTestId('deciding-figure');
  await expect(figures.first()).toBeInViewport(WHOLE);
  await expect(figures.nth(count - 1)).toBeInViewport(WHOLE);
}

async function expectOneRow(controls: Locator) {
  const tops = await controls.evaluateAll((all) => all.map((each) => each.getBoundingClientRect().top));
  expect(tops.length).toBeGreaterThan(3);
  expect(new Set(tops).size).toBe(1);
}

for (const language of ['ar', 'fr'] as const) {
  test(`in ${language}, a buyer sees 4 offers, filtered or not, and 5 orders`, async ({ open, market }) => {
    const phone = await open((await busyDay(market)).buyer, '/', { language });
    const { browse, scales, tabs } = phone.words;
    await expectRows(phone, 4);
    await phone.pick(browse.region, language === 'ar' ? 'الدار البيضاء' : 'Casablanca');
    await phone.pick(browse.scale, scales.public_weighbridge);
    await expectRows(phone, 4);
    await expectOneRow(
      phone.screen.getByTestId('filter-chips').getByRole('button').or(phone.button(browse.clear)),
    );
    await phone.openTab(tabs.myOrders);
    await expectRows(phone, 5);
  });

  test(`in ${language}, a farmer sees 3 offers, and 4 orders that can be answered`, async ({
    open,
    market,
  }) => {
    const phone = await open((await busyDay(market)).farmer, '/', { language });
    const { orderActions, orderStatuses, tabs } = phone.words;
    await expectRows(phone, 3);
    await phone.openTab(tabs.orders);
    await expectRows(phone, 4);
    await expect(phone.wholeCards.first()).toShow(
      'Camion bleu',
      orderActions.accept.open,
      orderActions.reject.open,
    );
    await expect(phone.wholeCards.getByText(orderStatuses.pending, { exact: true })).toHaveCount(0);

    await phone.page.setViewportSize({ width: 320, height: 740 });
    const filters = phone.screen.getByRole('tab');
    for (const filter of await filters.all()) {
      await filter.click();
      await expect(filter).toBeInViewport(WHOLE);
      await expectOneRow(filters);
    }
  });
}

test('the filters stay in reach, and the current tab leads back to the top', async ({ open, market }) => {
  const phone = await open((await busyDay(market)).buyer);
  await phone.cards.nth(7).scrollIntoViewIfNeeded();
  await expect(phone.cards.first()).not.toBeInViewport();
  await expect(phone.button('Region')).toBeInViewport(WHOLE);
  await phone.openTab('Browse');
  await expectRows(phone, 4);
});

test('an order leads with its terms, and a toast covers none of its screen', async ({
  open,
  farmer,
  buyer,
}) => {
  const order = await buyer.order(await farmer.offer(), 1000);
  const phone = await open(farmer, `/order/${order.id}`);
  await expect(phone.screen).toShow(
    /^Volailles du Sud .*1,000 kg .*14,500.00 MAD 14.50 MAD\/kg Left after accepting 2,000 kg .*Member since .*Timeline/,
  );
  await phone.decide('accept');
  const toast = phone.page.getByRole('status');
  await expect(toast).toShow('Order accepted');
  const [above, strip, below] = await toast.evaluate((element) =>
    [element.previousElementSibling!, element, element.nextElementSibling!].map((each) => {
      const { top, bottom } = each.getBoundingClientRect();
      return { top, bottom };
    }),
  );
  expect(strip).toEqual({ top: above!.bottom, bottom: below!.top });
  expect(strip!.bottom).toBeGreaterThan(strip!.top);
});

test('forms have no Refresh button', async ({ open, farmer, buyer }) => {
  const offer = await farmer.offer();
  for (const [trader, opener, title] of [
    [farmer, 'Edit', 'Edit offer'],
    [farmer, 'Post again', 'New offer'],
    [buyer, 'Order', 'New order'],
  ] as const) {
    const phone = await open(trader, `/offer/${offer.id}`);
    await expect(phone.button('Refresh')).toBeVisible();
    await phone.tap(opener);
    await expect(phone.title).toHaveText(title);
    await expect(phone.button('Refresh')).toHaveCount(0);
  }
});
