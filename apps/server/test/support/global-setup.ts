import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PGlite } from '@electric-sql/pglite';
import type { TestProject } from 'vitest/node';

import { startCluster } from './postgres-cluster';

declare module 'vitest' {
  interface ProvidedContext {
    postgresUrl: string;
  }
}

async function snapshotEmptyPglite(file: string) {
  const pglite = await PGlite.create();
  await writeFile(file, Buffer.from(await (await pglite.dumpDataDir('none')).arrayBuffer()));
  await pglite.close();
}

export default async function setUp(project: TestProject) {
  const scratch = await mkdtemp(path.join(tmpdir(), 'poultry-tests-'));
  const snapshot = path.join(scratch, 'empty-pglite.tar');
  const [cluster] = await Promise.all([startCluster(), snapshotEmptyPglite(snapshot)]);
  project.provide('postgresUrl', cluster.url);
  process.env.EMPTY_PGLITE_SNAPSHOT = snapshot;
  process.env.TEST_SCRATCH_DIR = scratch;
  return async () => {
    await cluster.destroy();
    await rm(scratch, { recursive: true, force: true });
  };
}
