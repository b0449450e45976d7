import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { createTestDatabase } from '../../test/support/postgres';
import type { Database } from '../db/database';
import { openMemoryDatabase } from '../db/embedded';
import { migrate } from '../db/migrate';
import { openPostgres } from '../db/postgres';
import { auditDatabase, NAMED_PER_CHECK } from './audit-database';
import { CHECKS } from './checks';

const ROW_NAMES = `farmer buyer goneFarmer goneBuyer open closed
  pending accepted rejected cancelled completed`.split(/\s+/);
const idOf = (name: string) => `00000000-0000-4000-8000-${String(ROW_NAMES.indexOf(name)).padStart(12, '0')}`;
/** `@name` stands for that row's id. */
const withIds = (sql: string) => sql.replace(/@(\w+)/g, (_, name) => `'${idOf(name)}'::uuid`);

const notify = (values: string) => `
  insert into notifications (user_id, order_id, type, offer_id, from_id, requested_kg, total_mad)
    select user_id, id, type, offer_id, case user_id when buyer_id then farmer_id else buyer_id end, 100, 1450
    from (values ${values}) as sent (user_id, id, type) join orders using (id)`;

const SOUND_MARKET = `
  insert into users (id, role, region, identifier, password_hash, display_name, phone, deleted_at) values
    (@farmer, 'farmer', 'MA-09', 'f', 'hash', 'F', '+212600000001', null),
    (@buyer, 'wholesaler', 'MA-09', 'b', 'hash', 'B', '+212600000002', null),
    (@goneFarmer, 'farmer', 'MA-09', null, null, null, null, now()),
    (@goneBuyer, 'wholesaler', 'MA-09', null, null, null, null, now());
  insert into offers (id, farmer_id, remaining_kg, status, total_kg, avg_weight_kg, scale_type,
      price_per_kg_mad, region, available_from)
    select id, farmer, remaining, status, 300, 2.2, 'farm_scale', 14.5, 'MA-09', now()
    from (values (@open, @farmer, 100, 'active'), (@closed, @goneFarmer, 300, 'closed'))
      as offer (id, farmer, remaining, status);
  insert into orders (id, offer_id, farmer_id, buyer_id, status, decided_at, completed_at, requested_kg,
      total_mad, unit_price_mad, avg_weight_kg, scale_type, region, ordered_available_from)
    select id, offer, farmer, buyer, status, decided, completed, 100,
      1450, 14.5, 2.2, 'farm_scale', 'MA-09', now()
    from (values
      (@pending, @open, @farmer, @buyer, 'pending', null, null),
      (@accepted, @open, @farmer, @buyer, 'accepted', now(), null),
      (@completed, @open, @farmer, @goneBuyer, 'completed', now(), now()),
      (@cancelled, @open, @farmer, @goneBuyer, 'cancelled', now(), null),
      (@rejected, @closed, @goneFarmer, @buyer, 'rejected', now(), null)
    ) as placed (id, offer, farmer, buyer, status, decided, completed);
  insert into order_events (order_id, position, type)
    select id, 0, 'placed' from orders union all values
      (@accepted, 1, 'accepted'), (@completed, 1, 'accepted'), (@completed, 2, 'completed'),
      (@cancelled, 1, 'cancelled'), (@rejected, 1, 'rejected');
  ${notify(`
    (@farmer, @pending, 'order_created'), (@farmer, @accepted, 'order_created'),
    (@farmer, @completed, 'order_created'), (@farmer, @cancelled, 'order_created'),
    (@farmer, @cancelled, 'order_cancelled'), (@farmer, @completed, 'party_left'),
    (@buyer, @accepted, 'order_accepted'), (@buyer, @rejected, 'order_rejected')`)};
  insert into idempotency_keys values (@farmer, 'a', '', @open), (@buyer, 'a', '', @pending),
    (@farmer, 'b', '', @accepted), (@farmer, 'c', '', @farmer), (@buyer, 'b', 'abandoned', @buyer);
  insert into blocks values (@goneBuyer, @farmer, @farmer);
  insert into reports values (@goneBuyer, @open, @farmer, 'fake'), (@farmer, @pending, @buyer, 'abuse')`;

