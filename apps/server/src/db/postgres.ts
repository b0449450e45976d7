import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { OperatorError } from '../operator-error';
import type { Database } from './database';

/** More would only take turns on the database's cores. */
const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 5000;
const RECONNECT_MS = 100;
const PING_MS = 10_000;

/** A lost connection also fails its queries, and is dealt with there. Unheard, the event would end the process. */
function ignore(): void {}

async function openListener(
  url: string,
  channel: string,
  onPayload: (payload: string) => void,
): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: CONNECT_TIMEOUT_MS,
  });
  client.on('error', ignore).on('notification', ({ payload = '' }) => onPayload(payload));
  try {
    await client.connect();
    await client.query(`listen ${pg.escapeIdentifier(channel)}`);
  } catch (error) {
    await client.end();
    throw error;
  }
  // A connection that only listens would never learn that the network has dropped it.
  const ping = setInterval(() => void client.query('select 1').catch(() => client.end()), PING_MS);
  return client.once('end', () => clearInterval(ping));
}

/** Fails at once when the server cannot be reached. Later outages heal by themselves. */
export async function openPostgres(url: string): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: url,
    max: POOL_SIZE,
    pipeline: true,
    keepAlive: true,
    // The system's own delay is about two hours.
    keepAliveInitialDelayMillis: PING_MS,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // A connection holds its prepared statements, so it is worth keeping through a lull.
    idleTimeoutMillis: 600_000,
    // Frees the locks of a server that vanished in mid-transaction.
    idle_in_transaction_session_timeout: 60_000,
  });
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  const { rows } = await pool.query<{ server_encoding: string }>('show server_encoding');
  const encoding = rows[0]?.server_encoding;
  if (encoding !== 'UTF8') {
    await pool.end();
    throw new OperatorError(
      `The PostgreSQL database is in ${encoding}, and Arabic needs UTF8. Make one with: createdb --encoding UTF8 --template template0`,
    );
  }

  const listeners = new Set<pg.Client>();
  let closed = false;

  async function listen(
    channel: string,
    onPayload: (payload: string) => void,
    onGap: () => void,
  ): Promise<void> {
    const client = await openListener(url, channel, onPayload);
    if (closed) return client.end();
    listeners.add(client);
    client.once('end', async () => {
      listeners.delete(client);
      while (!closed) {
        try {
          await listen(channel, onPayload, onGap);
          return onGap();
        } catch {
          await sleep(RECONNECT_MS);
        }
      }
    });
  }

  return {
    pool,
    listen,
    async close(): Promise<void> {
      closed = true;
      await Promise.all([pool.end(), ...[...listeners].map((client) => client.end())]);
    },
  };
}
