import { READ_NOTIFICATION_DAYS } from '@poultry-market/domain';
import { and, eq, getTableColumns, not, type SQL, sql } from 'drizzle-orm';
import {
  ago,
  COUNT,
  deleteSome,
  isAmong,
  isOlder,
  newestFirst,
  type OfUser,
  type Position,
  unindexed,
} from '../../db/fragments';
import { notifications, users } from '../../db/schema';
import { command, db, row, rows, type Slots, variants } from '../../db/statement';
import { markEach, marking } from '../marks/queries';

const notificationFields = { ...getTableColumns(notifications), fromName: users.displayName };
const itsSender = eq(users.id, notifications.fromId);

export const listInbox = variants(({ size }: { size: number }) =>
  rows((v: Slots<OfUser & Position>) =>
    db
      .select(notificationFields)
      .from(notifications)
      .leftJoin(users, itsSender)
      .where(and(eq(notifications.userId, v.userId), isOlder(notifications, v)))
      .orderBy(...newestFirst(notifications))
      .limit(size),
  ),
);

export const findNotifications = rows((v: Slots<OfUser & { ids: string[] }>) =>
  db
    .select(notificationFields)
    .from(notifications)
    .leftJoin(users, itsSender)
    .where(and(isAmong(notifications.id, v.ids), unindexed(eq(notifications.userId, v.userId))))
    .orderBy(...newestFirst(notifications)),
);

export type NotificationRow = Awaited<ReturnType<typeof findNotifications>>[number];

export const countUnread = row((v: Slots<OfUser>) =>
  db
    .select({ unread: COUNT })
    .from(notifications)
    .where(and(eq(notifications.userId, v.userId), not(notifications.read))),
);

type Reading = Slots<OfUser & { id: string | undefined }>;

const READ = {
  one: (v) => and(eq(notifications.id, v.id), unindexed(eq(notifications.userId, v.userId))),
  ofOrder: (v) => and(eq(notifications.userId, v.userId), eq(notifications.orderId, v.id)),
  all: (v) => eq(notifications.userId, v.userId),
} satisfies Record<string, (v: Reading) => SQL | undefined>;

export const markRead = variants(({ which }: { which: keyof typeof READ }) =>
  marking((v: Reading) => {
    const read = db.$with('read').as(
      db
        .update(notifications)
        .set({ read: true })
        .where(and(READ[which](v), not(notifications.read)))
        .returning({ id: notifications.id, userId: notifications.userId }),
    );
    return { steps: [read], marks: [markEach('notification', read.id, read.userId, read)] };
  }),
);

export const deleteInboxOf = command((v: Slots<OfUser>) =>
  db.delete(notifications).where(eq(notifications.userId, v.userId)),
);

export const deleteOldNotifications = command((v: Slots<{ most: number }>) => {
  const isOld = sql`${notifications.createdAt} < ${ago(`${READ_NOTIFICATION_DAYS} days`)}`;
  return deleteSome(notifications, sql`${notifications.read} and ${isOld}`, v.most);
});
