import { randomInt } from 'node:crypto';
import { type DeviceTokenInput, identifierField, type Me, type PasswordChange } from '@poultry-market/domain';
import type { Database } from '../../db/database';
import { createStore, type Store } from '../../db/store';
import { ApiError } from '../api-error';
import type { Caller } from '../context';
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

export async function getMe(store: Store, userId: string): Promise<Me> {
  return meView(stillThere(await findAccount(store, { userId })));
}

export function registerDevice(store: Store, userId: string, device: DeviceTokenInput): Promise<void> {
  return store.transaction(async (tx) => {
    await holdUser(tx, userId);
    await tx.commitWith([saveDeviceToken(tx, { ...device, userId })]);
  });
}

export async function confirmPassword(store: Store, userId: string, password: string): Promise<Account> {
  const account = stillThere(await findAccount(store, { userId }));
  if (!(await isRightPassword(store, userId, password, account.passwordHash)))
    throw new ApiError('wrong_password');
  return account;
}

export async function changePassword(store: Store, caller: Caller, change: PasswordChange): Promise<void> {
  const { userId, sessionId } = caller;
  const confirmed = await confirmPassword(store, userId, change.currentPassword);
  refuseIfGuessable(change.newPassword, 'newPassword', [confirmed.identifier, confirmed.phone]);
  const passwordHash = await hashPassword(change.newPassword);
  await store.transaction(async (tx) => {
    const account = await takeUser(tx, userId);
    if (account.passwordHash !== confirmed.passwordHash) throw new ApiError('wrong_password');
    await tx.commitWith([
      savePassword(tx, { userId, passwordHash }),
      endOtherSessions(tx, { userId, sessionId }),
      forgetGuesses(tx, account),
    ]);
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
