import { setTimeout as sleep } from 'node:timers/promises';
import type { Role } from '@poultry-market/domain';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { auditDatabase } from '../../src/audit/audit-database';
import type { Database } from '../../src/db/database';
import { openPostgres } from '../../src/db/postgres';
import { createStore } from '../../src/db/store';
import { suspend } from '../../src/modules/moderation/service';
import { createTestDatabase } from '../support/postgres';
import { type ServerProcess, startServer } from '../support/server-process';
import { seedTrader, TEST_SECRET } from '../support/stand-in';
import { newPhone, ok, overHttp, PASSWORD, type Reply, type Trader } from '../support/traders';

const LIMITS = { OPEN_OFFERS_PER_FARMER: '8', PENDING_ORDERS_PER_BUYER: '4', ORDERS_PER_HOUR: '6' };
const ROUNDS = Array.from({ length: Number(process.env.RACE_ROUNDS ?? 6) }, (_, round) => round);

let database: Database;
let servers: ServerProcess[];

beforeAll(async () => {
  const DATABASE_URL = await createTestDatabase();
  servers = await Promise.all(
    [0, 1].map(() => startServer({ DATABASE_URL, TOKEN_SECRET: TEST_SECRET, ...LIMITS })),
  );
  database = await openPostgres(DATABASE_URL);
});
afterEach(async () => expect(await auditDatabase(database)).toEqual([]));
afterAll(() => Promise.all([database.close(), ...servers.map((server) => server.stop())]));

const transportTo = (index: number) => overHttp(servers[index % 2]!.url);
const join = (role: Role) => seedTrader(database, transportTo(0), role);

/** Neighbours go to different servers. Answers with the bodies of those that succeeded. */
async function atOnce<Body>(
  user: Trader,
  length: number,
  send: (user: Trader, index: number) => Promise<Reply<Body>>,
  ...refusals: string[]
) {
  const replies = await Promise.all(
    Array.from({ length }, (_, index) => send(user.on(transportTo(index)), index)),
  );
  expect(replies.filter(({ status, body }) => status >= 300 && !refusals.includes(body.code!))).toEqual([]);
  return replies.filter(({ status }) => status < 300).map(({ body }) => body);
}

async function stage(offerCount: number) {
  const [farmer, wholesaler] = [await join('farmer'), await join('wholesaler')];
  const offers = await atOnce(farmer, offerCount, (user) => user.tryOffer(), 'too_many_open');
  const orderAll = (...refusals: string[]) =>
    atOnce(wholesaler, offers.length, (user, index) => user.tryOrder(offers[index]!, 1), ...refusals);
  return { farmer, wholesaler, offers, orderAll };
}

describe.each(ROUNDS)('round %i', (round) => {
  /** A shifting head start lets each side win some rounds. */
  const soon = async <Result>(work: () => Promise<Result>) =>
    round % 6 === 0 ? work() : sleep((round % 6) * 2).then(work);

  it('no limit is passed by simultaneous requests', async () => {
    const { wholesaler, offers, orderAll } = await stage(16);
    expect(offers).toHaveLength(8);
    const orders = await orderAll('too_many_open');
    expect(orders).toHaveLength(4);
    for (const order of orders) await ok(wholesaler.act(order, 'cancel'));
    expect(await orderAll('rate_limited')).toHaveLength(2);
  });

  it.each([[['farmer']], [['wholesaler']], [['farmer', 'wholesaler']]] as const)(
    'no order stays pending across a block by %j',
    async (blockers) => {
      const { farmer, wholesaler, orderAll } = await stage(4);
      await Promise.all([
        orderAll('offer_not_active'),
        ...blockers.map((role) =>
          soon(() =>
            ok(role === 'farmer' ? farmer.block(wholesaler) : wholesaler.on(transportTo(1)).block(farmer)),
          ),
        ),
      ]);
      expect(await farmer.all('/orders?status=pending')).toEqual([]);
    },
  );

  it.each(['farmer', 'wholesaler'] as const)(
    "nothing of a %s's slips past their suspension",
    async (role) => {
      const scene = await stage(4);
      await Promise.all([
        scene.orderAll('offer_not_active', 'unauthenticated'),
        atOnce(scene.farmer, 4, (user) => user.tryOffer(), 'unauthenticated'),
        atOnce(scene[role], 1, (user) => user.login(user.me.identifier), 'suspended'),
        soon(() => suspend({ store: createStore(database.pool), announce: () => {} }, scene[role])),
      ]);
      // The audit that follows looks for its sessions, active offers and pending orders.
      expect((await scene[role].get('/me')).status).toBe(401);
    },
  );

  it('one of two accounts gets an identifier that both ask for', async () => {
    const body = { identifier: newPhone(), currentPassword: PASSWORD };
    const users = [await join('farmer'), (await join('farmer')).on(transportTo(1))];
    const replies = await Promise.all(users.map((user) => user.send('PUT', '/me/identifier', body)));
    expect(replies.map(({ answer }) => answer).sort()).toEqual(['200', '409 identifier_taken']);
  });

  it('no device token outlives a sign-out', async () => {
    const farmer = await join('farmer');
    await Promise.all([
      atOnce(
        farmer,
        8,
        (user, index) => user.send('PUT', '/me/device-token', { token: `t${index}`, platform: 'web' }),
        'unauthenticated',
      ),
      soon(() => ok(farmer.send('POST', '/auth/logout'))),
    ]);
    expect((await database.pool.query('select from device_tokens')).rows).toEqual([]);
  });
});
