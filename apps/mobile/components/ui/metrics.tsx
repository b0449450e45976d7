import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/look/cn';
import { Text } from './text';

const FILLS = {
  muted: { box: 'border-border bg-muted', figure: 'foreground', caption: 'muted-foreground' },
  tinted: { box: 'border-primary/20 bg-primary/10', figure: 'primary', caption: 'primary' },
  solid: { box: 'border-primary bg-primary', figure: 'primary-foreground', caption: 'primary-foreground' },
} as const;

interface MetricProps {
  figure: string;
  /** Its unit and its meaning in a word or two, or a second figure. */
  caption: string;
  fill: keyof typeof FILLS;
  /** The figure that decides whether its card is worth opening. */
  deciding?: boolean;
}

/** Its width does not follow its figure, so figures line up from card to card. Only large text widens it. */
export function Metric({
  figure,
  caption,
  fill,
  deciding,
  wide,
}: MetricProps & { wide?: boolean }): ReactElement {
  const look = FILLS[fill];
  return (
    <View
      className={cn(
        'max-w-full items-center rounded-lg border px-1',
        wide ? 'min-w-[128px]' : 'min-w-[32%] grow',
        look.box,
      )}
    >
      <Text variant="title" color={look.figure} centered testID={deciding ? 'deciding-figure' : undefined}>
        {figure}
      </Text>
      <Text variant="secondary" color={look.caption} centered className="-mt-1">
        {caption}
      </Text>
    </View>
  );
}

export function MetricStrip({ children }: PropsWithChildren): ReactElement {
  return <View className="flex-row flex-wrap gap-1">{children}</View>;
}

interface BigFigureProps {
  label: string;
  value: string;
  detail?: string;
  /** For two long figures that should share a line. */
  compact?: boolean;
}

export function BigFigure({ label, value, detail, compact }: BigFigureProps): ReactElement {
  return (
    <View className="max-w-full">
      <Text variant="secondary">{label}</Text>
      <Text variant={compact ? 'title' : 'page'} color="primary">
        {value}
      </Text>
      {!!detail && <Text variant="secondary">{detail}</Text>}
    </View>
  );
}

export function TotalsPanel({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2 rounded-3xl border border-primary/20 bg-primary/10 px-3 py-3">
      {children}
    </View>
  );
}
