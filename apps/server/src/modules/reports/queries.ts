import type { NewReport, Role } from '@poultry-market/domain';
import { and, eq, exists, or } from 'drizzle-orm';
import { isInLast, type OfUser, OTHER_PARTY, PARTY, secondsLeftOf, unindexed } from '../../db/fragments';
import { blocks, offers, orders, reports } from '../../db/schema';
import { command, db, row, rows, type Slots, variants } from '../../db/statement';
import { isSeenBy } from '../offers/queries';

interface Subject extends OfUser {
  subjectId: string;
}

/** A buyer who has just blocked a farmer can still report the offer. */
export const findFarmerOfOffer = row((v: Slots<Subject>) => {
  const ownBlock = db
    .select({ id: blocks.farmerId })
    .from(blocks)
    .where(and(eq(blocks.blockerId, v.userId), eq(blocks.farmerId, offers.farmerId)));
  return db
    .select({ id: offers.farmerId })
    .from(offers)
    .where(and(eq(offers.id, v.subjectId), or(isSeenBy(v.userId), exists(ownBlock))));
});

export const findOtherParty = variants(({ role }: { role: Role }) =>
  row((v: Slots<Subject>) =>
    db
      .select({ id: orders[OTHER_PARTY[role]] })
      .from(orders)
      .where(and(eq(orders.id, v.subjectId), unindexed(eq(orders[PARTY[role]], v.userId)))),
  ),
);

export const listRecentReports = rows((v: Slots<OfUser>) =>
  db
    .select({ seconds: secondsLeftOf('1 day', reports.createdAt) })
    .from(reports)
    .where(and(eq(reports.reporterId, v.userId), isInLast('1 day', reports.createdAt))),
);

export const insertReport = command(
  (v: Slots<Subject & Pick<NewReport, 'reason' | 'note'> & { reportedId: string }>) =>
    db.insert(reports).values({
      reporterId: v.userId,
      subjectId: v.subjectId,
      reportedId: v.reportedId,
      reason: v.reason,
      note: v.note,
    }),
);

/** The reports themselves stay, since driving someone away must not clear a record. */
export const eraseReportNotesBy = command((v: Slots<OfUser>) =>
  db.update(reports).set({ note: null }).where(eq(reports.reporterId, v.userId)),
);
