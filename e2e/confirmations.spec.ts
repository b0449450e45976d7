// A confirmation belongs to its subject, and says what it will do.
import { ok } from '../apps/server/test/support/traders';
import { expect, test } from './support/fixtures';
import { expectInView, tapTwice, updateOffer } from './support/gestures';
import { record, withoutLiveEvents } from './support/network';
import { delayCall } from './support/weak-link';

test('a double tap on "Not now" leaves an order that no longer fits pending', async ({
  open,
  farmer,
  buyer,
  rival,
}) => {
  const offer = await farmer.offer();
  const [order, larger] = [await buyer.order(offer, 1000), await rival.order(offer, 2500)];
  const phone = await open(farmer, `/order/${order.id}`, { language: 'ar' });
  const { orderActions, common, errors } = phone.words;
  const rejections = record(phone.page, `POST /orders/${order.id}/reject`);
  await phone.tap(orderActions.accept.open);
  await ok(farmer.act(larger, 'accept'));
  await expect(phone.sheet).toShow(errors.not_enough_quantity);

  await tapTwice(phone.button(common.notNow));
  await expect(phone.sheet).toHaveCount(0);
  // The button beneath only asks, even when it is meant.
  await phone.tap(orderActions.reject.open);
  await expect(phone.sheet).toShow(orderActions.reject.title);
  expect(rejections).toEqual([]);
  expect(await farmer.readOrder(order)).toMatchObject({ status: 'pending' });
});

for (const opener of ['Accept', 'Reject']) {
  test(`the ${opener} sheet closes when a notification opens another order`, async ({
    open,
    farmer,
    buyer,
    rival,
  }) => {
    const offer = await farmer.offer();
    const first = await buyer.order(offer, 1000);
    const phone = await open(farmer, `/order/${first.id}`);
    await phone.tap(opener);
    await expect(phone.sheet).toShow('Volailles du Sud');
    const second = await rival.order(offer, 500);
    await expect.poll(() => phone.rung()).toContainEqual(expect.stringContaining('Coq du Nord'));
    await phone.tapNotification();

    await expect(phone.page).toHaveURL(`/order/${second.id}`);
    await expect(phone.sheet).toHaveCount(0);
    await phone.tap(opener);
    await expect(phone.sheet).toShow('Coq du Nord');
    await phone.tap(`${opener} order`);
    await expect(phone.sheet).toHaveCount(0);
    expect(await farmer.all('/orders?status=pending')).toMatchObject([{ id: first.id }]);
  });
}

test('a sheet that is sending says so, cannot look cancelled, and shows a failure', async ({
  open,
  farmer,
  buyer,
  rival,
}) => {
  const offer = await farmer.offer();
  const [order, larger] = [await buyer.order(offer, 1000), await rival.order(offer, 2500)];
  const phone = await open(farmer, `/order/${order.id}`);
  const arrive = await delayCall(phone.page, `POST /orders/${order.id}/accept`);
  await phone.tap('Accept', 'Accept order');
  await expect(phone.button('Not now')).toBeDisabled();
  await expect(phone.button('Dismiss')).toHaveCount(0);
  await expect(phone.sheet).toShow('Sending…');

  await ok(farmer.act(larger, 'accept'));
  arrive();
  await expectInView(phone, 'Not enough quantity left', phone.sheet);
  await phone.tap('Not now');
  await expect(phone.screen).toShow('Pending', 'Only 500 kg left');
});

test('an acceptance that has become a sell-out is asked again', async ({
  open,
  market,
  farmer,
  buyer,
  rival,
}) => {
  const offer = await farmer.offer();
  const [order, larger] = [await buyer.order(offer, 1000), await rival.order(offer, 2000)];
  const third = await (await market.wholesaler({ displayName: 'Dar Djaj' })).order(offer, 400);
  const phone = await open(farmer, `/order/${order.id}`, { prepare: withoutLiveEvents });
  await phone.tap('Accept');
  await expect(phone.sheet).toShow('Left after accepting 2,000 kg');
  const arrive = await delayCall(phone.page, `POST /orders/${order.id}/accept`);
  await phone.tap('Accept order');
  await ok(farmer.act(larger, 'accept'));
  arrive();

  await expect(phone.sheet).toShow('This sells out the offer', 'Dar Djaj · 400 kg · 5,800.00 MAD');
  expect(await farmer.all('/orders?status=pending')).toHaveLength(2);
  await phone.tap('Accept and close the offer');
  await expect(phone.sheet).toHaveCount(0);
  expect(await farmer.readOrder(order)).toMatchObject({ status: 'accepted' });
  expect(await farmer.readOrder(third)).toMatchObject({ status: 'rejected' });
});

