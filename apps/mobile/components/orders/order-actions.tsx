import { canCorrectWeight, type Order, type Role } from '@poultry-market/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { CopyPlus, Truck } from '@/components/ui/icons';
import { BottomInset } from '@/components/ui/screen';
import { useNow } from '@/context/clock';
import { useWords } from '@/context/language';
import { useView } from '@/hooks/copy/use-view';
import { ordersList } from '@/lib/copy/lists';
import { actionsOn, kilosToRepost, SHEET_BUTTONS, useOrderSheet } from './order-sheet-names';

function FarmerBar({ order }: { order: Order }): ReactElement | null {
  const words = useWords();
  const { t } = words;
  const now = useNow();
  const openSheet = useOrderSheet();
  const names = actionsOn(order, 'farmer', now);
  const repostKg = canCorrectWeight(order, now) && kilosToRepost(order);
  return names.length === 0 ? (
    <BottomInset />
  ) : (
    <ActionBar writes>
      {names.map((name) => (
        <Button
          key={name}
          writes
          {...SHEET_BUTTONS[name]}
          // Two long labels share a line only without their icons.
          icon={order.status === 'accepted' ? undefined : SHEET_BUTTONS[name].icon}
          label={t(`orderActions.${name}.open`)}
          onPress={() => openSheet(name, order.id)}
        />
      ))}
      {!!repostKg && (
        <Button
          writes
          icon={CopyPlus}
          label={t('weighing.repost', { kg: words.kg(repostKg) })}
          onPress={() => router.navigate(`/offer/new?from=${order.offerId}&kg=${repostKg}`)}
        />
      )}
    </ActionBar>
  );
}

function OrderAgainBar({ order }: { order: Order }): ReactElement | null {
  const words = useWords();
  const { t } = words;
  const { offerId, offer } = order;
  const pendingId = useView((view) => ordersList({ offerId, statuses: ['pending'] }).select(view)[0]?.id);
  if (pendingId)
    return (
      <ActionBar>
        <Button label={t('order.seePending')} onPress={() => router.push(`/order/${pendingId}`)} />
      </ActionBar>
    );
  return offer.status !== 'active' ? (
    <BottomInset />
  ) : (
    <ActionBar writes>
      <Button
        writes
        icon={Truck}
        label={t('order.again', { kg: words.kg(offer.remainingKg) })}
        onPress={() => router.navigate(`/offer/${offerId}/order?again=${order.id}`)}
      />
    </ActionBar>
  );
}

export function OrderActions({ order, role }: { order: Order; role: Role }): ReactElement | null {
  if (role === 'farmer') return <FarmerBar order={order} />;
  return order.status === 'rejected' || order.status === 'cancelled' ? (
    <OrderAgainBar order={order} />
  ) : (
    <BottomInset />
  );
}
