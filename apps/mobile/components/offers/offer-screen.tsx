import type { Offer } from '@poultry-market/domain';
import type { ReactElement, ReactNode } from 'react';
import { DetailScreen } from '@/components/ui/detail-screen';
import { useWords } from '@/context/language';
import { useDetail } from '@/hooks/copy/use-detail';

interface OfferScreenProps {
  id: string;
  title: string;
  form?: boolean;
  children: (offer: Offer) => ReactNode;
}

export function OfferScreen({ id, title, form, children }: OfferScreenProps): ReactElement {
  const { t } = useWords();
  return (
    <DetailScreen
      key={id}
      title={title}
      form={form}
      detail={useDetail('offers', id)}
      missing={t('offer.missing')}
    >
      {children}
    </DetailScreen>
  );
}
