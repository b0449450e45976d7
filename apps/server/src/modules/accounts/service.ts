import { randomInt } from 'node:crypto';
import {
  type DeviceTokenInput,
  identifierField,
  type Me,
  type PasswordChange,
  type Settled,
} from '@poultry-market/domain';
import type { Database } from '../../db/database';
import { createStore, type Store } from '../../db/store';
import { ApiError } from '../api-error';
import type { Caller } from '../context';
import type { RequestKey } from '../idempotency/keys';
import { findKey } from '../idempotency/queries';
import { settleKey, writeOnce } from '../idempotency/service';
import { holdUser, stillThere, takeUser } from './locks';
import { forgetGuesses, hashPassword, isRightPassword, refuseIfGuessable } from './passwords';
import {
  type Account,
  findAccount,
  findByIdentifier,
  lockAccount,
  saveDeviceToken,
  savePassword,
} from './queries';
import { endOtherSessions, endSessionsOf } from './session-queries';
import { meView } from './views';

export async function getAccount(store: Store, userId: string): Promise<Account> {
  return stillThere(await findAccount(store, { userId }));
}

export async function getMe(store: Store, userId: string): Promise<Me> {
  return meView(await getAccount(store, userId));
}

export function registerDevice(store: Store, userId: string, device: DeviceTokenInput): Promise<void> {
  return store.transaction(async (tx) => {
    await holdUser(tx, userId);
    await tx.commitWith([saveDeviceToken(tx, { ...device, userId })]);
  });
}

export function settleRequest(store: Store, userId: string, key: string): Promise<Settled | undefined> {
  return store.transaction(async (tx) => {
    await holdUser(tx, userId);
    return settleKey(tx, userId, key);
  });
}

export async function confirmPassword(store: Store, account: Account, password: string): Promise<void> {
  if (!(await isRightPassword(store, account.id, password, account.passwordHash)))
    throw new ApiError('wrong_password');
}

export function changePassword(
  store: Store,
  { userId, sessionId }: Caller,
  { currentPassword, newPassword }: PasswordChange,
  key?: RequestKey,
): Promise<void> {
  return writeOnce(store, {
    userId,
    key,
    // The fingerprint says nothing of the passwords, so a repeat is known by asking for the one now in force.
    async repeat() {
      const { passwordHash } = await getAccount(store, userId);
      if (!(await isRightPassword(store, userId, newPassword, passwordHash)))
        throw new ApiError('idempotency_key_reused');
    },
    async write(useKey) {
      const confirmed = await getAccount(store, userId);
      // Asked after the account is read, so that a repeat's old password is never tried against the new hash.
      if (key && (await findKey(store, { ...key, userId }))) throw new ApiError('idempotency_key_reused');
      await confirmPassword(store, confirmed, currentPassword);
      refuseIfGuessable(newPassword, 'newPassword', [confirmed.identifier, confirmed.phone]);
      const passwordHash = await hashPassword(newPassword);
      await store.transaction(async (tx) => {
        const account = await takeUser(tx, userId);
        if (account.passwordHash !== confirmed.passwordHash) throw new ApiError('wrong_password');
        await tx.commitWith([
          useKey(tx, userId),
          savePassword(tx, { userId, passwordHash }),
          endOtherSessions(tx, { userId, sessionId }),
          forgetGuesses(tx, account),
        ]);
      });
    },
  });
}

/** It will be read out over the phone, so it has no capitals and no characters that look alike. */
function randomPassword(): string {
  const alphabet = 'abcdefghjkmnpqrstuvwxyz23456789';
  const group = (): string => Array.from({ length: 4 }, () => alphabet[randomInt(alphabet.length)]).join('');
  return Array.from({ length: 3 }, group).join('-');
}

/** Sets a random password and ends the user's sessions. Answers with the password, or null for no such account. */
export async function resetPassword(database: Database, typedIdentifier: string): Promise<string | null> {
  const store = createStore(database.pool);
  const identifier = identifierField.safeParse(typedIdentifier).data;
  const known = identifier && (await findByIdentifier(store, { identifier }));
  if (!known) return null;
  const userId = known.id;
  const password = randomPassword();
  const passwordHash = await hashPassword(password);
  return store.transaction(async (tx) => {
    if (!(await lockAccount(tx, { userId }))) return tx.commitWith([]).then(() => null);
    await tx.commitWith([
      savePassword(tx, { userId, passwordHash }),
      endSessionsOf(tx, { userId }),
      forgetGuesses(tx, known),
    ]);
    return password;
  });
}
