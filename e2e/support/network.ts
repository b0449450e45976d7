// What a weak signal does to the app's requests.
import type { BrowserContext, Page, Request } from '@playwright/test';

import { expect } from './expect';

type Traffic = Page | BrowserContext;

const isCall = (request: Request, call: string) =>
  `${request.method()} ${new URL(request.url()).pathname}` === call.replace(' ', ' /api');

/** A list that grows with each such call, written as "POST /orders". */
export function record(page: Page, call: string) {
  const requests: Request[] = [];
  page.on('request', (request) => isCall(request, call) && requests.push(request));
  return requests;
}

/** Until the returned function is called, the server answers such calls as it does with its database down. */
export async function failCall(traffic: Traffic, call: string) {
  let failing = true;
  await traffic.route('**/api/**', (route) =>
    failing && isCall(route.request(), call)
      ? route.fulfill({ status: 503, json: { code: 'unavailable', message: 'Unavailable' } })
      : route.fallback(),
  );
  return () => void (failing = false);
}

/** The device stays "connected", but nothing reaches the API until the returned function is called. */
export async function cutApi(page: Page) {
  let cut = true;
  await page.route('**/api/**', (route) => (cut ? route.abort('addressunreachable') : route.fallback()));
  return () => void (cut = false);
}

/** The event stream never opens, so a screen stays as stale as the test needs it. */
export function withoutLiveEvents(traffic: Traffic) {
  return traffic.route('**/api/events', () => undefined);
}

/** The stream opens and stays up, and no event comes through it. */
export function withSilentStream(context: BrowserContext) {
  return context.addInitScript(() => {
    const send = window.fetch;
    window.fetch = async (input, options) => {
      const response = await send(input, options);
      if (!response.url.endsWith('/api/events') || !response.body) return response;
      const heartbeat = new TextEncoder().encode(':\n\n');
      const muted = new TransformStream({ transform: (_chunk, stream) => stream.enqueue(heartbeat) });
      return new Response(response.body.pipeThrough(muted), response);
    };
  });
}

/** Every request from now on is left without an answer. */
export function stallApi(page: Page) {
  return page.route('**/api/**', () => undefined);
}

/** The app's calls besides the stream. It is idle once it has caught up behind an open stream, and awaits nothing. */
export class Calls {
  readonly sent: Request[] = [];
  private readonly unanswered = new Set<Request>();
  private streamIsOpen = false;
  private askedSinceStream = false;

  constructor(page: Page) {
    page.on('response', (response) => (this.streamIsOpen ||= isCall(response.request(), 'GET /events')));
    page.on('request', (request) => {
      if (!request.url().includes('/api/') || isCall(request, 'GET /events')) return;
      this.askedSinceStream ||= this.streamIsOpen && isCall(request, 'GET /me/changes');
      this.sent.push(request);
      this.unanswered.add(request);
    });
    page.on('requestfinished', (request) => this.unanswered.delete(request));
    page.on('requestfailed', (request) => this.unanswered.delete(request));
  }

  idle() {
    return expect.poll(() => this.askedSinceStream && this.unanswered.size === 0).toBe(true);
  }
}
