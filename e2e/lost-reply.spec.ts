// The server did it, and the phone never heard.
import { ok } from '../apps/server/test/support/traders';
import { expect, test } from './support/fixtures';
import { dropReply, withoutLiveEvents } from './support/network';

const UNSETTLED = 'No answer yet: it may have gone through';

test('an order retried after a reload and an acceptance is one order', async ({ open, farmer, buyer }) => {
  const offer = await farmer.offer();
  const phone = await open(buyer, `/offer/${offer.id}`);
  await dropReply(phone.page, 'POST /orders');
  await phone.order('1000');
  await expect(phone.screen).toShow(UNSETTLED);
  await expect(phone.field('Requested quantity')).not.toBeEditable();

  const [order] = await farmer.all<{ id: string }>('/orders');
  await ok(farmer.act(order!, 'accept'));
  await phone.page.reload();
  await expect(phone.field('Requested quantity')).toHaveValue('1000');
  await expect(phone.field('Requested quantity')).not.toBeEditable();
  await phone.tap('Retry');
  await phone.openTab('Accepted');
  await expect(phone.cards).toShow('Accepted', '1,000 kg');
  expect(await buyer.all('/orders')).toHaveLength(1);
  expect(await farmer.readOffer(offer)).toMatchObject({ remainingKg: 2000 });
  expect(await farmer.toldOf(order!)).toEqual(['order_created']);
});

test('posting, accepting and closing each count once', async ({ open, farmer, buyer }) => {
  const offer = await farmer.offer();
  const order = await buyer.order(offer, 1000);
  const phone = await open(farmer, `/order/${order.id}`, { prepare: withoutLiveEvents });

  async function confirmOverLostReply(call: string, opener: string, confirmation: string) {
    await dropReply(phone.page, call);
    await phone.tap(opener);
    await phone.sheet.getByRole('button', { name: confirmation }).click();
    // The app may learn the outcome by itself when its signal returns, and then there is nothing to retry.
    await expect(async () => {
      if (await phone.sheet.count()) await phone.button('Retry').click({ timeout: 1000 });
      await expect(phone.sheet).toHaveCount(0, { timeout: 1000 });
    }).toPass({ timeout: 15_000 });
  }

  await confirmOverLostReply(`POST /orders/${order.id}/accept`, 'Accept', 'Accept order');
  await expect(phone.screen).toShow('Accepted', 'Remaining 2,000 kg');
  expect(await buyer.toldOf(order)).toEqual(['order_accepted']);

  await phone.tap('See the offer');
  await confirmOverLostReply(`PATCH /offers/${offer.id}`, 'Close', 'Close offer');
  await expect(phone.screen).toShow('Closed');

  await dropReply(phone.page, 'POST /offers');
  await phone.tap('Post again', 'Save');
  await expect(phone.screen).toShow(UNSETTLED);
  await expect(phone.field('Price per kg')).not.toBeEditable();
  await phone.tap('Retry');
  await expect(phone.title).toHaveText('My offers');
  expect(await farmer.all('/me/offers?status=active')).toHaveLength(1);
});

test('a double tap posts, orders and accepts once', async ({ open, farmer, buyer }) => {
  const earlier = await farmer.offer();
  const [farm, truck] = await Promise.all([
    open(farmer, `/offer/new?from=${earlier.id}`),
    open(buyer, `/offer/${earlier.id}/order`),
  ]);
  await truck.tap('1,000 kg');
  await truck.button('Confirm order').dblclick();
  await farm.button('Save').dblclick();
  await farm.openTab('Orders');
  await farm.cards.click();
  await farm.tap('Accept');
  await farm.button('Accept order').dblclick();
  await expect(farm.screen).toShow('Accepted', 'Remaining 2,000 kg');
  expect(await farmer.all('/me/offers')).toHaveLength(2);
  expect(await buyer.all('/orders')).toMatchObject([{ status: 'accepted' }]);
  expect((await buyer.inbox()).items).toHaveLength(1);
});
