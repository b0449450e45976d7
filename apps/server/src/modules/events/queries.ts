import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { command, type Slots } from '../../db/statement';
import type { Mark } from '../context';

/** Carries "order <order> <buyer> <farmer>", "changed - <user>" and "ended <session> <user>" to every server. */
export const CHANNEL = 'market_events';

export function sessionEndedSignal(sessionId: SQLWrapper, userId: SQLWrapper): SQL {
  return sql`pg_notify(${CHANNEL}, concat_ws(' ', 'ended', ${sessionId}, ${userId}))`;
}

/** One for each order, and one for each user who has news and no order to hear of. */
export function signalsOf(marks: readonly Mark[]): string[] {
  const ofOrders = new Map<string, string>();
  const untold = new Set(marks.map(({ userId }) => userId));
  for (const { subjectId, userId } of marks.filter(({ kind }) => kind === 'order')) {
    ofOrders.set(subjectId, `${ofOrders.get(subjectId) ?? `order ${subjectId}`} ${userId}`);
    untold.delete(userId);
  }
  return [...ofOrders.values(), ...[...untold].map((userId) => `changed - ${userId}`)];
}

export const sendSignals = command(
  (v: Slots<{ signals: string[] }>) =>
    sql`select count(pg_notify(${CHANNEL}, signal)) from unnest(${v.signals}::text[]) signal`,
);
