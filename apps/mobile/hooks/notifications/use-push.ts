import { DEFAULT_PAGE_SIZE } from '@poultry-market/domain';
import { useEffect, useState } from 'react';
import { useOnline } from '@/context/connectivity';
import { i18n } from '@/lib/i18n';
import { notificationText } from '@/lib/i18n/notification-text';
import { feedPushGateway, installToken, pushGateway } from '@/lib/push';
import { notifier } from '@/lib/push/notifier';
import { askPermissionOnce, onPermissionAnswered } from '@/lib/push/permission';
import { currentSession } from '@/lib/session/store';
import { onForeground } from '@/lib/device/visibility';
import { openNotification } from './use-notifications';
import { useSessionId } from '../account/use-session-id';
import { useView } from '../copy/use-view';

/** The inbox holds every event, so a notification that fails is no reason to trouble the user. */
function logFailure(error: unknown): void {
  console.warn('A notification call failed', error);
}

/** Mount once, while a user who has a role is signed in. */
export function usePush(): void {
  const sessionId = useSessionId();
  const online = useOnline();
  const newest = useView(({ counts, notifications }) => counts && notifications.slice(0, DEFAULT_PAGE_SIZE));

  useEffect(() => {
    if (!sessionId) return;
    const sessionEnded = (): boolean => currentSession()?.id !== sessionId;
    const prepared = notifier.prepare(i18n.t('notifications.title'));
    prepared.then(askPermissionOnce).catch(logFailure);

    const stopTaps = notifier.onTap(openNotification);
    const stopReceiving = pushGateway.onReceive((notification) => {
      const { id, orderId, offerId } = notification;
      prepared
        .then(pushGateway.permissionState)
        .then((state) =>
          state === 'granted' && !sessionEnded()
            ? notifier.show(notificationText(notification), { id, orderId, offerId })
            : undefined,
        )
        .catch(logFailure);
    });

    return () => {
      stopTaps();
      stopReceiving();
      // They name people and sums, which the phone's next user must not see.
      if (sessionEnded()) notifier.dismissAll().catch(logFailure);
    };
  }, [sessionId]);

  useEffect(() => {
    if (newest) feedPushGateway(newest);
  }, [newest]);

  useEffect(() => {
    // Tried again at the next reconnection or start.
    if (sessionId && online) pushGateway.register(installToken()).catch(() => undefined);
  }, [sessionId, online]);
}

export interface NotificationPermission {
  readonly denied: boolean;
  readonly canOpenSettings: boolean;
  openSettings(): void;
}

export function useNotificationPermission(): NotificationPermission {
  const [denied, setDenied] = useState(false);

  useEffect(() => {
    const check = (): void => {
      pushGateway.permissionState().then((state) => setDenied(state === 'denied'), logFailure);
    };
    check();
    // Coming back from the settings is a return to the foreground.
    const subscriptions = [onForeground(check), onPermissionAnswered(check)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, []);

  return {
    denied,
    canOpenSettings: notifier.openSettings !== undefined,
    openSettings: () => void notifier.openSettings?.().catch(logFailure),
  };
}
