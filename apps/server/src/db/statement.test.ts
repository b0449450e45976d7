import { eq, type SQL, sql } from 'drizzle-orm';
import { alias, bigint, integer, pgTable } from 'drizzle-orm/pg-core';
import { afterAll, beforeAll, expect, it } from 'vitest';
import type { Database } from './database';
import { openMemoryDatabase } from './embedded';
import { db, rows } from './statement';
import { createStore } from './store';

const crates = pgTable('crates', { id: integer('id'), birds: bigint('birds', { mode: 'number' }) });
const twin = alias(crates, 'twin');

let database: Database;
beforeAll(async () => {
  database = await openMemoryDatabase();
  await database.pool.query('create table crates (id, birds) as values (1, 12::bigint), (2, null)');
});
afterAll(() => database.close());

it('decodes each value as its column or its mapWith says, and leaves null alone', async () => {
  const legs = (): SQL<number> => sql`${crates.birds} * 2`.mapWith(Number);
  const inner = db
    .select({ id: crates.id, birds: crates.birds, legs: legs().as('legs') })
    .from(crates)
    .as('inner');
  const expected = [
    { id: 1, birds: 12, legs: 24 },
    { id: 2, birds: null, legs: null },
  ];
  const direct = rows(() => db.select({ id: crates.id, birds: crates.birds, legs: legs() }).from(crates));
  const throughSubquery = rows(() => db.select().from(inner));
  expect(await direct(createStore(database.pool), {})).toEqual(expected);
  expect(await throughSubquery(createStore(database.pool), {})).toEqual(expected);
});

it.each([
  ['an object', () => db.select({ crate: { id: crates.id, birds: crates.birds } }).from(crates)],
  ['a table', () => db.select({ crate: crates }).from(crates)],
  ['the tables of a join', () => db.select().from(crates).innerJoin(twin, eq(twin.id, crates.id))],
])('refuses to build a select that nests %s', (_, build) => {
  expect(() => rows<object, unknown>(build)).toThrow(/"crates?" is nested/);
});
