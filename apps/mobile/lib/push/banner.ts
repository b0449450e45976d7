// Which notification the open app points out. It needs no permission.
import { Vibration } from 'react-native';
import { createListeners } from '../runtime/listeners';

const VISIBLE_MS = 10_000;

let shown: string | null = null;
let hiding: ReturnType<typeof setTimeout> | undefined;
const listeners = createListeners();

export const onBannerChange = listeners.add;

export function bannerId(): string | null {
  return shown;
}

export function showBanner(notificationId: string | null): void {
  shown = notificationId;
  clearTimeout(hiding);
  if (shown) {
    Vibration.vibrate();
    hiding = setTimeout(() => showBanner(null), VISIBLE_MS);
  }
  listeners.notify();
}
