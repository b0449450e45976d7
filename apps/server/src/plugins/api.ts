import fastifyCompress from '@fastify/compress';
import type { MarketLimits } from '@poultry-market/domain';
import type { FastifyInstance } from 'fastify';
import type { Database } from '../db/database';
import { createStore } from '../db/store';
import { accountRoutes } from '../modules/accounts/routes';
import { sessionRoutes } from '../modules/accounts/session-routes';
import { createSessions } from '../modules/accounts/sessions';
import { createTokens, storedTokenSecret } from '../modules/accounts/tokens';
import { blockRoutes } from '../modules/blocks/routes';
import { changeRoutes } from '../modules/changes/routes';
import { createAnnouncer } from '../modules/events/announcer';
import { CHANNEL } from '../modules/events/queries';
import { eventRoutes } from '../modules/events/routes';
import { createStreams } from '../modules/events/streams';
import { newsRoutes } from '../modules/notifications/news-routes';
import { notificationRoutes } from '../modules/notifications/routes';
import { linkRoutes } from '../modules/offers/link-routes';
import { offerRoutes } from '../modules/offers/routes';
import { pauseForgottenOffers } from '../modules/offers/service';
import { orderRoutes } from '../modules/orders/routes';
import { profileRoutes } from '../modules/profiles/routes';
import { reportRoutes } from '../modules/reports/routes';
import { isClockBelieved } from '../modules/system/calendar-queries';
import { systemRoutes } from '../modules/system/routes';
import { clearExpired } from '../modules/system/service';
import { version } from '../paths';
import { repeat } from '../repeat';
import { access } from './access';
import { appVersion } from './app-version';
import { answerNotFound } from './errors';
import { apiHeaders } from './headers';
import { json } from './json';
import { openApi } from './openapi';
import { rateLimit } from './rate-limit';

export interface ApiSettings {
  /** Unset, the secret kept in the database is used. */
  readonly tokenSecret?: string;
  readonly accessTokenSeconds: number;
  readonly rateLimitPerMinute: number;
  readonly limits: MarketLimits;
  readonly supportContact: string | null;
  /** Unset, apps of every version are served. */
  readonly minAppVersion?: string;
}

const UPKEEP_INTERVAL_MS = 60 * 60 * 1000;

/** Everything under /api. */
export async function api(
  app: FastifyInstance,
  { database, settings }: { database: Database; settings: ApiSettings },
): Promise<void> {
  const warn = (message: string) => (err: unknown) => app.log.warn({ err }, message);
  const store = createStore(database.pool);
  const secret = settings.tokenSecret ?? (await storedTokenSecret(store));
  const sessions = createSessions(store, createTokens(secret, settings.accessTokenSeconds));
  const announcer = createAnnouncer(store, warn('Could not send live events'));
  const market = { store, announce: announcer.announce };

  const streams = createStreams(async (sessionId) => (await sessions.findLive(sessionId)) !== undefined);
  await database.listen(CHANNEL, streams.hear, streams.resync);
  app.addHook('preClose', async () => streams.endAll());

  const keepUp = async (): Promise<void> => {
    if (!(await isClockBelieved(store)))
      return app.log.warn(
        'The date has leapt ahead, so nothing is cleared or paused for now. Check the clock.',
      );
    await clearExpired(store).catch(warn('Could not clear expired rows'));
    await pauseForgottenOffers(market);
  };
  const upkeepFailed = warn('Could not finish the upkeep');
  await keepUp().catch(upkeepFailed);
  const stopUpkeep = repeat(keepUp, UPKEEP_INTERVAL_MS, upkeepFailed);
  app.addHook('onClose', async () => {
    await stopUpkeep();
    await announcer.drain();
  });

  await app.register(apiHeaders);
  await app.register(appVersion, { minimum: settings.minAppVersion });
  await app.register(rateLimit, { perMinute: settings.rateLimitPerMinute });
  await app.register(access, { sessions });
  await app.register(json);
  await app.register(fastifyCompress, {
    encodings: ['br', 'gzip'],
    threshold: 512,
    globalDecompression: false,
  });
  app.setNotFoundHandler(answerNotFound);
  // Or the web build's own wildcard would answer, outside the API's headers and limits.
  app.get('/*', { config: { access: 'public' } }, answerNotFound);
  await app.register(openApi);

  await app.register(sessionRoutes, { sessions });
  await app.register(accountRoutes, { market });
  await app.register(profileRoutes, { market });
  await app.register(offerRoutes, { market, limits: settings.limits });
  await app.register(orderRoutes, { market, limits: settings.limits });
  await app.register(blockRoutes, { market });
  await app.register(reportRoutes, { store });
  await app.register(notificationRoutes, { market });
  await app.register(changeRoutes, { store });
  await app.register(linkRoutes, { store });
  await app.register(newsRoutes, { store, sessions });
  await app.register(eventRoutes, { streams });
  await app.register(systemRoutes, {
    database,
    store,
    info: { version, supportContact: settings.supportContact },
  });
}
