// Whatever has changed since the order form opened is shown as old and new, and asked about.
import { dayFromNow, ok } from '../apps/server/test/support/traders';
import { expect, test } from './support/fixtures';
import { expectInView, reconnect } from './support/gestures';
import { delayCall, loseSignalAt } from './support/weak-link';

const QUANTITY = 'Requested quantity';

for (const [when, typed] of [
  ['empty', []],
  ['being retyped', ['500', '']],
] as const) {
  test(`a price that moves while the quantity is ${when} is asked about`, async ({ open, farmer, buyer }) => {
    const offer = await farmer.offer();
    const phone = await open(buyer, `/offer/${offer.id}/order`);
    await expect(phone.screen).toShow('14.50');
    for (const text of typed) await phone.fill({ [QUANTITY]: text });
    await ok(farmer.edit(offer, { pricePerKgMad: '19.00' }));
    await reconnect(phone);
    await expect(phone.screen).toShow('was 14.50 MAD, now 19.00 MAD');

    await phone.fill({ [QUANTITY]: '1000' });
    await phone.tap('Confirm order');
    await expect(phone.sheet).toShow('Before 14.50 MAD Now 19.00 MAD', 'Ferme Atlas', '19,000.00 MAD');
    expect(await buyer.all('/orders')).toEqual([]);
    await phone.tap('Order on the new terms');
    await expect(phone.cards).toShow('19,000.00 MAD');
  });
}

test('a date that moves while the order is on its way is asked about', async ({ open, farmer, buyer }) => {
  const offer = await farmer.offer();
  const phone = await open(buyer, `/offer/${offer.id}`);
  const arrive = await delayCall(phone.page, 'POST /orders');
  await phone.order('1000');
  const later = dayFromNow(60);
  await ok(farmer.edit(offer, { availableFrom: later }));
  arrive();

  const month = (day: string) => new Date(day).toLocaleString('en', { month: 'short', timeZone: 'UTC' });
  await expect(phone.sheet).toShow(
    new RegExp(`Available from Before .*${month(offer.availableFrom)}.* Now .*${month(later)}`),
  );
  expect(await buyer.all('/orders')).toEqual([]);
  await phone.tap('Order on the new terms');
  await expect(phone.cards).toShow('1,000 kg');
});

test('when price and stock move together, the form says why and still asks', async ({
  open,
  farmer,
  buyer,
}) => {
  const offer = await farmer.offer();
  const phone = await open(buyer, `/offer/${offer.id}`);
  const arrive = await delayCall(phone.page, 'POST /orders');
  await phone.order('2000');
  await ok(farmer.edit(offer, { pricePerKgMad: '19.00', totalKg: 1500 }));
  arrive();

  await expect(phone.screen).toShow('was 14.50 MAD, now 19.00 MAD');
  await expect(phone.sheet).toHaveCount(0);
  await expectInView(phone, 'Only 1,500 kg left');
  await phone.fill({ [QUANTITY]: '1500' });
  await phone.tap('Confirm order', 'Order on the new terms');
  await expect(phone.cards).toShow('1,500 kg', '28,500.00 MAD');
});

test('when the date moves past the pickup, the form says so in view', async ({ open, farmer, buyer }) => {
  const offer = await farmer.offer({ availableFrom: dayFromNow(-1) });
  const phone = await open(buyer, `/offer/${offer.id}/order`);
  const arrive = await delayCall(phone.page, 'POST /orders');
  await phone.tap('1,000 kg', 'Tomorrow night', '02:00', 'Confirm order');
  await ok(farmer.edit(offer, { availableFrom: dayFromNow(60) }));
  arrive();
  await expectInView(phone, 'The birds are not ready by then.');
  await expect(phone.sheet).toHaveCount(0);
});

test('an order that never left remembers the terms that it was typed on', async ({ open, farmer, buyer }) => {
  const offer = await farmer.offer();
  const phone = await open(buyer, `/offer/${offer.id}`);
  const signal = await loseSignalAt(phone.page, 'POST /orders', 'request');
  await phone.order('1000');
  await ok(farmer.edit(offer, { pricePerKgMad: '19.00' }));
  await phone.page.goto('/browse');
  await signal.restore();
  await phone.tap('Open');
  await expect(phone.screen).toShow('was 14.50 MAD, now 19.00 MAD');
  await phone.tap('Confirm order');
  await expect(phone.sheet).toShow('Before 14.50 MAD Now 19.00 MAD');
  expect(await buyer.all('/orders')).toEqual([]);
});

test('an offer that closed under the form is no longer shown as active', async ({ open, farmer, buyer }) => {
  const offer = await farmer.offer();
  const phone = await open(buyer, `/offer/${offer.id}`);
  const arrive = await delayCall(phone.page, 'POST /orders');
  await phone.order('1000');
  await ok(farmer.edit(offer, { status: 'closed' }));
  arrive();
  await expect(phone.screen).toShow('Your order was not sent', 'This offer is no longer available');
  await phone.back();
  await expect(phone.screen).toShow('This offer is no longer available');
});
