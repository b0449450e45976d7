import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PendingOrders } from '@/components/orders/order-list';

export default function PendingOrdersRoute(): ReactElement {
  return <PendingOrders offerId={useLocalSearchParams<{ id: string }>().id} />;
}
