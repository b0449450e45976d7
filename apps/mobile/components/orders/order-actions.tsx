import {
  availableActions,
  hasTakenEffect,
  type Order,
  type OrderAction,
  type Role,
} from '@poultry-market/domain';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { ActionBar } from '@/components/ui/action-bar';
import { Button, type ButtonProps } from '@/components/ui/button';
import { Ban, Check, CheckCheck, Truck, X } from '@/components/ui/icons';
import { Notice } from '@/components/ui/notice';
import { useWords } from '@/context/language';
import { useWriteIn } from '@/hooks/writes/use-write';
import { isUnderWay } from '@/lib/writes/write';
import { noLongerFits } from './order-card';
import { OrderSheet } from './order-sheets';

const BUTTONS: Record<OrderAction, Pick<ButtonProps, 'variant' | 'icon'>> = {
  accept: { variant: 'primary', icon: Check },
  reject: { variant: 'caution', icon: X },
  cancel: { variant: 'caution', icon: Ban },
  complete: { variant: 'outline', icon: CheckCheck },
};

function OrderAgainBar({ order }: { order: Order }): ReactElement {
  const words = useWords();
  const label = words.t('order.again', { kg: words.kg(order.offer.remainingKg) });
  return (
    <ActionBar writes>
      <Button
        writes
        icon={Truck}
        label={label}
        onPress={() => router.navigate(`/offer/${order.offerId}/order`)}
      />
    </ActionBar>
  );
}

export function OrderActions({ order, role }: { order: Order; role: Role }): ReactElement {
  const words = useWords();
  const { t } = words;
  const [sheet, setSheet] = useState<OrderAction | null>(null);

  function bar(): ReactElement | null {
    if (role === 'wholesaler' && order.status === 'rejected' && order.offer.status === 'active')
      return <OrderAgainBar order={order} />;
    const tooLarge = role === 'farmer' && noLongerFits(order);
    // The main action comes last, under the thumb.
    const actions = availableActions(order.status, role)
      .filter((action) => !(tooLarge && action === 'accept'))
      .reverse();
    const reason = t('rejectReasons.not_enough_left', { kg: words.kg(order.offer.remainingKg) });
    return actions.length === 0 ? null : (
      <ActionBar
        writes
        summary={tooLarge && <Notice tone="danger" title={t('errors.not_enough_quantity')} text={reason} />}
      >
        {actions.map((action) => (
          <Button
            key={action}
            writes
            {...BUTTONS[action]}
            label={t(`orderActions.${action}.open`)}
            onPress={() => setSheet(action)}
          />
        ))}
      </ActionBar>
    );
  }

  // The order may move under an open sheet: by this very action, told by a live event, or by the other party.
  const underWay = isUnderWay(useWriteIn(sheet && { kind: sheet, subject: order.id }));
  const stillPossible = sheet !== null && (underWay || availableActions(order.status, role).includes(sheet));
  const overtaken = sheet !== null && !stillPossible && !hasTakenEffect(sheet, order.status);
  return (
    <>
      {overtaken && (
        <View className="px-4 pb-2">
          <Notice
            tone="warning"
            title={words.orderStatus(order.status, role)}
            text={t('order.overtaken')}
            urgent
          />
        </View>
      )}
      {bar()}
      {stillPossible && <OrderSheet action={sheet} order={order} onClose={() => setSheet(null)} />}
    </>
  );
}
