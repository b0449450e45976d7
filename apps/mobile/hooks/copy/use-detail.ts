import type { Page } from '@poultry-market/domain';
import {
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useLayoutEffect, useMemo } from 'react';
import { api } from '@/lib/api';
import { ApiError } from '@/lib/api/failures';
import { refreshQueries } from '@/lib/refresh-queries';

export interface Resource {
  path: string;
  lists: QueryKey;
  detail: (id: string) => QueryKey;
}

interface Sighting<Item> {
  item: Item;
  at: number;
}

function latestInLists<Item extends { id: string }>(
  client: QueryClient,
  resource: Resource,
  id: string,
): Sighting<Item> | undefined {
  const sightings = client
    .getQueryCache()
    .findAll({ queryKey: resource.lists })
    .flatMap(({ state }) => {
      const pages = (state.data as InfiniteData<Page<Item>> | undefined)?.pages ?? [];
      const item = pages.flatMap((page) => page.items).find((row) => row.id === id);
      return item ? [{ item, at: state.dataUpdatedAt }] : [];
    });
  return sightings.sort((a, b) => b.at - a.at)[0];
}

/** The id may come from a link, so it is never trusted to be one path segment. */
export function fetchDetail<Item>(resource: Resource, id: string, signal?: AbortSignal): Promise<Item> {
  return api.get<Item>(`${resource.path}/${encodeURIComponent(id)}`, { signal });
}

/** By the row's own plain fields: the detail's parties carry more than the row's. */
function contradicts(item: object, row: object | undefined): boolean {
  const fresh = new Map(Object.entries(item));
  return Object.entries(row ?? {}).some(
    ([field, value]) => typeof value !== 'object' && fresh.get(field) !== value,
  );
}

/** So that Back does not return to a card which the detail has just shown to be wrong. */
function refreshLists(client: QueryClient, { lists }: Resource): void {
  if (client.isFetching({ queryKey: lists }) === 0) void refreshQueries(client, [lists]);
}

/** Opens at once, and offline, from the row that was tapped; the server's fuller answer follows. */
export function useDetail<Item extends { id: string }>(resource: Resource, id: string): UseQueryResult<Item> {
  const client = useQueryClient();
  const tapped = useMemo(() => latestInLists<Item>(client, resource, id), [client, resource, id]);
  const listed = (): Item | undefined => latestInLists<Item>(client, resource, id)?.item;

  // A detail cached on an earlier visit must not contradict the newer row that led here.
  useLayoutEffect(() => {
    const cachedAt = client.getQueryState(resource.detail(id))?.dataUpdatedAt ?? 0;
    if (tapped && tapped.at > cachedAt) {
      client.setQueryData(resource.detail(id), tapped.item, { updatedAt: tapped.at });
    }
  }, [client, resource, id, tapped]);

  return useQuery<Item>({
    queryKey: resource.detail(id),
    queryFn: async ({ signal }) => {
      try {
        const item = await fetchDetail<Item>(resource, id, signal);
        if (contradicts(item, listed())) refreshLists(client, resource);
        return item;
      } catch (error) {
        if (error instanceof ApiError && error.code === 'not_found' && listed())
          refreshLists(client, resource);
        throw error;
      }
    },
    initialData: tapped?.item,
    initialDataUpdatedAt: tapped?.at,
  });
}
