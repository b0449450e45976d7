import type { ReactElement } from 'react';
import { OrderList } from '@/components/orders/order-list';
import { useWords } from '@/context/language';

export default function IncomingOrdersRoute(): ReactElement {
  const { t } = useWords();
  return (
    <OrderList
      title={t('orders.incoming')}
      tabs={['pending', 'accepted', 'rejected', 'completed', 'all']}
      emptyHint={t('orders.emptyHintFarmer')}
    />
  );
}
