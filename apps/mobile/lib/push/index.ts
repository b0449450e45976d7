import type { DeviceTokenInput, Notification } from '@poultry-market/domain';
import { Platform } from 'react-native';
import { api, askAsAnyone } from '../api';
import { createListeners } from '../runtime/listeners';
import { reloadSession } from '../session/store';
import { lastingId, readAccountValue, writeAccountValue } from '../storage/preferences';
import { permissionState } from './permission';
import type { PushGateway } from './types';

export type { PermissionState, PushGateway } from './types';

const REGISTERED = 'push.registered';
const SEEN = 'push.seen';
/** Several times the page that is fed in, so that an id is forgotten only long after it has left that page. */
const MOST_REMEMBERED = 100;

const received = createListeners<Notification>();

/** A random id that stands for this install. No push service knows it. */
export function installToken(): string {
  return lastingId('install-token');
}

/** The local gateway: its events are the inbox's new rows, from the open app's copy or from `checkForNews`. */
export const pushGateway: PushGateway = {
  async register(token) {
    if (readAccountValue(REGISTERED) === token) return;
    const body: DeviceTokenInput = {
      token,
      platform: Platform.select({ android: 'android', ios: 'ios', default: 'web' }),
    };
    await api.send('PUT', '/me/device-token', { body });
    writeAccountValue(REGISTERED, token);
  },
  onReceive: received.add,
  permissionState,
};

/**
 * Takes the inbox's newest rows and passes on, oldest first, the unread ones not met before. The first
 * rows of a session are history and pass silently. Ids decide, so no clock matters.
 */
export function feedPushGateway(newest: readonly Notification[]): void {
  const seen = readAccountValue(SEEN)?.split(' ');
  const unseen = newest.filter(({ id }) => !seen?.includes(id));
  if (seen && unseen.length === 0) return;

  const remembered = [...unseen.map(({ id }) => id), ...(seen ?? [])];
  writeAccountValue(SEEN, remembered.slice(0, MOST_REMEMBERED).join(' '));
  if (seen)
    unseen
      .filter(({ read }) => !read)
      .reverse()
      .forEach(received.notify);
}

/** One request, which renews no token and so cannot end the session. */
export async function checkForNews(): Promise<void> {
  const session = reloadSession();
  if (!session?.user.role) return;
  const body = { refreshToken: session.refreshToken, after: readAccountValue(SEEN)?.split(' ')[0] };
  const { items } = await askAsAnyone<{ items: Notification[] }>({
    method: 'POST',
    path: '/auth/news',
    body,
  });
  if (reloadSession()?.id === session.id) feedPushGateway(items);
}
