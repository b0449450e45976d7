import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

import { describe, expect, it } from 'vitest';

import { createTestDatabase } from '../support/postgres';
import { tempDir } from '../support/server-process';
import { failsInOneLine, sampleOnPostgres, sql } from './commands';
import { SAMPLE } from './contents';

function folderWith(files: Record<string, string | Buffer>) {
  const folder = tempDir();
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
    writeFileSync(path.join(folder, name), content);
  }
  return folder;
}

describe('the embedded database', () => {
  it('is not made anew over a damaged one', async () => {
    const DATA_DIR = folderWith({ 'database/base/1': 'rows' });
    await failsInOneLine(['serve'], { DATA_DIR }, /no PG_VERSION.* move that folder aside .* restore/);
    expect(readdirSync(path.join(DATA_DIR, 'database'))).toEqual(['base']);
  });

  it('says what to do when it does not start', async () => {
    const DATA_DIR = folderWith({ 'database/PG_VERSION': '19\n' });
    await failsInOneLine(['serve'], { DATA_DIR }, /does not start.* owns every file.* restore/);
  });

  it('is not made anew beside backups', async () => {
    const DATA_DIR = folderWith({
      'backups/daily-2030-03-02.jsonl.gz': '',
      'backups/daily-2030-03-03.jsonl.gz.cut.partial': '',
      'backups/manual-2030-03-01T08-00-00.000Z.jsonl.gz': '',
    });
    await failsInOneLine(['serve'], { DATA_DIR }, /restore \S+daily-2030-03-02.jsonl.gz .* empty market/);
    expect(readdirSync(DATA_DIR)).toEqual(['backups']);
  });
});

describe('a PostgreSQL database', () => {
  const DRIZZLE_LEDGER = `CREATE SCHEMA drizzle;
    CREATE TABLE drizzle.__drizzle_migrations AS SELECT 1 AS id, 'theirs' AS hash, 1::bigint AS created_at`;

  it.each([
    [['serve'], ''],
    [['check'], ''],
    [['restore', SAMPLE, '--replace'], ''],
    [['backup'], DRIZZLE_LEDGER],
  ])("is refused by %j when it is another program's", async (args, ledger) => {
    const DATABASE_URL = await createTestDatabase();
    await sql(DATABASE_URL, `CREATE TABLE invoices (); ${ledger}`);
    await failsInOneLine(args, { DATABASE_URL }, /Another program's tables/);
    await expect(sql(DATABASE_URL, 'TABLE offers')).rejects.toThrow(/does not exist/);
  });

  it('is refused unless it is in UTF-8', async () => {
    const url = await createTestDatabase();
    await sql(url, `CREATE DATABASE ${path.basename(url)}_latin ENCODING LATIN1 TEMPLATE template0`);
    await failsInOneLine(['serve'], { DATABASE_URL: `${url}_latin` }, /LATIN1.*UTF8/);
  });

  it('leaves no backup behind when its replacement is refused midway', async () => {
    const text = gunzipSync(readFileSync(SAMPLE)).toString();
    const DATA_DIR = folderWith({ newer: gzipSync(text.replace(/"migrations":\d+/, '"migrations":999')) });
    const env = { ...(await sampleOnPostgres()), DATA_DIR };
    await failsInOneLine(['restore', path.join(DATA_DIR, 'newer'), '--replace'], env, /newer release/);
    expect(readdirSync(path.join(DATA_DIR, 'backups'))).toEqual([]);
  });
});
