import { EventEmitter, once } from 'node:events';
import { cpSync, mkdirSync, readdirSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { expect, it, onTestFinished, vi } from 'vitest';

import { dailyBackupFailure, keepDailyBackup, startDailyBackups } from '../../src/backup/daily';
import { newestBackup } from '../../src/backup/folder';
import { runCommand, spawnCommand, tempDir } from '../support/server-process';
import { eventually, failsInOneLine, preloading, sampleOnPostgres, serving, succeeds } from './commands';
import { SAMPLE } from './contents';
import { envOf, newDataFolder } from './places';

const writeEmpty = (file: string) => writeFile(file, '');
const backupsIn = (dataDir: string) => readdirSync(path.join(dataDir, 'backups')).sort();
const inDays = (days: number) => new Date(Date.now() + days * 86_400_000);

/** Each write to a backup's draft does this instead. */
const onDraftWrite = (code: string) =>
  preloading(`require('node:fs').WriteStream.prototype._writev = null;
    require('node:fs').WriteStream.prototype._write = (chunk, encoding, done) => { ${code} };`);
const STALLING = onDraftWrite('setInterval(() => {}, 1000)');

it('keeps one backup a day for seven days, and leaves other files alone', async () => {
  const dataDir = tempDir();
  mkdirSync(path.join(dataDir, 'backups'));
  for (const name of ['manual-2020.jsonl.gz', 'daily-2030-02-28.jsonl.gz.cut.partial']) {
    writeFileSync(path.join(dataDir, 'backups', name), '');
  }
  for (let day = 1; day <= 9; day++)
    await keepDailyBackup(dataDir, writeEmpty, new Date(Date.UTC(2030, 2, day)));
  expect(await keepDailyBackup(dataDir, writeEmpty, new Date('2030-03-09T23:59:59Z'))).toBeNull();

  const kept = [3, 4, 5, 6, 7, 8, 9].map((day) => `daily-2030-03-0${day}.jsonl.gz`);
  expect(backupsIn(dataDir)).toEqual([...kept, 'manual-2020.jsonl.gz']);
});

it('neither recommends nor keeps a backup taken with the clock a year ahead', async () => {
  const dataDir = tempDir();
  const misdated = await keepDailyBackup(dataDir, writeEmpty, inDays(365));
  for (let day = -6; day <= 0; day++) {
    const latest = await keepDailyBackup(dataDir, writeEmpty, inDays(day));
    expect(await newestBackup(dataDir)).toBe(latest);
  }
  expect(backupsIn(dataDir)).toHaveLength(7);
  expect(backupsIn(dataDir)).not.toContain(path.basename(misdated!));
});

it('tries a failed backup again after an hour', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const dataDir = tempDir();
  const write = vi.fn(writeEmpty).mockRejectedValueOnce(new Error('No room'));
  const log = new EventEmitter();
  const stop = startDailyBackups(dataDir, write, {
    info: () => log.emit('written'),
    error: () => log.emit('failed'),
  });
  onTestFinished(stop);
  await once(log, 'failed');
  for (let minutes = 0; minutes < 60; minutes += 10) {
    await sleep(50);
    expect(await dailyBackupFailure(dataDir)).toBe('No room');
    vi.advanceTimersByTime(10 * 60_000);
  }
  await once(log, 'written');
  expect(await dailyBackupFailure(dataDir)).toBeUndefined();
});

it('shows a failed backup in check, until one succeeds', async () => {
  const env = envOf(await newDataFolder());
  const failing = await serving({ ...env, ...onDraftWrite("done(new Error('The disk is worn out'))") });
  await eventually(failing.output).toContain('daily backup failed');
  expect(backupsIn(env.DATA_DIR)).toEqual([]);
  expect(await runCommand(['check'], env)).toMatchObject({
    code: 1,
    stdout: expect.stringMatching(/^backup: .*The disk is worn out/),
  });
  await failing.stop();

  await eventually((await serving(env)).output).toContain('daily backup written');
  await succeeds(['check'], env);
});

it('serves while its backup is under way, and leaves nothing of it after SIGTERM', async () => {
  const env = envOf(await newDataFolder());
  const server = await serving({ ...env, ...STALLING });
  await eventually(() => backupsIn(env.DATA_DIR)).toEqual([expect.stringMatching(/partial$/)]);
  expect((await fetch(`${server.url}/api/health`)).status).toBe(200);

  expect(await server.stop()).toMatchObject({ code: 0, stderr: '' });
  expect(backupsIn(env.DATA_DIR)).toEqual([]);
  expect(readdirSync(path.join(env.DATA_DIR, 'database.copies'))).toEqual([]);
  expect(await dailyBackupFailure(env.DATA_DIR)).toBeUndefined();
});

it('leaves nothing of a backup command after SIGTERM', async () => {
  const DATA_DIR = tempDir();
  const { child, ended } = await spawnCommand(['backup'], {
    ...(await sampleOnPostgres()),
    DATA_DIR,
    ...STALLING,
  });
  await eventually(() => backupsIn(DATA_DIR)).toHaveLength(1);
  child.kill('SIGTERM');
  expect((await ended).code).toBe(1);
  expect(backupsIn(DATA_DIR)).toEqual([]);
});

it('recommends the restored data, not the discarded, when the database is lost on the same day', async () => {
  const env = envOf(await newDataFolder());
  const installed = await serving(env);
  await eventually(installed.output).toContain('daily backup written');
  await installed.stop();
  const brought = path.join(tempDir(), 'brought.jsonl.gz');
  cpSync(SAMPLE, brought);
  await succeeds(['restore', brought, '--replace'], env);
  for (const lost of [brought, path.join(env.DATA_DIR, 'database')]) rmSync(lost, { recursive: true });
  // As when the folder is copied back from another machine.
  utimesSync(path.join(env.DATA_DIR, 'backups', backupsIn(env.DATA_DIR)[0]!), inDays(1), inDays(1));

  const [, named] = /restore (\S+)/.exec(await failsInOneLine(['serve'], env, /backups but no data/))!;
  await succeeds(['restore', named!], env);
  await succeeds(['reset-password', '0600000001'], env);
});
