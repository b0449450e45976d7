import { openStore } from './open-store';
import type { Store, StoreName } from './types';

/** A full disk or a browser that blocks storage costs the offline copy, never the app. */
function forgivingStore(name: StoreName): Store {
  let store: Store | undefined;

  function attempt<T>(action: (opened: Store) => T, fallback: T): T {
    try {
      store ??= openStore(name);
      return action(store);
    } catch (error) {
      console.warn(`The ${name} store is unavailable`, error);
      return fallback;
    }
  }

  return {
    read: (key) => attempt((opened) => opened.read(key), null),
    write: (key, value) => attempt((opened) => opened.write(key, value), undefined),
    keys: () => attempt((opened) => opened.keys(), []),
    erase: (keys) => attempt((opened) => opened.erase(keys), undefined),
  };
}

export const deviceStore = forgivingStore('device');
export const accountStore = forgivingStore('account');
