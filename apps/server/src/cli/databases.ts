import { setTimeout as sleep } from 'node:timers/promises';

import { tableNames } from '../backup/catalog';
import type { Config } from '../config';
import type { Database } from '../db/database';
import {
  type EmbeddedDatabase,
  hasEmbeddedDatabase,
  InUseError,
  isInUse,
  openEmbeddedDatabase,
} from '../db/embedded';
import { joinServer } from '../db/embedded/guest';
import { ledgerOwner } from '../db/migrate';
import { openPostgres } from '../db/postgres';
import { DatabaseUnavailableError } from '../db/store';
import { OperatorError, reasonOf } from '../operator-error';

export type Place = Pick<Config, 'dataDir' | 'databaseUrl'>;
type Work<T, Opened = Database> = (database: Opened) => Promise<T>;

const REACH_TRIES = 60;
const REACH_PAUSE_MS = 250;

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

/** A server that is starting or stopping, or another command, holds the folder and admits nobody for a moment. */
async function reachEmbedded(dataDir: string): Promise<Database> {
  for (let tries = 1; ; tries++) {
    try {
      return await openEmbeddedDatabase(dataDir);
    } catch (error) {
      if (!(error instanceof InUseError) || tries === REACH_TRIES) throw error;
    }
    const served = await joinServer(dataDir);
    if (served) return served;
    await sleep(REACH_PAUSE_MS);
  }
}

/** pg gives these no code. */
function isLostConnection(error: unknown): boolean {
  return (
    error instanceof DatabaseUnavailableError || /^Connection terminated|not queryable$/.test(reasonOf(error))
  );
}

async function using<T, Opened extends Database>(
  place: Place,
  opening: Promise<Opened>,
  work: Work<T, Opened>,
): Promise<T> {
  const database = await opening.catch((error: unknown) => {
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(`Cannot open ${nameOf(place)}: ${reasonOf(error)}`);
  });
  try {
    await refuseAnotherProgram(place, database);
    return await work(database);
  } catch (error) {
    if (!isLostConnection(error)) throw error;
    const reason = reasonOf(error instanceof DatabaseUnavailableError ? error.cause : error);
    throw new OperatorError(`Could not finish in ${nameOf(place)}: ${reason}. Run the command again.`);
  } finally {
    await database.close();
  }
}

/**
 * Opens the database for the length of `work`. The embedded one is created if there is none, and is reached
 * through its server if that is running. There, a transaction must not pause between its statements.
 */
export function withDatabase<T>(place: Place, work: Work<T>): Promise<T> {
  return using(
    place,
    place.databaseUrl ? openPostgres(place.databaseUrl) : reachEmbedded(place.dataDir),
    work,
  );
}

/** Refuses while any other process has it. */
export function withEmbeddedAlone<T>(dataDir: string, work: Work<T, EmbeddedDatabase>): Promise<T> {
  return using({ dataDir }, openEmbeddedDatabase(dataDir), work);
}

/** Waits while a command has the embedded database, which a restart may run into. Another server is not waited for. */
export async function outwaitCommands(dataDir: string): Promise<void> {
  for (let tries = 1; isInUse(dataDir); tries++) {
    const served = await joinServer(dataDir);
    if (served) return served.close();
    if (tries === 1) console.log(`Waiting for the command that is using ${nameOf({ dataDir })}`);
    await sleep(REACH_PAUSE_MS);
  }
}

export async function hasTables(database: Database): Promise<boolean> {
  return (await tableNames(database.pool)).length > 0;
}

/** A mistyped setting must not get an empty database, and with it a clean audit or an empty backup. */
export function ifThereIsData<T>(place: Place, work: Work<T>): Work<T> {
  const missing = new OperatorError(`There is no data in ${nameOf(place)}. Check DATA_DIR and DATABASE_URL.`);
  if (!place.databaseUrl && !hasEmbeddedDatabase(place.dataDir)) throw missing;
  return async (database) => {
    if (!(await hasTables(database))) throw missing;
    return work(database);
  };
}

export async function withExistingDatabase<T>(place: Place, work: Work<T>): Promise<T> {
  return withDatabase(place, ifThereIsData(place, work));
}

/** For reading all of it, which a running embedded market must not wait for. */
export function withDatabaseToScan<T>(place: Place, read: Work<T>): Promise<T> {
  return withExistingDatabase(place, (database) => database.readCopy?.(read) ?? read(database));
}
