import type { FastifyInstance } from 'fastify';

// Both are under the 10 seconds after which many supervisors kill.
const REQUESTS_GRACE_MS = 6000;
const EXIT_DEADLINE_MS = 9000;

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

function exitInterrupted(): void {
  console.error('poultry-market: Interrupted.');
  process.exit(1);
}

/** Left to itself, a signal would end the process without removing its unfinished files. */
export function exitOnSignals(): void {
  for (const signal of STOP_SIGNALS) process.on(signal, exitInterrupted);
}

/** Takes the signals over. A second changes nothing: npm passes on the one that the terminal has already sent. */
export function stopRequested(): Promise<void> {
  return new Promise<void>((resolve) => {
    for (const signal of STOP_SIGNALS) process.on(signal, () => resolve()).off(signal, exitInterrupted);
  }).then(() => {
    setTimeout(() => {
      console.error('poultry-market: Could not stop in time. No acknowledged write is lost.');
      process.exit(1);
    }, EXIT_DEADLINE_MS).unref();
  });
}

/** Finishes the requests in flight, but does not wait long for a stalled sender. */
export async function closeGracefully(app: FastifyInstance): Promise<void> {
  const cut = setTimeout(() => app.server.closeAllConnections(), REQUESTS_GRACE_MS);
  await app.close().finally(() => clearTimeout(cut));
}
