import { open, rm } from 'node:fs/promises';
import path from 'node:path';

import { OperatorError, reasonOf } from '../../operator-error';
import { entriesOf } from './files';

/** The most by which PostgreSQL extends a table at once. */
const GROWTH = Buffer.alloc(512 * 1024, 1);
const VERDICT_KEPT_MS = 1000;

/** Writes where the largest table would, which meets a limit on file size too. The gap takes no room. */
async function tryGrowing(folder: string): Promise<void> {
  const tables = await entriesOf(path.join(folder, 'base'));
  const probe = path.join(folder, 'room-probe');
  const file = await open(probe, 'a', 0o600);
  try {
    await rm(probe);
    await file.truncate(Math.max(...tables.map(({ stats }) => stats.size)));
    await file.appendFile(GROWTH);
  } finally {
    await file.close();
  }
}

/** Anyone may ask for the server's health, so the disk is tried once a second at most. */
export function createRoomCheck(folder: string): () => Promise<void> {
  let verdict: Promise<void> | undefined;
  return () =>
    (verdict ??= tryGrowing(folder)
      .catch((error: unknown) => {
        throw new OperatorError(`The files in ${folder} cannot grow (${reasonOf(error)}). Make room.`);
      })
      .finally(() => setTimeout(() => (verdict = undefined), VERDICT_KEPT_MS).unref()));
}
