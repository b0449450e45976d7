import {
  type FormText,
  fitsStock,
  isUnderstood,
  type Offer,
  type OrderRequest,
  orderTotal,
  typedRequestedKg,
} from '@poultry-market/domain';
import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { OrderBar } from '@/components/offers/buyer-offer-detail';
import { OfferMetrics } from '@/components/offers/offer-card';
import { ActionBar } from '@/components/ui/action-bar';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Calendar, MapPin, Scale, Send } from '@/components/ui/icons';
import { IconLine, Spread } from '@/components/ui/layout';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { ScrollBody } from '@/components/ui/screen';
import { SubmitButton } from '@/components/ui/submit-button';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useWords } from '@/context/language';
import type { SchemaForm } from '@/hooks/writes/use-schema-form';
import { MovedTermsNotice, MovedTermsSheet } from './moved-terms';
import { PickupField } from './pickup-field';
import { useOrderForm } from './use-order-form';

/** From a pickup's load to a truck's. */
const QUICK_KG = [500, 1000, 3000];

interface PartProps {
  form: SchemaForm<FormText<OrderRequest>, OrderRequest>;
  offer: Offer;
}

function useTypedKg(control: Control<FormText<OrderRequest>, unknown, OrderRequest>): number | undefined {
  return typedRequestedKg.safeParse(useWatch({ control, name: 'requestedKg' })).data;
}

function Quantity({ form, offer }: PartProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const kg = useTypedKg(form.control);
  const { remainingKg } = offer;
  const tooMuch = t('rejectReasons.not_enough_left', { kg: words.kg(remainingKg) });
  const amounts = [
    ...QUICK_KG.filter((amount) => amount < remainingKg).map((amount) => ({
      amount,
      label: words.kg(amount),
    })),
    { amount: remainingKg, label: t('orderForm.all', { kg: words.kg(remainingKg) }) },
  ];
  return (
    <View className="gap-2">
      <TextField
        control={form.control}
        name="requestedKg"
        kind="whole"
        label={t('order.requested')}
        unit={t('units.kg')}
        hint={
          kg === undefined ? ' ' : fitsStock(kg, offer) ? words.kgInBirds(kg, offer.avgWeightKg) : tooMuch
        }
        problemTexts={{ over_remaining: tooMuch }}
        locked={form.locked}
      />
      <ChipRow>
        {amounts.map(({ amount, label }) => (
          <Chip
            key={amount}
            label={label}
            selected={amount === kg}
            disabled={form.locked}
            onPress={() =>
              form.setValue('requestedKg', String(amount), { shouldDirty: true, shouldValidate: true })
            }
          />
        ))}
      </ChipRow>
    </View>
  );
}

function LiveTotal({ form, offer }: PartProps): ReactElement {
  const words = useWords();
  const kg = useTypedKg(form.control);
  return (
    <Spread>
      <Text variant="strong">{words.t('order.total')}</Text>
      <Text variant="page" color="primary" aria-live="polite" className="max-w-full">
        {kg === undefined ? '—' : words.money(orderTotal(kg, offer.pricePerKgMad))}
      </Text>
    </Spread>
  );
}

export function OrderForm({ offer: live, earlierId }: { offer: Offer; earlierId?: string }): ReactElement {
  const words = useWords();
  const { t } = words;
  const { form, seen, moved, askingKg, dismissQuestion } = useOrderForm(live, earlierId);
  const offer = { ...seen, farmer: live.farmer, remainingKg: live.remainingKg };
  const summary = (
    <>
      {askingKg === null && <MovedTermsNotice moved={moved} />}
      <LiveTotal form={form} offer={offer} />
    </>
  );
  const footer =
    (live.myPendingOrderId || live.status !== 'active' || !isUnderstood(live)) && !form.locked ? (
      <OrderBar offer={live} />
    ) : (
      <ActionBar writes progress={askingKg === null ? form : undefined} summary={summary}>
        <SubmitButton icon={Send} label={t('orderForm.confirm')} submission={form} />
      </ActionBar>
    );
  return (
    <ScrollBody footer={footer}>
      <View className="gap-2">
        <Text variant="section">
          {words.list(words.name(offer.farmer), offer.label && words.written(offer.label))}
        </Text>
        <OfferMetrics offer={offer} />
        <Spread>
          <IconLine icon={MapPin} text={words.region(offer.region)} />
          <IconLine icon={Scale} text={words.scale(offer.scaleType)} />
          <IconLine icon={Calendar} text={words.availability(offer.availableFrom)} />
        </Spread>
      </View>
      <Quantity form={form} offer={offer} />
      <PickupField control={form.control} availableFrom={live.availableFrom} locked={form.locked} />
      <TextField
        control={form.control}
        name="message"
        kind="message"
        label={t('orderForm.message')}
        locked={form.locked}
      />
      <Text variant="secondary">{`${t('orderForm.notReserved')} ${t('orderForm.noFees')}`}</Text>
      <LeaveGuard form={form} />
      {askingKg !== null && (
        <MovedTermsSheet
          seen={seen}
          current={live}
          requestedKg={askingKg}
          submission={form}
          onClose={dismissQuestion}
        />
      )}
    </ScrollBody>
  );
}
