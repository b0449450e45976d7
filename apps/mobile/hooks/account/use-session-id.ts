import { useSyncExternalStore } from 'react';
import { currentSession, onSessionChange } from '@/lib/session/store';

/** Changes with every sign-in, so that an effect which serves one session starts afresh for the next. */
export function useSessionId(): string | undefined {
  return useSyncExternalStore(onSessionChange, () => currentSession()?.id);
}