const DROP_SAFEGUARDS = `do $$ declare found record; begin
  for found in select conrelid::regclass as owner, conname from pg_constraint
    where connamespace = 'public'::regnamespace and contype in ('c', 'f', 'u') order by contype
  loop execute format('alter table %s drop constraint %I', found.owner, found.conname); end loop;
  drop index orders_one_pending;
end $$`;

const set = (table: string, row: string, change: string) =>
  [row, `update ${table} set ${change} where id = @${row}`] as const;

/** The deal with a deleted buyer, weighed 4 kg heavy and corrected to 10 kg light. */
const WEIGHED = `
  update orders set loaded_kg = 90, due_mad = 1305 where id = @completed;
  update order_events set loaded_kg = 104 where type = 'completed';
  insert into order_events (order_id, position, type, loaded_kg) values (@completed, 3, 'weighed', 90);
  update offers set remaining_kg = 110 where id = @open;`;
const afterWeighing = (row: string, sql: string) => [row, WEIGHED + sql] as const;
const pauseNotice = (user: string) =>
  `insert into notifications (user_id, offer_id, type) values (@${user}, @open, 'offer_paused')`;

const DAMAGE: (readonly [rule: string, namedRow: string, sql: string])[] = [
  ['stock', ...set('offers', 'open', 'remaining_kg = 101')],
  ['stock', ...set('offers', 'closed', 'remaining_kg = 299')],
  ['oversold', ...set('offers', 'open', 'total_kg = 150, remaining_kg = -50')],
  ['empty offer open', ...set('offers', 'open', "total_kg = 200, remaining_kg = 0, status = 'paused'")],
  ['pending on closed offer', ...set('offers', 'open', "status = 'closed'")],
  ['offer limits', ...set('offers', 'closed', 'total_kg = 49, remaining_kg = 49')],
  ['offer limits', ...set('offers', 'closed', 'price_per_kg_mad = 100.01')],
  ['offer limits', ...set('offers', 'closed', 'avg_weight_kg = 0.49')],
  ['order total', ...set('orders', 'accepted', 'total_mad = 1450.01')],
  ['order limits', ...set('orders', 'pending', 'requested_kg = 0, total_mad = 0')],
  ['order terms', ...set('offers', 'open', 'price_per_kg_mad = 15, terms_version = 2')],
  ['order terms', ...set('orders', 'accepted', "scale_type = 'buyer_scale'")],
  ['one pending order', ...set('orders', 'accepted', "status = 'pending'")],
  ['order timeline', ...set('orders', 'accepted', 'decided_at = null')],
  ['order timeline', ...set('orders', 'completed', 'completed_at = null')],
  ['order history', 'open', "insert into order_events values (@open, 0, 'placed')"],
  ['rejection reason', ...set('orders', 'accepted', "reject_note = 'No'")],
  ['rejection reason', ...set('orders', 'rejected', "reject_code = 'sold_out'")],
  ['rejection reason', ...set('orders', 'pending', "status = 'rejected', reject_code = 'offer_closed'")],
  ['rejection reason', ...set('orders', 'rejected', "reject_code = 'terms_changed', reject_price_mad = 15")],
  ['rejection reason', ...set('orders', 'rejected', "reject_code = 'price_moved', reject_price_mad = 14.5")],
  ['stock', ...afterWeighing('open', 'update offers set remaining_kg = 100 where id = @open')],
  ['stock', ...afterWeighing('open', 'update offers set remaining_kg = 115, excess_kg = 5 where id = @open')],
  ['oversold', ...set('offers', 'open', 'total_kg = 150, remaining_kg = 0, excess_kg = 50')],
  ['weighed load', ...afterWeighing('completed', 'update orders set due_mad = 1450 where id = @completed')],
  ['weighed load', ...set('orders', 'accepted', 'loaded_kg = 100, due_mad = 1450')],
  ['weighed load', ...set('orders', 'completed', 'loaded_kg = 301, due_mad = 4364.5')],
  ['weighing history', ...afterWeighing('completed', "delete from order_events where type = 'weighed'")],
  [
    'late weighing',
    ...afterWeighing(
      'completed',
      "update orders set completed_at = now() - interval '50 hours' where id = @completed",
    ),
  ],
  ['order history', 'accepted', "insert into order_events values (@accepted, 2, 'weighed')"],
  ['pickup', ...set('orders', 'pending', "pickup_at = now() - interval '2 days'")],
  [
    'missing notification',
    ...afterWeighing('completed', 'update orders set buyer_id = @buyer where id = @completed'),
  ],
  ['stray notification', 'accepted', notify("(@buyer, @accepted, 'order_weighed')")],
  ['stray notification', 'farmer', notify("(@farmer, @pending, 'order_date_moved')")],
  ['stray notification', 'buyer', pauseNotice('buyer')],
  ['notification contents', 'pending', notify("(@buyer, @pending, 'order_date_moved')")],
  ['notification contents', 'accepted', notify("(@buyer, @accepted, 'order_weighed')")],
  ['erasure', ...set('offers', 'closed', "label = 'House 2'")],
  ['offer owner', ...set('offers', 'open', 'farmer_id = @buyer')],
  ['order buyer', ...set('orders', 'pending', 'buyer_id = gen_random_uuid()')],
  ['order offer', ...set('orders', 'pending', 'farmer_id = @goneFarmer')],
  ['order offer', 'rejected', 'delete from offers where id = @closed'],
  ['idempotency key', 'completed', "insert into idempotency_keys values (@buyer, 'x', '', @completed)"],
  ['idempotency key', 'open', "insert into idempotency_keys values (@buyer, 'x', '', @open)"],
  ['idempotency key', 'buyer', "insert into idempotency_keys values (@farmer, 'x', '', @buyer)"],
  ['missing notification', 'pending', 'delete from notifications where order_id = @pending'],
  ['missing notification', 'accepted', "delete from notifications where type = 'order_accepted'"],
  ['missing notification', 'rejected', 'update notifications set user_id = @farmer'],
  ['stray notification', 'pending', notify("(@buyer, @pending, 'order_accepted')")],
  ['stray notification', 'goneBuyer', notify("(@goneBuyer, @completed, 'order_accepted')")],
  ['repeated notification', 'pending', notify("(@farmer, @pending, 'order_created')")],
  ['stray notification', 'accepted', notify("(@farmer, @accepted, 'party_left')")],
  ['stray notification', 'cancelled', notify("(@farmer, @cancelled, 'party_left')")],
  ['repeated notification', 'completed', notify("(@farmer, @completed, 'party_left')")],
  [
    'notification contents',
    'pending',
    'update notifications set requested_kg = 99 where order_id = @pending',
  ],
  ['notification contents', 'pending', 'update notifications set from_id = null where order_id = @pending'],
  ['notification contents', 'buyer', 'update notifications set order_id = null, offer_id = @buyer'],
  ['order history', 'pending', 'delete from order_events where order_id = @pending'],
  ['order history', 'completed', 'delete from order_events where order_id = @completed and position = 1'],
  ['order history', 'accepted', "insert into order_events values (@accepted, 2, 'completed')"],
  ['erasure', 'goneBuyer', 'update notifications set user_id = @goneBuyer, order_id = null'],
  ['deleted user trading', ...set('offers', 'closed', "status = 'paused'")],
  ['deleted user trading', ...set('orders', 'cancelled', "status = 'pending'")],
  ['erasure', ...set('offers', 'closed', "note = 'Call me'")],
  ['erasure', ...set('orders', 'completed', "message = 'Call me'")],
  ['erasure', ...set('orders', 'rejected', "reject_note = 'Call me'")],
  ['erasure', ...set('users', 'goneBuyer', "phone = '+212600000003'")],
  ['erasure', 'goneBuyer', 'insert into sessions (user_id) values (@goneBuyer)'],
  [
    'erasure',
    'goneBuyer',
    "insert into device_tokens (user_id, session_id, token, platform) values (@goneBuyer, @buyer, 't', 'web')",
  ],
  ['erasure', 'goneBuyer', "insert into idempotency_keys values (@goneBuyer, 'a', '', @completed)"],
  ['erasure', 'goneBuyer', 'insert into blocks values (@goneBuyer, @farmer, @goneBuyer)'],
  ['erasure', 'goneBuyer', "update reports set note = 'Call me'"],
  ['erasure', 'goneBuyer', "insert into known_devices values ('d', @goneBuyer)"],
  ['block', 'pending', 'insert into blocks values (@buyer, @farmer, @farmer)'],
  ['block', 'farmer', 'insert into blocks values (@farmer, @goneFarmer, @farmer)'],
  ['block', 'buyer', 'update blocks set blocker_id = @buyer'],
  ['report', 'open', "insert into reports values (@buyer, @open, @goneFarmer, 'fake')"],
  ['report', 'completed', "insert into reports values (@buyer, @completed, @farmer, 'fake')"],
  ['suspension', 'open', 'update users set suspended_at = now() where id = @farmer'],
  ['suspension', 'pending', 'update users set suspended_at = now() where id = @farmer'],
  ['suspension', 'pending', 'update users set suspended_at = now() where id = @buyer'],
  [
    'suspension',
    'closed',
    'update users set suspended_at = now(); insert into sessions values (@closed, @buyer)',
  ],
];

