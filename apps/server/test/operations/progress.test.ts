import { expect, it } from 'vitest';

import { runCommand } from '../support/server-process';
import { preloading } from './commands';
import { SAMPLE } from './contents';
import { envOf, newDataFolder, newPostgres } from './places';

const stepsTake = (ms: number) => preloading(`let now = 0; performance.now = () => (now += ${ms});`);

it.each([
  ['the embedded database', newDataFolder],
  ['PostgreSQL', newPostgres],
])('long commands on %s show their progress, and short ones do not', async (_, newPlace) => {
  const env = envOf(await newPlace());
  async function progressOf(args: string[], stepMs: number) {
    const { code, stderr } = await runCommand(args, { ...env, ...stepsTake(stepMs) });
    expect(code).toBe(0);
    return stderr;
  }
  expect(await progressOf(['restore', SAMPLE], 2000)).toMatch(
    /^Verifying: \d+ rows…$.*^Restoring: (\d+) of \1 rows…$/ms,
  );
  expect(await progressOf(['backup'], 2000)).toMatch(/^Saving: \d+ rows…$/m);
  expect(await progressOf(['check'], 2000)).toMatch(/^Checking: 1 of \d+ rules…$/m);
  expect(await progressOf(['backup'], 0)).toBe('');
});
