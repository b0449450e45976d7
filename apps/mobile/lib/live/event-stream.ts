import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';
import { failureOf, READ_DEADLINE_MS, urlOf } from '../api/transport';
import { NetworkError } from '../api/failures';
import type { Unsubscribe } from '../runtime/listeners';
import { withAccessToken } from '../session/tokens';

/** Two of the server's heartbeats, and some slack. */
export const SILENCE_LIMIT_MS = 60_000;
const FIRST_RETRY_MS = 1000;
const SLOWEST_RETRY_MS = 120_000;
/** A stream that lasted this long was healthy, so the next one is opened without delay. */
const HEALTHY_AFTER_MS = 10_000;

async function openStream(token: string, signal: AbortSignal): Promise<ReadableStream<Uint8Array>> {
  const response = await fetch(urlOf('/events'), {
    headers: { Authorization: `Bearer ${token}`, Accept: 'text/event-stream' },
    signal,
  });
  if (!response.ok) throw failureOf(response.status, await response.text());
  if (!response.headers.get('Content-Type')?.startsWith('text/event-stream') || !response.body) {
    throw new NetworkError('Something else answered in place of the event stream');
  }
  return response.body;
}

/** Settles when the stream ends, fails, falls silent or is aborted. */
function listen(controller: AbortController, onNews: () => void): Promise<void> {
  const { signal } = controller;
  let watchdog: ReturnType<typeof setTimeout> | undefined;
  const abortAfter = (delay: number): void => {
    clearTimeout(watchdog);
    if (!signal.aborted) watchdog = setTimeout(() => controller.abort(), delay);
  };

  async function read(): Promise<void> {
    const body = await withAccessToken((token) => {
      abortAfter(READ_DEADLINE_MS);
      return openStream(token, signal);
    });
    const reader = body.getReader();
    const decoder = new TextDecoder();
    const parser = createParser({ onEvent: onNews });
    // Whatever happened while there was no stream is news too.
    if (!signal.aborted) onNews();
    while (!signal.aborted) {
      abortAfter(SILENCE_LIMIT_MS);
      const { done, value } = await reader.read();
      if (done) return;
      parser.feed(decoder.decode(value, { stream: true }));
    }
  }

  // On a phone, a read that is under way does not always settle when its request is aborted.
  return new Promise<void>((resolve) => {
    signal.addEventListener('abort', () => resolve());
    read().then(resolve, () => resolve());
  }).finally(() => {
    clearTimeout(watchdog);
    controller.abort();
  });
}

/** Holds the stream open until told to stop. Why it broke does not matter: the poll covers the gap. */
export function holdEventStream(onNews: () => void): Unsubscribe {
  let controller: AbortController;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let held = true;

  async function connect(failures: number): Promise<void> {
    controller = new AbortController();
    let openedAt = Infinity;
    await listen(controller, () => {
      openedAt = Math.min(openedAt, Date.now());
      onNews();
    });
    if (!held) return;
    const inARow = Date.now() - openedAt >= HEALTHY_AFTER_MS ? 0 : failures;
    // The jitter keeps every phone from returning at once after a server restart.
    const delay = Math.min(FIRST_RETRY_MS * 2 ** inARow, SLOWEST_RETRY_MS) * (0.5 + Math.random() / 2);
    retry = setTimeout(() => void connect(inARow + 1), delay);
  }

  void connect(0);
  return () => {
    held = false;
    clearTimeout(retry);
    controller.abort();
  };
}
