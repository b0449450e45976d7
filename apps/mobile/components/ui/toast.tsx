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
import { Icon } from './icon';
import { CircleCheck } from './icons';
import { Text } from './text';

const VISIBLE_MS = 4000;

const ShowContext = createContext<(text: string) => void>(() => undefined);
const ToastContext = createContext<{ text: string } | null>(null);

/** Toasts only confirm. A failure stays on screen beside what caused it. */
export function useToast(): (text: string) => void {
  return use(ShowContext);
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<{ text: string } | null>(null);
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
    <ShowContext value={show}>
      <ToastContext value={toast}>{children}</ToastContext>
    </ShowContext>
  );
}

/** It takes a strip of its own at the foot of a list or a page, so it covers nothing and moves no button. */
export function Toast(): ReactElement {
  const toast = use(ToastContext);
  return (
    <View role="status">
      {toast && (
        <View className="flex-row items-center justify-center gap-2 bg-foreground px-4 py-2">
          <Icon glyph={CircleCheck} color="background" />
          <Text variant="strong" color="background" className="shrink">
            {toast.text}
          </Text>
        </View>
      )}
    </View>
  );
}
