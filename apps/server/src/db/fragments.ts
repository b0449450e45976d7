// Pieces of SQL that several modules share.
import { DEFAULT_PAGE_SIZE, LIMITS, type Role } from '@poultry-market/domain';
import { and, desc, eq, getTableColumns, type SQL, sql, type SQLWrapper, type Subquery } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { blocks, NOW, type offers, type orders, users } from './schema';
import { db, type Slots } from './statement';

export interface OfUser {
  userId: string;
}

export const COUNT = sql<number>`count(*)::int`;

/** The column of an order that names the user in each role. */
export const PARTY = { farmer: 'farmerId', wholesaler: 'buyerId' } as const satisfies Record<Role, string>;
export const OTHER_PARTY = { farmer: PARTY.wholesaler, wholesaler: PARTY.farmer } as const;

/** Hides a condition from the planner, which must then take the index of another. */
export function unindexed(condition: SQL): SQL {
  return sql`(${condition}) is true`;
}

export function isAmong(value: SQLWrapper, list: SQL<readonly string[]>): SQL {
  return sql`${value} = any(${list})`;
}

/** A subquery, since a join costs more to set up than the few rows that it would save. */
export function isNotDeleted(userId: SQLWrapper): SQL {
  return sql`(select ${users.deletedAt} is null from ${users} where ${users.id} = ${userId})`;
}

export function ago(interval: string): SQL {
  return sql`${NOW} - ${interval}::interval`;
}

/**
 * Stamped by a clock that has since been set back, so it must keep nobody waiting.
 * The margin is for a statement that began before the one whose row it reads.
 */
export function isMisdated(time: SQLWrapper): SQL {
  return sql`(${time} > ${NOW} + interval '1 minute')`;
}

export function isInLast(interval: string, time: SQLWrapper): SQL {
  return sql`(${time} > ${ago(interval)} and not ${isMisdated(time)})`;
}

/** The seconds until `time` is as old as `interval`. */
export function secondsLeftOf(interval: string, time: SQLWrapper): SQL<number> {
  return sql<number>`ceil(extract(epoch from ${time} - (${ago(interval)})))::int`;
}

/** By either of them. */
export function isBlocked(buyerId: SQLWrapper, farmerId: SQLWrapper): SQL<boolean> {
  const between = and(eq(blocks.buyerId, buyerId), eq(blocks.farmerId, farmerId));
  return sql<boolean>`exists (select from ${blocks} where ${between})`;
}

/** A subquery that yields one value. */
export function scalar<Value>(subquery: SQLWrapper): SQL<Value> {
  return sql<Value>`(${subquery.getSQL()})`;
}

/** Inserts one row for each of `from`. Drizzle's own insert-select wants every column, in the table's order. */
export function insertEach<Table extends PgTable>(
  table: Table,
  values: { [Field in keyof Table['$inferInsert']]: SQLWrapper | string },
  from: SQLWrapper,
): SQL {
  const given = Object.entries(getTableColumns(table)).filter(([field]) => field in values);
  const names = given.map(([, column]) => sql.identifier(column.name));
  const cells = given.map(([field]) => sql`${Reflect.get(values, field)}`);
  return sql`insert into ${table} ${names} select ${sql.join(cells, sql`, `)} from ${from}`;
}

/** Deletes a bounded number of rows and passes over locked ones, so it never waits and cannot deadlock. */
export function deleteSome(table: PgTable, where: SQL, most: SQLWrapper | number): SQL {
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

/** The ids of the latest rows by `time` in any of the statuses: a short index scan for each, however long the history. */
export function newestInStatuses(
  table: typeof offers | typeof orders,
  belongs: SQL | undefined,
  page: Slots<StatusPage>,
  size: number,
  time: SQLWrapper = table.createdAt,
): Subquery & { id: PgColumn } {
  const place = { createdAt: time, id: table.id };
  const newest = db
    .select({ id: table.id, createdAt: sql`${time}`.as('listed_at') })
    .from(table)
    .where(and(belongs, eq(table.status, sql`wanted.status`), isOlder(place, page)))
    .orderBy(...newestFirst(place))
    .limit(size)
    .as('newest');
  return db
    .select({ id: newest.id })
    .from(sql`unnest(${page.statuses}::text[]) wanted(status)`)
    .crossJoinLateral(newest)
    .orderBy(...newestFirst(newest))
    .limit(size)
    .as('page');
}
