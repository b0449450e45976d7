import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useOnline } from '@/context/connectivity';
import { catchUp } from '@/lib/copy/catch-up';
import { type List, pagesQuery } from '@/lib/copy/lists';
import { queryClient } from '@/lib/copy/query-client';
import { useCaughtUp, useView } from './use-view';

export interface Paged<Item> {
  items: Item[];
  /** False while an empty list may only mean that its rows have not come. */
  loaded: boolean;
  /** The last row down to which it has no gaps: null when it is whole, and undefined while that is not known. */
  edge: Item | null | undefined;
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

/** Starts the key of what is fetched again with each refresh, such as the pickers' counts. */
export const HINTS = 'hints';

export function useList<Row extends { id: string }>(list: List<Row>): Paged<Row> {
  const { rows, waiting, whole } = useView((view) => {
    const held = list.select(view);
    const isWaiting = list.isWhole !== undefined && view.counts === null;
    return { rows: held, waiting: isWaiting, whole: !isWaiting && Boolean(list.isWhole?.(view, held)) };
  });
  const caughtUp = useCaughtUp();
  const online = useOnline();
  const options = pagesQuery(list);
  const pages = useInfiniteQuery({ ...options, enabled: useIsFocused() && !waiting && !whole });
  const [refreshing, setRefreshing] = useState(false);

  const lastPage = pages.data?.pages.at(-1);
  // Below the last page lie rows that are held by chance, with gaps between. Offline, they beat nothing.
  const edge = online && !whole ? lastPage : null;
  const { compare } = list;
  const items = useMemo(
    () => (edge ? rows.filter((row) => compare(row, edge.row) <= 0) : rows),
    [rows, edge, compare],
  );

  async function refresh(): Promise<void> {
    setRefreshing(true);
    void queryClient.invalidateQueries({ queryKey: [HINTS] });
    await Promise.all([catchUp(), queryClient.resetQueries({ queryKey: options.queryKey })]);
    setRefreshing(false);
  }

  return {
    items,
    edge: whole ? null : lastPage && lastPage.row,
    loaded: whole || items.length > 0 || pages.data !== undefined,
    error: (whole || pages.isFetchNextPageError ? null : pages.error) ?? caughtUp.error,
    updatedAt: list.seenAt?.(items) ?? caughtUp.at,
    refreshing,
    refresh: () => void refresh(),
    hasMore: !whole && pages.hasNextPage,
    loadMore: () => void (!whole && pages.hasNextPage && pages.fetchNextPage({ cancelRefetch: false })),
    loadingMore: pages.isFetchingNextPage,
    moreFailed: pages.isFetchNextPageError,
  };
}
