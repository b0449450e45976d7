import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { ArrowUpDown, X } from '@/components/ui/icons';
import { useWords } from '@/context/language';
import type { BrowseControls } from '@/hooks/offers/use-browse-filters';
import { NeedsFilter, RegionFilter, ScaleFilter, WeightFilter } from './filter-sheets';

const SHEETS = { region: RegionFilter, weight: WeightFilter, scale: ScaleFilter, needs: NeedsFilter };
type Facet = keyof typeof SHEETS;

export function FilterBar({ filters, change, narrowed, clear }: BrowseControls): ReactElement {
  const words = useWords();
  const { t } = words;
  const [open, setOpen] = useState<Facet | null>(null);
  const OpenSheet = open && SHEETS[open];
  const [firstRegion, ...moreRegions] = filters.region ?? [];
  const chosen: Record<Facet, string | null | undefined> = {
    region:
      moreRegions.length > 0
        ? t('browse.regions', { count: moreRegions.length + 1 })
        : firstRegion && words.region(firstRegion),
    weight: words.weightRange(filters),
    scale: filters.scale && words.scale(filters.scale),
    needs: words.list(
      filters.minStockKg !== undefined && t('ranges.atLeast', { low: words.kg(filters.minStockKg) }),
      filters.availableBy && t('browse.byDate', { date: words.shortDate(filters.availableBy) }),
    ),
  };
  const chip = (facet: Facet): ReactElement => (
    <Chip
      subject={t(`browse.${facet}`)}
      label={chosen[facet] || t(`browse.${facet}`)}
      selected={Boolean(chosen[facet])}
      onPress={() => setOpen(facet)}
    />
  );
  return (
    <View className="flex-row items-center">
      <ScrollView
        horizontal
        testID="filter-chips"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow gap-1.5"
      >
        {chip('region')}
        {chip('weight')}
        {chip('scale')}
        {chip('needs')}
        <Chip
          subject={t('browse.sort')}
          label={t(`browse.sorts.${filters.sort}`)}
          icon={ArrowUpDown}
          onPress={() => change({ sort: filters.sort === 'newest' ? 'price' : 'newest' })}
        />
      </ScrollView>
      {narrowed && <IconButton label={t('browse.clear')} icon={X} onPress={clear} />}
      {OpenSheet && <OpenSheet filters={filters} change={change} onClose={() => setOpen(null)} />}
    </View>
  );
}
