import type { Transaction } from '../../db/store';
import type { Market, OrderParties } from '../context';
import { deleteKeysOf } from '../idempotency/queries';
import { deleteInboxOf } from '../notifications/queries';
import { lockOffersOfFarmer, lockOffersTouchedByBuyer, withdrawOffersOf } from '../offers/queries';
import { eraseMessagesOf, eraseRejectNotesOf } from '../orders/queries';
import { cancelPendingOf, rejectPending } from '../orders/transition-queries';
import { takeUser } from './locks';
import { forgetGuesses } from './passwords';
import { deleteDeviceTokensOf, eraseUser } from './queries';
import { endSessionsOf } from './session-queries';

/** The orders that were settled, and those that only lost some text. Their parties hear of both. */
type Changed = [OrderParties[], OrderParties[]];

async function retireFarmer(tx: Transaction, userId: string): Promise<Changed> {
  const [, , ...changed] = await Promise.all([
    lockOffersOfFarmer(tx, { userId }),
    withdrawOffersOf(tx, { userId }),
    rejectPending(tx, 'farmerId', userId, 'offer_closed'),
    eraseRejectNotesOf(tx, { userId }),
  ]);
  return changed;
}

async function retireBuyer(tx: Transaction, userId: string): Promise<Changed> {
  const [, ...changed] = await Promise.all([
    lockOffersTouchedByBuyer(tx, { userId }),
    cancelPendingOf(tx, userId),
    eraseMessagesOf(tx, { userId }),
  ]);
  return changed;
}

/** Settles what is pending and erases what is personal. Past orders stay, for the other party's sake. */
export async function deleteAccount({ store, announce }: Market, userId: string): Promise<void> {
  const [changed] = await store.transaction(async (tx) => {
    const account = await takeUser(tx, userId);
    return tx.commitWith([
      account.role === 'farmer' ? retireFarmer(tx, userId) : retireBuyer(tx, userId),
      deleteInboxOf(tx, { userId }),
      deleteKeysOf(tx, { userId }),
      deleteDeviceTokensOf(tx, { userId }),
      endSessionsOf(tx, { userId }),
      forgetGuesses(tx, account),
      eraseUser(tx, { userId }),
    ]);
  });
  announce(changed.flat());
}
