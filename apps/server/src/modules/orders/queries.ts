import type { Role } from '@poultry-market/domain';
import { and, eq, getTableColumns, isNotNull, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { COUNT, newestFirst, newestInStatuses, type StatusPage } from '../../db/fragments';
import { offers, orders, users } from '../../db/schema';
import { command, db, row, rows, type Slots, type Statement, variants } from '../../db/statement';
import type { OrderParties } from '../context';
import { notifying } from '../notifications/queries';
import { completedDealsOf, PARTY, pendingOrdersOn } from './tally-queries';

interface OfUser {
  userId: string;
}

interface OfOrder {
  orderId: string;
}

const buyer = alias(users, 'buyer');
const farmer = alias(users, 'farmer');

export const partyFields = { id: orders.id, buyerId: orders.buyerId, farmerId: orders.farmerId };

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
};

const standingFields = {
  buyerSince: buyer.createdAt,
  buyerDeals: completedDealsOf('wholesaler', orders.buyerId),
  farmerSince: farmer.createdAt,
  farmerDeals: completedDealsOf('farmer', orders.farmerId),
};

/** A buyer is not told how many others are asking. */
function pendingOrdersFor(role: Role): SQL<number | null> {
  return role === 'farmer' ? pendingOrdersOn(orders.offerId) : sql<null>`null`;
}

function isOwn(role: Role, v: Slots<OfUser & OfOrder>): SQL | undefined {
  return and(eq(orders.id, v.orderId), eq(orders[PARTY[role]], v.userId));
}

const itsOffer = eq(offers.id, orders.offerId);
const itsBuyer = eq(buyer.id, orders.buyerId);
const itsFarmer = eq(farmer.id, orders.farmerId);

export const findOrder = variants(({ role }: { role: Role }) =>
  row((v: Slots<OfUser & OfOrder>) =>
    db
      .select({ ...orderFields, pendingOrders: pendingOrdersFor(role) })
      .from(orders)
      .innerJoin(offers, itsOffer)
      .innerJoin(buyer, itsBuyer)
      .innerJoin(farmer, itsFarmer)
      .where(isOwn(role, v)),
  ),
);

export type OrderRow = NonNullable<Awaited<ReturnType<ReturnType<typeof findOrder>>>>;

export const findStandings = row((v: Slots<OfOrder>) =>
  db
    .select(standingFields)
    .from(orders)
    .innerJoin(buyer, itsBuyer)
    .innerJoin(farmer, itsFarmer)
    .where(eq(orders.id, v.orderId)),
);

export const listOrders = variants(
  ({ role, byOffer, size }: { role: Role; byOffer: boolean; size: number }) =>
    rows((v: Slots<OfUser & StatusPage & { offerId: string | undefined }>) => {
      const party = orders[PARTY[role]];
      // "Is true" hides the party from the planner, which must then take the offer's much shorter index.
      const belongs = byOffer
        ? and(eq(orders.offerId, v.offerId), sql`(${party} = ${v.userId}) is true`)
        : eq(party, v.userId);
      const page = newestInStatuses(orders, belongs, v, size);
      return db
        .select({ ...orderFields, pendingOrders: pendingOrdersFor(role) })
        .from(page)
        .innerJoin(orders, eq(orders.id, page.id))
        .innerJoin(offers, itsOffer)
        .innerJoin(buyer, itsBuyer)
        .innerJoin(farmer, itsFarmer)
        .orderBy(...newestFirst(orders));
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

export const findPendingOrder = row((v: Slots<OfUser & { offerId: string }>) =>
  db
    .select({ id: orders.id })
    .from(orders)
    .where(and(eq(orders.offerId, v.offerId), eq(orders.buyerId, v.userId), eq(orders.status, 'pending'))),
);

export const findOrderState = row((v: Slots<OfOrder>) =>
  db
    .select({ status: orders.status, requestedKg: orders.requestedKg })
    .from(orders)
    .where(eq(orders.id, v.orderId)),
);

type NewOrderRow = Omit<
  typeof orders.$inferSelect,
  'status' | 'rejectCode' | 'rejectNote' | 'rejectRemainingKg' | 'createdAt' | 'decidedAt' | 'completedAt'
>;

export const insertOrder = command((v: Slots<NewOrderRow>) => {
  const { id, offerId, buyerId, farmerId, requestedKg, totalMad, message } = v;
  const { unitPriceMad, avgWeightKg, scaleType, region, orderedAvailableFrom } = v;
  const terms = { unitPriceMad, avgWeightKg, scaleType, region, orderedAvailableFrom };
  const placed = db.$with('placed').as(
    db
      .insert(orders)
      .values({ id, offerId, buyerId, farmerId, requestedKg, totalMad, message, ...terms })
      .returning(partyFields),
  );
  return db.with(placed, notifying(placed, 'order_created')).select().from(placed);
});

function erasing(role: Role, text: 'message' | 'rejectNote'): Statement<OfUser, OrderParties[]> {
  return rows((v: Slots<OfUser>) => {
    const erased = db.$with('erased').as(
      db
        .update(orders)
        .set({ [text]: null })
        .where(and(eq(orders[PARTY[role]], v.userId), isNotNull(orders[text])))
        .returning(partyFields),
    );
    return db.with(erased).select().from(erased);
  });
}

export const eraseMessagesOf = erasing('wholesaler', 'message');
export const eraseRejectNotesOf = erasing('farmer', 'rejectNote');
