import { onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { exchange, noteNetworkLoss } from './transport';
import type { Unsubscribe } from '../runtime/listeners';
import { isVisible, onForeground } from '../device/visibility';

const FIRST_PROBE_MS = 1000;
const SLOWEST_PROBE_MS = 10_000;

// The browser's own "online" event would be believed without a request having got through.
onlineManager.setEventListener(() => undefined);

export function isOnline(): boolean {
  return onlineManager.isOnline();
}

export function onConnectivityChange(listener: (online: boolean) => void): Unsubscribe {
  return onlineManager.subscribe(listener);
}

/**
 * The system may say that the network is gone, but only a reply says that it is back: a phone is often
 * "connected" to a signal that carries nothing. While offline, a tiny request looks for that reply.
 */
export function watchConnectivity(): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let watching = true;

  function probeAfter(delay: number): void {
    clearTimeout(timer);
    if (!watching || isOnline() || !isVisible()) return;
    timer = setTimeout(() => {
      const next = Math.min(Math.max(delay * 2, FIRST_PROBE_MS), SLOWEST_PROBE_MS);
      const again = (): void => probeAfter(next);
      exchange({ method: 'GET', path: '/health' }).then(again, again);
    }, delay);
  }

  const network = addNetworkStateListener(({ isConnected }) => {
    if (isConnected) probeAfter(0);
    else noteNetworkLoss();
  });
  const subscriptions = [
    onConnectivityChange(() => probeAfter(FIRST_PROBE_MS)),
    onForeground(() => probeAfter(0)),
  ];
  probeAfter(0);

  return () => {
    watching = false;
    clearTimeout(timer);
    network.remove();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
