/**
 * Runs `job` every `intervalMs`, never two at once. A failure is reported, and the next run still comes.
 * Returns the function that stops it, which aborts the job's signal and waits for a run in progress.
 */
export function repeat(
  job: (signal: AbortSignal) => Promise<void>,
  intervalMs: number,
  onError: (error: unknown) => void,
  { atOnce = false } = {},
): () => Promise<void> {
  const stopping = new AbortController();
  let running: Promise<void> | undefined;
  const run = (): void => {
    running ??= job(stopping.signal)
      .catch(onError)
      .finally(() => (running = undefined));
  };
  const timer = setInterval(run, intervalMs).unref();
  if (atOnce) run();
  return async () => {
    clearInterval(timer);
    stopping.abort();
    await running;
  };
}
