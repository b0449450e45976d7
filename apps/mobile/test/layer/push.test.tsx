import type { InboxPage } from '@poultry-market/domain';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { router } from 'expo-router';
import { type PropsWithChildren, useEffect } from 'react';
import { Platform } from 'react-native';
import { AccountQueryProvider } from '@/context/query';
import { SessionProvider } from '@/context/session';
import { useUnreadCount } from '@/hooks/notifications/use-notifications';
import { useNotificationPermission, usePush } from '@/hooks/notifications/use-push';
import { startLiveUpdates } from '@/lib/live';
import { readAccountValue } from '@/lib/storage/preferences';
import { sendWrite } from '@/lib/writes';
import { sessionActions } from '@/lib/session/actions';
import { link, sentTo } from '../support/link';
import { newMarket, newTrader, type Trader } from '../support/market';
import { phone, setAppState, tapNotification } from '../support/phone';
import '../support/rendering';

jest.mock('expo-router', () => ({ router: {} }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(async () => undefined) }));

const Providers = ({ children }: PropsWithChildren) => (
  <SessionProvider>
    <AccountQueryProvider>{children}</AccountQueryProvider>
  </SessionProvider>
);

async function openApp() {
  const navigate = (router.navigate = jest.fn());
  const streamsBefore = sentTo('GET /events').length;
  const app = renderHook(
    () => {
      useEffect(startLiveUpdates, []);
      usePush();
      return { permission: useNotificationPermission(), unread: useUnreadCount() };
    },
    { wrapper: Providers },
  );
  await waitFor(() => expect(sentTo('GET /events').length).toBeGreaterThan(streamsBefore));
  await waitFor(() => expect(readAccountValue('push.seen')).not.toBeNull());
  return { ...app, navigate };
}

async function signInAndOpen(trader: Trader) {
  await sessionActions.signIn(trader.credentials);
  return openApp();
}

const tray = () => phone.notifications.tray;

it('asks once, after making the channel that Android needs', async () => {
  phone.notifications.userAllows = false;
  (await signInAndOpen(await newTrader('farmer'))).unmount();
  await openApp();
  expect(phone.notifications.calls).toEqual(
    Platform.OS === 'android' ? ['channel', 'prompt', 'channel'] : ['prompt'],
  );
});

it('registers one token for the install, once for each session', async () => {
  const farmer = await newTrader('farmer');
  const first = await signInAndOpen(farmer);
  await waitFor(() => expect(readAccountValue('push.registered')).not.toBeNull());
  first.unmount();
  (await openApp()).unmount();
  await sessionActions.signOut();
  await signInAndOpen(farmer);

  const bodies = sentTo('PUT /me/device-token').map((request) => JSON.parse(request.body!));
  expect(bodies).toEqual([{ token: expect.any(String), platform: Platform.OS }, bodies[0]]);
});

it('rings once for a new event and never for an old one, and a tap opens its order', async () => {
  const { farmer, buyer, offer } = await newMarket();
  await buyer.order(await farmer.postOffer(), 70);
  const app = await signInAndOpen(farmer);
  await waitFor(() => expect(app.result.current.unread).toBe(1));

  const order = await buyer.order(offer);
  await waitFor(() => expect(tray()).toHaveLength(1));
  expect(tray()[0].content.body).toContain('14,500.00');
  expect(tray()[0].trigger).toEqual(Platform.OS === 'android' ? { channelId: 'orders' } : null);

  act(() => tapNotification(tray()[0]));
  expect(app.navigate.mock.calls).toEqual([[`/order/${order.id}`]]);

  app.unmount();
  await buyer.call('POST', `/orders/${order.id}/cancel`);
  const restarted = await openApp();
  await waitFor(() => expect(restarted.result.current.unread).toBe(3));
  await waitFor(() => expect(tray()).toHaveLength(2));
  expect(restarted.navigate).not.toHaveBeenCalled();
});

it('opens the order whose notification started the app', async () => {
  const { farmer, buyer, offer } = await newMarket();
  const order = await buyer.order(offer);
  const [event] = (await farmer.call<InboxPage>('GET', '/notifications')).items;
  tapNotification({ identifier: event.id, content: { data: { orderId: order.id } } });

  const app = await signInAndOpen(farmer);
  expect(app.navigate.mock.calls).toEqual([[`/order/${order.id}`]]);
});

it('keeps the inbox working when refused, offers the settings, and notices a change made there', async () => {
  const { farmer, buyer, offer } = await newMarket();
  phone.notifications.userAllows = false;
  const { result } = await signInAndOpen(farmer);
  await waitFor(() =>
    expect(result.current.permission).toMatchObject({ denied: true, canOpenSettings: true }),
  );

  await buyer.order(offer);
  await waitFor(() => expect(result.current.unread).toBe(1));
  await act(() => sendWrite('markAllRead', '', undefined));
  await waitFor(() => expect(result.current.unread).toBe(0));
  expect(tray()).toEqual([]);

  result.current.permission.openSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
  act(() => setAppState('background'));
  phone.notifications.permission = 'granted';
  act(() => setAppState('active'));
  await waitFor(() => expect(result.current.permission.denied).toBe(false));
});

it("takes the user's notifications off the phone at sign-out, and stops checking for more", async () => {
  const { farmer, buyer, offer } = await newMarket();
  await signInAndOpen(farmer);
  await buyer.order(offer);
  await waitFor(() => expect(tray()).toHaveLength(1));

  expect([...phone.tasks.scheduled.values()]).toEqual([{ minimumInterval: 15 }]);

  link.up = false;
  await act(sessionActions.signOut);
  expect(phone.tasks.scheduled.size).toBe(0);
  await waitFor(() => expect(tray()).toEqual([]));
});
