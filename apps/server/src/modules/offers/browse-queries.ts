import {
  type Decimal,
  type OfferSort,
  REGION_CODES,
  SCALE_TYPES,
  type WeightClass,
} from '@poultry-market/domain';
import { and, between, desc, eq, inArray, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { isOlder, newestFirst, type Position } from '../../db/fragments';
import { offers, users, weightClassIn } from '../../db/schema';
import { db, rows, type Slots, variants } from '../../db/statement';
import { isActive, itsFarmer, offerFields } from './queries';

/** How many pages' worth of offers the in-order walk reads before it gives up. */
const WALK_PAGES = 40;

export interface BrowsePlan {
  readonly sort: OfferSort;
  readonly byRegion: boolean;
  readonly byScale: boolean;
  /** The weights asked for lie within one class, and the order is one that has an index by class. */
  readonly byClass: boolean;
  readonly size: number;
  /**
   * `walk` reads offers in the order asked for, and may stop short of a full page when few of them match.
   * `gather` reads only those that match, by weight, and sorts them: complete, and quick when they are few.
   */
  readonly method: 'walk' | 'gather';
}

interface BrowseValues extends Position {
  readonly pricePerKgMad: Decimal;
  readonly region: string | undefined;
  readonly scale: string | undefined;
  readonly weightClass: WeightClass;
  readonly minKg: Decimal;
  readonly maxKg: Decimal;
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

export const browseOffers = variants(({ sort, byRegion, byScale, byClass, size, method }: BrowsePlan) =>
  rows((v: Slots<BrowseValues>) => {
    const inOrder = ordering(sort, { cheapness, createdAt: offers.createdAt, id: offers.id });
    const ofRegion = byRegion ? eq(offers.region, v.region) : undefined;
    const ofScale = byScale ? eq(offers.scaleType, v.scale) : undefined;
    const ofClass = byClass ? eq(weightClassIn(offers.avgWeightKg), v.weightClass) : undefined;
    const walk = and(ofRegion, ofClass ?? (ofRegion && ofScale));
    // Naming every region and scale lets the index jump to the weights within each.
    const gather = and(
      ofRegion ?? inArray(offers.region, REGION_CODES),
      ofScale ?? inArray(offers.scaleType, [...SCALE_TYPES]),
      between(offers.avgWeightKg, v.minKg, v.maxKg),
    );

    // Only columns that the indexes hold are read until the page is known.
    const candidates = db
      .select({
        id: offers.id,
        createdAt: offers.createdAt,
        cheapness: cheapness.as('cheapness'),
        avgWeightKg: offers.avgWeightKg,
        scaleType: offers.scaleType,
      })
      .from(offers)
      .where(and(isActive, isAfter(sort, v), method === 'walk' ? walk : gather))
      .orderBy(...(method === 'walk' ? inOrder : []))
      // Even a limit that is never reached keeps the planner from turning a gather back into a walk.
      .limit(method === 'walk' ? size * WALK_PAGES : Number.MAX_SAFE_INTEGER)
      .as('candidates');
    const page = db
      .select({ id: candidates.id })
      .from(candidates)
      .where(
        and(between(candidates.avgWeightKg, v.minKg, v.maxKg), ofScale && eq(candidates.scaleType, v.scale)),
      )
      .orderBy(...ordering(sort, candidates))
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
