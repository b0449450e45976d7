// An error is in view, carries its figure, and goes with its cause.
import { dayFromNow, newEmail, ok } from '../apps/server/test/support/traders';
import { expect, test } from './support/fixtures';
import { expectInView } from './support/gestures';

const TOO_LONG = 'A long note. '.repeat(25);

test('the offer form brings each first error into view, and clears it', async ({ open, farmer }) => {
  const phone = await open(farmer, '/offer/new');
  const date = phone.screen.getByLabel('Available from');
  async function expectSaveToShow(error: string, from = 'Average bird weight') {
    await phone.field(from).scrollIntoViewIfNeeded();
    await phone.tap('Save');
    await expectInView(phone, error);
  }
  await phone.fill({ 'Total quantity': '3000', 'Price per kg': '14.50', 'Note (optional)': TOO_LONG });
  await date.fill(dayFromNow(400));

  await expectSaveToShow('Fill in this field', 'Note (optional)');
  await phone.fill({ 'Average bird weight': '2.2' });
  await expectSaveToShow('Choose a scale type');
  await phone.choose('Farm scale');
  await expectSaveToShow('Choose a date within a year of today');
  await date.fill(dayFromNow(2));
  await expectSaveToShow('Use at most 300 characters');
  await phone.fill({ 'Note (optional)': 'Short' });
  await expect(phone.screen.getByRole('alert')).toHaveCount(0);
});

test("the order form brings a long message's error into view", async ({ open, farmer, buyer }) => {
  const phone = await open(buyer, `/offer/${(await farmer.offer()).id}/order`);
  await phone.fill({ 'Message to the farmer (optional)': TOO_LONG, 'Requested quantity': '500' });
  await phone.screen.getByText('Ferme Atlas').scrollIntoViewIfNeeded();
  await phone.tap('Confirm order');
  await expectInView(phone, 'Use at most 300 characters');
});

test("the reject sheet brings a long reason's error into view", async ({ open, farmer, buyer }) => {
  const order = await buyer.order(await farmer.offer(), 1000);
  const phone = await open(farmer, `/order/${order.id}`);
  await phone.tap('Reject');
  await phone.fill({ 'In your own words (optional)': TOO_LONG });
  await phone.sheet.getByText('Volailles du Sud').scrollIntoViewIfNeeded();
  await phone.tap('Reject order');
  await expectInView(phone, 'Use at most 300 characters', phone.sheet);
});

test("onboarding brings the phone's error into view", async ({ open, market }) => {
  const phone = await open(await market.newcomer());
  await phone.choose('Farmer');
  await phone.pick('Home region', 'Souss-Massa');
  await phone.fill({ 'Contact phone': '12', Name: 'Ferme Atlas' });
  await phone.tap('Start');
  await expectInView(phone, 'Type a Moroccan phone number');
});

test('errors of signing up go with the switch to signing in', async ({ open, buyer }) => {
  const phone = await open(null, '/sign-up');
  const errors = phone.screen.getByRole('alert');
  await phone.submitCredentials(buyer.me.identifier, 'short', 'createAccount');
  await expect(errors).toShow('Use at least 8 characters');
  await phone.tap('I already have an account');
  await expect(errors).toHaveCount(0);

  await phone.tap("I don't have an account yet");
  await phone.submitCredentials(buyer.me.identifier, 'four hens in the yard', 'createAccount');
  await expect(errors).toShow('This phone or e-mail already has an account');
  await phone.tap('I already have an account');
  await expect(errors).toHaveCount(0);

  await phone.tap('Sign in');
  await expect(errors).toShow('Wrong phone, e-mail or password');
  await phone.fill({ Password: 'five' });
  await expect(errors).toHaveCount(0);
});

test('a refusal goes when the other side removes its cause', async ({ open, farmer, buyer }) => {
  const offer = await farmer.offer();
  const phone = await open(farmer, `/offer/${offer.id}/edit`);
  await phone.fill({ 'Price per kg': '16' });
  const order = await buyer.order(offer, 1000);
  await phone.tap('Save');
  await expect(phone.screen.getByRole('alert')).toShow('Answer the pending orders first.');
  await ok(buyer.act(order, 'cancel'));
  await expect(phone.screen).not.toShow('Answer the pending orders first.');
  await expect(phone.field('Price per kg')).toHaveValue('16');
});

test('a total that is too low is told the kilos already sold', async ({ open, farmer, buyer }) => {
  const offer = await farmer.offer();
  await ok(farmer.act(await buyer.order(offer, 1200), 'accept'));
  const phone = await open(farmer, `/offer/${offer.id}/edit`);
  await phone.fill({ 'Total quantity': '1000' });
  await phone.tap('Save');
  await expectInView(phone, 'The total cannot be less than the 1,200 kg already sold');
});

test('too many tries are told the minutes to wait', async ({ open }) => {
  const phone = await open(null, '/sign-in');
  await phone.page.route('**/api/auth/login', (route) =>
    route.fulfill({
      status: 429,
      headers: { 'Retry-After': '200' },
      json: { code: 'rate_limited', message: 'Too many tries' },
    }),
  );
  await phone.submitCredentials(newEmail(), 'four hens in the yard', 'signIn');
  await expectInView(phone, 'Wait 4 minutes.');
});

test("a closed offer's form cannot be edited", async ({ open, farmer }) => {
  const offer = await farmer.offer();
  await ok(farmer.edit(offer, { status: 'closed' }));
  const phone = await open(farmer, `/offer/${offer.id}/edit`);
  await expect(phone.field('Price per kg')).toHaveValue('14.50');
  for (const field of await phone.screen.locator('input, textarea').all())
    await expect(field).not.toBeEditable();
  await expect(phone.button('Save')).toHaveCount(0);
  await expectInView(phone, 'This offer is closed');
});

test('the weight filter takes 0 and 10 as open ends', async ({ open, farmer, buyer }) => {
  await farmer.offer({ avgWeightKg: '1.50', pricePerKgMad: '13.00' });
  await farmer.offer({ avgWeightKg: '2.80', pricePerKgMad: '16.00' });
  const phone = await open(buyer);
  for (const [From, To, price] of [
    ['0', '2', '13.00 MAD/kg'],
    ['2', '10', '16.00 MAD/kg'],
  ] as const) {
    await phone.tap(/^Weight/);
    await phone.fill({ From, To });
    await phone.tap('Show offers');
    await expect(phone.sheet).toHaveCount(0);
    await expect(phone.cards).toShow(price);
  }
});

test('Arabic digits typed in groups keep their order', async ({ open, buyer }) => {
  const phone = await open(buyer, '/edit-profile', { language: 'ar' });
  const field = phone.field(phone.words.profile.phone);
  await field.clear();
  await field.pressSequentially('٠٦ ١٢ ٣٤ ٥٦ ٧٨');
  // Only Western digits in a left-to-right box are drawn in the order typed.
  await expect(field).toHaveValue('06 12 34 56 78');
  await expect(field).toHaveCSS('direction', 'ltr');
});

test("the quantity's error goes when another field removes its cause", async ({ open, farmer }) => {
  const phone = await open(farmer, '/offer/new');
  await phone.fill({ 'Total quantity': '40' });
  await phone.tap('Save');
  await expect(phone.screen).toShow('The quantity is in kg, from 50');
  await phone.choose('birds');
  await expect(phone.screen).toShow('Fill in the bird weight first');
  await phone.fill({ 'Average bird weight': '2.2' });
  await expect(phone.screen).toShow('88 kg ≈ 40 birds');
  await expect(phone.screen).not.toShow('Fill in the bird weight first');
});
