// What a trader on a weak signal waits and pays for.
import { ok, orderIn } from '../apps/server/test/support/traders';
import { expect, test } from './support/fixtures';
import { stallApi } from './support/network';

test("a new order costs the farmer's phone at most 2 requests", async ({ open, farmer, buyer }) => {
  const offer = await farmer.offer();
  const phone = await open(farmer);
  await phone.openTab('Orders');
  await phone.calls.idle();
  const before = phone.calls.sent.length;

  await buyer.order(offer, 1000);
  await expect(phone.cards).toShow('Volailles du Sud');
  await phone.openTab('My offers');
  await expect(phone.wholeCards).toShow('1 pending', '1,000 kg asked for');
  await phone.bell.click();
  await expect(phone.cards).toShow('New order');
  expect(phone.calls.sent.length - before).toBeLessThanOrEqual(2);
});

test('switching between open tabs waits for no network', async ({ open, farmer, buyer }) => {
  await orderIn('accepted', farmer, buyer);
  const { offerId } = await orderIn('pending', farmer, buyer);
  await ok(farmer.edit({ id: offerId }, { status: 'paused' }));
  const [farm, truck] = await Promise.all([open(farmer), open(buyer)]);
  for (const phone of [farm, truck]) {
    await phone.calls.idle();
    await stallApi(phone.page);
  }

  for (const [phone, shown, ...tabs] of [
    [farm, '1 pending', 'Paused'],
    [farm, 'Reject', 'Orders'],
    [farm, 'Call', 'Accepted'],
    [farm, '2,900 kg left', 'My offers', 'Active'],
    [truck, 'Waiting', 'My orders'],
    [truck, 'Call', 'Accepted'],
    [truck, '2,900 kg left', 'Browse'],
  ] as const) {
    await phone.openTab(...tabs);
    await expect(phone.wholeCards).toShow(shown);
    // Which is what it would say, had it waited until the request gave up.
    await expect(phone.screen).not.toShow('Offline');
  }
});
