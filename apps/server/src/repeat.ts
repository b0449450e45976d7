/**
 * Runs `job` every `intervalMs`, never two at once. A failure is reported, and the next run still comes.
 * Returns the function that stops it, which waits for a run in progress.
 */
export function repeat(
  job: () => Promise<void>,
  intervalMs: number,
  onError: (error: unknown) => void,
): () => Promise<void> {
  let running: Promise<void> | undefined;
  const timer = setInterval(() => {
    running ??= job()
      .catch(onError)
      .finally(() => (running = undefined));
  }, intervalMs).unref();
  return async () => {
    clearInterval(timer);
    await running;
  };
}
