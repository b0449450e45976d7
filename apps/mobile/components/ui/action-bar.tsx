import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '@/context/connectivity';
import { useWords } from '@/context/language';
import { IDLE, isBusy, type Progress } from '@/hooks/writes/submission';
import { Row } from './layout';
import { Notice, ProgressNotice } from './notice';
import { Text } from './text';

export function ConnectHint(): ReactElement | null {
  const { t } = useWords();
  return useOnline() ? null : (
    <Text variant="label" color="warning" centered>
      {t('common.connectToContinue')}
    </Text>
  );
}

interface ActionBarProps extends PropsWithChildren {
  /** Of the write that its buttons start. */
  progress?: Progress;
  /** Says why its buttons are disabled while offline. */
  writes?: boolean;
  /** Stays in view with the buttons: a total, a warning. */
  summary?: ReactElement | false | null;
}

/** The pinned foot of a screen or a sheet. A failure shows here, beside the button that caused it. */
export function ActionBar({ progress = IDLE, writes, summary, children }: ActionBarProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const hasNews = progress.error !== null || progress.state === 'unknown' || progress.state === 'unsent';
  return (
    <View className="gap-2 border-t border-border bg-card px-4 pt-3" style={{ paddingBottom: bottom + 12 }}>
      {(summary || hasNews) && (
        // With large text these could push the buttons off the screen.
        <ScrollView
          tabIndex={0}
          style={{ flexGrow: 0, maxHeight: height * 0.3 }}
          contentContainerClassName="gap-2"
        >
          <ProgressNotice progress={progress} />
          {summary}
        </ScrollView>
      )}
      {writes && !isBusy(progress) && <ConnectHint />}
      <Row>{children}</Row>
    </View>
  );
}

/** In place of the actions on something that only a newer app understands. */
export function UpdateBar(): ReactElement {
  return <ActionBar summary={<Notice tone="muted" title={useWords().t('unknown.actions')} />} />;
}
