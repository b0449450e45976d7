// For the routes whose caller is known by a refresh token in the body.
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../api-error';
import type { Caller } from '../context';
import type { Sessions } from './sessions';
import type { RefreshClaims } from './tokens';

/** Only a valid body says whose call this is. Any other call is counted against its address as it fails. */
export const BY_REFRESH_TOKEN = {
  config: { access: 'public', uncounted: true },
  async errorHandler(error: Error, request: FastifyRequest): Promise<never> {
    await request.server.countCall(request, undefined);
    throw error;
  },
} as const;

export async function admitByRefreshToken(
  request: FastifyRequest,
  sessions: Sessions,
  refreshToken: string,
): Promise<{ session: Omit<Caller, 'expiresAt'>; claims: RefreshClaims }> {
  const claims = sessions.tokens.readRefresh(refreshToken);
  const session = claims && (await sessions.findLive(claims.sid));
  if (!claims || !session) throw new ApiError('unauthenticated');
  await request.server.countCall(request, session.userId);
  return { session, claims };
}
