import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startServer } from '../../apps/server/test/support/server-process';
import { emptyDataDir } from './market';

/** Creating a database takes seconds and copying one does not, so every server starts from a copy. */
export default async function setUp() {
  const scratch = await mkdtemp(path.join(tmpdir(), 'poultry-e2e-'));
  process.env.TEST_SCRATCH_DIR = scratch;
  await (await startServer({ DATA_DIR: emptyDataDir() })).stop();
  return () => rm(scratch, { recursive: true, force: true });
}
