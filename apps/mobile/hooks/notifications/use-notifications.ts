import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { useOnline } from '@/context/connectivity';
import { api } from '@/lib/api';
import { catchUpAfterWrite } from '@/lib/copy/catch-up';
import { isVisible, onVisibilityChange } from '@/lib/device/visibility';
import { screenOf, type Tap } from '@/lib/push/tap';
import { useView } from '../copy/use-view';

export function useUnreadCount(): number {
  return useView((view) => view.unread);
}

function markRead(path: string, body?: { orderId: string }): Promise<void> {
  return api.send('POST', path, { body }).then(catchUpAfterWrite);
}

/** It stays unread, which the inbox shows. */
const ifMarkingFails = (): void => undefined;

export function openNotification(tap: Tap): void {
  // An order's screen marks its own.
  if (tap.orderId === null) markRead(`/notifications/${tap.id}/read`).catch(ifMarkingFails);
  router.navigate(screenOf(tap));
}

/** Having an order on screen is reading what the inbox says of it. */
export function useMarkReadWhileShown(orderId: string): void {
  const unreadNews = useView(({ notifications, unread }) => {
    const held = notifications.filter(({ read }) => !read);
    return held.find((row) => row.orderId === orderId)?.id ?? (unread > held.length && 'further down');
  });
  const visible = useSyncExternalStore(onVisibilityChange, isVisible);
  const shown = [useIsFocused(), useOnline(), visible].every(Boolean);
  useEffect(() => {
    if (unreadNews && shown) markRead('/notifications/read', { orderId }).catch(ifMarkingFails);
  }, [unreadNews, shown, orderId]);
}
