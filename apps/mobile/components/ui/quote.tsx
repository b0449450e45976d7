import type { ReactElement } from 'react';
import { View } from 'react-native';
import { userText } from '@/lib/i18n/bidi';
import { Text } from './text';

/** Someone's own words, if they wrote any. */
export function Quote({ label, text }: { label: string; text: string | null }): ReactElement | null {
  return text === null ? null : (
    <View className="rounded-xl bg-muted px-3 py-2">
      <Text variant="secondary">{label}</Text>
      <Text selectable>{userText(text)}</Text>
    </View>
  );
}
