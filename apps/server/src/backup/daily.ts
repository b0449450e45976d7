import { existsSync } from 'node:fs';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { reasonOf } from '../operator-error';
import { repeat } from '../repeat';
import { BACKUP_EXTENSION } from './file';
import { backupsFolder, oldestFirst } from './folder';

const DAYS_KEPT = 7;
const DAILY = /^daily-\d{4}-\d\d-\d\d\./;
const CHECK_MS = 10 * 60_000;
/** With the check that follows them, an hour. */
const CHECKS_SKIPPED_AFTER_FAILURE = 5;

async function dailyNames(folder: string): Promise<string[]> {
  return (await readdir(folder)).filter((name) => DAILY.test(name));
}

async function removeDrafts(folder: string): Promise<void> {
  for (const name of await dailyNames(folder)) {
    if (name.endsWith('.partial')) await rm(path.join(folder, name));
  }
}

/** Writes today's backup unless there is one, then drops the oldest. Returns the new file, if any. */
export async function keepDailyBackup(
  dataDir: string,
  write: (file: string) => Promise<unknown>,
  now = new Date(),
): Promise<string | null> {
  const folder = await backupsFolder(dataDir);
  await removeDrafts(folder);
  const file = path.join(folder, `daily-${now.toISOString().slice(0, 10)}${BACKUP_EXTENSION}`);
  if (existsSync(file)) return null;

  await write(file).finally(() => removeDrafts(folder));
  const all = await oldestFirst(folder, await dailyNames(folder), now);
  for (const old of all.slice(0, -DAYS_KEPT)) await rm(old);
  return file;
}

function failureNote(dataDir: string): string {
  return path.join(dataDir, 'backup-failed');
}

/** Why the latest daily backup failed, if it did. */
export async function dailyBackupFailure(dataDir: string): Promise<string | undefined> {
  if (!existsSync(failureNote(dataDir))) return undefined;
  // A full disk takes the note's name, but not its text.
  return (await readFile(failureNote(dataDir), 'utf8')) || 'The disk may be full.';
}

interface Log {
  info(details: object, message: string): void;
  error(details: object, message: string): void;
}

/**
 * Checks at once, so that a server that is often restarted still gets its backups.
 * Returns the function that stops them, and abandons one that is under way.
 */
export function startDailyBackups(
  dataDir: string,
  write: (file: string, signal: AbortSignal) => Promise<unknown>,
  log: Log,
): () => Promise<void> {
  let checksToSkip = 0;
  async function check(signal: AbortSignal): Promise<void> {
    if (checksToSkip-- > 0) return;
    try {
      const file = await keepDailyBackup(dataDir, (today) => write(today, signal));
      await rm(failureNote(dataDir), { force: true });
      if (file) log.info({ file }, 'daily backup written');
    } catch (error) {
      if (signal.aborted) return;
      checksToSkip = CHECKS_SKIPPED_AFTER_FAILURE;
      await writeFile(failureNote(dataDir), reasonOf(error)).finally(() =>
        log.error({ reason: reasonOf(error) }, 'daily backup failed'),
      );
    }
  }
  const unnoted = (error: unknown): void =>
    log.error({ reason: reasonOf(error) }, 'backup failure not noted');
  return repeat(check, CHECK_MS, unnoted, { atOnce: true });
}
