import {
  type NewOffer,
  type OfferFormText,
  readQuantity,
  SCALE_TYPES,
  typedBirdWeight,
} from '@poultry-market/domain';
import type { PropsWithChildren, ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { regionChoices } from '@/components/account/region-choices';
import { ActionBar } from '@/components/ui/action-bar';
import { ChoiceField, PickerField } from '@/components/ui/choice-field';
import { DateField } from '@/components/ui/date-field';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { Notice } from '@/components/ui/notice';
import { ScrollBody } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { SubmitButton } from '@/components/ui/submit-button';
import { TextField } from '@/components/ui/text-field';
import { useWords } from '@/context/language';
import { useTrader } from '@/hooks/account/use-account';
import type { SchemaForm } from '@/hooks/writes/use-schema-form';
import type { Wording } from '@/lib/i18n/wording';
import { useMarketHint } from './market-hint';

export function offerAsTyped(offer: NewOffer, words: Wording): OfferFormText {
  return {
    avgWeightKg: words.editable(Number(offer.avgWeightKg)),
    totalKg: words.editable(offer.totalKg),
    pricePerKgMad: words.editable(offer.pricePerKgMad),
    scaleType: offer.scaleType,
    region: offer.region,
    availableFrom: offer.availableFrom,
    label: offer.label ?? '',
    note: offer.note ?? '',
    unit: 'kg',
  };
}

interface WatchingFieldProps {
  control: Control<OfferFormText, unknown, NewOffer>;
  locked: boolean;
}

function QuantityField({ soldKg, ...field }: WatchingFieldProps & { soldKg: number }): ReactElement {
  const words = useWords();
  const { t } = words;
  const avgWeightKg = useWatch({ control: field.control, name: 'avgWeightKg' });
  const { field: quantity, fieldState } = useController({ control: field.control, name: 'totalKg' });
  const { field: unit } = useController({ control: field.control, name: 'unit' });
  const reading = readQuantity({ totalKg: quantity.value, avgWeightKg, unit: unit.value });
  const kg = 'value' in reading ? reading.value : undefined;
  const weight = typedBirdWeight.safeParse(avgWeightKg).data;
  const units = [
    { value: 'kg', label: t('units.kg') },
    { value: 'birds', label: t('units.inBirds') },
  ];
  const sold = words.kg(soldKg);
  const hint = [
    kg && weight && words.kgInBirds(kg, weight),
    soldKg > 0 && words.t('offerForm.soldAndLeft', { sold, left: words.kg(Math.max(0, (kg ?? 0) - soldKg)) }),
  ];

  function countIn(chosen: string): void {
    if (field.locked || chosen === unit.value) return;
    // A figure that the form came with is kilos, and must not turn into as many birds.
    if (!fieldState.isDirty) quantity.onChange('');
    unit.onChange(chosen);
  }
  return (
    <TextField
      {...field}
      name="totalKg"
      kind="whole"
      label={words.t('offer.total')}
      trailing={
        <Segments
          as="radio"
          label={t('offerForm.unit')}
          segments={units}
          selected={unit.value}
          onSelect={countIn}
        />
      }
      hint={hint.filter(Boolean).join('\n')}
      problemTexts={{ below_sold: words.t('offerForm.belowSold', { sold }) }}
    />
  );
}

function PriceField(field: WatchingFieldProps): ReactElement {
  const { t } = useWords();
  const hint = useMarketHint(useWatch({ control: field.control, name: 'region' }));
  return (
    <TextField
      {...field}
      name="pricePerKgMad"
      kind="decimal"
      label={t('offer.price')}
      unit={t('units.mad')}
      hint={hint}
    />
  );
}

interface OfferFormProps extends PropsWithChildren {
  form: SchemaForm<OfferFormText, NewOffer>;
  /** Pending orders hold everything but the date and the note. */
  termsLocked?: boolean;
  /** Why nothing can be edited. */
  frozenBy?: string;
  soldKg?: number;
  saveLabel?: string;
  /** Stays in view above Save. */
  warning?: ReactElement | false;
}

export function OfferForm(props: OfferFormProps): ReactElement {
  const { form, termsLocked = false, frozenBy, soldKg = 0, saveLabel, warning, children } = props;
  const words = useWords();
  const { t } = words;
  const { homeRegion } = useTrader();
  const locked = form.locked || frozenBy !== undefined;
  const free = { control: form.control, locked };
  const term = { control: form.control, locked: locked || termsLocked };
  const footer =
    frozenBy && !form.locked ? (
      <ActionBar summary={<Notice tone="muted" title={frozenBy} urgent />} />
    ) : (
      <ActionBar writes progress={form} summary={warning}>
        <SubmitButton key={saveLabel} label={saveLabel ?? t('common.save')} submission={form} />
      </ActionBar>
    );
  return (
    <ScrollBody footer={footer}>
      {children}
      <TextField
        {...term}
        name="avgWeightKg"
        kind="decimal"
        label={t('offerForm.avgWeight')}
        unit={t('units.kg')}
      />
      <QuantityField {...term} soldKg={soldKg} />
      <PriceField {...term} />
      <ChoiceField
        {...term}
        name="scaleType"
        label={t('offer.scale')}
        choices={SCALE_TYPES.map((value) => ({ value, label: t(`scales.${value}`) }))}
      />
      <PickerField
        {...term}
        name="region"
        label={t('offer.region')}
        placeholder={t('common.choose')}
        choices={regionChoices(words, homeRegion)}
      />
      <DateField {...free} name="availableFrom" label={t('offer.availableFrom')} />
      <TextField
        {...term}
        name="label"
        kind="title"
        label={t('offerForm.label')}
        hint={t('offerForm.labelHint')}
      />
      <TextField
        {...free}
        name="note"
        kind="message"
        label={t('offerForm.note')}
        hint={t('offerForm.noteHint')}
      />
      <LeaveGuard form={{ dirty: form.dirty, locked }} />
    </ScrollBody>
  );
}
