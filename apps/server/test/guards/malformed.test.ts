import fc from 'fast-check';
import type { OpenAPIV3_1 } from 'openapi-types';
import { afterEach, beforeAll, expect, it } from 'vitest';
import { contentsOf } from '../operations/contents';
import { answerOf, Client, dayFromNow, type Reply, UNKNOWN_ID, withKey } from '../support/traders';
import { KEYED_WRITES } from './keyed-writes';
import { MALFORMED, malformedId, notADate, notAnObject, unknownField } from './malformed-values';
import { type Route, ROUTES, type Scene, setScene, sharedServer } from './routes';

const RUNS = Number(process.env.MALFORMED_RUNS ?? 30);
const server = sharedServer();
const TAKING_INPUT = ROUTES.filter(({ method, openTo }) => method !== 'GET' || openTo !== 'anyone');

let scene: Scene;
let untouched: unknown;
beforeAll(async () => {
  scene = await setScene(server);
  untouched = await contentsOf(server.database);
});
afterEach(async () => expect(await contentsOf(server.database)).toEqual(untouched));

/** Any text will do for these: an id that matches nothing, or a cursor that counts as none. Each is tried below. */
const isAnyText = (route: Route, field: string) =>
  !['POST /orders', 'POST /reports'].includes(route.name) && ['offerId', 'orderId', 'since'].includes(field);
const notText = fc.constantFrom<unknown>(1, true, null, {}, ['a', 'b']);

function malformedIn(route: Route, field: string) {
  if (isAnyText(route, field)) return notText;
  // In an order, any real date is only a claim about the offer.
  return route.name === 'POST /orders' && field === 'availableFrom' ? notADate : MALFORMED[field]!;
}

const callerOf = (route: Route) => scene[route.roles[0]!];
const sampleOf = (route: Route) => route.sample(scene, route.roles[0]!);

/** `field` must be named in the refusal, when there is one to blame. */
function alwaysRefused<Value>(
  values: fc.Arbitrary<Value>,
  send: (value: Value) => Promise<Reply>,
  answer: string,
  { field = '', numRuns = RUNS } = {},
) {
  const isRefused = fc.asyncProperty(values, async (value) => {
    const reply = await send(value);
    expect(reply.answer, field).toBe(answer);
    expect(reply.body.message).toMatch(/\w/);
    if (field) expect(Object.keys(reply.body.fields ?? {})).toContain(field);
  });
  return fc.assert(isRefused, { seed: 400, numRuns });
}

it('has a sample value for every field and parameter that a route declares', async () => {
  const { paths } = await server.anyone.read<OpenAPIV3_1.Document>('/openapi.json');
  for (const route of ROUTES) {
    const path = route.name.split(' ')[1]!.replace(/:(\w+)/, '{$1}');
    const { parameters = [], requestBody } = Reflect.get(paths![path]!, route.method.toLowerCase());
    const inQuery = (parameters as OpenAPIV3_1.ParameterObject[]).filter(
      (parameter) => parameter.in === 'query',
    );
    const inBody = Object.keys(requestBody?.content['application/json'].schema.properties ?? {});
    const { body, query } = sampleOf(route);
    expect(Object.keys({ ...body, ...query }).sort(), route.name).toEqual(
      [...inBody, ...inQuery.map(({ name }) => name)].sort(),
    );
  }
});

it.each(TAKING_INPUT)('$name refuses whatever is malformed, and changes nothing', async (route) => {
  const { method, pathOf } = route;
  const [caller, sample] = [callerOf(route), sampleOf(route)];
  const { id, body, query } = sample;
  const INVALID = '400 invalid_input';
  // These check the current password first, and each check costs a hash.
  const numRuns = body?.currentPassword ? Math.ceil(RUNS / 4) : RUNS;
  const withBody = (fields: object) => caller.send(method, pathOf(sample), { ...body, ...fields });
  const withQuery = (fields: object) =>
    caller.send(method, pathOf({ ...sample, query: { ...query, ...fields } }), body);

  for (const field of Object.keys(body ?? {})) {
    await alwaysRefused(
      malformedIn(route, field),
      // Beside a total, any remainder would be refused.
      (value) => withBody({ [field]: value, ...(field === 'remainingKg' && { totalKg: undefined }) }),
      INVALID,
      {
        field,
        numRuns,
      },
    );
  }
  for (const field of Object.keys(query ?? {})) {
    await alwaysRefused(
      isAnyText(route, field) ? fc.constant(['given', 'twice']) : MALFORMED[field]!,
      (value) => withQuery({ [field]: value }),
      INVALID,
      { field },
    );
  }
  await alwaysRefused(unknownField, (field) => withQuery({ [field]: 1 }), INVALID, {
    numRuns: Math.ceil(numRuns / 3),
  });
  if (method !== 'GET') {
    await alwaysRefused(unknownField, (field) => withBody({ [field]: 1 }), INVALID, {
      numRuns: Math.ceil(numRuns / 3),
    });
    await alwaysRefused(notAnObject, (payload) => caller.sendRaw(method, pathOf(sample), payload), INVALID);
  }
  if (id) {
    const inPath = fc.oneof(
      malformedId.map(encodeURIComponent),
      fc.constantFrom('%', '%zz', '%ff', '%c0%af'),
    );
    await alwaysRefused(inPath, (bad) => caller.send(method, pathOf({ id: bad }), body), '404 not_found');
  }
});

