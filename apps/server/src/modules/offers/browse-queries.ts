import type { Decimal, OfferSort, PlainDate } from '@poultry-market/domain';
import { and, desc, eq, gte, lte, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { isOlder, newestFirst, type Position } from '../../db/fragments';
import { blocks, offers, users } from '../../db/schema';
import { db, rows, type Slots, variants } from '../../db/statement';
import { isActive, itsFarmer, offerFields } from './queries';

interface BrowseValues extends Position {
  readonly userId: string;
  readonly pricePerKgMad: Decimal;
  readonly regions: readonly string[];
  readonly scale?: string;
  readonly minKg?: Decimal;
  readonly maxKg?: Decimal;
  readonly minStockKg?: number;
  readonly availableBy?: PlainDate;
}

const FILTERS = {
  scale: (v) => eq(offers.scaleType, v.scale),
  minKg: (v) => gte(offers.avgWeightKg, v.minKg),
  maxKg: (v) => lte(offers.avgWeightKg, v.maxKg),
  // What remains is in no index. The total is, and rules out most offers without a visit to the table.
  minStockKg: (v) => and(gte(offers.totalKg, v.minStockKg), gte(offers.remainingKg, v.minStockKg)),
  availableBy: (v) => lte(offers.availableFrom, v.availableBy),
} satisfies Record<string, (v: Slots<BrowseValues>) => SQL | undefined>;

export const BROWSE_FILTERS = Object.keys(FILTERS) as (keyof typeof FILTERS)[];

interface BrowsePlan {
  readonly sort: OfferSort;
  readonly filters: typeof BROWSE_FILTERS;
  readonly isOneRegion: boolean;
  readonly size: number;
}

const cheapness = sql`(-${offers.pricePerKgMad})`;

function isAfter(sort: OfferSort, v: Slots<BrowseValues>): SQL {
  if (sort === 'newest') return isOlder(offers, v);
  return sql`(${cheapness}, ${offers.createdAt}, ${offers.id})
    < (-${v.pricePerKgMad}::numeric, ${v.createdAt}, ${v.id})`;
}

function ordering(sort: OfferSort, row: Record<keyof Position | 'cheapness', SQLWrapper>): SQL[] {
  return [...(sort === 'price' ? [desc(row.cheapness)] : []), ...newestFirst(row)];
}

/** Reads each region's index in order until it has a page, and takes the first of all those. */
export const browseOffers = variants(({ sort, filters, isOneRegion, size }: BrowsePlan) =>
  rows((v: Slots<BrowseValues>) => {
    const inOrder = ordering(sort, { cheapness, createdAt: offers.createdAt, id: offers.id });
    const hidden = db.select({ id: blocks.farmerId }).from(blocks).where(eq(blocks.buyerId, v.userId));
    const matchesIn = (region: SQL): SQL | undefined =>
      and(
        isActive,
        eq(offers.region, region),
        isAfter(sort, v),
        sql`${offers.farmerId} <> all(array${hidden})`,
        ...filters.map((filter) => FILTERS[filter](v)),
      );
    if (isOneRegion)
      return db
        .select(offerFields)
        .from(offers)
        .innerJoin(users, itsFarmer)
        .where(matchesIn(sql`(${v.regions}::region[])[1]`))
        .orderBy(...inOrder)
        .limit(size);

    const ofRegion = db
      .select({ id: offers.id, createdAt: offers.createdAt, cheapness: cheapness.as('cheapness') })
      .from(offers)
      .where(matchesIn(sql`wanted.region`))
      .orderBy(...inOrder)
      .limit(size)
      .as('of_region');
    const page = db
      .select({ id: ofRegion.id })
      .from(sql`unnest(${v.regions}::region[]) wanted(region)`)
      .crossJoinLateral(ofRegion)
      .orderBy(...ordering(sort, ofRegion))
      .limit(size)
      .as('page');
    return db
      .select(offerFields)
      .from(page)
      .innerJoin(offers, eq(offers.id, page.id))
      .innerJoin(users, itsFarmer)
      .orderBy(...inOrder);
  }),
);
