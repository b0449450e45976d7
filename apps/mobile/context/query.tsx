import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { createQueryClient, followSession } from '@/lib/copy/query-client';
import { watchConnectivity } from '@/lib/api/connectivity';
import { onVisibilityChange } from '@/lib/device/visibility';

focusManager.setEventListener(onVisibilityChange);

/** One client for the app's whole life, holding the data of whoever is signed in. */
export function AccountQueryProvider({ children }: PropsWithChildren): ReactElement {
  const [client] = useState(createQueryClient);
  // A layout effect runs before the children's first requests start.
  useLayoutEffect(() => followSession(client), [client]);
  useEffect(watchConnectivity, []);

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
