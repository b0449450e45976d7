import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NewOfferForm } from '@/components/offers/new-offer';
import { OfferScreen } from '@/components/offers/offer-screen';
import { Screen } from '@/components/ui/screen';
import { useWords } from '@/context/language';

export default function NewOfferRoute(): ReactElement {
  const { from, kg } = useLocalSearchParams<{ from?: string; kg?: string }>();
  const title = useWords().t('myOffers.new');
  return from ? (
    <OfferScreen form id={from} title={title}>
      {(earlier) => <NewOfferForm key={kg} earlier={earlier} kg={Number(kg) || undefined} />}
    </OfferScreen>
  ) : (
    <Screen title={title} back>
      <NewOfferForm />
    </Screen>
  );
}
