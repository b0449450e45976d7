import {
  type GroupFilter,
  needsForm,
  type RegionCode,
  SCALE_TYPES,
  summariseGroups,
  WEIGHT_CLASS_RANGES,
  WEIGHT_CLASSES,
  type WeightClass,
  type WeightRange,
  weightRangeForm,
} from '@poultry-market/domain';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { regionChoices } from '@/components/account/region-choices';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { ChoiceSheet } from '@/components/ui/choice-field';
import { type Choice, Choices } from '@/components/ui/choices';
import { DateField } from '@/components/ui/date-field';
import { Field } from '@/components/ui/field';
import { Half, Row } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useWords } from '@/context/language';
import { useTrader } from '@/hooks/account/use-account';
import type { BrowseControls } from '@/hooks/offers/use-browse-filters';
import { useGroups } from '@/hooks/offers/use-groups';
import { useSchemaForm } from '@/hooks/writes/use-schema-form';
import { daysAfter } from '@/lib/device/nights';
import { today } from '@/lib/device/plain-date';

type FilterSheetProps = Pick<BrowseControls, 'filters' | 'change'> & { onClose: () => void };

const ANY = 'any';
const orNone = <Value extends string>(value: Value | typeof ANY): Value | undefined =>
  value === ANY ? undefined : value;

function presetOf({ minKg, maxKg }: WeightRange): WeightClass | undefined {
  return WEIGHT_CLASSES.find((name) => {
    const preset: WeightRange = WEIGHT_CLASS_RANGES[name];
    return preset.minKg === minKg && preset.maxKg === maxKg;
  });
}

/** Puts "any" first, and under each choice the offers and prices that it would give with the other filters. */
function useCountedChoices<Value extends string>(
  filters: FilterSheetProps['filters'],
  narrow: (value: Value | undefined) => GroupFilter,
  anyLabel: string,
  choices: Choice<Value>[],
): Choice<Value | typeof ANY>[] {
  const words = useWords();
  const groups = useGroups()?.items;
  const others = { regions: filters.region, scaleType: filters.scale, weightClass: presetOf(filters) };
  // Groups know only the three weight classes. A count that the list would not bear out is left out.
  const countable =
    (filters.minStockKg ?? filters.availableBy) === undefined &&
    (others.weightClass !== undefined || words.weightRange(filters) === null);
  const all: Choice<Value | typeof ANY>[] = [{ value: ANY, label: anyLabel }, ...choices];
  return all.map((choice) => ({
    ...choice,
    detail:
      countable && groups
        ? words.market(summariseGroups(groups, { ...others, ...narrow(orNone(choice.value)) }))
        : undefined,
  }));
}

function ShowOffers({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <ActionBar>
      <Button label={useWords().t('browse.apply')} onPress={onPress} />
    </ActionBar>
  );
}

export function RegionFilter({ filters, change, onClose }: FilterSheetProps): ReactElement {
  const words = useWords();
  const { homeRegion } = useTrader();
  const choices = useCountedChoices(
    filters,
    (region) => ({ regions: region && [region] }),
    words.t('browse.anyRegion'),
    regionChoices(words, homeRegion),
  );
  const chosen = filters.region ?? [];

  function toggle(region: RegionCode): void {
    const regions = chosen.includes(region)
      ? chosen.filter((other) => other !== region)
      : [...chosen, region];
    change({ region: regions.length > 0 ? regions.sort() : undefined });
  }
  return (
    <Sheet title={words.t('offer.region')} onClose={onClose} footer={<ShowOffers onPress={onClose} />}>
      <Choices
        label={words.t('offer.region')}
        choices={choices}
        selected={chosen.length > 1 ? null : (chosen[0] ?? ANY)}
        onSelect={(region) => {
          change({ region: region === ANY ? undefined : [region] });
          onClose();
        }}
        several={(region) =>
          region === ANY
            ? undefined
            : {
                checked: chosen.includes(region),
                label: words.t('browse.also', { region: words.region(region) }),
                toggle: () => toggle(region),
              }
        }
      />
    </Sheet>
  );
}

