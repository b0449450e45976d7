import { createListeners } from '../runtime/listeners';

/** Why the app is back at Welcome, unless the user signed out. `notDeleted` is a session that ended under a deletion. */
export type Farewell = 'ended' | 'deleted' | 'notDeleted' | null;

let farewell: Farewell = null;
const listeners = createListeners();

export const onFarewell = listeners.add;

export function currentFarewell(): Farewell {
  return farewell;
}

export function setFarewell(reason: Farewell): void {
  farewell = reason;
  listeners.notify();
}
