import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { type AppSettings, buildApp } from '../../src/app';
import { openEvents, PATIENTLY } from '../support/event-stream';
import { TEST_SETTINGS } from '../support/stand-in';
import {
  answerOf,
  Client,
  newEmail,
  offerTerms,
  ok,
  overHttp,
  overInject,
  PASSWORD,
  type Reply,
  Trader,
  type Transport,
} from '../support/traders';
import { sharedServer } from './routes';

const server = sharedServer();
const LIMITED = '429 rate_limited';

/** Another server on the same database, with fresh counts. */
async function withSettings(settings: Partial<AppSettings>) {
  const app = await buildApp(server.database, { ...TEST_SETTINGS, ...settings });
  onTestFinished(() => app.close());
  /** The address is only a label on the injected request. */
  const from =
    (remoteAddress: string, forwardedFor?: string): Transport =>
    async (method, path, given, payload) => {
      const headers = { ...given, ...(forwardedFor && { 'x-forwarded-for': forwardedFor }) };
      const reply = await app.inject({ method, url: `/api${path}`, headers, payload, remoteAddress });
      return { status: reply.statusCode, headers: reply.headers, text: reply.body };
    };
  return { app, from };
}

async function answersTo(count: number, request: (index: number) => Promise<Reply>) {
  const answers: string[] = [];
  for (let index = 0; index < count; index += 1) answers.push(await answerOf(request(index)));
  return answers;
}

describe('calls per minute', () => {
  const twoAMinute = { rateLimitPerMinute: 2 };
  const CARRIER = '192.0.2.1';

  it('are counted per user, from any address or session, and start afresh after the wait', async () => {
    const { from } = await withSettings(twoAMinute);
    const user = await server.farmer();
    const otherPhone = new Trader(from(CARRIER), await ok(user.login(user.me.identifier)));
    expect(await answersTo(3, (index) => user.on(from(`192.0.2.${index}`)).get('/me'))).toEqual([
      '200',
      '200',
      LIMITED,
    ]);

    const refused = await otherPhone.tryOffer();
    const waitSeconds = Number(refused.headers['retry-after']);
    expect(refused.answer).toBe(LIMITED);
    expect(waitSeconds).toBeLessThanOrEqual(60);
    expect(await user.all('/me/offers')).toEqual([]);

    vi.setSystemTime(Date.now() + waitSeconds * 1000 + 1);
    onTestFinished(() => void vi.useRealTimers());
    expect(await answerOf(otherPhone.get('/me'))).toBe('200');
  });

  it('leave signed-in users alone behind an address that is over its limit', async () => {
    const { from } = await withSettings(twoAMinute);
    const anyone = new Client(from(CARRIER));
    expect(await answersTo(3, () => anyone.get('/info'))).toEqual(['200', '200', LIMITED]);

    for (const user of [await server.farmer(), await server.wholesaler()]) {
      expect(await answerOf(user.on(from(CARRIER)).get('/me'))).toBe('200');
      expect(await answersTo(2, () => anyone.refresh(user.session.refreshToken))).toEqual(['200', LIMITED]);
    }
    const { refreshToken } = (await server.farmer()).session;
    const checks = await answersTo(3, () => anyone.send('POST', '/auth/news', { refreshToken }));
    expect(checks).toEqual(['200', '200', LIMITED]);
    expect(await answersTo(3, () => anyone.get('/health'))).toEqual(['200', '200', '200']);
    expect(await answerOf(new Client(from('192.0.2.2')).get('/info'))).toBe('200');
  });

  it('leave sign-up and sign-in open whatever else an address has used up', async () => {
    const { from } = await withSettings(twoAMinute);
    const anyone = new Client(from(CARRIER));
    for (const path of ['/info', '/openapi.json', '/nothing', '/me'])
      expect((await answersTo(3, () => anyone.get(path))).at(-1)).toBe(LIMITED);

    const identifier = newEmail();
    expect(await answerOf(anyone.register(identifier))).toBe('201');
    expect(await answersTo(2, () => anyone.login(identifier))).toEqual(['200', LIMITED]);
  });

  it.each<[string, (transport: Transport, index: number) => Promise<Reply>]>([
    [
      'a different false token each',
      (transport, index) => new Client(transport, `false-${index}`).get('/me'),
    ],
    ['false refresh tokens', (transport, index) => new Client(transport).refresh(`false-${index}`)],
    [
      'false refresh tokens with a true bearer each',
      async (transport) => (await server.farmer()).on(transport).refresh('false'),
    ],
    [
      'refreshes that are not JSON',
      (transport) => new Client(transport).sendRaw('POST', '/auth/refresh', '{'),
    ],
    ['sign-ins', (transport) => new Client(transport).login(newEmail())],
    [
      'sign-ups with a token each',
      async (transport) => (await server.farmer()).on(transport).register(newEmail()),
    ],
    ['unknown paths', (transport, index) => new Client(transport).get(`/nothing-${index}`)],
  ])('are counted per address for %s', async (_, request) => {
    const { from } = await withSettings(twoAMinute);
    expect((await answersTo(3, (index) => request(from(CARRIER), index))).indexOf(LIMITED)).toBe(2);
  });

  type Hop = [peer: string, forwardedFor?: string];
  it.each<[string, string | false, (index: number) => Hop, boolean]>([
    ['ignore a forwarded address by default', false, (index) => [CARRIER, `198.51.100.${index}`], true],
    [
      'ignore it from a peer that is no named proxy',
      '192.0.2.200',
      (index) => [CARRIER, `198.51.100.${index}`],
      true,
    ],
    [
      'believe it from a named proxy',
      '192.0.2.200',
      (index) => ['192.0.2.200', `198.51.100.${index}`],
      false,
    ],
    [
      'ignore what the caller put before it',
      '192.0.2.200',
      (index) => ['192.0.2.200', `198.51.100.${index}, ${CARRIER}`],
      true,
    ],
    ["take one subscriber's IPv6 addresses as one", false, (index) => [`2001:db8::${index + 1}`], true],
  ])('%s', async (_, trustProxy, hop, isOneCaller) => {
    const { from } = await withSettings({ ...twoAMinute, trustProxy });
    const answers = await answersTo(3, (index) => new Client(from(...hop(index))).get('/info'));
    expect(answers).toEqual(['200', '200', isOneCaller ? LIMITED : '200']);
  });
});

