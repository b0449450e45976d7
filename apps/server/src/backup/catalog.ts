import type { ClientBase, Pool } from 'pg';

/** Asked of the database itself, so that a new table is never left out. */
export async function tableNames(client: ClientBase | Pool): Promise<string[]> {
  const { rows } = await client.query<{ tablename: string }>(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename",
  );
  return rows.map((row) => row.tablename);
}

export async function inTransaction<T>(
  pool: Pool,
  mode: string,
  work: (client: ClientBase) => Promise<T>,
): Promise<T> {
  const client = await pool.connect();
  try {
    await client.query(`BEGIN ${mode}; SET LOCAL datestyle = 'ISO'; SET LOCAL timezone = 'UTC'`);
    const result = await work(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    client.release(true);
    throw error;
  }
}
