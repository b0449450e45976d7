import { createSigner } from 'fast-jwt';
import { describe, expect, it } from 'vitest';
import { buildApp } from '../../src/app';
import { contentsOf } from '../operations/contents';
import { TEST_SECRET, TEST_SETTINGS } from '../support/stand-in';
import { answerOf, Client, ok, type Trader } from '../support/traders';
import { callRoute } from './call-route';
import { ROUTES, setScene, sharedServer } from './routes';

const server = sharedServer();

it('has a row for every route that the server registers', async () => {
  const listed = server.app.apiRoutes.map(({ method, url }) => `${method} ${url.replace(/^\/api/, '')}`);
  expect(ROUTES.map(({ name }) => name).sort()).toEqual(listed.sort());

  // The router's own list also holds any route added outside the API's scope, where no guard would run.
  const app = await buildApp(server.database, TEST_SETTINGS);
  await app.ready();
  const routed = app.printRoutes({ commonPrefix: false }).match(/\b(GET|POST|PUT|PATCH|DELETE|OPTIONS)\b/g);
  await app.close();
  // One more is the wildcard that answers "not found".
  expect(routed).toHaveLength(ROUTES.length + 1);
});

it.each(ROUTES.filter(({ openTo }) => openTo !== 'anyone'))(
  '$name refuses all but $openTo, and changes nothing',
  async (route) => {
    const { openTo, roles } = route;
    const scene = await setScene(server);
    const signedOut = await server[roles[0]!]();
    await ok(signedOut.send('POST', '/auth/logout'));

    const refused: [string, Client, string][] = [
      ['anonymous', server.anyone, '401 unauthenticated'],
      ['signed out', signedOut, '401 unauthenticated'],
    ];
    if (openTo !== 'signed in')
      refused.push(['not onboarded', await server.newcomer(), '403 onboarding_required']);
    for (const role of ['farmer', 'wholesaler'] as const) {
      if (!roles.includes(role)) refused.push([role, scene[role], '403 forbidden']);
      else if (route.name.includes(':id'))
        refused.push([`another ${role}`, await server[role](), '404 not_found']);
    }

    const before = await contentsOf(server.database);
    for (const [who, caller, answer] of refused) {
      expect((await callRoute(server, route, scene, caller)).answer, who).toBe(answer);
    }
    expect(await contentsOf(server.database)).toEqual(before);
  },
);

it.each(ROUTES)('$name lets in $openTo', async (route) => {
  const { openTo, roles } = route;
  for (const role of roles) {
    const scene = await setScene(server);
    const caller = openTo === 'anyone' ? server.anyone : scene[role];
    expect((await callRoute(server, route, scene, caller, role)).status, role).toBeLessThan(300);
    if (openTo === 'signed in') {
      expect((await callRoute(server, route, scene, await server.newcomer(), role)).status).toBeLessThan(300);
    }
  }
});

it('lists nothing of one trader to another', async () => {
  const { pending, ...scene } = await setScene(server);
  await ok(scene.farmer.block(scene.wholesaler));
  const [farmer, wholesaler] = [await server.farmer(), await server.wholesaler()];

  expect(await farmer.all('/me/offers')).toEqual([]);
  for (const stranger of [farmer, wholesaler]) {
    for (const path of ['/orders', `/orders?offerId=${pending.offerId}`, '/notifications', '/me/blocks']) {
      expect(await stranger.all(path), path).toEqual([]);
    }
    const mine = { orders: [], offers: [], parties: [{ id: stranger.id }], notifications: [] };
    expect((await stranger.changes()).changes).toMatchObject(mine);
  }
});

describe('an access token', () => {
  const claimsOf = ({ token }: Trader) =>
    JSON.parse(Buffer.from(token!.split('.')[1]!, 'base64url').toString());
  const signed = (claims: object, key = TEST_SECRET) => createSigner({ key })(claims);
  const answerTo = (token: string, path = '/me') => answerOf(new Client(server.transport, token).get(path));

  it.each<[string, (user: Trader) => string]>([
    ['signed with another secret', (user) => signed(claimsOf(user), 'x'.repeat(40))],
    ['with no signature', (user) => createSigner({ algorithm: 'none' })(claimsOf(user))],
    ['cut short', (user) => user.token!.slice(0, -4)],
    ['that has expired', (user) => signed({ ...claimsOf(user), exp: 1 })],
    [
      "naming another user than its session's",
      (user) => signed({ ...claimsOf(user), sub: server.testUser.id }),
    ],
    ['that is really a refresh token', (user) => user.session.refreshToken],
  ])('%s is refused', async (_, spoil) => {
    const user = await server.farmer();
    expect(await answerTo(signed(claimsOf(user)))).toBe('200');
    expect(await answerTo(spoil(user))).toBe('401 unauthenticated');
  });

  it('is no refresh token, and is not taken from the address', async () => {
    const { token } = await server.farmer();
    expect(await answerOf(server.anyone.refresh(token))).toBe('401 unauthenticated');
    expect(await answerOf(server.anyone.get(`/events?access_token=${token}`))).toBe('401 unauthenticated');
  });

  it('gives the role that the database has, not the one that it claims', async () => {
    const claims = { ...claimsOf(await server.wholesaler()), role: 'farmer' };
    expect(await answerTo(signed(claims), '/me/offers')).toBe('403 forbidden');
  });
});
