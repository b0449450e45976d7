import { existsSync, readdirSync, statSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import pg, { type ClientBase, type CustomTypesConfig } from 'pg';

import type { Database } from '../db/database';
import { appliedMigrations } from '../db/migrate';
import { inTransaction, SNAPSHOT } from '../db/transaction';
import { version } from '../paths';
import { tableNames } from './catalog';
import { BACKUP_EXTENSION, type Batch, FORMAT, writeBackupFile } from './file';

const ROWS_PER_BATCH = 500;
const AS_TEXT: CustomTypesConfig = { getTypeParser: () => (text: string) => text };

async function* batchesOf(client: ClientBase): AsyncGenerator<Batch> {
  for (const table of await tableNames(client)) {
    await client.query(`DECLARE backup CURSOR FOR SELECT * FROM ${pg.escapeIdentifier(table)}`);
    for (;;) {
      const { rows, fields } = await client.query<(string | null)[]>({
        text: `FETCH ${ROWS_PER_BATCH} FROM backup`,
        rowMode: 'array',
        types: AS_TEXT,
      });
      if (rows.length === 0) break;
      yield { table, columns: fields.map((field) => field.name), rows };
    }
    await client.query('CLOSE backup');
  }
}

/** Writes the database as it was at one instant, whatever is committed meanwhile. Returns the number of rows. */
export function backUp(database: Database, file: string): Promise<number> {
  return inTransaction(database.pool, SNAPSHOT, async (client) => {
    const migrations = await appliedMigrations(client);
    const createdAt = new Date().toISOString();
    return writeBackupFile(
      file,
      { format: FORMAT, release: version, migrations, createdAt },
      batchesOf(client),
    );
  });
}

const FOLDER = 'backups';

/** From the name, since a folder that was copied back may have lost its files' dates. */
function dayOf(file: string): string {
  return /\d{4}-\d\d-\d\d/.exec(path.basename(file))?.[0] ?? '';
}

export function newestBackup(dataDir: string): string | undefined {
  const folder = path.join(dataDir, FOLDER);
  if (!existsSync(folder)) return undefined;
  return readdirSync(folder)
    .filter((name) => name.endsWith(BACKUP_EXTENSION))
    .map((name) => path.join(folder, name))
    .sort((a, b) => dayOf(a).localeCompare(dayOf(b)) || statSync(a).mtimeMs - statSync(b).mtimeMs)
    .at(-1);
}

export async function backupsFolder(dataDir: string): Promise<string> {
  const folder = path.join(dataDir, FOLDER);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  return folder;
}

/** A new name in the data folder, such as `backups/manual-2027-01-31T08-15-00.123Z.jsonl.gz`. */
export async function newBackupPath(dataDir: string, label: string): Promise<string> {
  const now = new Date().toISOString().replaceAll(':', '-');
  return path.join(await backupsFolder(dataDir), `${label}-${now}${BACKUP_EXTENSION}`);
}
