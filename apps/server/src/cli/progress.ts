import { setImmediate as nextTurn } from 'node:timers/promises';

import type { Progress } from '../progress';

const QUIET_MS = 2000;

/** Prints lines such as "Restoring: 5,000 of 80,000 rows…" to standard error. A short job prints none. */
export function showProgress(doing: string, unit: string): Progress {
  let shownAt = performance.now();
  return async (done, total) => {
    if (performance.now() - shownAt >= QUIET_MS) {
      shownAt = performance.now();
      const whole = total === undefined ? '' : ` of ${total.toLocaleString('en')}`;
      console.error(`${doing}: ${done.toLocaleString('en')}${whole} ${unit}…`);
    }
    // The embedded database never leaves the event loop a turn in which to hear Ctrl-C.
    await nextTurn();
  };
}
