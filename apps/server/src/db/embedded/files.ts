import type { Stats } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';

export interface Entry {
  /** Relative to the folder that was listed. */
  readonly name: string;
  readonly stats: Stats;
}

/** A running database may delete a file at any moment. */
export function unlessGone(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

/** Everything under the folder, each folder before what it holds. */
export async function entriesOf(folder: string): Promise<Entry[]> {
  const names = (await readdir(folder, { recursive: true })).sort();
  const found = await Promise.all(names.map((name) => stat(path.join(folder, name)).catch(unlessGone)));
  return names.flatMap((name, index) => (found[index] ? { name, stats: found[index] } : []));
}
