import { and, eq } from 'drizzle-orm';
import { unindexed } from '../../db/fragments';
import { offers } from '../../db/schema';
import { db, row, type Slots } from '../../db/statement';
import { isActive } from './queries';

/** All that a link shows to whoever holds it: no name, and nothing that a user wrote. */
export const findOfferFigures = row((v: Slots<{ offerId: string }>) =>
  db
    .select({
      pricePerKgMad: offers.pricePerKgMad,
      avgWeightKg: offers.avgWeightKg,
      remainingKg: offers.remainingKg,
      scaleType: offers.scaleType,
      region: offers.region,
      availableFrom: offers.availableFrom,
    })
    .from(offers)
    .where(and(eq(offers.id, v.offerId), unindexed(isActive))),
);
