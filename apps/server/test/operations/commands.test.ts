import { cpSync, existsSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { ORDER_STATUSES, type Offer, type Order } from '@poultry-market/domain';
import { describe, expect, it } from 'vitest';

import { createTestDatabase } from '../support/postgres';
import { freePort } from '../support/processes';
import { tempDir } from '../support/server-process';
import { Client, ok, orderIn, signUp, Trader } from '../support/traders';
import {
  type Env,
  eventually,
  failsInOneLine,
  runQuietly,
  sampleOnPostgres,
  serving,
  sql,
  succeeds,
} from './commands';
import { SAMPLE } from './contents';

it('keeps every order through a move to PostgreSQL, which keeps sessions, and a restore, which ends them', async () => {
  const first = { DATA_DIR: path.join(tempDir(), 'new/folder') };
  const server = await serving(first);
  expect(server.output()).toContain(first.DATA_DIR);
  const [farmer, buyer] = [
    await signUp(server.transport, 'farmer'),
    await signUp(server.transport, 'wholesaler'),
  ];
  for (const status of ORDER_STATUSES) await orderIn(status, farmer, buyer);
  const orders = await farmer.all<Order>('/orders');
  expect(orders).toHaveLength(5);

  await eventually(server.output).toContain('daily backup written');
  expect(await server.stop()).toMatchObject({ code: 0, stderr: '' });
  const [, file] = /to (.+)\n/.exec(await succeeds(['backup'], first))!;
  expect(readdirSync(path.dirname(file!)).map((name) => name.split('-')[0])).toEqual(['daily', 'manual']);
  const names = ['', ...readdirSync(first.DATA_DIR, { recursive: true, encoding: 'utf8' })];
  expect(names.filter((name) => statSync(path.join(first.DATA_DIR, name)).mode & 0o077)).toEqual([]);

  const moved = { ...first, DATABASE_URL: await createTestDatabase() };
  await succeeds(['move-to-postgres'], moved);
  const onPostgres = await serving(moved);
  expect(await farmer.on(onPostgres.transport).all('/orders')).toEqual(orders);
  expect(await succeeds(['check'], moved)).toMatch(/^No violations/);

  const second = { DATA_DIR: tempDir() };
  const copy = path.join(second.DATA_DIR, 'backups', path.basename(file!));
  cpSync(file!, copy);
  await succeeds(['restore', copy], second);
  // A start that fails does not spend the day's backup.
  await failsInOneLine(['serve'], { ...second, PORT: new URL(onPostgres.url).port }, /Port \d+ is in use/);
  expect(readdirSync(path.dirname(copy)).map((name) => name.split('-')[0])).toEqual(['manual', 'restored']);

  const restored = (await serving(second)).transport;
  expect((await farmer.on(restored).get('/me')).status).toBe(401);
  expect((await farmer.on(restored).refresh(farmer.session.refreshToken)).status).toBe(401);
  const again = new Trader(restored, await ok(new Client(restored).login(farmer.me.identifier)));
  expect(await again.all('/orders')).toEqual(orders);
});

describe('restore', () => {
  it('replaces data only when told to, with no server on it, and after saving it', async () => {
    const env = { ...(await sampleOnPostgres()), DATA_DIR: tempDir() };
    const server = await serving(env);
    const { me } = await signUp(server.transport);
    await failsInOneLine(['restore', SAMPLE], env, /already data .* --replace/);
    await failsInOneLine(['restore', SAMPLE, '--replace'], env, /Stop its servers first/);
    await failsInOneLine(['move-to-postgres'], env, /already data .* --replace/);
    expect(readdirSync(env.DATA_DIR)).toEqual([]);
    await server.stop();

    const [, saved] = /replaced data to (.+)\n/.exec(await succeeds(['restore', SAMPLE, '--replace'], env))!;
    await failsInOneLine(['reset-password', me.identifier], env, /No account/);
    await succeeds(['restore', saved!, '--replace'], env);
    await succeeds(['reset-password', me.identifier], env);
  });
});

it('check names a violation and fails', async () => {
  const env = await sampleOnPostgres();
  await sql(env.DATABASE_URL, "UPDATE offers SET remaining_kg = 1 WHERE label = 'Bâtiment B'");
  expect(await runQuietly(['check'], env)).toMatchObject({
    code: 1,
    stdout: expect.stringMatching(/^stock.*: .*[0-9a-f-]{36}/),
    stderr: expect.stringMatching(/Violations in .*: 1\n$/),
  });
});

it('demo serves a lively market to the printed sign-ins, and touches no real data', async () => {
  const [DATA_DIR, TMPDIR] = [tempDir(), tempDir()];
  const DATABASE_URL = `postgres://127.0.0.1:${await freePort()}/closed`;
  const { transport, output, pid, ended } = await serving({ DATA_DIR, DATABASE_URL, TMPDIR }, ['demo']);
  const signIns = [...output().matchAll(/(Farmer|Wholesaler): +(\S+) +password (\S+)/g)];
  expect(signIns).toHaveLength(2);
  for (const [, role, phone, password] of signIns) {
    const trader = new Trader(transport, await ok(new Client(transport).login(phone, password)));
    expect(trader.me.role).toBe(role!.toLowerCase());
    const orders = await trader.all<Order>('/orders');
    expect(new Set(orders.map((order) => order.status))).toEqual(new Set(ORDER_STATUSES));
    expect(new Set(orders.map((order) => order.createdAt.slice(0, 10))).size).toBeGreaterThan(3);
    if (trader.me.role === 'farmer') continue;
    expect(new Set((await trader.all<Offer>('/offers')).map((offer) => offer.region)).size).toBe(8);
  }
  process.kill(pid, 'SIGHUP');
  expect((await ended).code).toBe(0);
  expect([...readdirSync(DATA_DIR), ...readdirSync(TMPDIR)]).toEqual([]);
});

describe('a mistake gets one line, and creates nothing', () => {
  const notABackup = path.join(tempDir(), 'notes.txt');
  writeFileSync(notABackup, 'notes');

  it.each<[string[], Env, RegExp]>([
    [['serve'], { PORT: 'eighty' }, /PORT must be a whole number/],
    [['serve'], { DATA_DIR: notABackup }, /Cannot open the embedded database/],
    [['check'], {}, /There is no data/],
    [['backup', notABackup], {}, /already exists/],
    [['restore', notABackup], {}, /not a Poultry Market backup/],
    [['restore', `${notABackup}.missing`], {}, /no such file/],
    [['restore'], {}, /missing required argument/],
    [['move-to-postgres'], {}, /Set DATABASE_URL/],
  ])('%j with %j', async (args, env, message) => {
    const DATA_DIR = path.join(tempDir(), 'data');
    await failsInOneLine(args, { DATA_DIR, ...env }, message);
    expect(existsSync(DATA_DIR)).toBe(false);
  });

  it('an unreachable database, whose password stays unprinted', async () => {
    const DATABASE_URL = `postgres://market:hunter2@localhost:${await freePort()}/market`;
    expect(await failsInOneLine(['serve'], { DATABASE_URL }, /ECONNREFUSED/)).not.toContain('hunter2');
  });

  it('a busy port, and a database from a newer release', async () => {
    const DATABASE_URL = await createTestDatabase();
    const { port: PORT } = new URL((await serving({ DATABASE_URL })).url);
    await failsInOneLine(['serve'], { DATABASE_URL, PORT }, new RegExp(`Port ${PORT} is in use`));
    await sql(DATABASE_URL, "INSERT INTO drizzle.__drizzle_migrations (hash, created_at) VALUES ('', 9e15)");
    await failsInOneLine(['serve'], { DATABASE_URL }, /newer release/);
  });
});
