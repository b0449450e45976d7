import { ok } from '../apps/server/test/support/traders';
import { expect, test } from './support/fixtures';

test('Post again takes 3 taps, and the form reads what is typed', async ({ open, farmer }) => {
  await farmer.offer({ note: 'Vaccinated' });
  await expect
    .poll(() => farmer.read('/offers/groups'))
    .toMatchObject({ items: [{ offers: 1, remainingKg: 3000 }] });
  const phone = await open(farmer);
  await phone.cards.click();
  await phone.tap('Post again');
  await expect(phone.field('Note (optional)')).toHaveValue('Vaccinated');
  await expect(phone.screen).toShow(
    '3,000 kg ≈ 1,364 birds',
    'Asking prices today in Souss-Massa',
    /\d offers? · /,
  );
  await phone.tap('Save');
  await expect(phone.cards).toHaveCount(2);
  expect(await phone.taps()).toBe(3);

  await phone.tap('New offer');
  await phone.fill({ 'Average bird weight': '2200', 'Total quantity': '3.000', 'Price per kg': '1450' });
  await phone.choose('Farm scale');
  await phone.tap('Save');
  await expect(phone.field('Average bird weight')).toHaveAccessibleDescription(/is in kg/);
  await expect(phone.field('Price per kg')).toHaveAccessibleDescription(/dirhams per kg/);
  await expect(phone.field('Price per kg')).toHaveAttribute('inputmode', 'decimal');
  await phone.tap('Back', 'Keep editing');
  await phone.fill({ 'Average bird weight': '1,9', 'Price per kg': '8,5' });
  await phone.tap('Save');
  await expect(phone.cards.first()).toShow('1.9 kg', 'Remaining 3,000 kg', '8.50 MAD/kg');
});

test('pending orders lock the price and the stock until they are answered', async ({
  open,
  farmer,
  buyer,
}) => {
  const offer = await farmer.offer();
  const order = await buyer.order(offer, 1000);
  const phone = await open(farmer, `/offer/${offer.id}`);
  await phone.tap('Close');
  await expect(phone.sheet).toShow('1 pending order will be rejected');
  await phone.tap('Not now', 'Edit');
  await expect(phone.field('Price per kg')).not.toBeEditable();
  await expect(phone.field('Note (optional)')).toBeEditable();
  await phone.tap('Back', 'Change price');
  await expect(phone.sheet).toShow('Answer the pending orders first');
  await phone.tap('See pending orders');
  await phone.cards.click();
  await phone.tap('Reject');
  await phone.choose('The price has changed');
  await phone.tap('Reject order', 'See the offer', 'Change price');
  expect(await buyer.readOrder(order)).toMatchObject({ rejectCode: 'price_moved' });
  await phone.fill({ 'Price per kg': '15,25' });
  await phone.tap('Save');
  await expect(phone.screen).toShow('15.25 MAD');

  await phone.tap('Correct remaining kg');
  await phone.fill({ Remaining: '1000' });
  await expect(phone.sheet).toShow('1,000 kg ≈ 455 birds');
  await phone.tap('Save');
  await expect(phone.screen).toShow('Still free 1,000 kg');
  await phone.tap('Correct remaining kg');
  await phone.fill({ Remaining: '10' });
  await phone.tap('Close the offer instead', 'Close offer');
  await expect(phone.screen).toShow('Closed');
});

test('an order that no longer fits is marked in the list', async ({ open, farmer, buyer, rival }) => {
  const offer = await farmer.offer();
  await buyer.order(offer, 2000);
  await ok(farmer.act(await rival.order(offer, 2500), 'accept'));
  const phone = await open(farmer);
  await expect(phone.cards).toShow('Sold 2,500 kg', 'Asked for 2,000 kg', 'Still free 0 kg');
  await phone.openTab('Orders');
  await expect(phone.cards).toShow('Volailles du Sud', 'Only 500 kg left');
});
