import type { InboxPage, PageQuery } from '@poultry-market/domain';
import { fetchSize } from '../../db/fragments';
import { present } from '../../db/statement';
import type { Store } from '../../db/store';
import { takeUser } from '../accounts/locks';
import { nameView } from '../accounts/views';
import { ApiError } from '../api-error';
import { pageOf, positionOf } from '../paging';
import { instant } from '../wire';
import { countUnread, listInbox, markAllRead, markRead } from './queries';

export async function getInbox(
  store: Store,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<InboxPage> {
  const [rows, counted] = await Promise.all([
    listInbox({ size: fetchSize(limit) })(store, { ...positionOf(cursor), userId }),
    countUnread(store, { userId }),
  ]);
  const page = pageOf(rows, limit, ({ fromName, createdAt, ...rest }) => ({
    ...rest,
    createdAt: instant(createdAt),
    from: nameView(fromName),
  }));
  return { ...page, unread: present(counted).unread };
}

export async function readOne(store: Store, userId: string, id: string): Promise<void> {
  if (!(await markRead(store, { userId, id }))) throw new ApiError('not_found');
}

export function readAll(store: Store, userId: string): Promise<void> {
  return store.transaction(async (tx) => {
    // Two writers of a whole inbox could otherwise lock its rows in different orders.
    await takeUser(tx, userId);
    await tx.commitWith([markAllRead(tx, { userId })]);
  });
}