let database: Database;
const run = (sql: string) => database.pool.query(withIds(sql));

beforeAll(async () => {
  database = await openPostgres(await createTestDatabase());
  await migrate(database);
  await run(DROP_SAFEGUARDS);
});
afterAll(() => database.close());
beforeEach(async () => {
  const tables = [
    'orders',
    'order_events',
    'offers',
    'notifications',
    'idempotency_keys',
    'sessions',
    'device_tokens',
    'known_devices',
    'blocks',
    'reports',
    'users',
  ];
  await run(tables.map((table) => `delete from ${table};`).join('') + SOUND_MARKET);
});

it('finds nothing in a sound market, on either database', async () => {
  const embedded = await openMemoryDatabase();
  await migrate(embedded);
  await embedded.pool.query(withIds(SOUND_MARKET));

  expect(await auditDatabase(database)).toEqual([]);
  expect(await auditDatabase(embedded)).toEqual([]);
  await embedded.close();
});

it('finds nothing in a weighed load or a paused offer', async () => {
  await run(WEIGHED + pauseNotice('farmer'));
  expect(await auditDatabase(database)).toEqual([]);
});

it.each(DAMAGE)('reports "%s" naming the row "%s" after: %s', async (rule, row, sql) => {
  await run(sql);
  expect(await auditDatabase(database)).toContainEqual({ rule, message: expect.stringContaining(idOf(row)) });
});

it('has damage above for every rule', () => {
  expect(new Set(DAMAGE.map(([rule]) => rule))).toEqual(new Set(CHECKS.map(({ rule }) => rule)));
});

it('names the first breaches of a check and counts the rest', async () => {
  await run(
    `insert into sessions (user_id) select @goneBuyer from generate_series(1, ${NAMED_PER_CHECK + 7})`,
  );
  const violations = await auditDatabase(database);

  expect(violations).toHaveLength(NAMED_PER_CHECK + 1);
  expect(violations.at(-1)).toEqual({ rule: 'erasure', message: 'And 7 more like these' });
});

it('reports on one moment, whatever is committed while it runs', async () => {
  const writer = await database.pool.connect();
  await writer.query('begin; lock table sessions');
  const audit = auditDatabase(database);
  const waiting = "select from pg_locks where relation = 'sessions'::regclass and not granted";
  await expect.poll(async () => (await run(waiting)).rowCount, { timeout: 60_000 }).toBe(1);
  await writer.query(withIds('insert into sessions (user_id) values (@goneBuyer); commit'));
  writer.release();

  expect(await audit).toEqual([]);
  expect(await auditDatabase(database)).toHaveLength(1);
});
