import type { Role } from '@poultry-market/domain';
import type { FastifyRequest } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import type { Sessions } from '../modules/accounts/sessions';
import type { AccessClaims } from '../modules/accounts/tokens';
import { ApiError } from '../modules/api-error';
import type { Caller, Trader } from '../modules/context';

/** `signed-in` lets in an account with no role yet; `trader` is either role. */
export type Access = 'public' | 'signed-in' | 'trader' | Role;

/** A route that says nothing is closed. */
export const DEFAULT_ACCESS: Access = 'trader';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
    /** A public route that is not counted towards the rate limit on arrival. */
    uncounted?: boolean;
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    caller: Caller;
    /** Set on every route that needs a role. */
    trader: Trader;
  }
}

const BEARER = /^Bearer +(\S+)$/i;

/** Runs before the body is read, so 401 and 403 come before any other answer. */
export const access = fastifyPlugin<{ sessions: Sessions }>(async (app, { sessions }) => {
  app.decorateRequest('caller');
  app.decorateRequest('trader');

  function claimsOf(request: FastifyRequest): AccessClaims | undefined {
    const token = BEARER.exec(request.headers.authorization ?? '')?.[1];
    return token === undefined ? undefined : sessions.tokens.readAccess(token);
  }

  async function identify(request: FastifyRequest): Promise<Caller | 'expired' | undefined> {
    const claims = claimsOf(request);
    if (!claims) return undefined;
    const expiresAt = claims.exp * 1000;
    if (expiresAt <= Date.now()) return 'expired';
    const session = await sessions.findLive(claims.sid);
    return session?.userId === claims.sub ? { expiresAt, ...session } : undefined;
  }

  // Tells a phone whose session has ended whether its account has too. What is thrown goes on to be answered.
  app.setErrorHandler(async (error, request) => {
    const claims = error instanceof ApiError && error.code === 'unauthenticated' && claimsOf(request);
    const isDeleted = claims && (await sessions.isDeleted(claims.sub));
    throw isDeleted ? new ApiError('unauthenticated', { accountDeleted: true }) : error;
  });

  app.addHook('onRequest', async (request) => {
    const { access: needed = DEFAULT_ACCESS, uncounted } = request.routeOptions.config;
    if (needed === 'public' || request.is404) {
      // A token buys no extra tries at signing up or in.
      const caller = uncounted || request.method !== 'GET' ? undefined : await identify(request);
      if (!uncounted) await app.countCall(request, caller === 'expired' ? undefined : caller?.userId);
      return;
    }

    const caller = await identify(request);
    // Not counted: behind a carrier's busy address, a 429 here would keep a phone from ever refreshing.
    if (caller === 'expired') throw new ApiError('unauthenticated');
    await app.countCall(request, caller?.userId);
    if (!caller) throw new ApiError('unauthenticated');
    request.caller = caller;
    if (needed === 'signed-in') return;

    const { userId, role } = caller;
    if (role === null) throw new ApiError('onboarding_required');
    if (needed !== 'trader' && needed !== role) throw new ApiError('forbidden');
    request.trader = { userId, role };
  });
});
