import { isDeal, type Order, type Role } from '@poultry-market/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { PartySummary } from '@/components/account/party-summary';
import { ShareButton } from '@/components/navigation/share-button';
import { Button } from '@/components/ui/button';
import { Calendar, CircleX, Clock } from '@/components/ui/icons';
import { Card, FactRow, Section } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Quote } from '@/components/ui/quote';
import { ScrollBody } from '@/components/ui/screen';
import { useWords } from '@/context/language';
import { useCounts } from '@/hooks/account/use-account';
import { useMarkReadWhileShown } from '@/hooks/notifications/use-notifications';
import { dealText } from '@/lib/i18n/shared-text';
import { CallButton } from './call-button';
import { OrderActions } from './order-actions';
import { OrderBadge } from './order-badge';
import { noLongerFits } from './order-card';
import { OrderTimeline } from './order-timeline';
import { OrderTotals } from './order-totals';

/** A buyer who asked three farms for one truckload must not end up with three. */
function OtherOrdersReminder(): ReactElement | null {
  const { t } = useWords();
  const count = useCounts()?.orders.pending ?? 0;
  return count === 0 ? null : (
    <Notice
      tone="warning"
      icon={Clock}
      title={t('order.othersPending', { count })}
      text={t('order.othersPendingAdvice')}
    >
      <Button
        variant="outline"
        label={t('order.seeOthers')}
        onPress={() => router.dismissTo('/my-orders?tab=underReview')}
      />
    </Notice>
  );
}

function OfferSummary({ order }: { order: Order }): ReactElement {
  const words = useWords();
  const { t } = words;
  const { offer, orderedAvailableFrom } = order;
  return (
    <Card>
      <FactRow label={t('offer.avgWeight')} value={words.weight(offer.avgWeightKg)} />
      <FactRow label={t('offer.scale')} value={words.scale(offer.scaleType)} />
      <FactRow label={t('offer.region')} value={words.region(offer.region)} />
      <FactRow label={t('offer.availableFrom')} value={words.date(offer.availableFrom)} />
      {offer.availableFrom !== orderedAvailableFrom && (
        <Notice
          tone="warning"
          icon={Calendar}
          title={t('order.dateMoved', { date: words.date(orderedAvailableFrom) })}
        />
      )}
      <FactRow label={t('offer.remaining')} value={words.kg(offer.remainingKg)} />
      <Button
        variant="outline"
        label={t('order.seeOffer')}
        onPress={() => router.navigate(`/offer/${order.offerId}`)}
      />
    </Card>
  );
}

export function OrderDetail({ order, role }: { order: Order; role: Role }): ReactElement {
  const words = useWords();
  const { t } = words;
  useMarkReadWhileShown(order.id);
  const other = role === 'farmer' ? order.buyer : order.farmer;
  const reason = words.rejection(order);
  return (
    <ScrollBody footer={<OrderActions order={order} role={role} />}>
      <Card>
        <OrderBadge status={order.status} />
        {reason !== '' && <Notice tone="danger" icon={CircleX} title={t('order.reason')} text={reason} />}
        {role === 'wholesaler' && noLongerFits(order) && (
          <Notice
            tone="warning"
            title={t('rejectReasons.not_enough_left', { kg: words.kg(order.offer.remainingKg) })}
            text={t('order.noLongerFitsAdvice')}
          />
        )}
        <PartySummary party={other} role={role === 'farmer' ? 'wholesaler' : 'farmer'} />
        {other.phone !== null && <CallButton phone={other.phone} />}
        <OrderTotals order={order} />
        <Quote label={t('order.message')} text={order.message} />
      </Card>
      {role === 'wholesaler' && order.status === 'accepted' && <OtherOrdersReminder />}
      {role === 'wholesaler' && order.status === 'pending' && (
        <Notice tone="muted" text={t('orderForm.notReserved')} />
      )}
      <Section title={t('order.timeline')}>
        <OrderTimeline order={order} />
      </Section>
      <Section title={t('offer.title')}>
        <OfferSummary order={order} />
      </Section>
      {isDeal(order.status) && <ShareButton text={() => dealText(order, words)} />}
    </ScrollBody>
  );
}
