import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { shorten } from './cache/lists';
import { isOnline } from './api/connectivity';

async function refresh(client: QueryClient, queryKey: QueryKey): Promise<void> {
  // A reader is waiting for a first reply or for the next page, so those arrive first.
  const awaited = client
    .getQueryCache()
    .findAll({ queryKey })
    .filter(({ state }) => state.data === undefined || state.fetchMeta?.fetchMore);
  await Promise.all(awaited.map((query) => query.promise?.catch(() => undefined)));
  // Any other reply on its way may date from before the change, and would be taken for fresh.
  await client.cancelQueries({ queryKey });
  await client.invalidateQueries({ queryKey });
}

/**
 * Refetches what is mounted under these keys and marks the rest as stale. Lists keep their length and
 * the reader's place, at four requests at most. It never rejects: each query holds its own error.
 */
export async function refreshQueries(client: QueryClient, keys: readonly QueryKey[]): Promise<void> {
  await Promise.all(keys.map((key) => refresh(client, key)));
}

/** For pull to refresh, where the reader is at the top: lists start again from one fresh page. */
export async function refreshFromTop(client: QueryClient, keys: readonly QueryKey[]): Promise<void> {
  for (const queryKey of keys) {
    await client.cancelQueries({ queryKey });
    // Offline the refetch would fail, and the pages given up could not be had again.
    if (isOnline())
      client
        .getQueryCache()
        .findAll({ queryKey })
        .forEach((query) => shorten(query, 1));
  }
  await refreshQueries(client, keys);
}
