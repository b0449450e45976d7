import {
  decideOrderAction,
  type Order,
  type OrderAction,
  READY_REASONS,
  rejectForm,
  type RejectInput,
} from '@poultry-market/domain';
import type { ReactElement } from 'react';
import { ChoiceField } from '@/components/ui/choice-field';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Ban, CheckCheck, CircleCheck, CircleX } from '@/components/ui/icons';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useToast } from '@/components/ui/toast';
import { useWords } from '@/context/language';
import { useAttempt } from '@/hooks/writes/use-attempt';
import { useOrderAction } from '@/hooks/orders/use-orders';
import { useSchemaForm } from '@/hooks/writes/use-schema-form';
import { noLongerFits } from './order-card';
import { OrderTotals } from './order-totals';

interface OrderSheetProps {
  action: OrderAction;
  order: Order;
  onClose: () => void;
}

const LOOKS = {
  accept: { icon: CircleCheck, tone: 'primary' },
  reject: { icon: CircleX, tone: 'danger' },
  cancel: { icon: Ban, tone: 'danger' },
  complete: { icon: CheckCheck, tone: 'info' },
} as const;

function useSheet({ action, order, onClose }: OrderSheetProps): {
  frame: (typeof LOOKS)[OrderAction] & { title: string; confirmLabel: string; onClose: () => void };
  act: (rejection?: RejectInput) => Promise<void>;
} {
  const { t } = useWords();
  const toast = useToast();
  const send = useOrderAction(order);
  return {
    frame: {
      ...LOOKS[action],
      title: t(`orderActions.${action}.title`),
      confirmLabel: t(`orderActions.${action}.confirm`),
      onClose,
    },
    act: async (rejection) => {
      await send(action, rejection);
      toast(t(`orderActions.${action}.done`));
      onClose();
    },
  };
}

/** What accepting would do, by the same rule that the server will apply. */
function AcceptPreview({ order, quiet }: { order: Order; quiet: boolean }): ReactElement | null {
  const words = useWords();
  const { t } = words;
  const decision = decideOrderAction('accept', 'farmer', order, order.offer);
  if (!decision.ok)
    return quiet ? null : <Notice tone="danger" title={t(`errors.${decision.code}`)} urgent />;

  const { offer, rejectsPendingAs } = decision.value;
  if (rejectsPendingAs === null) {
    return (
      <Notice
        tone="info"
        title={t('order.leftAfter')}
        text={words.kgInBirds(offer.remainingKg, order.offer.avgWeightKg)}
      />
    );
  }
  const count = (order.offer.pendingOrders ?? 1) - 1;
  return (
    <Notice
      tone="warning"
      title={t('order.sellsOut')}
      text={count > 0 ? t('order.rejectsOthers', { count }) : undefined}
    />
  );
}

function PlainSheet(props: OrderSheetProps): ReactElement {
  const { action, order } = props;
  const { t } = useWords();
  const { frame, act } = useSheet(props);
  const attempt = useAttempt(() => act());
  return (
    <ConfirmSheet {...frame} submission={attempt}>
      <OrderTotals order={order} />
      {action === 'accept' && <AcceptPreview order={order} quiet={attempt.error !== null} />}
      <Text>{t(`orderActions.${action}.text`)}</Text>
    </ConfirmSheet>
  );
}

function RejectSheet(props: OrderSheetProps): ReactElement {
  const { order } = props;
  const words = useWords();
  const { t } = words;
  const { frame, act } = useSheet(props);
  const form = useSchemaForm({ schema: rejectForm, initial: { reasonCode: '', reason: '' }, save: act });
  const reasons = READY_REASONS.filter((code) => code !== 'not_enough_left' || noLongerFits(order)).map(
    (value) => ({
      value,
      label: t(`rejectReasons.${value}`, { kg: words.kg(order.offer.remainingKg) }),
    }),
  );
  const field = { control: form.control, locked: form.locked };
  return (
    <ConfirmSheet {...frame} submission={form} dirty={form.dirty}>
      <ChoiceField
        {...field}
        optional
        name="reasonCode"
        label={t('orderActions.reject.text')}
        choices={reasons}
      />
      <TextField {...field} name="reason" kind="message" label={t('order.ownWords')} />
    </ConfirmSheet>
  );
}

export function OrderSheet(props: OrderSheetProps): ReactElement {
  return props.action === 'reject' ? <RejectSheet {...props} /> : <PlainSheet {...props} />;
}
