// The changes to an account that other traders see.
import { decideDeparture, type Me, type ProfileInput } from '@poultry-market/domain';
import { takeUser } from '../accounts/locks';
import { forgetGuesses } from '../accounts/passwords';
import { deleteDeviceTokensOf, eraseUser, saveProfile } from '../accounts/queries';
import { endSessionsOf } from '../accounts/session-queries';
import { meView } from '../accounts/views';
import { ApiError } from '../api-error';
import type { Market } from '../context';
import { deleteKeysOf } from '../idempotency/queries';
import { deleteMarksOf } from '../marks/queries';
import { deleteInboxOf } from '../notifications/queries';
import { lockOffersOfFarmer, lockOffersTouchedByBuyer } from '../offers/queries';
import { storeOutcome } from '../outcomes/service';
import { markProfile } from './queries';

export function updateProfile(
  { store, announce }: Market,
  userId: string,
  profile: ProfileInput,
): Promise<Me> {
  return store.transaction(async (tx) => {
    // Without the offers' locks, a buyer whose first order is just being stored would get no mark.
    const [account] = await Promise.all([takeUser(tx, userId), lockOffersOfFarmer(tx, { userId })]);
    const role = profile.role ?? account.role;
    if (role === null) throw new ApiError('invalid_input', { fields: { role: 'role_invalid' } });
    if (role !== (account.role ?? role)) throw new ApiError('role_fixed');
    const differs = (['displayName', 'region', 'phone'] as const).some(
      (field) => profile[field] !== account[field],
    );
    const [, marks] = await tx.commitWith([
      saveProfile(tx, { ...profile, role, userId }),
      differs ? markProfile({ role })(tx, { userId }) : [],
    ]);
    announce(marks);
    return meView({ ...account, ...profile, role });
  });
}

/** Settles what is pending and erases what is personal. Past orders stay, for the other party's sake. */
export async function deleteAccount({ store, announce }: Market, userId: string): Promise<void> {
  const [ofTrade, ofProfile] = await store.transaction(async (tx) => {
    // The role is not known yet. The locks of the other one find no rows.
    const [account] = await Promise.all([
      takeUser(tx, userId),
      lockOffersOfFarmer(tx, { userId }),
      lockOffersTouchedByBuyer(tx, { userId }),
    ]);
    const { role } = account;
    return tx.commitWith([
      storeOutcome(tx, decideDeparture(userId, role)),
      role ? markProfile({ role })(tx, { userId }) : [],
      deleteInboxOf(tx, { userId }),
      deleteMarksOf(tx, { userId }),
      deleteKeysOf(tx, { userId }),
      deleteDeviceTokensOf(tx, { userId }),
      endSessionsOf(tx, { userId }),
      forgetGuesses(tx, account),
      eraseUser(tx, { userId }),
    ]);
  });
  announce([...ofTrade, ...ofProfile]);
}
