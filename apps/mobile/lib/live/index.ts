import { QueryObserver } from '@tanstack/react-query';
import { isOnline, onConnectivityChange } from '../api/connectivity';
import { catchUp, catchUpQuery } from '../copy/catch-up';
import { POLL_INTERVAL_MS, queryClient } from '../copy/query-client';
import { isVisible, onVisibilityChange } from '../device/visibility';
import type { Unsubscribe } from '../runtime/listeners';
import { holdEventStream } from './event-stream';

/** Catches up at the start, at each event, on return to the app or to a signal, and every 30 seconds. */
export function startLiveUpdates(): Unsubscribe {
  let releaseStream: Unsubscribe | undefined;

  function holdStreamIfUseful(): void {
    releaseStream?.();
    releaseStream = isVisible() && isOnline() ? holdEventStream(() => void catchUp()) : undefined;
  }

  const poll = new QueryObserver(queryClient, {
    ...catchUpQuery,
    refetchInterval: POLL_INTERVAL_MS,
    // A hidden browser tab can still ring.
    refetchIntervalInBackground: true,
  });
  const subscriptions = [
    poll.subscribe(() => undefined),
    onVisibilityChange(holdStreamIfUseful),
    onConnectivityChange(holdStreamIfUseful),
    () => releaseStream?.(),
  ];
  holdStreamIfUseful();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
