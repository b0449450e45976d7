import type { Changes } from '@poultry-market/domain';
import { describe, expect, it, onTestFinished } from 'vitest';
import { openMemoryDatabase } from '../../src/db/embedded';
import { migrate } from '../../src/db/migrate';
import { createStore } from '../../src/db/store';
import { CURSOR_HOURS, readCursor } from '../../src/modules/marks/cursor';
import { lookSince, MOST_MARKS } from '../../src/modules/marks/queries';
import { clearExpired } from '../../src/modules/system/service';
import { sharedServer } from '../guards/routes';
import { onBothDatabases } from '../support/both-databases';
import { openEvents, PATIENTLY } from '../support/event-stream';
import { dayFromNow, newPhone, ok, orderIn, type Trader, UNKNOWN_ID, withKey } from '../support/traders';

const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id).sort();
const NOTHING = { orders: [], offers: [], parties: [], notifications: [] };

/** Each call gives what has changed since the one before. */
async function follow(user: Trader) {
  let { cursor } = await user.changes();
  return async (): Promise<Changes | null> => {
    const reply = await user.changes(cursor);
    cursor = reply.cursor;
    return reply.changes;
  };
}

onBothDatabases((server) => {
  const pair = () => Promise.all([server.farmer(), server.wholesaler()]);

  it('starts with the open business, and leaves out the history', async () => {
    const [farmer, buyer] = await pair();
    const [pending, accepted] = [
      await orderIn('pending', farmer, buyer),
      await orderIn('accepted', farmer, buyer),
    ];
    const [unsold, withdrawn, busy] = [await farmer.offer(), await farmer.offer(), await farmer.offer()];
    await ok(farmer.edit(unsold, { status: 'paused' }));
    await ok(farmer.edit(withdrawn, { status: 'closed' }));
    const past = [];
    for (let n = 0; n < 22; n++) past.push(await ok(farmer.act(await buyer.order(busy, 10), 'reject')));
    await ok(farmer.edit(busy, { status: 'closed' }));
    const offersOfOrders = [{ id: pending.offerId }, { id: accepted.offerId }, busy];

    for (const [user, offers] of [
      [farmer, [...offersOfOrders, unsold]],
      [buyer, offersOfOrders],
    ] as const) {
      const changes = (await user.changes()).changes!;
      const inbox = await user.inbox();
      const wanted = idsOf([pending, accepted, ...past.slice(2)]);
      const orders = await user.all<{ id: string }>('/orders');
      expect(changes.fresh).toBe(true);
      expect(changes.orders).toEqual(orders.filter(({ id }) => wanted.includes(id)));
      expect(idsOf(changes.offers)).toEqual(idsOf([...offers]));
      expect(changes.notifications).toEqual(inbox.items.slice(0, 20));
      expect(changes.unread).toBe(inbox.unread);
      expect(changes.counts).toEqual(await user.read('/me/counts'));
    }
  });

  it('gives a new order with its offer and notification, once, and nothing to a stranger', async () => {
    const [farmer, buyer] = await pair();
    const offer = await farmer.offer();
    const [ofFarmer, ofBuyer, ofStranger] = [
      await follow(farmer),
      await follow(buyer),
      await follow(await server.wholesaler()),
    ];
    expect(await ofFarmer()).toBeNull();
    const order = await buyer.order(offer, 100);

    expect(await ofFarmer()).toMatchObject({
      fresh: false,
      orders: [{ id: order.id, history: [{ type: 'placed', at: order.createdAt }] }],
      offers: [{ id: offer.id, pendingOrders: 1, pendingKg: 100 }],
      parties: [],
      notifications: [
        {
          type: 'order_created',
          orderId: order.id,
          offerId: offer.id,
          from: { id: buyer.id },
          requestedKg: 100,
          totalMad: '1450.00',
        },
      ],
      counts: { orders: { pending: 1 } },
      unread: 1,
    });
    expect(await ofBuyer()).toMatchObject({
      ...NOTHING,
      orders: [order],
      offers: [{ id: offer.id, pendingOrders: null }],
    });
    expect([await ofFarmer(), await ofBuyer(), await ofStranger()]).toEqual([null, null, null]);
  });

  it('gives a completion, of which nobody is notified, with the whole history', async () => {
    const [farmer, buyer] = await pair();
    const order = await orderIn('accepted', farmer, buyer);
    const ofBuyer = await follow(buyer);
    const { createdAt, decidedAt, completedAt } = await ok(farmer.act(order, 'complete'));
    const history = [
      { type: 'placed', at: createdAt },
      { type: 'accepted', at: decidedAt },
      { type: 'completed', at: completedAt },
    ];
    expect(await ofBuyer()).toMatchObject({ orders: [{ status: 'completed', history }], notifications: [] });
  });

  it('gives a changed offer, without its orders, to whoever has ever ordered on it', async () => {
    const [farmer, buyer] = await pair();
    const { offerId: id } = await orderIn('cancelled', farmer, buyer);
    const rivalOrder = await (await server.wholesaler()).order({ id }, 1000);
    const [ofFarmer, ofBuyer] = [await follow(farmer), await follow(buyer)];
    const availableFrom = dayFromNow(5);

    await ok(farmer.edit({ id }, { availableFrom }));
    for (const next of [ofFarmer, ofBuyer])
      expect(await next()).toMatchObject({ ...NOTHING, offers: [{ id, availableFrom }] });
    await ok(farmer.edit({ id }, { availableFrom }));
    expect(await ofBuyer()).toBeNull();
    await ok(farmer.act(rivalOrder, 'accept'));
    expect(await ofBuyer()).toMatchObject({ ...NOTHING, offers: [{ id, remainingKg: 2000 }] });
  });

  it.each(['farmer', 'wholesaler'] as const)(
    "gives a %s's new profile, with the phone only across a deal",
    async (role) => {
      const other = role === 'farmer' ? 'wholesaler' : 'farmer';
      const [mover, partner, asker, stranger] = [
        await server[role](),
        await server[other](),
        await server[other](),
        await server[other](),
      ];
      const between = (user: Trader) =>
        role === 'farmer' ? ([mover, user] as const) : ([user, mover] as const);
      await orderIn('completed', ...between(partner));
      await orderIn('rejected', ...between(asker));
      const followers = await Promise.all([mover, partner, asker, stranger].map(follow));
      const phone = newPhone();
      await mover.onboard(role, { displayName: 'Renamed', phone });

      const party = { id: mover.id, displayName: 'Renamed', deleted: false };
      expect(await Promise.all(followers.map((next) => next()))).toMatchObject([
        { ...NOTHING, parties: [{ ...party, phone }] },
        { ...NOTHING, parties: [{ ...party, phone }] },
        { ...NOTHING, parties: [{ ...party, phone: null }] },
        null,
      ]);
    },
  );

  it.each(['farmer', 'wholesaler'] as const)(
    'tells of each accepted order that a deleted %s leaves',
    async (role) => {
      const [farmer, buyer] = await pair();
      const [leaver, stayer] = role === 'farmer' ? [farmer, buyer] : [buyer, farmer];
      const deals = [await orderIn('accepted', farmer, buyer), await orderIn('accepted', farmer, buyer)];
      await orderIn('completed', farmer, buyer);
      const written = await orderIn('pending', farmer, buyer, { message: 'Hello' });
      await ok(farmer.act(written, 'reject', { reason: 'No' }));
      const next = await follow(stayer);
      await ok(leaver.send('DELETE', '/me'));

      const { orders, parties, notifications } = (await next())!;
      const gone = { id: leaver.id, displayName: 'Deleted user', deleted: true };
      expect(orders).toMatchObject([
        { id: written.id, [role === 'farmer' ? 'rejectNote' : 'message']: null },
      ]);
      expect(parties).toMatchObject([{ ...gone, phone: null }]);
      expect(notifications).toMatchObject(deals.map(() => ({ type: 'party_left', from: gone })));
      expect(notifications.map(({ orderId }) => orderId).sort()).toEqual(idsOf(deals));
      // The audit then checks that the second to leave tells nobody.
      await ok(stayer.send('DELETE', '/me'));
    },
  );

  it("marks as read all that is about one order, in the caller's inbox only", async () => {
    const [farmer, buyer] = await pair();
    const [opened, other] = [
      await orderIn('cancelled', farmer, buyer),
      await orderIn('accepted', farmer, buyer),
    ];
    const [ofFarmer, ofBuyer] = [await follow(farmer), await follow(buyer)];

    await ok(farmer.send('POST', '/notifications/read', { orderId: opened.id }));
    const read = { orderId: opened.id, read: true };
    expect(await ofFarmer()).toMatchObject({ ...NOTHING, notifications: [read, read], unread: 1 });
    await ok(farmer.send('POST', '/notifications/read', { orderId: other.id }));
    expect([(await ofFarmer())?.unread, await ofBuyer()]).toEqual([0, null]);

    const [notice] = (await buyer.inbox()).items;
    await ok(buyer.send('POST', `/notifications/${notice!.id}/read`));
    expect(await ofBuyer()).toMatchObject({ notifications: [{ id: notice!.id, read: true }], unread: 0 });
    await ok(buyer.send('POST', `/notifications/${notice!.id}/read`));
    expect(await ofBuyer()).toBeNull();
  });

  it('starts afresh when far behind', async () => {
    const farmer = await server.farmer();
    const offer = await farmer.offer();
    const { cursor } = await farmer.changes();
    for (let n = 0; n < MOST_MARKS; n++) await ok(farmer.edit(offer, { note: `Edit ${n}` }));
    expect((await farmer.changes(cursor)).changes).toMatchObject({
      fresh: false,
      offers: [{ id: offer.id }],
    });
    await ok(farmer.edit(offer, { note: null }));
    expect((await farmer.changes(cursor)).changes).toMatchObject({ fresh: true, offers: [{ note: null }] });
  });

  it("starts afresh from another user's cursor, and from one of a database since restored", async () => {
    const [farmer, buyer] = await pair();
    const { cursor } = await farmer.changes();
    expect((await buyer.changes(cursor)).changes?.fresh).toBe(true);
    expect((await farmer.changes(cursor)).changes).toBeNull();
    await server.database.pool.query('truncate change_marks');
    expect((await farmer.changes(cursor)).changes?.fresh).toBe(true);
  });

  it('keeps a mark for as long as any cursor can ask for it, and no longer', async () => {
    const farmer = await server.farmer();
    const next = await follow(farmer);
    const [lapsed, kept] = [await farmer.offer(), await farmer.offer()];
    const age = "update change_marks set created_at = now() - $2 * interval '1 hour' where subject_id = $1";
    await server.database.pool.query(age, [lapsed.id, CURSOR_HOURS + 25]);
    await server.database.pool.query(age, [kept.id, CURSOR_HOURS + 1]);
    await clearExpired(createStore(server.database.pool));
    expect((await next())?.offers).toMatchObject([{ id: kept.id }]);
  });

  it('passes over marks that a backup brought from a cluster further on', async () => {
    const farmer = await server.farmer();
    await farmer.offer();
    await server.database.pool.query('update change_marks set xid = xid + 1e9 where user_id = $1', [
      farmer.id,
    ]);
    expect(await (await follow(farmer))()).toBeNull();
  });

  it('sends one event for each write: `order` to its parties, and `changed` to the others who have news', async () => {
    const [farmer, buyer] = await pair();
    const rival = await server.wholesaler();
    const origin = await server.listen();
    const streams = await Promise.all([farmer, buyer, rival].map((user) => openEvents(origin, user)));
    const wanted: string[][] = [[], [], []];
    async function sends<Result>(write: Promise<Result>, ...events: (string | null)[]) {
      const result = await write;
      events.forEach((event, index) => event && wanted[index]!.push(event));
      const heard = () => streams.map(({ text }) => text().match(/(?<=^event: ).*/gm) ?? []);
      await expect.poll(heard, PATIENTLY).toEqual(wanted);
      return result;
    }

    const offer = await sends(farmer.offer(), 'changed');
    const order = await sends(buyer.order(offer, 2000), 'order', 'order');
    await sends(rival.order(offer, 2000), 'order', null, 'order');
    await sends(farmer.act(order, 'accept'), 'order', 'order', 'changed');
    await sends(farmer.edit(offer, { availableFrom: dayFromNow(4) }), 'changed', 'changed', 'changed');
    await sends(buyer.onboard('wholesaler'), 'changed', 'changed');
    await sends(buyer.send('POST', '/notifications/read'), null, 'changed');
    await sends(buyer.send('DELETE', '/me'), 'changed');
  });
});

