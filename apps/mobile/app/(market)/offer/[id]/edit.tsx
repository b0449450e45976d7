import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditOfferForm } from '@/components/offers/edit-offer';
import { OfferScreen } from '@/components/offers/offer-screen';
import { useWords } from '@/context/language';

export default function EditOfferRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <OfferScreen form id={id} title={useWords().t('offerForm.editTitle')}>
      {(offer) => <EditOfferForm offer={offer} />}
    </OfferScreen>
  );
}
