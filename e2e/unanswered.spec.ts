// A request without an answer settles itself, and the app says which way.
import { randomUUID } from 'node:crypto';

import type { BrowserContext } from '@playwright/test';
import type { Order } from '@poultry-market/domain';

import { answerOf, newEmail, offerTerms, ok, PASSWORD, withKey } from '../apps/server/test/support/traders';
import { expect, test } from './support/fixtures';
import { updateOffer } from './support/gestures';
import { record, withoutLiveEvents } from './support/network';
import { delayCall, failAfterStoring, loseSignalAt, repeatCall } from './support/weak-link';

const UNKNOWN = 'No answer yet: it may have gone through';
const QUANTITY = 'Requested quantity';

for (const [action, status] of [
  ['cancel', 'Cancelled'],
  ['reject', 'Rejected'],
  ['accept', 'Accepted'],
] as const) {
  test(`an order whose reply was lost is found ${status}, and the next form is fresh`, async ({
    open,
    farmer,
    buyer,
  }) => {
    const offer = await farmer.offer();
    const phone = await open(buyer, `/offer/${offer.id}`);
    const signal = await loseSignalAt(phone.page, 'POST /orders', 'reply');
    await phone.order('1000');
    await expect(phone.screen).toShow(UNKNOWN);
    await phone.back();
    const [first] = await buyer.all<Order>('/orders');
    if (action !== 'cancel') await ok(farmer.act(first!, action));
    await signal.restore();

    await expect(phone.screen).toShow('Your order was sent', 'Ferme Atlas · 1,000 kg');
    await phone.tap('Open');
    if (action === 'cancel') await phone.decide('cancel');
    await expect(phone.screen).toShow(status);
    await phone.back();

    await phone.tap('Order');
    await expect(phone.field(QUANTITY)).toHaveValue('');
    await phone.fill({ [QUANTITY]: '500' });
    await phone.tap('Confirm order');
    await expect(phone.cards).toShow('500 kg');
    expect(await buyer.all('/orders')).toMatchObject([
      { requestedKg: 500, status: 'pending' },
      { requestedKg: 1000, status: status.toLowerCase() },
    ]);
  });
}

test('an offer whose reply was lost is found, and the next form is fresh', async ({ open, farmer }) => {
  const earlier = await farmer.offer();
  const phone = await open(farmer, `/offer/new?from=${earlier.id}`);
  const signal = await loseSignalAt(phone.page, 'POST /offers', 'reply');
  await phone.fill({ 'Total quantity': '4000' });
  await phone.tap('Save');
  await expect(phone.screen).toShow(UNKNOWN);
  await phone.back();
  await signal.restore();

  await expect(phone.screen).toShow('Offer posted');
  await phone.tap('New offer');
  await expect(phone.field('Total quantity')).toHaveValue('');
  await expect(phone.field('Total quantity')).toBeEditable();
  expect(await farmer.all('/me/offers')).toMatchObject([{ totalKg: 4000 }, { id: earlier.id }]);
});

test('a typo that never left can be corrected, and counts for nothing if it arrives late', async ({
  open,
  farmer,
  buyer,
}) => {
  const offer = await farmer.offer();
  const phone = await open(buyer, `/offer/${offer.id}`);
  const sent = record(phone.page, 'POST /orders');
  const signal = await loseSignalAt(phone.page, 'POST /orders', 'request');
  await phone.order('2000');
  await expect(phone.screen).toShow(UNKNOWN);
  await expect(phone.field(QUANTITY)).not.toBeEditable();
  await signal.restore();
  await expect(phone.screen).toShow('It was not sent');
  await expect(phone.field(QUANTITY)).toHaveValue('2000');
  expect(sent).toHaveLength(1);

  const late = await signal.request();
  const key = withKey(late.headers()['idempotency-key']!);
  expect(await answerOf(buyer.send('POST', '/orders', late.postDataJSON(), key))).toBe(
    '409 request_abandoned',
  );

  await phone.fill({ [QUANTITY]: '200' });
  await expect(phone.screen).not.toShow('It was not sent');
  await phone.tap('Confirm order');
  await expect(phone.cards).toShow('200 kg');
  expect(await buyer.all('/orders')).toMatchObject([{ requestedKg: 200 }]);
});

