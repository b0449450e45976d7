// The product's twelve basic promises, from signing up to completing a deal.
import { newEmail, ok } from '../apps/server/test/support/traders';
import { asRead, expect, test } from './support/fixtures';
import { cutApi, record } from './support/network';

test('1. a new farmer signs up, completes Onboarding and sees the empty state', async ({ open }) => {
  const phone = await open(null);
  await phone.enter(newEmail(), 'createAccount');
  await phone.tap('Start');
  await expect(phone.screen).toShow('Choose farmer or wholesaler', 'Choose a region');

  await phone.fill({ Name: 'Ferme Atlas', 'Contact phone': '06 11 22 33 44' });
  await phone.choose('Farmer');
  await phone.pick('Home region', 'Souss-Massa');
  await phone.tap('Start');
  await expect(phone.title).toHaveText('My offers');
  await expect(phone.screen).toShow('No offers yet – create your first');
});

test('2 and 3. a price of 0 blocks Save; a valid offer appears under Active', async ({ open, market }) => {
  const phone = await open(await market.farmer({ region: 'MA-06' }));
  const posts = record(phone.page, 'POST /offers');
  await phone.tap('New offer');
  await expect(phone.button('Region: Casablanca-Settat')).toBeVisible();
  await phone.fill({ 'Average bird weight': '2.2', 'Total quantity': '3,000', 'Price per kg': '0' });
  await phone.choose('Public weighbridge');
  await phone.pick('Region', 'Souss-Massa');
  await phone.tap('Save');
  await expect(phone.field('Price per kg')).toHaveAccessibleDescription(/price is in dirhams per kg/);
  await expect(phone.field('Price per kg')).toHaveAttribute('aria-invalid', 'true');
  expect(posts).toHaveLength(0);

  await phone.fill({ 'Price per kg': '14.50' });
  await phone.tap('Save');
  await expect(phone.tab('Active')).toHaveAttribute('aria-selected', 'true');
  await expect(phone.cards).toShow('Souss-Massa', '2.2 kg', '3,000 kg left', '14.50 MAD/kg');
});

test('4. a wholesaler filters by region and scale type', async ({ open, farmer, buyer }) => {
  await farmer.offer();
  await farmer.offer({ scaleType: 'farm_scale' });
  await farmer.offer({ region: 'MA-03' });
  const phone = await open(buyer);
  await expect(phone.cards).toHaveCount(3);
  await phone.pick('Region', 'Souss-Massa');
  await phone.pick('Scale', 'Public weighbridge');
  await expect(phone.cards).toShow('Souss-Massa', 'Public weighbridge', '3,000 kg');

  await phone.pick('Region', 'Marrakech-Safi');
  await expect(phone.screen).toShow('No offers match – widen your filters');
});

test('5. an order shows its total, goes under review and rings the farmer', async ({
  open,
  farmer,
  buyer,
}) => {
  await farmer.offer();
  const [farm, truck] = await Promise.all([open(farmer), open(buyer)]);
  await truck.cards.click();
  await truck.tap('Order');
  await truck.fill({ 'Requested quantity': '1,000' });
  await expect(truck.screen).toShow('Total 14,500.00 MAD');
  await truck.tap('Confirm order');
  await expect(truck.tab('Under review')).toHaveAttribute('aria-selected', 'true');
  await expect(truck.cards).toShow('1,000 kg', '14,500.00 MAD');

  const news = 'New order 1,000 kg · 14,500.00 MAD Volailles du Sud';
  await expect.poll(async () => (await farm.rung()).map(asRead)).toEqual([news]);
  await farm.bell.click();
  await expect(farm.cards).toShow(news);
  await expect(farm.cards.getByRole('img', { name: 'Unread' })).toBeVisible();

  await farm.tapNotification();
  await expect(farm.button('Accept')).toBeVisible();
  await expect.poll(async () => (await farmer.inbox()).unread).toBe(0);
  expect(await farm.rung()).toHaveLength(1);
});

test('6. validation blocks an order of 5,000 kg on 3,000 kg', async ({ open, farmer, buyer }) => {
  const phone = await open(buyer, `/offer/${(await farmer.offer()).id}`);
  const posts = record(phone.page, 'POST /orders');
  await phone.order('5,000');
  await expect(phone.screen.getByRole('alert')).toShow('Only 3,000 kg left');
  expect(posts).toHaveLength(0);
});