it('takes a malformed offer id for one that does not exist', async () => {
  await alwaysRefused(malformedId, (id) => scene.wholesaler.tryOrder({ id }, 10), '404 not_found');
  await fc.assert(
    fc.asyncProperty(malformedId, async (offerId) => {
      expect(await scene.farmer.all(`/orders?${new URLSearchParams({ offerId })}`)).toEqual([]);
    }),
    { seed: 400, numRuns: RUNS },
  );
});

it.each(['offerId', 'orderId'])(
  'takes a report of a malformed %s for one of something absent',
  async (field) => {
    await alwaysRefused(malformedId, (id) => scene.wholesaler.report({ [field]: id }), '404 not_found');
  },
);

it('marks nothing as read for a malformed order id', async () => {
  const isHarmless = fc.asyncProperty(malformedId, async (orderId) => {
    expect(await answerOf(scene.farmer.send('POST', '/notifications/read', { orderId }))).toBe('204');
  });
  await fc.assert(isHarmless, { seed: 400, numRuns: RUNS });
});

it('answers anything but a true cursor of changes with the whole open business', async () => {
  const { cursor, changes } = await scene.farmer.changes();
  const mistyped = fc
    .tuple(fc.nat(cursor.length), fc.constantFrom('', '0', 'zzzzzzzzzz', '.', '.zzzzzzzzzz.', '-', '\0'))
    .map(([at, typed]) => cursor.slice(0, at) + typed + cursor.slice(at + 1))
    .filter((since) => since !== cursor);
  const isFresh = fc.asyncProperty(fc.oneof(mistyped, fc.string()), async (since) => {
    expect((await scene.farmer.changes(since)).changes).toEqual(changes);
  });
  await fc.assert(isFresh, { seed: 400, numRuns: RUNS * 2 });
});

it('answers a real cursor with any one character changed with a page or a 400', async () => {
  for (const list of ['/offers?limit=1', '/offers?limit=1&sort=price', '/orders?limit=1']) {
    const { nextCursor } = await scene.wholesaler.read<{ nextCursor: string }>(list);
    const isAnswered = fc.asyncProperty(
      fc.nat(nextCursor.length),
      fc.constantFrom('', '0', '9', '99', '_', '-', 'f'),
      async (at, typed) => {
        const cursor = nextCursor.slice(0, at) + typed + nextCursor.slice(at + 1);
        expect(['200', '400 invalid_input']).toContain(
          await answerOf(scene.wholesaler.get(`${list}&cursor=${cursor}`)),
        );
      },
    );
    await fc.assert(isAnswered, { seed: 400, numRuns: RUNS * 2 });
  }
});

it('refuses a malformed idempotency key, wherever one is taken', async () => {
  const keyed = ['POST /auth/register', ...KEYED_WRITES.map(({ name }) => name)];
  for (const key of ['', 'k'.repeat(256), 'k'.repeat(8000), 'k\0k']) {
    expect(await answerOf(scene.farmer.settle(key))).toBe('400 invalid_input');
    for (const route of ROUTES.filter(({ name }) => keyed.includes(name))) {
      const sample = sampleOf(route);
      const reply = callerOf(route).send(route.method, route.pathOf(sample), sample.body, withKey(key));
      expect(await answerOf(reply), route.name).toBe('400 invalid_input');
    }
  }
});

it('refuses malformed headers', async () => {
  const { farmer } = scene;
  const types = fc.oneof(
    fc.constantFrom('text/plain', 'application/x-www-form-urlencoded', 'multipart/form-data', ';'),
    fc.string(),
  );
  await alwaysRefused(types, (type) => farmer.tryOffer({}, { 'content-type': type }), '400 invalid_input');

  const part = fc.oneof(
    fc.string(),
    fc.json().map((json) => Buffer.from(json).toString('base64url')),
  );
  const tokens = fc.array(part, { maxLength: 4 }).map((parts) => parts.join('.'));
  await alwaysRefused(
    tokens,
    (token) => new Client(server.transport, token).get('/me'),
    '401 unauthenticated',
  );
  await alwaysRefused(tokens, (token) => server.anyone.refresh(`${token}x`), '401 unauthenticated');
  await alwaysRefused(
    fc.string(),
    (authorization) => farmer.tryOffer({}, { authorization }),
    '401 unauthenticated',
  );
});

it('answers whatever encodings a caller claims to accept', async () => {
  const isAnswered = fc.asyncProperty(
    fc.oneof(fc.string(), fc.constantFrom('zstd', 'br;q=x', '*;q=0', ',,', 'constructor')),
    async (encoding) => {
      const headers = { authorization: `Bearer ${scene.farmer.token}`, 'accept-encoding': encoding };
      expect((await server.app.inject({ url: '/api/orders', headers })).statusCode).toBe(200);
    },
  );
  await fc.assert(isAnswered, { seed: 400, numRuns: RUNS });
});

it('names a bad field before saying that the offer is not found', async () => {
  const reply = await scene.farmer.edit({ id: UNKNOWN_ID }, { availableFrom: dayFromNow(400) });
  expect(reply.answer).toBe('400 invalid_input');
});
