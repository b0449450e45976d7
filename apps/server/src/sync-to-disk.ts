import { open, readdir, rename } from 'node:fs/promises';
import path from 'node:path';

async function sync(fileOrFolder: string): Promise<void> {
  const handle = await open(fileOrFolder, 'r');
  await handle.sync().finally(() => handle.close());
}

export async function syncContents(folder: string): Promise<void> {
  for (const entry of await readdir(folder, { recursive: true })) await sync(path.join(folder, entry));
}

/** Gives a finished file or folder its final name. After a power cut that name holds all of it, or nothing. */
export async function publish(draft: string, target: string): Promise<void> {
  await sync(draft);
  await rename(draft, target);
  await sync(path.dirname(target));
}
