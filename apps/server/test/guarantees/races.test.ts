import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Order, Role, Session } from '@poultry-market/domain';
import pg from 'pg';
import { afterAll, afterEach, beforeAll, expect, it } from 'vitest';
import { auditDatabase } from '../../src/audit/audit-database';
import type { Database } from '../../src/db/database';
import { openPostgres } from '../../src/db/postgres';
import { KEYED_WRITES, REPEATABLE_WRITES } from '../guards/keyed-writes';
import { ageOffer, pauseForgotten } from '../support/aging';
import { createTestDatabase } from '../support/postgres';
import { type ServerProcess, startServer } from '../support/server-process';
import { seedTrader, TEST_SECRET } from '../support/stand-in';
import {
  Client,
  dayFromNow,
  newEmail,
  ok,
  orderIn,
  overHttp,
  PASSWORD,
  type Reply,
  type Trader,
  withKey,
} from '../support/traders';

const ROUNDS = Number(process.env.RACE_ROUNDS ?? 6);

let databaseUrl: string;
let database: Database;
let servers: ServerProcess[];
let round = 0;

beforeAll(async () => {
  databaseUrl = await createTestDatabase();
  servers = await Promise.all(
    [0, 1].map(() => startServer({ DATABASE_URL: databaseUrl, TOKEN_SECRET: TEST_SECRET })),
  );
  database = await openPostgres(databaseUrl);
});

afterEach(async () => expect(await auditDatabase(database)).toEqual([]));

afterAll(async () => {
  await Promise.all([database.close(), ...servers.map((server) => server.stop())]);
  const client = new pg.Client(databaseUrl);
  await client.connect();
  const value = async (query: string) =>
    (await client.query(`${query} where datname = current_database()`)).rows[0].value;
  // A connection reports its counts as it ends. This sees even a deadlock that a retry hid.
  while ((await value('select numbackends as value from pg_stat_database')) > 1) await sleep(20);
  expect(
    await value('select deadlocks::int as value from pg_stat_database').finally(() => client.end()),
  ).toBe(0);
});

const transportTo = (index: number) => overHttp(servers[index % 2]!.url);
const join = (role: Role) => seedTrader(database, transportTo(0), role);
const times = <Item>(count: number, make: (index: number) => Item) =>
  Array.from({ length: count }, (_, index) => make(index));
const answersOf = (replies: Reply[]) => replies.map(({ answer }) => answer).sort();
const leave = (trader: Trader) => trader.send('DELETE', '/me');

type Runner = [Trader, (trader: Trader) => Promise<Reply>];

/** Neighbours go to different servers. Small, shifting head starts let each side win some rounds. */
async function race(runners: Runner[]) {
  const replies = await Promise.all(
    runners.map(async ([trader, request], index) => {
      if (round % 3 !== 0) await sleep(((index + round) % 2) * (round % 3));
      return request(trader.on(transportTo(index)));
    }),
  );
  expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
  return replies;
}

/** A new offer with one pending order of each quantity. */
async function stage(totalKg: number, ...quantities: number[]) {
  const farmer = await join('farmer');
  const offer = await farmer.offer({ totalKg, note: 'Ready' });
  const buyers = await Promise.all(quantities.map(() => join('wholesaler')));
  const orders = await Promise.all(
    buyers.map((buyer, index) => buyer.order(offer, quantities[index]!, { message: 'Hello' })),
  );
  return { farmer, offer, buyers, orders, buyer: buyers[0]!, order: orders[0]! };
}

function eachRound(name: string, play: () => Promise<void>) {
  it(name, { timeout: Math.max(120_000, ROUNDS * 2000) }, async () => {
    for (round = 0; round < ROUNDS; round += 1) await play();
  });
}

const accepting = (farmer: Trader, order: Order): Runner => [farmer, (who) => who.act(order, 'accept')];

eachRound('many accepts for the last stock sell it once', async () => {
  const { farmer, offer, orders } = await stage(2000, ...times(8, () => 1000));
  const replies = await race(orders.map((order) => accepting(farmer, order)));

  expect(answersOf(replies)).toEqual(['200', '200', ...times(6, () => '409 invalid_transition')]);
  expect(await farmer.readOffer(offer)).toMatchObject({ remainingKg: 0, status: 'closed' });
  const rejected = await farmer.all<Order>('/orders?status=rejected');
  expect(rejected.map(({ rejectCode }) => rejectCode)).toEqual(times(6, () => 'sold_out'));
});

