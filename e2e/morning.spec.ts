// The farmer's morning: new figures, labels, and offers that may have been forgotten.
import type { Order } from '@poultry-market/domain';

import { dayFromNow, ok } from '../apps/server/test/support/traders';
import { asRead, expect, test } from './support/fixtures';

test('with four orders pending, three figures change in two taps', async ({ open, market, farmer }) => {
  const offer = await farmer.offer();
  for (const displayName of ['Ali', 'Badr', 'Chama', 'Driss'])
    await (await market.wholesaler({ displayName })).order(offer, 500);
  const phone = await open(farmer);
  await expect(phone.wholeCards).toShow('4 pending', '3,000 kg left', '2,000 kg asked for');
  await phone.tap('Update');
  await phone.fill({ 'Price per kg': '15,2', 'Average weight': '2.3', Remaining: '2 800' });
  await expect(phone.sheet).toShow('Ali · 500 kg', 'Driss · 500 kg', 'Answer them first');
  await phone.tap('Reject these 4 and save');

  await expect(phone.cards).toShow('15.20 MAD/kg', '2.3 kg a bird', '2,800 kg left');
  await expect(phone.wholeCards).not.toShow('pending', 'asked for');
  expect(await phone.taps()).toBe(2);
  const orders = await farmer.all<Order>('/orders');
  expect(orders.map(({ rejectCode }) => rejectCode)).toEqual(Array(4).fill('price_moved'));
});

test('a buyer reads the new price, and orders again with what they had typed', async ({
  open,
  farmer,
  buyer,
}) => {
  const offer = await farmer.offer();
  const typed = { message: 'Blue truck', pickupAt: `${dayFromNow(4)}T02:00:00.000Z` };
  const first = await buyer.order(offer, 1200, typed);
  const phone = await open(buyer, `/order/${first.id}`);
  await ok(farmer.edit(offer, { pricePerKgMad: '15.00', rejectPending: true }));
  await expect(phone.screen).toShow('Rejected', 'New price: 15.00 MAD/kg');
  await phone.tap('Order again (3,000 kg left)', 'Confirm order');
  await expect(phone.cards).toShow('1,200 kg', '18,000.00 MAD');
  const [second] = await buyer.all<Order>('/orders?status=pending');
  expect(second).toMatchObject({ message: typed.message, pickupAt: first.pickupAt });

  await phone.page.goto(`/order/${first.id}`);
  await phone.tap('See my new order');
  await expect(phone.page).toHaveURL(`/order/${second!.id}`);
});

test('Order again drops the kilos and the pickup that no longer fit', async ({ open, farmer, buyer }) => {
  const offer = await farmer.offer();
  const order = await buyer.order(offer, 1200, {
    message: 'Blue truck',
    pickupAt: `${dayFromNow(4)}T02:00:00Z`,
  });
  await ok(buyer.act(order, 'cancel'));
  await ok(farmer.edit(offer, { remainingKg: 800, availableFrom: dayFromNow(9) }));
  const phone = await open(buyer, `/order/${order.id}`);
  await phone.tap('Order again (800 kg left)');
  await expect(phone.field('Requested quantity')).toHaveValue('');
  await phone.tap('500 kg', 'Confirm order');
  await expect(phone.cards).toShow('500 kg', 'Blue truck');
  expect(await buyer.all('/orders?status=pending')).toMatchObject([{ pickupAt: null }]);
});

test('an offer is counted in birds, and its label titles its cards and orders as text', async ({
  open,
  farmer,
  buyer,
}) => {
  const label = '<b>House 2</b> {{kg}}, Ouled Saïd';
  const phone = await open(farmer, '/offer/new');
  await phone.choose('birds');
  await phone.choose('Farm scale');
  await phone.fill({ 'Average bird weight': '2.2', 'Total quantity': '1500', 'Price per kg': '14.5' });
  await phone.fill({ 'Label (optional)': label.repeat(2) });
  await expect(phone.screen).toShow('3,300 kg ≈ 1,500 birds');
  await phone.tap('Save');
  await expect(phone.screen).toShow('Use at most 40 characters');
  await phone.fill({ 'Label (optional)': label });
  await phone.tap('Save');
  await expect(phone.cards).toShow(label, '3,300 kg left');
  await phone.cards.click();
  expect(asRead(await phone.share())).toContain(label);

  const [offer] = await buyer.all<{ id: string }>('/offers');
  await buyer.order(offer!, 500);
  const truck = await open(buyer, '/my-orders?tab=rejected');
  await ok(farmer.edit(offer!, { status: 'closed' }));
  await expect(truck.cards).toShow(label);
  await ok(farmer.send('DELETE', '/me'));
  await expect(truck.cards).toShow('Deleted user Souss-Massa');
  await expect.poll(() => truck.stored()).not.toContain('Ouled');
});

test('an offer shows its age to buyers, and asks its farmer', async ({ open, farmer, buyer }) => {
  const offer = await farmer.offer({ availableFrom: dayFromNow(-200) });
  const fresh = await open(farmer);
  await expect(fresh.wholeCards).not.toShow('Still for sale?');

  const time = Date.now() + 73 * 3_600_000;
  const truck = await open(buyer, '/', { prepare: (context) => context.clock.install({ time }) });
  await expect(truck.cards).toShow('3 days ago');
  const farm = await open(farmer, '/', { prepare: (context) => context.clock.install({ time }) });
  await expect(farm.wholeCards).toShow('Still for sale?');

  await farm.tap('Update', 'Save');
  await expect(farm.sheet).toHaveCount(0);
  expect((await farmer.readOffer(offer)).confirmedAt > offer.confirmedAt).toBe(true);
  await farm.tap('No', 'Close offer');
  await expect(farm.screen).toShow('No active offers');
});

test('Update says when it closes the offer, confirms no paused one and stops at a closed one', async ({
  open,
  farmer,
  buyer,
}) => {
  const offer = await farmer.offer();
  await ok(farmer.act(await buyer.order(offer, 1000), 'accept'));
  await buyer.order(offer, 500);
  await ok(farmer.edit(offer, { status: 'paused' }));
  const phone = await open(farmer, '/my-offers?tab=paused');
  await phone.tap('Update', 'Save', 'Update');
  expect(phone.calls.sent.filter((call) => call.url().endsWith('/confirm'))).toEqual([]);

  await phone.fill({ Remaining: '0' });
  await expect(phone.sheet).toShow('1 pending order will be rejected', 'Save and close the offer');
  await expect(phone.sheet).not.toShow('can order again');
  await ok(farmer.edit(offer, { status: 'closed' }));
  await expect(phone.sheet).toShow('This offer is closed');
  await expect(phone.field('Remaining')).not.toBeEditable();
  await expect(phone.button(/^Save/)).toHaveCount(0);
});

test("an offer's kilos do not turn into as many birds", async ({ open, farmer }) => {
  const phone = await open(farmer, `/offer/${(await farmer.offer()).id}/edit`);
  await expect(phone.field('Total quantity')).toHaveValue('3000');
  await phone.choose('birds');
  await expect(phone.field('Total quantity')).toHaveValue('');
});
