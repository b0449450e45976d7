type Interceptor = (request: SentRequest, pass: () => Promise<Response>) => Promise<Response>;

export interface SentRequest {
  /** Such as "GET /offers", without the query. */
  route: string;
  query: string;
  headers: Record<string, string>;
  body?: string;
  signal?: AbortSignal | null;
}

const holder = globalThis as { directFetch?: typeof fetch; link?: ReturnType<typeof newLink> };

/** For the test's own calls, which do not go over the phone's link. */
export const directFetch = (holder.directFetch ??= fetch);

function newLink() {
  return { up: true, sent: [] as SentRequest[], interceptors: new Map<string, Interceptor>() };
}

/** The phone's connection to the real server. It records each request, and can fail as a weak signal does. */
export const link = (holder.link ??= newLink());

export function resetLink() {
  Object.assign(link, newLink());
}

export async function fetchOverLink(url: string, init: RequestInit = {}) {
  const [, path, query = ''] = /\/api([^?]*)\??(.*)/.exec(url)!;
  const request = {
    route: `${init.method ?? 'GET'} ${path}`,
    query,
    headers: init.headers as Record<string, string>,
    body: init.body as string | undefined,
    signal: init.signal,
  };
  link.sent.push(request);
  if (!link.up) throw new TypeError('Network request failed');
  const pass = () => directFetch(url, init);
  return link.interceptors.get(request.route)?.(request, pass) ?? pass();
}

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
    await (await pass()).text();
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
      const copy = new Response((await response.text()) || null, { status: response.status });
      resolve();
      await released;
      return copy;
    }),
  );
  return { answered, release };
}

/** Never settles unless the request is aborted. */
export function stall<T>({ signal }: SentRequest) {
  return new Promise<T>((_resolve, reject) =>
    signal?.addEventListener('abort', () => reject(new Error('Aborted'))),
  );
}
