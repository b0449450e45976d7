import type { Offer } from '@poultry-market/domain';
import type { PropsWithChildren, ReactElement } from 'react';
import { Card } from '@/components/ui/layout';
import { BigFigure, TotalsPanel } from '@/components/ui/metrics';
import { useWords } from '@/context/language';
import { OfferBadge } from './offer-badge';
import { OfferTitle } from './offer-card';

export function OfferHeadline({ offer, children }: PropsWithChildren<{ offer: Offer }>): ReactElement {
  const words = useWords();
  const { t } = words;
  return (
    <Card>
      <OfferTitle offer={offer} aside={<OfferBadge offer={offer} />} />
      <TotalsPanel>
        <BigFigure
          label={t('offer.remaining')}
          value={words.kg(offer.remainingKg)}
          detail={words.birds(offer.remainingKg, offer.avgWeightKg)}
        />
        <BigFigure label={t('offer.price')} value={words.money(offer.pricePerKgMad)} />
      </TotalsPanel>
      {children}
    </Card>
  );
}
