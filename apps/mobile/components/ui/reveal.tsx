import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  type RefObject,
  useCallback,
  useRef,
} from 'react';
import { type ScrollView, View } from 'react-native';

/** How far under the top of the page a field's last line comes to rest: clear of any keyboard and pinned bar. */
const RESTING_DEPTH = 180;

type Measurable = Pick<View, 'measureLayout'>;

export const RevealContext = createContext<(field: Measurable) => void>(() => undefined);

/** Goes directly inside a scroll view, and lets the fields in it scroll themselves into view. */
export function Revealing({
  scroller,
  children,
}: PropsWithChildren<{ scroller: RefObject<Pick<ScrollView, 'scrollTo'> | null> }>): ReactElement {
  const content = useRef<View>(null);
  const reveal = useCallback(
    (field: Measurable) => {
      if (!content.current) return;
      field.measureLayout(content.current, (_left, top, _width, height) =>
        scroller.current?.scrollTo({ y: Math.max(0, top + height - RESTING_DEPTH), animated: false }),
      );
    },
    [scroller],
  );
  return (
    <View ref={content} collapsable={false}>
      <RevealContext value={reveal}>{children}</RevealContext>
    </View>
  );
}
