import { useQueryClient } from '@tanstack/react-query';
import { ApiError } from '@/lib/api/failures';
import { queryKeys } from '@/lib/query-keys';
import { refreshQueries } from '@/lib/refresh-queries';
import type { Resource } from '../copy/use-detail';

const TRADE = [queryKeys.offers, queryKeys.orders, queryKeys.counts];

/** Runs a write on an offer or an order, shows its result at once, and refreshes whatever it may have touched. */
export function useTradeWrite(): <Item extends { id: string }>(
  resource: Resource,
  write: () => Promise<Item>,
) => Promise<Item> {
  const client = useQueryClient();
  return async (resource, write) => {
    try {
      const item = await write();
      await client.cancelQueries({ queryKey: resource.detail(item.id) });
      client.setQueryData(resource.detail(item.id), item);
      void refreshQueries(client, TRADE);
      return item;
    } catch (error) {
      // A conflict means that the screen is out of date.
      if (error instanceof ApiError && error.status === 409) void refreshQueries(client, TRADE);
      throw error;
    }
  };
}
