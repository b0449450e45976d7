// The running server's side of the sockets. `guest.ts` is the command's.
import { once } from 'node:events';
import { mkdir, rm } from 'node:fs/promises';
import { createServer, type Socket } from 'node:net';
import { createInterface } from 'node:readline';

import { reasonOf } from '../../operator-error';
import { type CopyReply, reachSockets, socketsFolder } from './sockets';

export type CopyTo = (copy: string, signal: AbortSignal) => Promise<void>;
type Attend = (socket: Socket) => Promise<void>;

async function answerWithCopy(socket: Socket, copyTo: CopyTo): Promise<void> {
  const left = new AbortController();
  socket.once('close', () => left.abort());
  const lines = createInterface(socket);
  const [line] = (await once(lines, 'line', left).finally(() => lines.close())) as [string];
  // A paused socket would not tell that the command has left.
  socket.resume();
  const reply = await copyTo(JSON.parse(line) as string, left.signal).then<CopyReply, CopyReply>(
    () => ({}),
    (error: unknown) => ({ failure: reasonOf(error) }),
  );
  socket.end(JSON.stringify(reply));
}

/** Returns the function that stops listening, cuts every caller off, and waits until their work is undone. */
async function listen(address: string, attend: Attend): Promise<() => Promise<void>> {
  const callers = new Map<Socket, Promise<unknown>>();
  const server = createServer((socket) => {
    // The command is the one to report a broken connection.
    const cut = (): Socket => socket.destroy();
    const closed = new Promise((resolve) => socket.on('error', cut).once('close', resolve));
    const done = Promise.all([attend(socket).catch(cut), closed]).then(() => callers.delete(socket));
    callers.set(socket, done);
  });
  await once(server.listen(address), 'listening');
  return async () => {
    server.close();
    for (const socket of callers.keys()) socket.destroy();
    await Promise.all(callers.values());
  };
}

/** The caller holds the data folder's lock. Returns the function that stops hosting. */
export async function hostCommands(
  dataDir: string,
  runSql: Attend,
  copyTo: CopyTo,
): Promise<() => Promise<void>> {
  const folder = socketsFolder(dataDir);
  // Made anew, so that only its owner can enter whatever the data folder allows.
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder, { mode: 0o700 });
  const { sql, copy, release } = reachSockets(dataDir);
  const stops = await Promise.all([
    listen(sql, runSql),
    listen(copy, (socket) => answerWithCopy(socket, copyTo)),
  ]).finally(release);
  return async () => {
    await Promise.all(stops.map((stop) => stop()));
    await rm(folder, { recursive: true, force: true });
  };
}
