import { queryOptions, skipToken } from '@tanstack/react-query';
import { type Copy, type Rows, withRows } from './copy';
import { queryClient } from './query-client';
import { loadCopy, saveCopy } from './saved';

/** Never fetched as a whole: replies are taken into it. */
export const copyQuery = queryOptions<Copy>({
  queryKey: ['copy'],
  queryFn: skipToken,
  initialData: loadCopy,
});
queryClient.setQueryDefaults(copyQuery.queryKey, { gcTime: Infinity });

export function showCopy(copy: Copy): Copy {
  queryClient.setQueryData(copyQuery.queryKey, copy);
  return copy;
}

export function currentCopy(): Copy {
  return queryClient.getQueryData(copyQuery.queryKey) ?? showCopy(loadCopy());
}

export function changeCopy(change: (copy: Copy) => Copy): void {
  saveCopy(showCopy(change(currentCopy())));
}

/** Sends a request, and takes the rows of its reply into the copy. */
export async function absorb<Reply>(
  request: () => Promise<Reply>,
  rowsOf: (reply: Reply) => Rows,
): Promise<Reply> {
  const asked = currentCopy();
  const reply = await request();
  changeCopy((copy) => withRows(copy, rowsOf(reply), asked));
  return reply;
}
