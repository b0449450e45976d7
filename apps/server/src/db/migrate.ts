// Drizzle's migrator takes no lock and cannot stop at a given migration, which a restore needs. Its files are used as they are.
import { createHash } from 'node:crypto';
import { type MigrationMeta, readMigrationFiles } from 'drizzle-orm/migrator';
import type { ClientBase } from 'pg';
import { OperatorError } from '../operator-error';
import { migrationsDir, version } from '../paths';
import type { Database } from './database';
import { inTransaction, READ_COMMITTED } from './transaction';

const LEDGER = 'drizzle.__drizzle_migrations';

/** How many migrations the database has had. */
export async function appliedMigrations(client: Pick<ClientBase, 'query'>): Promise<number> {
  // Not to_regclass(): it answers from the connection's cache, which may predate another server's migration.
  const ledger = await client.query(
    `select 1 from pg_tables where schemaname || '.' || tablename = '${LEDGER}'`,
  );
  if (ledger.rowCount === 0) return 0;
  return (await client.query(`select 1 from ${LEDGER}`)).rows.length;
}

/** Any program that uses Drizzle has a ledger of this name, so ours is known by its first entry. */
export async function ledgerOwner(client: Pick<ClientBase, 'query'>): Promise<'nobody' | 'us' | 'another'> {
  if ((await appliedMigrations(client)) === 0) return 'nobody';
  const [first] = readMigrationFiles({ migrationsFolder: migrationsDir });
  const { rowCount } = await client.query(`select 1 from ${LEDGER} where created_at = $1`, [
    first?.folderMillis,
  ]);
  return rowCount ? 'us' : 'another';
}

/** Git may check a file out with either line ending, and the ledger has the hash of whichever was applied. */
function hashesOf({ sql, hash }: MigrationMeta): string[] {
  const lines = sql.join('--> statement-breakpoint').split(/\r?\n/);
  const hashWith = (ending: string): string => createHash('sha256').update(lines.join(ending)).digest('hex');
  return [hash, hashWith('\n'), hashWith('\r\n')];
}

async function refuseEdited(client: ClientBase, known: MigrationMeta[]): Promise<void> {
  const { rows } = await client.query<{ hash: string }>(`select hash from ${LEDGER} order by id`);
  const applied = rows.map(({ hash }) => hash);
  const edited = known.findIndex((file, index) => applied[index] && !hashesOf(file).includes(applied[index]));
  if (edited === -1) return;
  throw new OperatorError(
    `Migration ${String(edited).padStart(4, '0')} in ${migrationsDir} is not the one that this database has had. Put the original file back, or install the release again. Nothing was changed.`,
  );
}

/**
 * Brings the schema to the first `count` migrations, inside the caller's transaction.
 * Servers that start together take turns, and the later ones find nothing left to do.
 */
export async function applyMigrations(client: ClientBase, count?: number): Promise<void> {
  const known = readMigrationFiles({ migrationsFolder: migrationsDir });
  await client.query("select pg_advisory_xact_lock(hashtext('poultry-market migrations'))");
  const applied = await appliedMigrations(client);
  if (Math.max(applied, count ?? 0) > known.length) {
    throw new OperatorError(
      `This data is from a newer release than this one (${version}). Upgrade to open it.`,
    );
  }
  if (applied === 0) {
    await client.query(`create schema if not exists drizzle;
      create table if not exists ${LEDGER} (id serial primary key, hash text not null, created_at bigint)`);
  }
  await refuseEdited(client, known);
  for (const { sql, hash, folderMillis } of known.slice(applied, count)) {
    for (const statement of sql) await client.query(statement);
    await client.query(`insert into ${LEDGER} (hash, created_at) values ($1, $2)`, [hash, folderMillis]);
  }
}

export function migrate(database: Database): Promise<void> {
  return inTransaction(database.pool, READ_COMMITTED, (client) => applyMigrations(client));
}
