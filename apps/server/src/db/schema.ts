import {
  CLOSED_ORDER_STATUSES,
  LIMITS,
  NOTIFICATION_TYPES,
  OFFER_STATUSES,
  ORDER_EVENTS,
  ORDER_STATUSES,
  PLATFORMS,
  type Range,
  REGION_CODES,
  REJECT_CODES,
  REPORT_REASONS,
  ROLES,
  SCALE_TYPES,
  WEIGHT_CLASS_RANGES,
  type WeightClass,
} from '@poultry-market/domain';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  foreignKey,
  index,
  integer,
  numeric,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

// A vocabulary that can grow is text with a check: PostgreSQL cannot use an enum's new value in the transaction
// that adds it, and a restore migrates and loads in one.
export const role = pgEnum('role', ROLES);
export const region = pgEnum('region', REGION_CODES);

/** Not `now()`, which is when the transaction began: perhaps before a change that it then waited for. */
export const NOW = sql<string>`statement_timestamp()`;

const INSTANT = { withTimezone: true, mode: 'string' } as const;
const WEIGHT = { precision: 4, scale: 2 };
const PRICE = { precision: 6, scale: 2 };
const TOTAL = { precision: 10, scale: 2 };

/** One array and not a list, since PostgreSQL reads a check anew for each statement. */
function oneOf(value: SQLWrapper, vocabulary: readonly string[]): SQL {
  return sql`${value} = any(${sql.raw(`'{${vocabulary.join()}}'`)})`;
}

function within(value: SQLWrapper, { min, max }: Range): SQL {
  return sql`${value} between ${sql.raw(`${min} and ${max}`)}`;
}

function lengthWithin(value: SQLWrapper, range: Range): SQL {
  return within(sql`char_length(${value})`, range);
}

type Closing = Record<'status' | 'decidedAt' | 'completedAt', SQLWrapper>;

export function isClosedOrder(order: Closing): SQL {
  return oneOf(order.status, CLOSED_ORDER_STATUSES);
}

export function closedAtOf(order: Closing): SQL<string> {
  return sql<string>`coalesce(${order.completedAt}, ${order.decidedAt})`;
}

export function weightClassIn(avgWeightKg: SQLWrapper): SQL<WeightClass> {
  const { light, standard } = WEIGHT_CLASS_RANGES;
  return sql<WeightClass>`(case when ${avgWeightKg} <= ${sql.raw(light.maxKg)} then 'light'
    when ${avgWeightKg} <= ${sql.raw(standard.maxKg)} then 'standard' else 'heavy' end)`;
}

/** A deleted user's row stays, emptied, so that the other party keeps their past orders. */
export const users = pgTable(
  'users',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    identifier: text('identifier'),
    passwordHash: text('password_hash'),
    role: role('role'),
    displayName: text('display_name'),
    region: region('region'),
    phone: text('phone'),
    createdAt: timestamp('created_at', INSTANT).notNull().default(NOW),
    deletedAt: timestamp('deleted_at', INSTANT),
    suspendedAt: timestamp('suspended_at', INSTANT),
  },
  (t) => [
    // Being partial, it is no key to PostgreSQL, so erasing an identifier waits for no foreign-key lock.
    uniqueIndex('users_identifier')
      .on(t.identifier)
      .where(sql`${t.identifier} is not null`),
    check('users_name_length', lengthWithin(t.displayName, LIMITS.displayName)),
    check(
      'users_whole_or_erased',
      sql`case when ${t.deletedAt} is null
        then num_nulls(${t.identifier}, ${t.passwordHash}) = 0
          and num_nulls(${t.role}, ${t.displayName}, ${t.region}, ${t.phone}) in (0, 4)
        else num_nonnulls(${t.identifier}, ${t.passwordHash}, ${t.displayName}, ${t.phone}) = 0 end`,
    ),
  ],
);

/** Ending a session deletes its row. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id),
    /** Of the latest refresh token presented. Each token is one generation after the one that it replaces. */
    generation: integer('generation').notNull().default(0),
    refreshedAt: timestamp('refreshed_at', INSTANT).notNull().default(NOW),
  },
  (t) => [index('sessions_of_user').on(t.userId)],
);

export const passwordAttempts = pgTable(
  'password_attempts',
  {
    /** A hash of the identifier tried, which may have no account. */
    subject: text('subject').notNull(),
    attempts: integer('attempts').notNull(),
    lastAt: timestamp('last_at', INSTANT).notNull().default(NOW),
    /** A hash of the address or the known device that tried it. */
    source: text('source').notNull().default(''),
  },
  (t) => [primaryKey({ columns: [t.subject, t.source] })],
);

