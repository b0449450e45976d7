import { and, desc, eq, inArray, isNull, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { COUNT, newestFirst, type OfUser, scalar } from '../../db/fragments';
import { NOW, offers, orders, reports, users } from '../../db/schema';
import { command, db, rows, type Slots } from '../../db/statement';
import { isOpenOfferOf } from '../offers/queries';

/** `lower` leaves accented capitals alone in some databases. Arabic vowel signs have no counterpart, and are dropped. */
const MARKED = 'ÀÂÄàâäÇçÈÉÊËèéêëÎÏîïÔÖôöÙÛÜùûüأإآىة\u0640\u064b\u064c\u064d\u064e\u064f\u0650\u0651\u0652';
const PLAIN = 'aaaaaacceeeeeeeeiiiioooouuuuuuااايه';

function folded(text: SQLWrapper): SQL {
  return sql`translate(lower(${text}), ${MARKED}, ${PLAIN})`;
}

interface Search {
  text: string;
  id: string | null;
  contact: string | null;
  most: number;
}

/** An operator's search is rare, so it reads whole tables and no write pays for an index. */
export const searchAccounts = rows((v: Slots<Search>) => {
  const holdsText = (column: SQLWrapper): SQL => sql`strpos(${folded(column)}, ${folded(v.text)}) > 0`;
  const byOffer = db
    .select({ id: offers.farmerId })
    .from(offers)
    .where(
      or(
        eq(offers.id, v.id),
        and(sql`${offers.status} <> 'closed'`, or(holdsText(offers.label), holdsText(offers.note))),
      ),
    );
  const byOrder = db
    .select({ id: sql`unnest(array[${orders.buyerId}, ${orders.farmerId}])` })
    .from(orders)
    .where(eq(orders.id, v.id));
  const signsInWithIt = eq(users.identifier, v.contact);
  return db
    .select({
      id: users.id,
      role: users.role,
      displayName: users.displayName,
      region: users.region,
      identifier: users.identifier,
      phone: users.phone,
      createdAt: users.createdAt,
      suspendedAt: users.suspendedAt,
      reports: scalar<number>(
        db.select({ count: COUNT }).from(reports).where(eq(reports.reportedId, users.id)),
      ),
    })
    .from(users)
    .where(
      and(
        isNull(users.deletedAt),
        or(
          eq(users.id, v.id),
          signsInWithIt,
          eq(users.phone, v.contact),
          holdsText(users.displayName),
          inArray(users.id, byOffer),
          inArray(users.id, byOrder),
        ),
      ),
    )
    .orderBy(desc(signsInWithIt), ...newestFirst(users))
    .limit(sql.placeholder('most'));
});

export const listOpenOffersOf = rows((v: Slots<OfUser & { most: number }>) =>
  db
    .select()
    .from(offers)
    .where(isOpenOfferOf(v.userId))
    .orderBy(...newestFirst(offers))
    .limit(sql.placeholder('most')),
);

const reporter = alias(users, 'reporter');

export const listReports = rows((_: Slots<{ most: number }>) =>
  db
    .select({
      createdAt: reports.createdAt,
      reason: reports.reason,
      note: reports.note,
      kind: sql<'offer' | 'order'>`case when ${offers.id} is null then 'order' else 'offer' end`,
      subjectId: reports.subjectId,
      /** What the reported user wrote on it, as it now reads. */
      words: sql<string>`concat_ws(' / ', ${offers.label}, ${offers.note},
        case ${reports.reportedId} when ${orders.buyerId} then ${orders.message} else ${orders.rejectNote} end)`,
      reportedId: reports.reportedId,
      reportedName: users.displayName,
      suspendedAt: users.suspendedAt,
      reporterId: reports.reporterId,
      reporterName: reporter.displayName,
    })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.reportedId))
    .innerJoin(reporter, eq(reporter.id, reports.reporterId))
    .leftJoin(offers, eq(offers.id, reports.subjectId))
    .leftJoin(orders, eq(orders.id, reports.subjectId))
    .orderBy(desc(reports.createdAt))
    .limit(sql.placeholder('most')),
);

export const saveSuspension = command((v: Slots<OfUser>) =>
  db
    .update(users)
    .set({ suspendedAt: sql`coalesce(${users.suspendedAt}, ${NOW})` })
    .where(eq(users.id, v.userId)),
);

export const liftSuspension = command((v: Slots<OfUser>) =>
  db.update(users).set({ suspendedAt: null }).where(eq(users.id, v.userId)),
);
