// Lists that are longer than a page, or open for longer than their rows stay true.
import { DEFAULT_PAGE_SIZE, type Offer } from '@poultry-market/domain';

import { ok, type Trader } from '../apps/server/test/support/traders';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

const LONG = DEFAULT_PAGE_SIZE + 4;

/** Newest first is also cheapest first: 501 kg at 11 MAD, 502 kg at 12 MAD, and so on. */
async function postOffers(farmer: Trader) {
  const offers = [];
  for (let n = LONG; n > 0; n--)
    offers.unshift(await farmer.offer({ totalKg: 500 + n, pricePerKgMad: 10 + n }));
  return offers;
}

const cardOf = (phone: Phone, kg: number) => phone.cards.filter({ hasText: `${kg}` });

/** Only the rows near the screen are drawn, so the screen grows to hold them all. */
async function expectWholeList(phone: Phone, offers: Offer[]) {
  await phone.page.setViewportSize({ width: 360, height: 6000 });
  await expect(phone.cards).toHaveText(offers.map(({ totalKg }) => new RegExp(`${totalKg}`)));
}

test("an offer's accepted order is above 21 newer finished ones", async ({ open, farmer, buyer, rival }) => {
  const offer = await farmer.offer();
  await ok(farmer.act(await buyer.order(offer, 1000), 'accept'));
  for (let n = 0; n <= DEFAULT_PAGE_SIZE; n++) await ok(farmer.act(await rival.order(offer, 100), 'reject'));
  const phone = await open(farmer, `/offer/${offer.id}`);
  await expect(phone.screen).toShow(
    /Accepted orders 1,000 kg · 14,500.00 MAD Volailles du Sud.*Rejected orders/,
  );
  await expect(phone.cards).toHaveCount(1 + DEFAULT_PAGE_SIZE);
  await phone.tap('Show more');
  await expect(phone.cards).toHaveCount(2 + DEFAULT_PAGE_SIZE);
});

test('past midnight, "Today" becomes a date', async ({ open, farmer, buyer }) => {
  const { createdAt } = await buyer.order(await farmer.offer(), 1000);
  const [day, time] = [createdAt.slice(0, 10), createdAt.slice(11, 16)];
  const phone = await open(buyer, '/my-orders', {
    prepare: (context) => context.clock.install({ time: `${day}T23:55Z` }),
  });
  await expect(phone.wholeCards).toShow(`Today, ${time}`);
  await phone.page.clock.fastForward('06:00');
  await expect(phone.wholeCards).toShow(new RegExp(`\\b${Number(day.slice(8))} \\w+.*, ${time}`));
  await expect(phone.wholeCards).not.toShow('Today');
});

test('cheapest first shows a repriced offer once', async ({ open, farmer, buyer }) => {
  const [cheapest, ...others] = await postOffers(farmer);
  const phone = await open(buyer);
  await phone.tap('Sort: Newest');
  await expect(phone.button('Sort: Cheapest')).toBeVisible();
  await phone.calls.idle();
  await expect(phone.cards.first()).toShow('501 kg', '11.00 MAD/kg');
  await ok(farmer.edit(cheapest!, { pricePerKgMad: 90 }));

  await phone.scrollTo(phone.cards.filter({ hasText: '90.00' }));
  await expectWholeList(phone, [...others, cheapest!]);
});

test('Refresh returns to the top, without a closed offer and with fresh counts', async ({
  open,
  farmer,
  buyer,
}) => {
  const offers = await postOffers(farmer);
  const counted = (count: number) =>
    expect.poll(() => buyer.read('/offers/groups')).toMatchObject({ items: [{ offers: count }] });
  await counted(LONG);
  const phone = await open(buyer);
  await phone.tap('Region');
  await expect(phone.sheet).toShow(`Souss-Massa ${LONG} offers`);
  await phone.tap('Dismiss');
  await phone.scrollTo(cardOf(phone, 500 + LONG));
  // One from each page.
  const closed = [offers[10]!, offers.at(-2)!];
  for (const offer of closed) await ok(farmer.edit(offer, { status: 'closed' }));
  await counted(LONG - 2);

  await phone.tap('Refresh');
  await expect(cardOf(phone, 501)).toBeInViewport();
  await phone.tap('Region');
  await expect(phone.sheet).toShow(`Souss-Massa ${LONG - 2} offers`);
  await phone.tap('Dismiss');
  await phone.scrollTo(cardOf(phone, 500 + LONG));
  await expectWholeList(
    phone,
    offers.filter((offer) => !closed.includes(offer)),
  );
});

test('Back from a row returns to its place in a long list', async ({ open, farmer, buyer }) => {
  await postOffers(farmer);
  const phone = await open(buyer);
  const last = cardOf(phone, 500 + LONG);
  await phone.scrollTo(last);
  await last.click();
  await expect(phone.screen).toShow(`Total quantity ${500 + LONG} kg`);
  await phone.back();
  await phone.calls.idle();
  await expect(last).toBeInViewport();
  await expect.poll(() => phone.cards.count()).toBeLessThan(LONG);
});
