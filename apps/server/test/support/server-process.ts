import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { waitForOutput } from './processes';

type Env = Record<string, string | undefined>;

const inRepository = (file: string) => fileURLToPath(new URL(`../../../../${file}`, import.meta.url));
/** A test's process ends before optimising the embedded database has paid off. A benchmark's does not. */
const V8_FLAGS = process.env.VITEST ? ['--liftoff-only'] : [];
let built: Promise<unknown> | undefined;

/** A new folder that goes away with the test run. */
export const tempDir = () => mkdtempSync(path.join(process.env.TEST_SCRATCH_DIR ?? tmpdir(), 'data-'));

/** Starts the shipped bundle, rebuilt if stale. It inherits none of the developer's own settings or data. */
export async function spawnCommand(args: string[], env: Env = {}, root = inRepository('')) {
  await (built ??= promisify(execFile)(process.execPath, [inRepository('scripts/build.mjs'), 'server']));
  const child = spawn(process.execPath, [...V8_FLAGS, path.join(root, 'apps/server/dist/main.js'), ...args], {
    env: { HOME: tempDir(), PORT: '0', ...env },
  });
  const printed = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (printed.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (printed.stderr += text));
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  const ended = once(child, 'close').then(([code]) => {
    process.off('exit', killChild);
    return { code: code as number | null, ...printed };
  });
  return { child, printed, ended };
}

/** Runs `poultry-market <args>` to its end: `{ code, stdout, stderr }`. */
export async function runCommand(args: string[], env: Env = {}) {
  return (await spawnCommand(args, env)).ended;
}

const NO_LIMITS = {
  RATE_LIMIT_PER_MINUTE: '10000000',
  OPEN_OFFERS_PER_FARMER: '0',
  PENDING_ORDERS_PER_BUYER: '0',
  ORDERS_PER_HOUR: '0',
};

/**
 * A real server on a free port. `url` is its origin, without /api. It has a new embedded database
 * unless `env` names a DATA_DIR or a DATABASE_URL.
 */
export async function startServer(env: Env = {}, args = ['serve'], root?: string) {
  const { child, printed, ended } = await spawnCommand(args, { ...NO_LIMITS, ...env }, root);
  const [, url] = await waitForOutput(child, /is ready at (http\S+)\n/);
  const end = (signal: NodeJS.Signals) => {
    child.kill(signal);
    return ended;
  };
  return {
    url: url!,
    pid: child.pid!,
    output: () => printed.stdout + printed.stderr,
    ended,
    stop: () => end('SIGTERM'),
    kill: () => end('SIGKILL'),
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServer>>;
