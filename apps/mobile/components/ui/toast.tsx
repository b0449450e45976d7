import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useCallback,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from './icon';
import { CircleCheck } from './icons';
import { Text } from './text';

const VISIBLE_MS = 4000;
/** Clears the tab bar and the pinned buttons. */
const LIFT = 96;

const ToastContext = createContext<(text: string) => void>(() => undefined);

/** Toasts only confirm. A failure stays on screen beside what caused it. */
export function useToast(): (text: string) => void {
  return use(ToastContext);
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<{ text: string } | null>(null);
  const { bottom } = useSafeAreaInsets();
  const show = useCallback((text: string): void => {
    setToast({ text });
    AccessibilityInfo.announceForAccessibility(text);
  }, []);

  useEffect(() => {
    if (toast === null) return;
    const timer = setTimeout(() => setToast(null), VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      <View
        role="status"
        className="pointer-events-none absolute inset-x-4 items-center"
        style={{ bottom: bottom + LIFT }}
      >
        {toast && (
          <View className="max-w-full flex-row items-center gap-2 rounded-2xl bg-foreground px-4 py-3">
            <Icon glyph={CircleCheck} color="background" />
            <Text variant="strong" color="background" className="shrink">
              {toast.text}
            </Text>
          </View>
        )}
      </View>
    </ToastContext>
  );
}
