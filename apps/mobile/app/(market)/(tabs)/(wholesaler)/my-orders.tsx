import type { ReactElement } from 'react';
import { OrderList } from '@/components/orders/order-list';
import { useWords } from '@/context/language';

export default function MyOrdersRoute(): ReactElement {
  const { t } = useWords();
  return (
    <OrderList
      title={t('tabs.myOrders')}
      tabs={['underReview', 'accepted', 'rejected', 'closed']}
      emptyHint={t('orders.emptyHintWholesaler')}
    />
  );
}
