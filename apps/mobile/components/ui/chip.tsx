import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { cn } from '@/lib/look/cn';
import { Icon } from './icon';
import type { LucideIcon } from './icons';
import { Text } from './text';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** What it is about, for screen readers, when the label is only a value. */
  subject?: string;
  selected?: boolean;
  disabled?: boolean;
  icon?: LucideIcon;
  /** One of many short ones, five to a row. */
  narrow?: boolean;
}

export function Chip({ label, subject, selected, disabled, icon, narrow, onPress }: ChipProps): ReactElement {
  const color = selected ? 'primary-foreground' : 'foreground';
  return (
    <Pressable
      role="button"
      aria-label={subject && subject !== label ? `${subject}: ${label}` : label}
      disabled={disabled}
      onPress={onPress}
      className={cn(
        'min-h-12 min-w-12 max-w-full grow flex-row items-center justify-center gap-1 rounded-4xl border px-3 py-1 active:opacity-70',
        selected ? 'border-primary bg-primary' : 'border-outline bg-card',
        narrow && 'min-w-[17%] grow-0 px-1',
      )}
    >
      <Text variant="label" color={color} centered className="shrink">
        {label}
      </Text>
      {icon && <Icon glyph={icon} color={color} size={16} />}
    </Pressable>
  );
}

export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
