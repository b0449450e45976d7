import type { Connection, PoolClient } from 'pg';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { auditDatabase } from '../../src/audit/audit-database';
import type { Database } from '../../src/db/database';
import { contentsOf } from '../operations/contents';
import { ageOffer, pauseForgotten } from '../support/aging';
import { DATABASES } from '../support/both-databases';
import { type StandIn, startStandIn } from '../support/stand-in';
import { dayFromNow, ok, PASSWORD, type Reply, withKey } from '../support/traders';

const SQL_ERROR = 'select 1 / 0';
const LOST_CONNECTION = 'select where not pg_terminate_backend(pg_backend_pid())';

interface Fault {
  /** Which statement of the request is replaced, from 1. */
  at: number;
  sql: string;
  seen: string[];
}

/** The statement is swapped before it is sent, so that it is PostgreSQL itself that fails. */
function sabotage(database: Database, currentFault: () => Fault | undefined) {
  const wrapped = new WeakSet<PoolClient>();
  database.pool.on('acquire', (client) => {
    if (wrapped.has(client)) return;
    wrapped.add(client);
    const connection = client.connection as Connection &
      Record<'parsedStatements' | 'submittedNamedStatements', Record<string, string>>;
    const bind = connection.bind.bind(connection);
    connection.bind = (config) => {
      const fault = currentFault();
      const name = config?.statement ?? '';
      const text = connection.parsedStatements[name] ?? connection.submittedNamedStatements[name];
      // Events go out after the reply, and are no step of the request.
      const isStep = text !== undefined && !text.includes('count(pg_notify(');
      const isStruck = fault && isStep && fault.seen.push(text) === fault.at;
      if (isStruck) connection.parse({ name: '', text: fault.sql, types: [] }, true);
      bind(isStruck ? {} : config, true);
    };
  });
}

