import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback, useEffect, useRef } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import {
  FlatList,
  InteractionManager,
  type ListRenderItemInfo,
  Platform,
  RefreshControl,
  View,
} from 'react-native';
import { useOnline } from '@/context/connectivity';
import { useWords } from '@/context/language';
import { useTheme } from '@/context/theme';
import type { Paged } from '@/hooks/copy/use-list';
import { Button } from './button';
import { FailureNotice, Notice } from './notice';
import { Awaiting } from './states';

interface PagedListProps<Item> {
  list: Paged<Item>;
  row: (props: { item: Item }) => ReactNode;
  header?: ReactNode;
  empty: ReactElement;
}

/** The rows stay; the Offline banner already explains a failure that is only the signal. */
export function StaleNotice({
  error,
  onRetry,
}: {
  error: Error | null;
  onRetry: () => void;
}): ReactElement | null {
  const { t } = useWords();
  return (
    <FailureNotice error={useOnline() ? error : null}>
      <Button variant="outline" label={t('common.retry')} onPress={onRetry} />
    </FailureNotice>
  );
}

export function MoreRows({ list }: { list: Paged<unknown> }): ReactElement | null {
  const { t } = useWords();
  if (!list.hasMore) return null;
  return (
    <Button
      variant="outline"
      label={t(list.moreFailed ? 'common.retry' : 'common.showMore')}
      busy={list.loadingMore}
      onPress={list.loadMore}
    />
  );
}

function UnreadableRow(): ReactElement {
  return <Notice tone="muted" text={useWords().t('unknown.row')} />;
}

/** A row that cannot be drawn takes nothing else down with it. */
export function GuardedRow<Item>({
  item,
  row: ItemRow,
}: { item: Item } & Pick<PagedListProps<Item>, 'row'>): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={UnreadableRow} resetKeys={[item]}>
      <ItemRow item={item} />
    </ErrorBoundary>
  );
}

// Without a deadline, a browser's list draws further rows only when the page is idle. Chromium may never say
// that it is, if the wheel turned while the page was loading.
if (Platform.OS === 'web') InteractionManager.setDeadline(16);

/** A browser's list that is hidden as it scrolls reads its place as the top, and would come back blank. */
function readPlaceAgain(list: Pick<FlatList, 'getScrollableNode'> | null): void {
  if (Platform.OS === 'web')
    (list?.getScrollableNode() as Element | null)?.dispatchEvent(new Event('scroll'));
}

const CONTENT = { paddingHorizontal: 12, paddingBottom: 8 };
const idOf = (item: { id: string }): string => item.id;

export function PagedList<Item extends { id: string }>({
  list,
  row: ItemRow,
  header,
  empty,
}: PagedListProps<Item>): ReactElement {
  const { colors } = useTheme();
  // The gap is inside each row. The list guesses where unmeasured rows lie from the rows' own heights, and with
  // gaps between them its guesses drift until it mounts hundreds at once.
  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<Item>) => (
      <View className="pb-2">
        <GuardedRow item={item} row={ItemRow} />
      </View>
    ),
    [ItemRow],
  );
  const scroller = useRef<FlatList<Item>>(null);
  useScrollToTop(scroller);
  useEffect(() => {
    if (list.refreshing) scroller.current?.scrollToOffset({ offset: 0, animated: false });
  }, [list.refreshing]);
  return (
    <FlatList
      ref={scroller}
      testID="paged-list"
      data={list.items}
      keyExtractor={idOf}
      renderItem={renderItem}
      contentContainerStyle={CONTENT}
      onLayout={() => readPlaceAgain(scroller.current)}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={7}
      onEndReachedThreshold={2}
      onEndReached={list.moreFailed ? undefined : list.loadMore}
      refreshControl={
        <RefreshControl
          refreshing={list.refreshing}
          onRefresh={list.refresh}
          colors={[colors.primary]}
          tintColor={colors.primary}
        />
      }
      ListHeaderComponent={
        <View className="gap-2 pb-1">
          {header}
          <StaleNotice error={list.loaded ? list.error : null} onRetry={list.refresh} />
        </View>
      }
      ListEmptyComponent={list.loaded ? empty : <Awaiting error={list.error} onRetry={list.refresh} />}
      ListFooterComponent={<MoreRows list={list} />}
    />
  );
}
