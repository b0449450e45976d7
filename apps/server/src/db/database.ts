import type { Pool } from 'pg';

/** What the server needs of PostgreSQL, whether embedded or on a server. */
export interface Database {
  readonly pool: Pool;
  /**
   * Hears NOTIFY on the channel until the database is closed, reconnecting by itself.
   * `onGap` is called when payloads may have been missed.
   */
  listen(channel: string, onPayload: (payload: string) => void, onGap: () => void): Promise<void>;
  /** Where the files are this process's own: throws while they cannot grow. */
  checkRoom?(): Promise<void>;
  /** Where the pool is a running market's only connection: gives a long read a copy to itself. */
  readCopy?<T>(read: (copy: Database) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}
