import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { startLiveUpdates } from '@/lib/live';
import { useSessionId } from '../account/use-session-id';

/** Mount once, while a user who has a role is signed in. */
export function useLiveUpdates(): void {
  const client = useQueryClient();
  const sessionId = useSessionId();
  useEffect(() => (sessionId ? startLiveUpdates(client) : undefined), [client, sessionId]);
}
