import { type ReactElement, useState } from 'react';
import { Chip, ChipRow } from '@/components/ui/chip';
import { ArrowUpDown, ChevronDown, X } from '@/components/ui/icons';
import { useWords } from '@/context/language';
import type { BrowseControls } from '@/hooks/offers/use-browse-filters';
import { RegionFilter, ScaleFilter, WeightFilter } from './filter-sheets';

const SHEETS = { region: RegionFilter, weight: WeightFilter, scale: ScaleFilter };
type Facet = keyof typeof SHEETS;

export function FilterBar({ filters, change, narrowed, clear }: BrowseControls): ReactElement {
  const words = useWords();
  const { t } = words;
  const [open, setOpen] = useState<Facet | null>(null);
  const OpenSheet = open && SHEETS[open];
  const chosen: Record<Facet, string | null | undefined> = {
    region: filters.region && words.region(filters.region),
    weight: words.weightRange(filters),
    scale: filters.scale && t(`scales.${filters.scale}`),
  };
  return (
    <>
      <ChipRow>
        {(Object.keys(SHEETS) as Facet[]).map((facet) => (
          <Chip
            key={facet}
            subject={t(`browse.${facet}`)}
            label={chosen[facet] ?? t(`browse.${facet}`)}
            selected={Boolean(chosen[facet])}
            icon={ChevronDown}
            onPress={() => setOpen(facet)}
          />
        ))}
        <Chip
          subject={t('browse.sort')}
          label={t(`browse.sorts.${filters.sort}`)}
          icon={ArrowUpDown}
          onPress={() => change({ sort: filters.sort === 'newest' ? 'price' : 'newest' })}
        />
        {narrowed && <Chip label={t('browse.clear')} icon={X} onPress={clear} />}
      </ChipRow>
      {OpenSheet && <OpenSheet filters={filters} change={change} onClose={() => setOpen(null)} />}
    </>
  );
}
