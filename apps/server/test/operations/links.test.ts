import { fileURLToPath } from 'node:url';
import { expect, it, onTestFinished } from 'vitest';
import { readConfig } from '../../src/config';
import { sharedServer, startGuardedServer } from '../guards/routes';
import { answerOf, ok, UNKNOWN_ID } from '../support/traders';

const FINGERPRINT = Array(32).fill('AB').join(':');
const webDir = fileURLToPath(new URL('../../../mobile/public', import.meta.url));
const { appId, androidCertificates, appleTeamId } = readConfig({
  ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase(),
  APPLE_TEAM_ID: 'A1B2C3D4E5',
});
const server = sharedServer({
  webDir,
  appId,
  androidCertificates,
  appleTeamId,
  supportContact: '<i>Desk</i> 05 28 00 00 00',
});

const get = (url: string, headers = {}) => server.app.inject({ url, headers });
const tagIn = (page: string, name: string) =>
  new RegExp(`"og:${name}" content="([^"]*)"`).exec(page)?.[1]!.replaceAll('&#x2F;', '/').replace(/\s/g, ' ');

it.each([
  [{}, 'دجاج حي للبيع · 14,50 درهم/كلغ'],
  [{ 'accept-language': 'es' }, 'دجاج حي للبيع · 14,50 درهم/كلغ'],
  [{ 'accept-language': 'fr-MA,ar;q=0.8' }, 'Poulet vif à vendre · 14,50 DH/kg'],
  [{ 'accept-language': 'en' }, 'Live chickens for sale · 14.50 MAD/kg'],
])("an active offer's page, asked with %j, is titled %s", async (headers, title) => {
  const offer = await (await server.farmer()).offer();
  expect(tagIn((await get(`/offer/${offer.id}`, headers)).body, 'title')).toBe(title);
});

it('shows the figures, and no name or anything that a user wrote', async () => {
  const farmer = await (await server.newcomer()).onboard('farmer', { displayName: 'Private name' });
  const offer = await farmer.offer({ label: 'Private label', note: 'Private note' });
  const { body } = await get(`/offer/${offer.id}`, { 'accept-language': 'en', host: 'a"><b>$&' });

  expect(tagIn(body, 'description')).toMatch(
    /^Remaining 3,000 kg · Average weight 2.2 kg · Region Souss-Massa/,
  );
  expect(body).toContain('Create an account to order');
  expect(body).not.toMatch(new RegExp(`Private|<b>|${farmer.id}`));
  expect(await server.anyone.read(`/offers/${offer.id}/figures`)).toEqual({
    pricePerKgMad: '14.50',
    avgWeightKg: '2.20',
    remainingKg: 3000,
    scaleType: 'public_weighbridge',
    region: 'MA-09',
    availableFrom: offer.availableFrom,
  });
});

it("gives the bare page at any other offer's address, and at an order's", async () => {
  const farmer = await server.farmer();
  const ids = [UNKNOWN_ID, 'nonsense'];
  for (const status of ['paused', 'closed'])
    ids.push((await ok(farmer.edit(await farmer.offer(), { status }))).id);
  const order = await (await server.wholesaler()).order(await farmer.offer(), 100);
  const bare = (await get('/index.html')).body;

  expect((await get(`/order/${order.id}`)).body).toBe(bare);
  for (const id of ids) {
    expect((await get(`/offer/${id}`)).body).toBe(bare);
    expect(await answerOf(server.anyone.get(`/offers/${id}/figures`))).toBe('404 not_found');
  }
});

it('writes Welcome into the home page', async () => {
  expect((await get('/')).body).toContain('إنشاء حساب');
  expect((await get('/', { 'accept-encoding': 'br' })).headers['content-encoding']).toBe('br');
  expect((await get('/', { 'accept-language': 'fr' })).body).toContain('Sans frais ni commission.');
});

it('reads no figures for an address that is over its limit, and still gives it the app', async () => {
  const limited = await startGuardedServer({ webDir, rateLimitPerMinute: 2 });
  onTestFinished(() => limited.close());
  const url = `/offer/${(await limited.testUser.offer()).id}`;
  for (const showsPrice of [true, true, false]) {
    const { statusCode, body } = await limited.app.inject({ url });
    expect([statusCode, body.includes('14,50')]).toEqual([200, showsPrice]);
  }
});

it('names the installed apps that the settings give, and none without them', async () => {
  const [android, apple] = ['/.well-known/assetlinks.json', '/.well-known/apple-app-site-association'];
  expect((await get(android)).json()).toMatchObject([
    { target: { package_name: 'ma.poultrymarket.app', sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
  expect((await get(apple)).json().applinks.details).toMatchObject([
    { appIDs: ['A1B2C3D4E5.ma.poultrymarket.app'] },
  ]);

  const plain = await startGuardedServer({ webDir });
  onTestFinished(() => plain.close());
  for (const url of [android, apple]) expect((await plain.app.inject({ url })).statusCode).toBe(404);
});

it.each([
  ['privacy', 'ar', 'ما الذي يُحفظ'],
  ['terms', 'fr', 'Vos engagements'],
  ['delete-account', 'en', 'Open Profile, then Delete account'],
])('gives anyone the page of %s, with a contact to tap', async (name, language, words) => {
  const { body } = await get(`/about/${name}`, { 'accept-language': language });
  expect(body).toContain(words);
  expect(body).toContain('href="tel:+212528000000"');
  expect(body).not.toMatch(/<i>|<script/);
});
