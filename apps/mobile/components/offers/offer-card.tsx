import {
  ASK_AFTER_DAYS,
  isUnderstood,
  needsConfirming,
  type Offer,
  offerAgeDays,
} from '@poultry-market/domain';
import { router } from 'expo-router';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { OrderBadge } from '@/components/orders/order-badge';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Clock, Pencil } from '@/components/ui/icons';
import { CardFooter, ListCard, Spread } from '@/components/ui/layout';
import { Metric, MetricStrip } from '@/components/ui/metrics';
import { Text } from '@/components/ui/text';
import { useNow } from '@/context/clock';
import { useWords } from '@/context/language';
import { useView } from '@/hooks/copy/use-view';
import { ordersList } from '@/lib/copy/lists';
import { OfferBadge } from './offer-badge';
import { useOfferSheet } from './offer-sheet-host';
import { StillForSale } from './still-for-sale';

/** The same three figures in the same places on every card, to compare by running the eye down. */
export function OfferMetrics({ offer }: { offer: Offer }): ReactElement {
  const words = useWords();
  const { t } = words;
  return (
    <MetricStrip>
      <Metric fill="muted" figure={words.weightFigure(offer.avgWeightKg)} caption={t('metrics.weight')} />
      <Metric fill="tinted" figure={words.number(offer.remainingKg)} caption={t('metrics.remaining')} />
      <Metric
        fill="solid"
        figure={words.number(offer.pricePerKgMad)}
        caption={t('units.madPerKg')}
        deciding
      />
    </MetricStrip>
  );
}

export function OfferTitle({ offer, aside }: { offer: Offer; aside?: ReactNode }): ReactElement {
  return (
    <Spread>
      <Text variant="strong" className="max-w-full">
        {useWords().offerTitle(offer)}
      </Text>
      {aside}
    </Spread>
  );
}

function OfferAge({ offer }: { offer: Offer }): ReactElement {
  const words = useWords();
  const days = offerAgeDays(offer, useNow());
  return (
    <Text variant="secondary" color={days >= ASK_AFTER_DAYS ? 'warning' : undefined}>
      {words.age(days)}
    </Text>
  );
}

const open = (offer: Offer) => (): void => router.navigate(`/offer/${offer.id}`);

export const BrowseCard = memo(function BrowseCard({ item: offer }: { item: Offer }): ReactElement {
  const words = useWords();
  const ownOrders = ordersList({ offerId: offer.id, statuses: ['pending', 'accepted'] });
  const ordered = useView((view) => ownOrders.select(view)[0]?.status);
  return (
    <ListCard onPress={open(offer)}>
      <OfferTitle
        offer={offer}
        aside={ordered ? <OrderBadge status={ordered} own /> : <OfferAge offer={offer} />}
      />
      <OfferMetrics offer={offer} />
      <Text variant="secondary">
        {words.list(offer.label && words.region(offer.region), words.name(offer.farmer))}
        {'\n'}
        {words.list(words.availability(offer.availableFrom), words.scale(offer.scaleType))}
      </Text>
    </ListCard>
  );
});

export const MyOfferCard = memo(function MyOfferCard({ item: offer }: { item: Offer }): ReactElement {
  const words = useWords();
  const { t } = words;
  const openSheet = useOfferSheet();
  const now = useNow();
  const count = offer.pendingOrders ?? 0;
  const badge =
    offer.remainingKg === 0 ? (
      <OfferBadge offer={offer} />
    ) : (
      count > 0 && (
        <Badge tone="warning" icon={Clock} label={t('offer.pendingBadge', { figure: words.number(count) })} />
      )
    );
  const facts = [
    count > 0 && t('stock.askedFor', { kg: words.kg(offer.pendingKg ?? 0) }),
    offer.label && words.region(offer.region),
  ].filter(Boolean);
  const update = offer.status !== 'closed' && isUnderstood(offer) && (
    <Button
      writes
      compact
      variant="outline"
      icon={Pencil}
      label={t('offer.update')}
      onPress={() => openSheet('update', offer.id)}
    />
  );
  const footer = (
    <>
      <CardFooter text={facts.join('\n') || words.availability(offer.availableFrom)}>{update}</CardFooter>
      {needsConfirming(offer, now) && <StillForSale offer={offer} />}
    </>
  );
  return (
    <ListCard onPress={open(offer)} footer={footer}>
      <OfferTitle offer={offer} aside={badge} />
      <View className="pb-1">
        <OfferMetrics offer={offer} />
      </View>
    </ListCard>
  );
});
