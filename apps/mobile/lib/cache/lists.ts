import type { Page } from '@poultry-market/domain';
import type { InfiniteData, Query, QueryClient, QueryFunction, QueryKey } from '@tanstack/react-query';

type RowPage = Page<{ id: string }>;
export type List = InfiniteData<RowPage>;

/** Up to this depth a list is refreshed whole, and this much of it is kept once nobody is reading it. */
export const SHALLOW_PAGES = 3;

export function isList(key: QueryKey): boolean {
  return key[1] === 'list';
}

export function firstPages(list: List, count: number): List {
  return { pages: list.pages.slice(0, count), pageParams: list.pageParams.slice(0, count) };
}

/** Drops the pages below `count`, without passing the rest off as newly fetched. */
export function shorten(query: Query, count: number): void {
  const list = query.state.data as List | undefined;
  if (isList(query.queryKey) && list && list.pages.length > count) {
    query.setState({ data: firstPages(list, count) });
  }
}

function pageHolding(list: List, id: unknown): number {
  return list.pages.findIndex((page) => page.items.some((row) => row.id === id));
}

/**
 * Puts a refetched page in place of the rows that it covers. Rows have come and gone, so it may end in
 * the middle of an old page: the rest of that page then carries on from the fresh page's cursor.
 */
export function withFreshPage(list: List, index: number, fresh: RowPage): List {
  const freshIds = new Set(fresh.items.map((row) => row.id));
  const entries = list.pages.map((page, at) => ({ page, cursor: list.pageParams[at] }));
  const lastId = fresh.items.at(-1)?.id;
  const joinAt = fresh.nextCursor === null ? -1 : pageHolding(list, lastId);
  const joined = joinAt >= index ? list.pages[joinAt] : undefined;

  const below = joined
    ? [
        {
          page: {
            ...joined,
            items: joined.items.slice(joined.items.findIndex((row) => row.id === lastId) + 1),
          },
          cursor: fresh.nextCursor,
        },
        ...entries.slice(joinAt + 1),
      ]
    : [];
  const withoutRepeats = (part: typeof entries): typeof entries =>
    part.map(({ page, cursor }) => ({
      page: { ...page, items: page.items.filter((row) => !freshIds.has(row.id)) },
      cursor,
    }));

  const merged = [
    ...withoutRepeats(entries.slice(0, index)),
    { page: fresh, cursor: list.pageParams[index] },
    ...withoutRepeats(below).filter(({ page }) => page.items.length > 0),
  ];
  return { pages: merged.map(({ page }) => page), pageParams: merged.map(({ cursor }) => cursor) };
}

/** Where a reader can be: at the top, at the end, or back from the row that they opened last. */
function pagesInUse(client: QueryClient, key: QueryKey, list: List): number[] {
  const lastOpened = client
    .getQueryCache()
    .findAll({ queryKey: [key[0], 'detail'] })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((detail) => pageHolding(list, detail.queryKey[2]))
    .find((index) => index >= 0);
  const last = list.pages.length - 1;
  // Deepest first: replacing a page moves only those below it.
  return [...new Set([last, last - 1, lastOpened ?? 0, 0])].sort((a, b) => b - a);
}

type FetchContext = Parameters<QueryFunction>[0];

/**
 * Wraps every fetch of a list. TanStack Query would refetch each loaded page in turn; a deep list
 * instead refetches at most four and keeps the rest, so that it neither costs dear nor jumps.
 */
export async function fetchListWithinBudget(
  fetchAsUsual: (context: FetchContext) => unknown,
  context: FetchContext,
  query: Query,
): Promise<unknown> {
  let list = query.state.data as List | undefined;
  if (!list || list.pages.length <= SHALLOW_PAGES || query.state.fetchMeta?.fetchMore) {
    return fetchAsUsual(context);
  }
  const fetchPage = query.options.queryFn as QueryFunction<RowPage, QueryKey, unknown>;
  for (const index of pagesInUse(context.client, query.queryKey, list)) {
    const fresh = await fetchPage({ ...context, pageParam: list.pageParams[index], direction: 'forward' });
    list = withFreshPage(list, index, fresh);
  }
  return list;
}
