import { createHash } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

import { inRoot, run, tool } from './run.mjs';

const COMPRESSIBLE = /\.(html|js|css|json|webmanifest|svg|ttf|ico)$/;
const KEPT_OFFLINE = /^[^/]+\.(html|webmanifest|ico|png)$|\/.+\.(js|css|ttf)$/;

/** @type {(outDir: string) => Promise<void>} One file a thread, with all but the root package's own dependencies inside. */
export async function server(outDir) {
  const { build } = await import('esbuild');
  const { dependencies } = JSON.parse(await readFile(inRoot('package.json'), 'utf8'));
  await build({
    absWorkingDir: inRoot(),
    entryPoints: ['apps/server/src/main.ts', 'apps/server/src/backup-worker.ts'],
    outdir: outDir,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20.19',
    external: [...Object.keys(dependencies), 'pg-native'],
    // The bundled CommonJS packages still call require() for Node's own modules.
    banner: { js: "const require = (await import('node:module')).createRequire(import.meta.url);" },
  });
}

/** @type {(args: string[], outDir: string, options?: import('node:child_process').SpawnOptions) => Promise<void>} */
export async function expoExport(args, outDir, options) {
  // A developer's EXPO_PUBLIC_ values would be written into the bundle. They could also come from a
  // .env file, or from code that Metro cached in the shared temporary folder.
  const inherited = Object.entries(process.env).filter(([name]) => !name.startsWith('EXPO_PUBLIC_'));
  const TMPDIR = inRoot('node_modules/.cache/expo-export');
  mkdirSync(TMPDIR, { recursive: true });
  const env = {
    ...Object.fromEntries(inherited),
    TMPDIR,
    NODE_ENV: 'production',
    EXPO_NO_DOTENV: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  };
  await run(tool('expo'), ['export', ...args, '--output-dir', outDir], {
    ...options,
    cwd: inRoot('apps/mobile'),
    env,
  });
}

/** @type {(outDir: string) => Promise<void>} The service worker, with the list of the files that it keeps. */
export async function worker(outDir) {
  const { build } = await import('esbuild');
  const names = (await readdir(outDir, { recursive: true })).filter((name) => KEPT_OFFLINE.test(name));
  const files = await Promise.all(
    names.sort().map(async (name) => {
      const content = await readFile(path.join(outDir, name));
      // A name in a folder has its hash in it. With no revision, the browser's own copy saves a second download.
      const revision = name.includes('/') ? null : createHash('sha256').update(content).digest('hex');
      return { url: `/${name}`, revision };
    }),
  );
  await build({
    entryPoints: [inRoot('apps/mobile/worker/index.ts')],
    outfile: path.join(outDir, 'worker.js'),
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify(files) },
  });
}

/** @type {(outDir: string) => Promise<void>} */
export async function web(outDir) {
  await expoExport(['--platform', 'web'], outDir);
  await worker(outDir);
  const files = (await readdir(outDir, { recursive: true })).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(
    files.map(async (name) => {
      const file = path.join(outDir, name);
      const content = await readFile(file);
      await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
      await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
    }),
  );
}
