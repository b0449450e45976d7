import { tableNames } from '../backup/catalog';
import type { Config } from '../config';
import type { Database } from '../db/database';
import { hasEmbeddedDatabase, openEmbeddedDatabase } from '../db/embedded';
import { ledgerOwner } from '../db/migrate';
import { openPostgres } from '../db/postgres';
import { OperatorError, reasonOf } from '../operator-error';

export type Place = Pick<Config, 'dataDir' | 'databaseUrl'>;

/** Never the URL itself, which may hold a password. */
export function nameOf({ dataDir, databaseUrl }: Place): string {
  return databaseUrl ? 'the PostgreSQL database of DATABASE_URL' : `the embedded database in ${dataDir}`;
}

async function refuseAnotherProgram(place: Place, database: Database): Promise<void> {
  // Tables first: a server that is migrating just now commits them together with its ledger.
  const isEmpty = !(await hasTables(database));
  const owner = await ledgerOwner(database.pool);
  if (owner === 'us' || (owner === 'nobody' && isEmpty)) return;
  throw new OperatorError(
    `Another program's tables are in ${nameOf(place)}. Give the market a database of its own.`,
  );
}

/** Opens the database for the length of `work`. The embedded one is created if there is none. */
export async function withDatabase<T>(place: Place, work: (database: Database) => Promise<T>): Promise<T> {
  const opening = place.databaseUrl ? openPostgres(place.databaseUrl) : openEmbeddedDatabase(place.dataDir);
  const database = await opening.catch((error: unknown) => {
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(`Cannot open ${nameOf(place)}: ${reasonOf(error)}`);
  });
  try {
    await refuseAnotherProgram(place, database);
    return await work(database);
  } finally {
    await database.close();
  }
}

export async function hasTables(database: Database): Promise<boolean> {
  return (await tableNames(database.pool)).length > 0;
}

/** A mistyped setting must not get an empty database, and with it a clean audit or an empty backup. */
export async function withExistingDatabase<T>(
  place: Place,
  work: (database: Database) => Promise<T>,
): Promise<T> {
  const missing = new OperatorError(`There is no data in ${nameOf(place)}. Check DATA_DIR and DATABASE_URL.`);
  if (!place.databaseUrl && !hasEmbeddedDatabase(place.dataDir)) throw missing;
  return withDatabase(place, async (database) => {
    if (!(await hasTables(database))) throw missing;
    return work(database);
  });
}
