import { isDeal, type OrderStatus } from '@poultry-market/domain';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { GuardedRow, MoreRows, StaleNotice } from '@/components/ui/paged-list';
import { useWords } from '@/context/language';
import { useList } from '@/hooks/copy/use-list';
import { useCaughtUp } from '@/hooks/copy/use-view';
import { ordersList } from '@/lib/copy/lists';
import { countingDeals } from '@/lib/copy/order-groups';
import { GroupHeading } from './group-heading';
import { ListedStatus, OrderCard } from './order-card';

/** An offer's orders under a heading per status. A status with none is left out. */
export function OrderGroups({
  offerId,
  statuses,
}: {
  offerId: string;
  statuses: readonly OrderStatus[];
}): ReactElement {
  const { t } = useWords();
  const list = useList(ordersList({ offerId, statuses }));
  // The screen around it already tells of a failed catch-up.
  const pageError = list.error === useCaughtUp().error ? null : list.error;
  // A sum is over all of a group, so its pages are not left for the reader to ask for.
  useEffect(() => {
    if (statuses.some(isDeal) && !list.moreFailed) list.loadMore();
  });
  return (
    <>
      {statuses.map((status) => {
        const orders = list.items.filter((order) => order.status === status);
        return (
          orders.length > 0 && (
            <View key={status} className="gap-2">
              <GroupHeading
                title={t(`orderGroups.${status}`)}
                deals={list.edge === null ? countingDeals(orders) : undefined}
              />
              <ListedStatus value={status}>
                {orders.map((order) => (
                  <GuardedRow key={order.id} item={order} row={OrderCard} />
                ))}
              </ListedStatus>
            </View>
          )
        );
      })}
      <StaleNotice error={pageError} onRetry={list.refresh} />
      <MoreRows list={list} />
    </>
  );
}
