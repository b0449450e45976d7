import type { InboxPage } from '@poultry-market/domain';
import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '@/context/session';
import { api } from '@/lib/api';
import { isOnline } from '@/lib/api/connectivity';
import { queryKeys } from '@/lib/query-keys';
import { refreshQueries } from '@/lib/refresh-queries';

type Inbox = InfiniteData<InboxPage>;

const inboxQuery = infiniteQueryOptions({
  queryKey: queryKeys.inbox,
  queryFn: ({ pageParam, signal }) =>
    api.get<InboxPage>('/notifications', { query: { cursor: pageParam }, signal }),
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page) => page.nextCursor,
  // The poll says when it has changed. Otherwise the bell on each new screen would fetch it again.
  staleTime: Infinity,
});

function useInboxPart<Part>(select: (inbox: Inbox) => Part): UseInfiniteQueryResult<Part> {
  const enabled = Boolean(useSession().user?.role);
  return useInfiniteQuery({ ...inboxQuery, enabled, select });
}

const whole = (inbox: Inbox): Inbox => inbox;
const newestPage = (inbox: Inbox): InboxPage | undefined => inbox.pages[0];
const unreadCount = (inbox: Inbox): number => newestPage(inbox)?.unread ?? 0;

export function useInbox(): UseInfiniteQueryResult<Inbox> {
  return useInboxPart(whole);
}

export function useNewestNotifications(): InboxPage | undefined {
  return useInboxPart(newestPage).data;
}

export function useUnreadCount(): number {
  return useInboxPart(unreadCount).data ?? 0;
}

/** With no id, all of them. */
function markedRead(inbox: Inbox, id?: string): Inbox {
  const wasUnread = inbox.pages.some((page) => page.items.some((item) => item.id === id && !item.read));
  const unread = id === undefined ? 0 : Math.max(0, unreadCount(inbox) - Number(wasUnread));
  const pages = inbox.pages.map((page) => ({
    ...page,
    unread,
    items: page.items.map((item) => (id === undefined || item.id === id ? { ...item, read: true } : item)),
  }));
  return { ...inbox, pages };
}

function useShowAsRead(): (id?: string) => void {
  const client = useQueryClient();
  return (id) => {
    client.setQueryData<Inbox>(queryKeys.inbox, (inbox) => inbox && markedRead(inbox, id));
    // A fetch that began before the write would bring the marker back.
    if (client.isFetching({ queryKey: queryKeys.inbox })) void refreshQueries(client, [queryKeys.inbox]);
  };
}

export function useMarkRead(): UseMutationResult<void, Error, string> {
  const showAsRead = useShowAsRead();
  return useMutation({
    mutationFn: (id: string) => api.send<void>('POST', `/notifications/${id}/read`),
    onSuccess: (_reply, id) => showAsRead(id),
  });
}

/** Opening an order, from wherever, is reading what the inbox says of it. */
export function useMarkReadOnOpening(orderId: string): void {
  const client = useQueryClient();
  const { mutateAsync } = useMarkRead();
  useEffect(() => {
    const pages = isOnline() ? (client.getQueryData<Inbox>(queryKeys.inbox)?.pages ?? []) : [];
    const unread = pages
      .flatMap((page) => page.items)
      .filter((item) => item.orderId === orderId && !item.read);
    // One that fails stays unread, which the inbox shows.
    void Promise.allSettled(unread.map((item) => mutateAsync(item.id)));
  }, [client, mutateAsync, orderId]);
}

export function useMarkAllRead(): UseMutationResult<void, Error, void> {
  const showAsRead = useShowAsRead();
  return useMutation({
    mutationFn: () => api.send<void>('POST', '/notifications/read'),
    onSuccess: () => showAsRead(),
  });
}
