// Two servers share one PostgreSQL. Whatever the order of their commits, a phone that asks either misses nothing.
import type { Order } from '@poultry-market/domain';
import fc from 'fast-check';
import pg, { type PoolClient } from 'pg';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { Batch } from '../../src/db/batch';
import { auditDatabase } from '../../src/audit/audit-database';
import { openPostgres } from '../../src/db/postgres';
import { PATIENTLY } from '../support/event-stream';
import { createTestDatabase } from '../support/postgres';
import { type ServerProcess, startServer } from '../support/server-process';
import { type StandIn, startStandIn, TEST_SECRET } from '../support/stand-in';
import { dayFromNow, newPhone, ok, overHttp, type Reply, type Trader } from '../support/traders';
import { everythingOf, PhoneCopy } from './phone-copy';

const GATE = 1;
const FIRST_AT_GATE = 2;

let east: StandIn;
let west: ServerProcess;
let gatekeeper: pg.Client;

beforeAll(async () => {
  const DATABASE_URL = await createTestDatabase();
  east = await startStandIn({ database: await openPostgres(DATABASE_URL) });
  west = await startServer({ DATABASE_URL, TOKEN_SECRET: TEST_SECRET });
  gatekeeper = new pg.Client(DATABASE_URL);
  await gatekeeper.connect();
});

afterAll(async () => {
  await Promise.all([west.stop(), gatekeeper.end()]);
  expect(await auditDatabase(east.database).finally(east.close)).toEqual([]);
});

const inWest = (trader: Trader) => trader.on(overHttp(west.url));
const closeGate = () => gatekeeper.query(`select pg_advisory_lock(${GATE})`);
const openGate = () => gatekeeper.query('select pg_advisory_unlock_all()');

/** Until the request is answered, or `waiters` connections stand waiting for a lock. */
async function answeredOrWaiting(request: Promise<unknown>, waiters: number) {
  let isAnswered = false;
  void Promise.allSettled([request]).then(() => (isAnswered = true));
  const waiting = `select from pg_stat_activity where datname = current_database() and pg_blocking_pids(pid) <> '{}'`;
  await expect
    .poll(async () => isAnswered || (await gatekeeper.query(waiting)).rowCount === waiters, {
      ...PATIENTLY,
      interval: 2,
    })
    .toBe(true);
  return isAnswered ? 'answered' : 'waiting';
}

/** Each phone asks the two servers in turn. */
async function phoneOf(trader: Trader) {
  const copy = new PhoneCopy();
  await copy.catchUp(trader);
  let asked = 0;
  const ask = () => copy.catchUp(asked++ % 2 ? trader : inWest(trader));
  return {
    trader,
    copy,
    async poll() {
      // Starting afresh would hide a miss.
      expect((await ask())?.fresh).not.toBe(true);
    },
  };
}

type Phone = Awaited<ReturnType<typeof phoneOf>>;

async function expectNothingMissed(phones: Phone[], story?: string) {
  for (const { poll, copy, trader } of phones) {
    await poll();
    expect(copy.held(), `${trader.me.role}: ${story}`).toEqual(await everythingOf(trader));
  }
}

function rename(trader: Trader) {
  const phone = newPhone();
  return trader.send('PUT', '/me', { displayName: `Named ${phone}`, region: 'MA-06', phone });
}

/** A buyer with a pending order and a deal, a rival with a pending order, and a stranger who has not ordered yet. */
async function stage() {
  const traders = await Promise.all([east.farmer(), east.wholesaler(), east.wholesaler(), east.wholesaler()]);
  const phones = await Promise.all(traders.map(phoneOf));
  const [farmer, buyer, rival, stranger] = traders;
  const [offer, otherOffer] = [await farmer.offer(), await farmer.offer()];
  const deal = await ok(farmer.act(await buyer.order(otherOffer, 100), 'accept'));
  const [order, rivalOrder] = [await buyer.order(offer, 100), await rival.order(offer, 200)];
  await Promise.all(phones.map(({ poll }) => poll()));
  return { phones, farmer, buyer, rival, stranger, offer, otherOffer, deal, order, rivalOrder };
}

