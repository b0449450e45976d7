import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { afterAll, beforeAll, expect, it } from 'vitest';

import { tempDir } from '../support/server-process';
import { type StandIn, startStandIn } from '../support/stand-in';

const HASH = '0123456789abcdef0123456789abcdef';
const SCRIPT = `/_expo/static/js/web/entry-${HASH}.js`;
const FONT = `/assets/__node_modules/@fonts/Plex.${HASH}.ttf`;

let server: StandIn;
beforeAll(async () => {
  const webDir = path.join(tempDir(), 'web');
  const names = [
    '/index.html',
    '/index.html.br',
    SCRIPT,
    `${SCRIPT}.br`,
    `${SCRIPT}.gz`,
    FONT,
    '/favicon.ico',
  ];
  for (const name of [...names, '/.stamp', '/../secret.txt']) {
    mkdirSync(path.dirname(webDir + name), { recursive: true });
    writeFileSync(webDir + name, name);
  }
  server = await startStandIn({ settings: { webDir, rateLimitPerMinute: 1 } });
});
afterAll(() => server.close());

const get = (url: string, headers = {}) => server.app.inject({ url, headers });

it.each(['/', '/offer/5d1f0c52', '/browse?minKg=1.8', '/apiary'])(
  'gives the page at %s to anyone',
  async (url) => {
    expect(await get(url)).toMatchObject({
      statusCode: 200,
      body: '/index.html',
      headers: { 'cache-control': 'no-cache', 'content-type': expect.stringContaining('text/html') },
    });
  },
);

it('answers 304 while the page is unchanged', async () => {
  const { headers } = await get('/browse');
  expect((await get('/browse', { 'if-none-match': headers.etag })).statusCode).toBe(304);
});

it.each([
  ['gzip, br', 'br', `${SCRIPT}.br`],
  ['gzip', 'gzip', `${SCRIPT}.gz`],
  ['identity', undefined, SCRIPT],
])('for "%s" sends the twin compressed with %s', async (accepted, encoding, body) => {
  const reply = await get(SCRIPT, { 'accept-encoding': accepted });
  expect([reply.body, reply.headers['content-encoding']]).toEqual([body, encoding]);
  expect(reply.headers['content-type']).toContain('javascript');
  expect(reply.headers.vary).toMatch(/accept-encoding/i);
});

it.each([
  [SCRIPT, 'public, max-age=31536000, immutable'],
  [FONT, 'public, max-age=31536000, immutable'],
  ['/favicon.ico', 'no-cache'],
])('lets %s be cached as "%s"', async (url, caching) => {
  const reply = await get(url, { 'accept-encoding': 'br' });
  expect([reply.statusCode, reply.headers['cache-control']]).toEqual([200, caching]);
});

it.each([
  SCRIPT.replace('entry', 'gone'),
  '/missing.png',
  '/assets/',
  '/_expo/static',
  '/api/missing',
  '/.stamp',
  '/..%2fsecret.txt',
  `/${'a'.repeat(5000)}.js`,
  '/index.html/more.js',
])('has nothing at path %#', async (url) => {
  const reply = await get(url, { 'accept-encoding': 'br' });
  expect(reply.statusCode).toBe(404);
  expect(reply.headers['cache-control'] ?? '').not.toContain('immutable');
});
