import {
  fitsStock,
  type Order,
  type OrderAction,
  READY_REASONS,
  rejectForm,
  stockAfterSale,
} from '@poultry-market/domain';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { ChoiceField } from '@/components/ui/choice-field';
import { ConfirmSheet, type ConfirmSheetProps } from '@/components/ui/confirm-sheet';
import { Ban, CheckCheck, CircleCheck, CircleX } from '@/components/ui/icons';
import { Notice } from '@/components/ui/notice';
import { Quote } from '@/components/ui/quote';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useWords } from '@/context/language';
import { isBusy } from '@/hooks/writes/submission';
import { useSchemaForm } from '@/hooks/writes/use-schema-form';
import { useWrite } from '@/hooks/writes/use-write';
import { noLongerFits } from './order-card';
import { OrderTotals } from './order-totals';
import { PendingLines } from './pending-lines';

interface OrderSheetProps<Action = OrderAction> {
  action: Action;
  order: Order;
  onClose: () => void;
}

const LOOKS = {
  accept: { icon: CircleCheck, tone: 'primary' },
  reject: { icon: CircleX, tone: 'danger' },
  cancel: { icon: Ban, tone: 'danger' },
  complete: { icon: CheckCheck, tone: 'info' },
} as const;

type FrameProps = PropsWithChildren<OrderSheetProps> &
  Pick<ConfirmSheetProps, 'submission'> &
  Partial<ConfirmSheetProps>;

/** Whatever is asked, it is asked of a named party, for these kilos and this amount. */
function Frame({ action, order, children, ...sheet }: FrameProps): ReactElement {
  const words = useWords();
  const { t } = words;
  return (
    <ConfirmSheet
      {...LOOKS[action]}
      {...sheet}
      title={t(`orderActions.${action}.title`)}
      confirmLabel={sheet.confirmLabel ?? t(`orderActions.${action}.confirm`)}
    >
      <Text variant="section">{words.name(action === 'cancel' ? order.farmer : order.buyer)}</Text>
      <OrderTotals order={order} />
      {children}
    </ConfirmSheet>
  );
}

function AcceptSheet(props: OrderSheetProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const write = useWrite('accept', props.order.id, props.onClose);
  // Its own acceptance may reach the copy before the reply does.
  const [order, setOrder] = useState(props.order);
  if (!isBusy(write) && order !== props.order) setOrder(props.order);

  const { remainingKg, sellsOut } = stockAfterSale(order.requestedKg, order.offer);
  const [openedAsSellOut] = useState(sellsOut);
  const askedAgain = sellsOut && !openedAsSellOut;
  const count = (order.offer.pendingOrders ?? 1) - 1;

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
    return (
      <Notice
        tone="warning"
        title={t('order.sellsOut')}
        text={count > 0 ? t('order.rejectsOthers', { count }) : undefined}
        urgent={askedAgain}
      >
        <PendingLines offerId={order.offerId} except={order.id} />
      </Notice>
    );
  }

  return (
    <Frame
      {...props}
      confirmLabel={askedAgain ? t('order.acceptAndClose') : undefined}
      terms={sellsOut ? `rejects ${count}` : undefined}
      submission={{
        ...write,
        canRetry: write.canRetry && !askedAgain,
        submit: () => write.submit({ sellsOut }),
      }}
    >
      {consequence()}
      <Quote label={t('order.message')} text={order.message} />
      <Text>
        <Text variant="strong">{t('order.acceptAt', { price: words.price(order.unitPriceMad) })}</Text>
        {` ${t('orderActions.accept.text')}`}
      </Text>
    </Frame>
  );
}

function RejectSheet(props: OrderSheetProps): ReactElement {
  const { order } = props;
  const words = useWords();
  const { t } = words;
  const write = useWrite('reject', order.id, props.onClose);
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
    <Frame {...props} submission={form} dirty={form.dirty}>
      <ChoiceField
        {...field}
        optional
        name="reasonCode"
        label={t('orderActions.reject.text')}
        choices={reasons}
      />
      <TextField {...field} name="reason" kind="message" label={t('order.ownWords')} />
    </Frame>
  );
}

function PlainSheet(props: OrderSheetProps<'cancel' | 'complete'>): ReactElement {
  const write = useWrite(props.action, props.order.id, props.onClose);
  return (
    <Frame {...props} submission={{ ...write, submit: () => write.submit(undefined) }}>
      <Text>{useWords().t(`orderActions.${props.action}.text`)}</Text>
    </Frame>
  );
}

export function OrderSheet({ action, ...props }: OrderSheetProps): ReactElement {
  if (action === 'accept') return <AcceptSheet action={action} {...props} />;
  return action === 'reject' ? (
    <RejectSheet action={action} {...props} />
  ) : (
    <PlainSheet action={action} {...props} />
  );
}
