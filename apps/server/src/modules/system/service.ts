import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { command } from '../../db/statement';
import type { Runner } from '../../db/store';
import { deleteOldAttempts, deleteOldChecks } from '../accounts/attempt-queries';
import { deleteDeadSessions } from '../accounts/session-queries';
import { batched } from '../batched';
import { deleteOldKeys } from '../idempotency/queries';
import { deleteOldMarks } from '../marks/queries';
import { deleteOldNotifications } from '../notifications/queries';

const ping = command(() => sql`select 1`);

/** No rate limit guards it, so however many ask at once, they take one connection between them. */
export function createHealthCheck(store: Runner): () => Promise<unknown> {
  return batched<void, unknown>(nextTurn, () => ping(store, {}));
}

const ROWS_AT_A_TIME = 5000;
const EXPIRING = [
  deleteDeadSessions,
  deleteOldKeys,
  deleteOldAttempts,
  deleteOldChecks,
  deleteOldMarks,
  deleteOldNotifications,
];

export async function clearExpired(store: Runner): Promise<void> {
  for (const deleteSome of EXPIRING) {
    let deleted = ROWS_AT_A_TIME;
    while (deleted === ROWS_AT_A_TIME) deleted = await deleteSome(store, { most: ROWS_AT_A_TIME });
  }
}
