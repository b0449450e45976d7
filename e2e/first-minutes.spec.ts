// From the first page to the market, for someone who reads with effort.
import { newPhone } from '../apps/server/test/support/traders';
import { CATALOGUES } from './support/catalogues';
import { expect, test } from './support/fixtures';

test('sign-up asks for a number on the pad, shows the password and says what to do', async ({ open }) => {
  const phone = await open(null, '/sign-up');
  await expect(phone.field('Phone number')).toHaveAttribute('type', 'tel');
  await phone.tap('Use an e-mail instead');
  await expect(phone.field('E-mail')).toHaveAttribute('type', 'email');
  await phone.tap('Use a phone number instead');

  await phone.submitCredentials(newPhone(), 'hens', 'createAccount');
  await expect(phone.field('Password')).toHaveJSProperty('type', 'text');
  await expect(phone.screen.getByRole('alert')).toShow('Use at least 8 characters');
  await phone.submitCredentials(newPhone(), '12345678', 'createAccount');
  await expect(phone.screen.getByRole('alert')).toShow('Join two or three words');
});

test('onboarding switches language and keeps what was typed', async ({ open, market }) => {
  const phone = await open(await market.newcomer());
  await phone.fill({ Name: 'Amina', 'Contact phone': '0611223344' });
  await phone.choose('Wholesaler');
  await phone.pick('Home region', 'Souss-Massa');
  await phone.choose('العربية');
  const { browse, onboarding, profile, writes } = CATALOGUES.ar;
  await expect(phone.field(profile.name)).toHaveValue('Amina');
  await phone.tap(onboarding.finish);
  await expect(phone.title).toHaveText(browse.title);
  await expect(phone.screen).not.toShow(writes.editProfile.done);
});

for (const [theme, scheme] of [
  ['dark', 'dark'],
  ['light', 'normal'],
] as const) {
  test(`the first page is ${theme} before the app has arrived`, async ({ open }) => {
    const { page } = await open(null, '/', {
      theme,
      prepare: (context) => context.route('**/*.js', (route) => route.abort()),
    });
    await expect(page.getByRole('progressbar')).toBeVisible();
    await expect(page.locator('html')).toHaveCSS('color-scheme', scheme);
  });
}
