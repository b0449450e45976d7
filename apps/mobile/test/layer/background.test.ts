import { launch, launchLive } from '../support/launch';
import { holdNextReply, link } from '../support/link';
import { newMarket, PASSWORD } from '../support/market';
import { BackgroundTaskResult } from '../support/native/expo-background-task';
import { phone, runBackgroundTasks } from '../support/phone';

const { Success, Failed } = BackgroundTaskResult;
const rung = () => phone.notifications.tray.map(({ content }) => content.title);
const push = () => require('@/lib/push') as typeof import('@/lib/push');

/** The system starts the app's code anew, for the task alone. */
function wake() {
  const app = launch();
  require('@/lib/push/background');
  link.sent = [];
  return app;
}

/** A farmer who has used the app, and closed it with one notification unread. */
async function closedApp() {
  const market = await newMarket();
  await market.buyer.order(await market.farmer.postOffer());
  const app = await launchLive(market.farmer);
  push().feedPushGateway(app.view().notifications);
  phone.notifications.permission = 'granted';
  phone.appState = 'background';
  return { ...market, app: wake() };
}

it('costs one small request when nothing is new', async () => {
  await closedApp();
  expect(await runBackgroundTasks()).toEqual([Success]);
  expect(link.sent).toMatchObject([{ route: 'POST /auth/news', answer: '{"items":[]}' }]);
  expect(rung()).toEqual([]);
});

it('rings each event once, and the open app does not ring it again', async () => {
  const { buyer, offer } = await closedApp();
  await buyer.act(await buyer.order(offer), 'cancel');
  await Promise.all([runBackgroundTasks(), runBackgroundTasks()]);
  expect(rung()).toEqual(['New order', 'Order cancelled']);

  const app = await launchLive();
  require('@/lib/push/background');
  expect(app.view().notifications).toHaveLength(3);
  push().feedPushGateway(app.view().notifications);
  await runBackgroundTasks();
  expect(rung()).toHaveLength(2);
});

it('rings with an expired access token, and renews none', async () => {
  const { app, buyer, offer } = await closedApp();
  const expired = { ...app.currentSession()!, accessToken: 'expired', renewAt: 0 };
  app.saveSession(expired);
  await buyer.order(offer);
  await runBackgroundTasks();
  expect(rung()).toEqual(['New order']);
  expect(link.sent).toHaveLength(1);
  expect(app.currentSession()).toEqual(expired);
});

it('cannot end the session with a token that the app has replaced meanwhile', async () => {
  const { app } = await closedApp();
  link.interceptors.set('POST /auth/news', async (_request, pass) => {
    for (let refreshes = 0; refreshes < 2; refreshes++) {
      app.saveSession({ ...app.currentSession()!, renewAt: 0 });
      await app.api.get('/me');
    }
    return pass();
  });
  expect(await runBackgroundTasks()).toEqual([Failed]);
  expect(await app.api.get('/me')).toMatchObject({ role: 'farmer' });
});

it('fails quietly offline, and rings with the next signal', async () => {
  const { buyer, offer } = await closedApp();
  await buyer.order(offer);
  link.up = false;
  expect(await runBackgroundTasks()).toEqual([Failed]);
  link.up = true;
  wake();
  await runBackgroundTasks();
  expect(rung()).toEqual(['New order']);
});

it('asks nothing when signed out, and hears nothing once the session was ended elsewhere', async () => {
  const { app, farmer, buyer, offer } = await closedApp();
  await buyer.order(offer);
  await farmer.call('PUT', '/me/password', { currentPassword: PASSWORD, newPassword: 'four hens at dusk' });
  expect(await runBackgroundTasks()).toEqual([Failed]);

  app.saveSession(null);
  wake();
  expect(await runBackgroundTasks()).toEqual([Success]);
  expect([link.sent, rung()]).toEqual([[], []]);
});

it("does not ring a previous user's news for the next", async () => {
  const { app, buyer, offer } = await closedApp();
  await buyer.order(offer);
  const reply = holdNextReply('POST /auth/news');
  const running = runBackgroundTasks();
  await reply.answered;
  await app.signOut();
  await app.signIn(buyer.credentials);
  push().feedPushGateway([]);
  reply.release();
  await running;
  expect(rung()).toEqual([]);
});
