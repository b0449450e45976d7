import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import type { EmbeddedDatabase } from '../db/embedded';
import { withPlaceForCopy } from '../db/embedded/copies';
import { backupWorker } from '../paths';

export interface BackupJob {
  readonly copy: string;
  readonly file: string;
}

/** Another thread reads a copy, so the market keeps both its connection and its event loop. */
export function backUpInBackground(
  database: EmbeddedDatabase,
  dataDir: string,
  file: string,
  signal: AbortSignal,
): Promise<void> {
  return withPlaceForCopy(dataDir, async (copy) => {
    await database.copyTo(copy, signal);
    const worker = new Worker(backupWorker, { workerData: { copy, file } satisfies BackupJob });
    const [code] = (await once(worker, 'exit', { signal }).finally(() => worker.terminate())) as [number];
    if (code !== 0) throw new Error('The working copy of the database stopped. Check the disk.');
  });
}
