import type { Page } from '@poultry-market/domain';
import { useIsFocused } from '@react-navigation/native';
import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useMemo, useRef, useState } from 'react';
import { api } from '@/lib/api';
import { queryKeys } from '@/lib/query-keys';
import { refreshFromTop } from '@/lib/refresh-queries';

export interface Paged<Item> {
  items: Item[];
  loaded: boolean;
  error: Error | null;
  updatedAt: number;
  refresh: () => void;
  /** Only for a refresh that the user asked for. */
  refreshing: boolean;
  hasMore: boolean;
  loadMore: () => void;
  loadingMore: boolean;
  moreFailed: boolean;
}

export function usePages<Item>(
  key: QueryKey,
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>,
): Paged<Item> {
  const client = useQueryClient();
  const [refreshing, setRefreshing] = useState(false);
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return {
    items,
    loaded: query.data !== undefined,
    error: query.isFetchNextPageError ? null : query.error,
    updatedAt: query.dataUpdatedAt,
    refreshing,
    refresh: () => {
      setRefreshing(true);
      void refreshFromTop(client, [key, queryKeys.counts]).then(() => setRefreshing(false));
    },
    hasMore: query.hasNextPage,
    loadMore: () => void loadNextPage(),
    loadingMore: query.isFetchingNextPage,
    moreFailed: query.isFetchNextPageError,
  };

  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // Cancelling a refresh under way would leave the old rows passing for fresh.
    if (query.isFetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }
}

/** No event announces another farmer's offer, so coming back to a list this old fetches it again. */
const AGED_MS = 15_000;

export function usePagedRoute<Item>(
  key: QueryKey,
  path: string,
  query: Record<string, string | undefined>,
): Paged<Item> {
  const pages = useInfiniteQuery({
    queryKey: key,
    queryFn: ({ pageParam, signal }) =>
      api.get<Page<Item>>(path, { query: { ...query, cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
  const { dataUpdatedAt, refetch } = pages;
  const focused = useIsFocused();
  const wasFocused = useRef(focused);
  useEffect(() => {
    const returned = focused && !wasFocused.current;
    wasFocused.current = focused;
    if (returned && Date.now() - dataUpdatedAt > AGED_MS) void refetch({ cancelRefetch: false });
  }, [focused, dataUpdatedAt, refetch]);
  return usePages(key, pages);
}
