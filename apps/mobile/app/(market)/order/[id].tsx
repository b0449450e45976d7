import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { OrderDetail } from '@/components/orders/order-detail';
import { DetailScreen, Missing } from '@/components/ui/detail-screen';
import { useWords } from '@/context/language';
import { useTrader } from '@/hooks/account/use-account';
import { useDetail } from '@/hooks/copy/use-detail';

export default function OrderRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useWords();
  const { role } = useTrader();
  return (
    <DetailScreen
      key={id}
      title={t('order.title')}
      detail={useDetail('orders', id)}
      missing={<Missing title={t('order.missing')} />}
    >
      {(order) => role && <OrderDetail order={order} role={role} />}
    </DetailScreen>
  );
}
