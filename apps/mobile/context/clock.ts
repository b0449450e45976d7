import { useSyncExternalStore } from 'react';
import { onForeground } from '@/lib/device/visibility';

const MINUTE_MS = 60_000;
const TICK_MS = 20_000;

/** Not one timer until the next change: timers stand still while a phone sleeps, and its clock can be set. */
export function onTick(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_MS);
  const stopWatching = onForeground(listener);
  return () => {
    clearInterval(timer);
    stopWatching();
  };
}

/** The time, to the minute. */
export function useNow(): number {
  return useSyncExternalStore(onTick, () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS);
}
