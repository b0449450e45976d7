import { createListeners } from '../runtime/listeners';
import type { Notifier, Tap } from './types';

const taps = createListeners<Tap>();
const onScreen = new Set<Notification>();

export const notifier: Notifier = {
  async permission() {
    // Over plain http the answer is always "denied", and no setting changes it.
    if (!('Notification' in window) || !window.isSecureContext) return 'unavailable';
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
  },

  prepare: async () => undefined,

  async askPermission() {
    await Notification.requestPermission();
  },

  async show({ title, body }, tap) {
    // The tag makes one notification of the same event shown by two tabs.
    const shown = new Notification(title, { body, tag: tap.id });
    onScreen.add(shown);
    shown.onclose = () => onScreen.delete(shown);
    shown.onclick = () => {
      window.focus();
      taps.notify(tap);
      shown.close();
    };
  },

  onTap: taps.add,

  async dismissAll() {
    onScreen.forEach((shown) => shown.close());
  },
};
