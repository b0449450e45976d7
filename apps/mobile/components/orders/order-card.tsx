import { fitsStock, type Order } from '@poultry-market/domain';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';
import { CircleX, Clock, MapPin, TriangleAlert, Weight } from '@/components/ui/icons';
import { IconLine, PressableCard, Spread } from '@/components/ui/layout';
import { Metric, MetricStrip } from '@/components/ui/metrics';
import { Text } from '@/components/ui/text';
import { useWords } from '@/context/language';
import { useTrader } from '@/hooks/account/use-account';
import { OrderBadge } from './order-badge';

export function noLongerFits(order: Order): boolean {
  return order.status === 'pending' && !fitsStock(order.requestedKg, order.offer);
}

export const OrderCard = memo(function OrderCard({ item: order }: { item: Order }): ReactElement {
  const words = useWords();
  const { t } = words;
  const selling = useTrader().role === 'farmer';
  const other = selling ? order.buyer : order.farmer;
  const reason = words.rejection(order);
  return (
    <PressableCard onPress={() => router.navigate(`/order/${order.id}`)}>
      <Spread>
        <Text variant="strong" className="max-w-full">
          {words.name(other)}
        </Text>
        <OrderBadge status={order.status} />
      </Spread>
      <MetricStrip>
        <Metric
          fill="muted"
          label={t('metrics.quantity')}
          figure={words.kg(order.requestedKg)}
          unit={words.birds(order.requestedKg, order.offer.avgWeightKg)}
        />
        <Metric
          fill="tinted"
          label={t('order.total')}
          figure={words.money(order.totalMad)}
          unit={words.price(order.unitPriceMad)}
        />
      </MetricStrip>
      {noLongerFits(order) && (
        <Badge
          tone="danger"
          icon={TriangleAlert}
          label={t('rejectReasons.not_enough_left', { kg: words.kg(order.offer.remainingKg) })}
        />
      )}
      {reason !== '' && <IconLine icon={CircleX} text={reason} />}
      <Spread>
        <IconLine icon={Clock} text={words.time(order.createdAt)} />
        {/* A farmer's offers share a region, so the birds' weight tells them apart. */}
        {selling ? (
          <IconLine
            icon={Weight}
            text={t('order.birdWeight', { kg: words.weight(order.offer.avgWeightKg) })}
          />
        ) : (
          <IconLine icon={MapPin} text={words.region(order.offer.region)} />
        )}
      </Spread>
    </PressableCard>
  );
});
