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
import { SubmitButton } from '@/components/ui/submit-button';
import { useWords } from '@/context/language';
import { useAttempt } from '@/hooks/writes/use-attempt';
import { useOrderAction } from '@/hooks/orders/use-orders';
import { noLongerFits } from './order-card';
import { OrderSheet } from './order-sheets';

const BUTTONS: Record<OrderAction, Pick<ButtonProps, 'variant' | 'icon'>> = {
  accept: { variant: 'primary', icon: Check },
  reject: { variant: 'caution', icon: X },
  cancel: { variant: 'caution', icon: Ban },
  complete: { variant: 'outline', icon: CheckCheck },
};

function DoesNotFitBar({ order, onOtherReason }: { order: Order; onOtherReason: () => void }): ReactElement {
  const words = useWords();
  const { t } = words;
  const act = useOrderAction(order);
  const rejection = useAttempt(() => act('reject', { reasonCode: 'not_enough_left' }));
  const reason = t('rejectReasons.not_enough_left', { kg: words.kg(order.offer.remainingKg) });
  return (
    <ActionBar
      writes
      error={rejection.error}
      summary={<Notice tone="danger" title={t('errors.not_enough_quantity')} />}
    >
      <SubmitButton variant="danger" label={t('order.rejectWith', { reason })} submission={rejection} />
      <Button writes variant="link" label={t('order.otherReason')} onPress={onOtherReason} />
    </ActionBar>
  );
}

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
    if (role === 'farmer' && noLongerFits(order))
      return <DoesNotFitBar order={order} onOtherReason={() => setSheet('reject')} />;
    if (role === 'wholesaler' && order.status === 'rejected' && order.offer.status === 'active')
      return <OrderAgainBar order={order} />;
    // The main action comes last, under the thumb.
    const actions = availableActions(order.status, role).reverse();
    return actions.length === 0 ? null : (
      <ActionBar writes>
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
  const stillPossible = sheet !== null && availableActions(order.status, role).includes(sheet);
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
