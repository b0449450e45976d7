import type { Pair, Role } from '@poultry-market/domain';
import { and, eq, ne, sql } from 'drizzle-orm';
import { isOlder, newestFirst, type OfUser, OTHER_PARTY, type Position } from '../../db/fragments';
import { blocks, orders, users } from '../../db/schema';
import { command, db, row, rows, type Slots, variants } from '../../db/statement';
import { markEach, marking } from '../marks/queries';

export const findCounterpart = row((v: Slots<{ otherId: string; role: Role }>) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, v.otherId), ne(users.role, v.role))),
);

export const insertBlock = command((v: Slots<OfUser & Pair>) =>
  db
    .insert(blocks)
    .values({ buyerId: v.buyerId, farmerId: v.farmerId, blockerId: v.userId })
    .onConflictDoNothing(),
);

/** The buyer's phone has missed the changes to the farmer's offers, so it is sent those that it may hold. */
export const deleteBlock = marking((v: Slots<OfUser & Pair>) => {
  const lifted = db.$with('lifted').as(
    db
      .delete(blocks)
      .where(
        and(eq(blocks.buyerId, v.buyerId), eq(blocks.farmerId, v.farmerId), eq(blocks.blockerId, v.userId)),
      )
      .returning({ buyerId: blocks.buyerId }),
  );
  const ordered = db
    .selectDistinct({ id: orders.offerId })
    .from(orders)
    .where(and(eq(orders.buyerId, v.buyerId), eq(orders.farmerId, v.farmerId)))
    .as('ordered');
  return {
    steps: [lifted],
    marks: [markEach('offer', ordered.id, lifted.buyerId, sql`${lifted}, ${ordered}`)],
  };
});

export const listBlocked = variants(({ role, size }: { role: Role; size: number }) =>
  rows((v: Slots<OfUser & Position>) => {
    const place = { createdAt: blocks.createdAt, id: blocks[OTHER_PARTY[role]] };
    return db
      .select({ ...place, displayName: users.displayName, region: users.region })
      .from(blocks)
      .innerJoin(users, eq(users.id, place.id))
      .where(and(eq(blocks.blockerId, v.userId), isOlder(place, v)))
      .orderBy(...newestFirst(place))
      .limit(size);
  }),
);

export const deleteBlocksBy = command((v: Slots<OfUser>) =>
  db.delete(blocks).where(eq(blocks.blockerId, v.userId)),
);
