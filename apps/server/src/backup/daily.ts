import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import type { Database } from '../db/database';
import { backUp, backupsFolder } from './back-up';
import { BACKUP_EXTENSION } from './file';

const DAYS_KEPT = 7;
const DAILY = /^daily-\d{4}-\d\d-\d\d\./;

/** Writes today's backup unless there is one, then drops the oldest. Returns the new file, if any. */
export async function keepDailyBackup(
  database: Database,
  dataDir: string,
  now = new Date(),
): Promise<string | null> {
  const folder = await backupsFolder(dataDir);
  const today = `daily-${now.toISOString().slice(0, 10)}${BACKUP_EXTENSION}`;
  const found = (await readdir(folder)).filter((name) => DAILY.test(name));
  if (found.includes(today)) return null;

  const file = path.join(folder, today);
  await backUp(database, file);
  // The drafts of a killed server go too.
  const earlier = found.filter((name) => name.endsWith(BACKUP_EXTENSION)).sort();
  const kept = earlier.slice(1 - DAYS_KEPT);
  for (const name of found) if (!kept.includes(name)) await rm(path.join(folder, name));
  return file;
}
