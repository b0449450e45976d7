import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';

import type { FastifyInstance } from 'fastify';

import { buildApp } from '../app';
import { startDailyBackups } from '../backup/daily';
import { newestBackup } from '../backup/folder';
import { backUpInBackground } from '../backup/in-background';
import type { Config } from '../config';
import type { Database } from '../db/database';
import { hasEmbeddedDatabase } from '../db/embedded';
import { migrate } from '../db/migrate';
import { OperatorError, reasonOf } from '../operator-error';
import { webDir } from '../paths';
import { hasTables, nameOf, outwaitCommands, withDatabase, withEmbeddedAlone } from './databases';
import { closeGracefully, stopRequested } from './shutdown';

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

/** An empty market would pass for the real one, and its daily backups would push out the good ones. */
async function refuseToStartOverBackups(dataDir: string): Promise<void> {
  const newest = await newestBackup(dataDir);
  if (!newest) return;
  throw new OperatorError(
    `${dataDir} has backups but no data. Set DATABASE_URL if the market has moved, or run: poultry-market restore ${newest} (the newest). To start an empty market, move the backups folder away.`,
  );
}

async function serveEmbedded(stopped: Promise<void>, config: Config): Promise<void> {
  const { dataDir } = config;
  if (!hasEmbeddedDatabase(dataDir)) await refuseToStartOverBackups(dataDir);
  const isStopped = await Promise.race([outwaitCommands(dataDir), stopped.then(() => true)]);
  if (isStopped) return;
  await withEmbeddedAlone(dataDir, async (database) => {
    // A restore that failed leaves a database with no tables.
    if (!(await hasTables(database))) await refuseToStartOverBackups(dataDir);
    await database.checkRoom();
    await migrate(database);
    const app = await buildServedApp(database, config);
    let stopBackups: (() => Promise<void>) | undefined;
    await serveUntil(stopped, app, config, [`Using ${nameOf(config)}`], async () => {
      await database.admitCommands();
      stopBackups = startDailyBackups(
        dataDir,
        (file, signal) => backUpInBackground(database, dataDir, file, signal),
        app.log,
      );
    }).finally(() => stopBackups?.());
  });
}

export async function serve(config: Config): Promise<void> {
  const stopped = stopRequested();
  if (!config.databaseUrl) return serveEmbedded(stopped, config);
  await withDatabase(config, async (database) => {
    await migrate(database);
    await serveUntil(stopped, await buildServedApp(database, config), config, [`Using ${nameOf(config)}`]);
  });
}
