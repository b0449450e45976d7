import pg, { type ClientBase, type CustomTypesConfig } from 'pg';

import type { Database } from '../db/database';
import { appliedMigrations } from '../db/migrate';
import { inTransaction, SNAPSHOT } from '../db/transaction';
import { version } from '../paths';
import type { Progress } from '../progress';
import { tableNames } from './catalog';
import { type Batch, FORMAT, writeBackupFile } from './file';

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
export function backUp(database: Database, file: string, progress?: Progress): Promise<number> {
  return inTransaction(database.pool, SNAPSHOT, async (client) => {
    const migrations = await appliedMigrations(client);
    const createdAt = new Date().toISOString();
    return writeBackupFile(
      file,
      { format: FORMAT, release: version, migrations, createdAt },
      batchesOf(client),
      progress,
    );
  });
}
