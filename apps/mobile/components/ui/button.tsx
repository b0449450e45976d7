import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { useOnline } from '@/context/connectivity';
import { useTheme } from '@/context/theme';
import { cn } from '@/lib/look/cn';
import type { ColorName } from '@/lib/look/palette';
import { Icon } from './icon';
import type { LucideIcon } from './icons';
import { Text } from './text';

const VARIANTS = {
  primary: { box: 'min-h-14 rounded-2xl border-primary bg-primary', color: 'primary-foreground' },
  danger: { box: 'min-h-14 rounded-2xl border-danger-fill bg-danger-fill', color: 'danger-foreground' },
  outline: { box: 'border-outline bg-card', color: 'foreground' },
  tinted: { box: 'border-primary/20 bg-primary/10', color: 'primary' },
  caution: { box: 'border-danger/20 bg-danger/10', color: 'danger' },
  link: { box: 'border-transparent', color: 'primary' },
} as const satisfies Record<string, { box: string; color: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  /** Disables it while offline. */
  writes?: boolean;
  /** Takes no tap, without looking disabled. */
  held?: boolean;
  /** For a card: no wider than its words, and no taller than a thumb needs. */
  compact?: boolean;
  /** Shown in place of the label, which screen readers still say. */
  shortLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  disabled,
  writes,
  held,
  compact,
  shortLabel,
}: ButtonProps): ReactElement {
  const online = useOnline();
  const { colors } = useTheme();
  const unavailable = !busy && (disabled || (writes && !online));
  const color = unavailable ? 'muted-foreground' : VARIANTS[variant].color;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={unavailable || busy || held}
      onPress={() => onPress()}
      className={cn(
        'min-h-12 max-w-full grow flex-row items-center justify-center gap-1.5 rounded-2xl border px-3 py-2 active:opacity-70',
        VARIANTS[variant].box,
        compact && 'min-h-12 min-w-[76px] grow-0 rounded-xl py-1',
        unavailable && 'border-border bg-muted',
      )}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon glyph={icon} color={color} size={18} />
      )}
      <Text variant="strong" color={color} centered className="shrink">
        {shortLabel ?? label}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  color?: ColorName;
  children?: ReactElement | false;
}

export function IconButton({ label, icon, onPress, color, children }: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="size-12 items-center justify-center rounded-full active:bg-muted"
    >
      <Icon glyph={icon} color={color} size={24} />
      {children}
    </Pressable>
  );
}
