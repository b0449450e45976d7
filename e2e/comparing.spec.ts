// A buyer narrows the market to what a truck needs, and a farmer reads its price.
import { dayFromNow, ok } from '../apps/server/test/support/traders';
import { expect, test } from './support/fixtures';

// The market's totals are cached for a few seconds, so they must not be another test's.
test.use({ ownServer: {} });

test('Browse takes several regions, a day and a least stock, and its counts hold', async ({
  open,
  farmer,
  buyer,
}) => {
  const ready = { availableFrom: dayFromNow(-1) };
  await farmer.offer({ ...ready, pricePerKgMad: '11', region: 'MA-02' });
  await farmer.offer({ ...ready, pricePerKgMad: '12', totalKg: 800 });
  await farmer.offer({ pricePerKgMad: '13', availableFrom: dayFromNow(5) });
  await farmer.offer({ ...ready, pricePerKgMad: '14', region: 'MA-07' });
  const phone = await open(buyer);
  const prices = phone.screen.getByTestId('deciding-figure');
  await expect(prices).toHaveCount(4);

  await phone.tap('Region');
  await expect(phone.sheet).toShow('Souss-Massa 2 offers', 'Marrakech-Safi 1 offer');
  for (const region of ['Souss-Massa', 'Marrakech-Safi'])
    await phone.sheet.getByRole('checkbox', { name: `Also ${region}` }).click();
  await phone.tap('Show offers');
  await expect(prices).toHaveText(['14.00', '13.00', '12.00']);

  await phone.tap('More', 'Tomorrow', 'Show offers');
  await expect(prices).toHaveText(['14.00', '12.00']);
  await phone.tap(/^More/);
  await phone.fill({ 'At least': '1 000' });
  await phone.tap('Show offers');
  await expect(prices).toHaveText(['14.00']);

  await phone.page.reload();
  await phone.tap('Region: 2 regions');
  await expect(phone.sheet).not.toShow(/\d offer/);
  await phone.tap('Show offers', 'Clear filters');
  await expect(prices).toHaveCount(4);
});

test('Browse marks the offers on which the buyer has an order', async ({ open, farmer, buyer }) => {
  const order = await buyer.order(await farmer.offer(), 500);
  await farmer.offer();
  const phone = await open(buyer);
  await expect(phone.cards.last()).toShow('You ordered');
  await expect(phone.cards.first()).not.toShow('You ordered');
  await ok(farmer.act(order, 'accept'));
  await expect(phone.cards.last()).toShow('Your deal');
});

test("one farmer's offers at 5 MAD do not move the price hint", async ({ open, market, farmer }) => {
  for (const prices of [['14.50'], ['14.50'], ['5', '5', '5']]) {
    const other = await market.farmer();
    for (const pricePerKgMad of prices) await other.offer({ pricePerKgMad });
  }
  const phone = await open(farmer, '/offer/new');
  await expect(phone.screen).toShow('Typical price, Souss-Massa: 14.50 MAD/kg');
});

test('"ready by today" still means today the next morning', async ({ open, farmer, buyer }) => {
  await farmer.offer({ availableFrom: dayFromNow(2) });
  const phone = await open(buyer, '/', {
    prepare: (context) => context.clock.install({ time: `${dayFromNow(1)}T18:00Z` }),
  });
  await phone.tap('More', 'Today', 'Show offers');
  await expect(phone.screen).toShow('No offers match');
  await phone.page.clock.fastForward('14:00:00');
  await expect(phone.cards).toShow('Available now');
});
