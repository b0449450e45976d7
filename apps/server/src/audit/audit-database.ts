import type { ClientBase } from 'pg';
import type { Database } from '../db/database';
import { inTransaction, SNAPSHOT } from '../db/transaction';
import type { Progress } from '../progress';
import { type Check, CHECKS } from './checks';

export interface Violation {
  /** A short name, such as "stock". */
  readonly rule: string;
  /** Names the rows by their ids, never by anything personal. */
  readonly message: string;
}

/** The rest are only counted, so that a wholly damaged database cannot exhaust memory. */
export const NAMED_PER_CHECK = 100;

async function violationsOf(client: ClientBase, { rule, query }: Check): Promise<Violation[]> {
  const { rows } = await client.query<{ message: string; found: number }>(
    `select message, (count(*) over ())::int as found from (${query}) breaches limit ${NAMED_PER_CHECK}`,
  );
  const unnamed = (rows[0]?.found ?? 0) - rows.length;
  const messages = rows.map(({ message }) => message);
  if (unnamed > 0) messages.push(`And ${unnamed} more like these`);
  return messages.map((message) => ({ rule, message }));
}

/** Checks a whole database against the marketplace's rules. It reads one snapshot, so trading may go on meanwhile. */
export function auditDatabase(database: Pick<Database, 'pool'>, progress?: Progress): Promise<Violation[]> {
  return inTransaction(database.pool, SNAPSHOT, async (client) => {
    const violations: Violation[] = [];
    for (const [done, check] of CHECKS.entries()) {
      await progress?.(done, CHECKS.length);
      violations.push(...(await violationsOf(client, check)));
    }
    return violations;
  });
}
