// A lock that needs no dependency and dies with its holder. Each contender listens on a socket of its
// own, then tries the others': it holds the lock if none answers, and otherwise steps back and retries.
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, readdirSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

/** @type {(socketPath: string) => Promise<boolean>} */
const answers = (socketPath) =>
  new Promise((resolve) => {
    const socket = connect(socketPath, () => {
      socket.destroy();
      resolve(true);
    });
    // EAGAIN is a full backlog: a holder too busy to accept.
    socket.on('error', (error) => resolve('code' in error && error.code === 'EAGAIN'));
  });

/**
 * @param {string} folder
 * @param {() => Promise<void>} work
 * @param {() => void} onWait Called once, if the lock is held.
 * @returns {Promise<void>}
 */
export async function withLock(folder, work, onWait) {
  mkdirSync(folder, { recursive: true });
  // Relative, because the path of a socket may not pass about 100 bytes.
  const near = path.relative('.', folder);
  const own = randomBytes(6).toString('hex');
  for (let attempt = 0; ; attempt++) {
    const server = createServer((socket) => socket.destroy()).listen(path.join(near, own));
    await once(server, 'listening');
    try {
      const rivals = readdirSync(folder).filter((name) => name !== own);
      const alive = await Promise.all(rivals.map((name) => answers(path.join(near, name))));
      if (!alive.includes(true)) return await work();
    } finally {
      await once(server.close(), 'close');
    }
    if (attempt === 0) onWait();
    await sleep(100 + Math.random() * 400);
  }
}
