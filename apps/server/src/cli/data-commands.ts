import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { backUp } from '../backup/back-up';
import { type Backup, copyBackupFor, verifyBackup } from '../backup/file';
import { newBackupPath } from '../backup/folder';
import { refuseWhileInUse, restore } from '../backup/restore';
import type { Database } from '../db/database';
import { markAsMoved } from '../db/embedded';
import { OperatorError } from '../operator-error';
import {
  hasTables,
  ifThereIsData,
  nameOf,
  type Place,
  withDatabase,
  withDatabaseToScan,
  withEmbeddedAlone,
} from './databases';
import { showProgress } from './progress';

export interface ReplaceOption {
  readonly replace?: boolean;
}

async function save(database: Database, file: string): Promise<void> {
  console.log(`Saved ${await backUp(database, file, showProgress('Saving', 'rows'))} rows to ${file}`);
}

function verify(file: string): Promise<Backup> {
  return verifyBackup(file, showProgress('Verifying', 'rows'));
}

export async function backupCommand(place: Place, file?: string): Promise<void> {
  if (file && existsSync(file))
    throw new OperatorError(`${file} already exists. Give the name of a new file.`);
  if (file && !existsSync(path.dirname(file)))
    throw new OperatorError(`There is no folder ${path.dirname(file)}.`);
  await withDatabaseToScan(place, async (database) =>
    save(database, file ? path.resolve(file) : await newBackupPath(place.dataDir, 'manual')),
  );
}

/** Comes before any backup is written, so that a refused command costs neither time nor disk. */
async function refuseUnlessFree(place: Place, database: Database, { replace }: ReplaceOption): Promise<void> {
  if (!(await hasTables(database))) return;
  if (!replace) {
    throw new OperatorError(
      `There is already data in ${nameOf(place)}. Add --replace to back it up and then replace it.`,
    );
  }
  await refuseWhileInUse(database.pool);
}

/** A refusal changes nothing, so the backup made for the work is not needed. After any other failure it may be. */
async function discardIfRefused(file: string, work: Promise<void>): Promise<void> {
  await work.catch(async (error: unknown) => {
    if (error instanceof OperatorError) await rm(file);
    throw error;
  });
}

async function saveAndRestore(
  place: Place,
  database: Database,
  backup: Backup,
  { keepSessions }: RestoreOptions,
): Promise<void> {
  const load = (): Promise<void> =>
    restore(database, backup, { keepSessions, progress: showProgress('Restoring', 'rows') });
  if (await hasTables(database)) {
    const safety = await newBackupPath(place.dataDir, 'replaced');
    await backUp(database, safety, showProgress('Saving the data to be replaced', 'rows'));
    await discardIfRefused(safety, load());
    console.log(`Saved the replaced data to ${safety}`);
  } else {
    await load();
  }
  console.log(`Restored ${backup.totalRows} rows, as of ${backup.createdAt}, into ${nameOf(place)}`);
}

export interface RestoreOptions extends ReplaceOption {
  readonly keepSessions?: boolean;
}

/** The other backups may be of discarded data, so the restored one joins them as the newest. */
function restoreEmbedded(place: Place, backup: Backup, options: RestoreOptions): Promise<void> {
  return withEmbeddedAlone(place.dataDir, async (database) => {
    await refuseUnlessFree(place, database, options);
    const kept = await newBackupPath(place.dataDir, 'restored');
    await copyBackupFor(() => saveAndRestore(place, database, backup, options), backup.file, kept);
    console.log(`Kept the restored data as ${kept}`);
  });
}

function restorePostgres(place: Place, backup: Backup, options: RestoreOptions): Promise<void> {
  return withDatabase(place, async (database) => {
    await refuseUnlessFree(place, database, options);
    await saveAndRestore(place, database, backup, options);
  });
}

export async function restoreCommand(place: Place, file: string, options: RestoreOptions): Promise<void> {
  await (place.databaseUrl ? restorePostgres : restoreEmbedded)(place, await verify(file), options);
  if (!options.keepSessions)
    console.log('Everyone must sign in again, with the password that they had at that time.');
}

export async function moveCommand(place: Place, options: ReplaceOption): Promise<void> {
  if (!place.databaseUrl) throw new OperatorError('Set DATABASE_URL to the PostgreSQL database to move to.');
  const { dataDir } = place;
  async function move(from: Database, to: Database): Promise<void> {
    const file = await newBackupPath(dataDir, 'moved');
    await save(from, file);
    await discardIfRefused(file, saveAndRestore(place, to, await verify(file), { keepSessions: true }));
    await markAsMoved(dataDir);
  }
  await withDatabase(place, async (database) => {
    await refuseUnlessFree(place, database, options);
    await withEmbeddedAlone(
      dataDir,
      ifThereIsData({ dataDir }, (embedded) => move(embedded, database)),
    );
  });
  console.log(
    'From now on, give the server and every command this DATABASE_URL. Without it they refuse to run.',
  );
}
