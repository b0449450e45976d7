import type { Offer } from '@poultry-market/domain';
import { router } from 'expo-router';
import { memo, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Calendar, Clock, MapPin, Scale, Warehouse } from '@/components/ui/icons';
import { IconLine, PressableCard, Spread } from '@/components/ui/layout';
import { Metric, MetricStrip } from '@/components/ui/metrics';
import { Text } from '@/components/ui/text';
import { useWords } from '@/context/language';
import { OfferBadge } from './offer-badge';
import { StockBar } from './stock-bar';

/** The same three figures in the same places on every card, to compare by running the eye down. */
export function OfferMetrics({ offer }: { offer: Offer }): ReactElement {
  const words = useWords();
  const { t } = words;
  return (
    <MetricStrip>
      <Metric
        fill="muted"
        label={t('metrics.weight')}
        figure={words.weightFigure(offer.avgWeightKg)}
        unit={t('units.kg')}
      />
      <Metric
        fill="tinted"
        label={t('metrics.remaining')}
        figure={words.number(offer.remainingKg)}
        unit={t('units.kg')}
      />
      <Metric
        fill="solid"
        label={t('metrics.price')}
        figure={words.number(offer.pricePerKgMad)}
        unit={t('units.madPerKg')}
      />
    </MetricStrip>
  );
}

export function RegionTitle({ offer }: { offer: Offer }): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon glyph={MapPin} color="primary" size={18} />
      <Text variant="strong" className="shrink">
        {useWords().region(offer.region)}
      </Text>
    </View>
  );
}

function OfferCard({
  offer,
  badge,
  children,
}: PropsWithChildren<{ offer: Offer; badge?: ReactNode }>): ReactElement {
  return (
    <PressableCard onPress={() => router.navigate(`/offer/${offer.id}`)}>
      <Spread>
        <RegionTitle offer={offer} />
        {badge}
      </Spread>
      <OfferMetrics offer={offer} />
      {children}
    </PressableCard>
  );
}

export const BrowseCard = memo(function BrowseCard({ item: offer }: { item: Offer }): ReactElement {
  const words = useWords();
  return (
    <OfferCard offer={offer}>
      <View className="gap-0.5">
        <IconLine icon={Scale} text={words.scale(offer.scaleType)} />
        <IconLine icon={Calendar} text={words.availability(offer.availableFrom)} />
        <IconLine icon={Warehouse} text={words.name(offer.farmer)} />
      </View>
    </OfferCard>
  );
});

export const MyOfferCard = memo(function MyOfferCard({ item: offer }: { item: Offer }): ReactElement {
  const words = useWords();
  const { t } = words;
  const count = offer.pendingOrders ?? 0;
  const badge =
    offer.status === 'closed' ? (
      <OfferBadge offer={offer} />
    ) : (
      <Badge
        tone={count > 0 ? 'warning' : 'muted'}
        icon={Clock}
        label={t('offer.pendingBadge', { figure: words.number(count) })}
      />
    );
  return (
    <OfferCard offer={offer} badge={badge}>
      <StockBar offer={offer} />
    </OfferCard>
  );
});