describe('wrong passwords', () => {
  const WRONG = '401 wrong_credentials';
  const guess = (identifier: string) => server.anyone.login(identifier, 'not the password');
  const letPass = (seconds: number) =>
    server.database.pool.query('update password_attempts set last_at = last_at - make_interval(secs => $1)', [
      seconds,
    ]);

  it('bring a wait after ten, for an unknown identifier too, that grows to 15 minutes at most', async () => {
    const identifier = newEmail();
    expect(await answersTo(10, () => guess(identifier))).toEqual(Array(10).fill(WRONG));

    const waits: number[] = [];
    while (waits.length < 8) {
      const { answer, headers } = await guess(identifier);
      expect(answer).toBe(LIMITED);
      waits.push(Number(headers['retry-after']));
      await letPass(waits.at(-1)!);
      expect(await answerOf(guess(identifier))).toBe(WRONG);
    }
    expect(waits[0]).toBeLessThanOrEqual(60);
    expect(waits.at(-1)).toBeGreaterThan(14 * 60);
    expect(Math.max(...waits)).toBeLessThanOrEqual(15 * 60);
  });

  it('hold back even the right one until then, but no open session and no other user', async () => {
    const [user, other] = [await server.farmer(), await server.farmer()];
    const { identifier } = user.me;
    await answersTo(10, () => guess(identifier));

    expect(await answerOf(user.login(identifier))).toBe(LIMITED);
    expect(await answerOf(user.get('/me'))).toBe('200');
    expect(await answerOf(user.refresh(user.session.refreshToken))).toBe('200');
    expect(await answerOf(other.login(other.me.identifier))).toBe('200');

    await letPass(60);
    expect(await answerOf(user.login(identifier))).toBe('200');
    expect(await answersTo(2, () => guess(identifier))).toEqual([WRONG, WRONG]);
  });

  it('are limited from inside a session too, whatever else the request holds', async () => {
    const user = await server.farmer();
    const answers = await answersTo(11, (index) =>
      user.send('PUT', '/me/password', {
        currentPassword: 'not the password',
        newPassword: index % 2 ? PASSWORD : '',
      }),
    );
    expect(answers).toEqual([...Array(10).fill('403 wrong_password'), LIMITED]);
  });

  it('in a flood are turned away early, while trading, other addresses and known devices go on', async () => {
    const buyer = await server.wholesaler();
    const onOwnPhone = () => buyer.login(buyer.me.identifier, PASSWORD, 'the-phone-of-the-buyer');
    await ok(onOwnPhone());
    // The first guess waits on this lock, so the queue behind it fills however fast the machine is.
    const blocker = await server.database.pool.connect();
    await blocker.query('begin; lock table password_attempts');
    const identifier = newEmail();
    const flood = Array.from({ length: 250 }, () => guess(identifier));

    const [first, browsing] = await Promise.all([Promise.race(flood), buyer.get('/offers')]);
    const elsewhere = new Client(overInject(server.app, '192.0.2.7')).login(buyer.me.identifier);
    const atHome = onOwnPhone();
    await answersTo(5, () => buyer.get('/offers'));
    await blocker.query('rollback').finally(() => blocker.release());
    expect([first.answer, browsing.answer, await answerOf(elsewhere)]).toEqual([LIMITED, '200', '200']);
    expect(await answerOf(atHome)).toBe('200');
    expect(new Set(await Promise.all(flood.map(answerOf)))).toEqual(new Set([WRONG, LIMITED]));
  });
});

