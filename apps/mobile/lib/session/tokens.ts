import { ERRORS } from '@poultry-market/domain';
import { jwtDecode } from 'jwt-decode';
import { type Call, exchange } from '../api/transport';
import { ApiError, hasCode, NetworkError } from '../api/failures';
import { setFarewell } from './farewell';
import { reloadSession, saveSession, tokensAndUser, type StoredSession } from './store';

const RENEW_AFTER_SHARE_OF_LIFETIME = 0.95;

/** Only the token's lifetime is used, never its dates, so the device's clock may be wrong by any amount. */
function renewalTime(accessToken: string): number | null {
  const { exp, iat } = jwtDecode(accessToken);
  return exp && iat ? Date.now() + (exp - iat) * 1000 * RENEW_AFTER_SHARE_OF_LIFETIME : null;
}

export async function requestSession(
  call: Omit<Call, 'method'>,
  accessToken?: string,
): Promise<Omit<StoredSession, 'id'>> {
  const reply = tokensAndUser.safeParse(await exchange({ method: 'POST', ...call }, accessToken)).data;
  if (!reply) throw new NetworkError('Something else answered in place of the server');
  return { ...reply, renewAt: renewalTime(reply.accessToken) };
}

/** The session as it now stands, unless it has ended or another has replaced it. */
export function requireSession(id?: string): StoredSession {
  const session = reloadSession();
  if (session && (id === undefined || session.id === id)) return session;
  const { status, message } = ERRORS.unauthenticated;
  throw new ApiError(status, { code: 'unauthenticated', message });
}

/**
 * Tabs need no lock. The server honours a refresh token until a successor is presented, so two tabs
 * may both refresh; the first answer is stored, and the other tab drops its own and takes that one.
 */
async function refresh(stale: StoredSession): Promise<StoredSession> {
  try {
    // The old access token lets the server say whether the account is gone, or only the session.
    const fresh = await requestSession(
      { path: '/auth/refresh', body: { refreshToken: stale.refreshToken } },
      stale.accessToken,
    );
    const latest = requireSession(stale.id);
    if (latest.refreshToken === stale.refreshToken) {
      // A profile saved in the meantime is newer than the one in this reply.
      saveSession({ ...fresh, id: stale.id, user: latest.user === stale.user ? fresh.user : latest.user });
    }
  } catch (error) {
    if (!hasCode(error, 'unauthenticated')) throw error;
    if (reloadSession()?.refreshToken === stale.refreshToken) {
      setFarewell(error.accountDeleted ? 'deleted' : 'ended');
      saveSession(null);
    }
  }
  return requireSession(stale.id);
}

const refreshes = new Map<string, Promise<StoredSession>>();

function renew(stale: StoredSession): Promise<StoredSession> {
  const latest = requireSession(stale.id);
  if (latest.refreshToken !== stale.refreshToken) return Promise.resolve(latest);
  const running = refreshes.get(stale.id) ?? refresh(latest).finally(() => refreshes.delete(stale.id));
  refreshes.set(stale.id, running);
  return running;
}

/**
 * Runs `attempt` with a valid access token, after at most one refresh that all waiting calls share.
 * A call never crosses into another session: neither its repeat nor its reply.
 */
export async function withAccessToken<T>(attempt: (accessToken: string) => Promise<T>): Promise<T> {
  const session = requireSession();
  const run = async ({ accessToken }: StoredSession): Promise<T> => {
    const reply = await attempt(accessToken);
    requireSession(session.id);
    return reply;
  };

  if (session.renewAt === null || Date.now() < session.renewAt) {
    try {
      return await run(session);
    } catch (error) {
      if (!hasCode(error, 'unauthenticated')) throw error;
    }
  }
  return run(await renew(session));
}
