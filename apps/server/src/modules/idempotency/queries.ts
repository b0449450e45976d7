import { and, eq, lt } from 'drizzle-orm';
import { ago, deleteSome } from '../../db/fragments';
import { idempotencyKeys as keys } from '../../db/schema';
import { command, db, row, type Slots } from '../../db/statement';

/** Far longer than any phone goes on retrying. */
const KEPT_FOR = '30 days';

interface Key {
  userId: string;
  key: string;
}

export const KEY_CONSTRAINT = 'idempotency_keys_user_id_key_pk';

/** Waits for a transaction that is inserting the same key, and fails if that one commits. */
export const insertKey = command((v: Slots<Key & { fingerprint: string; resourceId: string }>) =>
  db
    .insert(keys)
    .values({ userId: v.userId, key: v.key, fingerprint: v.fingerprint, resourceId: v.resourceId }),
);

export const findKey = row((v: Slots<Key>) =>
  db
    .select({ fingerprint: keys.fingerprint, resourceId: keys.resourceId })
    .from(keys)
    .where(and(eq(keys.userId, v.userId), eq(keys.key, v.key))),
);

export const deleteKeysOf = command((v: Slots<{ userId: string }>) =>
  db.delete(keys).where(eq(keys.userId, v.userId)),
);

export const deleteOldKeys = command((v: Slots<{ most: number }>) =>
  deleteSome(keys, lt(keys.createdAt, ago(KEPT_FOR)), v.most),
);
