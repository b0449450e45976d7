import { type BrowseFilters, browseQuery } from '@poultry-market/domain';
import { useState } from 'react';
import { parseJson } from '@/lib/runtime/json';
import { readAccountValue, writeAccountValue } from '@/lib/storage/preferences';

const SLOT = 'browse-filters';

function remembered(): BrowseFilters {
  const {
    region,
    minKg,
    maxKg,
    scale,
    sort = 'newest',
  } = browseQuery.safeParse(parseJson(readAccountValue(SLOT))).data ?? {};
  return { region, minKg, maxKg, scale, sort };
}

export interface BrowseControls {
  filters: BrowseFilters;
  change: (part: Partial<BrowseFilters>) => void;
  narrowed: boolean;
  clear: () => void;
}

export function useBrowseFilters(): BrowseControls {
  const [filters, setFilters] = useState(remembered);

  function replace(next: BrowseFilters): void {
    writeAccountValue(SLOT, JSON.stringify(next));
    setFilters(next);
  }
  return {
    filters,
    change: (part) => replace({ ...filters, ...part }),
    narrowed: Boolean(filters.region ?? filters.scale ?? filters.minKg ?? filters.maxKg),
    clear: () => replace({ sort: filters.sort }),
  };
}
