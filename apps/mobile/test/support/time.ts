import { link } from './link';

const { setTimeout: realTimeout } = globalThis;
const PATIENCE_MS = 30_000;
const STEP_MS = 2;

/** Waits in real time, under fake timers too, for something that crosses the network. */
export async function until(check: () => void) {
  for (let waited = 0; ; waited += STEP_MS) {
    try {
      return check();
    } catch (error) {
      if (waited >= PATIENCE_MS) throw error;
      await new Promise((resolve) => realTimeout(resolve, STEP_MS));
    }
  }
}

/** The app's timers now fire only when the test moves the clock. Sockets are not affected. */
export function stopClock() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance'] });
}

/** A reply reaches a screen through a timer, a render and an effect, and any of them may send a request. */
const QUIET_TURNS = 4;

/** With the clock stopped: lets the app do all that it would do at once. */
export async function settle() {
  for (let quiet = 0; quiet < QUIET_TURNS; quiet++) {
    await jest.advanceTimersByTimeAsync(1);
    await new Promise(setImmediate);
    if (link.atServer.size > 0) quiet = -1;
    await until(() => expect(link.atServer.size).toBe(0));
  }
}

/** Moves the stopped clock, letting each request be answered before its deadline comes. */
export async function pass(ms: number) {
  await settle();
  for (let left = ms; left > 0; left -= 2000) {
    await jest.advanceTimersByTimeAsync(Math.min(left, 2000));
    await settle();
  }
}

export const DAY_MS = 24 * 60 * 60 * 1000;

export function shiftDeviceClock(byMs: number) {
  jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + byMs);
}
