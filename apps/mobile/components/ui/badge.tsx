import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/look/cn';
import { Icon } from './icon';
import { Info, type LucideIcon } from './icons';
import { Text } from './text';
import { type Tone, TONES } from './tones';

export interface BadgeLook {
  tone: Tone;
  icon: LucideIcon;
}

/** A value from a newer server has no look of its own, and gets a neutral one. */
export function lookOf<Value extends string>(looks: Record<Value, BadgeLook>, value: Value): BadgeLook {
  return Object.hasOwn(looks, value) ? looks[value] : { tone: 'muted', icon: Info };
}

export function Badge({ label, tone, icon }: BadgeLook & { label: string }): ReactElement {
  return (
    <View
      className={cn(
        'max-w-full flex-row items-center gap-1 self-start rounded-2xl border px-2.5 py-0.5',
        TONES[tone].tint,
      )}
    >
      <Icon glyph={icon} color={TONES[tone].color} size={14} />
      <Text variant="label" color={TONES[tone].color} className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** A count on the corner of an icon. Its control's label says the same in words. */
export function CornerCount({ count }: { count: number }): ReactElement {
  return (
    <View aria-hidden className="absolute end-0 top-0 min-w-5 rounded-full bg-danger-fill px-1">
      <Text variant="caption" color="danger-foreground" centered>
        {count}
      </Text>
    </View>
  );
}
