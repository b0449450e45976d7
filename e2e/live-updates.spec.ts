import { ok } from '../apps/server/test/support/traders';
import { expect, test } from './support/fixtures';
import { withoutLiveEvents } from './support/network';
import { delayCall } from './support/weak-link';

test("the farmer's card, counts, bell and inbox follow orders", async ({ open, farmer, buyer, rival }) => {
  const offer = await farmer.offer();
  const phone = await open(farmer);
  await expect(phone.cards).toShow('3,000 kg left');
  await expect(phone.cards).not.toShow('pending');
  const order = await buyer.order(offer, 1000);
  await expect(phone.wholeCards).toShow('1 pending', '3,000 kg left', '1,000 kg asked for');
  await expect(phone.tab('Orders')).toHaveAccessibleName('Orders, 1 pending');
  await expect(phone.bell).toHaveAccessibleName('Notifications, 1 unread');

  await phone.openTab('Orders');
  await rival.order(offer, 500);
  await expect(phone.cards).toHaveCount(2);
  await ok(buyer.act(order, 'cancel'));
  await expect(phone.cards).toShow('Coq du Nord', '500 kg', '7,250.00 MAD');

  await phone.bell.click();
  const unread = phone.screen.getByRole('img', { name: 'Unread' });
  await expect(phone.cards).toContainText([/Order cancelled/, /Coq du Nord/, /Volailles du Sud/]);
  await expect(phone.screen).not.toShow('Notifications are off');
  await phone.cards.first().click();
  await expect(phone.screen).toShow('Cancelled', 'Volailles du Sud');
  await phone.back();
  // Both of that order's rows are read now.
  await expect(unread).toHaveCount(1);
  await phone.tap('Mark all as read');
  await expect(unread).toHaveCount(0);
  await phone.back();
  await expect(phone.bell).toHaveAccessibleName('Notifications');
});

test('changed terms show old and new, and ask again', async ({ open, farmer, buyer }) => {
  const offer = await farmer.offer({ totalKg: 100_000, pricePerKgMad: '19.99' });
  const phone = await open(buyer, `/offer/${offer.id}/order`);
  await phone.fill({ 'Requested quantity': '99,999' });
  await expect(phone.screen).toShow('Total 1,998,980.01 MAD');
  await ok(farmer.edit(offer, { pricePerKgMad: '21.00' }));
  await phone.tap('Confirm order');
  await expect(phone.sheet).toShow('Before 19.99 MAD Now 21.00 MAD', 'Now 2,099,979.00 MAD');
  expect(await buyer.all('/orders')).toEqual([]);
  await phone.tap('Order on the new terms');
  await expect(phone.cards).toShow('2,099,979.00 MAD');
});

test('a conflict reloads the offer and shows the message', async ({ open, farmer, buyer, rival }) => {
  const offer = await farmer.offer();
  const [first, second] = [await rival.order(offer, 2500), await buyer.order(offer, 1000)];
  const phone = await open(farmer, `/order/${second.id}`, { prepare: withoutLiveEvents });
  await phone.tap('Accept');
  await expect(phone.sheet).toShow('Left after accepting 2,000 kg ≈ 909 birds');
  const arrive = await delayCall(phone.page, `POST /orders/${second.id}/accept`);
  await phone.tap('Accept order');
  await ok(farmer.act(first, 'accept'));
  arrive();
  await expect(phone.sheet).toShow('Not enough quantity left');
  await phone.tap('Not now');
  await expect(phone.screen).toShow('Remaining 500 kg');

  await phone.tap('Reject', 'Reject order');
  await expect(phone.screen).toShow('Rejected', 'Reason Only 500 kg left');
});
