import type { Credentials, Me, ProfileInput } from '@poultry-market/domain';
import { api } from '../api';
import { exchange } from '../api/transport';
import { hasCode } from '../api/failures';
import { newId } from '../runtime/ids';
import { reloadSession, saveSession, type StoredSession } from './store';
import { requestSession, requireSession } from './tokens';

async function open(path: string, credentials: Credentials): Promise<void> {
  saveSession({ ...(await requestSession(path, credentials)), id: newId() });
}

async function endOnServer({ accessToken, refreshToken }: StoredSession): Promise<void> {
  const logOut = (token: string): Promise<unknown> =>
    exchange({ method: 'POST', path: '/auth/logout' }, token);
  try {
    await logOut(accessToken);
  } catch (error) {
    if (!hasCode(error, 'unauthenticated')) throw error;
    await logOut((await requestSession('/auth/refresh', { refreshToken })).accessToken);
  }
}

export const sessionActions = {
  signIn: (credentials: Credentials): Promise<void> => open('/auth/login', credentials),

  register: (credentials: Credentials): Promise<void> => open('/auth/register', credentials),

  async saveProfile(profile: ProfileInput): Promise<void> {
    const user = await api.send<Me>('PUT', '/me', { body: profile });
    saveSession({ ...requireSession(), user });
  },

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

  async deleteAccount(): Promise<void> {
    await api.send('DELETE', '/me');
    saveSession(null);
  },
};
