// A limit on the size of a process's files stands in for a full disk. Only Linux has prlimit.
import { execFileSync } from 'node:child_process';

import { describe, expect, it } from 'vitest';

import { withDatabase } from '../../src/cli/databases';
import { migrate } from '../../src/db/migrate';
import { signUp } from '../support/traders';
import { eventually, failsInOneLine, preloading, serving } from './commands';
import { envOf, newDataFolder } from './places';

const limitedTo = (bytes: number) =>
  preloading(`require('node:child_process').execSync('prlimit --fsize=${bytes} --pid ' + process.pid)`);

/** Above the 16 MB of a file of the log, so that the database goes on answering. */
const LIMIT = 17_000_000;

async function pastTheLimit() {
  const place = await newDataFolder();
  await withDatabase(place, async (database) => {
    await migrate(database);
    await database.pool.query(
      "INSERT INTO secrets SELECT n, repeat('x', 1000) FROM generate_series(1, 20000) n",
    );
  });
  return envOf(place);
}

it('takes no working copy that would fill the disk', async () => {
  const env = envOf(await newDataFolder());
  const nearlyFull = preloading(
    "require('node:fs/promises').statfs = async () => ({ bavail: 50, bsize: 2 ** 20 })",
  );
  const { output } = await serving({ ...env, ...nearlyFull });
  await eventually(output).toMatch(/50 MB free.*daily backup failed/);
  await failsInOneLine(['backup'], env, /needs \d+ MB, and the disk has 50 MB free/);
});

describe.runIf(process.platform === 'linux')('when files cannot grow', () => {
  it('a start that must recover exits with 1', async () => {
    const env = envOf(await newDataFolder());
    const server = await serving(env);
    await signUp(server.transport, 'farmer');
    await server.kill();
    await failsInOneLine(['serve'], { ...env, ...limitedTo(100_000) }, /disk has room/);
  });

  it('a start exits with 1 though the database opens', async () => {
    await failsInOneLine(
      ['serve'],
      { ...(await pastTheLimit()), ...limitedTo(LIMIT) },
      /cannot grow \(EFBIG/,
    );
  });

  it('health fails, until there is room again', async () => {
    const { url, pid, output } = await serving(await pastTheLimit());
    const health = async () => (await fetch(`${url}/api/health`)).status;
    await eventually(output).toContain('daily backup written');
    expect(await health()).toBe(200);

    execFileSync('prlimit', [`--fsize=${LIMIT}:`, `--pid=${pid}`]);
    await eventually(health).toBe(503);
    execFileSync('prlimit', ['--fsize=unlimited:', `--pid=${pid}`]);
    await eventually(health).toBe(200);
  });
});