eachRound('many accepts that cannot all fit leave the rest pending', async () => {
  const { farmer, offer, orders } = await stage(1000, ...times(6, () => 300));
  const replies = await race(orders.map((order) => accepting(farmer, order)));

  expect(answersOf(replies)).toEqual([
    ...times(3, () => '200'),
    ...times(3, () => '409 not_enough_quantity'),
  ]);
  expect(await farmer.readOffer(offer)).toMatchObject({ remainingKg: 100, pendingOrders: 3 });
});

eachRound('one order accepted many times is taken from the stock once', async () => {
  const { farmer, offer, buyer, order } = await stage(3000, 1000);
  const replies = await race(times(8, () => accepting(farmer, order)));

  expect(answersOf(replies)).toEqual(['200', ...times(7, () => '409 invalid_transition')]);
  expect((await farmer.readOffer(offer)).remainingKg).toBe(2000);
  expect(await buyer.toldOf(order)).toEqual(['order_accepted']);
});

type Stage = Awaited<ReturnType<typeof stage>>;

/** Each rival, and the only two stories that may be told: the accept's answer, the rival's, the order and the stock. */
const RIVALS_OF_ACCEPT: [string, (staged: Stage) => Runner, string[]][] = [
  [
    'a cancel',
    ({ buyer, order }) => [buyer, (who) => who.act(order, 'cancel')],
    ['200, 409 invalid_transition, accepted, 2000', '409 invalid_transition, 200, cancelled, 3000'],
  ],
  [
    'a reject',
    ({ farmer, order }) => [farmer, (who) => who.act(order, 'reject')],
    ['200, 409 invalid_transition, accepted, 2000', '409 invalid_transition, 200, rejected, 3000'],
  ],
  [
    'closing',
    ({ farmer, offer }) => [farmer, (who) => who.edit(offer, { status: 'closed' })],
    ['200, 200, accepted, 2000', '409 invalid_transition, 200, rejected, 3000'],
  ],
  [
    'a new note',
    ({ farmer, offer }) => [farmer, (who) => who.edit(offer, { note: 'Later' })],
    ['200, 200, accepted, 2000'],
  ],
  [
    'a new total',
    ({ farmer, offer }) => [farmer, (who) => who.edit(offer, { totalKg: 1500 })],
    ['200, 200, accepted, 500', '200, 409 offer_has_pending_orders, accepted, 2000'],
  ],
  [
    'a new remainder',
    ({ farmer, offer }) => [farmer, (who) => who.edit(offer, { remainingKg: 1000 })],
    ['200, 200, accepted, 1000', '200, 409 offer_has_pending_orders, accepted, 2000'],
  ],
  [
    "the farmer's deletion",
    ({ farmer }) => [farmer, leave],
    ['200, 204, accepted, 2000', '401 unauthenticated, 204, rejected, 3000'],
  ],
  [
    "the buyer's deletion",
    ({ buyer }) => [buyer, leave],
    ['200, 204, accepted, 2000', '409 invalid_transition, 204, cancelled, 3000'],
  ],
];

for (const [name, rival, stories] of RIVALS_OF_ACCEPT) {
  eachRound(`accept against ${name} happens wholly before or after it`, async () => {
    const staged = await stage(3000, 1000);
    const [accepted, other] = await race([accepting(staged.farmer, staged.order), rival(staged)]);

    const witness = name === "the farmer's deletion" ? staged.buyer : staged.farmer;
    const { status, offer } = await witness.readOrder(staged.order);
    expect(stories).toContain([accepted!.answer, other!.answer, status, offer.remainingKg].join(', '));
  });
}

/** The order's answer, the rival's, and what is stored of the order. */
const RIVALS_OF_ORDER: [string, (staged: Stage) => Runner, string[]][] = [
  [
    'closing',
    ({ farmer, offer }) => [farmer, (who) => who.edit(offer, { status: 'closed' })],
    ['201, 200, rejected at 14.50', '409 offer_not_active, 200'],
  ],
  [
    'a new price',
    ({ farmer, offer }) => [farmer, (who) => who.edit(offer, { pricePerKgMad: '20.00' })],
    ['201, 409 offer_has_pending_orders, pending at 14.50', '409 offer_changed, 200'],
  ],
  [
    "the farmer's deletion",
    ({ farmer }) => [farmer, leave],
    ['201, 204, rejected at 14.50', '409 offer_not_active, 204'],
  ],
  [
    "the buyer's own deletion",
    ({ buyer }) => [buyer, leave],
    ['201, 204, cancelled at 14.50', '401 unauthenticated, 204'],
  ],
];

