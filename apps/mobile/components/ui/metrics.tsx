import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/look/cn';
import { Text } from './text';

const FILLS = {
  muted: { box: 'border-border bg-muted', figure: 'foreground', label: 'muted-foreground' },
  tinted: { box: 'border-primary/20 bg-primary/10', figure: 'primary', label: 'primary' },
  solid: { box: 'border-primary bg-primary', figure: 'primary-foreground', label: 'primary-foreground' },
} as const;

interface MetricProps {
  label: string;
  figure: string;
  unit: string;
  fill: keyof typeof FILLS;
}

export function Metric({ label, figure, unit, fill }: MetricProps): ReactElement {
  const look = FILLS[fill];
  return (
    <View className={cn('min-w-[27%] max-w-full grow rounded-xl border px-2 py-1.5', look.box)}>
      <Text variant="secondary" color={look.label}>
        {label}
      </Text>
      <Text variant="title" color={look.figure}>
        {`${figure} `}
      </Text>
      <Text variant="secondary" color={look.label} className="-mt-1">
        {unit}
      </Text>
    </View>
  );
}

export function MetricStrip({ children }: PropsWithChildren): ReactElement {
  return <View className="flex-row flex-wrap gap-1.5">{children}</View>;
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
