import { useQuery } from '@tanstack/react-query';
import { catchUp, HISTORY } from '@/lib/copy/catch-up';
import { type Details, fetchDetail } from '@/lib/copy/details';
import { useCaughtUp, useView } from './use-view';

export interface Detail<Row> {
  row: Row | undefined;
  error: Error | null;
  updatedAt: number;
  refresh: () => void;
  refreshing: boolean;
}

/** Opens at once, and offline, from the copy. The request adds the parties' standing, or a row that is not held. */
export function useDetail<Table extends keyof Details>(table: Table, id: string): Detail<Details[Table]> {
  const row = useView((view) => view[table].find((held) => held.id === id));
  const caughtUp = useCaughtUp();
  const { error, isFetching, refetch } = useQuery({
    // Completing a deal moves its parties' standing.
    queryKey: [HISTORY, table, id, row?.status === 'completed'],
    queryFn: ({ signal }) => fetchDetail(table, id, signal).then(() => null),
  });
  // No catch-up tells of another farmer's offer that the user has not ordered on.
  const isAnothers = row !== undefined && 'seenAt' in row && row.pendingOrders === null;
  return {
    row: row as Details[Table] | undefined,
    error: error ?? (row ? caughtUp.error : null),
    updatedAt: isAnothers ? row.seenAt : caughtUp.at,
    refresh: () => void Promise.all([refetch(), catchUp()]),
    refreshing: isFetching,
  };
}
