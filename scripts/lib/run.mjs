import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const SIGNALS = /** @type {const} */ (['SIGINT', 'SIGTERM', 'SIGHUP']);
const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** @type {(...parts: string[]) => string} */
export const inRoot = (...parts) => path.join(ROOT, ...parts);

/** @type {(name: string) => string} The path of a development tool that npm installed. */
export const tool = (name) => inRoot('node_modules/.bin', name);

/** @type {(message: string) => void} Progress goes to stderr, since stdout belongs to the server or to `npm pack`. */
export const say = (message) => console.error(`» ${message}`);

/**
 * Runs a program to its end, and throws if it fails. A signal to this process is passed on to it,
 * and then ends this process too.
 * @param {string} command
 * @param {string[]} args
 * @param {import('node:child_process').SpawnOptions} [options]
 * @returns {Promise<void>}
 */
export async function run(command, args, options = {}) {
  const child = spawn(command, args, { cwd: ROOT, stdio: ['ignore', 2, 2], ...options });
  /** @type {NodeJS.Signals | undefined} */
  let received;
  /** @type {(signal: NodeJS.Signals) => void} */
  const forward = (signal) => {
    if (!received) child.kill((received = signal));
  };
  for (const signal of SIGNALS) process.on(signal, forward);
  const [code] = await once(child, 'exit').finally(() => {
    for (const signal of SIGNALS) process.off(signal, forward);
  });
  // Nothing goes on from here: the signal ends this process once its last child has ended.
  if (received) await new Promise(() => process.kill(process.pid, received));
  if (code !== 0) throw new Error(`${path.basename(command)} ${args.join(' ')} failed`);
}

/** @type {(error: unknown) => never} The failed program has already printed the details. */
export const fail = (error) => {
  say(error instanceof Error ? error.message : String(error));
  process.exit(1);
};
