// A list is a view of the copy. Its pages only add rows there, and tell how far down it has no gaps.
import {
  type BrowseFilters,
  byLatestClosed,
  byNewest,
  DEFAULT_PAGE_SIZE,
  isOneOf,
  matchesBrowse,
  type Notification,
  OFFER_ORDERS,
  type OfferStatus,
  OPEN_ORDER_STATUSES,
  type Order,
  ORDER_STATUSES,
  type OrderStatus,
  type Page,
} from '@poultry-market/domain';
import type { InfiniteData, QueryKey, UseInfiniteQueryOptions } from '@tanstack/react-query';
import { api } from '../api';
import type { QueryParameters } from '../api/transport';
import { HISTORY } from './catch-up';
import { type HeldOffer, type Table, unlisting } from './copy';
import { queryClient } from './query-client';
import { absorb, changeCopy, currentCopy } from './store';
import type { View } from './view';

export interface List<Row> {
  readonly table: Table;
  readonly path: string;
  readonly query: QueryParameters;
  select(view: View): Row[];
  compare(a: Row, b: Row): number;
  /** For the user's own rows, which each catch-up keeps true: whether these are all of them. */
  isWhole?(view: View, rows: Row[]): boolean;
  /** For rows that nothing keeps true: a page has come, with this test for those that it should have held. */
  onPage?(isMissing: (row: Row) => boolean): void;
  /** For the same rows: when the oldest of them was seen. */
  seenAt?(rows: Row[]): number;
}

/** Where a page ended, or null after the last. */
type Edge<Row> = { cursor: string; row: Row } | null;

/** Starts the key of each query about strangers. */
export const MARKET = 'market';
/** No event announces another farmer's offer, so a Browse this old is fetched again on return. */
const BROWSE_FRESH_MS = 15_000;
/** Further down, that would cost a request for every page. The reader refreshes instead. */
const MOST_PAGES_REFETCHED = 3;

export function pagesQuery<Row extends { id: string }>(
  list: List<Row>,
): UseInfiniteQueryOptions<Edge<Row>, Error, InfiniteData<Edge<Row>>, QueryKey, Edge<Row>> {
  const { table, path, query, compare } = list;
  return {
    queryKey: [list.isWhole ? HISTORY : MARKET, path, query],
    initialPageParam: null,
    getNextPageParam: (edge) => edge,
    staleTime: ({ state }) =>
      list.isWhole || (state.data?.pages.length ?? 0) > MOST_PAGES_REFETCHED ? Infinity : BROWSE_FRESH_MS,
    async queryFn({ pageParam: above, signal }) {
      const { items, nextCursor } = await absorb(
        () => api.get<Page<Row>>(path, { query: { ...query, cursor: above?.cursor }, signal }),
        (page) => ({ [table]: page.items }),
      );
      const last = items.at(-1);
      const edge = last && nextCursor ? { cursor: nextCursor, row: last } : null;
      list.onPage?.(
        (row) =>
          !items.some(({ id }) => id === row.id) &&
          (!above || compare(above.row, row) < 0) &&
          (!edge || compare(row, edge.row) < 0),
      );
      return edge;
    },
  };
}

export function browseParameters(filters: BrowseFilters): QueryParameters {
  return { ...filters, region: filters.region?.join(','), minStockKg: filters.minStockKg?.toString() };
}

export function browseList(filters: BrowseFilters): List<HeldOffer> {
  const compare = OFFER_ORDERS[filters.sort];
  const isListed = (offer: HeldOffer): boolean => !offer.unlisted && matchesBrowse(offer, filters);
  return {
    table: 'offers',
    path: '/offers',
    query: browseParameters(filters),
    compare,
    select: ({ offers }) => offers.filter(isListed).sort(compare),
    onPage(isMissing) {
      const isGone = (offer: HeldOffer): boolean => isListed(offer) && isMissing(offer);
      if (!Object.values(currentCopy().offers).some(isGone)) return;
      changeCopy((copy) => unlisting(copy, isGone));
      // It may only have changed, and still belong under other filters. Their pages no longer tell.
      queryClient.removeQueries({
        queryKey: [MARKET],
        predicate: (query) => query.getObserversCount() === 0,
      });
    },
    seenAt: (rows) => rows.reduce((oldest, { seenAt }) => Math.min(oldest || seenAt, seenAt), 0),
  };
}

export function ownOffersList(status: OfferStatus): List<HeldOffer> {
  return {
    table: 'offers',
    path: '/me/offers',
    query: { status },
    compare: byNewest,
    select: ({ offers }) => offers.filter((offer) => !offer.unlisted && offer.status === status),
    isWhole: ({ counts }, rows) => rows.length === counts?.offers[status],
  };
}

interface OrderFilters {
  /** Without any, every order. */
  readonly statuses?: readonly OrderStatus[];
  readonly offerId?: string;
}

export function countOrders(
  { counts }: View,
  statuses: readonly OrderStatus[] = ORDER_STATUSES,
): number | undefined {
  return counts ? statuses.reduce((sum, status) => sum + counts.orders[status], 0) : undefined;
}

export function ordersList({ statuses, offerId }: OrderFilters): List<Order> {
  // A status from a newer server must be in some tab, and a buyer has none for all.
  const matches = ({ status }: Order): boolean =>
    statuses?.includes(isOneOf(ORDER_STATUSES, status) ? status : 'cancelled') ?? true;
  const closed = statuses?.every((status) => !isOneOf(OPEN_ORDER_STATUSES, status));
  const compare = closed ? byLatestClosed : byNewest;
  return {
    table: 'orders',
    path: '/orders',
    query: { status: statuses?.join(','), offerId, sort: closed ? 'closed' : undefined },
    compare,
    select: ({ orders }) =>
      orders.filter((order) => (offerId ?? order.offerId) === order.offerId && matches(order)).sort(compare),
    isWhole: (view) =>
      statuses?.every((status) => isOneOf(OPEN_ORDER_STATUSES, status)) ||
      view.orders.filter(matches).length === countOrders(view, statuses),
  };
}

export const inboxList: List<Notification> = {
  table: 'notifications',
  path: '/notifications',
  query: {},
  compare: byNewest,
  select: (view) => view.notifications,
  // The open business comes with a full page of them, if there is one.
  isWhole: (_view, rows) => rows.length < DEFAULT_PAGE_SIZE,
};
