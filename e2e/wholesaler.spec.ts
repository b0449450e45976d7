import { ok, orderIn } from '../apps/server/test/support/traders';
import { asRead, expect, test } from './support/fixtures';
import { failCall } from './support/network';

test('pickers carry the groups; sort and filters are remembered', async ({ open, farmer, market }) => {
  await farmer.offer({ pricePerKgMad: '13.00' });
  await farmer.offer({ pricePerKgMad: '16.00', avgWeightKg: '2.80' });
  await farmer.offer({ region: 'MA-07', scaleType: 'farm_scale', avgWeightKg: '1.50' });
  const buyer = await market.wholesaler({ region: 'MA-07' });
  // The server may reuse an earlier count for a few seconds.
  await expect.poll(() => buyer.read('/offers/groups')).toHaveProperty('items.length', 3);
  const phone = await open(buyer);
  await expect(phone.cards).toContainText([/14\.50/, /16\.00/, /13\.00/]);
  await phone.tap('Sort: Newest');
  await expect(phone.cards).toContainText([/13\.00/, /14\.50/, /16\.00/]);

  await phone.tap('Region');
  await expect(phone.sheet.getByRole('radio').nth(1)).toShow('Marrakech-Safi', '1 offer · 14.50 MAD/kg');
  await expect(phone.sheet).toShow('Souss-Massa 2 offers · 13.00 to 16.00 MAD/kg');
  await phone.choose('Souss-Massa');
  await phone.tap('Weight');
  await expect(phone.sheet).toShow('Heavy: over 2.5 kg 1 offer · 16.00 MAD/kg');
  await phone.fill({ From: '2', To: '2,2' });
  await phone.tap('Show offers');
  await expect(phone.cards).toShow('13.00 MAD/kg');

  await phone.page.reload();
  await expect(phone.button('Sort: Cheapest')).toBeVisible();
  await expect(phone.cards).toShow('13.00 MAD/kg');
  await phone.tap('Clear filters');
  await expect(phone.cards).toHaveCount(3);
});

test('order again, quick amounts, the reminder and cancelling', async ({ open, farmer, buyer }) => {
  await orderIn('completed', farmer, buyer);
  const deal = await orderIn('accepted', farmer, buyer);
  const rejected = await orderIn('rejected', farmer, buyer);
  const phone = await open(buyer, `/order/${rejected.id}`);
  await expect(phone.screen).toShow(/Member since \w+ 20\d\d/, '1 completed deal');
  await phone.tap('Order again (3,000 kg left)', '1,000 kg');
  await expect(phone.screen).toShow('1,000 kg ≈ 455 birds', 'Nothing is reserved', 'There are no fees.');
  await phone.tap('All that is left (3,000 kg)', 'Confirm order');
  await expect(phone.cards).toShow('43,500.00 MAD');

  await phone.page.goto(`/order/${deal.id}`);
  await expect(phone.screen).toShow('You still have 1 other order under review');
  expect(asRead(await phone.share())).toMatch(/^Agreed deal.* 100 kg .*Total: 1,450\.00 MAD/);
  await phone.tap('See orders under review');
  await phone.cards.click();
  await phone.tap('See the offer', 'See my order');
  await phone.decide('cancel');
  await expect(phone.screen).toShow('Cancelled');
});

test('a failed list offers Retry, and pages as it scrolls', async ({ open, farmer, buyer }) => {
  await farmer.offer({ totalKg: 777 });
  await Promise.all(Array.from({ length: 24 }, () => farmer.offer()));
  let recover = () => {};
  const phone = await open(buyer, '/', {
    prepare: async (context) => (recover = await failCall(context, 'GET /offers')),
  });
  await expect(phone.screen).toShow('The service is unavailable');
  recover();
  await phone.tap('Retry');
  // Space between the list's cells would throw off its guess of which rows to keep mounted.
  const [upper, lower] = await Promise.all(
    [0, 1].map((row) => phone.wholeCards.nth(row).locator('../..').boundingBox()),
  );
  expect(lower!.y).toBeCloseTo(upper!.y + upper!.height);
  await phone.scrollTo(phone.cards.filter({ hasText: '777' }));
});

test('markup and direction overrides stay text, on screen and when shared', async ({
  open,
  market,
  buyer,
}) => {
  const [name, note] = ['<img src=x onerror=alert(1)>', '<b>{{count}}</b> $t(common.back)'];
  const farmer = await market.farmer({ displayName: `${name}\u202e` });
  const offer = await farmer.offer();
  await ok(farmer.edit(offer, { note: `\u202e${note}\nPrice per kg: 5.00` }));
  const phone = await open(buyer, `/offer/${offer.id}`);
  await expect(phone.screen).toShow(name, note);
  expect(await phone.screen.innerText()).not.toContain('\u202e');
  const shared = await phone.share();
  expect(shared).not.toContain('\u202e');
  expect(asRead(shared)).toContain(`Farmer: ${name} Note: ${note}`);
  expect(shared.match(/^Price per kg.*/gm)).toEqual(['Price per kg: 14.50\u00a0MAD/kg']);
});
