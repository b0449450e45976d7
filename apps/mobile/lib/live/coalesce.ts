export interface Coalesced {
  request(): void;
  stop(): void;
}

/**
 * Runs `task` at once, never twice at a time, and once more after a pause if it was requested
 * meanwhile. A burst of any size thus costs two runs, and the last request is never lost.
 */
export function coalesce(task: () => Promise<void>, pauseMs: number): Coalesced {
  let state: 'idle' | 'busy' | 'wanted again' | 'stopped' = 'idle';
  let pause: ReturnType<typeof setTimeout> | undefined;

  function afterPause(): void {
    if (state === 'wanted again') run();
    else state = 'idle';
  }

  function run(): void {
    state = 'busy';
    void task().finally(() => {
      if (state !== 'stopped') pause = setTimeout(afterPause, pauseMs);
    });
  }

  return {
    request() {
      if (state === 'idle') run();
      else if (state === 'busy') state = 'wanted again';
    },
    stop() {
      state = 'stopped';
      clearTimeout(pause);
    },
  };
}
