import type { ClientBase, Pool } from 'pg';

/** Sees the database as it was at one instant, whatever is committed meanwhile. */
export const SNAPSHOT = 'ISOLATION LEVEL REPEATABLE READ READ ONLY';
/** What is read after taking a lock includes the work of whoever held it. */
export const READ_COMMITTED = 'ISOLATION LEVEL READ COMMITTED';

/** For work on the database as a whole. Requests go through the store. */
export async function inTransaction<T>(
  pool: Pool,
  mode: typeof SNAPSHOT | typeof READ_COMMITTED,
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
