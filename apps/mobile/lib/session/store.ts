import type { Me } from '@poultry-market/domain';
import { z } from 'zod';
import { parseJson } from '../runtime/json';
import { createListeners } from '../runtime/listeners';
import { accountStore } from '../storage/stores';
import { vault } from '../storage/vault';

// For the whole app, here because the stored session is the first thing parsed. Otherwise zod compiles
// schemas with `new Function`, which the web build's content security policy forbids.
z.config({ jitless: true });

export const tokensAndUser = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: z.custom<Me>((user) => z.object({ id: z.string() }).safeParse(user).success),
});

const storedSession = tokensAndUser.extend({
  /** Made at sign-in and kept across refreshes. It tells whose reply or stored value something is. */
  id: z.string(),
  /** When to replace the access token, by this device's clock. */
  renewAt: z.number().nullable(),
});

export type StoredSession = z.infer<typeof storedSession>;

/** Undefined until the vault has been read; a locked phone can refuse that for a while. */
let session: StoredSession | null | undefined;
let lastSeenInVault: string | null | undefined;
const listeners = createListeners();

export const onSessionChange = listeners.add;

/** The keys of the account store start with this, so no session can read another's. */
export function accountPrefix(owner: StoredSession): string {
  return `${owner.id}.`;
}

function eraseOtherSessionsData(): void {
  const kept = session && accountPrefix(session);
  const foreign = accountStore.keys().filter((key) => !kept || !key.startsWith(kept));
  if (foreign.length > 0) accountStore.erase(foreign);
}

function adopt(next: StoredSession | null): void {
  const sameOwner = next !== null && next.id === session?.id;
  // An unchanged user keeps its identity, so that a token refresh re-renders nothing.
  const user = session && JSON.stringify(session.user) === JSON.stringify(next?.user) ? session.user : null;
  session = next && { ...next, user: user ?? next.user };
  if (!sameOwner) eraseOtherSessionsData();
  listeners.notify();
}

/** Takes over whatever another tab has stored. A vault that cannot be read changes nothing. */
export function reloadSession(): StoredSession | null | undefined {
  let stored: string | null;
  try {
    stored = vault.read();
  } catch (error) {
    console.warn('The stored session cannot be read yet', error);
    return session;
  }
  if (stored !== lastSeenInVault) {
    lastSeenInVault = stored;
    adopt(storedSession.safeParse(parseJson(stored)).data ?? null);
  }
  return session;
}

export function currentSession(): StoredSession | null | undefined {
  return session;
}

/** If the vault refuses, the session still lasts until the app closes. */
export function saveSession(next: StoredSession | null): void {
  try {
    vault.write(next && JSON.stringify(next));
    lastSeenInVault = vault.read();
  } catch (error) {
    console.warn('The session could not be stored', error);
  }
  adopt(next);
}

vault.onChange(reloadSession);
reloadSession();
