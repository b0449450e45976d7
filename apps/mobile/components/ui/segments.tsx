import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useWords } from '@/context/language';
import { cn } from '@/lib/look/cn';
import { Text } from './text';

export interface Segment<Value> {
  value: Value;
  label: string;
  count?: number;
}

interface SegmentsProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  selected: Value;
  onSelect: (value: Value) => void;
  /** Tabs switch a list; radios change a setting. */
  as: 'tab' | 'radio';
}

export function Segments<Value extends string>({
  label,
  segments,
  selected,
  onSelect,
  as,
}: SegmentsProps<Value>): ReactElement {
  const words = useWords();
  return (
    <View
      role={as === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className="flex-row flex-wrap rounded-xl bg-muted p-0.5"
    >
      {segments.map((segment) => {
        const chosen = segment.value === selected;
        const color = chosen ? 'primary' : 'muted-foreground';
        return (
          <Pressable
            key={segment.value}
            role={as}
            {...(as === 'tab' ? { 'aria-selected': chosen } : { 'aria-checked': chosen })}
            onPress={() => onSelect(segment.value)}
            className={cn(
              'min-h-12 min-w-12 max-w-full grow items-center justify-center rounded-lg border active:opacity-70',
              chosen ? 'border-outline bg-card' : 'border-transparent',
            )}
          >
            <Text variant={chosen ? 'label' : 'secondary'} color={color} centered>
              {segment.label}
            </Text>
            {segment.count !== undefined && (
              <Text variant="label" color={color} centered>
                {words.number(segment.count)}
              </Text>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}
