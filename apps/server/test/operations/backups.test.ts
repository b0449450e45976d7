import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { auditDatabase } from '../../src/audit/audit-database';
import { backUp } from '../../src/backup/back-up';
import { type Batch, verifyBackup, writeBackupFile } from '../../src/backup/file';
import { restore } from '../../src/backup/restore';
import type { Database } from '../../src/db/database';
import { openMemoryDatabase } from '../../src/db/embedded';
import { openPostgres } from '../../src/db/postgres';
import { DATABASES } from '../support/both-databases';
import { createTestDatabase } from '../support/postgres';
import { tempDir } from '../support/server-process';
import { startStandIn } from '../support/stand-in';
import { orderIn } from '../support/traders';
import { succeeds } from './commands';
import { contentsOf, SAMPLE } from './contents';
import { envOf, newDataFolder, newPostgres } from './places';

const newFile = () => path.join(tempDir(), 'backup.jsonl.gz');
const sampleBytes = readFileSync(SAMPLE);
const sampleText = gunzipSync(sampleBytes).toString();

function fileOf(content: Buffer | string) {
  const file = newFile();
  writeFileSync(file, content);
  return file;
}

async function restoreInto(database: Database, file: string) {
  await restore(database, await verifyBackup(file), { keepSessions: true });
}

let market: Database;
beforeAll(async () => {
  market = await openMemoryDatabase();
  await restoreInto(market, SAMPLE);
});
afterAll(() => market.close());

it('carries every value from the embedded database to PostgreSQL and back', async () => {
  const awkward = 'a\u2028b\r\n\\N \'); "🐔" \\u0000 NULL';
  await market.pool.query('UPDATE offers SET note = $1 WHERE note IS NULL', [awkward]);
  await market.pool.query("INSERT INTO secrets SELECT n, '' FROM generate_series(1, 1200) n");
  const before = await contentsOf(market);
  expect(Object.keys(before).filter((table) => before[table]!.length === 0)).toEqual([]);

  const url = await createTestDatabase();
  const postgres = await openPostgres(`${url}?options=${encodeURIComponent('-c datestyle=SQL,DMY')}`);
  onTestFinished(() => postgres.close());
  for (const [from, to] of [
    [market, postgres],
    [postgres, market],
  ] as const) {
    const file = newFile();
    await backUp(from, file);
    await restoreInto(to, file);
    expect(await contentsOf(to)).toEqual(before);
  }
});

it('restores everything but the sessions', async () => {
  const [before, file] = [await contentsOf(market), newFile()];
  await backUp(market, file);
  const copy = await openPostgres(await createTestDatabase());
  onTestFinished(() => copy.close());
  await restore(copy, await verifyBackup(file));
  expect(before.sessions).not.toEqual([]);
  expect(await contentsOf(copy)).toEqual({ ...before, sessions: [], device_tokens: [] });
});

it('has a schema of plain tables, which is all that a backup carries', async () => {
  const { rows } = await market.pool.query(`
    SELECT sequencename::text AS name FROM pg_sequences WHERE schemaname = 'public'
    UNION SELECT tgname FROM pg_trigger WHERE NOT tgisinternal
    UNION SELECT attname FROM pg_attribute WHERE attgenerated <> ''`);
  expect(rows).toEqual([]);
});

it.each(DATABASES)('takes a consistent backup of $name while orders are being accepted', async ({ open }) => {
  const server = await startStandIn({ database: await open() });
  onTestFinished(() => server.close());
  const [farmer, buyer] = [await server.farmer(), await server.wholesaler()];
  await orderIn('accepted', farmer, buyer);
  let trading = true;
  const trades = Array.from({ length: 4 }, async () => {
    while (trading) await orderIn('accepted', farmer, buyer);
  });
  const files = [newFile(), newFile(), newFile()];
  for (const file of files) await backUp(server.database, file);
  trading = false;
  await Promise.all(trades);

  const copy = await openMemoryDatabase();
  onTestFinished(() => copy.close());
  for (const file of files) {
    await restoreInto(copy, file);
    expect((await contentsOf(copy)).orders).not.toEqual([]);
    expect(await auditDatabase(copy)).toEqual([]);
  }
});

it.each([
  ['the embedded database', newDataFolder],
  ['PostgreSQL', newPostgres],
])('restores into %s more text than the heap can hold', async (_, newPlace) => {
  const value = 'x'.repeat(10_000);
  async function* megabytes(): AsyncGenerator<Batch> {
    for (let n = 0; n < 120; n++) {
      const rows = Array.from({ length: 100 }, (_, row) => [`${n}.${row}`, value]);
      yield { table: 'secrets', columns: ['name', 'value'], rows };
    }
  }
  const file = newFile();
  await writeBackupFile(file, await verifyBackup(SAMPLE), megabytes());
  const env = { ...envOf(await newPlace()), NODE_OPTIONS: '--max-old-space-size=80' };
  expect(await succeeds(['restore', file], env)).toContain('Restored 12000 rows');
});

describe('a bad file', () => {
  const flipped = Buffer.from(sampleBytes);
  flipped[flipped.length - 6]! ^= 1;

  it.each([
    ['is empty', '', /not a Poultry Market backup/],
    ['is plain text', 'COPY users FROM stdin;', /not a Poultry Market backup/],
    ["is another program's", gzipSync('{"format":"other"}\n'), /not a Poultry Market backup/],
    ['is one endless line', gzipSync(Buffer.alloc(20_000_000)), /not a Poultry Market backup/],
    ['is cut in half', sampleBytes.subarray(0, sampleBytes.length / 2), /damaged/],
    ['lacks its last byte', sampleBytes.subarray(0, -1), /damaged/],
    ['fails its checksum', flipped, /damaged/],
    ['lacks its last line', gzipSync(sampleText.replace(/.*\n$/, '')), /cut short/],
    ['lacks a table', gzipSync(sampleText.replace(/^.*"table":"sessions".*\n/m, '')), /cut short/],
  ])('is refused when it %s', async (_, content, message) => {
    await expect(verifyBackup(fileOf(content))).rejects.toThrow(message);
  });

  it.each([
    ['is from a newer release', sampleText.replace(/"migrations":\d+/, '"migrations":999'), /newer release/],
    [
      'has an order with no offer',
      sampleText.replace(/("table":"offers".*?"rows":\[\[")[^-]+/, '$1deadbeef'),
      /foreign key/,
    ],
  ])('changes nothing when it %s', async (_, text, message) => {
    const before = await contentsOf(market);
    await expect(restoreInto(market, fileOf(gzipSync(text)))).rejects.toThrow(message);
    expect(await contentsOf(market)).toEqual(before);
  });
});

it("never drops another program's table", async () => {
  await market.pool.query('CREATE TABLE invoices AS SELECT 1');
  await expect(restoreInto(market, SAMPLE)).rejects.toThrow(/invoices/);
  expect((await contentsOf(market)).invoices).toHaveLength(1);
  await market.pool.query('DROP TABLE invoices');
});
