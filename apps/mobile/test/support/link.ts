/** `pass` sends the request on to the server, with another query if one is given. */
type Interceptor = (request: SentRequest, pass: (query?: string) => Promise<Response>) => Promise<Response>;

export const ANY_ROUTE = '*';

export interface SentRequest {
  /** Such as "GET /offers", without the query. */
  route: string;
  query: string;
  headers: Record<string, string>;
  body?: string;
  signal?: AbortSignal | null;
  /** The server's whole answer, once it has come. */
  answer?: string;
}

const holder = globalThis as { directFetch?: typeof fetch; link?: ReturnType<typeof newLink> };

/** For the test's own calls, which do not go over the phone's link. */
export const directFetch = (holder.directFetch ??= fetch);

function newLink() {
  return {
    up: true,
    sent: [] as SentRequest[],
    atServer: new Set<SentRequest>(),
    interceptors: new Map<string, Interceptor>(),
  };
}

/** The phone's connection to the real server. It records each request, and can fail as a weak signal does. */
export const link = (holder.link ??= newLink());

export function resetLink() {
  Object.assign(link, newLink());
}

export async function fetchOverLink(url: string, init: RequestInit = {}) {
  const [, path, query = ''] = /\/api([^?]*)\??(.*)/.exec(url)!;
  const request: SentRequest = {
    route: `${init.method ?? 'GET'} ${path}`,
    query,
    headers: init.headers as Record<string, string>,
    body: init.body as string | undefined,
    signal: init.signal,
  };
  link.sent.push(request);
  if (!link.up) throw new TypeError('Network request failed');

  async function pass(asked = query) {
    if (path === '/events') return directFetch(url, init);
    link.atServer.add(request);
    try {
      const response = await directFetch(`${url.split('?')[0]}?${asked}`, init);
      request.answer = await response.text();
      return withText(response, request.answer);
    } finally {
      link.atServer.delete(request);
    }
  }
  const interceptor = link.interceptors.get(request.route) ?? link.interceptors.get(ANY_ROUTE);
  return interceptor?.(request, pass) ?? pass();
}

const withText = ({ status, headers }: Response, text: string) =>
  ({ status, headers, text: async () => text }) as Response;

export const sentTo = (route: string) => link.sent.filter((request) => request.route === route);

export function intercept(route: string, interceptor: Interceptor) {
  link.interceptors.set(route, interceptor);
  return () => void link.interceptors.delete(route);
}

export function interceptOnce(route: string, interceptor: Interceptor) {
  const restore = intercept(route, (request, pass) => {
    restore();
    return interceptor(request, pass);
  });
}

/** The server does the work, and the phone never hears of it. */
export function loseNextReply(route: string) {
  interceptOnce(route, async (_request, pass) => {
    await pass();
    throw new TypeError('Network request failed');
  });
}

/** The server's next answer waits on the way back until `release` is called. */
export function holdNextReply(route: string) {
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  const answered = new Promise<void>((resolve) =>
    interceptOnce(route, async (_request, pass) => {
      const response = await pass();
      resolve();
      await released;
      return response;
    }),
  );
  return { answered, release };
}

/** Passes every JSON reply through `JSON.parse`'s reviver, which may change any value in it. */
export function rewriteReplies(reviver: (key: string, value: never) => unknown) {
  return intercept(ANY_ROUTE, async (request, pass) => {
    const reply = await pass();
    if (!request.answer) return reply;
    return withText(reply, JSON.stringify(JSON.parse(request.answer, reviver as never)));
  });
}

/** Event streams that the test writes to, in place of the server's. */
export function scriptedStreams() {
  let current: ReadableStreamDefaultController<Uint8Array> | undefined;
  intercept('GET /events', async () => {
    const body = new ReadableStream({ start: (controller) => void (current = controller) });
    return { ok: true, headers: new Headers({ 'Content-Type': 'text/event-stream' }), body } as Response;
  });
  return {
    send: (text = 'event: order\ndata: {}\n\n') => current?.enqueue(new Uint8Array(Buffer.from(text))),
    cut: () => current?.error(new Error('Connection reset')),
  };
}

/** Never settles unless the request is aborted. */
export function stall<T>({ signal }: SentRequest) {
  return new Promise<T>((_resolve, reject) =>
    signal?.addEventListener('abort', () => reject(new Error('Aborted'))),
  );
}