for (const [name, rival, stories] of RIVALS_OF_ORDER) {
  eachRound(`an order against ${name} happens wholly before or after it`, async () => {
    const staged = { ...(await stage(3000)), buyer: await join('wholesaler') };
    const { buyer, offer } = staged;
    const fields = { termsVersion: offer.termsVersion, message: 'Hello' };
    const replies = await race([
      [buyer, (who) => who.tryOrder(offer, 1000, fields, withKey('k'))],
      rival(staged),
    ]);

    const stored = "select status || ' at ' || unit_price_mad as answer from orders where offer_id = $1";
    const { rows } = await database.pool.query(stored, [offer.id]);
    expect(stories).toContain([...replies, ...rows].map(({ answer }) => answer).join(', '));
  });
}

eachRound('one buyer ordering many times at once holds one pending order', async () => {
  const [{ offer }, buyer] = [await stage(3000), await join('wholesaler')];
  const replies = await race(
    times(8, () => [buyer, (who) => who.tryOrder(offer, 100, {}, withKey(randomUUID()))]),
  );

  expect(answersOf(replies)).toEqual(['201', ...times(7, () => '409 already_pending')]);
});

eachRound('simultaneous repeats of one key create one offer and one order', async () => {
  const [farmer, buyer] = [await join('farmer'), await join('wholesaler')];
  const posts = await race(times(6, () => [farmer, (who) => who.tryOffer({}, withKey('k'))]));
  const [offer, ...moreOffers] = await farmer.all<{ id: string }>('/me/offers');
  const placings = await race(times(6, () => [buyer, (who) => who.tryOrder(offer!, 100, {}, withKey('k'))]));
  const [order, ...moreOrders] = await buyer.all<Order>('/orders');

  expect([...moreOffers, ...moreOrders]).toEqual([]);
  expect(posts).toMatchObject(times(6, () => ({ status: 201, body: { id: offer!.id } })));
  expect(placings).toMatchObject(times(6, () => ({ status: 201, body: { id: order!.id } })));
});

const joining = { farmer: () => join('farmer'), wholesaler: () => join('wholesaler') };
const settling = (user: Trader): Runner => [user, (who) => who.settle('k')];

for (const { name, stage: stageWrite } of REPEATABLE_WRITES) {
  eachRound(`simultaneous repeats of ${name} all get one answer`, async () => {
    const { user, send } = await stageWrite(joining);
    const replies = await race(times(4, () => [user, (who) => send(who, 'k')]));

    expect(replies[0]!.status).toBeLessThan(300);
    expect(new Set(replies.map(({ answer, text }) => answer + text)).size).toBe(1);
  });
}

for (const { name, stage: stageWrite } of KEYED_WRITES) {
  eachRound(`${name} against the settling of its key has happened or never will`, async () => {
    const { user, send } = await stageWrite(joining);
    const [written, ...settled] = await race([
      [user, (who) => send(who, 'k')],
      settling(user),
      settling(user),
    ]);
    settled.push(await user.settle('k'));

    const happened = name === 'DELETE /me' ? '401 unauthenticated' : '200';
    expect(answersOf(settled)).toEqual(times(3, () => (written!.status < 300 ? happened : '204')));
    if (written!.status >= 300) expect(written!.answer).toBe('409 request_abandoned');
  });
}

eachRound('a key given up as its user leaves is erased with the rest', async () => {
  const user = await join('farmer');
  const [settled, left] = await race([settling(user), [user, leave]]);

  expect(['204', '401 unauthenticated']).toContain(settled!.answer);
  expect(left!.answer).toBe('204');
});

eachRound('two accepts that were each shown stock left do not sell out', async () => {
  const { farmer, orders } = await stage(2000, 1000, 1000);
  const replies = await race(
    orders.map((order) => [farmer, (who) => who.act(order, 'accept', { sellsOut: false })]),
  );

  expect(answersOf(replies)).toEqual(['200', '409 stock_changed']);
});

eachRound('two phones that edit different parts of a profile both hold', async () => {
  const user = await join('farmer');
  const edits = [{ displayName: 'Atlas' }, { phone: '+212611223344' }];
  await race(edits.map((edit) => [user, (who) => who.send('PATCH', '/me', edit)]));

  expect(await user.read('/me')).toMatchObject({ ...edits[0], ...edits[1] });
});

eachRound('one key sent with different bodies at once is honoured for one of them', async () => {
  const farmer = await join('farmer');
  const replies = await race(
    times(4, (index) => [farmer, (who) => who.tryOffer({ totalKg: 100 + index }, withKey('k'))]),
  );

  expect(answersOf(replies)).toEqual(['201', ...times(3, () => '422 idempotency_key_reused')]);
});