export function ScaleFilter({ filters, change, onClose }: FilterSheetProps): ReactElement {
  const { t } = useWords();
  const scales = SCALE_TYPES.map((value) => ({ value, label: t(`scales.${value}`) }));
  const choices = useCountedChoices(filters, (scaleType) => ({ scaleType }), t('browse.anyScale'), scales);
  return (
    <ChoiceSheet
      title={t('offer.scale')}
      choices={choices}
      selected={filters.scale ?? ANY}
      onSelect={(scale) => change({ scale: orNone(scale) })}
      onClose={onClose}
    />
  );
}

export function WeightFilter({ filters, change, onClose }: FilterSheetProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const classes = WEIGHT_CLASSES.map((value) => ({ value, label: words.weightClass(value) }));
  const choices = useCountedChoices(
    { ...filters, minKg: undefined, maxKg: undefined },
    (weightClass) => ({ weightClass }),
    t('browse.anyWeight'),
    classes,
  );

  function apply({ minKg, maxKg }: WeightRange): void {
    change({ minKg, maxKg });
    onClose();
  }
  const form = useSchemaForm({
    schema: weightRangeForm,
    initial: { minKg: words.editable(filters.minKg ?? ''), maxKg: words.editable(filters.maxKg ?? '') },
    save: apply,
  });
  return (
    <Sheet
      title={t('offer.avgWeight')}
      onClose={onClose}
      footer={<ShowOffers onPress={form.submit} />}
      dirty={form.dirty}
    >
      <Choices
        label={t('offer.avgWeight')}
        choices={choices}
        selected={words.weightRange(filters) === null ? ANY : (presetOf(filters) ?? null)}
        onSelect={(name) => apply(name === ANY ? {} : WEIGHT_CLASS_RANGES[name])}
      />
      <Row>
        {(['minKg', 'maxKg'] as const).map((end) => (
          <Half key={end}>
            <TextField
              control={form.control}
              name={end}
              kind="decimal"
              label={t(`browse.${end}`)}
              unit={t('units.kg')}
              onSubmit={form.submit}
            />
          </Half>
        ))}
      </Row>
    </Sheet>
  );
}

/** What the truck needs: enough kilos, ready in time. */
export function NeedsFilter({ filters, change, onClose }: FilterSheetProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const form = useSchemaForm({
    schema: needsForm,
    initial: { minStockKg: words.editable(filters.minStockKg ?? ''), availableBy: filters.availableBy ?? '' },
    save({ minStockKg, availableBy }) {
      change({ minStockKg, availableBy });
      onClose();
    },
  });
  const date = useWatch({ control: form.control, name: 'availableBy' });
  const days = [
    { value: '', label: t('browse.anyDay') },
    { value: today(), label: t('time.today') },
    { value: daysAfter(today(), 1), label: t('time.tomorrow') },
  ];
  const [picking, setPicking] = useState(!days.some(({ value }) => value === date));

  function choose(value: string, byCalendar: boolean): void {
    setPicking(byCalendar);
    form.setValue('availableBy', value, { shouldDirty: true });
  }
  return (
    <Sheet
      title={t('browse.needsTitle')}
      onClose={onClose}
      footer={<ShowOffers onPress={form.submit} />}
      dirty={form.dirty}
    >
      <TextField
        control={form.control}
        name="minStockKg"
        kind="whole"
        label={t('browse.atLeast')}
        unit={t('units.kg')}
        onSubmit={form.submit}
      />
      <Field label={t('browse.readyBy')}>
        <ChipRow>
          {days.map(({ value, label }) => (
            <Chip
              key={label}
              label={label}
              selected={!picking && value === date}
              onPress={() => choose(value, false)}
            />
          ))}
          <Chip
            label={t('pickup.anotherDay')}
            selected={picking}
            onPress={() => choose(daysAfter(today(), 2), true)}
          />
        </ChipRow>
      </Field>
      {picking && <DateField control={form.control} name="availableBy" label={t('pickup.anotherDay')} />}
    </Sheet>
  );
}