test("the accept sheet sets the price beside the buyer's message", async ({ open, farmer, buyer }) => {
  const order = await buyer.order(await farmer.offer({ totalKg: 5000 }), 3000, { message: "I'll give 14" });
  const phone = await open(farmer, `/order/${order.id}`);
  await phone.tap('Accept');
  await expectInView(phone, "I'll give 14", phone.sheet);
  await expectInView(phone, 'You accept at 14.50', phone.sheet);
});

test("each of the farmer's sheets names the buyer, the kilos and the amount", async ({
  open,
  farmer,
  buyer,
}) => {
  const order = await buyer.order(await farmer.offer(), 1000);
  const phone = await open(farmer, `/order/${order.id}`);
  async function expectNamedIn(opener: string, answer: string) {
    await phone.tap(opener);
    await expect(phone.sheet).toShow('Volailles du Sud', '1,000 kg', '14,500.00 MAD');
    await phone.tap(answer);
  }
  await phone.tap('See the offer');
  await expectNamedIn('Close', 'Not now');
  await phone.back();
  await expectNamedIn('Reject', 'Not now');
  await expectNamedIn('Accept', 'Accept order');
  await expectNamedIn('Mark completed', 'Not now');
});

test("the buyer's sheet names the farmer, the kilos and the amount", async ({ open, farmer, buyer }) => {
  const order = await buyer.order(await farmer.offer(), 1000);
  const phone = await open(buyer, `/order/${order.id}`);
  await phone.tap('Cancel order');
  await expect(phone.sheet).toShow('Ferme Atlas', '1,000 kg', '14,500.00 MAD');
});

test('a total equal to the kilos sold warns that the offer closes', async ({ open, farmer, buyer }) => {
  const offer = await farmer.offer();
  await ok(farmer.act(await buyer.order(offer, 1000), 'accept'));
  const phone = await open(farmer, `/offer/${offer.id}/edit`);
  await expect(phone.screen).toShow('Sold: 1,000 kg · Remaining: 2,000 kg');
  await phone.fill({ 'Total quantity': '1000' });
  await expect(phone.screen).toShow('Sold: 1,000 kg · Remaining: 0 kg');
  await expectInView(phone, 'With nothing left, the offer closes for good.');
  await phone.tap('Save and close the offer');
  await expect(phone.page.getByRole('status')).toShow('Offer closed');
  expect(await farmer.readOffer(offer)).toMatchObject({ status: 'closed' });
});

test('corrected remaining kilos hold when another device sells meanwhile', async ({
  open,
  farmer,
  buyer,
}) => {
  const offer = await farmer.offer();
  const phone = await open(farmer, `/offer/${offer.id}`, { prepare: withoutLiveEvents });
  const arrive = await delayCall(phone.page, `PATCH /offers/${offer.id}`);
  await updateOffer(phone, 'remaining', '1,000');
  await ok(farmer.act(await buyer.order(offer, 1000), 'accept'));
  arrive();
  await expect(phone.sheet).toHaveCount(0);
  expect(await farmer.readOffer(offer)).toMatchObject({ status: 'active', remainingKg: 1000 });
});

test('Post again says that an open offer stays on sale', async ({ open, farmer }) => {
  const offer = await farmer.offer();
  const phone = await open(farmer, `/offer/${offer.id}`);
  await phone.tap('Post again');
  await expectInView(phone, 'The first offer stays on sale');
  await ok(farmer.edit(offer, { status: 'closed' }));
  await expect(phone.screen).not.toShow('The first offer stays');
});

test('a name edited here leaves the number that another phone changed', async ({ open, buyer }) => {
  const phone = await open(buyer, '/edit-profile');
  await phone.fill({ Name: 'Volailles du Nord' });
  const { displayName, role, region } = buyer.me;
  await ok(buyer.send('PUT', '/me', { displayName, role, region, phone: '+212600112233' }));
  await phone.tap('Save');
  await expect(phone.page.getByRole('status')).toShow('Profile saved');
  expect(await buyer.read('/me')).toMatchObject({ displayName: 'Volailles du Nord', phone: '+212600112233' });
});

test('signing out is a question, also offline', async ({ open, farmer, buyer }) => {
  const order = await buyer.order(await farmer.offer(), 1000);
  const phone = await open(buyer, '/my-orders');
  await expect.poll(() => phone.stored()).toContain(order.id);
  await phone.openTab('Profile');
  await phone.tap('Sign out');
  await expect(phone.sheet).toShow('Sign out?');
  await phone.tap('Not now');

  await phone.page.context().setOffline(true);
  await phone.tap('Sign out');
  await expect(phone.sheet).toShow('Sign out?', 'You are offline');
  expect(await phone.stored()).toContain(order.id);
  await phone.tap('Yes, sign out');
  await phone.expectWelcome();
  expect(await phone.stored()).not.toContain(order.id);
});
