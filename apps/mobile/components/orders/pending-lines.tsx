import type { ReactElement } from 'react';
import { Text } from '@/components/ui/text';
import { useWords } from '@/context/language';
import { useView } from '@/hooks/copy/use-view';
import { ordersList } from '@/lib/copy/lists';

/** Names each pending order that a confirmation would reject. */
export function PendingLines({ offerId, except }: { offerId: string; except?: string }): ReactElement {
  const words = useWords();
  const orders = useView(ordersList({ offerId, statuses: ['pending'] }).select);
  return (
    <>
      {orders.map(
        (order) =>
          order.id !== except && (
            <Text key={order.id} variant="secondary" color="foreground">
              {words.orderLine(order, 'farmer')}
            </Text>
          ),
      )}
    </>
  );
}
