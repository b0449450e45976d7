import * as SecureStore from 'expo-secure-store';
import { openStore } from './open-store';
import type { Store, Vault } from './types';

const KEY = 'session';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * The keychain outlives an iOS reinstall and can refuse a deletion. So its entry counts only while
 * this mark stands in the app's own files.
 */
const MARK = 'session.stored';
let marks: Store | undefined;
/** Unlike `deviceStore` this throws, so that a failed read is not taken for "signed out". */
const markStore = (): Store => (marks ??= openStore('device'));

/** Only this process writes the entry, so the slow keystore is read once. */
let known: string | null | undefined;

function discardEntry(): null {
  SecureStore.deleteItemAsync(KEY, OPTIONS).catch((error: unknown) =>
    console.warn('An unused session stays in secure storage', error),
  );
  return null;
}

export const vault: Vault = {
  read() {
    if (known === undefined)
      known = markStore().read(MARK) ? SecureStore.getItem(KEY, OPTIONS) : discardEntry();
    return known;
  },
  write(value) {
    if (value === null) discardEntry();
    else SecureStore.setItem(KEY, value, OPTIONS);
    markStore().write(MARK, value === null ? null : 'yes');
    known = value;
  },
  onChange: () => () => undefined,
};
