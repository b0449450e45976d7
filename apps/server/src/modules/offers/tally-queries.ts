// Counted afresh from an index at each read, so there is no stored counter to drift or to lock.
import type { Role } from '@poultry-market/domain';
import { and, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { COUNT, PARTY, scalar } from '../../db/fragments';
import { orders } from '../../db/schema';
import { db } from '../../db/statement';

const other = alias(orders, 'other');

function over<Value>(value: SQL<Value>, ...conditions: SQL[]): SQL<Value> {
  return scalar(
    db
      .select({ value })
      .from(other)
      .where(and(...conditions)),
  );
}

const isPending = eq(other.status, 'pending');

export function pendingOrdersOn(offerId: SQLWrapper): SQL<number> {
  return over(COUNT, eq(other.offerId, offerId), isPending);
}

export function pendingKgOn(offerId: SQLWrapper): SQL<number> {
  return over(
    sql<number>`coalesce(sum(${other.requestedKg}), 0)::float8`,
    eq(other.offerId, offerId),
    isPending,
  );
}

export function pendingOrderOf(buyerId: SQLWrapper, offerId: SQLWrapper): SQL<string | null> {
  return over(
    sql<string | null>`${other.id}`,
    eq(other.offerId, offerId),
    eq(other.buyerId, buyerId),
    isPending,
  );
}

export function hasOrdered(buyerId: SQLWrapper, offerId: SQLWrapper): SQL {
  return sql`${over(COUNT, eq(other.offerId, offerId), eq(other.buyerId, buyerId))} > 0`;
}

export function awaitsLoad(buyerId: SQLWrapper, offerId: SQLWrapper): SQL {
  return sql`${over(COUNT, eq(other.offerId, offerId), eq(other.buyerId, buyerId), eq(other.status, 'accepted'))} > 0`;
}

/** Birds that were not collected are no deal. */
export function completedDealsOf(role: Role, userId: SQLWrapper): SQL<number> {
  return over(
    COUNT,
    eq(other[PARTY[role]], userId),
    eq(other.status, 'completed'),
    sql`${other.loadedKg} is distinct from 0`,
  );
}
