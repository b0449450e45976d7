import type { InboxPage, PageQuery } from '@poultry-market/domain';
import { fetchSize } from '../../db/fragments';
import { present } from '../../db/statement';
import type { Store } from '../../db/store';
import { takeUser } from '../accounts/locks';
import { found } from '../api-error';
import type { Market } from '../context';
import type { RequestKey } from '../idempotency/keys';
import { commitOnce } from '../idempotency/service';
import { pageOf, positionOf } from '../paging';
import { idOf } from '../wire';
import { countUnread, findNotifications, listInbox, markRead } from './queries';
import { notificationView } from './views';

export async function getInbox(
  store: Store,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<InboxPage> {
  const [rows, counted] = await Promise.all([
    listInbox({ size: fetchSize(limit) })(store, { ...positionOf(cursor), userId }),
    countUnread(store, { userId }),
  ]);
  return { ...pageOf(rows, limit, notificationView), unread: present(counted).unread };
}

export async function readOne({ store, announce }: Market, userId: string, id: string): Promise<void> {
  const marks = await markRead({ which: 'one' })(store, { userId, id });
  // Either it was read already, or it is not theirs.
  if (marks.length === 0) found((await findNotifications(store, { userId, ids: [id] }))[0]);
  announce(marks);
}

/** The whole inbox, or what it has about one order. */
export function readAll(
  { store, announce }: Market,
  userId: string,
  orderId?: string,
  key?: RequestKey,
): Promise<void> {
  const reading = markRead({ which: orderId === undefined ? 'all' : 'ofOrder' });
  return commitOnce(store, userId, key, async (tx, useKey) => {
    // Two writers of many rows could otherwise lock them in different orders.
    await takeUser(tx, userId);
    const [, marks] = await tx.commitWith([
      useKey(tx, userId),
      reading(tx, { userId, id: idOf(orderId ?? '') }),
    ]);
    announce(marks);
  });
}
