import { isDeal, isNotCollected, type Order, type Role, stockAfterSale } from '@poultry-market/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PartySummary } from '@/components/account/party-summary';
import { ReportAndBlock } from '@/components/moderation/report-and-block';
import { ShareButton } from '@/components/navigation/share-button';
import { Button } from '@/components/ui/button';
import { Calendar, CircleX, Clock } from '@/components/ui/icons';
import { Card, FactRow, Section, Spread } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Quote } from '@/components/ui/quote';
import { ScrollBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useNow } from '@/context/clock';
import { useWords } from '@/context/language';
import { useCounts } from '@/hooks/account/use-account';
import { useMarkReadWhileShown } from '@/hooks/notifications/use-notifications';
import { isOverdue } from '@/lib/device/nights';
import { dealText, reminderText } from '@/lib/i18n/shared-text';
import { ContactButtons } from './contact-buttons';
import { OrderActions } from './order-actions';
import { OrderBadge } from './order-badge';
import { OrderSheetHost } from './order-sheet-host';
import { noLongerFits, useOrderSheet } from './order-sheet-names';
import { OrderTimeline } from './order-timeline';
import { OrderTotals } from './order-totals';

interface PartProps {
  order: Order;
  role: Role;
}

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

/** Whatever stands between the order and a plain yes, or says how it ended. */
function Cautions({ order, role }: PartProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const now = useNow();
  const reason = words.rejection(order);
  const left = t('rejectReasons.not_enough_left', { kg: words.kg(order.offer.remainingKg) });
  return (
    <>
      {reason !== '' && <Notice tone="danger" icon={CircleX} title={t('order.reason')} text={reason} />}
      {noLongerFits(order) &&
        (role === 'farmer' ? (
          <Notice tone="danger" title={t('errors.not_enough_quantity')} text={left} />
        ) : (
          <Notice tone="warning" title={left} text={t('order.noLongerFitsAdvice')} />
        ))}
      {order.offer.availableFrom !== order.orderedAvailableFrom && (
        <Notice
          tone="warning"
          icon={Calendar}
          title={t('order.dateMoved', { date: words.date(order.orderedAvailableFrom) })}
          text={t('offer.availableOn', { date: words.date(order.offer.availableFrom) })}
        />
      )}
      {role === 'farmer' && isOverdue(order, now) && (
        <Notice tone="warning" icon={Clock} title={t('order.howDidItEnd')} />
      )}
    </>
  );
}

function Terms({ order, role }: PartProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const now = useNow();
  const other = role === 'farmer' ? order.buyer : order.farmer;
  const pending = order.status === 'pending';
  return (
    <Card>
      <View>
        <Spread>
          <Text variant="section" className="max-w-full">
            {words.name(other)}
          </Text>
          <OrderBadge status={order.status} loadedKg={order.loadedKg} />
        </Spread>
        <Text variant="secondary">
          {words.list(words.offerTitle(order.offer), pending && words.waited(order.createdAt, now))}
        </Text>
      </View>
      <OrderTotals order={order} />
      {role === 'farmer' && pending && !noLongerFits(order) && (
        <FactRow
          label={t('order.leftAfter')}
          value={words.kg(stockAfterSale(order.requestedKg, order.offer).remainingKg)}
        />
      )}
      {order.pickupAt && <FactRow label={t('pickup.title')} value={words.weekdayTime(order.pickupAt)} />}
      <Cautions order={order} role={role} />
      {other.phone !== null && <ContactButtons phone={other.phone} />}
      <Quote label={t('order.message')} text={order.message} />
      {isDeal(order.status) && <Quote label={t('order.farmersNote')} text={order.offer.note} />}
    </Card>
  );
}

function OfferSummary({ order: { offer, offerId } }: { order: Order }): ReactElement {
  const words = useWords();
  const { t } = words;
  return (
    <Card>
      <FactRow label={t('offer.avgWeight')} value={words.weight(offer.avgWeightKg)} />
      <FactRow label={t('offer.scale')} value={words.scale(offer.scaleType)} />
      <FactRow label={t('offer.region')} value={words.region(offer.region)} />
      <FactRow label={t('offer.availableFrom')} value={words.date(offer.availableFrom)} />
      <FactRow label={t('offer.remaining')} value={words.kg(offer.remainingKg)} />
      <Button
        variant="outline"
        label={t('order.seeOffer')}
        onPress={() => router.navigate(`/offer/${offerId}`)}
      />
    </Card>
  );
}

/** Waiting is what a buyer should do, so the way out is small. */
function Waiting({ order }: { order: Order }): ReactElement {
  const words = useWords();
  const { t } = words;
  const openSheet = useOrderSheet();
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <Text variant="secondary" className="w-full">
        {t('orderForm.notReserved')}
      </Text>
      <ShareButton label={t('share.remind')} text={() => reminderText(order, words)} />
      <Button
        writes
        compact
        variant="caution"
        label={t('orderActions.cancel.open')}
        onPress={() => openSheet('cancel', order.id)}
      />
    </View>
  );
}

export function OrderDetail({ order, role }: PartProps): ReactElement {
  const words = useWords();
  const { t } = words;
  useMarkReadWhileShown(order.id);
  const buying = role === 'wholesaler';
  return (
    <OrderSheetHost>
      <ScrollBody footer={<OrderActions order={order} role={role} />}>
        <Terms order={order} role={role} />
        {buying && order.status === 'accepted' && <OtherOrdersReminder />}
        {buying && order.status === 'pending' && <Waiting order={order} />}
        <OfferSummary order={order} />
        <PartySummary party={buying ? order.farmer : order.buyer} role={buying ? 'farmer' : 'wholesaler'} />
        <Section title={t('order.timeline')}>
          <OrderTimeline order={order} />
        </Section>
        {isDeal(order.status) && !isNotCollected(order) && (
          <ShareButton text={() => dealText(order, words)} />
        )}
        <ReportAndBlock party={buying ? order.farmer : order.buyer} about="order" id={order.id} />
      </ScrollBody>
    </OrderSheetHost>
  );
}