type Stage = Awaited<ReturnType<typeof stage>>;
type Write = (staged: Stage) => Promise<Reply>;

const WRITES = Object.entries<Write>({
  'a first order': ({ stranger, offer }) => stranger.tryOrder(offer, 300),
  'an order on another offer': ({ rival, otherOffer }) => rival.tryOrder(otherOffer, 300),
  'an accept': ({ farmer, rivalOrder }) => farmer.act(rivalOrder, 'accept'),
  'a completion': ({ farmer, deal }) => farmer.act(deal, 'complete'),
  'a weighed load': ({ farmer, deal }) => farmer.act(deal, 'complete', { loadedKg: 0 }),
  'a repricing': ({ farmer, offer }) =>
    farmer.edit(offer, { pricePerKgMad: 16, label: 'House 2', rejectPending: true }),
  'a cancellation': ({ buyer, order }) => buyer.act(order, 'cancel'),
  'a moved date': ({ farmer, offer }) => farmer.edit(offer, { availableFrom: dayFromNow(9) }),
  "the farmer's new name": ({ farmer }) => rename(farmer),
  "the rival's new name": ({ rival }) => rename(rival),
  'reading the inbox': ({ farmer }) => farmer.send('POST', '/notifications/read'),
  "the buyer's deletion": ({ buyer }) => buyer.send('DELETE', '/me'),
  "the farmer's deletion": ({ farmer }) => farmer.send('DELETE', '/me'),
});

async function stillSignedIn(phones: Phone[]) {
  const replies = await Promise.all(phones.map(({ trader }) => trader.get('/me')));
  return phones.filter((_, index) => replies[index]!.status === 200);
}

describe('a write that starts before a poll and commits after it', () => {
  // The first transaction to write stops at the gate, with all its work done but the commit. Others pass.
  beforeAll(async () => {
    await gatekeeper.query(`create function wait_at_gate() returns trigger language plpgsql as $$ begin
      if pg_try_advisory_xact_lock(${FIRST_AT_GATE}) then perform pg_advisory_xact_lock(${GATE}); end if;
      return null; end $$`);
    for (const table of ['users', 'offers', 'orders', 'notifications']) {
      await gatekeeper.query(`create constraint trigger gate after insert or update on ${table}
        initially deferred for each row execute function wait_at_gate()`);
    }
    return () => gatekeeper.query('drop function wait_at_gate cascade');
  });

  it.each(WRITES)('is not missed when it is %s, whatever overtakes it', async (_, slowWrite) => {
    onTestFinished(async () => void (await openGate()));
    for (const [name, laterWrite] of WRITES.filter(([, write]) => write !== slowWrite)) {
      const staged = await stage();
      await closeGate();
      const slow = slowWrite({ ...staged, farmer: inWest(staged.farmer), buyer: inWest(staged.buyer) });
      expect(await answeredOrWaiting(slow, 1)).toBe('waiting');
      const later = laterWrite(staged);
      await answeredOrWaiting(later, 2);
      for (const { poll } of await stillSignedIn(staged.phones)) await poll();

      await openGate();
      await ok(slow);
      expect((await later).status, name).toBeLessThan(500);
      await expectNothingMissed(await stillSignedIn(staged.phones), `overtaken by ${name}`);
    }
  });
});