it('has another life in each embedded database made from one folder', async () => {
  const lives = [];
  for (let copy = 0; copy < 2; copy++) {
    const database = await openMemoryDatabase();
    await migrate(database);
    lives.push((await lookSince(createStore(database.pool), { ...readCursor(), userId: UNKNOWN_ID }))?.life);
    await database.close();
  }
  expect(new Set(lives).size).toBe(2);
});

describe('while a write is held back from committing', () => {
  const server = sharedServer();

  /** Orders stop at their request key, after taking their locks and their transaction id. */
  async function holdOrders() {
    const holder = await server.database.pool.connect();
    onTestFinished(() => holder.release(true));
    await holder.query('begin; lock table idempotency_keys');
    const waiting = async () =>
      (
        await server.database.pool.query(
          "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
        )
      ).rowCount;
    return {
      untilWaiting: (count: number) => expect.poll(waiting, PATIENTLY).toBe(count),
      release: () => holder.query('rollback'),
    };
  }

  it('misses no change that began before a later one and commits after it', async () => {
    const [farmer, slow, quick] = [
      await server.farmer(),
      await server.wholesaler(),
      await server.wholesaler(),
    ];
    const [first, second] = [await farmer.offer(), await farmer.offer()];
    const next = await follow(farmer);
    const held = await holdOrders();
    const late = ok(slow.tryOrder(first, 10, {}, withKey('k')));
    await held.untilWaiting(1);

    const early = await quick.order(second, 10);
    expect((await next())?.orders).toMatchObject([{ id: early.id }]);
    expect(await next()).toBeNull();
    await held.release();
    const { id } = await late;
    expect(await next()).toMatchObject({ fresh: false, orders: [{ id }] });
  });

  it("gives a farmer's new name to a buyer whose first order was being stored", async () => {
    const [farmer, buyer] = [await server.farmer(), await server.wholesaler()];
    const offer = await farmer.offer();
    const next = await follow(buyer);
    const held = await holdOrders();
    const ordering = ok(buyer.tryOrder(offer, 10, {}, withKey('k')));
    await held.untilWaiting(1);
    const renaming = farmer.onboard('farmer', { displayName: 'Renamed' });
    await held.untilWaiting(2);
    await held.release();
    await Promise.all([ordering, renaming]);

    expect((await next())?.parties).toMatchObject([{ id: farmer.id, displayName: 'Renamed' }]);
  });
});
