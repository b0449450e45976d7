import type { OfferState, Role } from '@poultry-market/domain';
import {
  and,
  eq,
  getTableColumns,
  inArray,
  isNotNull,
  ne,
  or,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import { COUNT, newestFirst, newestInStatuses, type StatusPage } from '../../db/fragments';
import { NOW, offers, orders, users, weightClassIn } from '../../db/schema';
import { command, db, row, rows, type Slots, variants } from '../../db/statement';
import {
  completedDealsOf,
  hasOrdered,
  PARTY,
  pendingKgOn,
  pendingOrderOf,
  pendingOrdersOn,
} from '../orders/tally-queries';

interface OfUser {
  userId: string;
}

interface OfOffer {
  offerId: string;
}

export const isActive = eq(offers.status, 'active');
export const itsFarmer = eq(users.id, offers.farmerId);
export const offerFields = {
  ...getTableColumns(offers),
  farmerName: users.displayName,
  farmerRegion: users.region,
};

const pendingFields = { pendingOrders: pendingOrdersOn(offers.id), pendingKg: pendingKgOn(offers.id) };
const standingFields = {
  farmerSince: users.createdAt,
  farmerDeals: completedDealsOf('farmer', offers.farmerId),
};

export const findOwnOffer = row((v: Slots<OfOffer & OfUser>) =>
  db
    .select({ ...offerFields, ...pendingFields, ...standingFields })
    .from(offers)
    .innerJoin(users, itsFarmer)
    .where(and(eq(offers.id, v.offerId), eq(offers.farmerId, v.userId))),
);

export const findOfferForBuyer = row((v: Slots<OfOffer & OfUser>) =>
  db
    .select({ ...offerFields, ...standingFields, myPendingOrderId: pendingOrderOf(v.userId, offers.id) })
    .from(offers)
    .innerJoin(users, itsFarmer)
    .where(and(eq(offers.id, v.offerId), or(isActive, hasOrdered(v.userId, offers.id)))),
);

export const listOwnOffers = variants(({ size }: { size: number }) =>
  rows((v: Slots<OfUser & StatusPage>) => {
    const page = newestInStatuses(offers, eq(offers.farmerId, v.userId), v, size);
    return db
      .select({ ...offerFields, ...pendingFields })
      .from(page)
      .innerJoin(offers, eq(offers.id, page.id))
      .innerJoin(users, itsFarmer)
      .orderBy(...newestFirst(offers));
  }),
);

export const countOffersOf = rows((v: Slots<OfUser>) =>
  db
    .select({ status: offers.status, count: COUNT })
    .from(offers)
    .where(eq(offers.farmerId, v.userId))
    .groupBy(offers.status),
);

const weightClass = weightClassIn(offers.avgWeightKg);

export const groupActiveOffers = rows((_: Slots<object>) =>
  db
    .select({
      region: offers.region,
      scaleType: offers.scaleType,
      weightClass,
      offers: COUNT,
      // A float holds such a sum exactly, and is read as a number where a bigint would be text.
      remainingKg: sql<number>`sum(${offers.remainingKg})::float8`,
      minPriceMad: sql<string>`min(${offers.pricePerKgMad})`,
      maxPriceMad: sql<string>`max(${offers.pricePerKgMad})`,
    })
    .from(offers)
    .where(isActive)
    .groupBy(offers.region, offers.scaleType, weightClass)
    .orderBy(offers.region, offers.scaleType, sql`min(${offers.avgWeightKg})`),
);

// Each change to an offer, or to an order on it, is made under the offer's lock.

export const lockOffer = row((v: Slots<OfOffer>) =>
  db
    .select({
      farmerId: offers.farmerId,
      status: offers.status,
      remainingKg: offers.remainingKg,
      termsVersion: offers.termsVersion,
      pricePerKgMad: offers.pricePerKgMad,
      avgWeightKg: offers.avgWeightKg,
      scaleType: offers.scaleType,
      region: offers.region,
      availableFrom: offers.availableFrom,
    })
    .from(offers)
    .where(eq(offers.id, v.offerId))
    .for('no key update'),
);

export const lockOfferOfOrder = variants(({ role }: { role: Role }) =>
  row((v: Slots<OfUser & { orderId: string }>) => {
    const itsOffer = db
      .select({ id: orders.offerId })
      .from(orders)
      .where(and(eq(orders.id, v.orderId), eq(orders[PARTY[role]], v.userId)));
    return db
      .select({ id: offers.id, status: offers.status, remainingKg: offers.remainingKg })
      .from(offers)
      .where(eq(offers.id, itsOffer))
      .for('no key update');
  }),
);

function lockingAll(which: SQL): SQLWrapper {
  return db.select({ id: offers.id }).from(offers).where(which).orderBy(offers.id).for('no key update');
}

export const lockOffersOfFarmer = command((v: Slots<OfUser>) => lockingAll(eq(offers.farmerId, v.userId)));

/** Those under the orders that the buyer's deletion will cancel or erase a message from. */
export const lockOffersTouchedByBuyer = command((v: Slots<OfUser>) => {
  const touched = db
    .select({ id: orders.offerId })
    .from(orders)
    .where(and(eq(orders.buyerId, v.userId), or(eq(orders.status, 'pending'), isNotNull(orders.message))));
  return lockingAll(inArray(offers.id, touched));
});

function stateColumns(v: Slots<OfferState>): Slots<OfferState> {
  const { avgWeightKg, totalKg, remainingKg, scaleType, pricePerKgMad, region } = v;
  const { availableFrom, note, status, termsVersion } = v;
  return {
    avgWeightKg,
    totalKg,
    remainingKg,
    scaleType,
    pricePerKgMad,
    region,
    availableFrom,
    note,
    status,
    termsVersion,
  };
}

export const insertOffer = command((v: Slots<OfOffer & OfUser & OfferState>) =>
  db.insert(offers).values({ ...stateColumns(v), id: v.offerId, farmerId: v.userId }),
);

export const saveOffer = command((v: Slots<OfOffer & OfferState>) =>
  db
    .update(offers)
    .set({ ...stateColumns(v), updatedAt: NOW })
    .where(eq(offers.id, v.offerId)),
);

export const saveStock = command((v: Slots<OfOffer & Pick<OfferState, 'remainingKg' | 'status'>>) =>
  db
    .update(offers)
    .set({ remainingKg: v.remainingKg, status: v.status, updatedAt: NOW })
    .where(eq(offers.id, v.offerId)),
);

/** Closes a farmer's offers and erases their notes. */
export const withdrawOffersOf = command((v: Slots<OfUser>) =>
  db
    .update(offers)
    .set({ status: 'closed', note: null, updatedAt: NOW })
    .where(and(eq(offers.farmerId, v.userId), or(ne(offers.status, 'closed'), isNotNull(offers.note)))),
);
