import { execFile, execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import pg from 'pg';

import { findPostgresBin } from '../../../../scripts/lib/tools.mjs';
import { freePort, waitForOutput } from './processes';

const output = (command: string, ...args: string[]) => execFileSync(command, args, { encoding: 'utf8' });

/** PostgreSQL refuses to run as root, so root lends the folder to the `postgres` user. */
function ownerFor(folder: string) {
  if (process.getuid?.() !== 0) return {};
  const [uid, gid] = [Number(output('id', '-u', 'postgres')), Number(output('id', '-g', 'postgres'))];
  chownSync(folder, uid, gid);
  return { uid, gid };
}

export async function createDatabaseOn(clusterUrl: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(`${clusterUrl}/postgres`);
  await client.connect();
  await client.query(`CREATE DATABASE ${name}`).finally(() => client.end());
  return `${clusterUrl}/${name}`;
}

/** A throwaway PostgreSQL on loopback. `stop` and `start` keep its data and its port; `destroy` ends it. */
export async function startCluster({ durable = false } = {}) {
  const bin = findPostgresBin();
  if (!bin) throw new Error('PostgreSQL is not installed. `npm test` installs it.');
  const cwd = mkdtempSync(path.join(tmpdir(), 'poultry-postgres-'));
  const options = { cwd, ...ownerFor(cwd), env: { ...process.env, LC_ALL: 'C' } };
  const initArgs = ['-D', 'data', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync'];
  await promisify(execFile)(path.join(bin, 'initdb'), initArgs, options);

  const port = await freePort();
  const url = `postgres://postgres@127.0.0.1:${port}`;
  let stopRunning = async () => {};

  async function start() {
    const args = [
      '-D',
      'data',
      '-p',
      String(port),
      '-h',
      '127.0.0.1',
      '-k',
      '',
      '-N',
      '300',
      '-c',
      `fsync=${durable}`,
    ];
    const child = spawn(path.join(bin!, 'postgres'), args, options);
    const exited = once(child, 'exit');
    stopRunning = async () => {
      child.kill('SIGINT'); // a fast shutdown, which cuts open connections
      await exited;
    };
    await waitForOutput(child, /ready to accept connections/);
  }

  await start();
  return {
    url,
    createDatabase: () => createDatabaseOn(url),
    start,
    stop: () => stopRunning(),
    async destroy() {
      await stopRunning();
      rmSync(cwd, { recursive: true, force: true });
    },
  };
}
