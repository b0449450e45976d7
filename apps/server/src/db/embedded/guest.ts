// A command's side of the sockets. `host.ts` is the running server's.
import { once } from 'node:events';
import { connect, Socket } from 'node:net';
import { json } from 'node:stream/consumers';

import pg from 'pg';

import { OperatorError } from '../../operator-error';
import type { Database } from '../database';
import { DatabaseUnavailableError } from '../store';
import { readCopyAt, withPlaceForCopy } from './copies';
import { type CopyReply, reachSockets } from './sockets';

/** A lost connection also fails its queries, and is dealt with there. */
function ignore(): void {}

async function isListening(address: string): Promise<boolean> {
  const socket = connect(address);
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

/** pg would look for a socket that is named after a port. */
function socketTo(address: string): Socket {
  const socket = new Socket();
  const dial = socket.connect.bind(socket);
  return Object.assign(socket, { connect: () => dial(address) });
}

/** The session is the server's, which prepares the same statements under the same names. */
function leaveStatementsUnnamed(client: pg.PoolClient): void {
  client.query = new Proxy(client.query, {
    apply: (query, self, [config, ...rest]: [string | pg.QueryConfig, ...unknown[]]): unknown =>
      Reflect.apply(query, self, [typeof config === 'string' ? config : { ...config, name: '' }, ...rest]),
  });
}

async function askForCopy(address: string, copy: string): Promise<void> {
  const socket = connect(address);
  socket.write(`${JSON.stringify(copy)}\n`);
  const { failure } = (await json(socket).catch((error: unknown) => {
    throw new DatabaseUnavailableError(error);
  })) as CopyReply;
  if (failure !== undefined) throw new OperatorError(failure);
}

/** The database of the server that is running on `dataDir`, if one is. */
export async function joinServer(dataDir: string): Promise<Database | undefined> {
  const sockets = reachSockets(dataDir);
  if (!(await isListening(sockets.sql))) {
    sockets.release();
    return undefined;
  }
  const pool = new pg.Pool({ stream: () => socketTo(sockets.sql), max: 1, pipeline: true, ssl: false });
  pool.on('error', ignore).on('connect', (client) => leaveStatementsUnnamed(client.on('error', ignore)));
  return {
    pool,
    listen: () => Promise.reject(new Error('Only the running server hears notifications')),
    readCopy: (read) =>
      withPlaceForCopy(dataDir, async (copy) => {
        await askForCopy(sockets.copy, copy);
        return readCopyAt(copy, read);
      }),
    close: () => pool.end().finally(sockets.release),
  };
}
