import type { OrderStatus } from '@poultry-market/domain';
import type { ReactElement } from 'react';
import { Section } from '@/components/ui/layout';
import { MoreRows, StaleNotice } from '@/components/ui/paged-list';
import { useWords } from '@/context/language';
import { useOrders } from '@/hooks/orders/use-orders';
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
  const list = useOrders({ offerId, statuses });
  return (
    <>
      {statuses.map((status) => {
        const orders = list.items.filter((order) => order.status === status);
        return (
          orders.length > 0 && (
            <Section key={status} title={t(`orderGroups.${status}`)}>
              {orders.map((order) => (
                <OrderCard key={order.id} item={order} />
              ))}
            </Section>
          )
        );
      })}
      <StaleNotice error={list.error} onRetry={list.refresh} />
      <MoreRows list={list} />
    </>
  );
}
