// Finds the programs that the tests need beside Node.
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

const PATH_FOLDERS = (process.env.PATH ?? '').split(path.delimiter);
const DEBIAN_POSTGRES = '/usr/lib/postgresql';

/** @returns {string | undefined} The full path of the browser that the end-to-end tests drive. */
export function findChromium() {
  return ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap((name) => PATH_FOLDERS.map((folder) => path.join(folder, name)))
    .find((file) => existsSync(file));
}

/** @returns {string | undefined} The folder of `initdb` and `postgres`, which Debian keeps off the PATH. */
export function findPostgresBin() {
  const versions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES) : [];
  return [...versions.map((version) => path.join(DEBIAN_POSTGRES, version, 'bin')), ...PATH_FOLDERS].find(
    (folder) => ['initdb', 'postgres'].every((name) => existsSync(path.join(folder, name))),
  );
}
