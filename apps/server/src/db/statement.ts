// Drizzle writes each statement once; every connection then prepares it under a name and reuses its plan.
import { createHash } from 'node:crypto';
import {
  Column,
  type DriverValueDecoder,
  fillPlaceholders,
  is,
  SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { PgDialect } from 'drizzle-orm/pg-core';
import pg, { type CustomTypesConfig } from 'pg';
import type { Answer } from './batch';
import type { Runner } from './store';

/** Builds SQL. It has no connection. */
export const db = drizzle.mock();

/** Stand-ins, while a statement is written, for the values that it will be run with. */
export type Slots<Values> = { readonly [Name in keyof Values]-?: SQL<Values[Name]> };
export type Statement<Values, Result> = (on: Runner, values: Values) => Promise<Result>;

export interface Selection<Row> extends SQLWrapper {
  readonly _: { readonly config: { readonly fields: object }; readonly result: Row[] };
}

const { DATE, TIMESTAMPTZ } = pg.types.builtins;

/** Dates stay text, which no time zone shifts, and instants keep their microseconds. */
const types: CustomTypesConfig = {
  getTypeParser: (type) => (type === DATE || type === TIMESTAMPTZ ? String : pg.types.getTypeParser(type)),
};

function slots<Values>(): Slots<Values> {
  return new Proxy({} as Slots<Values>, { get: (_, name: string) => sql`${sql.placeholder(name)}` });
}

function prepare<Values extends object>(query: SQLWrapper): Statement<Values, Answer> {
  // Constants go into the text, where the planner can match them to a partial index or a small limit.
  const { sql: text, params } = new PgDialect().sqlToQuery(query.getSQL().inlineParams());
  const name = createHash('sha256').update(text).digest('base64url').slice(0, 12);
  return (on, values) =>
    on.run({
      name,
      text,
      types,
      rowMode: 'array',
      values: fillPlaceholders(params, values as Record<string, unknown>),
    });
}

type Decoder = DriverValueDecoder<unknown, unknown>;

function decoderOf(name: string, field: unknown): Decoder {
  if (is(field, Column)) return field;
  if (is(field, SQL.Aliased)) return decoderOf(name, field.sql);
  // What `mapWith` has set. Drizzle's types leave it out.
  if (is(field, SQL)) return (field as SQL & { decoder: Decoder }).decoder;
  throw new Error(`The field "${name}" is nested. Select a flat list of columns and SQL expressions.`);
}

/** Drizzle's own costs more than the query. This is compiled to one object literal, which V8 fills fastest. */
function rowMapper<Row>(fields: object): (cells: unknown[]) => Row {
  const decoders = Object.entries(fields).map(([name, field]) => decoderOf(name, field));
  const members = Object.keys(fields).map(
    (name, at) =>
      `${JSON.stringify(name)}: cells[${at}] === null ? null : decoders[${at}].mapFromDriverValue(cells[${at}])`,
  );
  return new Function('decoders', `return (cells) => ({ ${members.join()} })`)(decoders) as (
    cells: unknown[],
  ) => Row;
}

/** A SELECT with a flat list of fields. */
export function rows<Values extends object, Row>(
  build: (values: Slots<Values>) => Selection<Row>,
): Statement<Values, Row[]> {
  const query = build(slots());
  const toRow = rowMapper<Row>(query._.config.fields);
  const run = prepare<Values>(query);
  return (on, values) => run(on, values).then((result) => result.rows.map(toRow));
}

export function row<Values extends object, Row>(
  build: (values: Slots<Values>) => Selection<Row>,
): Statement<Values, Row | undefined> {
  const run = rows(build);
  return (on, values) => run(on, values).then(([first]) => first);
}

/** For a SELECT that cannot come back empty: an aggregate, or a row that the transaction holds. */
export function present<Row>(found: Row | undefined): Row {
  if (found === undefined) throw new Error('A row that must exist is missing');
  return found;
}

/** A write. Answers with the number of rows that it touched. */
export function command<Values extends object>(
  build: (values: Slots<Values>) => SQLWrapper,
): Statement<Values, number> {
  const run = prepare<Values>(build(slots()));
  return (on, values) => run(on, values).then((result) => result.rowCount ?? 0);
}

/** A family of statements whose text depends on a few choices. Each is written when first needed. */
export function variants<Choices extends object, Built>(
  build: (choices: Choices) => Built,
): (choices: Choices) => Built {
  const built = new Map<string, Built>();
  return (choices) => {
    const key = JSON.stringify(choices);
    const statement = built.get(key) ?? build(choices);
    built.set(key, statement);
    return statement;
  };
}
