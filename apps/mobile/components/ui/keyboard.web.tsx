// A browser makes room for its keyboard by itself.
import { Fragment, type ReactElement, useRef } from 'react';
import { ScrollView } from 'react-native';
import { FILL, type FormFrameProps } from './keyboard-types';
import { Revealing } from './reveal';

export const KeyboardProvider = Fragment;
export const AboveKeyboard = Fragment;

export function FormFrame({ footer, children }: FormFrameProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  return (
    <>
      <ScrollView ref={scroller} style={FILL} tabIndex={0}>
        <Revealing scroller={scroller}>{children}</Revealing>
      </ScrollView>
      {footer}
    </>
  );
}
