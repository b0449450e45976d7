import {
  dealKg,
  dealMad,
  fitsStock,
  isNotCollected,
  type Order,
  type OrderStatus,
} from '@poultry-market/domain';
import { router } from 'expo-router';
import { createContext, memo, type ReactElement, use } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { CardFooter, ListCard } from '@/components/ui/layout';
import { Metric } from '@/components/ui/metrics';
import { Text } from '@/components/ui/text';
import { useNow } from '@/context/clock';
import { useWords } from '@/context/language';
import { useTrader } from '@/hooks/account/use-account';
import { isOverdue } from '@/lib/device/nights';
import { ContactButtons } from './contact-buttons';
import { OrderBadge } from './order-badge';
import { actionsOn, type OrderSheetName, SHEET_BUTTONS, useOrderSheet } from './order-sheet-names';

/** The status that the tab or the heading above already names, and that a card need not repeat. */
export const ListedStatus = createContext<OrderStatus | undefined>(undefined);

function CardActions({ order, names }: { order: Order; names: OrderSheetName[] }): ReactElement {
  const { t } = useWords();
  const openSheet = useOrderSheet();
  return (
    <>
      {names.map((name) => (
        <Button
          key={name}
          writes
          compact
          variant={SHEET_BUTTONS[name].variant}
          label={t(`orderActions.${name}.open`)}
          onPress={() => openSheet(name, order.id)}
        />
      ))}
    </>
  );
}

function Footer({ order, selling }: { order: Order; selling: boolean }): ReactElement {
  const words = useWords();
  const { t } = words;
  const now = useNow();
  const listed = use(ListedStatus);
  const pending = order.status === 'pending';
  const accepted = order.status === 'accepted';
  const phone = accepted ? (selling ? order.buyer : order.farmer).phone : null;
  const sent = words.shortTime(order.createdAt);
  const waited = pending && words.waited(order.createdAt, now);
  const text = waited ? [sent, waited].join(selling ? '\n' : ' · ') : t('order.sentAt', { time: sent });
  return (
    <>
      <CardFooter
        text={text}
        lead={accepted && order.pickupAt ? words.pickup(order.pickupAt, now) : undefined}
      >
        {selling && pending && <CardActions order={order} names={actionsOn(order, 'farmer', now)} />}
        {phone !== null && <ContactButtons phone={phone} onCard />}
        {(order.status !== listed || isNotCollected(order)) && (
          <OrderBadge status={order.status} loadedKg={order.loadedKg} />
        )}
      </CardFooter>
      {selling && isOverdue(order, now) && (
        <CardFooter text={t('order.howDidItEnd')} asking>
          <CardActions order={order} names={actionsOn(order, 'farmer', now)} />
        </CardFooter>
      )}
    </>
  );
}

export const OrderCard = memo(function OrderCard({ item: order }: { item: Order }): ReactElement {
  const words = useWords();
  const { t } = words;
  const now = useNow();
  const selling = useTrader().role === 'farmer';
  const { offer, status, pickupAt, message } = order;
  const notCollected = isNotCollected(order);
  // A farmer's offers share a region, so without a label the birds' weight tells them apart.
  const batch =
    selling && !offer.label
      ? t('order.birdWeight', { kg: words.weight(offer.avgWeightKg) })
      : words.offerTitle(offer);
  const trouble =
    status === 'pending' && !fitsStock(order.requestedKg, offer)
      ? t('rejectReasons.not_enough_left', { kg: words.kg(offer.remainingKg) })
      : words.rejection(order) || words.earlyTruck(order);
  const aside = words.list(
    status === 'pending' && pickupAt && words.pickup(pickupAt, now),
    order.loadedKg !== null && t('order.orderedWas', { kg: words.kg(order.requestedKg) }),
    message && words.written(message.replace(/\s+/g, ' ')),
  );
  return (
    <ListCard
      onPress={() => router.navigate(`/order/${order.id}`)}
      footer={<Footer order={order} selling={selling} />}
    >
      <View className="flex-row flex-wrap items-start gap-x-2 gap-y-1">
        <View className="shrink grow basis-[7rem]">
          <Text variant="strong">{words.name(selling ? order.buyer : order.farmer)}</Text>
          <Text variant="secondary">{batch}</Text>
        </View>
        <Metric
          wide
          deciding
          fill={notCollected || status === 'rejected' || status === 'cancelled' ? 'muted' : 'tinted'}
          figure={words.kg(dealKg(order))}
          caption={words.money(dealMad(order))}
        />
      </View>
      {trouble !== '' && (
        <Text variant="label" color="danger">
          {trouble}
        </Text>
      )}
      {aside !== '' && (
        <Text variant="secondary" color="foreground" numberOfLines={1} testID="excerpt">
          {aside}
        </Text>
      )}
    </ListCard>
  );
});
