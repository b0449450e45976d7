// Makes a system notification of each of the gateway's events, whether or not a screen is open.
import type { Notification } from '@poultry-market/domain';
import { i18n } from '../i18n';
import { notificationText } from '../i18n/notification-text';
import { currentSession } from '../session/store';
import { pushGateway } from './index';
import { notifier } from './notifier';

/** The inbox holds every event, so a notification that fails is no reason to trouble the user. */
export function logFailure(error: unknown): void {
  console.warn('A notification call failed', error);
}

export function prepareToRing(): Promise<void> {
  return notifier.prepare(i18n.t('notifications.title'));
}

async function ring(notification: Notification, sessionId: string | undefined): Promise<void> {
  const { id, orderId, offerId } = notification;
  if ((await pushGateway.permissionState()) !== 'granted') return;
  await prepareToRing();
  if (currentSession()?.id === sessionId)
    await notifier.show(notificationText(notification), { id, orderId, offerId });
}

let queue = Promise.resolve();

pushGateway.onReceive((notification) => {
  const sessionId = currentSession()?.id;
  queue = queue.then(() => ring(notification, sessionId)).catch(logFailure);
});

export function allRung(): Promise<void> {
  return queue;
}
