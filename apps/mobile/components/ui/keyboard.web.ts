export { Fragment as KeyboardProvider } from 'react';

/** A browser makes room for its keyboard by itself. */
export function useKeyboardHeight(): number {
  return 0;
}
