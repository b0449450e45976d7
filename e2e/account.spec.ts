import { answerOf, ok, orderIn, PASSWORD } from '../apps/server/test/support/traders';
import { expect, test } from './support/fixtures';
import { SUPPORT_CONTACT } from './support/market';
import { record } from './support/network';
import { Phone } from './support/phone';

const DAY_MS = 86_400_000;

test('the profile and the password change, and the old password is refused', async ({ open, buyer }) => {
  const phone = await open(buyer, '/profile');
  await phone.tap('Edit profile');
  await phone.fill({ Name: 'Hassan & Fils', 'Contact phone': '٠٦١٢٣٤٥٦٧٨' });
  await phone.pick('Home region', 'Fès-Meknès');
  await phone.tap('Save');
  await expect(phone.screen).toShow('Hassan & Fils', 'Fès-Meknès', '06 12 34 56 78');

  await phone.tap('Change password');
  await phone.fill({ 'Current password': 'not this one', 'New password': 'two trucks tonight' });
  await phone.tap('Save');
  await expect(phone.sheet).toShow('The current password is wrong');
  await phone.fill({ 'Current password': PASSWORD });
  await phone.tap('Save');
  await expect(phone.sheet).toHaveCount(0);
  expect(await answerOf(buyer.get('/me'))).toBe('401 unauthenticated');

  await phone.signOut();
  await phone.enter(buyer.me.identifier);
  await expect(phone.screen).toShow('Wrong phone, e-mail or password');
  await phone.tap('Forgot password?');
  await expect(phone.sheet).toShow(SUPPORT_CONTACT);
  await phone.tap('Dismiss');
  await phone.submitCredentials(buyer.me.identifier, 'two trucks tonight', 'signIn');
  await expect(phone.tab('Browse')).toBeVisible();
});

test('deletion warns of accepted orders, and leaves "Deleted user"', async ({ open, farmer, buyer }) => {
  const deal = await orderIn('accepted', farmer, buyer);
  const phone = await open(farmer, '/profile');
  await phone.tap('Delete account');
  await expect(phone.sheet).toShow('You have 1 accepted order', 'Your offers will close');
  await phone.tap('Delete for good');
  await phone.expectWelcome();
  expect(await phone.stored()).not.toMatch(/Ferme Atlas|Volailles du Sud/);

  const other = await open(buyer, `/order/${deal.id}`);
  await expect(other.screen).toShow('Accepted', 'Deleted user');
  await expect(other.button(/^Call/)).toHaveCount(0);
});

test('the next user of a phone sees nothing of the last', async ({ open, farmer, buyer, rival }) => {
  await orderIn('accepted', farmer, buyer);
  const phone = await open(buyer, '/notifications', { notifications: false });
  await expect(phone.screen).toShow('Notifications are off', 'Order accepted');
  await phone.back();
  await phone.signOut();
  await phone.enter(rival.me.identifier);
  await expect(phone.title).toHaveText('Browse offers');
  await phone.bell.click();
  await expect(phone.screen).toShow('No notifications yet');
  expect(await phone.stored()).not.toContain('Volailles du Sud');
});

for (const screen of ['order', 'inbox', 'profile'] as const) {
  test(`after a sign-out from elsewhere on the ${screen}, the next user starts at home`, async ({
    open,
    farmer,
    buyer,
    rival,
  }) => {
    const deal = await orderIn('accepted', farmer, buyer);
    const paths = { order: `/order/${deal.id}`, inbox: '/notifications', profile: '/profile' };
    const phone = await open(buyer, paths[screen]);
    await phone.calls.idle();
    await ok(
      buyer.send('PUT', '/me/password', { currentPassword: PASSWORD, newPassword: 'two trucks tonight' }),
    );
    await phone.expectWelcome();
    await phone.enter(rival.me.identifier);
    await expect(phone.cards).toShow('2,900 kg left');
    await expect(phone.title).toHaveText('Browse offers');
    expect(await phone.stored()).not.toContain('Volailles du Sud');
  });
}

test('a clock two years fast signs no one out, and time causes one refresh', async ({
  open,
  farmer,
  buyer,
}) => {
  await farmer.offer();
  const phone = await open(null, '/', {
    prepare: (context) => context.clock.setSystemTime(Date.now() + 730 * DAY_MS),
  });
  const refreshes = record(phone.page, 'POST /auth/refresh');
  await phone.enter(buyer.me.identifier);
  await expect(phone.cards).toHaveCount(1);
  expect(refreshes).toHaveLength(0);

  await phone.page.clock.setSystemTime(Date.now() + 731 * DAY_MS);
  await farmer.offer();
  await phone.tap('Refresh');
  await expect(phone.cards).toHaveCount(2);
  expect(refreshes).toHaveLength(1);

  // Only a refused refresh returns to Welcome.
  await ok(
    buyer.send('PUT', '/me/password', { currentPassword: PASSWORD, newPassword: 'two trucks tonight' }),
  );
  await phone.page.reload();
  await phone.expectWelcome();
});

test.describe('with tokens that last seconds', () => {
  test.use({ ownServer: { ACCESS_TOKEN_SECONDS: '4' } });

  test('two tabs outlive their tokens together, and sign out together', async ({ open, buyer, market }) => {
    const first = await open(buyer);
    const second = new Phone(await first.page.context().newPage(), 'en');
    await second.page.goto('/');
    const answers: number[] = [];
    first.page.context().on('response', (response) => {
      if (response.url().endsWith('/auth/refresh')) answers.push(response.status());
    });
    const issuedLater = await market.newcomer();
    await expect.poll(() => answerOf(issuedLater.get('/me'))).toBe('401 unauthenticated');
    await Promise.all([first, second].map((tab) => tab.openTab('My orders')));
    for (const tab of [first, second]) await expect(tab.screen).toShow('No orders here');
    expect(new Set(answers)).toEqual(new Set([200]));
    await first.signOut();
    await second.expectWelcome();
  });
});
