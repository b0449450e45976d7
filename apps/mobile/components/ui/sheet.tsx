import { useIsFocused } from '@react-navigation/native';
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useLayoutEffect,
  useRef,
} from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '@/context/language';
import { raiseShield } from '@/lib/device/tap-shield';
import { AboveKeyboard } from './above-keyboard';
import { IconButton } from './button';
import { IconTile } from './icon';
import { type LucideIcon, X } from './icons';
import { Revealing } from './reveal';
import { Surface } from './surface';
import { Text } from './text';
import type { Tone } from './tones';

export interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  icon?: LucideIcon;
  tone?: Tone;
  footer?: ReactNode;
  /** Holds typed text, which a stray touch beside the sheet must not throw away. */
  dirty?: boolean;
  /** Its write is on its way, so closing it would look like calling that back. */
  held?: boolean;
}

/** Open for as long as it is mounted, so every opening starts afresh. */
export function Sheet({
  title,
  onClose,
  icon,
  tone = 'primary',
  footer,
  dirty,
  held,
  children,
}: SheetProps): ReactElement {
  const { t } = useWords();
  const { bottom } = useSafeAreaInsets();
  const scroller = useRef<ScrollView>(null);

  // It asks about its own screen's subject, and must not stay over another screen.
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) onClose();
  }, [focused, onClose]);

  useLayoutEffect(() => {
    raiseShield();
    return raiseShield;
  }, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <Surface>
        <AboveKeyboard>
          <View className="flex-1 justify-end bg-black/60">
            <Pressable
              aria-hidden
              tabIndex={-1}
              className="absolute inset-0"
              onPress={dirty || held ? undefined : onClose}
            />
            <View className="max-h-[90%] w-full max-w-column self-center overflow-hidden rounded-t-4xl bg-card">
              <View className="min-h-[76px] flex-row items-center gap-3 pb-2 pe-3 ps-6 pt-5">
                {icon && <IconTile glyph={icon} tone={tone} size={44} />}
                <Text variant="section" role="heading" aria-level={2} className="flex-1">
                  {title}
                </Text>
                {!held && <IconButton label={t('common.dismiss')} icon={X} onPress={onClose} />}
              </View>
              <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" tabIndex={0}>
                <Revealing scroller={scroller}>
                  <View className="gap-4 px-6 pt-2" style={{ paddingBottom: footer ? 20 : bottom + 24 }}>
                    {children}
                  </View>
                </Revealing>
              </ScrollView>
              {footer}
            </View>
          </View>
        </AboveKeyboard>
      </Surface>
    </Modal>
  );
}
