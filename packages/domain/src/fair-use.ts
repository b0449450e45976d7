// How much of the market one account may take up.
import type { Refusal } from './errors';
import type { LimitKind } from './vocabulary';

/** The operator's settings. 0 lifts one. */
export type MarketLimits = Readonly<Record<Exclude<LimitKind, 'reportsPerDay'>, number>>;

export const DEFAULT_MARKET_LIMITS: MarketLimits = { openOffers: 30, pendingOrders: 30, ordersPerHour: 60 };
export const NO_MARKET_LIMITS: MarketLimits = { openOffers: 0, pendingOrders: 0, ordersPerHour: 0 };
export const REPORTS_PER_DAY = 20;

export const LIMIT_TEMPLATES = {
  openOffers: 'You can have {{max}} active or paused offers. Close one, then post this one.',
  pendingOrders: 'You can have {{max}} orders under review. Cancel one, or wait for an answer.',
  ordersPerHour: 'You can place {{max}} orders in an hour. Wait, then order again.',
  reportsPerDay: 'You can send {{max}} reports in a day. Send this one tomorrow.',
} as const satisfies Record<LimitKind, string>;

export function refusalIfFull(
  kind: 'openOffers' | 'pendingOrders',
  held: number,
  limits: MarketLimits,
): Refusal | undefined {
  const max = limits[kind];
  return max > 0 && held >= max ? { ok: false, code: 'too_many_open', limit: { kind, max } } : undefined;
}

/** `countFor` holds, for each recent order or report, the seconds for which it will still count. */
export function refusalIfTooFast(
  kind: 'ordersPerHour' | 'reportsPerDay',
  countFor: readonly number[],
  max: number,
): Refusal | undefined {
  if (max === 0 || countFor.length < max) return undefined;
  const retryAfterSeconds = [...countFor].sort((a, b) => b - a)[max - 1];
  return { ok: false, code: 'rate_limited', limit: { kind, max }, retryAfterSeconds };
}
