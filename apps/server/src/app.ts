import { maxHeaderSize } from 'node:http';
import fastifyCompress from '@fastify/compress';
import Fastify, { type FastifyInstance, LogController } from 'fastify';
import type { Database } from './db/database';
import { createStore } from './db/store';
import { appLinks, type AppLinkSettings } from './pages/app-links';
import { noticePages } from './pages/notice-pages';
import { firstPages } from './pages/first-pages';
import { api, type ApiSettings } from './plugins/api';
import { answerError, answerNotFound, describeError } from './plugins/errors';
import { API_HEADERS, pageHeaders } from './plugins/headers';
import { rateLimit } from './plugins/rate-limit';
import { webBuild } from './plugins/web-build';

export interface AppSettings extends ApiSettings, AppLinkSettings {
  readonly trustProxy: false | string | string[];
  readonly logLevel: string;
  /** Unset, the log goes to standard output. */
  readonly logStream?: { write(line: string): void };
  /** The web build to serve at `/`. */
  readonly webDir?: string;
}

const BODY_LIMIT_BYTES = 16 * 1024;
const IDLE_SWEEP_MS = 50;

/** Node closes only the connections that are idle when it stops listening. The rest would linger after their replies. */
function closeConnectionsWhenIdle(app: FastifyInstance): void {
  let sweep: NodeJS.Timeout | undefined;
  app.addHook('preClose', async () => {
    sweep = setInterval(() => app.server.closeIdleConnections(), IDLE_SWEEP_MS);
  });
  app.addHook('onClose', async () => clearInterval(sweep));
}

/** The whole server on a migrated database, not yet listening. Closing it leaves the database open. */
export async function buildApp(database: Database, settings: AppSettings): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { level: settings.logLevel, stream: settings.logStream, serializers: { err: describeError } },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustProxy,
    bodyLimit: BODY_LIMIT_BYTES,
    // For a request to arrive whole, on the weakest of signals.
    requestTimeout: 60_000,
    // Starting may wait on the database.
    pluginTimeout: 0,
    return503OnClosing: false,
    // An id of any length reaches its route, and is refused there in the usual order.
    routerOptions: { maxParamLength: maxHeaderSize },
    frameworkErrors: (error, request, reply) => answerError(error, request, reply.headers(API_HEADERS)),
  });
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(answerNotFound);
  app.decorate('apiRoutes', []);
  closeConnectionsWhenIdle(app);

  await app.register(api, { prefix: '/api', database, settings });
  await app.register(appLinks, { settings });
  const { webDir } = settings;
  if (webDir !== undefined) {
    await app.register(async (site) => {
      await site.register(pageHeaders, { dir: webDir });
      await site.register(fastifyCompress, { globalDecompression: false });
      await site.register(rateLimit, { perMinute: settings.rateLimitPerMinute });
      await site.register(firstPages, { dir: webDir, store: createStore(database.pool) });
      await site.register(noticePages, { supportContact: settings.supportContact });
      await site.register(webBuild, { dir: webDir });
    });
  }
  return app;
}
