import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { describe, expect, it, onTestFinished } from 'vitest';

import { verifyBackup } from '../../src/backup/file';
import type { Database } from '../../src/db/database';
import { migrate } from '../../src/db/migrate';
import { openPostgres } from '../../src/db/postgres';
import * as schema from '../../src/db/schema';
import { OperatorError } from '../../src/operator-error';
import { migrationsDir } from '../../src/paths';
import { createTestDatabase } from '../support/postgres';
import { SAMPLE } from './contents';
import { rewriteMigrationFile } from './migrations-folder';

/** Someone's data has had these. Add a line at each release, and never change one. */
const RELEASED = [
  {
    tag: '0000_initial',
    when: 1799220797888,
    sha256: '61c00b85a8b3d7cba073b06bfcc615ba70ab9a803956c678bb6081e95f22967c',
  },
  {
    tag: '0001_history_and_marks',
    when: 1799253940193,
    sha256: 'b77878b4be87af0329ab3227d1e18fee4e10fd5cf72ddb9bd67e462c9235a1cd',
  },
  {
    tag: '0002_loads_and_ages',
    when: 1799257779615,
    sha256: '2cfafff3f1774d8ad890fd64ca1d4c6a9f45047b46f088c6126633dd996a1122',
  },
  {
    tag: '0003_fair_market',
    when: 1799269258815,
    sha256: '57fa37968e6b2daa836e8d97685143ed15be0b372e44755a100f577c4537eb50',
  },
  {
    tag: '0004_lighter_writes',
    when: 1799273130662,
    sha256: 'b0fa0aa13a804c5034d01132b4617536a1e20d0553ae2cda870e87ec925fe794',
  },
];

// Its ES module build does not load.
const kit: typeof import('drizzle-kit/api') = createRequire(import.meta.url)('drizzle-kit/api');

const read = (name: string) => readFileSync(path.join(migrationsDir, name), 'utf8').replaceAll('\r\n', '\n');
const sha256 = (text: string) => createHash('sha256').update(text).digest('hex');
const withCrLf = (text: string) => text.replace(/\r?\n/g, '\r\n');

async function emptyDatabase() {
  const database = await openPostgres(await createTestDatabase());
  onTestFinished(() => database.close());
  return database;
}

async function migratedDatabase() {
  const database = await emptyDatabase();
  await migrate(database);
  return database;
}

describe('a released migration', () => {
  it('is as it was released', async () => {
    const entries: { tag: string; when: number }[] = JSON.parse(read('meta/_journal.json')).entries;
    const found = entries.map(({ tag, when }) => ({ tag, when, sha256: sha256(read(`${tag}.sql`)) }));
    expect(found.slice(0, RELEASED.length)).toEqual(RELEASED);
    expect(RELEASED.length).toBeGreaterThanOrEqual((await verifyBackup(SAMPLE)).migrations);
  });

  it('stops the start when it differs from the one that the database had', async () => {
    const database = await migratedDatabase();
    rewriteMigrationFile('0000_initial.sql', (text) =>
      text.replace('between 0.5 and 6', 'between 0.5 and 7'),
    );
    const refusal = await migrate(database).catch((error: unknown) => error);
    expect(refusal).toBeInstanceOf(OperatorError);
    expect(String(refusal)).toMatch(/Migration 0000 in \S+ is not the one .* Nothing was changed/);
  });

  it("may have another checkout's line endings, in the file or in the ledger", async () => {
    const [fromLf, fromCrLf] = [await migratedDatabase(), await migratedDatabase()];
    await fromCrLf.pool.query('update drizzle.__drizzle_migrations set hash = $1 where id = 1', [
      sha256(withCrLf(read('0000_initial.sql'))),
    ]);
    await expect(migrate(fromCrLf)).resolves.toBeUndefined();
    rewriteMigrationFile('0000_initial.sql', withCrLf);
    await expect(migrate(fromLf)).resolves.toBeUndefined();
  });
});

describe('schema.ts', () => {
  /** As PostgreSQL words it, and in no order, since a migration can only add a column at the end. */
  async function definitionsIn({ pool }: Database) {
    const { rows } = await pool.query<{ line: string }>(`
      select concat_ws(' ', attrelid::regclass, attname, format_type(atttypid, atttypmod),
        case when attnotnull then 'not null' end, pg_get_expr(adbin, adrelid)) as line
      from pg_attribute join pg_class on pg_class.oid = attrelid
        left join pg_attrdef on (adrelid, adnum) = (attrelid, attnum)
      where relnamespace = 'public'::regnamespace and relkind <> 'i' and attnum > 0 and not attisdropped
      union all select concat_ws(' ', conrelid::regclass, conname, pg_get_constraintdef(oid))
      from pg_constraint where connamespace = 'public'::regnamespace and contype <> 'n'
      union all select indexdef from pg_indexes where schemaname = 'public'
      union all select concat_ws(' ', enumtypid::regtype, array_agg(enumlabel order by enumsortorder))
      from pg_enum group by enumtypid`);
    return rows.map(({ line }) => line).sort();
  }

  it("equals drizzle-kit's last snapshot, so `npm run db:generate` has nothing to add", () => {
    const snapshots = readdirSync(path.join(migrationsDir, 'meta')).filter((name) => /^\d/.test(name));
    const generated = JSON.parse(read(`meta/${snapshots.sort().at(-1)}`));
    const declared = JSON.parse(JSON.stringify(kit.generateDrizzleJson(schema)));
    const { id, prevId, _meta } = generated;
    expect({ ...declared, id, prevId, _meta }).toEqual(generated);
  });

  it('equals what the SQL of the migrations builds', async () => {
    const declared = await emptyDatabase();
    const statements = await kit.generateMigration(
      kit.generateDrizzleJson({}),
      kit.generateDrizzleJson(schema),
    );
    for (const statement of statements) await declared.pool.query(statement);
    const built = await definitionsIn(await migratedDatabase());
    expect(built).toContain('orders requested_kg integer not null');
    expect(built).toEqual(await definitionsIn(declared));
  });
});
