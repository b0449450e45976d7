import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { Animated, Platform, View } from 'react-native';
import { useOnline } from '@/context/connectivity';
import { useWords } from '@/context/language';
import { Button } from './button';
import { Hen } from './hen';
import { IconTile } from './icon';
import { CircleAlert, type LucideIcon, RefreshCw, WifiOff } from './icons';
import { Row } from './layout';
import { Text } from './text';
import type { Tone } from './tones';

export function Loading(): ReactElement {
  const { t } = useWords();
  const [lift] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const towards = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(lift, { toValue, duration: 600, useNativeDriver: Platform.OS !== 'web' });
    const bobbing = Animated.loop(Animated.sequence([towards(-8), towards(0)]));
    bobbing.start();
    return () => bobbing.stop();
  }, [lift]);

  return (
    <View role="progressbar" aria-label={t('common.loading')} className="items-center gap-2 py-16">
      <Animated.View style={{ transform: [{ translateY: lift }] }}>
        <Hen size={48} color="primary" />
      </Animated.View>
      <Text variant="secondary">{t('common.loading')}</Text>
    </View>
  );
}

interface EmptyStateProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  hint?: string;
  tone?: Tone;
}

export function EmptyState({ icon, title, hint, tone = 'muted', children }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-3 px-4 py-12">
      <IconTile glyph={icon} tone={tone} size={64} round />
      <Text variant="section" centered className="max-w-full">
        {title}
      </Text>
      {!!hint && (
        <Text variant="secondary" centered className="max-w-full">
          {hint}
        </Text>
      )}
      <View className="self-stretch">
        <Row>{children}</Row>
      </View>
    </View>
  );
}

export function FailureState({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  const words = useWords();
  return (
    <EmptyState icon={CircleAlert} tone="danger" title={words.failure(error)}>
      <Button label={words.t('common.retry')} icon={RefreshCw} onPress={onRetry} />
    </EmptyState>
  );
}

/** Stands in for data that the phone does not hold. */
export function Awaiting({ error, onRetry }: { error: Error | null; onRetry: () => void }): ReactElement {
  const { t } = useWords();
  if (!useOnline())
    return <EmptyState icon={WifiOff} title={t('common.notSaved')} hint={t('common.connectToContinue')} />;
  return error ? <FailureState error={error} onRetry={onRetry} /> : <Loading />;
}
