import { z } from 'zod';
import { present } from '../../db/statement';
import type { Transaction } from '../../db/store';
import { ApiError } from '../api-error';
import { digest } from '../digest';
import { findKey, insertKey } from './queries';

export const idempotencyHeader = z.looseObject({
  'idempotency-key': z.string().min(1).max(255).optional(),
});

export interface Creation {
  readonly userId: string;
  readonly key: string | undefined;
  /** As its schema gives it, so that two spellings of one request are the same. */
  readonly body: object;
  /** The id that the new resource will have. */
  readonly resourceId: string;
}

/**
 * Takes the key for this transaction, and answers null. If an earlier request took it, answers with the id
 * of what that one created. A refusal rolls back, which frees the key again.
 */
export async function claimKey(
  tx: Transaction,
  { userId, key, body, resourceId }: Creation,
): Promise<string | null> {
  if (key === undefined) return null;
  const fingerprint = digest(JSON.stringify(body));
  if (await insertKey(tx, { userId, key, fingerprint, resourceId })) return null;
  const earlier = present(await findKey(tx, { userId, key }));
  if (earlier.fingerprint !== fingerprint) throw new ApiError('idempotency_key_reused');
  return earlier.resourceId;
}
