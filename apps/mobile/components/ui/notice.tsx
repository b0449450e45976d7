import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useWords } from '@/context/language';
import type { Progress } from '@/hooks/writes/submission';
import { cn } from '@/lib/look/cn';
import { Icon } from './icon';
import { CircleAlert, Info, type LucideIcon, TriangleAlert } from './icons';
import { Text } from './text';
import { type Tone, TONES } from './tones';

interface NoticeProps extends PropsWithChildren {
  tone: Tone;
  title?: string;
  text?: string;
  icon?: LucideIcon;
  /** Has screen readers say it as it appears. */
  urgent?: boolean;
}

const TONE_ICONS: Partial<Record<Tone, LucideIcon>> = { danger: CircleAlert, warning: TriangleAlert };

export function Notice({ tone, title, text, icon, urgent, children }: NoticeProps): ReactElement {
  return (
    <View className={cn('gap-2 rounded-xl border px-3 py-2', TONES[tone].tint)}>
      <View
        className="flex-row gap-2"
        {...(urgent && { role: 'alert', 'aria-live': 'assertive', accessible: true })}
      >
        <View className="pt-0.5">
          <Icon glyph={icon ?? TONE_ICONS[tone] ?? Info} color={TONES[tone].color} size={18} />
        </View>
        <View className="flex-1">
          {!!title && (
            <Text variant="label" color={TONES[tone].color}>
              {title}
            </Text>
          )}
          {!!text && (
            <Text variant="secondary" color="foreground">
              {text}
            </Text>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

export function FailureNotice({
  error,
  children,
}: PropsWithChildren<{ error: Error | null }>): ReactElement | null {
  const words = useWords();
  return (
    error && (
      <Notice tone="danger" title={words.failure(error)} urgent>
        {children}
      </Notice>
    )
  );
}

/** How a write stands, beside the button that started it. */
export function ProgressNotice({ progress }: { progress: Progress }): ReactElement | null {
  const { t } = useWords();
  if (progress.state === 'unknown')
    return <Notice tone="warning" title={t('writes.unknown')} text={t('writes.unknownAdvice')} urgent />;
  if (progress.state === 'unsent')
    return <Notice tone="danger" title={t('writes.unsent')} text={t('writes.unsentAdvice')} urgent />;
  return <FailureNotice error={progress.error} />;
}
