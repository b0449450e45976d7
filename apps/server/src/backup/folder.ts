// The backups in a data folder: their names, and their order in time.
import { existsSync } from 'node:fs';
import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';

import { BACKUP_EXTENSION, readHeader } from './file';

const FOLDER = 'backups';

export async function backupsFolder(dataDir: string): Promise<string> {
  const folder = path.join(dataDir, FOLDER);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  return folder;
}

const stampOf = (instant: string): string => instant.replaceAll(':', '-');

/** A new name in the data folder, such as `backups/manual-2027-01-31T08-15-00.123Z.jsonl.gz`. */
export async function newBackupPath(
  dataDir: string,
  label: 'manual' | 'moved' | 'replaced' | 'restored',
): Promise<string> {
  const name = `${label}-${stampOf(new Date().toISOString())}${BACKUP_EXTENSION}`;
  return path.join(await backupsFolder(dataDir), name);
}

/** Never the file's own date, which a folder that was copied back may have lost. */
async function timeOf(file: string): Promise<string> {
  const [, day = '', time] = /(\d{4}-\d\d-\d\d)(T[\d.-]+Z)?/.exec(path.basename(file)) ?? [];
  if (time) return day + time;
  const created = (await readHeader(file))?.createdAt;
  return created?.startsWith(day) ? stampOf(created) : day;
}

/** Those dated after today were written under a wrong clock, so they count as the oldest. */
export async function oldestFirst(folder: string, names: string[], now: Date): Promise<string[]> {
  const today = now.toISOString().slice(0, 10);
  const backups = await Promise.all(
    names
      .filter((name) => name.endsWith(BACKUP_EXTENSION))
      .map(async (name) => {
        const file = path.join(folder, name);
        const time = await timeOf(file);
        return { file, time, isBelievable: time.slice(0, 10) <= today };
      }),
  );
  return backups
    .sort((a, b) => Number(a.isBelievable) - Number(b.isBelievable) || a.time.localeCompare(b.time))
    .map(({ file }) => file);
}

/** The one to recover from. Data that the operator chose to replace is named only if there is no other. */
export async function newestBackup(dataDir: string): Promise<string | undefined> {
  const folder = path.join(dataDir, FOLDER);
  if (!existsSync(folder)) return undefined;
  const files = await oldestFirst(folder, await readdir(folder), new Date());
  return files.findLast((file) => !path.basename(file).startsWith('replaced-')) ?? files.at(-1);
}
