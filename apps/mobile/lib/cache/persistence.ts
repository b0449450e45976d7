import type { Query, QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { ApiError } from '../api/failures';
import { parseJson } from '../runtime/json';
import type { Unsubscribe } from '../runtime/listeners';
import { accountKeysStartingWith, readAccountValue, writeAccountValue } from '../storage/preferences';
import { queryKeys } from '../query-keys';
import { firstPages, isList, SHALLOW_PAGES, shorten, type List } from './lists';

/** Raise it when a cached reply changes shape: entries of another format are dropped. */
const FORMAT = 1;
const PREFIX = 'cache.';
const KEPT_FOR_MS = 14 * 24 * 60 * 60 * 1000;
/** Details are counted apart, so that opening many of them does not push out the lists. */
export const MOST_KEPT_OF_A_KIND = 20;

const cacheEntry = z.object({
  format: z.literal(FORMAT),
  key: z.array(z.unknown()).readonly(),
  fetchedAt: z.number(),
  data: z.unknown(),
});

export function belongsToAccount(query: Query): boolean {
  return query.queryKey[0] !== queryKeys.info[0];
}

function save({ queryKey: key, queryHash, state }: Query): void {
  const data = isList(key) ? firstPages(state.data as List, SHALLOW_PAGES) : state.data;
  const entry: z.infer<typeof cacheEntry> = { format: FORMAT, key, fetchedAt: state.dataUpdatedAt, data };
  writeAccountValue(PREFIX + queryHash, JSON.stringify(entry));
}

/** JSON turns the first page's missing cursor into null, which a refetch would send as a cursor. */
function revived(list: List): List {
  return { ...list, pageParams: list.pageParams.map((cursor) => cursor ?? undefined) };
}

function forget(query: Query): void {
  writeAccountValue(PREFIX + query.queryHash, null);
}

/** Bounds memory and storage alike. What is on screen is never evicted. */
function evictOldest(client: QueryClient): void {
  const cache = client.getQueryCache();
  for (const details of [true, false]) {
    const surplus = cache
      .findAll({ predicate: (query) => (query.queryKey[1] === 'detail') === details })
      .filter((query) => query.getObserversCount() === 0 && query.state.data !== undefined)
      .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
      .slice(MOST_KEPT_OF_A_KIND);
    for (const query of surplus) {
      forget(query);
      cache.remove(query);
    }
  }
}

/** Synchronous, so the first render already has the lists. All of it counts as stale. */
export function restoreCache(client: QueryClient): void {
  for (const name of accountKeysStartingWith(PREFIX)) {
    const entry = cacheEntry.safeParse(parseJson(readAccountValue(name))).data;
    if (entry && Date.now() - entry.fetchedAt < KEPT_FOR_MS) {
      const data = isList(entry.key) ? revived(entry.data as List) : entry.data;
      client.setQueryData(entry.key, data, { updatedAt: entry.fetchedAt });
    } else {
      writeAccountValue(name, null);
    }
  }
  evictOldest(client);
  void client.invalidateQueries({ refetchType: 'none' });
}

/** Stores each reply as it arrives, one row a query. A failed refetch leaves the row as it was. */
export function persistCache(client: QueryClient): Unsubscribe {
  return client.getQueryCache().subscribe((event) => {
    const query: Query = event.query;
    if (!belongsToAccount(query)) return;
    if (event.type === 'observerRemoved' && query.getObserversCount() === 0) shorten(query, SHALLOW_PAGES);
    if (event.type !== 'updated') return;

    if (event.action.type === 'success') {
      save(query);
      evictOldest(client);
    } else if (query.state.error instanceof ApiError && query.state.error.code === 'not_found') {
      forget(query);
    }
  });
}