test('after a restart, what never left comes back as typed and can be dropped', async ({
  open,
  farmer,
  buyer,
}) => {
  const offer = await farmer.offer();
  const phone = await open(buyer, `/offer/${offer.id}`);
  const signal = await loseSignalAt(phone.page, 'POST /orders', 'request');
  await phone.order('2000');
  await expect(phone.screen).toShow(UNKNOWN);
  await phone.page.goto('/browse');
  await expect(phone.screen).toShow(UNKNOWN, '2,000 kg');
  await signal.restore();

  await expect(phone.screen).toShow('Your order was not sent');
  await phone.tap('Open');
  await expect(phone.field(QUANTITY)).toHaveValue('2000');
  await expect(phone.field(QUANTITY)).toBeEditable();
  await phone.back();
  await phone.tap('Leave');
  await expect(phone.title).toHaveText('Browse offers');
  await phone.page.goto(`/offer/${offer.id}/order`);
  await expect(phone.field(QUANTITY)).toHaveValue('');
  expect(await buyer.all('/orders')).toEqual([]);
});

test('after a restart on its form, an order that arrived opens as it now is', async ({
  open,
  farmer,
  buyer,
}) => {
  const offer = await farmer.offer();
  const phone = await open(buyer, `/offer/${offer.id}`);
  const signal = await loseSignalAt(phone.page, 'POST /orders', 'reply');
  await phone.order('1000');
  await expect(phone.screen).toShow(UNKNOWN);
  const [order] = await buyer.all<Order>('/orders');
  await ok(farmer.act(order!, 'accept'));
  await phone.page.reload();
  await expect(phone.screen).toShow(UNKNOWN);
  await signal.restore();

  await expect(phone.page.getByRole('status')).toShow('Your order was sent');
  await expect(phone.page).toHaveURL(`/order/${order!.id}`);
  await expect(phone.screen).toShow('Accepted', '1,000 kg');
  expect(await buyer.all('/orders')).toHaveLength(1);
});

/** As version 0.1.0 stores a request that had no answer. */
const leftUnsettled = (name: string, key: string, body: object) => (context: BrowserContext) =>
  context.addInitScript(
    ([slot, value]) => {
      if (location.protocol !== 'http:') return;
      const { id } = JSON.parse(localStorage.getItem('poultry-market.device.session')!) as { id: string };
      localStorage.setItem(`poultry-market.account.${id}.${slot}`, value);
    },
    [name, JSON.stringify({ key, body, madeAt: Date.now() - 60_000 })] as const,
  );

test('orders that the first release left unsettled are settled', async ({ open, farmer, buyer }) => {
  const [reached, missed] = [await farmer.offer(), await farmer.offer()];
  const key = randomUUID();
  const arrived = { offerId: reached.id, requestedKg: 700, termsVersion: reached.termsVersion };
  const lost = { offerId: missed.id, requestedKg: 1200, message: 'At dawn', termsVersion: 1 };
  await ok(buyer.send('POST', '/orders', arrived, withKey(key)));
  const phone = await open(buyer, '/browse', {
    async prepare(context) {
      await leftUnsettled(`unsettled-order:${reached.id}`, key, arrived)(context);
      await leftUnsettled(`unsettled-order:${missed.id}`, randomUUID(), lost)(context);
    },
  });
  await expect(phone.screen).toShow(/was sent [^.]*?700 kg/, /was not sent [^.]*?1,200 kg/);

  await phone.cards.first().click();
  await phone.tap('Order');
  await expect(phone.field(QUANTITY)).toHaveValue('1200');
  await expect(phone.field('Message to the farmer (optional)')).toHaveValue('At dawn');
  await expect(phone.field(QUANTITY)).toBeEditable();
  expect(await buyer.all('/orders')).toMatchObject([{ requestedKg: 700 }]);
});

test('an offer that the first release left unsettled comes back as typed', async ({ open, farmer }) => {
  const typed = offerTerms({ pricePerKgMad: '41.50', region: 'MA-07', note: 'Gate 2' });
  const phone = await open(farmer, '/my-offers', {
    prepare: leftUnsettled('unsettled-offer', randomUUID(), typed),
  });
  await expect(phone.screen).toShow('Your offer was not posted', '41.50 MAD/kg');
  await phone.tap('Open');
  await expect(phone.field('Price per kg')).toHaveValue('41.50');
  await phone.fill({ 'Price per kg': '14.50' });
  await phone.tap('Save');
  await expect(phone.cards).toShow('14.50 MAD/kg');
  expect(await farmer.all('/me/offers')).toMatchObject([{ ...typed, pricePerKgMad: '14.50' }]);
});

