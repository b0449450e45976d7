import { type BrowseFilters, browseQuery } from '@poultry-market/domain';
import { useState } from 'react';
import { browseParameters } from '@/lib/copy/lists';
import { parseJson } from '@/lib/runtime/json';
import { readAccountValue, writeAccountValue } from '@/lib/storage/preferences';

const SLOT = 'browse-filters';

function remembered(): BrowseFilters {
  const { cursor, limit, ...filters } =
    browseQuery.safeParse(parseJson(readAccountValue(SLOT))).data ?? browseQuery.parse({});
  return filters;
}

export interface BrowseControls {
  filters: BrowseFilters;
  change: (part: Partial<BrowseFilters>) => void;
  narrowed: boolean;
  clear: () => void;
}

export function useBrowseFilters(): BrowseControls {
  const [filters, setFilters] = useState(remembered);
  const { sort, ...narrowing } = filters;

  function replace(next: BrowseFilters): void {
    writeAccountValue(SLOT, JSON.stringify(browseParameters(next)));
    setFilters(next);
  }
  return {
    filters,
    change: (part) => replace({ ...filters, ...part }),
    narrowed: Object.values(narrowing).some((value) => value !== undefined),
    clear: () => replace({ sort }),
  };
}
