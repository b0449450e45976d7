import type { Offer } from '@poultry-market/domain';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { DetailScreen, Missing } from '@/components/ui/detail-screen';
import { Notice } from '@/components/ui/notice';
import { ScrollBody } from '@/components/ui/screen';
import { Awaiting } from '@/components/ui/states';
import { useWords } from '@/context/language';
import { useTrader } from '@/hooks/account/use-account';
import { useDetail } from '@/hooks/copy/use-detail';
import { useOfferFigures } from '@/hooks/offers/use-offer-figures';
import { hasCode } from '@/lib/api/failures';
import { LinkedOffer } from './linked-offer';

/** An offer that has gone, or another farmer's. */
function OutOfReach({ id }: { id: string }): ReactElement {
  const { t } = useWords();
  const isFarmer = useTrader().role === 'farmer';
  const { data, error, isSuccess, refetch } = useOfferFigures(isFarmer ? id : undefined);
  if (!isFarmer || hasCode(error, 'not_found')) return <Missing title={t('offer.missing')} />;
  if (!isSuccess) return <Awaiting error={error} onRetry={() => void refetch()} />;
  return (
    <ScrollBody>
      <Notice tone="info" title={t('link.forWholesalers')} />
      <LinkedOffer offer={data} />
      <Button label={t('common.goHome')} onPress={() => router.dismissTo('/')} />
    </ScrollBody>
  );
}

interface OfferScreenProps {
  id: string;
  title: string;
  form?: boolean;
  children: (offer: Offer) => ReactNode;
}

export function OfferScreen({ id, title, form, children }: OfferScreenProps): ReactElement {
  return (
    <DetailScreen
      key={id}
      title={title}
      form={form}
      detail={useDetail('offers', id)}
      missing={<OutOfReach id={id} />}
    >
      {children}
    </DetailScreen>
  );
}
