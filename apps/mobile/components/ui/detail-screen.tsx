import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/context/language';
import type { Detail } from '@/hooks/copy/use-detail';
import { hasCode } from '@/lib/api/failures';
import { Button } from './button';
import { SearchX } from './icons';
import { StaleNotice } from './paged-list';
import { RefreshButton } from './refresh-button';
import { Screen } from './screen';
import { Awaiting, EmptyState } from './states';

export function Missing({ title }: { title: string }): ReactElement {
  const { t } = useWords();
  return (
    <EmptyState icon={SearchX} title={title}>
      <Button label={t('common.goHome')} onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}

interface DetailScreenProps<Data> {
  title: string;
  detail: Detail<Data>;
  missing: ReactElement;
  /** A form follows its subject by itself, and has no Refresh. */
  form?: boolean;
  children: (data: Data) => ReactNode;
}

/** A screen about one thing, with its loading, missing and failed states. */
export function DetailScreen<Data>({
  title,
  detail,
  missing,
  form,
  children,
}: DetailScreenProps<Data>): ReactElement {
  const { row, error, refresh, refreshing, updatedAt } = detail;

  function body(): ReactNode {
    if (hasCode(error, 'not_found')) return missing;
    if (row === undefined) return <Awaiting error={error} onRetry={refresh} />;
    return (
      <>
        <View className="px-4">
          <StaleNotice error={error} onRetry={refresh} />
        </View>
        {children(row)}
      </>
    );
  }

  return (
    <Screen
      title={title}
      back
      actions={!form && <RefreshButton busy={refreshing} onPress={refresh} />}
      updatedAt={row === undefined ? undefined : updatedAt}
    >
      {body()}
    </Screen>
  );
}
