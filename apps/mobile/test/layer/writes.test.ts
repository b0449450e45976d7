import type { Order } from '@poultry-market/domain';
import { launch, launchSignedIn } from '../support/launch';
import { interceptOnce, link, sentTo } from '../support/link';
import { newMarket, PASSWORD } from '../support/market';
import { accountRows } from '../support/phone';
import { until } from '../support/time';

function loseSignalAt(route: string, lost: 'request' | 'reply') {
  interceptOnce(route, async (_request, pass) => {
    link.up = false;
    if (lost === 'reply') await pass();
    throw new TypeError('Network request failed');
  });
}

it.each([
  ['reply', 'done', 1],
  ['request', 'unsent', 0],
] as const)('settles a lost %s as %s after a restart, and sends nothing again', async (lost, state, made) => {
  const { buyer, offer } = await newMarket();
  const app = await launchSignedIn(buyer);
  const body = { offerId: offer.id, requestedKg: 700, message: 'عند الفجر' };
  loseSignalAt('POST /orders', lost);
  await Promise.all([1, 2].map(() => app.sendWrite('placeOrder', offer.id, body)));
  expect(app.currentWrites().all).toMatchObject([{ state: 'unknown' }]);

  link.up = true;
  const restarted = launch();
  await until(() => expect(restarted.currentWrites().all).toMatchObject([{ state, body }]));
  expect(sentTo('POST /orders')).toHaveLength(1);
  expect(await buyer.all<Order>('/orders')).toHaveLength(made);
});

it("stores an unanswered password change without the passwords, and not for the phone's next user", async () => {
  const { farmer, buyer } = await newMarket();
  const app = await launchSignedIn(buyer);
  loseSignalAt('PUT /me/password', 'request');
  await app.sendWrite('changePassword', '', { currentPassword: PASSWORD, newPassword: 'four hens at dusk' });
  expect(JSON.stringify(accountRows())).toContain('unsettled-changePassword');
  expect(JSON.stringify(accountRows())).not.toContain('hens');

  await app.signOut();
  link.up = true;
  await app.signIn(farmer.credentials);
  expect(app.currentWrites().all).toEqual([]);
});
