import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from './keyboard';

/**
 * Makes room by plain layout. A footer moved by a transform keeps its old press region on iOS, and after an
 * animated layout Android's sheets take no taps. What is inside already clears the bottom inset.
 */
export function AboveKeyboard({ children }: PropsWithChildren): ReactElement {
  const paddingBottom = Math.max(0, useKeyboardHeight() - useSafeAreaInsets().bottom);
  return (
    <View testID="above-keyboard" className="flex-1" style={{ paddingBottom }}>
      {children}
    </View>
  );
}