describe.each(DATABASES)('on $name', ({ name, open }) => {
  let server: StandIn;
  let fault: Fault | undefined;

  beforeAll(async () => {
    server = await startStandIn({ database: await open(), settings: { logLevel: 'silent' } });
    sabotage(server.database, () => fault);
  });
  afterAll(() => server.close());

  /** An offer that either of its two pending orders would sell out. */
  async function stage() {
    const [farmer, buyer, rival, latecomer] = await Promise.all([
      server.farmer(),
      server.wholesaler(),
      server.wholesaler(),
      server.wholesaler(),
    ]);
    const offer = await farmer.offer({ totalKg: 2000, note: 'Ready' });
    const order = await buyer.order(offer, 2000, { message: 'Hello' });
    await rival.order(offer, 500);
    return { farmer, buyer, latecomer, offer, order };
  }

  /** With 1,500 kg taken by an order that is in the status, and the last 500 asked for. */
  async function stageDeal(status: 'accepted' | 'completed') {
    const staged = await stage();
    const { farmer, latecomer, offer } = staged;
    const order = await latecomer.order(offer, 1500);
    await ok(farmer.act(order, 'accept'));
    if (status === 'completed') await ok(farmer.act(order, 'complete'));
    return { ...staged, order };
  }

  type Write = (staged: Awaited<ReturnType<typeof stage>>) => Promise<Reply>;
  const accept: Write = ({ farmer, order }) => farmer.act(order, 'accept');
  const WRITES: [string, Write, typeof stage?][] = [
    ['an accept that sells out', accept],
    ['an order', ({ latecomer, offer }) => latecomer.tryOrder(offer, 100, {}, withKey('k'))],
    ['a new offer', ({ farmer }) => farmer.tryOffer({}, withKey('k'))],
    ['closing', ({ farmer, offer }) => farmer.edit(offer, { status: 'closed' })],
    ['a keyed accept', ({ farmer, order }) => farmer.act(order, 'accept', {}, withKey('k'))],
    ['a keyed rejection', ({ farmer, order }) => farmer.act(order, 'reject', {}, withKey('k'))],
    ['a keyed edit', ({ farmer, offer }) => farmer.edit(offer, { note: 'Later' }, withKey('k'))],
    [
      'a repricing that moves the date',
      ({ farmer, offer }) =>
        farmer.edit(
          offer,
          { pricePerKgMad: 16, availableFrom: dayFromNow(9), rejectPending: true },
          withKey('k'),
        ),
      () => stageDeal('accepted'),
    ],
    [
      'a load that sells out',
      ({ farmer, order }) => farmer.act(order, 'complete', { loadedKg: 2100 }, withKey('k')),
      () => stageDeal('accepted'),
    ],
    [
      'a correction to not collected',
      ({ farmer, order }) => farmer.weigh(order, 0, withKey('k')),
      () => stageDeal('completed'),
    ],
    ['a confirmation', ({ farmer, offer }) => farmer.confirm(offer, withKey('k'))],
    ['a block', ({ farmer, buyer }) => farmer.block(buyer)],
    ['a report', ({ buyer, offer }) => buyer.report({ offerId: offer.id })],
    ['a new name', ({ farmer }) => farmer.send('PATCH', '/me', { displayName: 'New' }, withKey('k'))],
    ['reading the inbox', ({ farmer }) => farmer.send('POST', '/notifications/read', {}, withKey('k'))],
    ['giving up a key', ({ farmer }) => farmer.settle('k')],
    [
      'a sign-up',
      ({ farmer }) =>
        farmer.send(
          'POST',
          '/auth/register',
          { identifier: `new.${farmer.me.identifier}`, password: PASSWORD },
          withKey('k'),
        ),
    ],
    ["a farmer's deletion", ({ farmer }) => farmer.send('DELETE', '/me')],
    ["a buyer's deletion", ({ buyer }) => buyer.send('DELETE', '/me', {}, withKey('k'))],
  ];
  const FAULTS = [
    { kind: 'an SQL error', sql: SQL_ERROR, answer: '500 internal' },
    // The embedded database has no connection to lose.
    ...(name === 'embedded'
      ? []
      : [{ kind: 'a lost connection', sql: LOST_CONNECTION, answer: '503 unavailable' }]),
  ];

  describe.each(FAULTS)('$kind', ({ sql, answer }) => {
    it.each(WRITES)(
      'at each statement of %s changes nothing, and the retry succeeds',
      async (_, write, prepare = stage) => {
        const staged = await prepare();
        const before = await contentsOf(server.database);
        const struck: string[] = [];

        for (;;) {
          const { at, seen } = (fault = { at: struck.length + 1, sql, seen: [] });
          const reply = await write(staged).finally(() => (fault = undefined));
          const statement = seen[at - 1];
          if (statement === undefined) {
            expect(reply.status).toBeLessThan(300);
            break;
          }
          struck.push(statement);
          expect(reply.answer, statement).toBe(answer);
          expect(await contentsOf(server.database), statement).toEqual(before);
        }

        expect(struck.length).toBeGreaterThan(5);
        expect(struck.at(-1)).toMatch(/^commit/i);
        expect(await contentsOf(server.database)).not.toEqual(before);
        expect(await auditDatabase(server.database)).toEqual([]);
      },
    );
  });

  it('a change of password whose key cannot be stored does not happen', async () => {
    const farmer = await server.farmer();
    const passwords = { currentPassword: PASSWORD, newPassword: 'four hens now' };
    const change = () => farmer.send('PUT', '/me/password', passwords, withKey('k'));
    const before = await contentsOf(server.database);
    await server.database.pool.query(
      'alter table idempotency_keys add constraint fail check (false) not valid',
    );
    const failed = await change();
    await server.database.pool.query('alter table idempotency_keys drop constraint fail');

    expect(failed.answer).toBe('500 internal');
    expect(await contentsOf(server.database)).toEqual(before);
    expect((await change()).answer).toBe('204');
  });

  it('an error at each statement of pausing a forgotten offer changes nothing, and the next look succeeds', async () => {
    const farmer = await server.farmer();
    const offer = await farmer.offer({ availableFrom: dayFromNow(-8) });
    await ageOffer(server.database, offer, 8 * 24);
    const before = await contentsOf(server.database);

    // BEGIN, the lock, the pause and COMMIT.
    for (const at of [1, 2, 3, 4]) {
      fault = { at, sql: SQL_ERROR, seen: [] };
      await expect(pauseForgotten(server.database).finally(() => (fault = undefined))).rejects.toThrow();
      expect(await contentsOf(server.database)).toEqual(before);
    }
    await pauseForgotten(server.database);
    expect((await farmer.inbox()).items).toMatchObject([{ type: 'offer_paused', offerId: offer.id }]);
  });

  // One statement writes an order and its notification, so these reach inside the statements.
  it.each([
    ['orders', "new.status = 'accepted'"],
    ['notifications', "new.type = 'order_accepted'"],
    ['offers', 'true'],
    ['orders', "new.status = 'rejected'"],
    ['notifications', "new.type = 'order_rejected'"],
  ])('a failure writing %s where %s undoes the whole accept', async (table, condition) => {
    const staged = await stage();
    const before = await contentsOf(server.database);
    await server.database.pool.query(`
      create function fail() returns trigger language plpgsql as $$ begin raise 'Injected'; end $$;
      create trigger fail after insert or update on ${table} for each row when (${condition}) execute function fail()`);
    const failed = await accept(staged);
    await server.database.pool.query('drop function fail cascade');

    expect(failed.answer).toBe('500 internal');
    expect(failed.text).not.toContain('Injected');
    expect(await contentsOf(server.database)).toEqual(before);
    expect((await accept(staged)).body).toMatchObject({ status: 'accepted', offer: { remainingKg: 0 } });
  });
});
