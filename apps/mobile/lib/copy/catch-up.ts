import type { ChangesReply } from '@poultry-market/domain';
import { queryOptions } from '@tanstack/react-query';
import { api } from '../api';
import { requireSession } from '../session/tokens';
import { readAccountValue, writeAccountValue } from '../storage/preferences';
import { withChanges } from './copy';
import { queryClient } from './query-client';
import { changeCopy, currentCopy, showCopy } from './store';

/** Starts the key of each query that adds the user's own past to the copy. */
export const HISTORY = 'history';
const CAUGHT_UP_AT = 'caught-up-at';
const OWN_EVENT_MS = 250;

let askAgain = false;
let ownEventWait: ReturnType<typeof setTimeout> | undefined;

async function takeChanges(signal: AbortSignal): Promise<void> {
  const query = { since: currentCopy().cursor ?? undefined };
  const { cursor, changes } = await api.get<ChangesReply>('/me/changes', { query, signal });
  if (signal.aborted) return;
  // An older cursor gives the same answer, so an idle poll does not rewrite the saved copy.
  if (changes === null) showCopy({ ...currentCopy(), cursor });
  else changeCopy((copy) => ({ ...withChanges(copy, changes, requireSession().user.id), cursor }));
  if (changes?.fresh) void queryClient.resetQueries({ queryKey: [HISTORY] });
  writeAccountValue(CAUGHT_UP_AT, String(Date.now()));
}

/** Asks what has changed since the copy's cursor, and applies it. */
export const catchUpQuery = queryOptions({
  queryKey: ['catch-up'],
  async queryFn({ signal }) {
    do {
      askAgain = false;
      await takeChanges(signal);
    } while (askAgain && !signal.aborted);
    return null;
  },
  retry: false,
});

/** Never rejects. An answer that is already on its way may predate the news, so one more request follows it. */
export function catchUp({ dropEarlier = false } = {}): Promise<void> {
  clearTimeout(ownEventWait);
  askAgain = true;
  return queryClient.refetchQueries({ queryKey: catchUpQuery.queryKey }, { cancelRefetch: dropEarlier });
}

/** The write's own event is about to ask, and one request does for both. An answer under way may undo the write. */
export function catchUpAfterWrite(): void {
  if (queryClient.isFetching(catchUpQuery) > 0) return void catchUp({ dropEarlier: true });
  clearTimeout(ownEventWait);
  ownEventWait = setTimeout(() => void catchUp(), OWN_EVENT_MS);
}

export function caughtUpAt(): number {
  return Number(readAccountValue(CAUGHT_UP_AT));
}
