import { mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { version } from '../../paths';

/** macOS's limit, which is the lower. Node would silently cut a longer path. */
const MAX_PATH_BYTES = 103;

/** Where commands reach a running server. */
export interface Sockets {
  /** Speaks PostgreSQL's protocol. */
  readonly sql: string;
  /** Takes a line of JSON, the path to copy the database to, and answers with a `CopyReply`. */
  readonly copy: string;
  release(): void;
}

export interface CopyReply {
  readonly failure?: string;
}

export function socketsFolder(dataDir: string): string {
  return path.resolve(dataDir, 'database.sockets');
}

/** They bear the release's name, so that a newer command never migrates under an older server. */
function socketsIn(folder: string, release: () => void): Sockets {
  return { sql: path.join(folder, `${version}.sql`), copy: path.join(folder, `${version}.copy`), release };
}

/** A deep data folder is reached through a short link, which lasts until `release`. */
export function reachSockets(dataDir: string): Sockets {
  const direct = socketsIn(socketsFolder(dataDir), () => {});
  if (Buffer.byteLength(direct.copy) <= MAX_PATH_BYTES) return direct;
  const scratch = mkdtempSync(path.join(tmpdir(), 'poultry-'));
  const link = path.join(scratch, 'run');
  symlinkSync(socketsFolder(dataDir), link);
  return socketsIn(link, () => rmSync(scratch, { recursive: true, force: true }));
}
