import { existsSync } from 'node:fs';
import path from 'node:path';

import { backUp, newBackupPath } from '../backup/back-up';
import { verifyBackup } from '../backup/file';
import { restore } from '../backup/restore';
import { appliedMigrations } from '../db/migrate';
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

export async function restoreCommand(place: Place, file: string, { replace }: ReplaceOption): Promise<void> {
  const backup = await verifyBackup(file);
  await withDatabase(place, async (database) => {
    if (await hasTables(database)) {
      if ((await appliedMigrations(database.pool)) === 0) {
        throw new OperatorError(`Another program's tables are in ${nameOf(place)}. Use an empty database.`);
      }
      if (!replace) {
        throw new OperatorError(
          `There is already data in ${nameOf(place)}. Add --replace to back it up and then replace it.`,
        );
      }
      const safety = await newBackupPath(place.dataDir, 'replaced');
      await backUp(database, safety);
      console.log(`Saved the present data to ${safety}`);
    }
    await restore(database, backup);
  });
  console.log(`Restored ${backup.totalRows} rows, as of ${backup.createdAt}, into ${nameOf(place)}`);
}

export async function moveCommand(place: Place, options: ReplaceOption): Promise<void> {
  if (!place.databaseUrl) throw new OperatorError('Set DATABASE_URL to the PostgreSQL database to move to.');
  const file = await backUpTo({ dataDir: place.dataDir }, () => newBackupPath(place.dataDir, 'moved'));
  await restoreCommand(place, file, options);
  console.log(
    'From now on, start the server with this DATABASE_URL. The embedded database is left as it was.',
  );
}
