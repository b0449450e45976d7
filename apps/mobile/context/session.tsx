import type { Me } from '@poultry-market/domain';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { sessionActions } from '@/lib/session/actions';
import { currentSession, onSessionChange, reloadSession } from '@/lib/session/store';
import { onForeground } from '@/lib/device/visibility';

type SessionValue = typeof sessionActions & {
  readonly status: 'loading' | 'signedOut' | 'signedIn';
  readonly user: Me | null;
};

const VAULT_RETRY_MS = 1000;
const VAULT_RETRIES = 5;

const SessionContext = createContext<SessionValue | null>(null);

function currentUser(): Me | null | undefined {
  const session = currentSession();
  return session && session.user;
}

/**
 * Secure storage that cannot be read is tried again, and never erased. After a few tries the user may
 * sign in anew, and the stored session still returns if a later try succeeds first.
 */
function useWaitForVault(unread: boolean): boolean {
  const [retries, setRetries] = useState(0);
  const waiting = unread && retries < VAULT_RETRIES;

  useEffect(() => (unread ? onForeground(reloadSession) : undefined), [unread]);
  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(() => {
      reloadSession();
      setRetries(retries + 1);
    }, VAULT_RETRY_MS);
    return () => clearTimeout(timer);
  }, [waiting, retries]);

  return waiting;
}

export function SessionProvider({ children }: PropsWithChildren): ReactElement {
  const user = useSyncExternalStore(onSessionChange, currentUser);
  const waiting = useWaitForVault(user === undefined);

  const value = useMemo((): SessionValue => {
    if (user) return { ...sessionActions, status: 'signedIn', user };
    return { ...sessionActions, status: waiting ? 'loading' : 'signedOut', user: null };
  }, [user, waiting]);

  return <SessionContext value={value}>{children}</SessionContext>;
}

export function useSession(): SessionValue {
  const value = useContext(SessionContext);
  if (!value) throw new Error('useSession needs a SessionProvider above it');
  return value;
}
