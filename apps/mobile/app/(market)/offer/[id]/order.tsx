import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { OrderForm } from '@/components/orders/order-form';
import { OfferScreen } from '@/components/offers/offer-screen';
import { useWords } from '@/context/language';

export default function OrderFormRoute(): ReactElement {
  const { id, again } = useLocalSearchParams<{ id: string; again?: string }>();

  return (
    <OfferScreen form id={id} title={useWords().t('orderForm.title')}>
      {(offer) => <OrderForm offer={offer} earlierId={again} />}
    </OfferScreen>
  );
}
