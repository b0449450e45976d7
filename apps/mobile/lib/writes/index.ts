// The one path of every write: sending, then done or refused. With no answer it is unknown until it is settled.
import type { Me, Settled } from '@poultry-market/domain';
import { api } from '../api';
import { ApiError, hasCode, isOutcomeUnknown } from '../api/failures';
import { catchUp, catchUpAfterWrite, HISTORY } from '../copy/catch-up';
import { fetchDetail } from '../copy/details';
import { MARKET } from '../copy/lists';
import { queryClient } from '../copy/query-client';
import { absorb, currentCopy } from '../copy/store';
import { type View, viewOf } from '../copy/view';
import { newId } from '../runtime/ids';
import { sessionActions } from '../session/actions';
import { currentFarewell, setFarewell } from '../session/farewell';
import { currentSession, onSessionChange, saveSession } from '../session/store';
import { requireSession } from '../session/tokens';
import { type Bodies, type WriteKind, WRITES } from './kinds';
import { loadWrites } from './saved';
import { currentWrites, recordWrite, setWrites, writeIn } from './store';
import { isUnderWay, type Write } from './write';

// Through here, so that whatever shows a write has also started the settling of those that were saved.
export { currentWrites, dismissWrite, onWriteDone, onWritesChange, watchWrite, writeIn } from './store';

const SLOWEST_SETTLING_MS = 10_000;

/** All that a conflict can be about. Once it moves, the refusal is out of date. */
export function standingOf({ offers, orders }: View, subject: string): string {
  const offer = offers.find(({ id }) => id === subject);
  const order = orders.find(({ id }) => id === subject);
  return JSON.stringify([
    offer?.updatedAt,
    offer?.pendingOrders,
    offer?.myPendingOrderId,
    order?.status,
    order?.offer,
  ]);
}

function end(write: Write, outcome: Partial<Write>): void {
  // Otherwise its session has ended.
  if (writeIn(write)?.key === write.key) recordWrite({ ...write, ...outcome });
  if (outcome.state === 'done' && WRITES[write.kind].changesMarket)
    void queryClient.invalidateQueries({ queryKey: [MARKET] });
}

/** Makes the request, and puts its reply where the screens read it. Gives the id of an offer or an order. */
async function deliver({ kind, subject, key }: Write, body: object | undefined): Promise<string | undefined> {
  const { method, path, gives } = WRITES[kind];
  const request = <Reply>(): Promise<Reply> =>
    api.send(method, path.replace(':id', subject), { body, idempotencyKey: key });
  if (gives === 'offers' || gives === 'orders')
    return (await absorb(request<{ id: string }>, (row) => ({ [gives]: [row] }))).id;

  const user = await request<Me>();
  if (gives === 'profile') saveSession({ ...requireSession(), user });
  if (kind === 'deleteAccount') {
    setFarewell('deleted');
    saveSession(null);
  }
  return undefined;
}

/** Asks the server what became of the key, which also stops the request from counting if it arrives later. */
async function askAfter({ kind, key }: Write): Promise<Partial<Write>> {
  const made = await api.send<Settled | undefined>('DELETE', `/requests/${key}`);
  if (!made) return { state: 'unsent' };
  const { gives } = WRITES[kind];
  if (gives === 'profile') await sessionActions.reloadProfile();
  else if (gives) await fetchDetail(gives, made.id);
  void catchUp({ dropEarlier: true });
  return { state: 'done', wasUnknown: true, resultId: made.kind === 'account' ? undefined : made.id };
}

/** Waits for a signal and asks until it is answered. It never sends the write again. */
function settle(write: Write): void {
  queryClient
    .fetchQuery({
      queryKey: ['settling', write.key],
      queryFn: () => askAfter(write),
      networkMode: 'online',
      retry: true,
      retryDelay: (failures) => Math.min(1000 * 2 ** failures, SLOWEST_SETTLING_MS),
      gcTime: 0,
    })
    .then(
      (outcome) => end(write, outcome),
      // Only the end of the session stops it.
      () => undefined,
    );
}

async function refuse(write: Write, error: Error): Promise<void> {
  if (!(error instanceof ApiError && error.status === 409)) return end(write, { state: 'refused', error });
  // A conflict means that the screen is out of date, so the refusal comes together with the truth.
  // The offer comes first: if it is gone its form closes, and the refusal is news.
  await queryClient.refetchQueries({ queryKey: [HISTORY, 'offers', write.subject] });
  await catchUp();
  end(write, { state: 'refused', error, standing: standingOf(viewOf(currentCopy()), write.subject) });
}

/**
 * Does nothing while the same write is under way. It never rejects: the outcome goes to the store.
 * `shown` is not sent, but comes back with the draft if the write fails.
 */
export async function sendWrite<Kind extends WriteKind>(
  kind: Kind,
  subject: string,
  body: Bodies[Kind],
  shown?: object,
): Promise<void> {
  if (isUnderWay(writeIn({ kind, subject }))) return;
  const kept = WRITES[kind].secret ? undefined : body && { ...shown, ...body };
  const write: Write = { kind, subject, key: newId(), body: kept, madeAt: Date.now(), state: 'sending' };
  // The user has moved on from any earlier good news.
  setWrites({ all: currentWrites().all.filter(({ state }) => state !== 'done') });
  recordWrite(write);
  try {
    end(write, { state: 'done', resultId: await deliver(write, body) });
    catchUpAfterWrite();
  } catch (error) {
    if (hasCode(error, 'request_abandoned')) return end(write, { state: 'unsent' });
    if (!isOutcomeUnknown(error)) return refuse(write, error as Error);
    end(write, { state: 'unknown' });
    settle(write);
  }
}

let owner: string | undefined;

function followSession(): void {
  if (currentSession()?.id === owner) return;
  owner = currentSession()?.id;
  if (currentFarewell() === 'ended' && isUnderWay(writeIn({ kind: 'deleteAccount', subject: '' })))
    setFarewell('notDeleted');
  setWrites({ all: loadWrites() });
  currentWrites().all.forEach(settle);
}

onSessionChange(followSession);
followSession();
