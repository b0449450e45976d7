import { useQuery } from '@tanstack/react-query';
import { catchUpQuery, caughtUpAt } from '@/lib/copy/catch-up';
import { copyQuery, currentCopy } from '@/lib/copy/store';
import { type View, viewOf } from '@/lib/copy/view';

/** A part of the copy. The screen is drawn again only when that part changes. */
export function useView<Part>(select: (view: View) => Part): Part {
  const { data } = useQuery({ ...copyQuery, select: (copy) => ({ part: select(viewOf(copy)) }) });
  return data ? data.part : select(viewOf(currentCopy()));
}

/** When the user's own business was last known to be true, and what has kept it from being so since. */
export function useCaughtUp(): { at: number; error: Error | null } {
  const { error, dataUpdatedAt } = useQuery({ ...catchUpQuery, enabled: false });
  return { at: dataUpdatedAt || caughtUpAt(), error };
}
