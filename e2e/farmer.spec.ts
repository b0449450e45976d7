import { ok } from '../apps/server/test/support/traders';
import { expect, test } from './support/fixtures';

test('Post again takes 3 taps, and the form reads what is typed', async ({ open, farmer }) => {
  await farmer.offer({ note: 'Vaccinated' });
  const phone = await open(farmer);
  await phone.cards.click();
  await phone.tap('Post again');
  await expect(phone.field('Note (optional)')).toHaveValue('Vaccinated');
  await expect(phone.screen).toShow('3,000 kg ≈ 1,364 birds');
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
  await expect(phone.cards.first()).toShow('1.9 kg', '3,000 kg left', '8.50 MAD/kg');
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
  await phone.tap('Back', 'Update');
  await expect(phone.sheet).toShow('1 pending order', 'Volailles du Sud · 1,000 kg · 14,500.00 MAD');
  await phone.tap('Answer them first');
  await phone.cards.click();
  await phone.tap('Reject');
  await phone.choose('The price has changed');
  await phone.tap('Reject order', 'See the offer', 'Update');
  expect(await buyer.readOrder(order)).toMatchObject({ rejectCode: 'price_moved' });
  await phone.fill({ 'Price per kg': '15,25' });
  await phone.tap('Save');
  await expect(phone.screen).toShow('15.25 MAD');

  await phone.tap('Update');
  await phone.fill({ Remaining: '1000' });
  await expect(phone.sheet).toShow('≈ 455 birds');
  await phone.tap('Save');
  await expect(phone.screen).toShow('Remaining 1,000 kg');
  await phone.tap('Update');
  await phone.fill({ Remaining: '10' });
  await phone.tap('Close the offer instead', 'Close offer');
  await expect(phone.screen).toShow('Closed');
});

test('an order that no longer fits is marked in the list', async ({ open, farmer, buyer, rival }) => {
  const offer = await farmer.offer();
  await buyer.order(offer, 2000);
  await ok(farmer.act(await rival.order(offer, 2500), 'accept'));
  const phone = await open(farmer);
  await expect(phone.wholeCards).toShow('500 kg left', '2,000 kg asked for');
  await phone.openTab('Orders');
  await expect(phone.cards).toShow('Volailles du Sud', 'Only 500 kg left');
});
