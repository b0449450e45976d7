import { router } from 'expo-router';
import { type PropsWithChildren, type ReactElement, useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useNow } from '@/context/clock';
import { useWords } from '@/context/language';
import { useTrader } from '@/hooks/account/use-account';
import { useView } from '@/hooks/copy/use-view';
import { useWriteIn } from '@/hooks/writes/use-write';
import { currentCopy } from '@/lib/copy/store';
import { onWriteDone } from '@/lib/writes';
import { isSameSlot, isUnderWay } from '@/lib/writes/write';
import {
  kilosToRepost,
  type OpenOrderSheet,
  OrderSheetContext,
  type OrderSheetName,
  sheetsFor,
} from './order-sheet-names';
import { AcceptSheet, CancelSheet, RejectSheet } from './order-sheets';
import { NotCollectedSheet, WeighingSheet } from './weighing-sheets';

const SHEETS = {
  accept: AcceptSheet,
  reject: RejectSheet,
  cancel: CancelSheet,
  complete: WeighingSheet,
  correctWeight: WeighingSheet,
  notCollected: NotCollectedSheet,
};

/** Holds the open sheet for a whole screen, since the card that opened it may leave its list meanwhile. */
export function OrderSheetHost({ children }: PropsWithChildren): ReactElement {
  const words = useWords();
  const { role } = useTrader();
  const now = useNow();
  const [open, setOpen] = useState<{ kind: OrderSheetName; subject: string } | null>(null);
  const order = useView(({ orders }) => orders.find(({ id }) => id === open?.subject));
  const underWay = isUnderWay(useWriteIn(open));
  const close = (): void => setOpen(null);

  useEffect(
    () =>
      onWriteDone(({ write }) => {
        if (!open || !isSameSlot(write, open)) return;
        setOpen(null);
        // Its own screen offers to sell those kilos again.
        const done = currentCopy().orders[open.subject];
        if (done && kilosToRepost(done)) router.navigate(`/order/${done.id}`);
      }),
    [open],
  );

  function asked(): { sheet?: ReactElement; overtaken?: ReactElement } {
    if (!open || !order || !role) return {};
    const OpenSheet = SHEETS[open.kind];
    if (underWay || sheetsFor(order, role, now).includes(open.kind))
      return { sheet: <OpenSheet key={order.id} name={open.kind} order={order} onClose={close} /> };
    const overtaken = (
      <View className="px-4 pt-2">
        <Notice
          tone="warning"
          title={words.orderStatus(order, role)}
          text={`${words.orderLine(order, role)}\n${words.t('order.overtaken')}`}
          urgent
        >
          <Button variant="outline" label={words.t('common.dismiss')} onPress={close} />
        </Notice>
      </View>
    );
    return { overtaken };
  }

  const { sheet, overtaken } = asked();
  return (
    <OrderSheetContext value={useCallback<OpenOrderSheet>((kind, subject) => setOpen({ kind, subject }), [])}>
      {overtaken}
      {children}
      {sheet}
    </OrderSheetContext>
  );
}
