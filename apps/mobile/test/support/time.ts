const { setTimeout: realTimeout } = globalThis;
const PATIENCE_MS = 30_000;
const STEP_MS = 10;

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

export const DAY_MS = 24 * 60 * 60 * 1000;

export function shiftDeviceClock(byMs: number) {
  jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + byMs);
}
