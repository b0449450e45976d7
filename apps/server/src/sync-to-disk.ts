import { open, rename } from 'node:fs/promises';
import path from 'node:path';

export async function sync(fileOrFolder: string): Promise<void> {
  const handle = await open(fileOrFolder, 'r');
  await handle.sync().finally(() => handle.close());
}

/** Gives a finished file or folder its final name. After a power cut that name holds all of it, or nothing. */
export async function publish(draft: string, target: string): Promise<void> {
  await sync(draft);
  await rename(draft, target);
  await sync(path.dirname(target));
}
