import type { ColorName } from '@/lib/look/palette';

export type Tone = 'primary' | 'warning' | 'danger' | 'info' | 'muted';

export const TONES: Record<Tone, { tint: string; color: ColorName }> = {
  primary: { tint: 'border-primary/20 bg-primary/10', color: 'primary' },
  warning: { tint: 'border-warning-fill/30 bg-warning-fill/10', color: 'warning' },
  danger: { tint: 'border-danger/20 bg-danger/10', color: 'danger' },
  info: { tint: 'border-info/20 bg-info/10', color: 'info' },
  muted: { tint: 'border-border bg-muted', color: 'muted-foreground' },
};
