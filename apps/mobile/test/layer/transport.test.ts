import type { Order, Page } from '@poultry-market/domain';
import { MutationObserver } from '@tanstack/react-query';
import { READ_DEADLINE_MS, WRITE_DEADLINE_MS } from '@/lib/api/transport';
import { launch, launchSignedIn } from '../support/launch';
import { holdNextReply, intercept, link, loseNextReply, sentTo, stall } from '../support/link';
import { newMarket, newTrader } from '../support/market';
import { reportNetwork, setAppState } from '../support/phone';
import { stopClock, until } from '../support/time';

// The build writes the app's config into it.
jest.mock('expo-constants', () => ({ expoConfig: { version: '7.8.9' } }));

const UNREACHABLE = { name: 'NetworkError' };
const INFO = { method: 'GET', path: '/info' } as const;

describe('a request', () => {
  it('gets /info without a session, and sends nothing else without one', async () => {
    const { api, askAsAnyone } = launch();
    await expect(askAsAnyone(INFO)).resolves.toHaveProperty('version');
    await expect(api.get('/orders')).rejects.toMatchObject({ code: 'unauthenticated' });
    expect(link.sent.map((request) => request.route)).toEqual(['GET /info']);
  });

  it("names the app's version, with a session or without", async () => {
    const app = await launchSignedIn(await newTrader('farmer'));
    await app.api.get('/me');
    expect(link.sent.map(({ headers }) => headers['App-Version'])).toEqual(['7.8.9', '7.8.9']);
  });

  it('escapes its query and leaves out what is undefined', async () => {
    await launch()
      .askAsAnyone({ ...INFO, query: { a: 'x&y=+', b: undefined, c: 0 } })
      .catch(() => undefined);
    expect(link.sent[0].query).toBe('a=x%26y%3D%2B&c=0');
  });

  it('reports a refusal with its code and fields, and stays online', async () => {
    const { buyer, offer } = await newMarket();
    const app = await launchSignedIn(buyer);
    const error = await app.api
      .send('POST', '/orders', { body: { offerId: offer.id, requestedKg: 0 } })
      .catch((thrown) => thrown);
    expect(error).toMatchObject({
      status: 400,
      code: 'invalid_input',
      fields: { requestedKg: expect.any(String) },
    });
    expect(app.isOutcomeUnknown(error)).toBe(false);
    expect(app.isOnline()).toBe(true);
  });

  it.each([
    ['no reply comes', stall<Response>],
    ['the body never ends', async (request) => ({ status: 200, text: () => stall(request) }) as Response],
  ])('gives up at its deadline when %s', async (_case, answer) => {
    const app = await launchSignedIn(await newTrader('farmer'));
    stopClock();
    intercept('GET /me', answer);
    intercept('PUT /me', answer);
    const failures: string[] = [];
    app.api.get('/me').catch((error) => failures.push(`read: ${error.name}`));
    app.api.send('PUT', '/me').catch((error) => failures.push(`write: ${error.name}`));

    await jest.advanceTimersByTimeAsync(READ_DEADLINE_MS);
    expect(failures).toEqual(['read: NetworkError']);
    expect(app.isOnline()).toBe(false);
    await jest.advanceTimersByTimeAsync(WRITE_DEADLINE_MS - READ_DEADLINE_MS);
    expect(failures).toEqual(['read: NetworkError', 'write: NetworkError']);
  });

  it.each([200, 401, 502])("takes a portal's page with status %i for no reply", async (status) => {
    const app = await launchSignedIn(await newTrader('farmer'));
    intercept('GET /me', async () => new Response('<h1>Top up your credit</h1>', { status }));
    await expect(app.api.get('/me')).rejects.toMatchObject(UNREACHABLE);
    expect(app.isOnline()).toBe(false);
    expect(sentTo('POST /auth/refresh')).toHaveLength(0);
  });

  it('does not count as offline when its caller drops it', async () => {
    const app = launch();
    intercept('GET /info', stall);
    const controller = new AbortController();
    const reply = app.askAsAnyone({ ...INFO, signal: controller.signal });
    controller.abort();
    await expect(reply).rejects.toMatchObject(UNREACHABLE);
    expect(app.isOnline()).toBe(true);
  });

  it('makes one order when its reply is lost and it is sent again with the same key', async () => {
    const { buyer, offer } = await newMarket();
    const app = await launchSignedIn(buyer);
    const place = () =>
      app.api.send<Order>('POST', '/orders', {
        body: { offerId: offer.id, requestedKg: 500 },
        idempotencyKey: 'one',
      });

    loseNextReply('POST /orders');
    expect(app.isOutcomeUnknown(await place().catch((error) => error))).toBe(true);
    expect(sentTo('POST /orders')).toHaveLength(1);

    const order = await place();
    expect((await buyer.call<Page<Order>>('GET', '/orders')).items.map(({ id }) => id)).toEqual([order.id]);
  });
});

