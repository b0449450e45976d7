import { createListeners } from '../runtime/listeners';

/** Longer than the gap between the two taps of a double tap, and shorter than reading a question. */
export const DOUBLE_TAP_MS = 450;

let lowering: ReturnType<typeof setTimeout> | undefined;
const listeners = createListeners();

export const onShieldChange = listeners.add;

export function isShieldUp(): boolean {
  return lowering !== undefined;
}

/** What lies under the thumb is about to change, so for a moment no tap reaches any control. */
export function raiseShield(): void {
  clearTimeout(lowering);
  lowering = setTimeout(() => {
    lowering = undefined;
    listeners.notify();
  }, DOUBLE_TAP_MS);
  listeners.notify();
}
