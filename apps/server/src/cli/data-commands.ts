import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { backUp, newBackupPath } from '../backup/back-up';
import { type Backup, verifyBackup } from '../backup/file';
import { refuseWhileInUse, restore } from '../backup/restore';
import type { Database } from '../db/database';
import { OperatorError } from '../operator-error';
import { hasTables, nameOf, type Place, withDatabase, withExistingDatabase } from './databases';

export interface ReplaceOption {
  readonly replace?: boolean;
}

async function backUpTo(place: Place, name: () => Promise<string> | string): Promise<string> {
  return withExistingDatabase(place, async (database) => {
    const file = await name();
    console.log(`Saved ${await backUp(database, file)} rows to ${file}`);
    return file;
  });
}

export async function backupCommand(place: Place, file?: string): Promise<void> {
  if (file && existsSync(file))
    throw new OperatorError(`${file} already exists. Give the name of a new file.`);
  if (file && !existsSync(path.dirname(file)))
    throw new OperatorError(`There is no folder ${path.dirname(file)}.`);
  await backUpTo(place, () => (file ? path.resolve(file) : newBackupPath(place.dataDir, 'manual')));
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
  sessions: RestoreOptions,
): Promise<void> {
  if (await hasTables(database)) {
    const safety = await newBackupPath(place.dataDir, 'replaced');
    await backUp(database, safety);
    await discardIfRefused(safety, restore(database, backup, sessions));
    console.log(`Saved the replaced data to ${safety}`);
  } else {
    await restore(database, backup, sessions);
  }
  console.log(`Restored ${backup.totalRows} rows, as of ${backup.createdAt}, into ${nameOf(place)}`);
}

export interface RestoreOptions extends ReplaceOption {
  readonly keepSessions?: boolean;
}

export async function restoreCommand(place: Place, file: string, options: RestoreOptions): Promise<void> {
  const backup = await verifyBackup(file);
  await withDatabase(place, async (database) => {
    await refuseUnlessFree(place, database, options);
    await saveAndRestore(place, database, backup, options);
  });
  if (!options.keepSessions)
    console.log('Everyone must sign in again, with the password that they had at that time.');
}

export async function moveCommand(place: Place, options: ReplaceOption): Promise<void> {
  if (!place.databaseUrl) throw new OperatorError('Set DATABASE_URL to the PostgreSQL database to move to.');
  await withDatabase(place, async (database) => {
    await refuseUnlessFree(place, database, options);
    const file = await backUpTo({ dataDir: place.dataDir }, () => newBackupPath(place.dataDir, 'moved'));
    const backup = await verifyBackup(file);
    await discardIfRefused(file, saveAndRestore(place, database, backup, { keepSessions: true }));
  });
  console.log(
    'From now on, start the server with this DATABASE_URL. The embedded database is left as it was.',
  );
}
