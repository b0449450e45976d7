import { focusManager, QueryClient } from '@tanstack/react-query';
import { isOnline } from '../api/connectivity';
import { isOutcomeUnknown } from '../api/failures';
import { onVisibilityChange } from '../device/visibility';
import { currentSession, onSessionChange } from '../session/store';

export const POLL_INTERVAL_MS = 30_000;

focusManager.setEventListener(onVisibilityChange);

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Always try: a request is how the app learns that it is offline, or back.
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failures, error) => failures < 1 && isOutcomeUnknown(error) && isOnline(),
      refetchInterval: ({ state }) => isOutcomeUnknown(state.error) && POLL_INTERVAL_MS,
    },
    // By default a write made offline would be held back and sent later.
    mutations: { networkMode: 'always', retry: false, gcTime: 0 },
  },
});

let owner = currentSession()?.id;
onSessionChange(() => {
  if (currentSession()?.id !== owner) queryClient.clear();
  owner = currentSession()?.id;
});
