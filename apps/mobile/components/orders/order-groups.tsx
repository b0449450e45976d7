import type { OrderStatus } from '@poultry-market/domain';
import type { ReactElement } from 'react';
import { Section } from '@/components/ui/layout';
import { GuardedRow, MoreRows, StaleNotice } from '@/components/ui/paged-list';
import { useWords } from '@/context/language';
import { useList } from '@/hooks/copy/use-list';
import { useCaughtUp } from '@/hooks/copy/use-view';
import { ordersList } from '@/lib/copy/lists';
import { OrderCard } from './order-card';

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
  return (
    <>
      {statuses.map((status) => {
        const orders = list.items.filter((order) => order.status === status);
        return (
          orders.length > 0 && (
            <Section key={status} title={t(`orderGroups.${status}`)}>
              {orders.map((order) => (
                <GuardedRow key={order.id} item={order} row={OrderCard} />
              ))}
            </Section>
          )
        );
      })}
      <StaleNotice error={pageError} onRetry={list.refresh} />
      <MoreRows list={list} />
    </>
  );
}
