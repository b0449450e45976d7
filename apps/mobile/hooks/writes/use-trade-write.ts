import { ApiError } from '@/lib/api/failures';
import { catchUp, HISTORY } from '@/lib/copy/catch-up';
import type { Details } from '@/lib/copy/details';
import { queryClient } from '@/lib/copy/query-client';
import { absorb } from '@/lib/copy/store';

/** Runs a write on an offer or an order, shows its result at once, and catches up with what else it touched. */
export async function tradeWrite<Table extends keyof Details>(
  table: Table,
  write: () => Promise<Details[Table]>,
): Promise<Details[Table]> {
  try {
    return await absorb(write, (row) => ({ [table]: [row] }));
  } catch (error) {
    if (error instanceof ApiError && error.status === 409)
      void queryClient.invalidateQueries({ queryKey: [HISTORY, 'offers'] });
    throw error;
  } finally {
    void catchUp({ dropEarlier: true });
  }
}
