// Something changes elsewhere while the phone still holds the old copy.
import { ok } from '../apps/server/test/support/traders';
import { expect, test } from './support/fixtures';
import { cutApi } from './support/network';

test('forms take up what another device changed, and keep what was typed', async ({ open, farmer }) => {
  const offer = await farmer.offer();
  const phone = await open(farmer, `/offer/${offer.id}`);
  await expect(phone.screen).toShow('14.50 MAD');
  await ok(farmer.edit(offer, { pricePerKgMad: 16 }));
  await phone.tap('Edit');
  await expect(phone.field('Price per kg')).toHaveValue('16.00');

  await phone.fill({ 'Note (optional)': 'Gate 2' });
  await ok(farmer.edit(offer, { totalKg: 5000, note: 'Gate 1' }));
  await expect(phone.field('Total quantity')).toHaveValue('5000');
  await phone.tap('Save');
  await expect(phone.title).toHaveText('My offers');
  expect(await farmer.readOffer(offer)).toMatchObject({
    pricePerKgMad: '16.00',
    totalKg: 5000,
    note: 'Gate 2',
  });

  await farmer.onboard('farmer', { phone: '0700112233' });
  await phone.openTab('Profile');
  await expect(phone.screen).toShow('07 00 11 22 33');
  await phone.tap('Edit profile');
  await phone.fill({ Name: 'Ferme Souss' });
  await phone.tap('Save');
  await expect(phone.title).toHaveText('Profile');
  expect(await farmer.read('/me')).toMatchObject({ displayName: 'Ferme Souss', phone: '+212700112233' });
});

test('Browse drops what a detail has shown to be wrong', async ({ open, farmer, buyer }) => {
  const offer = await farmer.offer();
  const phone = await open(buyer);
  await expect(phone.cards).toShow('14.50');
  await ok(farmer.edit(offer, { pricePerKgMad: 20 }));
  await phone.cards.click();
  await expect(phone.screen).toShow('20.00 MAD');
  await phone.back();
  await expect(phone.cards).toShow('20.00');

  await ok(farmer.edit(offer, { status: 'paused' }));
  await phone.cards.click();
  await expect(phone.screen).toShow('This offer is no longer available');
  await phone.back();
  await expect(phone.cards).toHaveCount(0);
});

test('an order accepted while the buyer was elsewhere has its phone offline', async ({
  open,
  farmer,
  buyer,
}) => {
  const order = await buyer.order(await farmer.offer(), 1000);
  const phone = await open(buyer, `/order/${order.id}`);
  await expect(phone.screen).toShow('Under review');
  await phone.back();
  await ok(farmer.act(order, 'accept'));
  await expect.poll(() => phone.stored()).toContain(farmer.me.phone);
  await expect(phone.bell).toHaveAccessibleName('Notifications, 1 unread');

  await cutApi(phone.page);
  await phone.bell.click();
  await phone.cards.click();
  await expect(phone.screen).toShow('Offline', 'Accepted');
  await expect(phone.button(/^Call 06/)).toBeEnabled();
});

test('a sheet gives way when the other party moves first', async ({ open, farmer, buyer, rival }) => {
  const offer = await farmer.offer();
  const order = await buyer.order(offer, 2000);
  await ok(farmer.act(await rival.order(offer, 2500), 'accept'));
  const phone = await open(buyer, `/order/${order.id}`);
  await expect(phone.screen).toShow('Only 500 kg left', 'You can cancel it and order less.');

  await phone.tap('Cancel order');
  await ok(farmer.act(order, 'reject'));
  await expect(phone.sheet).toHaveCount(0);
  await expect(phone.page.getByRole('alert')).toShow('Rejected', 'This order changed before you confirmed');
});

test('opening an order reads its notification', async ({ open, farmer, buyer }) => {
  await buyer.order(await farmer.offer(), 1000);
  const phone = await open(farmer, '/incoming-orders');
  await expect(phone.bell).toHaveAccessibleName('Notifications, 1 unread');
  await phone.cards.click();
  await phone.back();
  await expect(phone.bell).toHaveAccessibleName('Notifications');
});
