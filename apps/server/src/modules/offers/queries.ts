import {
  type MarketLimits,
  OPEN_OFFER_STATUSES,
  type RegionCode,
  type Role,
  SCALE_TYPES,
} from '@poultry-market/domain';
import { and, eq, getTableColumns, inArray, lte, not, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import {
  COUNT,
  isAmong,
  isBlocked,
  newestFirst,
  newestInStatuses,
  type OfUser,
  PARTY,
  type StatusPage,
  unindexed,
} from '../../db/fragments';
import { offers, orders, users, weightClassIn } from '../../db/schema';
import { command, db, row, rows, type Selection, type Slots, variants } from '../../db/statement';
import {
  awaitsLoad,
  completedDealsOf,
  hasOrdered,
  pendingKgOn,
  pendingOrderOf,
  pendingOrdersOn,
} from './tally-queries';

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

const soldKg = sql<number>`${offers.totalKg} - ${offers.remainingKg} + ${offers.excessKg}`;
const farmerFields = { soldKg, pendingOrders: pendingOrdersOn(offers.id), pendingKg: pendingKgOn(offers.id) };
const standingFields = {
  farmerSince: users.createdAt,
  farmerDeals: completedDealsOf('farmer', offers.farmerId),
};

/** An accepted order outlives a block, and its buyer must still learn when the birds' date moves. */
export function isNotHiddenFrom(buyerId: SQLWrapper): SQL | undefined {
  return or(not(isBlocked(buyerId, offers.farmerId)), awaitsLoad(buyerId, offers.id));
}

export function isSeenBy(buyerId: SQLWrapper): SQL | undefined {
  return and(or(isActive, hasOrdered(buyerId, offers.id)), isNotHiddenFrom(buyerId));
}

export function isOpenOfferOf(farmerId: SQLWrapper): SQL | undefined {
  return and(eq(offers.farmerId, farmerId), inArray(offers.status, [...OPEN_OFFER_STATUSES]));
}

export const findOwnOffer = row((v: Slots<OfOffer & OfUser>) =>
  db
    .select({ ...offerFields, ...farmerFields, ...standingFields })
    .from(offers)
    .innerJoin(users, itsFarmer)
    .where(and(eq(offers.id, v.offerId), unindexed(eq(offers.farmerId, v.userId)))),
);

export const findOfferForBuyer = row((v: Slots<OfOffer & OfUser>) =>
  db
    .select({ ...offerFields, ...standingFields, myPendingOrderId: pendingOrderOf(v.userId, offers.id) })
    .from(offers)
    .innerJoin(users, itsFarmer)
    .where(and(eq(offers.id, v.offerId), isSeenBy(v.userId))),
);

export const listOwnOffers = variants(({ size }: { size: number }) =>
  rows((v: Slots<OfUser & StatusPage>) => {
    const page = newestInStatuses(offers, eq(offers.farmerId, v.userId), v, size);
    return db
      .select({ ...offerFields, ...farmerFields })
      .from(page)
      .innerJoin(offers, eq(offers.id, page.id))
      .innerJoin(users, itsFarmer)
      .orderBy(...newestFirst(offers));
  }),
);

/** The offers named, and those of the orders named. The caller knows that the user may see them, but for a block. */
export const findOffers = variants(({ role }: { role: Role }) =>
  rows((v: Slots<OfUser & { offerIds: string[]; orderIds: string[] }>) => {
    const ofOrders = db.select({ id: orders.offerId }).from(orders).where(isAmong(orders.id, v.orderIds));
    return db
      .select({ ...offerFields, ...(role === 'farmer' && farmerFields) })
      .from(offers)
      .innerJoin(users, itsFarmer)
      .where(
        and(
          isAmong(offers.id, sql`${v.offerIds}::uuid[] || array${ofOrders}`),
          role === 'wholesaler' ? isNotHiddenFrom(v.userId) : undefined,
        ),
      )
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

/** Reads nothing when the limit is lifted. */
export const countOpenOffers = row((v: Slots<OfUser & MarketLimits>) =>
  db
    .select({ count: COUNT })
    .from(offers)
    .where(and(sql`${v.openOffers} > 0`, isOpenOfferOf(v.userId))),
);

const weightClass = weightClassIn(offers.avgWeightKg);
const scaleRank = sql`array_position(${`{${SCALE_TYPES.join()}}`}::text[], ${offers.scaleType})`;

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
    .orderBy(offers.region, scaleRank, sql`min(${offers.avgWeightKg})`),
);

function median(value: SQLWrapper): SQL {
  return sql`percentile_cont(0.5) within group (order by ${value})`;
}

/** Each farmer has one voice, in each region and in the country. A float holds halves of a centime exactly. */
export const findTypicalPrices = rows((_: Slots<object>) => {
  const voices = db
    .select({
      region: offers.region,
      centimes: median(sql`(${offers.pricePerKgMad} * 100)::int`).as('centimes'),
    })
    .from(offers)
    .where(isActive)
    .groupBy(offers.farmerId, sql`rollup (${offers.region})`)
    .as('voices');
  return db
    .select({
      region: sql<RegionCode | null>`${voices.region}`,
      priceMad: sql<string>`round(${median(voices.centimes)}::numeric / 100, 2)`,
      farmers: COUNT,
    })
    .from(voices)
    .groupBy(voices.region)
    .orderBy(voices.region);
});

// Each change to an offer, or to an order on it, is made under the offer's lock.

export const lockOffer = row((v: Slots<OfOffer>) =>
  db
    .select({
      id: offers.id,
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
      .where(and(eq(orders.id, v.orderId), unindexed(eq(orders[PARTY[role]], v.userId))));
    return db
      .select({ totalKg: offers.totalKg, remainingKg: offers.remainingKg, soldKg })
      .from(offers)
      .where(eq(offers.id, itsOffer))
      .for('no key update');
  }),
);

function lockingAll(which: SQL | undefined): Selection<{ id: string }> {
  return db.select({ id: offers.id }).from(offers).where(which).orderBy(offers.id).for('no key update');
}

export const lockOffersOfFarmer = command((v: Slots<OfUser>) => lockingAll(eq(offers.farmerId, v.userId)));

export const lockOpenOffers = command((v: Slots<{ farmerId: string }>) =>
  lockingAll(isOpenOfferOf(v.farmerId)),
);

/** An offer that was confirmed or paused while this waited for its lock is left out. */
export const lockForgottenOffers = rows((v: Slots<{ since: string; most: number }>) => {
  const isForgotten = and(
    isActive,
    lte(offers.confirmedAt, v.since),
    lte(offers.availableFrom, sql`${v.since}::timestamptz::date`),
  );
  const some = sql<string[]>`array(select ${offers.id} from ${offers} where ${isForgotten} limit ${v.most})`;
  return lockingAll(and(isAmong(offers.id, some), unindexed(sql`${isForgotten}`)));
});

/** A change to any of them may write to the buyer's inbox, even once their order on it is over. */
export const lockOffersOfBuyer = command((v: Slots<OfUser>) => {
  const ordered = db.select({ id: orders.offerId }).from(orders).where(eq(orders.buyerId, v.userId));
  return lockingAll(inArray(offers.id, ordered));
});

export const listPendingOn = rows((v: Slots<OfOffer>) =>
  db
    .select({ id: orders.id })
    .from(orders)
    .where(and(eq(orders.offerId, v.offerId), eq(orders.status, 'pending'))),
);
