import type { ClientBase, Pool } from 'pg';

/** Asked of the database itself, so that a new table is never left out. */
export async function tableNames(client: ClientBase | Pool): Promise<string[]> {
  const { rows } = await client.query<{ tablename: string }>(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename",
  );
  return rows.map((row) => row.tablename);
}
