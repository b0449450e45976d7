import { once } from 'node:events';
import { chmodSync, mkdirSync, readdirSync, renameSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import type { Client } from 'pg';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { auditDatabase } from '../../src/audit/audit-database';
import { verifyBackup } from '../../src/backup/file';
import { type Place, withDatabase, withDatabaseToScan } from '../../src/cli/databases';
import { type EmbeddedDatabase, openEmbeddedDatabase } from '../../src/db/embedded';
import { removeAbandonedCopies } from '../../src/db/embedded/copies';
import { socketsFolder } from '../../src/db/embedded/sockets';
import { createStore } from '../../src/db/store';
import { inTransaction, READ_COMMITTED } from '../../src/db/transaction';
import { waitForOutput } from '../support/processes';
import { spawnCommand, tempDir } from '../support/server-process';
import { type StandIn, startStandIn } from '../support/stand-in';
import { orderIn, signUp } from '../support/traders';
import { failsInOneLine, serving, succeeds } from './commands';
import { SAMPLE } from './contents';
import { envOf, newDataFolder, newPostgres } from './places';

/** Its path is longer than a socket's may be. */
async function newDeepFolder(): Promise<Place> {
  const dataDir = path.join(tempDir(), 'deep'.repeat(30));
  renameSync((await newDataFolder()).dataDir, dataDir);
  return { dataDir };
}

it.each([
  ['the embedded database', newDeepFolder],
  ['PostgreSQL', newPostgres],
])('every command but restore works beside a server on %s', async (_, newPlace) => {
  const env = envOf(await newPlace());
  const server = await serving(env);
  const user = await signUp(server.transport, 'farmer', '+212600000099');
  const stream = await fetch(`${server.url}/api/events`, {
    headers: { authorization: `Bearer ${user.token}` },
  });

  const [reset, checked, saved] = await Promise.all([
    succeeds(['reset-password', '06 00 00 00 99'], env),
    succeeds(['check'], env),
    succeeds(['backup'], env),
  ]);
  // It ends only if the server hears of the sign-out.
  await stream.text();
  expect((await user.get('/me')).status).toBe(401);
  expect((await user.login('0600000099')).status).toBe(401);
  expect((await user.login('0600000099', /New password: (.+)\n/.exec(reset)![1])).status).toBe(200);
  expect(checked).toMatch(/^No violations/);
  expect((await verifyBackup(/to (.+)\n/.exec(saved)![1]!)).totalRows).toBeGreaterThan(0);

  await failsInOneLine(['restore', SAMPLE, '--replace'], env, /Stop .* first/);
  expect(await server.stop()).toMatchObject({ code: 0, stderr: '' });
});

it('a server that starts during a command waits for it, or for a stop', async () => {
  const place = await newDataFolder();
  const command = await openEmbeddedDatabase(place.dataDir);
  const impatient = await spawnCommand(['serve'], envOf(place));
  await waitForOutput(impatient.child, /Waiting for the command/);
  impatient.child.kill();
  expect(await impatient.ended).toMatchObject({ code: 0, stderr: '' });

  const { child, ended } = await spawnCommand(['serve'], envOf(place));
  await waitForOutput(child, /Waiting for the command/);
  await Promise.all([waitForOutput(child, /is ready at/), command.close()]);
  child.kill();
  expect(await ended).toMatchObject({ code: 0, stderr: '' });
});

describe('a command beside the embedded server', () => {
  let place: Place;
  let served: EmbeddedDatabase;
  let server: StandIn;
  beforeAll(async () => {
    place = await newDataFolder();
    mkdirSync(socketsFolder(place.dataDir));
    for (const folder of [place.dataDir, socketsFolder(place.dataDir)]) chmodSync(folder, 0o777);
    served = await openEmbeddedDatabase(place.dataDir);
    server = await startStandIn({ database: served });
    await served.admitCommands();
  });
  afterAll(() => server.close());

  const store = (name: string) => `INSERT INTO secrets VALUES ('${name}', '')`;
  const isStored = async (name: string) =>
    (await served.pool.query('SELECT FROM secrets WHERE name = $1', [name])).rowCount === 1;

  it("comes in through a folder that is its owner's alone", () => {
    expect(statSync(socketsFolder(place.dataDir)).mode & 0o777).toBe(0o700);
  });

  it('shares statements with the server, whichever runs them first', async () => {
    const long = 'دجاج'.repeat(100_000);
    const query = { name: 'shared', text: 'SELECT $1::text', values: [long], rowMode: 'array' as const };
    await withDatabase(place, async (joined) => {
      for (const { pool } of [joined, served, joined, served])
        expect((await createStore(pool).run(query)).rows).toEqual([[long]]);
    });
  });

  it('gets its SQL errors, and goes on after one', () =>
    withDatabase(place, async ({ pool }) => {
      await expect(pool.query('SELECT $1::int', ['seven'])).rejects.toMatchObject({ code: '22P02' });
      expect((await pool.query('SELECT $1::int AS n', [7])).rows).toEqual([{ n: 7 }]);
    }));

  it("never lands inside a request's transaction", () =>
    withDatabase(place, async ({ pool }) => {
      const request = await served.pool.connect();
      await request.query('BEGIN');
      const storing = pool.query(store('outside'));
      await expect.poll(() => served.pool.waitingCount, { timeout: 60_000 }).toBeGreaterThan(0);
      request.release(true);
      await storing;
      expect(await isStored('outside')).toBe(true);
    }));

  it.each(['stalls', 'stalls after an error', 'dies'])(
    'is rolled back when it %s in a transaction, and the market goes on',
    async (fate) => {
      const command = withDatabase(place, ({ pool }) =>
        inTransaction(pool, READ_COMMITTED, async (client) => {
          const { stream } = (client as Client).connection;
          const cut = once(stream, 'close');
          await client.query(store(fate));
          if (fate === 'stalls after an error') await client.query('SELECT 1 / 0').catch(() => {});
          if (fate === 'dies') stream.destroy();
          expect((await server.testUser.get('/me')).status).toBe(200);
          await cut;
        }),
      );
      await expect(command).rejects.toThrow(/Run the command again/);
      expect(await isStored(fate)).toBe(false);
    },
  );

  it('scans a consistent copy, while orders are being accepted', async () => {
    const accepted: string[] = [];
    const trade = async () =>
      accepted.push((await orderIn('accepted', await server.farmer(), await server.wholesaler())).id);
    await trade();
    let trading = true;
    const trades = Array.from({ length: 2 }, async () => {
      while (trading) await trade();
    });
    onTestFinished(async () => {
      trading = false;
      await Promise.all(trades);
    });

    const acknowledged = [...accepted];
    await withDatabaseToScan(place, async (copy) => {
      const later = await orderIn('accepted', await server.farmer(), await server.wholesaler());
      const ids = (await copy.pool.query('SELECT id FROM orders')).rows.map(({ id }) => id);
      expect(ids).toEqual(expect.arrayContaining(acknowledged));
      expect(ids).not.toContain(later.id);
      expect(await auditDatabase(copy)).toEqual([]);
    });
  });

  it("keeps its copy while it reads, and a killed reader's is removed", async () => {
    const copies = path.join(place.dataDir, 'database.copies');
    mkdirSync(path.join(copies, 'abandoned/database'), { recursive: true });
    await withDatabaseToScan(place, async () => {
      await removeAbandonedCopies(place.dataDir);
      expect(readdirSync(copies)).toEqual([expect.not.stringMatching('abandoned')]);
    });
    expect(readdirSync(copies)).toEqual([]);
  });
});

it('refuses every command on the copy that a move left behind, until its mark is deleted', async () => {
  const folder = await newDataFolder();
  const [stale, moved] = [envOf(folder), envOf(await newPostgres(folder.dataDir))];
  const server = await serving(stale);
  await failsInOneLine(['move-to-postgres'], moved, /Stop that one first/);
  await server.stop();
  await succeeds(['move-to-postgres'], moved);

  const cause = /has moved to PostgreSQL.* DATABASE_URL/;
  for (const args of [
    ['serve'],
    ['check'],
    ['backup'],
    ['reset-password', '0600000001'],
    ['restore', SAMPLE, '--replace'],
  ])
    await failsInOneLine(args, stale, cause);
  const refusal = await failsInOneLine(['move-to-postgres', '--replace'], moved, cause);

  rmSync(/delete (.+)\n/.exec(refusal)![1]!);
  await succeeds(['check'], stale);
});
