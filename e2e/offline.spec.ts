// The open business is on the phone whole, whatever was opened before the signal went.
import { ok, orderIn } from '../apps/server/test/support/traders';
import { expect, test } from './support/fixtures';
import { cutApi } from './support/network';
import type { Phone } from './support/phone';

async function restartOffline(phone: Phone) {
  await cutApi(phone.page);
  await phone.page.reload();
  await expect(phone.screen).toShow('Offline');
}

async function expectDeal(phone: Phone, ordersTab: string, call: string, news: string) {
  await expect(phone.bell).toHaveAccessibleName('Notifications, 1 unread');
  await phone.openTab(ordersTab, 'Accepted');
  await expect(phone.tab('Accepted')).toShow('1');
  await phone.cards.click();
  await expect(phone.button(call)).toBeEnabled();
  await phone.back();
  await phone.bell.click();
  await expect(phone.cards).toShow(news);
}

test('a farmer who opened 10 offers has the deal, the inbox and the counts after a restart', async ({
  open,
  farmer,
  buyer,
}) => {
  await orderIn('accepted', farmer, buyer);
  const kilos = Array.from({ length: 10 }, (_, n) => 501 + n);
  for (const totalKg of kilos.toReversed()) await farmer.offer({ totalKg });
  const phone = await open(farmer);
  for (const kg of kilos) {
    const card = phone.cards.filter({ hasText: `${kg}` });
    await phone.scrollTo(card);
    await card.click();
    await expect(phone.screen).toShow(`Total quantity ${kg} kg`);
    await phone.back();
  }
  await restartOffline(phone);
  await expect(phone.tab('Active')).toShow('11');
  await expectDeal(phone, 'Orders', 'Call 07 55 66 77 88', 'New order');
});

test('a buyer who tried 18 filters has the deal, the inbox and the counts after a restart', async ({
  open,
  farmer,
  buyer,
}) => {
  await orderIn('accepted', farmer, buyer);
  const phone = await open(buyer);
  for (const region of ['Souss-Massa', 'Marrakech-Safi', 'Fès-Meknès']) {
    await phone.pick('Region', region);
    for (const scale of Object.values(phone.words.scales)) {
      await phone.pick('Scale', scale);
      await phone.calls.idle();
      await phone.tap(/^Sort/);
      await phone.calls.idle();
    }
  }
  const tried = phone.calls.sent.map((call) => call.url()).filter((url) => url.includes('scale='));
  expect(new Set(tried).size).toBeGreaterThanOrEqual(18);
  await restartOffline(phone);
  await expectDeal(phone, 'My orders', 'Call 06 11 22 33 44', 'Order accepted');
});

test('straight after sign-in, the pending orders open from their tab and from the inbox', async ({
  open,
  farmer,
  buyer,
  rival,
}) => {
  const offer = await farmer.offer();
  await buyer.order(offer, 1000);
  await rival.order(offer, 500);
  const phone = await open(null);
  await phone.enter(farmer.me.identifier);
  await expect(phone.tab('Orders')).toHaveAccessibleName('Orders, 2 pending');
  await phone.page.context().setOffline(true);

  await phone.bell.click();
  await phone.cards.last().click();
  await expect(phone.screen).toShow('Offline', 'Pending', 'Volailles du Sud', '14,500.00 MAD');
  await phone.back();
  await phone.back();
  await phone.openTab('Orders');
  await expect(phone.cards).toContainText([/Coq du Nord/, /Volailles du Sud/]);
  await expect(phone.screen).not.toShow('No answer from the server');
});

test('an order rejected while the buyer was on Browse opens as rejected', async ({ open, farmer, buyer }) => {
  const order = await buyer.order(await farmer.offer(), 1000);
  const phone = await open(buyer, `/order/${order.id}`);
  await expect(phone.screen).toShow('Under review');
  await phone.back();
  await ok(farmer.act(order, 'reject', { reason: 'The road is flooded' }));
  await expect(phone.bell).toHaveAccessibleName('Notifications, 1 unread');

  await phone.page.context().setOffline(true);
  await phone.bell.click();
  await phone.cards.click();
  await expect(phone.screen).toShow('Offline', 'Rejected', 'The road is flooded');
  await expect(phone.screen).not.toShow('Under review');
});

test('a filter chosen offline shows the saved offers that match, after a restart too', async ({
  open,
  farmer,
  buyer,
}) => {
  await farmer.offer();
  await farmer.offer({ region: 'MA-07', totalKg: 777 });
  const phone = await open(buyer);
  await expect(phone.cards).toHaveCount(2);
  await cutApi(phone.page);
  await phone.pick('Region', 'Marrakech-Safi');
  await expect(phone.screen).toShow('Offline');
  await expect(phone.cards).toShow('Marrakech-Safi', '777 kg');

  await phone.page.reload();
  await expect(phone.screen).toShow('Offline');
  await expect(phone.cards).toShow('Marrakech-Safi', '777 kg');
  await phone.pick('Region', 'Fès-Meknès');
  await expect(phone.screen).toShow('This is not saved on your phone');
});

test('a past that was never opened says that it is not saved, and comes with the signal', async ({
  open,
  farmer,
  buyer,
}) => {
  await orderIn('cancelled', farmer, buyer);
  const phone = await open(buyer);
  await phone.calls.idle();
  const restore = await cutApi(phone.page);
  await phone.openTab('My orders', 'Closed');
  await expect(phone.screen).toShow('Offline', 'This is not saved on your phone');
  await expect(phone.screen).not.toShow('Last updated');
  restore();
  await expect(phone.wholeCards).toShow('Cancelled');
});
