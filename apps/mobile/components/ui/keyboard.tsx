// An edge-to-edge Android window does not shrink for the keyboard, so forms and sheets make room themselves.
import { type PropsWithChildren, type ReactElement, useRef, useState } from 'react';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FILL, type FormFrameProps } from './keyboard-types';
import { Revealing } from './reveal';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** Room for a field's hint or error under the caret. */
const FIELD_CLEARANCE = 64;

export function FormFrame({ footer, children }: FormFrameProps): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);
  const { bottom } = useSafeAreaInsets();
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  return (
    <>
      <KeyboardAwareScrollView
        ref={scroller}
        testID="form-frame"
        style={FILL}
        keyboardShouldPersistTaps="handled"
        bottomOffset={footerHeight + FIELD_CLEARANCE}
      >
        <Revealing scroller={scroller}>{children}</Revealing>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </>
  );
}

export function AboveKeyboard({ children }: PropsWithChildren): ReactElement {
  return (
    <KeyboardAvoidingView testID="above-keyboard" behavior="padding" style={FILL}>
      {children}
    </KeyboardAvoidingView>
  );
}