test('7 and 12. the farmer accepts, phones are shown, and the deal is completed', async ({
  open,
  farmer,
  buyer,
}) => {
  const order = await buyer.order(await farmer.offer(), 1000);
  const path = `/order/${order.id}`;
  const [farm, truck] = await Promise.all([open(farmer, path), open(buyer, path)]);
  await expect(farm.screen).toShow('Pending', 'Remaining 3,000 kg');
  await expect(truck.screen).toShow('Under review');
  for (const phone of [farm, truck]) await expect(phone.button(/^Call/)).toHaveCount(0);

  await farm.decide('accept');
  await expect(farm.screen).toShow('Accepted', 'Remaining 2,000 kg');
  await expect(farm.button('Call 07 55 66 77 88')).toBeVisible();
  await expect(truck.button('Call 06 11 22 33 44')).toBeVisible();
  await expect.poll(() => truck.rung()).toEqual([expect.stringContaining('Order accepted')]);

  await farm.tap('Mark completed', 'Yes, completed');
  await expect(farm.screen).toShow('Completed');
  const { completedAt } = await farmer.readOrder(order);
  for (const phone of [farm, truck]) {
    const lastStep = phone.screen.getByRole('listitem').last();
    await expect(lastStep).toShow('Completed', completedAt!.slice(11, 16));
  }
});

test('8. the buyer sees a rejection with its reason, and is notified', async ({ open, farmer, buyer }) => {
  const order = await buyer.order(await farmer.offer(), 1000);
  const [farm, truck] = await Promise.all([open(farmer, `/order/${order.id}`), open(buyer, '/my-orders')]);
  await expect(truck.cards).toShow('1,000 kg');
  await farm.tap('Reject');
  await farm.fill({ 'In your own words (optional)': 'The road is flooded' });
  await farm.tap('Reject order');

  await expect.poll(() => truck.rung()).toEqual([expect.stringContaining('Order rejected')]);
  await truck.openTab('Rejected');
  await expect(truck.cards).toShow('The road is flooded');
  await truck.bell.click();
  await expect(truck.cards).toShow('Order rejected');
});

test('9. selling out closes the offer and rejects the other order', async ({
  open,
  farmer,
  buyer,
  rival,
}) => {
  const offer = await farmer.offer();
  await ok(farmer.act(await buyer.order(offer, 1000), 'accept'));
  const [won, lost] = [await buyer.order(offer, 2000), await rival.order(offer, 2000)];
  const [farm, loser] = await Promise.all([
    open(farmer, `/order/${won.id}`),
    open(rival, `/order/${lost.id}`),
  ]);
  await farm.tap('Accept');
  await expect(farm.sheet).toShow('This sells out the offer', '1 other order will be rejected');
  await farm.tap('Accept order');

  await expect(loser.screen).toShow('Rejected', 'Reason Sold out');
  await expect(loser.button(/^Order again/)).toHaveCount(0);
  await farm.back();
  await farm.openTab('Closed');
  await expect(farm.cards).toShow('Closed', '0 kg left');
});

test('10. a paused offer leaves Browse and returns after Resume', async ({ open, farmer, buyer }) => {
  const offer = await farmer.offer();
  const [farm, truck] = await Promise.all([open(farmer, `/offer/${offer.id}`), open(buyer)]);
  await expect(truck.cards).toHaveCount(1);
  await farm.tap('Pause');
  await expect(farm.screen).toShow('Paused');
  await truck.tap('Refresh');
  await expect(truck.screen).toShow('No offers match – widen your filters');

  await farm.tap('Resume');
  await expect(farm.screen).toShow('Active');
  await truck.tap('Refresh');
  await expect(truck.cards).toShow('3,000 kg');
});

test('11. offline, Browse shows cached offers and Order is disabled', async ({ open, farmer, buyer }) => {
  await farmer.offer();
  const phone = await open(buyer);
  await expect(phone.cards).toHaveCount(1);
  await phone.page.context().setOffline(true);
  await expect(phone.screen).toShow('Offline', /Last updated: Today, \d\d:\d\d/);
  await phone.cards.click();
  await expect(phone.screen).toShow('Offline', '14.50 MAD', 'Connect to continue');
  await expect(phone.button('Order')).toBeDisabled();

  await phone.page.context().setOffline(false);
  await expect(phone.button('Order')).toBeEnabled();
  await expect(phone.screen).not.toShow('Offline');
});

test('11. the cache outlives a restart with no server, and not a sign-out', async ({
  open,
  farmer,
  buyer,
}) => {
  await farmer.offer();
  const phone = await open(buyer);
  await expect(phone.cards).toHaveCount(1);
  await cutApi(phone.page);
  await phone.page.reload();
  await expect(phone.screen).toShow('Offline');
  await phone.cards.click();
  await expect(phone.screen).toShow('Ferme Atlas', 'Connect to continue');
  await expect(phone.button('Order')).toBeDisabled();
  expect(await phone.stored()).toContain('Ferme Atlas');

  await phone.back();
  await phone.signOut();
  expect(await phone.stored()).not.toMatch(/Ferme Atlas|Volailles du Sud|accessToken|\.account\./);
});
