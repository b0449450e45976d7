import { AppState } from 'react-native';
import type { Unsubscribe } from '../runtime/listeners';

/** iOS is "inactive" under a system prompt or the app switcher, where the app can still be seen. */
export function isVisible(): boolean {
  return AppState.currentState !== 'background';
}

export function onVisibilityChange(listener: (visible: boolean) => void): Unsubscribe {
  let visible = isVisible();
  const subscription = AppState.addEventListener('change', (state) => {
    if (visible === (state !== 'background')) return;
    visible = !visible;
    listener(visible);
  });
  return () => subscription.remove();
}

export function onForeground(listener: () => void): Unsubscribe {
  return onVisibilityChange((visible) => {
    if (visible) listener();
  });
}
