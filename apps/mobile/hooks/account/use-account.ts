import type { Counts, Info, RegionCode, Role } from '@poultry-market/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSession } from '@/context/session';
import { askAsAnyone } from '@/lib/api';
import { useView } from '../copy/use-view';

/** For the screens behind sign-in. Both are null for the one render in which a session ends. */
export function useTrader(): { role: Role | null; homeRegion: RegionCode | null } {
  const { user } = useSession();
  return { role: user?.role ?? null, homeRegion: user?.region ?? null };
}

export function useCounts(): Counts | null {
  return useView((view) => view.counts);
}

/** Brings the session's copy of the profile up to date, on mount and on return to the app. */
export function useProfileRefresh(): UseQueryResult<true> {
  const { reloadProfile } = useSession();
  return useQuery({
    queryKey: ['profile'],
    queryFn: ({ signal }) => reloadProfile(signal).then(() => true as const),
    gcTime: 0,
  });
}

export function useServerInfo(): UseQueryResult<Info> {
  return useQuery({
    queryKey: ['info'],
    queryFn: ({ signal }) => askAsAnyone<Info>({ method: 'GET', path: '/info', signal }),
  });
}
