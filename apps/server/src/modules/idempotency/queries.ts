import { REQUEST_KEY_DAYS, type Settled } from '@poultry-market/domain';
import { and, eq, lt, sql } from 'drizzle-orm';
import { ago, deleteSome } from '../../db/fragments';
import { idempotencyKeys as keys, offers } from '../../db/schema';
import { command, db, row, type Slots } from '../../db/statement';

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

/** The fingerprint of a key that was given up. No request has it, since a digest is longer. */
export const ABANDONED = 'abandoned';

/** Waits for a transaction that is inserting the same key, and does nothing if that one commits. */
export const abandonKey = command((v: Slots<Key>) =>
  db
    .insert(keys)
    .values({ userId: v.userId, key: v.key, fingerprint: ABANDONED, resourceId: v.userId })
    .onConflictDoNothing(),
);

const kind = sql<Settled['kind']>`case when ${keys.resourceId} = ${keys.userId} then 'account'
  when ${offers.id} is not null then 'offer' else 'order' end`;

export const findKey = row((v: Slots<Key>) =>
  db
    .select({ fingerprint: keys.fingerprint, resourceId: keys.resourceId, kind })
    .from(keys)
    .leftJoin(offers, eq(offers.id, keys.resourceId))
    .where(and(eq(keys.userId, v.userId), eq(keys.key, v.key))),
);

export const deleteKeysOf = command((v: Slots<{ userId: string }>) =>
  db.delete(keys).where(eq(keys.userId, v.userId)),
);

export const deleteOldKeys = command((v: Slots<{ most: number }>) =>
  deleteSome(keys, lt(keys.createdAt, ago(`${REQUEST_KEY_DAYS} days`)), v.most),
);
