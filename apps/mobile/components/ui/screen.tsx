import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { createContext, type PropsWithChildren, type ReactElement, type ReactNode, use, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '@/context/connectivity';
import { useWords } from '@/context/language';
import { cn } from '@/lib/look/cn';
import { goBack } from '@/lib/navigation/go-back';
import { AboveKeyboard } from './above-keyboard';
import { IconButton } from './button';
import { ArrowLeft, WifiOff } from './icons';
import { Notice } from './notice';
import { Text } from './text';
import { Revealing } from './reveal';
import { Toast } from './toast';

export interface ScreenProps extends PropsWithChildren {
  /** Without one there is no header. */
  title?: string;
  back?: boolean;
  actions?: ReactNode;
  /** When the data on it was fetched, for the Offline banner. */
  updatedAt?: number;
}

/** What every screen shows while it is in front: under its header, and at its foot. */
export const ScreenNews = createContext<{ top?: ReactNode; foot?: ReactNode }>({});

function OfflineBanner({ updatedAt }: Pick<ScreenProps, 'updatedAt'>): ReactElement | null {
  const words = useWords();
  const text = updatedAt ? words.t('common.dataFrom', { time: words.time(updatedAt) }) : undefined;
  return useOnline() ? null : (
    <View className="px-4 pt-2">
      <Notice tone="warning" icon={WifiOff} title={words.t('common.offline')} text={text} urgent />
    </View>
  );
}

export function Screen({ title, back, actions, updatedAt, children }: ScreenProps): ReactElement {
  const { t } = useWords();
  const { top } = useSafeAreaInsets();
  // A browser keeps the other tabs in the page, where the keyboard would still reach their controls.
  const focused = useIsFocused();
  const news = use(ScreenNews);
  return (
    <View className={cn('flex-1 bg-background', !focused && 'web:invisible')} style={{ paddingTop: top }}>
      {title !== undefined && (
        <View
          role="banner"
          className={cn(
            'min-h-14 flex-row items-center border-b border-border py-1 pe-2',
            back ? 'ps-1' : 'ps-4',
          )}
        >
          {back && <IconButton label={t('common.back')} icon={ArrowLeft} onPress={goBack} />}
          <Text variant="title" color="primary" role="heading" className="flex-1">
            {title}
          </Text>
          {actions}
        </View>
      )}
      <View role="main" className="flex-1">
        <OfflineBanner updatedAt={updatedAt} />
        {focused && news.top}
        {children}
      </View>
    </View>
  );
}

/** Screens behind the one in front are still mounted, and must not say it too. */
export function ToastStrip(): ReactElement | null {
  const { foot } = use(ScreenNews);
  return useIsFocused() ? (
    <>
      {foot}
      <Toast />
    </>
  ) : null;
}

/** Keeps a screen clear of the system's bar, where neither the tabs nor a footer do. */
export function BottomInset(): ReactElement | null {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? (
    <View testID="bottom-inset" style={{ height: bottom }} />
  ) : null;
}

interface BodyProps extends PropsWithChildren {
  footer?: ReactNode;
}

export function ScrollBody({ footer, children }: BodyProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  return (
    <AboveKeyboard>
      <ScrollView ref={scroller} className="flex-1" tabIndex={0} keyboardShouldPersistTaps="handled">
        <Revealing scroller={scroller}>
          <View className="gap-4 p-4">{children}</View>
        </Revealing>
      </ScrollView>
      <ToastStrip />
      {footer ?? <BottomInset />}
    </AboveKeyboard>
  );
}