describe('being offline', () => {
  it('ends by itself once the server answers again, with no word from the system', async () => {
    const app = launch();
    link.up = false;
    await expect(app.askAsAnyone(INFO)).rejects.toMatchObject(UNREACHABLE);
    expect(app.isOnline()).toBe(false);
    link.up = true;
    await until(() => expect(app.isOnline()).toBe(true));
  });

  it('starts when the system says so, but does not end on its word alone', async () => {
    const app = launch();
    link.up = false;
    reportNetwork(false);
    expect(app.isOnline()).toBe(false);
    reportNetwork(true);
    await until(() => expect(sentTo('GET /health')).not.toHaveLength(0));
    expect(app.isOnline()).toBe(false);
  });

  it.each([
    ['an answer', 'the system reported no network', '/info'],
    ['a refusal', 'the system reported no network', '/orders/unknown'],
    ['an answer', 'a later request failed', '/info'],
  ])('outlasts %s that was on its way when %s', async (_reply, loss, path) => {
    const app = await launchSignedIn(await newTrader('farmer'));
    const held = holdNextReply(`GET ${path}`);
    const reply = app.api.get(path).catch((error) => error);
    await held.answered;
    link.up = false;
    if (loss === 'a later request failed')
      await expect(app.api.get('/me')).rejects.toMatchObject(UNREACHABLE);
    else reportNetwork(false);
    held.release();
    expect(await reply).not.toMatchObject(UNREACHABLE);
    expect(app.isOnline()).toBe(false);

    link.up = true;
    await until(() => expect(app.isOnline()).toBe(true));
  });

  it('ends on the reply to a newer request, although an older one fails meanwhile', async () => {
    const app = await launchSignedIn(await newTrader('farmer'));
    let fail!: (error: Error) => void;
    intercept('GET /info', () => new Promise((_resolve, reject) => (fail = reject)));
    const older = app.api.get('/info');
    const held = holdNextReply('GET /me');
    const newer = app.api.get('/me');
    await held.answered;
    fail(new TypeError('Network request failed'));
    await expect(older).rejects.toMatchObject(UNREACHABLE);
    expect(app.isOnline()).toBe(false);
    held.release();
    await newer;
    expect(app.isOnline()).toBe(true);
  });

  it('looks for the server less and less often, and not at all in the background', async () => {
    stopClock();
    launch();
    link.up = false;
    reportNetwork(false);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(link.sent).toHaveLength(8);

    setAppState('background');
    await jest.advanceTimersByTimeAsync(600_000);
    expect(link.sent).toHaveLength(9);
    setAppState('active');
    await jest.advanceTimersByTimeAsync(1);
    expect(link.sent).toHaveLength(10);
  });

  it('fails a write at once, and replays nothing on reconnecting', async () => {
    const { buyer, offer } = await newMarket();
    const app = await launchSignedIn(buyer);
    link.up = false;
    reportNetwork(false);
    const placing = new MutationObserver(app.queryClient, {
      mutationFn: () => app.api.send('POST', '/orders', { body: { offerId: offer.id, requestedKg: 500 } }),
    });
    await expect(placing.mutate()).rejects.toMatchObject(UNREACHABLE);

    link.up = true;
    reportNetwork(true);
    await until(() => expect(app.isOnline()).toBe(true));
    await expect(app.api.get('/orders')).resolves.toMatchObject({ items: [] });
    expect(sentTo('POST /orders')).toHaveLength(1);
  });
});
