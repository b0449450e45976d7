// Stored markets that a test opens in its own process, which spares the seconds of a server's start.
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { PGlite } from '@electric-sql/pglite';

import { buildApp } from '../../src/app';
import { type Place, withDatabase } from '../../src/cli/databases';
import { migrate } from '../../src/db/migrate';
import { createTestDatabase } from '../support/postgres';
import { tempDir } from '../support/server-process';
import { TEST_SETTINGS } from '../support/stand-in';
import { Client, ok, overInject, Trader, type Transport } from '../support/traders';

/** It has an embedded database with no tables, unpacked from the run's snapshot. */
export async function newDataFolder(): Promise<Place> {
  const dataDir = tempDir();
  const loadDataDir = new Blob([await readFile(process.env.EMPTY_PGLITE_SNAPSHOT!)]);
  await (await PGlite.create(path.join(dataDir, 'database'), { loadDataDir })).close();
  return { dataDir };
}

export async function newPostgres(dataDir = tempDir()) {
  return { dataDir, databaseUrl: await createTestDatabase() };
}

export const envOf = ({ dataDir, databaseUrl = '' }: Place) => ({
  DATA_DIR: dataDir,
  DATABASE_URL: databaseUrl,
});

export function whileServing<Result>(place: Place, work: (transport: Transport) => Promise<Result>) {
  return withDatabase(place, async (database) => {
    await migrate(database);
    const app = await buildApp(database, TEST_SETTINGS);
    return work(overInject(app)).finally(() => app.close());
  });
}

export async function signIn(transport: Transport, identifier: string, password?: string) {
  return new Trader(transport, await ok(new Client(transport).login(identifier, password)));
}
