import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { cn } from '@/lib/look/cn';
import { Icon } from './icon';
import type { LucideIcon } from './icons';
import { Text } from './text';

/** Side by side while they fit, then one under the other: long words and large text clip nothing. */
export function Row({ children }: PropsWithChildren): ReactElement {
  return <View className="flex-row flex-wrap gap-3">{children}</View>;
}

/** Two things at opposite ends of a line, wrapping in the same way. */
export function Spread({ children }: PropsWithChildren): ReactElement {
  return <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">{children}</View>;
}

export function Card({ children }: PropsWithChildren): ReactElement {
  return <View className="gap-3 rounded-3xl border border-border bg-card p-4">{children}</View>;
}

interface ListCardProps extends PropsWithChildren {
  onPress: () => void;
  /** Outside the link, so that it may hold buttons. */
  footer?: ReactNode;
}

export function ListCard({ onPress, footer, children }: ListCardProps): ReactElement {
  return (
    <View testID="card" className="overflow-hidden rounded-xl border border-border bg-card">
      <Pressable
        role="link"
        onPress={onPress}
        className={cn('gap-1 px-2.5 pt-1.5 active:bg-muted', !footer && 'pb-1.5')}
      >
        {children}
      </Pressable>
      {footer && <View className="gap-1.5 px-2.5 pb-1.5 pt-0.5">{footer}</View>}
    </View>
  );
}

interface CardFooterProps extends PropsWithChildren {
  text: string;
  /** A first line, in bold. */
  lead?: string;
  asking?: boolean;
}

/** A line or two of a card, with its buttons beside them while they fit. */
export function CardFooter({ text, lead, asking, children }: CardFooterProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2 gap-y-1">
      <View className="shrink grow basis-[6rem]">
        {!!lead && <Text variant="strong">{lead}</Text>}
        <Text variant={asking ? 'label' : 'secondary'} color={asking ? 'warning' : undefined}>
          {text}
        </Text>
      </View>
      <View className="max-w-full flex-row flex-wrap justify-end gap-2">{children}</View>
    </View>
  );
}

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View className="gap-2">
      <Text variant="section" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export function FactRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Spread>
      <Text variant="secondary" className="max-w-full">
        {label}
      </Text>
      <Text variant="strong" className="max-w-full">
        {value}
      </Text>
    </Spread>
  );
}

export function IconLine({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon glyph={icon} color="muted-foreground" size={16} />
      <Text variant="secondary" className="shrink">
        {text}
      </Text>
    </View>
  );
}

/** One of a pair of fields in a Row. */
export function Half({ children }: PropsWithChildren): ReactElement {
  return <View className="shrink grow basis-[8rem]">{children}</View>;
}
