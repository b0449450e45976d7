import type { Page } from '@poultry-market/domain';
import type { QueryKey } from '@tanstack/react-query';

const running: (() => void)[] = [];

function closeApp() {
  running.splice(0).forEach((stop) => stop());
}

afterEach(closeApp);

/** Starts the app's layer without screens. A second call is a restart: only the phone's storage is left. */
export function launch() {
  closeApp();
  jest.resetModules();
  const { InfiniteQueryObserver, QueryObserver } =
    require('@tanstack/react-query') as typeof import('@tanstack/react-query');
  const modules = {
    ...(require('@/lib/api') as typeof import('@/lib/api')),
    ...(require('@/lib/copy/query-client') as typeof import('@/lib/copy/query-client')),
    ...(require('@/lib/api/connectivity') as typeof import('@/lib/api/connectivity')),
    ...(require('@/lib/api/failures') as typeof import('@/lib/api/failures')),
    ...(require('@/lib/live') as typeof import('@/lib/live')),
    ...(require('@/lib/storage/preferences') as typeof import('@/lib/storage/preferences')),
    ...(require('@/lib/refresh-queries') as typeof import('@/lib/refresh-queries')),
    ...(require('@/lib/session/store') as typeof import('@/lib/session/store')),
    ...(require('@/lib/session/actions') as typeof import('@/lib/session/actions')).sessionActions,
  };
  const client = modules.createQueryClient();
  client.mount();
  running.push(modules.followSession(client), modules.watchConnectivity(), () => client.unmount());

  /** What a screen does with a list, given where its pages come from. */
  function showPages<Row>(queryKey: QueryKey, fetchPage: (cursor?: string) => Promise<Page<Row>>) {
    const observer = new InfiniteQueryObserver(client, {
      queryKey,
      queryFn: ({ pageParam }) => fetchPage(pageParam),
      initialPageParam: undefined as string | undefined,
      getNextPageParam: (page) => page.nextCursor,
    });
    const leave = observer.subscribe(() => undefined);
    running.push(leave);
    return {
      leave,
      result: () => observer.getCurrentResult(),
      rows: () => observer.getCurrentResult().data?.pages.flatMap((page) => page.items),
      loadMore: () => observer.fetchNextPage(),
    };
  }

  return {
    ...modules,
    client,
    showPages,
    showList: <Row>(queryKey: QueryKey, path: string) =>
      showPages(queryKey, (cursor) => modules.api.get<Page<Row>>(path, { query: { cursor } })),
    showDetail<Data>(queryKey: QueryKey, path: string) {
      const observer = new QueryObserver(client, { queryKey, queryFn: () => modules.api.get<Data>(path) });
      running.push(observer.subscribe(() => undefined));
      return () => observer.getCurrentResult();
    },
    goLive: () => void running.push(modules.startLiveUpdates(client)),
  };
}

export async function launchSignedIn(trader: { credentials: { identifier: string; password: string } }) {
  const app = launch();
  await app.signIn(trader.credentials);
  return app;
}
