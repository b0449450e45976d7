import type { Pool } from 'pg';

/** What the server needs of PostgreSQL, whether embedded or on a server. */
export interface Database {
  readonly pool: Pool;
  /**
   * Hears NOTIFY on the channel until the database is closed, reconnecting by itself.
   * `onGap` is called when payloads may have been missed.
   */
  listen(channel: string, onPayload: (payload: string) => void, onGap: () => void): Promise<void>;
  close(): Promise<void>;
}
