import type { Unsubscribe } from '../runtime/listeners';
import { onForeground } from './visibility';

/** Installs the worker, and has it look for a new release on each return to the app. Plain http allows none. */
export function keepAppOnDevice(): Unsubscribe | undefined {
  if (__DEV__ || !('serviceWorker' in navigator)) return undefined;
  const ifOffline = (): void => undefined;
  const register = (): Promise<ServiceWorkerRegistration> => navigator.serviceWorker.register('/worker.js');
  register().catch(ifOffline);
  return onForeground(
    () =>
      void register()
        .then((worker) => worker.update())
        .catch(ifOffline),
  );
}
