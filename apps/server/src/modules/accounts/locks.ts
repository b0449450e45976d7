// Every transaction locks in one order, which is why none can deadlock:
// the acting user, then offers by id, then the request's key, then orders, then notifications.
import type { Transaction } from '../../db/store';
import { ApiError } from '../api-error';
import { type Account, lockAccount, lockUser } from './queries';

/** A user who is not found was deleted or suspended after this request was let in. */
export function stillThere<Row>(user: Row | undefined): Row {
  if (user === undefined) throw new ApiError('unauthenticated');
  return user;
}

/** Keeps the user from being deleted or changed until the transaction ends. */
export async function holdUser(tx: Transaction, userId: string): Promise<void> {
  stillThere(await lockUser({ strength: 'share' })(tx, { userId }));
}

/** Waits out, and then shuts out, every other transaction of this user. */
export async function takeTurn(tx: Transaction, userId: string): Promise<void> {
  stillThere(await lockUser({ strength: 'no key update' })(tx, { userId }));
}

/** As `takeTurn`, and reads the account. */
export async function takeUser(tx: Transaction, userId: string): Promise<Account> {
  const account = await lockAccount(tx, { userId });
  return stillThere(account?.suspendedAt ? undefined : account);
}
