import type { Groups } from '@poultry-market/domain';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/lib/api';
import { HINTS } from '../copy/use-list';

/** As long as the server keeps its own copy of them. */
const GROUPS_FRESH_MS = 10_000;

/** Undefined until known. They only ever add a hint, so a failure shows nothing. */
export function useGroups(): Groups | undefined {
  return useQuery({
    queryKey: [HINTS, 'groups'],
    queryFn: ({ signal }) => api.get<Groups>('/offers/groups', { signal }),
    staleTime: GROUPS_FRESH_MS,
  }).data;
}
