import { QueryClient } from '@tanstack/react-query';
import { isOnline } from '../api/connectivity';
import { isOutcomeUnknown } from '../api/failures';
import type { Unsubscribe } from '../runtime/listeners';
import { queryKeys } from '../query-keys';
import { currentSession, onSessionChange } from '../session/store';
import { fetchListWithinBudget } from '../cache/lists';
import { belongsToAccount, persistCache, restoreCache } from '../cache/persistence';

export function createQueryClient(): QueryClient {
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        // Always try: a request is how the app learns that it is offline, or back.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failures, error) => failures < 1 && isOutcomeUnknown(error) && isOnline(),
        // The cache is bounded by count instead, so that an old list is still there without a signal.
        gcTime: Infinity,
      },
      // By default a write made offline would be held back and sent later.
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });
  for (const lists of [queryKeys.offerLists, queryKeys.orderLists, queryKeys.inbox]) {
    client.setQueryDefaults(lists, { persister: fetchListWithinBudget });
  }
  restoreCache(client);
  return client;
}

/** Mounted screens hold on to their queries, so those are emptied in place; removing them would not reach the screen. */
function emptyCache(client: QueryClient): void {
  const cache = client.getQueryCache();
  for (const query of cache.findAll({ predicate: belongsToAccount })) {
    void query.cancel({ silent: true });
    query.setState({
      data: undefined,
      dataUpdatedAt: 0,
      error: null,
      status: 'pending',
      fetchStatus: 'idle',
    });
    if (query.getObserversCount() === 0) cache.remove(query);
  }
  client.getMutationCache().clear();
}

/** Keeps the cache stored, and swaps its contents in the same tick in which the session changes. */
export function followSession(client: QueryClient): Unsubscribe {
  let owner = currentSession()?.id;
  let stopPersisting = persistCache(client);

  const stopFollowing = onSessionChange(() => {
    if (currentSession()?.id === owner) return;
    owner = currentSession()?.id;
    stopPersisting();
    emptyCache(client);
    restoreCache(client);
    stopPersisting = persistCache(client);
    if (owner) void client.refetchQueries({ type: 'active', predicate: belongsToAccount });
  });

  return () => {
    stopFollowing();
    stopPersisting();
  };
}
