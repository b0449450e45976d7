import { randomInt } from 'node:crypto';
import {
  type IdentifierChange,
  identifierField,
  type Me,
  type PasswordChange,
  type Settled,
} from '@poultry-market/domain';
import { DatabaseError } from 'pg';
import type { Database } from '../../db/database';
import { createStore, type Store, type Transaction } from '../../db/store';
import { ApiError } from '../api-error';
import type { Caller } from '../context';
import type { RequestKey } from '../idempotency/keys';
import { findKey } from '../idempotency/queries';
import { settleKey, writeOnce } from '../idempotency/service';
import { idOf } from '../wire';
import { forgetGuesses, type Guesser } from './guesses';
import { holdUser, stillThere, takeUser } from './locks';
import { hashPassword, isCurrentPassword, isRightPassword, refuseIfGuessable } from './passwords';
import {
  type Account,
  findAccount,
  findByIdentifier,
  IDENTIFIER_CONSTRAINT,
  lockAccount,
  saveIdentifier,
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

export function settleRequest(store: Store, userId: string, key: string): Promise<Settled | undefined> {
  return store.transaction(async (tx) => {
    await holdUser(tx, userId);
    return settleKey(tx, userId, key);
  });
}

function guesserOf({ userId, sessionId }: Caller): Guesser {
  return { caller: userId, at: userId, from: sessionId, isStranger: false };
}

export async function confirmPassword(
  store: Store,
  caller: Caller,
  account: Account,
  password: string,
): Promise<void> {
  if (!(await isRightPassword(store, guesserOf(caller), password, account.passwordHash)))
    throw new ApiError('wrong_password');
}

/** The password may have been changed while its hash was being checked. */
async function takeConfirmed(tx: Transaction, confirmed: Account): Promise<Account> {
  const account = await takeUser(tx, confirmed.id);
  if (account.passwordHash !== confirmed.passwordHash) throw new ApiError('wrong_password');
  return account;
}

export function changeIdentifier(
  store: Store,
  caller: Caller,
  { identifier, currentPassword }: IdentifierChange,
  key?: RequestKey,
): Promise<Me> {
  const { userId } = caller;
  return writeOnce(store, {
    userId,
    key,
    repeat: () => getMe(store, userId),
    async write(useKey) {
      const confirmed = await getAccount(store, userId);
      await confirmPassword(store, caller, confirmed, currentPassword);
      return store.transaction(async (tx) => {
        const [account, holder] = await Promise.all([
          takeConfirmed(tx, confirmed),
          findByIdentifier(tx, { identifier }),
        ]);
        if (holder && holder.id !== userId) throw new ApiError('identifier_taken');
        await tx
          .commitWith([
            useKey(tx, userId),
            saveIdentifier(tx, { userId, identifier }),
            forgetGuesses(tx, account),
          ])
          .catch((error: unknown) => {
            const lostRace = error instanceof DatabaseError && error.constraint === IDENTIFIER_CONSTRAINT;
            throw lostRace ? new ApiError('identifier_taken') : error;
          });
        return meView({ ...account, identifier });
      });
    },
  });
}

export function changePassword(
  store: Store,
  caller: Caller,
  { currentPassword, newPassword }: PasswordChange,
  key?: RequestKey,
): Promise<void> {
  const { userId, sessionId } = caller;
  return writeOnce(store, {
    userId,
    key,
    // The fingerprint says nothing of the passwords, so a repeat is known by asking for the one now in force.
    async repeat() {
      const { passwordHash } = await getAccount(store, userId);
      if (!(await isRightPassword(store, guesserOf(caller), newPassword, passwordHash)))
        throw new ApiError('idempotency_key_reused');
    },
    async write(useKey) {
      const confirmed = await getAccount(store, userId);
      // Asked after the account is read, so that a repeat's old password is never tried against the new hash.
      if (key && (await findKey(store, { ...key, userId }))) throw new ApiError('idempotency_key_reused');
      await confirmPassword(store, caller, confirmed, currentPassword);
      if (await isCurrentPassword(newPassword, confirmed))
        throw new ApiError('invalid_input', { fields: { newPassword: 'password_unchanged' } });
      refuseIfGuessable(newPassword, 'newPassword', [confirmed.identifier, confirmed.phone]);
      const passwordHash = await hashPassword(newPassword, userId);
      await store.transaction(async (tx) => {
        const account = await takeConfirmed(tx, confirmed);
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

/** By its id or by what it signs in with. Never by its profile's phone, which anyone can claim. */
export function findNamedAccount(store: Store, typed: string): Promise<Account | undefined> {
  const identifier = identifierField.safeParse(typed).data;
  return identifier ? findByIdentifier(store, { identifier }) : findAccount(store, { userId: idOf(typed) });
}

/** It will be read out over the phone, so it has no capitals and no characters that look alike. */
function randomPassword(): string {
  const alphabet = 'abcdefghjkmnpqrstuvwxyz23456789';
  const group = (): string => Array.from({ length: 4 }, () => alphabet[randomInt(alphabet.length)]).join('');
  return Array.from({ length: 3 }, group).join('-');
}

/** Sets a random password and ends the user's sessions. Answers with the password, or null for no such account. */
export async function resetPassword(database: Database, typed: string): Promise<string | null> {
  const store = createStore(database.pool);
  const known = await findNamedAccount(store, typed);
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
