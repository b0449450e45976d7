import { migrate } from '../db/migrate';
import { createStore } from '../db/store';
import type { Account } from '../modules/accounts/queries';
import { findNamedAccount } from '../modules/accounts/service';
import { ApiError } from '../modules/api-error';
import type { Market } from '../modules/context';
import { createAnnouncer } from '../modules/events/announcer';
import {
  closeOffer,
  findAccounts,
  getReports,
  reinstate,
  release,
  suspend,
} from '../modules/moderation/service';
import { OperatorError, reasonOf } from '../operator-error';
import { type Place, withExistingDatabase } from './databases';
import { accountText, reportText, who } from './moderation-text';

export interface AllOption {
  readonly all?: boolean;
}

export const MOST_LISTED = 50;

/** What `work` announces has reached the running servers before this returns. */
function withMarket<T>(place: Place, work: (market: Market) => Promise<T>): Promise<T> {
  return withExistingDatabase(place, async (database) => {
    await migrate(database);
    const store = createStore(database.pool);
    const { announce, drain } = createAnnouncer(store, (error) =>
      console.error(`Open apps will see the change only when they next ask: ${reasonOf(error)}`),
    );
    return work({ store, announce }).finally(drain);
  });
}

/** `work` answers with what to print after the account's id and name. */
function onAccount(
  place: Place,
  typed: string,
  work: (market: Market, account: Account) => Promise<string>,
): Promise<void> {
  return withMarket(place, async (market) => {
    const account = await findNamedAccount(market.store, typed);
    if (!account)
      throw new OperatorError(
        'No account has that id, or signs in with it. Look for it with: poultry-market find',
      );
    console.log(`${who(account.id, account.displayName)} ${await work(market, account)}`);
  });
}

function printList(entries: string[], isCut: boolean): void {
  console.log(entries.join('\n\n'));
  if (isCut) console.log(`\nA list stops at its newest ${MOST_LISTED}. Add --all for any more.`);
}

function mostFor({ all }: AllOption): number {
  return all ? Number.MAX_SAFE_INTEGER : MOST_LISTED;
}

export async function findCommand(place: Place, text: string, options: AllOption): Promise<void> {
  const most = mostFor(options);
  const accounts = await withMarket(place, ({ store }) => findAccounts(store, text, most));
  if (accounts.length === 0) return console.log('No account matches.');
  printList(
    accounts.map(accountText),
    accounts.length === most || accounts.some(({ offers }) => offers.length === most),
  );
}

export async function reportsCommand(place: Place, options: AllOption): Promise<void> {
  const most = mostFor(options);
  const reports = await withMarket(place, ({ store }) => getReports(store, most));
  if (reports.length === 0) return console.log('No reports.');
  printList(reports.map(reportText), reports.length === most);
}

export async function closeOfferCommand(place: Place, id: string): Promise<void> {
  await withMarket(place, (market) => closeOffer(market, id)).catch((error: unknown) => {
    if (!(error instanceof ApiError)) throw error;
    throw new OperatorError(
      error.code === 'offer_closed' ? 'That offer is already closed.' : 'No offer has that id.',
    );
  });
  console.log('The offer is closed, and its pending orders are rejected.');
}

export function suspendCommand(place: Place, typed: string): Promise<void> {
  return onAccount(place, typed, async (market, account) => {
    await suspend(market, account);
    return 'is suspended: signed out, with no active offer and no pending order.';
  });
}

export function reinstateCommand(place: Place, typed: string): Promise<void> {
  return onAccount(place, typed, async ({ store }, account) => {
    await reinstate(store, account);
    return `can sign in with ${account.identifier}. Any paused offers wait for it to resume them.`;
  });
}

export function releaseCommand(place: Place, typed: string): Promise<void> {
  return onAccount(place, typed, async (market, account) => {
    const madeUp = await release(market, account);
    return `is suspended, and its sign-in is now ${madeUp}.\n${account.identifier} is free: its owner can sign up with it.`;
  });
}
