import { randomUUID } from 'node:crypto';
import { DatabaseError } from 'pg';
import { z } from 'zod';
import type { Store, Transaction } from '../../db/store';
import { ApiError } from '../api-error';
import { digest } from '../digest';
import { findKey, insertKey, KEY_CONSTRAINT } from './queries';

export const idempotencyHeader = z.looseObject({
  'idempotency-key': z.string().min(1).max(255).optional(),
});

interface Creation<Resource> {
  readonly userId: string;
  readonly key: string | undefined;
  /** As its schema gives it, so that two spellings of one request are the same. */
  readonly body: object;
  /** Creates the resource under `id`, and calls `useKey` among the writes that it commits. */
  create(id: string, useKey: (tx: Transaction) => Promise<unknown> | undefined): Promise<Resource>;
  find(id: string): Promise<Resource>;
}

function fingerprintOf(body: object): string {
  return digest(JSON.stringify(body, (_field, value: unknown) => value ?? undefined));
}

/**
 * A repeat cannot commit: either the rules refuse it or the key's uniqueness does, once the first has committed.
 * Only then is the key looked up, so a first request pays for one insert and nothing more.
 */
export async function createOnce<Resource>(store: Store, creation: Creation<Resource>): Promise<Resource> {
  const { userId, key, body, create, find } = creation;
  const resourceId = randomUUID();
  if (key === undefined) return create(resourceId, () => undefined);

  const fingerprint = fingerprintOf(body);
  try {
    return await create(resourceId, (tx) => insertKey(tx, { userId, key, fingerprint, resourceId }));
  } catch (error) {
    const mayBeRepeat =
      error instanceof ApiError || (error instanceof DatabaseError && error.constraint === KEY_CONSTRAINT);
    const earlier = mayBeRepeat ? await findKey(store, { userId, key }) : undefined;
    if (!earlier) throw error;
    if (earlier.fingerprint !== fingerprint) throw new ApiError('idempotency_key_reused');
    return find(earlier.resourceId);
  }
}
