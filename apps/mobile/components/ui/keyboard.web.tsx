// A browser makes room for its keyboard by itself.
import { Fragment, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { FILL, type FormFrameProps } from './keyboard-types';

export const KeyboardProvider = Fragment;
export const AboveKeyboard = Fragment;

export function FormFrame({ footer, children }: FormFrameProps): ReactElement {
  return (
    <>
      <ScrollView style={FILL} tabIndex={0}>
        {children}
      </ScrollView>
      {footer}
    </>
  );
}
