import type { InboxPage, Session } from '@poultry-market/domain';
import { screen, waitFor } from 'expo-router/testing-library';
import { StatusBar } from 'expo-status-bar';
import { reloadSession } from '@/lib/session/store';
import { openStore } from '@/lib/storage/open-store';
import { vault } from '@/lib/storage/vault';
import { sentTo } from '../support/link';
import { newMarket, type Trader } from '../support/market';
import { accountRows, phone } from '../support/phone';
import { openApp, see, words } from '../support/screens';

/** The keys and values are written out, since release 0.1.0 fixed them. */
async function leaveWhatTheReleaseLeft(trader: Trader) {
  const tokens = await trader.call<Session>('POST', '/auth/login', trader.credentials);
  const inbox = await trader.call<InboxPage>('GET', '/notifications');
  const cached = (key: unknown[], data: unknown) => ({
    [`cache.${JSON.stringify(key)}`]: JSON.stringify({ format: 1, key, fetchedAt: Date.now(), data }),
  });
  const account = {
    'browse-filters': '{"region":"MA-02","scale":"farm_scale","sort":"price"}',
    'push.seen': inbox.items.map(({ id }) => id).join(' '),
    'push.registered': 'an-install',
    ...cached(['counts'], { offers: {}, orders: { pending: 7 } }),
    ...cached(['notifications', 'list'], { pages: [inbox], pageParams: [null] }),
  };
  const device = { theme: 'dark', 'install-token': 'an-install', 'notifications.asked': 'yes' };
  for (const [key, value] of Object.entries(account)) openStore('account').write(`a-session.${key}`, value);
  for (const [key, value] of Object.entries(device)) openStore('device').write(`preference.${key}`, value);
  vault.write(JSON.stringify({ ...tokens, renewAt: 0, id: 'a-session' }));
  phone.notifications.permission = 'granted';
}

it('opens what release 0.1.0 left on a phone signed in, with its choices, and rings only what is new', async () => {
  const { farmer, buyer, offer } = await newMarket();
  await farmer.act(await buyer.order(offer), 'accept');
  await leaveWhatTheReleaseLeft(buyer);
  await farmer.act(await buyer.order(offer), 'reject');

  reloadSession();
  openApp();
  await screen.findByRole('button', { name: 'Notifications, 2 unread' });
  await screen.findByRole('button', { name: words('Sort: Cheapest') });
  await see('No offers match');
  expect(sentTo('GET /offers')[0].query).toBe('region=MA-02&scale=farm_scale&sort=price');
  expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('light');

  await waitFor(() =>
    expect(phone.notifications.tray).toMatchObject([{ content: { title: 'Order rejected' } }]),
  );
  expect(sentTo('PUT /me/device-token')).toEqual([]);
  expect(phone.notifications.calls).not.toContain('prompt');
  expect(accountRows().filter(([key]) => key.includes('cache.['))).toEqual([]);
});