/** When wrong passwords from unknown devices were checked for a subject in the last hour, at any address. */
export const passwordChecks = pgTable('password_checks', {
  subject: text('subject').primaryKey(),
  times: timestamp('times', INSTANT).array().notNull(),
});

/** The installations that have signed in to an account. */
export const knownDevices = pgTable(
  'known_devices',
  {
    /** A hash of the user's id with the device's, so that two accounts on one phone cannot be linked. */
    device: text('device').primaryKey(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id),
    seenAt: timestamp('seen_at', INSTANT).notNull().default(NOW),
  },
  (t) => [index('known_devices_of_user').on(t.userId)],
);

export const deviceTokens = pgTable(
  'device_tokens',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id),
    token: text('token').notNull().unique(),
    platform: text('platform', { enum: PLATFORMS }).notNull(),
    updatedAt: timestamp('updated_at', INSTANT).notNull().default(NOW),
    sessionId: uuid('session_id')
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
  },
  (t) => [
    index('device_tokens_of_session').on(t.sessionId),
    check('device_tokens_platform', oneOf(t.platform, PLATFORMS)),
  ],
);

export const offers = pgTable(
  'offers',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    farmerId: uuid('farmer_id')
      .notNull()
      .references(() => users.id),
    avgWeightKg: numeric('avg_weight_kg', WEIGHT).notNull(),
    totalKg: integer('total_kg').notNull(),
    remainingKg: integer('remaining_kg').notNull(),
    scaleType: text('scale_type', { enum: SCALE_TYPES }).notNull(),
    pricePerKgMad: numeric('price_per_kg_mad', PRICE).notNull(),
    region: region('region').notNull(),
    availableFrom: date('available_from').notNull(),
    note: text('note'),
    status: text('status', { enum: OFFER_STATUSES }).notNull().default('active'),
    termsVersion: integer('terms_version').notNull().default(1),
    createdAt: timestamp('created_at', INSTANT).notNull().default(NOW),
    updatedAt: timestamp('updated_at', INSTANT).notNull().default(NOW),
    label: text('label'),
    /** How far heavy loads have taken what is sold past the total. */
    excessKg: integer('excess_kg').notNull().default(0),
    confirmedAt: timestamp('confirmed_at', INSTANT).notNull().default(NOW),
  },
  (t) => {
    const active = sql`${t.status} = 'active'`;
    // Lists read their indexes backwards, so cheapest first is by the negated price.
    const cheapness = sql`(-${t.pricePerKgMad})`;
    // Browse tests these within the index. What an acceptance writes is in none, so that it rewrites no index.
    const filters = [t.availableFrom, t.totalKg, t.avgWeightKg, t.scaleType, t.farmerId] as const;
    return [
      unique('offers_id_farmer').on(t.id, t.farmerId),
      index('offers_of_farmer').on(t.farmerId, t.status, t.createdAt, t.id),
      index('offers_newest')
        .on(t.region, t.createdAt, t.id, ...filters)
        .where(active),
      index('offers_cheapest')
        .on(t.region, cheapness, t.createdAt, t.id, ...filters)
        .where(active),
      check('offers_status', oneOf(t.status, OFFER_STATUSES)),
      check('offers_scale_type', oneOf(t.scaleType, SCALE_TYPES)),
      check('offers_weight_range', within(t.avgWeightKg, LIMITS.avgWeightKg)),
      check('offers_total_range', within(t.totalKg, LIMITS.totalKg)),
      check('offers_price_range', within(t.pricePerKgMad, LIMITS.pricePerKgMad)),
      check('offers_note_length', lengthWithin(t.note, LIMITS.freeText)),
      check('offers_label_length', lengthWithin(t.label, LIMITS.label)),
      check(
        'offers_excess_when_empty',
        sql`${t.excessKg} = 0 or (${t.excessKg} > 0 and ${t.remainingKg} = 0)`,
      ),
      check('offers_remaining_range', sql`${t.remainingKg} between 0 and ${t.totalKg}`),
      check('offers_closed_when_empty', sql`${t.remainingKg} > 0 or ${t.status} = 'closed'`),
    ];
  },
);

