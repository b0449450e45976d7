import { fileURLToPath } from 'node:url';

import manifest from '../../../package.json';

// The bundle is apps/server/dist/main.js, as deep as this file, so one relative path serves both.
function besideSource(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

export const migrationsDir = besideSource('../migrations');
export const backupWorker = besideSource('../dist/backup-worker.js');
export const webDir = besideSource('../../mobile/dist');
export const version: string = manifest.version;
