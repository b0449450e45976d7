import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/context/language';
import { ApiError } from '@/lib/api/failures';
import { Button } from './button';
import { SearchX } from './icons';
import { StaleNotice } from './paged-list';
import { RefreshButton } from './refresh-button';
import { Screen } from './screen';
import { EmptyState, FailureState, Loading } from './states';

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
  query: UseQueryResult<Data>;
  missing: string;
  children: (data: Data) => ReactNode;
}

/** A screen about one thing, with its loading, missing and failed states. */
export function DetailScreen<Data>({
  title,
  query,
  missing,
  children,
}: DetailScreenProps<Data>): ReactElement {
  const { data, error } = query;
  const retry = (): void => void query.refetch();

  function body(): ReactNode {
    if (error instanceof ApiError && error.code === 'not_found') return <Missing title={missing} />;
    if (data === undefined) return error ? <FailureState error={error} onRetry={retry} /> : <Loading />;
    return (
      <>
        <View className="px-4">
          <StaleNotice error={error} onRetry={retry} />
        </View>
        {children(data)}
      </>
    );
  }

  return (
    <Screen
      title={title}
      back
      actions={<RefreshButton busy={query.isFetching} onPress={retry} />}
      updatedAt={query.dataUpdatedAt}
    >
      {body()}
    </Screen>
  );
}
