import { randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { canonicalPassword, identifierField, normaliseTyping } from '@poultry-market/domain';
import { dictionary } from '@zxcvbn-ts/language-common';
import type { Runner } from '../../db/store';
import { ApiError } from '../api-error';
import { countedGuess, type Guesser } from './guesses';
import { inTurn } from './hash-queue';

/** The library's algorithm is Argon2id. */
const ARGON2 = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);
/** Such as 00000000 and 123123123, which the list leaves out. */
const REPEATED_PATTERN = /^(?=.{1,16}$)(.{1,5})\1+.{0,2}$/su;
/** The list is of English speakers' passwords. */
const LOCAL_WORD =
  /^(?:maroc|morocco|(?:al|el)?maghrib|dimamaghrib|casa|casablanca|rabat|marrakech|(?:dima)?(?:raja|wydad)|bismillah|motdepasse|poulet|djaj|المغرب)(?:\d{0,4}|12345\d*)$/;
const DIGIT_RUNS = ['0123456789'.repeat(14), '9876543210'.repeat(14)];
/** The number that the app shows as its example. */
const EXAMPLE_PHONE = '+212612345678';

/** Checked when an identifier has no account, so that the answer takes as long as for one that has. */
let decoyHash: Promise<string> | undefined;

function isCommon(password: string): boolean {
  const plain = normaliseTyping(password);
  return (
    COMMON_PASSWORDS.has(plain) ||
    REPEATED_PATTERN.test(canonicalPassword(password).toLowerCase()) ||
    LOCAL_WORD.test(plain) ||
    DIGIT_RUNS.some((run) => run.includes(plain))
  );
}

/** `own` holds the account's identifier and phone, as stored. */
export function refuseIfGuessable(password: string, field: string, own: (string | null)[]): void {
  const asIdentifier = identifierField.safeParse(password).data;
  if (isCommon(password) || (asIdentifier && [EXAMPLE_PHONE, ...own].includes(asIdentifier))) {
    throw new ApiError('invalid_input', { fields: { [field]: 'password_common' } });
  }
}

export function hashPassword(password: string, caller = 'operator'): Promise<string> {
  return inTurn(caller, () => hash(canonicalPassword(password), ARGON2));
}

async function matches(password: string, passwordHash: string | undefined): Promise<boolean> {
  const stored = passwordHash ?? (await (decoyHash ??= hash(randomBytes(32), ARGON2)));
  // Release 0.1.0 hashed a password with its digits and outer spaces as they were typed.
  for (const spelling of new Set([canonicalPassword(password), password.normalize('NFKC')])) {
    if (await verify(stored, spelling)) return true;
  }
  return false;
}

/** For a user who has just proved that they know it, so it is no guess. */
export function isCurrentPassword(
  password: string,
  account: { id: string; passwordHash: string },
): Promise<boolean> {
  return inTurn(account.id, () => matches(password, account.passwordHash));
}

export function isRightPassword(
  store: Runner,
  guesser: Guesser,
  password: string,
  passwordHash: string | undefined,
): Promise<boolean> {
  return inTurn(guesser.caller, () => countedGuess(store, guesser, () => matches(password, passwordHash)));
}
