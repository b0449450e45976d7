import { type MarketLimits, ORDER_STATUSES, type OrderEventType, type Role } from '@poultry-market/domain';
import { and, desc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import {
  COUNT,
  isAmong,
  isBlocked,
  isInLast,
  newestFirst,
  newestInStatuses,
  type OfUser,
  PARTY,
  scalar,
  secondsLeftOf,
  type StatusPage,
  unindexed,
} from '../../db/fragments';
import { closedAtOf, isClosedOrder, offers, orderEvents, orders, users } from '../../db/schema';
import { db, row, rows, type Slots, variants } from '../../db/statement';
import { isNotHiddenFrom } from '../offers/queries';
import { completedDealsOf, pendingOrdersOn } from '../offers/tally-queries';

interface OfOrder {
  orderId: string;
}

const buyer = alias(users, 'buyer');
const farmer = alias(users, 'farmer');

const itsEvents = db
  .select({
    event: sql`array[${orderEvents.type}, ${orderEvents.createdAt}::text, ${orderEvents.loadedKg}::text]`,
  })
  .from(orderEvents)
  .where(eq(orderEvents.orderId, orders.id))
  .orderBy(orderEvents.position);
const history = scalar<[type: OrderEventType, at: string, loadedKg: string | null][]>(
  sql`to_json(array${itsEvents})`,
);

const orderFields = {
  ...getTableColumns(orders),
  buyerName: buyer.displayName,
  buyerRegion: buyer.region,
  buyerPhone: buyer.phone,
  farmerName: farmer.displayName,
  farmerRegion: farmer.region,
  farmerPhone: farmer.phone,
  availableFrom: offers.availableFrom,
  remainingKg: offers.remainingKg,
  offerStatus: offers.status,
  label: offers.label,
  note: offers.note,
  history,
};

const standingFields = {
  buyerSince: buyer.createdAt,
  buyerDeals: completedDealsOf('wholesaler', orders.buyerId),
  farmerSince: farmer.createdAt,
  farmerDeals: completedDealsOf('farmer', orders.farmerId),
};

/** A buyer is not told how many others are asking. */
function fieldsFor(role: Role): { pendingOrders: SQL<number | null>; seesOffer: SQL<boolean> } {
  return role === 'farmer'
    ? { pendingOrders: pendingOrdersOn(orders.offerId), seesOffer: sql`true` }
    : { pendingOrders: sql`null`, seesOffer: sql`${isNotHiddenFrom(orders.buyerId)}` };
}

function isOwn(role: Role, v: Slots<OfUser & OfOrder>): SQL | undefined {
  return and(eq(orders.id, v.orderId), unindexed(eq(orders[PARTY[role]], v.userId)));
}

const itsOffer = eq(offers.id, orders.offerId);
const itsBuyer = eq(buyer.id, orders.buyerId);
const itsFarmer = eq(farmer.id, orders.farmerId);

export const findOrder = variants(({ role }: { role: Role }) =>
  row((v: Slots<OfUser & OfOrder>) =>
    db
      .select({ ...orderFields, ...fieldsFor(role) })
      .from(orders)
      .innerJoin(offers, itsOffer)
      .innerJoin(buyer, itsBuyer)
      .innerJoin(farmer, itsFarmer)
      .where(isOwn(role, v)),
  ),
);

export type OrderRow = NonNullable<Awaited<ReturnType<ReturnType<typeof findOrder>>>>;

export const findOrders = variants(({ role }: { role: Role }) =>
  rows((v: Slots<OfUser & { ids: string[] }>) =>
    db
      .select({ ...orderFields, ...fieldsFor(role) })
      .from(orders)
      .innerJoin(offers, itsOffer)
      .innerJoin(buyer, itsBuyer)
      .innerJoin(farmer, itsFarmer)
      .where(and(isAmong(orders.id, v.ids), unindexed(eq(orders[PARTY[role]], v.userId))))
      .orderBy(...newestFirst(orders)),
  ),
);

export const findStandings = row((v: Slots<OfOrder>) =>
  db
    .select(standingFields)
    .from(orders)
    .innerJoin(buyer, itsBuyer)
    .innerJoin(farmer, itsFarmer)
    .where(eq(orders.id, v.orderId)),
);

export const listOrders = variants(
  ({ role, byOffer, byClosing, size }: { role: Role; byOffer: boolean; byClosing: boolean; size: number }) =>
    rows((v: Slots<OfUser & StatusPage & { offerId: string | undefined }>) => {
      const party = orders[PARTY[role]];
      // The offer's index is much the shorter.
      const belongs = byOffer
        ? and(eq(orders.offerId, v.offerId), unindexed(eq(party, v.userId)))
        : eq(party, v.userId);
      const time = byClosing ? closedAtOf(orders) : orders.createdAt;
      const page = newestInStatuses(
        orders,
        and(belongs, byClosing ? isClosedOrder(orders) : undefined),
        v,
        size,
        time,
      );
      return db
        .select({ ...orderFields, ...fieldsFor(role) })
        .from(page)
        .innerJoin(orders, eq(orders.id, page.id))
        .innerJoin(offers, itsOffer)
        .innerJoin(buyer, itsBuyer)
        .innerJoin(farmer, itsFarmer)
        .orderBy(...newestFirst({ createdAt: time, id: orders.id }));
    }),
);

export const countOrdersOf = variants(({ role }: { role: Role }) =>
  rows((v: Slots<OfUser>) =>
    db
      .select({ status: orders.status, count: COUNT })
      .from(orders)
      .where(eq(orders[PARTY[role]], v.userId))
      .groupBy(orders.status),
  ),
);

/** A limit that is lifted reads no row. */
export const findBuyerState = row((v: Slots<OfUser & MarketLimits & { offerId: string }>) => {
  const isOwnPending = and(eq(orders.buyerId, v.userId), eq(orders.status, 'pending'));
  const onOffer = db
    .select({ id: orders.id })
    .from(orders)
    .where(and(eq(orders.offerId, v.offerId), isOwnPending));
  const seller = db.select({ id: offers.farmerId }).from(offers).where(eq(offers.id, v.offerId));
  const pending = db
    .select({ count: COUNT })
    .from(orders)
    .where(and(sql`${v.pendingOrders} > 0`, isOwnPending));
  // Status by status, the buyer's index goes straight to the hour, however long their history.
  const inStatus = db
    .select({ createdAt: orders.createdAt })
    .from(orders)
    .where(
      and(
        eq(orders.buyerId, v.userId),
        eq(orders.status, sql`wanted.status`),
        isInLast('1 hour', orders.createdAt),
      ),
    )
    .orderBy(desc(orders.createdAt))
    .limit(sql.placeholder('ordersPerHour'))
    .as('in_status');
  const recent = db
    .select({ seconds: secondsLeftOf('1 hour', inStatus.createdAt) })
    .from(sql`unnest(${`{${ORDER_STATUSES.join()}}`}::text[]) wanted(status)`)
    .crossJoinLateral(inStatus);
  return db
    .select({
      hasPending: sql<boolean>`exists ${onOffer}`,
      isBlocked: isBlocked(v.userId, seller),
      pendingOrders: scalar<number>(pending),
      recentOrders: sql<number[]>`array${recent}`,
    })
    .from(sql`(select) once`);
});

export const findOrderState = row((v: Slots<OfOrder>) =>
  db
    .select({
      id: orders.id,
      offerId: orders.offerId,
      status: orders.status,
      requestedKg: orders.requestedKg,
      unitPriceMad: orders.unitPriceMad,
      loadedKg: orders.loadedKg,
      completedAt: orders.completedAt,
    })
    .from(orders)
    .where(eq(orders.id, v.orderId)),
);
