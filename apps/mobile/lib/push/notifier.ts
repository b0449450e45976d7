import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Tap } from './tap';
import type { Notifier } from './types';

const CHANNEL = 'orders';

export const notifier: Notifier = {
  async permission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    // Not `status`: Android 13 calls it "denied" before it has ever asked.
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async prepare(channelName) {
    // Without a handler nothing is shown while the app is in front.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    if (Platform.OS !== 'android') return;
    // Android 13 prompts only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
  },

  async askPermission() {
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  async show(text, tap) {
    await Notifications.scheduleNotificationAsync({
      identifier: tap.id,
      content: { ...text, sound: true, data: tap },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
    });
  },

  onTap(listener) {
    const handle = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      // Or the next sign-in would open the same order again.
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data as Tap);
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(handle);
    handle(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },

  async dismissAll() {
    Notifications.clearLastNotificationResponse();
    await Notifications.dismissAllNotificationsAsync();
  },

  openSettings,
};
