// Counts tries at a password in the database, so that parallel guesses and other servers gain nothing.
import type { Runner } from '../../db/store';
import { ApiError } from '../api-error';
import { digest } from '../digest';
import {
  countAttempt,
  countCheck,
  findHourlyWait,
  findWait,
  forgetAttempts,
  forgetAttemptsFrom,
  forgetChecks,
  uncountCheck,
} from './attempt-queries';

export interface Guesser {
  /** A stranger's address, or else the user's id. */
  readonly caller: string;
  /** The identifier at sign-in, and the user's id inside a session. */
  readonly at: string;
  /** An address, a known device or a session. Each has a wait of its own, so none keeps another out. */
  readonly from: string;
  /** Addresses are cheap, so strangers also share one allowance an hour. */
  readonly isStranger: boolean;
}

function mustWait(wait: { secondsLeft: number } | undefined): ApiError {
  return new ApiError('rate_limited', { retryAfterSeconds: Math.max(1, wait?.secondsLeft ?? 0) });
}

/** Runs `check` unless the guesser must wait. A right guess clears their own count, and nobody else's. */
export async function countedGuess(
  store: Runner,
  { at, from, isStranger }: Guesser,
  check: () => Promise<boolean>,
): Promise<boolean> {
  const guess = { subject: digest(at), source: digest(`${at} ${from}`) };
  // Asked first, so that a try which will not be checked does not lengthen its address's wait.
  const fullHour = isStranger && (await findHourlyWait(store, guess));
  if (fullHour) throw mustWait(fullHour);
  if (!(await countAttempt(store, guess))) throw mustWait(await findWait(store, guess));
  if (isStranger && !(await countCheck(store, guess))) throw mustWait(await findHourlyWait(store, guess));

  const isRight = await check();
  if (isRight)
    await Promise.all([forgetAttemptsFrom(store, guess), isStranger && uncountCheck(store, guess)]);
  return isRight;
}

export function forgetGuesses(on: Runner, account: { id: string; identifier: string }): Promise<unknown> {
  const subject = digest(account.identifier);
  return Promise.all([
    forgetAttempts(on, { subject }),
    forgetAttempts(on, { subject: digest(account.id) }),
    forgetChecks(on, { subject }),
  ]);
}
