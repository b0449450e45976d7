// Limits, blocks, reports and ways back in, as traders meet them.
import { answerOf, newPhone, ok, orderIn, PASSWORD } from '../apps/server/test/support/traders';
import { expect, test } from './support/fixtures';
import { expectInView } from './support/gestures';
import { inspect } from './support/inspection';

test("blocking a farmer ends the buyer's order and hides the offers, until it is lifted", async ({
  open,
  farmer,
  buyer,
}) => {
  const order = await orderIn('pending', farmer, buyer);
  await farmer.offer();
  const phone = await open(buyer);
  await expect(phone.cards).toHaveCount(2);
  await phone.cards.first().click();
  await phone.tap('Block');
  await expect(phone.sheet).toShow('These orders will be cancelled', 'Ferme Atlas · 100 kg · 1,450.00 MAD');
  await phone.tap('Yes, block');
  await expect(phone.screen).toShow('No offers match');
  expect(await farmer.readOrder(order)).toMatchObject({ status: 'cancelled' });

  await phone.openTab('Profile');
  await phone.tap('Blocked traders');
  await expect(phone.screen).toShow('Ferme Atlas');
  await inspect(phone, 'the blocked');
  await phone.tap('Unblock');
  await expect(phone.screen).toShow('You have blocked nobody');
  await phone.back();
  await phone.openTab('Browse');
  await expect(phone.cards).toHaveCount(2);
});

test('a buyer who is blocked reads a plain rejection, and finds no way to order again', async ({
  open,
  farmer,
  buyer,
}) => {
  const order = await orderIn('pending', farmer, buyer);
  const phone = await open(buyer, `/order/${order.id}`);
  await expect(phone.screen).toShow('Under review');
  await ok(farmer.send('PUT', `/me/blocks/${buyer.id}`));
  await expect(phone.screen).toShow('Rejected');
  await expect(phone.screen).not.toShow('Order again', /blocked/i);
  await phone.back();
  await expect(phone.screen).toShow('No offers match');
});

test('a reported account that the operator suspends is signed out, and told whom to ask', async ({
  open,
  market,
  farmer,
  buyer,
}) => {
  const order = await orderIn('pending', farmer, buyer);
  const [farm, truck] = [await open(farmer, `/order/${order.id}`), await open(buyer)];
  await farm.tap('Report', 'Send the report');
  await expectInView(farm, 'Choose a reason', farm.sheet);
  await farm.choose('Insults or harassment');
  await farm.tap('Send the report');
  await expect(farm.screen).toShow('Report sent');
  expect(await market.command('reports')).toContain(buyer.id);

  await market.command('suspend', buyer.id);
  await expect(farm.screen).toShow('Cancelled');
  await truck.enter(buyer.me.identifier);
  await expect(truck.screen).toShow('This account is suspended');
  await expect(truck.button(/Souk desk/)).toBeVisible();
});

test('a new contact phone is offered for signing in', async ({ open, market, buyer }) => {
  const [before, after] = [newPhone(), newPhone()];
  await ok(buyer.send('PATCH', '/me', { phone: before }));
  const phone = await open(buyer);
  await ok(buyer.send('PUT', '/me/identifier', { identifier: before, currentPassword: PASSWORD }));
  await phone.openTab('Profile');
  await phone.tap('Edit profile');
  await phone.fill({ 'Contact phone': after });
  await phone.tap('Save', /^Sign in with 06/);
  await phone.fill({ 'Current password': PASSWORD });
  await phone.tap('Save');
  await expect(phone.screen).toShow('Sign-in changed');
  expect(await answerOf(market.anyone.login(after))).toBe('200');
});

test.describe('at a limit', () => {
  test.use({ ownServer: { OPEN_OFFERS_PER_FARMER: '2' } });

  test('the refusal says what to do in Arabic, and the form keeps what was typed', async ({
    open,
    farmer,
  }) => {
    const [first] = [await farmer.offer(), await farmer.offer()];
    const phone = await open(farmer, `/offer/new?from=${first.id}`, { language: 'ar' });
    const { limits, offerForm, writes } = phone.words;
    await phone.tap(offerForm.post);
    await expectInView(phone, limits.openOffers.replace('{{max}}', '2').split('.')[1]!.trim());
    await expect(phone.screen).toShow(limits.openOffers.replace('{{max}}', '2'));
    await ok(farmer.edit(first, { status: 'closed' }));
    await phone.tap(offerForm.post);
    await expect(phone.screen).toShow(writes.postOffer.done);
  });
});
