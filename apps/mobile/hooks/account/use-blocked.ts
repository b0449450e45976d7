import type { BlockedUser, Page } from '@poultry-market/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/lib/api';
import { MARKET } from '@/lib/copy/lists';

async function blockedFrom(cursor: string | undefined, signal: AbortSignal): Promise<BlockedUser[]> {
  const { items, nextCursor } = await api.get<Page<BlockedUser>>('/me/blocks', { query: { cursor }, signal });
  return nextCursor ? [...items, ...(await blockedFrom(nextCursor, signal))] : items;
}

export function useBlocked(): UseQueryResult<BlockedUser[]> {
  return useQuery({ queryKey: [MARKET, 'blocked'], queryFn: ({ signal }) => blockedFrom(undefined, signal) });
}
