import { setTimeout as sleep } from 'node:timers/promises';
import type { Store } from '../../db/store';
import { batched } from '../batched';
import type { Mark, Market } from '../context';
import { sendSignals, signalsOf } from './queries';

const GATHER_MS = 10;

export interface Announcer extends Pick<Market, 'announce'> {
  /** Resolves when all that was announced has been sent. */
  drain(): Promise<void>;
}

/**
 * Transactions that NOTIFY commit one at a time, behind a lock that spans the cluster. An event is only a hint
 * to fetch, so it is sent just after its commit instead, together with any others.
 */
export function createAnnouncer(store: Store, onError: (error: unknown) => void): Announcer {
  const send = batched<readonly Mark[], void>(
    () => sleep(GATHER_MS),
    async (changes) => {
      await sendSignals(store, { signals: changes.flatMap(signalsOf) }).catch(onError);
    },
  );
  let latest = Promise.resolve();
  return {
    announce(marks) {
      if (marks.length > 0) latest = send(marks);
    },
    drain: () => latest,
  };
}
