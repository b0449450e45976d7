import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWords } from '@/context/language';
import { Text } from './text';

/** Someone's own words, if they wrote any. */
export function Quote({ label, text }: { label: string; text: string | null }): ReactElement | null {
  const words = useWords();
  return text === null ? null : (
    <View className="rounded-xl bg-muted px-3 py-2">
      <Text variant="secondary">{label}</Text>
      <Text selectable>{words.written(text)}</Text>
    </View>
  );
}
