import type { List } from '@/lib/copy/lists';
import type { Trader } from './market';
import { settle, stopClock } from './time';

// The one thing that a list asks of the navigator.
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

const running: (() => void)[] = [];

function closeApp() {
  running
    .splice(0)
    .reverse()
    .forEach((stop) => stop());
}

afterEach(closeApp);

/** Starts the app's layer without screens. A second call is a restart: only the phone's storage is left. */
export function launch() {
  closeApp();
  jest.resetModules();
  const modules = {
    ...(require('@/lib/api') as typeof import('@/lib/api')),
    ...(require('@/lib/api/connectivity') as typeof import('@/lib/api/connectivity')),
    ...(require('@/lib/api/failures') as typeof import('@/lib/api/failures')),
    ...(require('@/lib/copy/catch-up') as typeof import('@/lib/copy/catch-up')),
    ...(require('@/lib/copy/lists') as typeof import('@/lib/copy/lists')),
    ...(require('@/lib/copy/query-client') as typeof import('@/lib/copy/query-client')),
    ...(require('@/lib/copy/store') as typeof import('@/lib/copy/store')),
    ...(require('@/lib/copy/view') as typeof import('@/lib/copy/view')),
    ...(require('@/lib/live') as typeof import('@/lib/live')),
    ...(require('@/lib/storage/preferences') as typeof import('@/lib/storage/preferences')),
    ...(require('@/lib/session/store') as typeof import('@/lib/session/store')),
    ...(require('@/lib/session/actions') as typeof import('@/lib/session/actions')).sessionActions,
    ...(require('@/lib/writes') as typeof import('@/lib/writes')),
    ...(require('@/hooks/copy/use-detail') as typeof import('@/hooks/copy/use-detail')),
    ...(require('@/hooks/copy/use-list') as typeof import('@/hooks/copy/use-list')),
  };
  const { queryClient } = modules;
  queryClient.mount();
  running.push(
    () => queryClient.clear(),
    () => queryClient.unmount(),
    modules.watchConnectivity(),
  );

  /** Stands for a screen that calls the hook. */
  function show<Shown>(useShown: () => Shown) {
    const { QueryClientProvider } = require('@tanstack/react-query');
    const { jsx } = require('react/jsx-runtime');
    // Replies arrive when the server sends them, which no act() can enclose.
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
    let shown: Shown;
    const Screen = () => void (shown = useShown());
    const { unmount } = require('react-test-renderer').create(
      jsx(QueryClientProvider, { client: queryClient, children: jsx(Screen, {}) }),
    );
    running.push(unmount);
    return Object.assign(() => shown, { leave: unmount as () => void });
  }

  return {
    ...modules,
    view: () => modules.viewOf(modules.currentCopy()),
    showList: <Row extends { id: string }>(list: List<Row>) => show(() => modules.useList(list)),
    showDetail: <Table extends 'offers' | 'orders'>(table: Table, id: string) =>
      show(() => modules.useDetail(table, id)),
    goLive: () => void running.push(modules.startLiveUpdates()),
  };
}

export type App = ReturnType<typeof launch>;

export async function launchSignedIn(trader: Pick<Trader, 'credentials'>) {
  const app = launch();
  await app.signIn(trader.credentials);
  return app;
}

/** Starts the app, or restarts it, and lets it catch up. The clock is stopped, so no poll hides a fault. */
export async function launchLive(signingIn?: Trader) {
  if (signingIn) stopClock();
  const app = signingIn ? await launchSignedIn(signingIn) : launch();
  app.goLive();
  await settle();
  return app;
}
