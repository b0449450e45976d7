import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { command, type Slots } from '../../db/statement';
import type { OrderParties } from '../context';

/** Carries "order <order> <buyer> <farmer>" and "ended <session> <user>" to every server. */
export const CHANNEL = 'market_events';

export function sessionEndedSignal(sessionId: SQLWrapper, userId: SQLWrapper): SQL {
  return sql`pg_notify(${CHANNEL}, concat_ws(' ', 'ended', ${sessionId}, ${userId}))`;
}

export function orderSignal({ id, buyerId, farmerId }: OrderParties): string {
  return `order ${id} ${buyerId} ${farmerId}`;
}

export const sendSignals = command(
  (v: Slots<{ signals: string[] }>) =>
    sql`select count(pg_notify(${CHANNEL}, signal)) from unnest(${v.signals}::text[]) signal`,
);
