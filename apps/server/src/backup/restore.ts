import pg, { type ClientBase } from 'pg';

import type { Database } from '../db/database';
import { applyMigrations } from '../db/migrate';
import { inTransaction, READ_COMMITTED } from '../db/transaction';
import { OperatorError } from '../operator-error';
import type { Progress } from '../progress';
import { tableNames } from './catalog';
import { type Backup, type Batch, readBatches } from './file';

async function insert(client: ClientBase, { table, columns, rows }: Batch): Promise<number> {
  let parameter = 0;
  const tuples = rows.map((row) => `(${row.map(() => `$${++parameter}`).join()})`);
  const target = `${pg.escapeIdentifier(table)} (${columns.map(pg.escapeIdentifier).join()})`;
  const { rowCount } = await client.query(`INSERT INTO ${target} VALUES ${tuples.join()}`, rows.flat());
  return rowCount ?? 0;
}

/** Foreign keys are lifted so that tables load in any order. Putting them back checks every row. */
export async function load(client: ClientBase, backup: Backup, progress?: Progress): Promise<void> {
  const { rows: keys } = await client.query<{ lift: string; putBack: string }>(`
    SELECT format('ALTER TABLE %s DROP CONSTRAINT %I', conrelid::regclass, conname) AS lift,
      format('ALTER TABLE %s ADD CONSTRAINT %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) AS "putBack"
    FROM pg_constraint WHERE contype = 'f' AND connamespace = 'public'::regnamespace`);
  for (const key of keys) await client.query(key.lift);
  let loaded = 0;
  for await (const batch of readBatches(backup.file)) {
    loaded += await insert(client, batch);
    await progress?.(loaded, backup.totalRows);
  }
  if (loaded !== backup.totalRows) throw new OperatorError(`${backup.file} changed while it was being read.`);
  for (const key of keys) await client.query(key.putBack);
}

export async function refuseWhileInUse(client: Pick<ClientBase, 'query'>): Promise<void> {
  const { rowCount } = await client.query(`
    SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND usename IS NOT NULL AND pid <> pg_backend_pid()`);
  if (rowCount)
    throw new OperatorError('Other programs are connected to the database. Stop its servers first.');
}

/**
 * Makes the database hold the backup and nothing else, then brings it up to this release.
 * It is one transaction, so a failure leaves the database as it was.
 * Sessions are dropped, since any of them may have been ended after the backup was taken.
 */
export async function restore(
  database: Database,
  backup: Backup,
  { keepSessions, progress }: { keepSessions?: boolean; progress?: Progress } = {},
): Promise<void> {
  await inTransaction(database.pool, READ_COMMITTED, async (client) => {
    const replaced = await tableNames(client);
    if (replaced.length > 0) {
      await refuseWhileInUse(client);
      await client.query('DROP SCHEMA IF EXISTS drizzle, public CASCADE; CREATE SCHEMA public');
    }

    await applyMigrations(client, backup.migrations);
    await load(client, backup, progress);
    await applyMigrations(client);
    if (!keepSessions) await client.query('DELETE FROM sessions');

    const ours = await tableNames(client);
    const foreign = replaced.filter((table) => !ours.includes(table));
    if (foreign.length > 0) {
      throw new OperatorError(
        `The database has tables that are not this release's: ${foreign.join(', ')}. Nothing was changed.`,
      );
    }
    for (const table of ours) await client.query(`ANALYZE ${pg.escapeIdentifier(table)}`);
  });
}
