import type { Counts, Info, PasswordChange, RegionCode, Role } from '@poultry-market/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSession } from '@/context/session';
import { api } from '@/lib/api';
import { queryKeys } from '@/lib/query-keys';

/** For the screens behind sign-in. Both are null for the one render in which a session ends. */
export function useTrader(): { role: Role | null; homeRegion: RegionCode | null } {
  const { user } = useSession();
  return { role: user?.role ?? null, homeRegion: user?.region ?? null };
}

/** Live events and the user's own writes refresh them, so a screen that opens need not. */
const COUNTS_FRESH_MS = 30_000;

export function useCounts(): Counts | undefined {
  return useQuery({
    queryKey: queryKeys.counts,
    queryFn: ({ signal }) => api.get<Counts>('/me/counts', { signal }),
    staleTime: COUNTS_FRESH_MS,
  }).data;
}

export function useServerInfo(): UseQueryResult<Info> {
  return useQuery({ queryKey: queryKeys.info, queryFn: ({ signal }) => api.get<Info>('/info', { signal }) });
}

export function changePassword(change: PasswordChange): Promise<void> {
  return api.send('PUT', '/me/password', { body: change });
}