eachRound('a tangle of traders can all act and leave at once', async () => {
  const farmers = await Promise.all(times(2, () => join('farmer')));
  const buyers = await Promise.all(times(3, () => join('wholesaler')));
  const runners: Runner[] = [];
  for (const farmer of [...farmers, ...farmers]) {
    const offer = await farmer.offer({ totalKg: 200, note: 'Ready' });
    const [first, second] = await Promise.all(
      buyers.map((buyer) => buyer.order(offer, 200, { message: 'Hello' })),
    );
    runners.push(
      [farmer, (who) => who.act(second!, 'reject', { reason: 'No' })],
      accepting(farmer, first!),
      [buyers[0]!, (who) => who.act(first!, 'cancel')],
      [farmer, (who) => who.tryOffer({ note: 'More' }, withKey(offer.id))],
      [buyers[1]!, (who) => who.tryOrder(offer, 50, { message: 'Again' }, withKey(offer.id))],
    );
  }
  const departures = [...farmers, ...buyers].flatMap((trader): Runner[] => [
    [trader, (who) => who.send('POST', '/notifications/read')],
    [trader, (who) => who.send('PUT', '/me/device-token', { token: 'shared phone', platform: 'android' })],
    [trader, leave],
  ]);
  runners.splice((round * 4) % runners.length, 0, ...departures);

  const replies = await race(runners);
  const left = replies.filter((_, index) => runners[index]![1] === leave);
  expect(answersOf(left)).toEqual(times(5, () => '204'));
});

eachRound('a heavy load and an accept never both have the last kilos', async () => {
  const { farmer, offer, orders, order } = await stage(2000, 1000, 900);
  await ok(farmer.act(order, 'accept'));
  const [weighed, accepted] = await race([
    [farmer, (who) => who.act(order, 'complete', { loadedKg: 1200 })],
    accepting(farmer, orders[1]!),
  ]);

  expect(weighed!.answer).toBe('200');
  expect(['200', '409 not_enough_quantity']).toContain(accepted!.answer);
  expect(await farmer.readOffer(offer)).toMatchObject(
    accepted!.status === 200
      ? { soldKg: 2100, remainingKg: 0, status: 'closed' }
      : { soldKg: 1200, remainingKg: 800, status: 'active', pendingOrders: 1 },
  );
});

eachRound('kilos that were not collected come back once', async () => {
  const { farmer, offer, buyer, orders, order } = await stage(3000, 1000, 500);
  await ok(farmer.act(order, 'accept'));
  const replies = await race([
    ...times(4, (): Runner => [farmer, (who) => who.act(order, 'complete', { loadedKg: 0 })]),
    ...times(4, (): Runner => [farmer, (who) => who.weigh(order, 0)]),
    accepting(farmer, orders[1]!),
  ]);

  expect(answersOf(replies.slice(0, 4))).toEqual(['200', ...times(3, () => '409 invalid_transition')]);
  expect(await farmer.readOffer(offer)).toMatchObject({ soldKg: 500, remainingKg: 2500 });
  expect(await buyer.toldOf(order)).toEqual(['order_weighed', 'order_accepted']);
});

eachRound('of many corrections at once, the stock follows the last', async () => {
  const { farmer, offer, order } = await stage(1100, 1000);
  await ok(farmer.act(order, 'accept'));
  await ok(farmer.act(order, 'complete'));
  const figures = [0, 900, 1043, 1100, 1500, 2100];
  await race(figures.map((kg) => [farmer, (who) => who.weigh(order, kg)]));

  const { loadedKg, history } = await farmer.readOrder(order);
  expect(new Set(history.slice(3).map((event) => event.loadedKg))).toEqual(new Set(figures));
  expect(await farmer.readOffer(offer)).toMatchObject({
    soldKg: loadedKg,
    remainingKg: Math.max(0, 1100 - loadedKg!),
    status: 'closed',
  });
});

eachRound(
  'an order that races a repricing is rejected or refused, and never pending at the old price',
  async () => {
    const { farmer, offer } = await stage(3000, 1000);
    const latecomer = await join('wholesaler');
    const [edited, placed] = await race([
      [farmer, (who) => who.edit(offer, { pricePerKgMad: 16, rejectPending: true })],
      [latecomer, (who) => who.tryOrder(offer, 500, { termsVersion: 1 })],
    ]);

    expect(edited!.answer).toBe('200');
    expect(['201', '409 offer_changed']).toContain(placed!.answer);
    expect(await farmer.all('/orders')).toMatchObject(
      times(placed!.status === 201 ? 2 : 1, () => ({ rejectCode: 'price_moved', rejectPriceMad: '16.00' })),
    );
    expect(await farmer.readOffer(offer)).toMatchObject({ remainingKg: 3000, pendingOrders: 0 });
  },
);