describe('event streams', () => {
  it('are capped at five a user, the oldest giving way', async () => {
    const [farmer, buyer] = [await server.farmer(), await server.wholesaler()];
    const origin = await server.listen();
    const streams = [await openEvents(origin, buyer)];
    const oldest = await openEvents(origin, farmer);
    while (streams.length < 6) streams.push(await openEvents(origin, farmer));
    await oldest.ended;

    const order = await buyer.order(await farmer.offer(), 10);
    await expect
      .poll(() => streams.flatMap((stream) => stream.orderIds()), PATIENTLY)
      .toEqual(Array(6).fill(order.id));
    expect(oldest.orderIds()).toEqual([]);
  });

  it('end when their access token does', async () => {
    const { app } = await withSettings({ accessTokenSeconds: 2 });
    const origin = await app.listen({ host: '127.0.0.1', port: 0 });
    const { session } = await server.farmer();
    const user = new Trader(
      overHttp(origin),
      await ok(new Client(overHttp(origin)).refresh(session.refreshToken)),
    );

    await (
      await openEvents(origin, user)
    ).ended;
    await expect.poll(() => answerOf(user.get('/me')), PATIENTLY).toBe('401 unauthenticated');
  });
});

describe('a body', () => {
  const ofSize = (bytes: number) => JSON.stringify(offerTerms()).padEnd(bytes);

  it('may hold 16 KiB and no more', async () => {
    const farmer = server.testUser.on(overHttp(await server.listen()));
    expect(await answerOf(farmer.sendRaw('POST', '/offers', ofSize(16_384)))).toBe('201');
    expect(await answerOf(farmer.sendRaw('POST', '/offers', ofSize(16_385)))).toBe('413 too_large');
    expect(await answerOf(farmer.login('0612345678', 'د'.repeat(8200)))).toBe('413 too_large');
  });

  it('is held to that when it does not declare its length', async () => {
    const response = await fetch(`${await server.listen()}/api/offers`, {
      method: 'POST',
      headers: { authorization: `Bearer ${server.testUser.token}`, 'content-type': 'application/json' },
      body: new Blob([ofSize(16_385)]).stream(),
      duplex: 'half',
    });
    expect(await response.json()).toMatchObject({ code: 'too_large' });
  });
});
