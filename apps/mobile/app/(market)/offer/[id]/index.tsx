import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BuyerOfferDetail } from '@/components/offers/buyer-offer-detail';
import { FarmerOfferDetail } from '@/components/offers/farmer-offer-detail';
import { OfferScreen } from '@/components/offers/offer-screen';
import { useWords } from '@/context/language';
import { useTrader } from '@/hooks/account/use-account';

export default function OfferRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const Detail = useTrader().role === 'farmer' ? FarmerOfferDetail : BuyerOfferDetail;
  return (
    <OfferScreen id={id} title={useWords().t('offer.title')}>
      {(offer) => <Detail offer={offer} />}
    </OfferScreen>
  );
}
