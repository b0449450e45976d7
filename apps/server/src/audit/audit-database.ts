import type { PoolClient } from 'pg';
import type { Database } from '../db/database';
import { type Check, CHECKS } from './checks';

export interface Violation {
  /** A short name, such as "stock". */
  readonly rule: string;
  /** Names the rows by their ids, never by anything personal. */
  readonly message: string;
}

/** The rest are only counted, so that a wholly damaged database cannot exhaust memory. */
export const NAMED_PER_CHECK = 100;

async function violationsOf(client: PoolClient, { rule, query }: Check): Promise<Violation[]> {
  const { rows } = await client.query<{ message: string; found: number }>(
    `select message, (count(*) over ())::int as found from (${query}) breaches limit ${NAMED_PER_CHECK}`,
  );
  const unnamed = (rows[0]?.found ?? 0) - rows.length;
  const messages = rows.map(({ message }) => message);
  if (unnamed > 0) messages.push(`And ${unnamed} more like these`);
  return messages.map((message) => ({ rule, message }));
}

/** Checks a whole database against the marketplace's rules. It reads one snapshot, so trading may go on meanwhile. */
export async function auditDatabase(database: Pick<Database, 'pool'>): Promise<Violation[]> {
  const client = await database.pool.connect();
  try {
    await client.query('begin isolation level repeatable read, read only');
    const violations: Violation[] = [];
    for (const check of CHECKS) violations.push(...(await violationsOf(client, check)));
    await client.query('commit');
    client.release();
    return violations;
  } catch (error) {
    client.release(true);
    throw error;
  }
}
