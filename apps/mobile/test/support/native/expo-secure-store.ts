import { phone } from '../phone';

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'after first unlock, this device only';
const LARGEST_VALUE_BYTES = 2048;

function unlockedKeychain() {
  if (phone.keychainLocked) throw new Error('User interaction is not allowed.');
  return phone.keychain;
}

export const getItem = (key: string) => unlockedKeychain().get(key)?.value ?? null;

export function setItem(key: string, value: string, options: unknown) {
  if (Buffer.byteLength(value) > LARGEST_VALUE_BYTES) throw new Error('The value is too large');
  unlockedKeychain().set(key, { value, options });
}

export const deleteItemAsync = async (key: string) => void unlockedKeychain().delete(key);
