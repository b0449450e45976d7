import { deviceStore } from './stores';
import type { Vault } from './types';

const KEY = 'session';

/** Browsers have no keychain. Local storage is what every tab shares. */
export const vault: Vault = {
  read: () => deviceStore.read(KEY),
  write: (value) => deviceStore.write(KEY, value),
  onChange(listener) {
    // A page brought back by the Back button has missed the storage events in between.
    const events = ['storage', 'pageshow'];
    for (const event of events) window.addEventListener(event, listener);
    return () => events.forEach((event) => window.removeEventListener(event, listener));
  },
};
