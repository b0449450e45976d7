import { type Offer, offerAgeDays } from '@poultry-market/domain';
import type { ReactElement } from 'react';
import { Card, FactRow } from '@/components/ui/layout';
import { Quote } from '@/components/ui/quote';
import { useNow } from '@/context/clock';
import { useWords } from '@/context/language';

export function OfferFacts({ offer }: { offer: Offer }): ReactElement {
  const words = useWords();
  const { t } = words;
  const age = offerAgeDays(offer, useNow());
  return (
    <Card>
      <FactRow label={t('offer.avgWeight')} value={words.weight(offer.avgWeightKg)} />
      <FactRow label={t('offer.scale')} value={words.scale(offer.scaleType)} />
      <FactRow label={t('offer.region')} value={words.region(offer.region)} />
      <FactRow label={t('offer.availableFrom')} value={words.date(offer.availableFrom)} />
      <FactRow label={t('offer.total')} value={words.kg(offer.totalKg)} />
      <FactRow label={t('offer.posted')} value={words.time(offer.createdAt)} />
      {offer.status === 'active' && <FactRow label={t('offer.freshness')} value={words.age(age)} />}
      <Quote label={t('offer.note')} text={offer.note} />
    </Card>
  );
}
