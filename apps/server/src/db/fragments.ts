// Pieces of SQL that several modules share.
import { DEFAULT_PAGE_SIZE, LIMITS } from '@poultry-market/domain';
import { and, desc, eq, type SQL, sql, type SQLWrapper, type Subquery } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { NOW, type offers, type orders } from './schema';
import { db, type Slots } from './statement';

export const COUNT = sql<number>`count(*)::int`;

export function ago(interval: string): SQL {
  return sql`${NOW} - ${interval}::interval`;
}

/** A subquery that yields one value. */
export function scalar<Value>(subquery: SQLWrapper): SQL<Value> {
  return sql<Value>`(${subquery.getSQL()})`;
}

/** Deletes a bounded number of rows and passes over locked ones, so it never waits and cannot deadlock. */
export function deleteSome(table: PgTable, where: SQL, most: SQLWrapper): SQL {
  return sql`delete from ${table} where ctid = any(array(
    select ctid from ${table} where ${where} limit ${most} for update skip locked))`;
}

/** A row's place in a list that runs newest first. */
export interface Position {
  readonly createdAt: string;
  readonly id: string;
}

export function isOlder(row: Record<keyof Position, SQLWrapper>, than: Slots<Position>): SQL {
  return sql`(${row.createdAt}, ${row.id}) < (${than.createdAt}, ${than.id})`;
}

export function newestFirst(row: Record<keyof Position, SQLWrapper>): SQL[] {
  return [desc(row.createdAt), desc(row.id)];
}

const FETCH_STEPS = [LIMITS.pageSize.min, DEFAULT_PAGE_SIZE, LIMITS.pageSize.max / 2];

/**
 * How many rows to fetch for a page: at least one more, to learn whether another page follows.
 * A plan is only good for a limit that it knows, so sizes come in a few steps, each its own statement.
 */
export function fetchSize(limit: number): number {
  return (FETCH_STEPS.find((step) => limit <= step) ?? LIMITS.pageSize.max) + 1;
}

export interface StatusPage extends Position {
  readonly statuses: readonly string[];
}

/** The ids of the newest rows in any of the statuses: a short index scan for each, however long the history. */
export function newestInStatuses(
  table: typeof offers | typeof orders,
  belongs: SQL | undefined,
  page: Slots<StatusPage>,
  size: number,
): Subquery & { id: PgColumn } {
  const newest = db
    .select({ id: table.id, createdAt: table.createdAt })
    .from(table)
    .where(and(belongs, eq(table.status, sql`wanted.status`), isOlder(table, page)))
    .orderBy(...newestFirst(table))
    .limit(size)
    .as('newest');
  return db
    .select({ id: newest.id })
    .from(sql`unnest(${page.statuses}::${sql.identifier(table.status.getSQLType())}[]) wanted(status)`)
    .crossJoinLateral(newest)
    .orderBy(...newestFirst(newest))
    .limit(size)
    .as('page');
}
