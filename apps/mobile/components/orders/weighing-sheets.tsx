import {
  dealKg,
  isFarFromOrder,
  type Offer,
  type Order,
  orderTotal,
  remainingAfterWeighing,
  soldKg,
  weighingForm,
} from '@poultry-market/domain';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useWords } from '@/context/language';
import { useView } from '@/hooks/copy/use-view';
import { useSchemaForm } from '@/hooks/writes/use-schema-form';
import { useWrite } from '@/hooks/writes/use-write';
import { OrderQuestion, type OrderSheetProps, SellsOut } from './order-sheets';

function useOfferOf(order: Order): Offer | undefined {
  return useView(({ offers }) => offers.find(({ id }) => id === order.offerId));
}

function leftAfter(order: Order, offer: Offer, loadedKg: number): number {
  return remainingAfterWeighing(order, { ...offer, soldKg: soldKg(offer) }, loadedKg);
}

/** What the figure would do to the stock, by the rule that the server will apply. */
function StockEffect({ order, loadedKg }: { order: Order; loadedKg: number }): ReactElement | null {
  const words = useWords();
  const { t } = words;
  const offer = useOfferOf(order);
  if (!offer || loadedKg === dealKg(order)) return null;
  const remainingKg = leftAfter(order, offer, loadedKg);
  if (offer.status === 'closed')
    return remainingKg > offer.remainingKg ? (
      <Notice
        tone="info"
        text={t('weighing.backToClosed', { kg: words.kg(remainingKg - offer.remainingKg) })}
      />
    ) : null;
  if (remainingKg === 0) return <SellsOut order={order} />;
  return (
    <Notice
      tone="info"
      text={t('weighing.leaves', { kg: words.kg(remainingKg), total: words.kg(offer.totalKg) })}
    />
  );
}

/** Completes an order, with or without its weighed kilos, or corrects them. */
export function WeighingSheet(props: OrderSheetProps): ReactElement {
  const { name, order } = props;
  const words = useWords();
  const { t } = words;
  const correcting = name === 'correctWeight';
  const write = useWrite(correcting ? 'correctWeight' : 'complete', order.id);
  const [questionedKg, setQuestionedKg] = useState<number | null>(null);
  const offer = useOfferOf(order);
  const sellsOut = (kg?: number | null): boolean | undefined =>
    offer && kg != null ? leftAfter(order, offer, kg) === 0 : undefined;
  const schema = weighingForm(order.requestedKg, { required: correcting });
  const form = useSchemaForm({
    schema,
    initial: { loadedKg: words.editable(order.loadedKg || '') },
    progress: write,
    save({ loadedKg }) {
      if (loadedKg == null || loadedKg === questionedKg || !isFarFromOrder(order.requestedKg, loadedKg))
        write.submit({ loadedKg, sellsOut: sellsOut(loadedKg) });
      else setQuestionedKg(loadedKg);
    },
  });
  const loadedKg = schema.safeParse(useWatch({ control: form.control })).data?.loadedKg ?? null;
  const questioned = loadedKg !== null && loadedKg === questionedKg;
  const dueMad = loadedKg === null ? null : orderTotal(loadedKg, order.unitPriceMad);

  return (
    <OrderQuestion
      {...props}
      order={{ ...order, loadedKg, dueMad }}
      confirmLabel={questioned ? t('weighing.confirmFar', { kg: words.kg(loadedKg) }) : undefined}
      terms={String(sellsOut(loadedKg) ?? false)}
      submission={form}
      dirty={form.dirty}
      warning={
        questioned && (
          <Notice
            tone="warning"
            title={t('weighing.far', { kg: words.kg(loadedKg), ordered: words.kg(order.requestedKg) })}
            text={loadedKg === 0 ? t('orderActions.notCollected.text') : undefined}
            urgent
          />
        )
      }
    >
      <TextField
        control={form.control}
        name="loadedKg"
        kind="whole"
        label={t(correcting ? 'weighing.weighed' : 'weighing.weighedOptional')}
        unit={t('units.kg')}
        hint={t(correcting ? 'orderActions.correctWeight.text' : 'orderActions.complete.text')}
        locked={form.locked}
      />
      {loadedKg !== null && <StockEffect order={order} loadedKg={loadedKg} />}
    </OrderQuestion>
  );
}

export function NotCollectedSheet(props: OrderSheetProps): ReactElement {
  const write = useWrite('notCollected', props.order.id);
  return (
    <OrderQuestion {...props} submission={{ ...write, submit: () => write.submit({ loadedKg: 0 }) }}>
      <Text>{useWords().t('orderActions.notCollected.text')}</Text>
      <StockEffect order={props.order} loadedKg={0} />
    </OrderQuestion>
  );
}
