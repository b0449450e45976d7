import { spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

import { expect, it, onTestFinished, vi } from 'vitest';

import { withLock } from '../../../../scripts/lib/lock.mjs';
import { waitForOutput } from '../support/processes';
import { tempDir } from '../support/server-process';

const LOCK_MODULE = new URL('../../../../scripts/lib/lock.mjs', import.meta.url).href;

it('lets one builder work at a time', async () => {
  const folder = tempDir();
  const events: string[] = [];
  const work = async () => {
    events.push('in');
    await sleep(20);
    events.push('out');
  };
  await Promise.all(Array.from({ length: 5 }, () => withLock(folder, work, vi.fn())));
  expect(events.join(' ')).toBe('in out '.repeat(5).trim());
});

it('waits for a live builder, and takes over from a killed one', async () => {
  const folder = tempDir();
  const holdForEver = `const { withLock } = await import(process.argv[1]);
    await withLock(process.argv[2], () => new Promise(() => console.log('holding')));`;
  const holder = spawn(process.execPath, ['--input-type=module', '-e', holdForEver, LOCK_MODULE, folder]);
  onTestFinished(() => void holder.kill());
  await waitForOutput(holder, /holding/);

  const events: string[] = [];
  await withLock(
    folder,
    async () => void events.push('worked'),
    () => events.push(`waited, killed: ${holder.kill('SIGKILL')}`),
  );
  expect(events).toEqual(['waited, killed: true', 'worked']);
});
