import type { Counts, InboxPage } from '@poultry-market/domain';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { api } from '../api';
import { isOnline, onConnectivityChange } from '../api/connectivity';
import { isOutcomeUnknown } from '../api/failures';
import type { Unsubscribe } from '../runtime/listeners';
import { queryKeys } from '../query-keys';
import { refreshQueries } from '../refresh-queries';
import { isVisible, onVisibilityChange } from '../device/visibility';
import { coalesce } from './coalesce';
import { holdEventStream } from './event-stream';

export const POLL_INTERVAL_MS = 30_000;
const PAUSE_BETWEEN_REFRESHES_MS = 500;
const CHANGED_BY_AN_ORDER = [queryKeys.orders, queryKeys.offers, queryKeys.counts, queryKeys.notifications];

/** A failed check needs no handling: the transport has noted it, and the next poll checks again. */
const untilNextPoll = (): void => undefined;

/**
 * Keeps the cache in step with the server. Prepaid data is dear, so each check is one tiny request,
 * and lists are refetched only when an event or a check says that something has changed.
 */
export function startLiveUpdates(client: QueryClient): Unsubscribe {
  const refresh = coalesce(() => refreshQueries(client, CHANGED_BY_AN_ORDER), PAUSE_BETWEEN_REFRESHES_MS);
  let releaseStream: Unsubscribe | undefined;
  let streaming = false;
  let mayHaveMissedEvents = true;
  let countsAtLastRefresh: string | undefined;

  async function checkInbox(): Promise<void> {
    const latest = await api.get<InboxPage>('/notifications', { query: { limit: 1 } });
    const shown = client.getQueryData<InfiniteData<InboxPage>>(queryKeys.inbox)?.pages[0];
    if (latest.items[0]?.id !== shown?.items[0]?.id) refresh.request();
    else if (latest.unread !== shown?.unread) await refreshQueries(client, [queryKeys.notifications]);
  }

  /** Orders only ever move forward, so the counts per status differ after any event that was missed. */
  async function catchUp(): Promise<void> {
    const wasStreaming = streaming;
    const counts = JSON.stringify(await api.get<Counts>('/me/counts'));
    if (wasStreaming && streaming) mayHaveMissedEvents = false;
    if (counts !== countsAtLastRefresh) refresh.request();
    countsAtLastRefresh = counts;
  }

  /** It goes on in a hidden browser tab, which can still ring. A phone suspends it with the app. */
  function poll(): void {
    checkInbox().catch(untilNextPoll);
    if (!isVisible() || !isOnline()) return;
    if (mayHaveMissedEvents) catchUp().catch(untilNextPoll);
    void client.refetchQueries(
      { type: 'active', predicate: (query) => isOutcomeUnknown(query.state.error) },
      { cancelRefetch: false },
    );
  }

  function holdStreamIfUseful(): void {
    releaseStream?.();
    releaseStream = undefined;
    if (!isVisible() || !isOnline()) return;
    releaseStream = holdEventStream({
      onOpen() {
        streaming = true;
        catchUp().catch(untilNextPoll);
      },
      onOrderChanged: refresh.request,
      onClose() {
        streaming = false;
        mayHaveMissedEvents = true;
      },
    });
  }

  function onAvailabilityChange(available: boolean): void {
    holdStreamIfUseful();
    if (available) checkInbox().catch(untilNextPoll);
  }

  const timer = setInterval(poll, POLL_INTERVAL_MS);
  const subscriptions = [
    onVisibilityChange(onAvailabilityChange),
    onConnectivityChange(onAvailabilityChange),
  ];
  holdStreamIfUseful();

  return () => {
    clearInterval(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
    releaseStream?.();
    refresh.stop();
  };
}
