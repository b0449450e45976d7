import { rmSync } from 'node:fs';
import { rm } from 'node:fs/promises';

const WHOLLY = { recursive: true, force: true };

/** Removes the file or folder after `work`, and also if the process exits in the middle of it. */
export async function removingAfter<T>(scratch: string, work: () => Promise<T>): Promise<T> {
  const removeNow = (): void => {
    try {
      rmSync(scratch, WHOLLY);
    } catch (error) {
      // A server is still copying into the folder, and will remove it as abandoned.
      if ((error as NodeJS.ErrnoException).code !== 'ENOTEMPTY') throw error;
    }
  };
  process.once('exit', removeNow);
  try {
    return await work();
  } finally {
    await rm(scratch, { ...WHOLLY, maxRetries: 3 }).finally(() => process.off('exit', removeNow));
  }
}
