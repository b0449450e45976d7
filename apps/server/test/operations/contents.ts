import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { tableNames } from '../../src/backup/catalog';
import { BACKUP_EXTENSION } from '../../src/backup/file';
import type { Database } from '../../src/db/database';
import { version } from '../../src/paths';

export const SAMPLES_DIR = fileURLToPath(new URL('../samples', import.meta.url));
export const SAMPLE = `${SAMPLES_DIR}/${version}.jsonl.gz`;
export const SAMPLE_NAMES = readdirSync(SAMPLES_DIR).filter((name) => name.endsWith(BACKUP_EXTENSION));

/** Every row of every table, read in another way than the backup reads them. */
export async function contentsOf({ pool }: Database) {
  const contents: Record<string, string[]> = {};
  for (const table of await tableNames(pool)) {
    const [, result] = (await pool.query(
      `SET timezone = 'UTC'; SELECT to_jsonb(t)::text AS row FROM ${table} t`,
    )) as unknown as { rows: { row: string }[] }[];
    contents[table] = result!.rows.map(({ row }) => row).sort();
  }
  return contents;
}
