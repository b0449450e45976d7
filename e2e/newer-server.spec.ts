import { expect, test } from './support/fixtures';

test.use({ ownServer: { MIN_APP_VERSION: '9.0.0' } });

test('a server that needs a newer app says so, signed in or not', async ({ open, farmer }) => {
  const [signedIn, signedOut] = await Promise.all([open(farmer), open(null)]);
  await expect(signedIn.screen).toShow('Update the app');
  await signedOut.enter(farmer.me.identifier);
  await expect(signedOut.screen).toShow('Update the app');
});
