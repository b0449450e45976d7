import { rmSync } from 'node:fs';
import { rm } from 'node:fs/promises';

const WHOLLY = { recursive: true, force: true, maxRetries: 3 };

/** Removes the file or folder after `work`, and also if the process exits in the middle of it. */
export async function removingAfter<T>(scratch: string, work: () => Promise<T>): Promise<T> {
  const removeNow = (): void => rmSync(scratch, WHOLLY);
  process.once('exit', removeNow);
  try {
    return await work();
  } finally {
    await rm(scratch, WHOLLY).finally(() => process.off('exit', removeNow));
  }
}