export const orders = pgTable(
  'orders',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    offerId: uuid('offer_id').notNull(),
    buyerId: uuid('buyer_id')
      .notNull()
      .references(() => users.id),
    farmerId: uuid('farmer_id').notNull(),
    requestedKg: integer('requested_kg').notNull(),
    totalMad: numeric('total_mad', TOTAL).notNull(),
    // The offer's terms and date when the order was placed.
    unitPriceMad: numeric('unit_price_mad', PRICE).notNull(),
    avgWeightKg: numeric('avg_weight_kg', WEIGHT).notNull(),
    scaleType: text('scale_type', { enum: SCALE_TYPES }).notNull(),
    region: region('region').notNull(),
    orderedAvailableFrom: date('ordered_available_from').notNull(),
    message: text('message'),
    status: text('status', { enum: ORDER_STATUSES }).notNull().default('pending'),
    rejectCode: text('reject_code', { enum: REJECT_CODES }),
    rejectNote: text('reject_note'),
    rejectRemainingKg: integer('reject_remaining_kg'),
    createdAt: timestamp('created_at', INSTANT).notNull().default(NOW),
    decidedAt: timestamp('decided_at', INSTANT),
    completedAt: timestamp('completed_at', INSTANT),
    pickupAt: timestamp('pickup_at', INSTANT),
    loadedKg: integer('loaded_kg'),
    dueMad: numeric('due_mad', TOTAL),
    rejectPriceMad: numeric('reject_price_mad', PRICE),
  },
  (t) => [
    foreignKey({
      name: 'orders_offer_and_its_farmer',
      columns: [t.offerId, t.farmerId],
      foreignColumns: [offers.id, offers.farmerId],
    }),
    uniqueIndex('orders_one_pending')
      .on(t.offerId, t.buyerId)
      .where(sql`${t.status} = 'pending'`),
    index('orders_of_offer').on(t.offerId, t.status, t.createdAt, t.id),
    index('orders_of_farmer').on(t.farmerId, t.status, t.createdAt, t.id),
    index('orders_of_buyer').on(t.buyerId, t.status, t.createdAt, t.id),
    // Placing and accepting write to neither. The last column lets deals be counted without visiting the table.
    index('orders_closed_of_farmer')
      .on(t.farmerId, t.status, closedAtOf(t), t.id, t.loadedKg)
      .where(isClosedOrder(t)),
    index('orders_closed_of_buyer')
      .on(t.buyerId, t.status, closedAtOf(t), t.id, t.loadedKg)
      .where(isClosedOrder(t)),
    check('orders_status', oneOf(t.status, ORDER_STATUSES)),
    check('orders_scale_type', oneOf(t.scaleType, SCALE_TYPES)),
    check('orders_reject_code', oneOf(t.rejectCode, REJECT_CODES)),
    check('orders_requested_range', within(t.requestedKg, LIMITS.requestedKg)),
    check('orders_total_exact', sql`${t.totalMad} = ${t.requestedKg} * ${t.unitPriceMad}`),
    check(
      'orders_load',
      sql`case when ${t.loadedKg} is null then ${t.dueMad} is null
        else ${t.status} = 'completed' and ${t.loadedKg} >= 0
          and ${t.dueMad} is not distinct from ${t.loadedKg} * ${t.unitPriceMad} end`,
    ),
    check('orders_message_length', lengthWithin(t.message, LIMITS.freeText)),
    check('orders_reject_note_length', lengthWithin(t.rejectNote, LIMITS.freeText)),
    check('orders_decided_at', sql`(${t.status} = 'pending') = (${t.decidedAt} is null)`),
    check('orders_completed_at', sql`(${t.status} = 'completed') = (${t.completedAt} is not null)`),
    check(
      'orders_reason_when_rejected',
      sql`${t.status} = 'rejected' or num_nonnulls(${t.rejectCode}, ${t.rejectNote}, ${t.rejectRemainingKg}) = 0`,
    ),
  ],
);

// The next three tables copy their ids from the order or offer that the same statement writes, and no order,
// offer or user is ever removed. So no write pays for a foreign key there.

/** An order's history. Rows are only ever added. */
export const orderEvents = pgTable(
  'order_events',
  {
    orderId: uuid('order_id').notNull(),
    /** How many events of the order came before. */
    position: integer('position').notNull(),
    type: text('type', { enum: ORDER_EVENTS }).notNull(),
    createdAt: timestamp('created_at', INSTANT).notNull().default(NOW),
    loadedKg: integer('loaded_kg'),
  },
  (t) => [
    primaryKey({ columns: [t.orderId, t.position] }),
    check('order_events_type', oneOf(t.type, ORDER_EVENTS)),
  ],
);

