import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, it } from 'vitest';
import { tempDir } from '../support/server-process';
import { callRoute } from './call-route';
import { ROUTES, setScene, sharedServer } from './routes';

const webDir = tempDir();
writeFileSync(path.join(webDir, 'index.html'), '<!doctype html>');
const server = sharedServer({ webDir });

const UNCACHED_AND_UNSNIFFED = {
  'cache-control': expect.stringContaining('no-store'),
  'x-content-type-options': 'nosniff',
};

it('keeps every answer of the API, refusals too, out of caches and from being read as a page', async () => {
  const scene = await setScene(server);
  const replies = await Promise.all([
    ...ROUTES.map((route) => callRoute(server, route, scene, server.anyone)),
    ...ROUTES.filter(({ method }) => method === 'GET').map((route) =>
      callRoute(server, route, scene, scene[route.roles[0]!]),
    ),
    scene.farmer.get('/offers/%zz'),
    scene.farmer.get('/no-such-route'),
    scene.farmer.send('POST', '/<script>'),
    scene.farmer.sendRaw('POST', '/offers', '<script>'),
  ]);

  for (const { headers, text } of replies) {
    expect(headers, text).toMatchObject(UNCACHED_AND_UNSNIFFED);
    expect(headers['content-type'], text).toMatch(/^(application\/json|text\/event-stream)/);
  }
});

it.each(['/', '/order/5d1f0c52'])(
  'lets the page at %s run only its own scripts, in no frame',
  async (url) => {
    const { headers } = await server.app.inject(url);

    expect(String(headers['content-security-policy']).split(';')).toEqual(
      expect.arrayContaining([
        "default-src 'self'",
        "script-src 'self'",
        "object-src 'none'",
        "base-uri 'none'",
        "frame-ancestors 'none'",
      ]),
    );
    expect(headers).toMatchObject({
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
      'strict-transport-security': expect.stringMatching(/^max-age=\d{8}/),
    });
  },
);

it.each(['GET', 'OPTIONS'] as const)(
  'grants another site nothing on %s, and sets no cookie',
  async (method) => {
    const { headers } = await server.app.inject({
      method,
      url: '/api/me',
      headers: {
        origin: 'https://other.example',
        'access-control-request-method': 'GET',
        authorization: `Bearer ${server.testUser.token}`,
      },
    });
    expect(
      Object.keys(headers).filter((name) => /^(access-control|set-cookie|server|x-powered)/.test(name)),
    ).toEqual([]);
  },
);

it('gives back markup, SQL and direction overrides as the text that was written', async () => {
  const text = `<img src=x onerror=a()>'); drop table offers;--\u202e$1\\{{kg}}"`;
  const [farmer, buyer] = [await server.farmer(), await server.wholesaler()];
  await farmer.onboard('farmer', { displayName: text });
  const offer = await farmer.offer({ note: text });
  const order = await buyer.order(offer, 10, { message: text });
  await farmer.act(order, 'reject', { reason: text });

  expect((await buyer.readOffer(offer)).note).toBe(text);
  expect(await buyer.readOrder(order)).toMatchObject({
    farmer: { displayName: text.replace('\u202e', '') },
    message: text,
    rejectReason: text,
  });
});
