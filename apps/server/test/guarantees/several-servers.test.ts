import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { appliedMigrations, applyMigrations } from '../../src/db/migrate';
import { migrationsDir } from '../../src/paths';
import { openEvents, PATIENTLY } from '../support/event-stream';
import { startCluster } from '../support/postgres';
import { type ServerProcess, startServer } from '../support/server-process';
import { answerOf, Client, ok, overHttp, PASSWORD, signUp, Trader, withKey } from '../support/traders';

let cluster: Awaited<ReturnType<typeof startCluster>>;
let settings: { DATABASE_URL: string };
let east: ServerProcess;
let west: ServerProcess;

beforeAll(async () => {
  cluster = await startCluster();
  settings = { DATABASE_URL: await cluster.createDatabase() };
  [east, west] = await Promise.all([startServer(settings), startServer(settings)]);
});

afterAll(async () => {
  await Promise.all([east.stop(), west.stop()]);
  await cluster.destroy();
});

const at = (server: ServerProcess) => overHttp(server.url);

async function withOwnConnection<Result>(work: (client: pg.Client) => Promise<Result>) {
  const client = new pg.Client(settings.DATABASE_URL).on('error', () => {});
  await client.connect();
  return work(client).finally(() => client.end());
}

it('sees a migration that was committed after its own connection found none', async () => {
  const url = await cluster.createDatabase();
  const [late, early] = [new pg.Client(url), new pg.Client(url)];
  await Promise.all([late.connect(), early.connect()]);
  await late.query('begin');
  expect(await appliedMigrations(late)).toBe(0);
  await applyMigrations(early);
  const seen = await appliedMigrations(late);
  await Promise.all([late.end(), early.end()]);
  expect(seen).toBe(readMigrationFiles({ migrationsFolder: migrationsDir }).length);
});

it('two servers that start at once migrate an empty database once, and honour each other’s tokens', async () => {
  const applied = await withOwnConnection((client) =>
    client.query('select from drizzle.__drizzle_migrations'),
  );
  expect(applied.rowCount).toBe(readMigrationFiles({ migrationsFolder: migrationsDir }).length);

  const farmer = await signUp(at(east), 'farmer');
  expect(await answerOf(farmer.on(at(west)).get('/me/offers'))).toBe('200');
  const renewed = await ok(new Client(at(west)).refresh(farmer.session.refreshToken));
  expect(await answerOf(new Trader(at(east), renewed).get('/me/offers'))).toBe('200');
});

it('each party hears of a change made on the other server, and can read it at once', async () => {
  const [farmer, buyer] = await Promise.all([signUp(at(east), 'farmer'), signUp(at(west), 'wholesaler')]);
  const [farmers, buyers] = [await openEvents(east.url, farmer), await openEvents(west.url, buyer)];

  const order = await buyer.order(await farmer.offer(), 100);
  await expect.poll(farmers.orderIds, PATIENTLY).toEqual([order.id]);
  const accepting = farmer.act(order, 'accept');
  await expect.poll(buyers.orderIds, PATIENTLY).toEqual([order.id, order.id]);

  expect((await buyer.readOrder(order)).status).toBe('accepted');
  await ok(accepting);
});

describe('a stream on one server ends with its session on the other', () => {
  const ENDINGS: [string, (phone: Trader, otherPhone: Trader) => Promise<unknown>, string][] = [
    ['signing out', (phone) => ok(phone.send('POST', '/auth/logout')), '200'],
    [
      'a password change elsewhere',
      (_, other) =>
        ok(other.send('PUT', '/me/password', { currentPassword: PASSWORD, newPassword: 'four hens now' })),
      '200',
    ],
    [
      'the reuse of a replaced refresh token',
      async (phone) => {
        await phone.refresh((await ok(phone.refresh(phone.session.refreshToken))).refreshToken);
        await phone.refresh(phone.session.refreshToken);
      },
      '200',
    ],
    ['deleting the account', (_, other) => ok(other.send('DELETE', '/me')), '401 unauthenticated'],
  ];

  it.each(ENDINGS)('after %s', async (_, endSession, otherPhoneGets) => {
    const phone = await signUp(at(east), 'farmer');
    const otherPhone = new Trader(at(east), await ok(phone.login(phone.me.identifier)));
    const stream = await openEvents(west.url, phone);
    expect(stream.response.statusCode).toBe(200);

    await endSession(phone, otherPhone);
    expect(await answerOf(phone.on(at(west)).get('/me'))).toBe('401 unauthenticated');
    expect(await answerOf(otherPhone.on(at(west)).get('/me'))).toBe(otherPhoneGets);
    await stream.ended;
  });
});

it('wrong passwords are counted across servers, and parallel guesses gain nothing', async () => {
  const farmer = await signUp(at(east), 'farmer');
  const { identifier } = farmer.me;
  const guesses = await Promise.all(
    Array.from({ length: 30 }, (_, index) =>
      new Client(at(index % 2 ? east : west)).login(
        index % 3 ? identifier : ` ${identifier.toUpperCase()}`,
        `guess ${index}`,
      ),
    ),
  );

  expect(guesses.filter(({ answer }) => answer === '401 wrong_credentials')).toHaveLength(10);
  expect(guesses.filter(({ answer }) => answer === '429 rate_limited')).toHaveLength(20);
});

it('a request key outlives the killing of the server that took it', async () => {
  const farmer = await signUp(at(east), 'farmer');
  const offer = await ok(farmer.tryOffer({}, withKey('once')));
  await east.kill();
  east = await startServer(settings);

  const repeat = await farmer.on(at(east)).tryOffer({ availableFrom: offer.availableFrom }, withKey('once'));
  expect(repeat).toMatchObject({ status: 201, body: { id: offer.id } });
});

it('both answer 503 while the database is away, then recover with their live events', async () => {
  const [farmer, buyer] = await Promise.all([signUp(at(east), 'farmer'), signUp(at(west), 'wholesaler')]);
  const offer = await farmer.offer();
  const order = await buyer.order(offer, 100);
  const stream = await openEvents(west.url, buyer);

  // The outage catches one accept in mid-transaction, waiting for its offer.
  const interrupted = await withOwnConnection(async (client) => {
    await client.query('begin');
    await client.query('select from offers where id = $1 for update', [offer.id]);
    const accepting = farmer.act(order, 'accept');
    await expect
      .poll(async () => (await client.query('select from pg_locks where not granted')).rowCount, PATIENTLY)
      .toBe(1);
    await cluster.stop();
    return accepting;
  });

  const anyone = new Client(at(west));
  const during = await Promise.all([
    anyone.get('/health'),
    anyone.login(buyer.me.identifier),
    anyone.register('0612345678'),
    anyone.refresh(buyer.session.refreshToken),
    buyer.get('/offers'),
    buyer.get('/events'),
    farmer.get('/health'),
    farmer.tryOffer(),
  ]);
  expect(new Set([interrupted, ...during].map(({ answer }) => answer))).toEqual(new Set(['503 unavailable']));

  await cluster.start();
  await expect.poll(stream.text, PATIENTLY).toContain('event: resync');
  const heardBefore = stream.orderIds().length;
  expect((await ok(farmer.act(order, 'accept'))).offer.remainingKg).toBe(2900);
  await expect.poll(() => stream.orderIds().slice(heardBefore), PATIENTLY).toEqual([order.id]);
  expect(await answerOf(anyone.get('/health'))).toBe('200');
});
