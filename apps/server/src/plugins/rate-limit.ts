import fastifyRateLimit from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import { ApiError } from '../modules/api-error';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Counted apart from an address's other calls, since a carrier puts many people behind one. */
    signsIn?: boolean;
  }
  interface FastifyInstance {
    /** Counts the call, once, against the user, or against its address when there is none. Throws when over the limit. */
    countCall(request: FastifyRequest, userId: string | undefined): Promise<void>;
  }
  interface FastifyRequest {
    /** The user whom the call is counted against: empty for an address, null until it is counted. */
    countedUser: string | null;
  }
}

const REMEMBERED_CALLERS = 50_000;

export const rateLimit = fastifyPlugin<{ perMinute: number }>(async (app, { perMinute }) => {
  await app.register(fastifyRateLimit, { global: false });
  app.decorateRequest('countedUser', null);
  const window = { max: perMinute, timeWindow: 60_000, cache: REMEMBERED_CALLERS };
  // Separate stores, so that a flood of addresses cannot push the users out.
  const byAddress = app.createRateLimit(window);
  const signInsByAddress = app.createRateLimit(window);
  const byUser = app.createRateLimit({ ...window, keyGenerator: (request) => request.countedUser ?? '' });

  app.decorate('countCall', async (request: FastifyRequest, userId: string | undefined) => {
    if (request.countedUser !== null) return;
    request.countedUser = userId ?? '';
    const anonymous = request.routeOptions.config.signsIn ? signInsByAddress : byAddress;
    const count = await (userId === undefined ? anonymous : byUser)(request);
    if (!count.isAllowed && count.isExceeded) {
      throw new ApiError('rate_limited', { retryAfterSeconds: Math.max(1, count.ttlInSeconds) });
    }
  });
});
