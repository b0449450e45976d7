// A phone's browser shows no notification from a page, only from its service worker.
import type { Tap } from './tap';
import type { Notifier } from './types';

const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker;

export const notifier: Notifier = {
  async permission() {
    // Over plain http there is no worker, and no setting changes that.
    if (!('Notification' in window) || !workers) return 'unavailable';
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
  },

  prepare: async () => undefined,

  async askPermission() {
    await Notification.requestPermission();
  },

  async show({ title, body }, tap) {
    // The tag makes one notification of the same event shown by two tabs.
    await (
      await workers?.ready
    )?.showNotification(title, { body, tag: tap.id, data: tap, icon: '/icon-192.png' });
  },

  onTap(listener) {
    const hear = ({ data }: MessageEvent<Tap>): void => listener(data);
    workers?.addEventListener('message', hear);
    return () => workers?.removeEventListener('message', hear);
  },

  async dismissAll() {
    for (const shown of (await (await workers?.ready)?.getNotifications()) ?? []) shown.close();
  },
};
