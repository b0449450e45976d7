import type { Settled } from '@poultry-market/domain';
import { DatabaseError } from 'pg';
import { present } from '../../db/statement';
import type { Store, Transaction } from '../../db/store';
import { ApiError } from '../api-error';
import type { RequestKey } from './keys';
import { ABANDONED, abandonKey, findKey, insertKey, KEY_CONSTRAINT } from './queries';

type UseKey = (tx: Transaction, resourceId: string) => Promise<unknown> | undefined;

interface Write<Result> {
  readonly userId: string;
  readonly key: RequestKey | undefined;
  /** Calls `useKey` first among the statements that it commits, with the id of the offer, order or user written. */
  write(useKey: UseKey): Promise<Result>;
  /** The answer to a repeat. */
  repeat(resourceId: string): Promise<Result>;
}

/**
 * A repeat cannot commit: either the rules refuse it or the key's uniqueness does, once the first has committed.
 * Only then is the key looked up, so a first request pays for one insert and nothing more.
 */
export async function writeOnce<Result>(
  store: Store,
  { userId, key, write, repeat }: Write<Result>,
): Promise<Result> {
  if (!key) return write(() => undefined);
  try {
    return await write((tx, resourceId) => insertKey(tx, { ...key, userId, resourceId }));
  } catch (error) {
    const mayBeRepeat =
      error instanceof ApiError || (error instanceof DatabaseError && error.constraint === KEY_CONSTRAINT);
    const earlier = mayBeRepeat ? await findKey(store, { ...key, userId }) : undefined;
    if (!earlier) throw error;
    if (earlier.fingerprint === ABANDONED) throw new ApiError('request_abandoned');
    if (earlier.fingerprint !== key.fingerprint) throw new ApiError('idempotency_key_reused');
    return repeat(earlier.resourceId);
  }
}

/** `writeOnce`, for a write that is one transaction and answers with nothing. */
export function commitOnce(
  store: Store,
  userId: string,
  key: RequestKey | undefined,
  work: (tx: Transaction, useKey: UseKey) => Promise<void>,
): Promise<void> {
  return writeOnce(store, {
    userId,
    key,
    repeat: async () => undefined,
    write: (useKey) => store.transaction((tx) => work(tx, useKey)),
  });
}

/**
 * Commits `tx`, and answers with what the key's write touched, or with nothing if it will never happen.
 * The write and this both insert the key, so only one of them can.
 */
export async function settleKey(tx: Transaction, userId: string, key: string): Promise<Settled | undefined> {
  const [, stored] = await tx.commitWith([abandonKey(tx, { userId, key }), findKey(tx, { userId, key })]);
  const { fingerprint, kind, resourceId } = present(stored);
  return fingerprint === ABANDONED ? undefined : { kind, id: resourceId };
}
