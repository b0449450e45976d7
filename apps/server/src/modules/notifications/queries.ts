import { NOTIFICATION_RECIPIENT, type NotificationType } from '@poultry-market/domain';
import { and, eq, not, sql, type SQLWrapper, type WithSubquery } from 'drizzle-orm';
import { COUNT, isOlder, newestFirst, type Position } from '../../db/fragments';
import { notifications, NOW, orders, users } from '../../db/schema';
import { command, db, row, rows, type Slots, variants } from '../../db/statement';
import type { OrderParties } from '../context';
import { PARTY } from '../orders/tally-queries';

interface OfUser {
  userId: string;
}

/** A step for the statement that changes the orders: one inbox row for each, to the party whom it concerns. */
export function notifying(
  changed: WithSubquery & Record<keyof OrderParties, SQLWrapper>,
  type: NotificationType,
): WithSubquery {
  const recipient = changed[PARTY[NOTIFICATION_RECIPIENT[type]]];
  return db
    .$with('notified')
    .as(
      db
        .insert(notifications)
        .select(
          sql`select gen_random_uuid(), ${recipient}, ${changed.id}, ${type}, false, ${NOW} from ${changed}`,
        ),
    );
}

export const listInbox = variants(({ size }: { size: number }) =>
  rows((v: Slots<OfUser & Position>) => {
    const page = db
      .select()
      .from(notifications)
      .where(and(eq(notifications.userId, v.userId), isOlder(notifications, v)))
      .orderBy(...newestFirst(notifications))
      .limit(size)
      .as('page');
    const otherParty = sql`case ${page.userId} when ${orders.buyerId} then ${orders.farmerId} else ${orders.buyerId} end`;
    return db
      .select({
        id: page.id,
        orderId: page.orderId,
        type: page.type,
        read: page.read,
        createdAt: page.createdAt,
        fromName: users.displayName,
        requestedKg: orders.requestedKg,
        totalMad: orders.totalMad,
      })
      .from(page)
      .innerJoin(orders, eq(orders.id, page.orderId))
      .innerJoin(users, eq(users.id, otherParty))
      .orderBy(...newestFirst(page));
  }),
);

export const countUnread = row((v: Slots<OfUser>) =>
  db
    .select({ unread: COUNT })
    .from(notifications)
    .where(and(eq(notifications.userId, v.userId), not(notifications.read))),
);

export const markRead = command((v: Slots<OfUser & { id: string }>) =>
  db
    .update(notifications)
    .set({ read: true })
    .where(and(eq(notifications.id, v.id), eq(notifications.userId, v.userId))),
);

export const markAllRead = command((v: Slots<OfUser>) =>
  db
    .update(notifications)
    .set({ read: true })
    .where(and(eq(notifications.userId, v.userId), not(notifications.read))),
);

export const deleteInboxOf = command((v: Slots<OfUser>) =>
  db.delete(notifications).where(eq(notifications.userId, v.userId)),
);
