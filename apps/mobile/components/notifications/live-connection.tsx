import { useEffect } from 'react';
import { usePush } from '@/hooks/notifications/use-push';
import { startLiveUpdates } from '@/lib/live';

/** Mounted once for each session. It draws nothing, so that each event re-renders only this. */
export function LiveConnection(): null {
  useEffect(startLiveUpdates, []);
  usePush();
  return null;
}