/** A row holds what the inbox shows, but for the sender's name, which must stay erasable. */
export const notifications = pgTable(
  'notifications',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    userId: uuid('user_id').notNull(),
    orderId: uuid('order_id'),
    type: text('type', { enum: NOTIFICATION_TYPES }).notNull(),
    read: boolean('read').notNull().default(false),
    createdAt: timestamp('created_at', INSTANT).notNull().default(NOW),
    offerId: uuid('offer_id').notNull(),
    fromId: uuid('from_id'),
    requestedKg: integer('requested_kg'),
    totalMad: numeric('total_mad', TOTAL),
    loadedKg: integer('loaded_kg'),
    dueMad: numeric('due_mad', TOTAL),
    availableFrom: date('available_from'),
  },
  (t) => [
    index('notifications_of_user').on(t.userId, t.createdAt, t.id),
    index('notifications_unread')
      .on(t.userId, t.orderId)
      .where(sql`not ${t.read}`),
    index('notifications_read')
      .on(t.createdAt)
      .where(sql`${t.read}`),
    check('notifications_type', oneOf(t.type, NOTIFICATION_TYPES)),
  ],
);

/** Each says that something which a user can see has changed. They are added, and dropped after some days. */
export const changeMarks = pgTable(
  'change_marks',
  {
    userId: uuid('user_id').notNull(),
    /** The transaction that made the change. */
    xid: bigint('xid', { mode: 'number' })
      .notNull()
      .default(sql`pg_current_xact_id()::text::bigint`),
    kind: text('kind', { enum: ['order', 'offer', 'party', 'notification'] }).notNull(),
    subjectId: uuid('subject_id').notNull(),
    createdAt: timestamp('created_at', INSTANT).notNull().default(NOW),
  },
  (t) => [index('change_marks_of_user').on(t.userId, t.xid)],
);

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id),
    key: text('key').notNull(),
    /** A hash of the request, or a word that says it was given up. */
    fingerprint: text('fingerprint').notNull(),
    /** The offer or order that the request wrote, or else its user. */
    resourceId: uuid('resource_id').notNull(),
    createdAt: timestamp('created_at', INSTANT).notNull().default(NOW),
  },
  (t) => [primaryKey({ columns: [t.userId, t.key] })],
);

/** Keyed by the pair, so that one probe finds a block by either of them. */
export const blocks = pgTable(
  'blocks',
  {
    buyerId: uuid('buyer_id')
      .notNull()
      .references(() => users.id),
    farmerId: uuid('farmer_id')
      .notNull()
      .references(() => users.id),
    blockerId: uuid('blocker_id').notNull(),
    createdAt: timestamp('created_at', INSTANT).notNull().default(NOW),
  },
  (t) => [
    primaryKey({ columns: [t.buyerId, t.farmerId, t.blockerId] }),
    index('blocks_of_blocker').on(t.blockerId, t.createdAt),
    check('blocks_by_a_party', sql`${t.blockerId} in (${t.buyerId}, ${t.farmerId})`),
  ],
);

export const reports = pgTable(
  'reports',
  {
    reporterId: uuid('reporter_id')
      .notNull()
      .references(() => users.id),
    /** An offer or an order. */
    subjectId: uuid('subject_id').notNull(),
    reportedId: uuid('reported_id')
      .notNull()
      .references(() => users.id),
    reason: text('reason', { enum: REPORT_REASONS }).notNull(),
    note: text('note'),
    createdAt: timestamp('created_at', INSTANT).notNull().default(NOW),
  },
  (t) => [
    index('reports_of_reporter').on(t.reporterId, t.createdAt),
    index('reports_of_reported').on(t.reportedId),
    check('reports_reason', oneOf(t.reason, REPORT_REASONS)),
    check('reports_note_length', lengthWithin(t.note, LIMITS.freeText)),
  ],
);

/** One row, by which upkeep notices a clock that has leapt ahead. */
export const calendar = pgTable('calendar', {
  id: boolean('id').primaryKey().default(true),
  believedOn: date('believed_on').notNull(),
  doubtedSince: date('doubted_since'),
});

/** What every server on this database must agree on. */
export const secrets = pgTable('secrets', {
  name: text('name').primaryKey(),
  value: text('value').notNull(),
});
