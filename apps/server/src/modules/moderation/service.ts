// What the operator does to the market, beside its running servers.
import { randomBytes } from 'node:crypto';
import { decideClosing, decideSuspension, identifierField, plainName } from '@poultry-market/domain';
import type { Store } from '../../db/store';
import { forgetGuesses } from '../accounts/guesses';
import { type Account, lockAccount, saveIdentifier } from '../accounts/queries';
import { endSessionsOf } from '../accounts/session-queries';
import { allowed, found } from '../api-error';
import type { Market } from '../context';
import { lockOffer, lockOffersOfBuyer, lockOpenOffers } from '../offers/queries';
import { storeOutcome } from '../outcomes/service';
import { idOf, UUID } from '../wire';
import { liftSuspension, listOpenOffersOf, listReports, saveSuspension, searchAccounts } from './queries';

export type Report = Awaited<ReturnType<typeof listReports>>[number];
export type FoundOffer = Awaited<ReturnType<typeof listOpenOffersOf>>[number];
export type FoundAccount = Awaited<ReturnType<typeof searchAccounts>>[number] & { offers: FoundOffer[] };

/** So that a link will do for an id. */
function idIn(text: string): string {
  return idOf(UUID.exec(text.toLowerCase())?.[0] ?? '');
}

/** At most `most` accounts, and as many open offers of each. */
export async function findAccounts(store: Store, typed: string, most: number): Promise<FoundAccount[]> {
  const contact = identifierField.safeParse(typed).data ?? null;
  const accounts = await searchAccounts(store, { text: plainName(typed), id: idIn(typed), contact, most });
  return Promise.all(
    accounts.map(async (account) => ({
      ...account,
      offers: await listOpenOffersOf(store, { userId: account.id, most }),
    })),
  );
}

export function getReports(store: Store, most: number): Promise<Report[]> {
  return listReports(store, { most });
}

export function closeOffer({ store, announce }: Market, typed: string): Promise<void> {
  return store.transaction(async (tx) => {
    const offer = found(await lockOffer(tx, { offerId: idIn(typed) }));
    const [marks] = await tx.commitWith([storeOutcome(tx, allowed(decideClosing(offer)))]);
    announce(marks);
  });
}

function suspendAs({ store, announce }: Market, userId: string, newIdentifier?: string): Promise<void> {
  return store.transaction(async (tx) => {
    // The role may be saved just now. The locks of the other one find no rows.
    const [locked] = await Promise.all([
      lockAccount(tx, { userId }),
      lockOpenOffers(tx, { farmerId: userId }),
      lockOffersOfBuyer(tx, { userId }),
    ]);
    const account = found(locked);
    const [marks] = await tx.commitWith([
      storeOutcome(tx, decideSuspension(userId, account.role)),
      saveSuspension(tx, { userId }),
      endSessionsOf(tx, { userId }),
      newIdentifier && saveIdentifier(tx, { userId, identifier: newIdentifier }),
      newIdentifier && forgetGuesses(tx, account),
    ]);
    announce(marks);
  });
}

export function suspend(market: Market, account: Pick<Account, 'id'>): Promise<void> {
  return suspendAs(market, account.id);
}

/** Its offers stay paused until its farmer resumes them. */
export async function reinstate(store: Store, account: Pick<Account, 'id'>): Promise<void> {
  await liftSuspension(store, { userId: account.id });
}

/**
 * Frees the account's identifier, and answers with the made-up one that it gets instead.
 * The account is suspended and not deleted, so that a mistake can be undone.
 */
export async function release(market: Market, account: Pick<Account, 'id'>): Promise<string> {
  const identifier = `${randomBytes(5).toString('hex')}@released.invalid`;
  await suspendAs(market, account.id, identifier);
  return identifier;
}
