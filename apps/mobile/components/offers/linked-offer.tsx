import type { OfferFigures } from '@poultry-market/domain';
import type { ReactElement } from 'react';
import { Card, FactRow } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useWords } from '@/context/language';

/** An offer as its link shows it, to someone who cannot order. */
export function LinkedOffer({ offer }: { offer: OfferFigures }): ReactElement {
  const words = useWords();
  const { t } = words;
  return (
    <Card>
      <Text variant="title" role="heading" aria-level={2} centered>
        {t('link.heading')}
      </Text>
      <Text variant="display" color="primary" centered>
        {words.price(offer.pricePerKgMad)}
      </Text>
      <FactRow label={t('offer.remaining')} value={words.kg(offer.remainingKg)} />
      <FactRow label={t('offer.avgWeight')} value={words.weight(offer.avgWeightKg)} />
      <FactRow label={t('offer.region')} value={words.region(offer.region)} />
      <FactRow label={t('offer.scale')} value={words.scale(offer.scaleType)} />
      <FactRow label={t('offer.availableFrom')} value={words.date(offer.availableFrom)} />
    </Card>
  );
}
