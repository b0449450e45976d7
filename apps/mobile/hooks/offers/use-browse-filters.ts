import { type BrowseFilters, browseQuery } from '@poultry-market/domain';
import { useState } from 'react';
import { useNow } from '@/context/clock';
import { browseParameters } from '@/lib/copy/lists';
import { toPlainDate } from '@/lib/device/plain-date';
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
  const [chosen, setFilters] = useState(remembered);
  const today = toPlainDate(new Date(useNow()));
  // Yesterday's "ready by today" must not hide this morning's offers.
  const filters = (chosen.availableBy ?? today) < today ? { ...chosen, availableBy: today } : chosen;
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
