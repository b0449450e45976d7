// The changes to an account that other traders see.
import {
  decideDeparture,
  type Me,
  nameProblem,
  patchBetween,
  type ProfilePatch,
} from '@poultry-market/domain';
import { deleteKnownDevicesOf } from '../accounts/device-queries';
import { forgetGuesses } from '../accounts/guesses';
import { takeUser } from '../accounts/locks';
import { eraseUser, saveProfile } from '../accounts/queries';
import { getMe } from '../accounts/service';
import { endSessionsOf } from '../accounts/session-queries';
import { meView } from '../accounts/views';
import { ApiError } from '../api-error';
import { deleteBlocksBy } from '../blocks/queries';
import type { Market } from '../context';
import type { RequestKey } from '../idempotency/keys';
import { deleteKeysOf } from '../idempotency/queries';
import { commitOnce, writeOnce } from '../idempotency/service';
import { deleteMarksOf } from '../marks/queries';
import { deleteInboxOf } from '../notifications/queries';
import { lockOffersOfFarmer, lockOffersOfBuyer } from '../offers/queries';
import { storeOutcome } from '../outcomes/service';
import { eraseReportNotesBy } from '../reports/queries';
import { markProfile } from './queries';

/** Fields that are left out stay as they are. */
export function updateProfile(
  { store, announce }: Market,
  userId: string,
  profile: ProfilePatch,
  key?: RequestKey,
): Promise<Me> {
  return writeOnce(store, {
    userId,
    key,
    repeat: () => getMe(store, userId),
    write: (useKey) =>
      store.transaction(async (tx) => {
        // Without the offers' locks, a buyer whose first order is just being stored would get no mark.
        const [account] = await Promise.all([takeUser(tx, userId), lockOffersOfFarmer(tx, { userId })]);
        const role = profile.role ?? account.role;
        if (role === null) throw new ApiError('invalid_input', { fields: { role: 'role_invalid' } });
        const fault = profile.displayName && nameProblem(profile.displayName, account.displayName);
        if (fault) throw new ApiError('invalid_input', { fields: { displayName: fault } });
        if (role !== (account.role ?? role)) throw new ApiError('role_fixed');
        const saved = { ...account, ...profile, role };
        const differs = Object.keys(patchBetween(account, saved)).length > 0;
        const [, , marks] = await tx.commitWith([
          useKey(tx, userId),
          saveProfile(tx, { ...saved, userId }),
          differs ? markProfile({ role })(tx, { userId }) : [],
        ]);
        announce(marks);
        return meView(saved);
      }),
  });
}

/** Settles what is pending and erases what is personal. Past orders stay, for the other party's sake. */
export function deleteAccount({ store, announce }: Market, userId: string, key?: RequestKey): Promise<void> {
  return commitOnce(store, userId, key, async (tx, useKey) => {
    // The role is not known yet. The locks of the other one find no rows.
    const [account] = await Promise.all([
      takeUser(tx, userId),
      lockOffersOfFarmer(tx, { userId }),
      lockOffersOfBuyer(tx, { userId }),
    ]);
    const { role } = account;
    const [, ofTrade, ofProfile] = await tx.commitWith([
      // Erased with the other keys below, but an abandoned one stops the deletion here.
      useKey(tx, userId),
      storeOutcome(tx, decideDeparture(userId, role)),
      role ? markProfile({ role })(tx, { userId }) : [],
      deleteInboxOf(tx, { userId }),
      deleteMarksOf(tx, { userId }),
      deleteKeysOf(tx, { userId }),
      deleteKnownDevicesOf(tx, { userId }),
      deleteBlocksBy(tx, { userId }),
      eraseReportNotesBy(tx, { userId }),
      endSessionsOf(tx, { userId }),
      forgetGuesses(tx, account),
      eraseUser(tx, { userId }),
    ]);
    announce([...ofTrade, ...ofProfile]);
  });
}
