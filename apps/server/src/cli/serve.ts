import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';

import type { FastifyInstance } from 'fastify';

import { buildApp } from '../app';
import { newestBackup } from '../backup/back-up';
import { keepDailyBackup } from '../backup/daily';
import type { Config } from '../config';
import type { Database } from '../db/database';
import { hasEmbeddedDatabase } from '../db/embedded';
import { migrate } from '../db/migrate';
import { OperatorError, reasonOf } from '../operator-error';
import { webDir } from '../paths';
import { repeat } from '../repeat';
import { hasTables, nameOf, withDatabase } from './databases';
import { closeGracefully, stopRequested } from './shutdown';

const BACKUP_CHECK_MS = 10 * 60_000;

async function listen(app: FastifyInstance, { host, port }: Config): Promise<string> {
  await app.ready();
  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use on ${host}. Stop what holds it, or set PORT.`
        : `Cannot listen on HOST ${host}, PORT ${port}: ${reasonOf(error)}`,
    );
  });
  const shownHost = ['0.0.0.0', '::'].includes(host) ? 'localhost' : host.includes(':') ? `[${host}]` : host;
  return `http://${shownHost}:${(app.server.address() as AddressInfo).port}`;
}

/** Serves a migrated database until `stopped`. `notes` are printed above the address, after `onListening`. */
export async function serveUntil(
  stopped: Promise<void>,
  app: FastifyInstance,
  config: Config,
  notes: string[],
  onListening?: () => Promise<void>,
): Promise<void> {
  try {
    const url = await listen(app, config);
    await onListening?.();
    console.log([...notes, `Poultry Market is ready at ${url}`].join('\n'));
    await stopped;
  } finally {
    await closeGracefully(app);
  }
}

export function buildServedApp(database: Database, config: Config): Promise<FastifyInstance> {
  // A checkout has no web build when only its server was built.
  return buildApp(database, { ...config, webDir: existsSync(webDir) ? webDir : undefined });
}

/** Checks at once, so that a server that is often restarted still gets its backups. */
async function startDailyBackups(
  app: FastifyInstance,
  database: Database,
  dataDir: string,
): Promise<() => Promise<void>> {
  const report = (error: unknown): void => app.log.error({ reason: reasonOf(error) }, 'daily backup failed');
  const check = async (): Promise<void> => {
    const file = await keepDailyBackup(database, dataDir);
    if (file) app.log.info({ file }, 'daily backup written');
  };
  await check().catch(report);
  return repeat(check, BACKUP_CHECK_MS, report);
}

/** An empty market would pass for the real one, and its daily backups would push out the good ones. */
function refuseToStartOverBackups({ dataDir }: Config): void {
  const newest = newestBackup(dataDir);
  if (!newest) return;
  throw new OperatorError(
    `${dataDir} has backups but no data. Set DATABASE_URL if the market has moved, or run: poultry-market restore ${newest} (the newest). To start an empty market, move the backups folder away.`,
  );
}

export async function serve(config: Config): Promise<void> {
  const stopped = stopRequested();
  const isEmbedded = !config.databaseUrl;
  if (isEmbedded && !hasEmbeddedDatabase(config.dataDir)) refuseToStartOverBackups(config);
  await withDatabase(config, async (database) => {
    // A restore that failed leaves a database with no tables.
    if (isEmbedded && !(await hasTables(database))) refuseToStartOverBackups(config);
    await migrate(database);
    const app = await buildServedApp(database, config);
    let stopBackups: (() => Promise<void>) | undefined;
    await serveUntil(stopped, app, config, [`Using ${nameOf(config)}`], async () => {
      if (isEmbedded) stopBackups = await startDailyBackups(app, database, config.dataDir);
    }).finally(() => stopBackups?.());
  });
}
