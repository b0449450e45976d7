import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { watchConnectivity } from '@/lib/api/connectivity';
import { queryClient } from '@/lib/copy/query-client';

export function AccountQueryProvider({ children }: PropsWithChildren): ReactElement {
  useEffect(watchConnectivity, []);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
