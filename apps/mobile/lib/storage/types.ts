import type { Unsubscribe } from '../runtime/listeners';

/** 'device' lasts as long as the install. 'account' holds what must not outlive a session. */
export type StoreName = 'device' | 'account';

/** Synchronous, so that nothing written before a wipe can land after it. Any call may throw. */
export interface Store {
  read(key: string): string | null;
  write(key: string, value: string | null): void;
  keys(): string[];
  erase(keys: readonly string[]): void;
}

/** Where the session is kept. Any call may throw. */
export interface Vault {
  read(): string | null;
  write(value: string | null): void;
  /** Another browser tab wrote to it. */
  onChange(listener: () => void): Unsubscribe;
}
