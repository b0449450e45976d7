import {
  type GroupFilter,
  SCALE_TYPES,
  summariseGroups,
  WEIGHT_CLASS_RANGES,
  WEIGHT_CLASSES,
  type WeightClass,
  type WeightRange,
  weightRangeForm,
} from '@poultry-market/domain';
import type { ReactElement } from 'react';
import { regionChoices } from '@/components/account/region-choices';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { ChoiceSheet } from '@/components/ui/choice-field';
import { type Choice, Choices } from '@/components/ui/choices';
import { Half, Row } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useWords } from '@/context/language';
import { useTrader } from '@/hooks/account/use-account';
import type { BrowseControls } from '@/hooks/offers/use-browse-filters';
import { useGroups } from '@/hooks/offers/use-groups';
import { useSchemaForm } from '@/hooks/writes/use-schema-form';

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
  facet: keyof GroupFilter,
  anyLabel: string,
  choices: Choice<Value>[],
): Choice<Value | typeof ANY>[] {
  const words = useWords();
  const groups = useGroups();
  const others = { region: filters.region, scaleType: filters.scale, weightClass: presetOf(filters) };
  // Groups know only the three classes, so under a free range their counts cover every weight, and say so.
  const ignoresWeight =
    facet !== 'weightClass' && others.weightClass === undefined && words.weightRange(filters) !== null;
  const all: Choice<Value | typeof ANY>[] = [{ value: ANY, label: anyLabel }, ...choices];
  return all.map((choice) => {
    const market =
      groups && words.market(summariseGroups(groups, { ...others, [facet]: orNone(choice.value) }));
    return {
      ...choice,
      detail: market && ignoresWeight ? `${market} · ${words.t('browse.anyWeight')}` : market,
    };
  });
}

export function RegionFilter({ filters, change, onClose }: FilterSheetProps): ReactElement {
  const words = useWords();
  const { homeRegion } = useTrader();
  const choices = useCountedChoices(
    filters,
    'region',
    words.t('browse.anyRegion'),
    regionChoices(words, homeRegion),
  );
  return (
    <ChoiceSheet
      title={words.t('offer.region')}
      choices={choices}
      selected={filters.region ?? ANY}
      onSelect={(region) => change({ region: orNone(region) })}
      onClose={onClose}
    />
  );
}

export function ScaleFilter({ filters, change, onClose }: FilterSheetProps): ReactElement {
  const { t } = useWords();
  const scales = SCALE_TYPES.map((value) => ({ value, label: t(`scales.${value}`) }));
  const choices = useCountedChoices(filters, 'scaleType', t('browse.anyScale'), scales);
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
  const classes = WEIGHT_CLASSES.map((value) => ({ value, label: t(`weightClasses.${value}`) }));
  const choices = useCountedChoices(filters, 'weightClass', t('browse.anyWeight'), classes);

  function apply({ minKg, maxKg }: WeightRange): void {
    change({ minKg, maxKg });
    onClose();
  }
  const form = useSchemaForm({
    schema: weightRangeForm,
    initial: { minKg: words.editable(filters.minKg ?? ''), maxKg: words.editable(filters.maxKg ?? '') },
    save: apply,
  });
  const footer = (
    <ActionBar>
      <Button label={t('browse.apply')} onPress={form.submit} />
    </ActionBar>
  );
  return (
    <Sheet title={t('offer.avgWeight')} onClose={onClose} footer={footer} dirty={form.dirty}>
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
