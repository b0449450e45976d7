import { newPhone, ok, PASSWORD, UNKNOWN_ID } from '../apps/server/test/support/traders';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspection';
import type { Phone } from './support/phone';

const addressIn = (shared: string) => shared.split('\n').at(-1)!;

/** The app itself comes only when the answer is called. */
async function visitSlowly({ page }: Phone, address: string) {
  let sendApp!: () => void;
  const appSent = new Promise<void>((resolve) => (sendApp = resolve));
  await page.context().route('**/_expo/**/*.js', (route) => appSent.then(() => route.fallback()));
  await page.goto(address, { waitUntil: 'commit' });
  return sendApp;
}

test('a stranger reads Welcome, and taps it, before the app has come', async ({ open, buyer }) => {
  const phone = await open(null, '/icon-192.png');
  const sendApp = await visitSlowly(phone, '/');
  await phone.expectWelcome();
  await phone.screen.getByRole('link', { name: 'Sign in' }).click();
  sendApp();
  await phone.submitCredentials(buyer.me.identifier, PASSWORD, 'signIn');
  await expect(phone.title).toHaveText('Browse offers');
});

test('someone who is signed in is shown no Welcome meanwhile', async ({ open, buyer }) => {
  const phone = await open(buyer, '/icon-192.png');
  const sendApp = await visitSlowly(phone, '/');
  await expect(phone.page.getByRole('progressbar')).toBeVisible();
  await expect(phone.screen).toHaveCount(0);
  sendApp();
  await expect(phone.title).toHaveText('Browse offers');
});

test('a link to an order holds through sign-in, reload and Back', async ({ open, farmer, buyer }) => {
  const order = await buyer.order(await farmer.offer(), 1000);
  const phone = await open(null, `/order/${order.id}`);
  await phone.enter(farmer.me.identifier);
  await expect(phone.button('Accept')).toBeVisible();
  await phone.page.reload();
  await phone.tap('See the offer');
  await expect(phone.title).toHaveText('Offer');
  await phone.page.goBack();
  await expect(phone.title).toHaveText('Order');
  await phone.back();
  await expect(phone.title).toHaveText('My offers');

  await phone.page.goto(`/order/${UNKNOWN_ID}`);
  await expect(phone.screen).toShow('This order was not found');
  await phone.tap('Go to the home screen');
  await expect(phone.title).toHaveText('My offers');
});

test('a link to an offer holds through sign-in and onboarding', async ({ open, farmer, market }) => {
  const phone = await open(null, `/offer/${(await farmer.offer()).id}`);
  await phone.enter((await market.newcomer()).me.identifier);
  await phone.fill({ Name: 'Hassan', 'Contact phone': '+212 6 12 34 56 78' });
  await phone.choose('Wholesaler');
  await phone.pick('Home region', 'Souss-Massa');
  await phone.tap('Start');
  await expect(phone.button('Order')).toBeEnabled();
  await phone.back();
  await expect(phone.title).toHaveText('Browse offers');
});

test('a stranger goes from a shared offer to an order, and reads the price before the app has come', async ({
  open,
  farmer,
}) => {
  const offer = await farmer.offer({ label: 'House 2', note: 'Second gate' });
  const address = addressIn(await (await open(farmer, `/offer/${offer.id}`)).share());
  const phone = await open(null, '/icon-192.png');
  const sendApp = await visitSlowly(phone, address);
  await expect(phone.screen).toShow(
    '14.50 MAD/kg',
    '3,000 kg',
    '2.2 kg',
    'Souss-Massa',
    'Public weighbridge',
  );
  await expect(phone.screen).not.toShow('Ferme Atlas', 'House 2', 'Second gate');
  await phone.screen.getByRole('link', { name: 'Create an account to order' }).click();
  await expect(phone.page.getByRole('progressbar')).toBeVisible();
  sendApp();

  await phone.submitCredentials(newPhone(), PASSWORD, 'createAccount');
  await expect(phone.title).toHaveText('About you');
  await phone.page.reload();
  await phone.fill({ Name: 'Hassan' });
  await phone.choose('Wholesaler');
  await phone.pick('Home region', 'Souss-Massa');
  await phone.tap('Start');
  await expect(phone.screen).toShow('House 2', 'Ferme Atlas');
  await phone.order('1000');
  await expect(phone.cards).toShow('14,500.00 MAD');
});

test('once the app has come it still shows the offer, and no terms of one that has closed', async ({
  open,
  farmer,
}) => {
  const offer = await farmer.offer();
  const phone = await open(null, `/offer/${offer.id}`, { language: 'ar' });
  await expect(phone.button(phone.words.link.signUp)).toBeVisible();
  await expect(phone.screen).toShow('14,50');
  await inspect(phone, "an offer's link");

  await ok(farmer.edit(offer, { status: 'closed' }));
  await phone.page.goto(`/offer/${offer.id}`);
  await phone.expectWelcome();
  await expect(phone.screen).not.toShow('14,50');
});

test("a farmer who opens another's link is told who can order", async ({ open, market, farmer }) => {
  const offer = await farmer.offer();
  const phone = await open(await market.farmer(), `/offer/${offer.id}`);
  await expect(phone.screen).toShow('Ordering is for wholesalers', '14.50 MAD/kg');
  await ok(farmer.edit(offer, { status: 'paused' }));
  await phone.page.reload();
  await expect(phone.screen).toShow('This offer is no longer available');

  const own = await open(farmer, `/offer/${offer.id}`);
  await expect(own.button('Update')).toBeVisible();
  await expect(own.button('Share')).toHaveCount(0);
});

test("a buyer's reminder opens for the farmer, and for nobody else", async ({
  open,
  farmer,
  buyer,
  rival,
}) => {
  const order = await buyer.order(await farmer.offer(), 1000);
  const address = addressIn(await (await open(buyer, `/order/${order.id}`)).share('Remind the farmer'));
  await expect((await open(farmer, address)).button('Accept')).toBeVisible();
  await expect((await open(rival, address)).screen).toShow('This order was not found');
});