eachRound("a correction that meets the buyer's deletion leaves them no inbox", async () => {
  const [farmer, buyer] = [await join('farmer'), await join('wholesaler')];
  const order = await orderIn('completed', farmer, buyer);
  const replies = await race([
    [buyer, leave],
    [farmer, (who) => who.weigh(order, 104)],
  ]);

  expect(answersOf(replies)).toEqual(['200', '204']);
  expect(
    (await database.pool.query('select from notifications where user_id = $1', [buyer.id])).rowCount,
  ).toBe(0);
});

eachRound('a repricing rejects only the orders that its farmer saw', async () => {
  const { farmer, offer } = await stage(3000, 1000);
  const rejectOnly = (await farmer.all<Order>('/orders')).map(({ id }) => id);
  const latecomer = await join('wholesaler');
  const [edited, placed] = await race([
    [farmer, (who) => who.edit(offer, { pricePerKgMad: 16, rejectPending: true, rejectOnly })],
    [latecomer, (who) => who.tryOrder(offer, 500)],
  ]);

  expect(['200', '409 offer_has_pending_orders']).toContain(edited!.answer);
  expect(placed!.answer).toBe('201');
  expect(await farmer.all('/orders')).toMatchObject(
    edited!.status === 200
      ? [{ status: 'pending', unitPriceMad: '16.00' }, { status: 'rejected' }]
      : times(2, () => ({ status: 'pending', unitPriceMad: '14.50' })),
  );
});

eachRound('forgotten offers are paused once, whoever else looks, confirms or leaves', async () => {
  const [farmer, leaver] = await Promise.all([join('farmer'), join('farmer')]);
  const forgotten = (owner: Trader) =>
    Promise.all(
      times(4, async () => {
        const offer = await owner.offer({ availableFrom: dayFromNow(-8) });
        await ageOffer(database, offer, 8 * 24);
        return offer;
      }),
    );
  const [[confirmed, ...others]] = await Promise.all([forgotten(farmer), forgotten(leaver)]);
  const [[confirmation]] = await Promise.all([
    race([
      [farmer, (who) => who.confirm(confirmed!)],
      [leaver, leave],
    ]),
    ...times(3, (index) => sleep(index * round).then(() => pauseForgotten(database))),
  ]);

  const { status } = await farmer.readOffer(confirmed!);
  expect(confirmation!.body).toMatchObject({ status });
  const paused = [...others, ...(status === 'paused' ? [confirmed!] : [])];
  expect((await farmer.inbox()).items.map(({ offerId }) => offerId).sort()).toEqual(
    paused.map(({ id }) => id).sort(),
  );
});

it('gives one identifier to one of those who ask for it at once', async () => {
  const identifier = newEmail();
  const replies = await Promise.all(times(6, (index) => new Client(transportTo(index)).register(identifier)));

  expect(answersOf(replies)).toEqual(['201', ...times(5, () => '409 identifier_taken')]);
});

it('signs every simultaneous repeat of a sign-up in to one account', async () => {
  const credentials = { identifier: newEmail(), password: PASSWORD };
  const sessions = await Promise.all(
    times(6, (index) =>
      ok(new Client(transportTo(index)).send<Session>('POST', '/auth/register', credentials, withKey('k'))),
    ),
  );

  expect(new Set(sessions.map(({ user }) => user.id)).size).toBe(1);
});

eachRound('an account that picks both roles at once gets one', async () => {
  const newcomer = await seedTrader(database, transportTo(0), null);
  const profile = { displayName: 'Either', region: 'MA-09', phone: '0612345678' };
  const replies = await race(
    ['farmer', 'wholesaler'].map((role) => [newcomer, (who) => who.send('PUT', '/me', { ...profile, role })]),
  );

  expect(answersOf(replies)).toEqual(['200', '409 role_fixed']);
});

eachRound('simultaneous refreshes with one token sign no one out', async () => {
  const buyer = await join('wholesaler');
  const replies = await Promise.all(
    times(4, (index) => ok(new Client(transportTo(index)).refresh(buyer.session.refreshToken))),
  );

  expect((await buyer.refresh(replies[round % 4]!.refreshToken)).answer).toBe('200');
});
