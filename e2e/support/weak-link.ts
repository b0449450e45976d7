// A link that fails at a chosen request, and stays that way until the test mends it.
import type { Page, Request, Route } from '@playwright/test';

const INTERNAL = { status: 500, json: { code: 'internal', message: 'Something went wrong' } };

function deferred<Value>() {
  let resolve!: (value: Value) => void;
  const promise = new Promise<Value>((settle) => (resolve = settle));
  return { promise, resolve };
}

/** Hands the next such call, written as "POST /orders", to `meet`. Gives it once it has been met. */
async function atNextCall(page: Page, call: string, meet: (route: Route) => Promise<unknown>) {
  const [method, path] = call.split(' ');
  const met = deferred<Request>();
  let seen = false;
  await page.route(`**/api${path}`, async (route) => {
    if (seen || route.request().method() !== method) return route.fallback();
    seen = true;
    await meet(route);
    met.resolve(route.request());
  });
  return () => met.promise;
}

/** The next such call stays on its way until the returned function is called. */
export async function delayCall(page: Page, call: string) {
  const released = deferred<void>();
  await atNextCall(page, call, (route) => released.promise.then(() => route.fallback()));
  return released.resolve;
}

/** The signal goes with the next such call, before or after the server has it, and stays away until `restore`. */
export async function loseSignalAt(page: Page, call: string, lost: 'request' | 'reply') {
  let cut = false;
  await page.route('**/api/**', (route) => (cut ? route.abort('addressunreachable') : route.fallback()));
  const request = await atNextCall(page, call, async (route) => {
    cut = true;
    if (lost === 'reply') await route.fetch();
    await route.abort('connectionreset');
  });
  return {
    request,
    async restore() {
      await request();
      cut = false;
    },
  };
}

/** The server does the next such call, and then answers with a 500. */
export function failAfterStoring(page: Page, call: string) {
  return atNextCall(page, call, async (route) => {
    await route.fetch();
    await route.fulfill(INTERNAL);
  });
}

/** As Android's HTTP client does after a reset: the server gets the call twice, and the app the second reply. */
export function repeatCall(page: Page, call: string) {
  return atNextCall(page, call, async (route) => {
    await route.fetch();
    await route.fulfill({ response: await route.fetch() });
  });
}

/** The next such call is answered with a 500, and the server never sees it. */
export function failBeforeStoring(page: Page, call: string) {
  return atNextCall(page, call, (route) => route.fulfill(INTERNAL));
}
