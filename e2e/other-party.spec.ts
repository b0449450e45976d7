// What the other party does reaches a screen that is already open.
import { dayFromNow, ok, orderIn } from '../apps/server/test/support/traders';
import { expect, test } from './support/fixtures';
import { failCall, withSilentStream } from './support/network';

const POLL_MS = 30_000;

test('a new name and phone reach the open order and the inbox', async ({ open, farmer, buyer }) => {
  const deal = await orderIn('accepted', farmer, buyer);
  const phone = await open(buyer, `/order/${deal.id}`);
  await expect(phone.button('Call 06 11 22 33 44')).toBeVisible();
  await phone.calls.idle();
  await farmer.onboard('farmer', { displayName: 'Ferme Atlas', phone: '0700112233' });
  await expect(phone.button('Call 07 00 11 22 33')).toBeVisible();
  await farmer.onboard('farmer', { displayName: 'Ferme Souss' });
  await expect(phone.screen).toShow('Ferme Souss');

  await phone.back();
  await phone.bell.click();
  await expect(phone.cards).toShow('Ferme Souss');
  await farmer.onboard('farmer', { displayName: 'Ferme Tiznit' });
  await expect(phone.cards).toShow('Ferme Tiznit');
});

test('a deleted account leaves the open order and the inbox, which says so', async ({
  open,
  farmer,
  buyer,
}) => {
  const deal = await orderIn('accepted', farmer, buyer);
  const phone = await open(farmer, `/order/${deal.id}`);
  await expect(phone.button('Call 07 55 66 77 88')).toBeVisible();
  await phone.calls.idle();
  await ok(buyer.send('DELETE', '/me'));
  await expect(phone.screen).toShow('Accepted', 'Deleted user');
  await expect(phone.button(/^Call/)).toHaveCount(0);

  await phone.back();
  await phone.bell.click();
  await expect(phone.cards.first()).toShow('The other party deleted their account');
  await expect(phone.cards.last()).toShow('New order', 'Deleted user');
  expect(await phone.stored()).not.toMatch(/Volailles du Sud|755667788/);
});

test("a moved date and a rival's deal reach the buyer's pending order", async ({
  open,
  farmer,
  buyer,
  rival,
}) => {
  const offer = await farmer.offer();
  const order = await buyer.order(offer, 2000);
  const phone = await open(buyer, `/order/${order.id}`);
  await expect(phone.screen).toShow('Under review');
  await phone.calls.idle();
  await ok(farmer.edit(offer, { availableFrom: dayFromNow(5) }));
  await expect(phone.screen).toShow('The date has moved');
  await ok(farmer.act(await rival.order(offer, 2500), 'accept'));
  await expect(phone.screen).toShow('Only 500 kg left', 'You can cancel it and order less.');
});

test('the poll finds a completion whose event was lost', async ({ open, farmer, buyer }) => {
  const deal = await orderIn('accepted', farmer, buyer);
  const phone = await open(buyer, '/my-orders?tab=accepted', {
    prepare: (context) => Promise.all([context.clock.install(), withSilentStream(context)]),
  });
  await expect(phone.cards).toShow('100 kg');
  await phone.calls.idle();
  await ok(farmer.act(deal, 'complete'));
  await expect(phone.tab('Closed')).toShow('0');

  await phone.page.clock.fastForward(POLL_MS);
  await expect(phone.tab('Closed')).toShow('1');
  await expect(phone.screen).toShow('No orders here');
});

test('a detail that cannot follow says so, once', async ({ open, farmer, buyer }) => {
  const offer = await farmer.offer();
  const phone = await open(farmer, `/offer/${offer.id}`);
  await phone.calls.idle();
  const recover = await failCall(phone.page, 'GET /me/changes');
  await buyer.order(offer, 1000);
  await expect(phone.screen.getByRole('alert')).toShow('The service is unavailable');
  recover();
  await phone.tap('Retry');
  await expect(phone.cards).toShow('Volailles du Sud');
  await expect(phone.screen.getByRole('alert')).toHaveCount(0);
});
