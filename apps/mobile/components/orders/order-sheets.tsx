import { fitsStock, type Order, READY_REASONS, rejectForm, stockAfterSale } from '@poultry-market/domain';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { ChoiceField } from '@/components/ui/choice-field';
import { ConfirmSheet, type ConfirmSheetProps } from '@/components/ui/confirm-sheet';
import { Ban, CheckCheck, CircleCheck, CircleX, Scale } from '@/components/ui/icons';
import { FactRow } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Quote } from '@/components/ui/quote';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useWords } from '@/context/language';
import { isBusy } from '@/hooks/writes/submission';
import { useSchemaForm } from '@/hooks/writes/use-schema-form';
import { useWrite } from '@/hooks/writes/use-write';
import { noLongerFits, type OrderSheetName } from './order-sheet-names';
import { OrderTotals } from './order-totals';
import { PendingLines } from './pending-lines';

export interface OrderSheetProps {
  name: OrderSheetName;
  order: Order;
  onClose: () => void;
}

const LOOKS = {
  accept: { icon: CircleCheck, tone: 'primary' },
  reject: { icon: CircleX, tone: 'danger' },
  cancel: { icon: Ban, tone: 'danger' },
  complete: { icon: CheckCheck, tone: 'info' },
  notCollected: { icon: Ban, tone: 'warning' },
  correctWeight: { icon: Scale, tone: 'info' },
} as const;

type QuestionProps = PropsWithChildren<OrderSheetProps> &
  Pick<ConfirmSheetProps, 'submission'> &
  Partial<ConfirmSheetProps>;

/** Whatever is asked, it is asked of a named party, for these kilos and this amount. */
export function OrderQuestion({ name, order, children, ...sheet }: QuestionProps): ReactElement {
  const words = useWords();
  const { t } = words;
  return (
    <ConfirmSheet
      {...LOOKS[name]}
      {...sheet}
      title={t(`orderActions.${name}.title`)}
      confirmLabel={sheet.confirmLabel ?? t(`orderActions.${name}.confirm`)}
    >
      <Text variant="section">{words.name(name === 'cancel' ? order.farmer : order.buyer)}</Text>
      <OrderTotals order={order} />
      {children}
    </ConfirmSheet>
  );
}

/** Names whoever loses their place when an order takes the last kilo. */
export function SellsOut({ order, urgent }: { order: Order; urgent?: boolean }): ReactElement {
  const { t } = useWords();
  const count = (order.offer.pendingOrders ?? 0) - Number(order.status === 'pending');
  return (
    <Notice
      tone="warning"
      title={t('order.sellsOut')}
      text={count > 0 ? t('order.rejectsOthers', { count }) : undefined}
      urgent={urgent}
    >
      <PendingLines offerId={order.offerId} except={order.id} />
    </Notice>
  );
}

export function AcceptSheet(props: OrderSheetProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const write = useWrite('accept', props.order.id);
  // Its own acceptance may reach the copy before the reply does.
  const [order, setOrder] = useState(props.order);
  if (!isBusy(write) && order !== props.order) setOrder(props.order);

  const { remainingKg, sellsOut } = stockAfterSale(order.requestedKg, order.offer);
  const [openedAsSellOut] = useState(sellsOut);
  const askedAgain = sellsOut && !openedAsSellOut;
  const earlyTruck = words.earlyTruck(order);

  function consequence(): ReactElement | null {
    if (!fitsStock(order.requestedKg, order.offer))
      return write.error ? null : <Notice tone="danger" title={t('errors.not_enough_quantity')} urgent />;
    if (!sellsOut)
      return (
        <Notice
          tone="info"
          title={t('order.leftAfter')}
          text={words.kgInBirds(remainingKg, order.offer.avgWeightKg)}
        />
      );
    return <SellsOut order={order} urgent={askedAgain} />;
  }

  return (
    <OrderQuestion
      {...props}
      confirmLabel={askedAgain ? t('order.acceptAndClose') : undefined}
      terms={sellsOut ? `rejects ${order.offer.pendingOrders}` : undefined}
      submission={{
        ...write,
        canRetry: write.canRetry && !askedAgain,
        submit: () => write.submit({ sellsOut }),
      }}
    >
      {consequence()}
      {earlyTruck !== '' && <Notice tone="warning" title={earlyTruck} />}
      {order.pickupAt && <FactRow label={t('pickup.title')} value={words.weekdayTime(order.pickupAt)} />}
      <Quote label={t('order.message')} text={order.message} />
      <Text>
        <Text variant="strong">{t('order.acceptAt', { price: words.price(order.unitPriceMad) })}</Text>
        {` ${t('orderActions.accept.text')}`}
      </Text>
    </OrderQuestion>
  );
}

export function RejectSheet(props: OrderSheetProps): ReactElement {
  const { order } = props;
  const words = useWords();
  const { t } = words;
  const write = useWrite('reject', order.id);
  const tooLarge = noLongerFits(order);
  const form = useSchemaForm({
    schema: rejectForm,
    initial: { reasonCode: tooLarge ? 'not_enough_left' : '', reason: '' },
    save: write.submit,
    progress: write,
  });
  const reasons = READY_REASONS.filter((code) => code !== 'not_enough_left' || tooLarge).map((value) => ({
    value,
    label: t(`rejectReasons.${value}`, { kg: words.kg(order.offer.remainingKg) }),
  }));
  const field = { control: form.control, locked: form.locked };
  return (
    <OrderQuestion {...props} submission={form} dirty={form.dirty}>
      <ChoiceField
        {...field}
        optional
        name="reasonCode"
        label={t('orderActions.reject.text')}
        choices={reasons}
      />
      <TextField {...field} name="reason" kind="message" label={t('order.ownWords')} />
    </OrderQuestion>
  );
}

export function CancelSheet(props: OrderSheetProps): ReactElement {
  const write = useWrite('cancel', props.order.id);
  return (
    <OrderQuestion {...props} submission={{ ...write, submit: () => write.submit(undefined) }}>
      <Text>{useWords().t('orderActions.cancel.text')}</Text>
    </OrderQuestion>
  );
}