it('a write that commits between any two statements of a poll is not missed', async () => {
  let statementsLeft = 0;
  const wrapped = new WeakSet<PoolClient>();
  const stopBeforeStatement = (client: PoolClient) => {
    if (wrapped.has(client)) return;
    wrapped.add(client);
    const query = client.query.bind(client) as (...args: unknown[]) => unknown;
    const spy = vi.spyOn(client, 'query').mockImplementation(((
      statement: { text?: string },
      ...rest: unknown[]
    ) => {
      if (statement instanceof Batch)
        return statement.calls.map((call) => client.query(call.query).then(call.resolve, call.reject));
      const isRead = /^(select|with)/.test(statement.text ?? '') && !statement.text?.includes('pg_notify');
      if (isRead && --statementsLeft === 0) query(`select pg_advisory_xact_lock(${GATE})`);
      return query(statement, ...rest);
    }) as typeof client.query);
    onTestFinished(() => spy.mockRestore());
  };
  east.database.pool.on('acquire', stopBeforeStatement);
  onTestFinished(() => void east.database.pool.off('acquire', stopBeforeStatement));

  let at = 1;
  for (; ; at++) {
    const { phones, farmer, buyer, stranger, offer, order } = await stage();
    await inWest(stranger).order(offer, 300);
    await closeGate();
    statementsLeft = at;
    const polling = phones[0]!.copy.catchUp(farmer);
    const state = await answeredOrWaiting(polling, 1);
    statementsLeft = 0;
    await ok(inWest(buyer).act(order, 'cancel'));
    await openGate();

    const changes = await polling;
    // One instant: the counts, the bell and the rows all have the cancellation, or none has.
    const cancelled = changes!.orders.filter(({ status }) => status === 'cancelled').length;
    expect([changes!.counts.orders.cancelled, changes!.unread - 4]).toEqual([cancelled, cancelled]);
    await expectNothingMissed(phones, `before statement ${at}`);
    if (state === 'answered') break;
  }
  expect(at).toBeGreaterThan(4);
});

it('phones that poll without pause while many write end with all that the server has', async () => {
  const ROUNDS = Number(process.env.RACE_ROUNDS ?? 12);
  const farmers = await Promise.all([east.farmer(), east.farmer()]);
  const buyers = await Promise.all(Array.from({ length: 6 }, east.wholesaler));
  const phones = await Promise.all([...farmers, ...buyers].map(phoneOf));
  const draws = fc.sample(fc.noBias(fc.nat(999)), { seed: 1, numRuns: ROUNDS * 100 });
  const oneOf = <Item>(items: Item[]) => items[draws.pop()! % items.length]!;
  const anywhere = (trader: Trader) => oneOf([trader, inWest(trader)]);

  for (let round = 0; round < ROUNDS; round++) {
    const offers = await Promise.all(farmers.map((farmer) => farmer.offer({ totalKg: 400 })));
    async function trade(buyer: Trader) {
      const index = oneOf([0, 1]);
      const [farmer, offer] = [anywhere(farmers[index]!), offers[index]!];
      const placing = await anywhere(buyer).tryOrder(offer, oneOf([100, 200]));
      const order: Order = placing.body;
      if (placing.status !== 201) return [placing];
      const replies = await Promise.all([
        oneOf([() => farmer.act(order, 'accept'), () => farmer.act(order, 'reject', { reason: 'No' })])(),
        oneOf<() => Promise<Reply>>([
          () => buyer.act(order, 'cancel'),
          () => rename(buyer),
          () => rename(farmer),
          () => farmer.edit(offer, { note: order.id }),
          () => farmer.send('POST', '/notifications/read'),
          () => buyer.send('POST', '/notifications/read', { orderId: order.id }),
        ])(),
      ]);
      return [...replies, await farmer.act(order, 'complete')];
    }

    let isTrading = true;
    const trading = Promise.all(buyers.map(trade)).finally(() => (isTrading = false));
    const polling = phones.map(async ({ poll }) => {
      while (isTrading) await poll();
    });
    const [replies] = await Promise.all([trading, ...polling]);
    expect(replies.flat().filter(({ status }) => status !== 409 && status >= 300)).toEqual([]);
    await expectNothingMissed(phones, `round ${round}`);
  }
});
