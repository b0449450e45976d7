import { Platform } from 'react-native';
import { phone, subscribe } from '../phone';

export const AndroidImportance = { HIGH: 6 };

export async function getPermissionsAsync() {
  const { permission } = phone.notifications;
  // Android 13 says "denied" before it has asked, and would ask again after one refusal.
  const android = Platform.OS === 'android';
  return {
    status: android && permission === 'undetermined' ? 'denied' : permission,
    granted: permission === 'granted',
    canAskAgain: android || permission !== 'denied',
  };
}

export async function requestPermissionsAsync() {
  phone.notifications.calls.push('prompt');
  phone.notifications.permission = phone.notifications.userAllows ? 'granted' : 'denied';
  return getPermissionsAsync();
}

export async function setNotificationChannelAsync(id: string, channel: { name: string }) {
  phone.notifications.calls.push('channel');
  phone.notifications.channels.set(id, channel);
}

export function setNotificationHandler(handler: {
  handleNotification(): Promise<{ shouldShowBanner: boolean }>;
}) {
  void handler.handleNotification().then(({ shouldShowBanner }) => {
    phone.notifications.showsInForeground = shouldShowBanner;
  });
}

export async function scheduleNotificationAsync(request: (typeof phone.notifications.tray)[number]) {
  if (phone.notifications.showsInForeground) phone.notifications.tray.push(request);
}

export async function dismissAllNotificationsAsync() {
  phone.notifications.tray = [];
}

export const getLastNotificationResponse = () => phone.notifications.lastTap;

export function clearLastNotificationResponse() {
  phone.notifications.lastTap = null;
}

export const addNotificationResponseReceivedListener = (listener: (response: unknown) => void) =>
  subscribe(phone.notifications.tapListeners, listener);
