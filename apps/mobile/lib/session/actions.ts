import type { Credentials, Me } from '@poultry-market/domain';
import { api } from '../api';
import { type Call, exchange } from '../api/transport';
import { hasCode } from '../api/failures';
import { newId } from '../runtime/ids';
import { lastingId } from '../storage/preferences';
import { setFarewell } from './farewell';
import { reloadSession, saveSession, type StoredSession } from './store';
import { requestSession, requireSession } from './tokens';

/** Kept until it succeeds, so that a repeat, by the user or by the phone itself, signs in to the account that it made. */
let registrationKey = newId();

/** By it the server lets the owner in while strangers guess at the password. */
function fromThisDevice(credentials: Credentials): Credentials {
  return { ...credentials, deviceId: lastingId('device-id') };
}

async function open(call: Omit<Call, 'method'>): Promise<void> {
  saveSession({ ...(await requestSession(call)), id: newId() });
  setFarewell(null);
  registrationKey = newId();
}

async function endOnServer({ accessToken, refreshToken }: StoredSession): Promise<void> {
  const logOut = (token: string): Promise<unknown> =>
    exchange({ method: 'POST', path: '/auth/logout' }, token);
  try {
    await logOut(accessToken);
  } catch (error) {
    if (!hasCode(error, 'unauthenticated')) throw error;
    await logOut((await requestSession({ path: '/auth/refresh', body: { refreshToken } })).accessToken);
  }
}

export const sessionActions = {
  signIn: (body: Credentials): Promise<void> => open({ path: '/auth/login', body: fromThisDevice(body) }),

  register: (body: Credentials): Promise<void> =>
    open({ path: '/auth/register', body: fromThisDevice(body), idempotencyKey: registrationKey }),

  /** Another device may have edited the profile. */
  async reloadProfile(signal?: AbortSignal): Promise<void> {
    const before = requireSession().user;
    const user = await api.get<Me>('/me', { signal });
    // A profile saved in the meantime is newer than this reply.
    if (requireSession().user === before) saveSession({ ...requireSession(), user });
  },

  /** Does not wait for the server. Offline it is never told, but the only copy of the tokens is gone. */
  async signOut(): Promise<void> {
    const ended = reloadSession();
    saveSession(null);
    if (ended) endOnServer(ended).catch(() => undefined);
  },
};
