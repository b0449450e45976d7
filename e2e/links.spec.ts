import { UNKNOWN_ID } from '../apps/server/test/support/traders';
import { expect, test } from './support/fixtures';

test('a link to an order holds through sign-in, reload and Back', async ({ open, farmer, buyer }) => {
  const order = await buyer.order(await farmer.offer(), 1000);
  const phone = await open(null, `/order/${order.id}`);
  await phone.enter(farmer.me.identifier);
  await expect(phone.button('Accept')).toBeVisible();
  await phone.page.reload();
  await phone.tap('See the offer');
  await expect(phone.title).toHaveText('Offer');
  await phone.page.goBack();
  await expect(phone.title).toHaveText('Order');
  await phone.back();
  await expect(phone.title).toHaveText('My offers');

  await phone.page.goto(`/order/${UNKNOWN_ID}`);
  await expect(phone.screen).toShow('This order was not found');
  await phone.tap('Go to the home screen');
  await expect(phone.title).toHaveText('My offers');
});

test('a link to an offer holds through sign-in and onboarding', async ({ open, farmer, market }) => {
  const phone = await open(null, `/offer/${(await farmer.offer()).id}`);
  await phone.enter((await market.newcomer()).me.identifier);
  await phone.fill({ Name: 'Hassan', 'Contact phone': '+212 6 12 34 56 78' });
  await phone.choose('Wholesaler');
  await phone.pick('Home region', 'Souss-Massa');
  await phone.tap('Start');
  await expect(phone.button('Order')).toBeEnabled();
  await phone.back();
  await expect(phone.title).toHaveText('Browse offers');
});
