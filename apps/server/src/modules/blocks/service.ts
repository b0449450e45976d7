import { type BlockedUser, decideBlock, type Page, type PageQuery, type Pair } from '@poultry-market/domain';
import { fetchSize } from '../../db/fragments';
import type { Store } from '../../db/store';
import { takeTurn } from '../accounts/locks';
import { partyView } from '../accounts/views';
import { found } from '../api-error';
import type { Market, Trader } from '../context';
import type { RequestKey } from '../idempotency/keys';
import { commitOnce } from '../idempotency/service';
import { lockOpenOffers } from '../offers/queries';
import { storeOutcome } from '../outcomes/service';
import { pageOf, positionOf } from '../paging';
import { instant } from '../wire';
import { deleteBlock, findCounterpart, insertBlock, listBlocked } from './queries';

function pairOf({ userId, role }: Trader, otherId: string): Pair {
  return role === 'farmer' ? { farmerId: userId, buyerId: otherId } : { farmerId: otherId, buyerId: userId };
}

export function block(
  { store, announce }: Market,
  trader: Trader,
  otherId: string,
  key?: RequestKey,
): Promise<void> {
  const { userId, role } = trader;
  const pair = pairOf(trader, otherId);
  return commitOnce(store, userId, key, async (tx, useKey) => {
    // An order holds its offer's lock, so it is either stored by now, or will see the block.
    const [, , other] = await Promise.all([
      takeTurn(tx, userId),
      lockOpenOffers(tx, pair),
      findCounterpart(tx, { otherId, role }),
    ]);
    found(other);
    const [, marks] = await tx.commitWith([
      useKey(tx, userId),
      storeOutcome(tx, decideBlock(pair, role)),
      insertBlock(tx, { ...pair, userId }),
    ]);
    announce(marks);
  });
}

export function unblock(
  { store, announce }: Market,
  trader: Trader,
  otherId: string,
  key?: RequestKey,
): Promise<void> {
  const { userId, role } = trader;
  return commitOnce(store, userId, key, async (tx, useKey) => {
    const [, other] = await Promise.all([takeTurn(tx, userId), findCounterpart(tx, { otherId, role })]);
    found(other);
    const [, marks] = await tx.commitWith([
      useKey(tx, userId),
      deleteBlock(tx, { ...pairOf(trader, otherId), userId }),
    ]);
    announce(marks);
  });
}

export async function getBlocked(
  store: Store,
  { userId, role }: Trader,
  { cursor, limit }: PageQuery,
): Promise<Page<BlockedUser>> {
  const rows = await listBlocked({ role, size: fetchSize(limit) })(store, { ...positionOf(cursor), userId });
  return pageOf(rows, limit, ({ id, displayName, region, createdAt }) => ({
    ...partyView(id, displayName, region),
    blockedAt: instant(createdAt),
  }));
}
