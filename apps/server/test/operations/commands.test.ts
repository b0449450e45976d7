import { existsSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { ORDER_STATUSES, type Offer, type Order } from '@poultry-market/domain';
import pg from 'pg';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createTestDatabase } from '../support/postgres';
import { freePort } from '../support/processes';
import { runCommand, startServer, tempDir } from '../support/server-process';
import { Client, ok, orderIn, overHttp, signUp, Trader } from '../support/traders';
import { SAMPLE } from './contents';

type Env = Record<string, string>;

async function succeeds(args: string[], env: Env) {
  const result = await runCommand(args, env);
  expect(result).toMatchObject({ code: 0, stderr: '' });
  return result.stdout;
}

async function failsInOneLine(args: string[], env: Env, message: RegExp) {
  const { code, stderr } = await runCommand(args, env);
  expect(stderr).toMatch(message);
  expect(stderr).toMatch(/^.+\n$/);
  expect(code).toBe(1);
  return stderr;
}

async function serving(env: Env, args?: string[]) {
  const server = await startServer(env, args);
  onTestFinished(async () => void (await server.kill()));
  return { ...server, transport: overHttp(server.url) };
}

async function sql(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

async function sampleOnPostgres() {
  const env = { DATABASE_URL: await createTestDatabase() };
  await succeeds(['restore', SAMPLE], env);
  return env;
}

it('keeps every order and session through a backup, a restore and a move to PostgreSQL', async () => {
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

  await failsInOneLine(['backup'], first, /in use by another poultry-market process/);
  expect(await server.stop()).toMatchObject({ code: 0, stderr: '' });
  const [, file] = /to (.+)\n/.exec(await succeeds(['backup'], first))!;
  expect(readdirSync(path.dirname(file!)).map((name) => name.split('-')[0])).toEqual(['daily', 'manual']);
  const names = ['', ...readdirSync(first.DATA_DIR, { recursive: true, encoding: 'utf8' })];
  expect(names.filter((name) => statSync(path.join(first.DATA_DIR, name)).mode & 0o077)).toEqual([]);

  const second = { DATA_DIR: tempDir() };
  await succeeds(['restore', file!], second);
  const third = { ...second, DATABASE_URL: await createTestDatabase() };
  await succeeds(['move-to-postgres'], third);
  expect(await farmer.on((await serving(third)).transport).all('/orders')).toEqual(orders);
  expect(await succeeds(['check'], third)).toMatch(/^No violations/);
});

describe('restore', () => {
  it('replaces data only when told to, with no server on it, and after saving it', async () => {
    const env = await sampleOnPostgres();
    const server = await serving(env);
    const { me } = await signUp(server.transport);
    await failsInOneLine(['restore', SAMPLE], env, /already data .* --replace/);
    await failsInOneLine(['restore', SAMPLE, '--replace'], env, /Stop its servers first/);
    await server.stop();

    const [, saved] = /present data to (.+)\n/.exec(await succeeds(['restore', SAMPLE, '--replace'], env))!;
    await failsInOneLine(['reset-password', me.identifier], env, /No account/);
    await succeeds(['restore', saved!, '--replace'], env);
    await succeeds(['reset-password', me.identifier], env);
  });

  it("leaves another program's database alone", async () => {
    const DATABASE_URL = await createTestDatabase();
    await sql(DATABASE_URL, 'CREATE TABLE users ()');
    await failsInOneLine(['restore', SAMPLE, '--replace'], { DATABASE_URL }, /Another program's tables/);
  });
});

it('check names a violation and fails', async () => {
  const env = await sampleOnPostgres();
  await sql(env.DATABASE_URL, 'UPDATE offers SET remaining_kg = 1 WHERE total_kg = 8000');
  expect(await runCommand(['check'], env)).toMatchObject({
    code: 1,
    stdout: expect.stringMatching(/^stock.*: .*[0-9a-f-]{36}/),
    stderr: expect.stringMatching(/Violations in .*: 1\n$/),
  });
});

it('reset-password sets a new password and ends the sessions', async () => {
  const env = { DATABASE_URL: await createTestDatabase() };
  const { transport } = await serving(env);
  const user = await signUp(transport, 'farmer', '+212600000099');
  const [, password] = /New password: (.+)\n/.exec(
    await succeeds(['reset-password', '06 00 00 00 99'], env),
  )!;
  expect((await user.get('/me')).status).toBe(401);
  expect((await user.login('0600000099')).status).toBe(401);
  expect((await user.login('0600000099', password)).status).toBe(200);
});

it('demo serves a lively market to the printed sign-ins, and touches no real data', async () => {
  const [DATA_DIR, TMPDIR] = [tempDir(), tempDir()];
  const DATABASE_URL = `postgres://127.0.0.1:${await freePort()}/closed`;
  const { transport, output, stop } = await serving({ DATA_DIR, DATABASE_URL, TMPDIR }, ['demo']);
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
  expect((await stop()).code).toBe(0);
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