test('after Back on a slow link, a refusal is news and a success moves no one', async ({
  open,
  farmer,
  buyer,
}) => {
  const offer = await farmer.offer();
  const phone = await open(buyer, `/offer/${offer.id}`);
  let arrive = await delayCall(phone.page, 'POST /orders');
  await phone.order('1000');
  await phone.back();
  await ok(farmer.edit(offer, { totalKg: 800 }));
  arrive();
  await expect(phone.screen).toShow('Your order was not sent', '1,000 kg', 'Not enough quantity left');

  await phone.tap('Open');
  await expect(phone.field(QUANTITY)).toHaveValue('1000');
  arrive = await delayCall(phone.page, 'POST /orders');
  await phone.fill({ [QUANTITY]: '500' });
  await phone.tap('Confirm order', 'Back');
  await expect(phone.title).toHaveText('Offer');
  await phone.back();
  await phone.openTab('Profile');
  await phone.tap('Edit profile');
  await phone.fill({ Name: 'Half typed' });
  arrive();
  await expect(phone.screen).toShow('Your order was sent', '500 kg');
  await expect(phone.field('Name')).toHaveValue('Half typed');
  await expect(phone.sheet).toHaveCount(0);
});

test('a price that was stored but answered with a 500 shows as stored', async ({ open, farmer }) => {
  const offer = await farmer.offer();
  const phone = await open(farmer, `/offer/${offer.id}`, { prepare: withoutLiveEvents });
  await failAfterStoring(phone.page, `PATCH /offers/${offer.id}`);
  const settle = await delayCall(phone.page, 'DELETE /requests/*');
  await updateOffer(phone, 'price', '16');
  await expect(phone.sheet).toShow(UNKNOWN);
  await phone.tap('Tell me later');
  settle();
  await expect(phone.screen).toShow('Offer saved', '16.00');
  await expect(phone.screen).not.toShow('14.50');
});

test('Welcome tells a deletion from a session that ended just before it', async ({ open, market, buyer }) => {
  const phone = await open(buyer, '/profile', { prepare: withoutLiveEvents });
  const arrive = await delayCall(phone.page, 'DELETE /me');
  await phone.tap('Delete account', 'Delete for good');
  const newPassword = 'four hens in the yard';
  await ok(buyer.send('PUT', '/me/password', { currentPassword: PASSWORD, newPassword }));
  arrive();
  await expect(phone.screen).toShow('Nothing was deleted', 'Your session had ended first.');

  await phone.enter(buyer.me.identifier, 'signIn', newPassword);
  await phone.openTab('Profile');
  await phone.tap('Delete account', 'Delete for good');
  await expect(phone.screen).toShow('Your account was deleted');
  expect(await answerOf(market.anyone.login(buyer.me.identifier, newPassword))).toBe('401 wrong_credentials');
});

test('a sign-up that the phone repeats by itself is one sign-up', async ({ open }) => {
  const phone = await open(null);
  await repeatCall(phone.page, 'POST /auth/register');
  await phone.enter(newEmail(), 'createAccount');
  await expect(phone.title).toHaveText('About you');
});

test('a password change that the phone repeats by itself is one change', async ({ open, market, buyer }) => {
  const phone = await open(buyer, '/profile');
  await repeatCall(phone.page, 'PUT /me/password');
  await phone.tap('Change password');
  await phone.fill({ 'Current password': PASSWORD, 'New password': 'four hens in the yard' });
  await phone.tap('Save');
  await expect(phone.page.getByRole('status')).toShow('Password changed');
  expect(await answerOf(market.anyone.login(buyer.me.identifier, 'four hens in the yard'))).toBe('200');
});

test("a post that never left does not fill in another batch's form", async ({ open, farmer }) => {
  const [first, second] = [await farmer.offer({ totalKg: 9000 }), await farmer.offer({ pricePerKgMad: 17 })];
  const phone = await open(farmer, `/offer/new?from=${first.id}`);
  const signal = await loseSignalAt(phone.page, 'POST /offers', 'request');
  await phone.tap('Save');
  await expect(phone.screen).toShow(UNKNOWN);
  await phone.page.goto(`/offer/new?from=${second.id}&kg=1000`);
  await signal.restore();
  await expect(phone.screen).toShow('Your offer was not posted', '9,000 kg');
  await expect(phone.field('Total quantity')).toHaveValue('1000');
  await expect(phone.field('Price per kg')).toHaveValue('17.00');
  await phone.tap('Open');
  await expect(phone.field('Total quantity')).toHaveValue('9000');
});
