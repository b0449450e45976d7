import { newId } from '../runtime/ids';
import { accountPrefix, currentSession } from '../session/store';
import { accountStore, deviceStore } from './stores';

/** Belongs to the device, and stays when its user signs out. */
export function readPreference(key: string): string | null {
  return deviceStore.read(`preference.${key}`);
}

export function writePreference(key: string, value: string | null): void {
  deviceStore.write(`preference.${key}`, value);
}

/** Belongs to the session, and is erased with it. */
export function readAccountValue(key: string): string | null {
  const session = currentSession();
  return session ? accountStore.read(accountPrefix(session) + key) : null;
}

/** Does nothing once the session has ended. */
export function writeAccountValue(key: string, value: string | null): void {
  const session = currentSession();
  if (session) accountStore.write(accountPrefix(session) + key, value);
}

export function accountKeysStartingWith(start: string): string[] {
  const session = currentSession();
  if (!session) return [];
  const prefix = accountPrefix(session);
  return accountStore
    .keys()
    .filter((key) => key.startsWith(prefix + start))
    .map((key) => key.slice(prefix.length));
}

/** A random id, made once for this install. */
export function lastingId(name: string): string {
  const id = readPreference(name) ?? newId();
  writePreference(name, id);
  return id;
}
