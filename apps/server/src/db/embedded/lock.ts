import { closeSync, mkdirSync, openSync } from 'node:fs';
import path from 'node:path';

import { tryLock } from 'fs-native-extensions';

export function lockFile(folder: string): string {
  return path.join(folder, 'lock');
}

/**
 * The kernel frees this lock however its holder ends, so it is never stale.
 * Returns the function that frees it, or nothing if another holds it.
 */
export function tryLockFolder(folder: string): (() => void) | undefined {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const fd = openSync(lockFile(folder), 'a', 0o600);
  if (tryLock(fd)) return () => closeSync(fd);
  closeSync(fd);
  return undefined;
}
