// Drizzle's migrator goes to the latest migration and commits. A restore must stop at the backup's own,
// inside its transaction, so it keeps the same ledger itself.
import { readMigrationFiles } from 'drizzle-orm/migrator';
import type { ClientBase, Pool } from 'pg';

import { migrationsDir } from '../paths';

const LEDGER = 'drizzle.__drizzle_migrations';

export async function appliedMigrations(client: ClientBase | Pool): Promise<number> {
  const { rowCount: hasLedger } = await client.query('SELECT WHERE to_regclass($1) IS NOT NULL', [LEDGER]);
  return hasLedger ? ((await client.query(`SELECT FROM ${LEDGER}`)).rowCount ?? 0) : 0;
}

/** Brings the schema to the first `count` migrations, or to all of them. */
export async function applyMigrations(client: ClientBase, count?: number): Promise<void> {
  await client.query(`
    CREATE SCHEMA IF NOT EXISTS drizzle;
    CREATE TABLE IF NOT EXISTS ${LEDGER} (id serial PRIMARY KEY, hash text NOT NULL, created_at bigint)`);
  const migrations = readMigrationFiles({ migrationsFolder: migrationsDir });
  for (const { sql, hash, folderMillis } of migrations.slice(await appliedMigrations(client), count)) {
    for (const statement of sql) await client.query(statement);
    await client.query(`INSERT INTO ${LEDGER} (hash, created_at) VALUES ($1, $2)`, [hash, folderMillis]);
  }
}
