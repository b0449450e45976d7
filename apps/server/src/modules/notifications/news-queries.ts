import { and, eq, lte } from 'drizzle-orm';
import { sessions } from '../../db/schema';
import { db, row, type Slots } from '../../db/statement';
import type { RefreshClaims } from '../accounts/tokens';

/** Finds nothing once a later refresh token has been presented. */
export const findSessionOfToken = row((v: Slots<RefreshClaims>) =>
  db
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(eq(sessions.id, v.sid), lte(sessions.generation, v.generation))),
);
