import { useSyncExternalStore } from 'react';
import { isOnline, onConnectivityChange } from '@/lib/api/connectivity';

/** Whether our server answers. AccountQueryProvider keeps looking for it while it does not. */
export function useOnline(): boolean {
  return useSyncExternalStore(onConnectivityChange, isOnline);
}
