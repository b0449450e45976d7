import fs, { existsSync, mkdirSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import path from 'node:path';

import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import type { Database } from '../../src/db/database';
import { openEmbeddedDatabase, openMemoryDatabase } from '../../src/db/embedded';
import { tempDir } from '../support/server-process';

describe('the adapter', () => {
  let database: Database;
  beforeAll(async () => {
    database = await openMemoryDatabase();
    await database.pool.query('CREATE TABLE birds (id int PRIMARY KEY)');
  });
  afterAll(() => database.close());

  const insert = (id: number) => ({ name: 'insert', text: 'INSERT INTO birds VALUES ($1)', values: [id] });

  it("answers Drizzle's queries", async () => {
    const { rows } = await drizzle(database.pool).execute(sql`SELECT ${'دجاج'}::text AS word`);
    expect(rows).toEqual([{ word: 'دجاج' }]);
  });

  it("reports pg's own errors, and keeps its prepared statements after one", async () => {
    await database.pool.query(insert(1));
    const [repeated, next] = [database.pool.query(insert(1)), database.pool.query(insert(2))];
    await expect(repeated).rejects.toBeInstanceOf(pg.DatabaseError);
    expect((await next).rowCount).toBe(1);
  });

  it('gives each pipelined statement its own answer', async () => {
    const client = await database.pool.connect();
    const answers = ['7', 'seven', '8'].map((value) =>
      client.query('SELECT $1::int AS n', [value]).then(
        ({ rows }) => rows[0].n,
        (error) => error.code,
      ),
    );
    expect(await Promise.all(answers)).toEqual([7, '22P02', 8]);
    client.release();
  });

  it('rolls back a transaction whose client is given up', async () => {
    const client = await database.pool.connect();
    await client.query('BEGIN');
    await client.query(insert(3));
    client.release(true);
    expect((await database.pool.query('SELECT FROM birds WHERE id = 3')).rowCount).toBe(0);
  });

  it('passes on the committed notifications of its channel', async () => {
    const heard: string[] = [];
    await database.listen('wanted', (payload) => heard.push(payload), vi.fn());
    await database.listen('other', vi.fn(), vi.fn());
    await database.pool.query("BEGIN; NOTIFY wanted, 'undone'; ROLLBACK");
    await database.pool.query("NOTIFY other, 'elsewhere'; NOTIFY wanted, 'done'");
    expect(heard).toEqual(['done']);
  });
});

describe('the database on disk', () => {
  const dataDir = tempDir();
  const interrupted = path.join(dataDir, 'database.partial');
  let database: Database;
  beforeAll(async () => {
    mkdirSync(interrupted);
    writeFileSync(path.join(interrupted, 'PG_VERSION'), '19\n');
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    database = await openEmbeddedDatabase(dataDir);
  });
  afterAll(async () => {
    await database.close();
    vi.useRealTimers();
  });

  const valueOf = async (query: string) => Object.values((await database.pool.query(query)).rows[0])[0];

  it('starts afresh after an interrupted first start', async () => {
    expect(existsSync(interrupted)).toBe(false);
    expect(await valueOf('SELECT 1')).toBe(1);
  });

  // Another major version cannot open the folders of installed servers. It would need a backup and a restore.
  it('is PostgreSQL 19', async () => {
    expect(await valueOf('SHOW server_version')).toMatch(/^19\b|^19beta/);
  });

  it('syncs each commit to the disk before answering', async () => {
    const fsyncSync = vi.spyOn(fs, 'fsyncSync');
    syncBuiltinESMExports();
    onTestFinished(() => {
      fsyncSync.mockRestore();
      syncBuiltinESMExports();
    });
    await database.pool.query('CREATE TABLE synced (n int)');
    for (let n = 0; n < 10; n++) {
      fsyncSync.mockClear();
      await database.pool.query('INSERT INTO synced VALUES ($1)', [n]);
      expect(fsyncSync).toHaveBeenCalled();
    }
  });

  it('refuses a second opener', async () => {
    await expect(openEmbeddedDatabase(dataDir)).rejects.toThrow(/in use by another/);
  });

  it('vacuums worn tables and checkpoints by itself', async () => {
    const checkpoint = 'SELECT checkpoint_lsn FROM pg_control_checkpoint()';
    const before = await valueOf(checkpoint);
    await database.pool.query('CREATE TABLE worn AS SELECT generate_series(1, 1000); CREATE TABLE quiet ()');
    await database.pool.query('SELECT pg_stat_force_next_flush()');
    vi.advanceTimersToNextTimer();
    await expect.poll(() => valueOf(checkpoint), { timeout: 60_000 }).not.toBe(before);
    const vacuumed = 'SELECT array_agg(relname::text) FROM pg_stat_user_tables WHERE last_vacuum IS NOT NULL';
    expect(await valueOf(vacuumed)).toEqual(['worn']);
  });
});

it.each(['database', 'lock'])("leaves alone a data folder whose %s is another user's", async (name) => {
  const dataDir = tempDir();
  mkdirSync(path.join(dataDir, name));
  const { uid } = statSync(dataDir);
  const getuid = vi.spyOn(process, 'getuid').mockReturnValue(uid + 1);
  onTestFinished(() => getuid.mockRestore());
  await expect(openEmbeddedDatabase(dataDir)).rejects.toThrow(`sudo -u '#${uid}' env DATA_DIR=${dataDir} `);
  expect(readdirSync(dataDir, { recursive: true })).toEqual([name]);
});
