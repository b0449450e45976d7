import { DEFAULT_PAGE_SIZE } from '@poultry-market/domain';
import { useEffect, useState } from 'react';
import { useOnline } from '@/context/connectivity';
import { isVisible, onForeground } from '@/lib/device/visibility';
import { feedPushGateway, installToken, pushGateway } from '@/lib/push';
import { checkWhileClosed } from '@/lib/push/background';
import { showBanner } from '@/lib/push/banner';
import { notifier } from '@/lib/push/notifier';
import { askPermissionOnce, onPermissionAnswered } from '@/lib/push/permission';
import { logFailure, prepareToRing } from '@/lib/push/ringing';
import { currentSession } from '@/lib/session/store';
import { openNotification } from './use-notifications';
import { useSessionId } from '../account/use-session-id';
import { useView } from '../copy/use-view';

/** Mount once, while a user who has a role is signed in. */
export function usePush(): void {
  const sessionId = useSessionId();
  const online = useOnline();
  const newest = useView(({ counts, notifications }) => counts && notifications.slice(0, DEFAULT_PAGE_SIZE));

  useEffect(() => {
    if (!sessionId) return;
    prepareToRing().then(askPermissionOnce).catch(logFailure);
    checkWhileClosed(true).catch(logFailure);
    const subscriptions = [
      notifier.onTap(openNotification),
      pushGateway.onReceive(({ id }) => isVisible() && showBanner(id)),
    ];

    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      showBanner(null);
      // They name people and sums, which the phone's next user must not see.
      if (currentSession()?.id !== sessionId) notifier.dismissAll().catch(logFailure);
      if (!currentSession()) checkWhileClosed(false).catch(logFailure);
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
