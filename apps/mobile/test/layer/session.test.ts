import { launch, launchSignedIn } from '../support/launch';
import { holdNextReply, intercept, interceptOnce, link, loseNextReply, sentTo } from '../support/link';
import { newCredentials, newTrader, PASSWORD, withToken } from '../support/market';
import { accountRows, eraseAppFiles, phone } from '../support/phone';
import { DAY_MS, shiftDeviceClock, until } from '../support/time';

type App = ReturnType<typeof launch>;

const refreshes = () => sentTo('POST /auth/refresh').length;
const spoilAccessToken = (app: App) => app.saveSession({ ...app.currentSession()!, accessToken: 'expired' });
const silenceWarnings = () => jest.spyOn(console, 'warn').mockImplementation(() => undefined);

describe('refreshing', () => {
  it('happens once however many calls wait, and each call is then repeated', async () => {
    const app = await launchSignedIn(await newTrader('farmer'));
    spoilAccessToken(app);
    const replies = await Promise.all(Array.from({ length: 8 }, () => app.api.get('/me')));
    expect(replies).toEqual(Array(8).fill(expect.objectContaining({ displayName: 'Aicha' })));
    expect(refreshes()).toBe(1);
  });

  it('is not repeated for a call whose refusal arrives after it', async () => {
    const app = await launchSignedIn(await newTrader('farmer'));
    spoilAccessToken(app);
    const slow = holdNextReply('GET /me/counts');
    const counts = app.api.get('/me/counts');
    await slow.answered;
    await app.api.get('/me');
    slow.release();
    await expect(counts).resolves.toHaveProperty('orders');
    expect(refreshes()).toBe(1);
  });

  it('survives a lost reply', async () => {
    const app = await launchSignedIn(await newTrader('farmer'));
    spoilAccessToken(app);
    loseNextReply('POST /auth/refresh');
    await expect(app.api.get('/me')).rejects.toMatchObject({ name: 'NetworkError' });
    await expect(app.api.get('/me')).resolves.toHaveProperty('role', 'farmer');
  });

  it.each([
    ["a proxy's 401", 401, 'Proxy sign-in required'],
    ["a gateway's 401 in JSON", 401, '{"code":"no_credit","message":"Top up"}'],
    ["a portal's 200 in JSON", 200, '{"portal":true}'],
    ['our 429', 429, '{"code":"rate_limited","message":"Wait"}'],
    ['our 503', 503, '{"code":"unavailable","message":"Later"}'],
  ])('signs no one out when it meets %s', async (_case, status, body) => {
    const app = await launchSignedIn(await newTrader('farmer'));
    spoilAccessToken(app);
    const restore = intercept('POST /auth/refresh', async () => new Response(body, { status }));
    await expect(app.api.get('/me')).rejects.toThrow();
    restore();
    await expect(app.api.get('/me')).resolves.toHaveProperty('role', 'farmer');
  });

  it('ends the session when the server refuses it', async () => {
    const farmer = await newTrader('farmer');
    const app = await launchSignedIn(farmer);
    app.writeAccountValue('filters', 'MA-09');
    await farmer.call('PUT', '/me/password', { currentPassword: PASSWORD, newPassword: 'four hens at dusk' });

    await expect(app.api.get('/me')).rejects.toMatchObject({ code: 'unauthenticated' });
    expect(app.currentSession()).toBeNull();
    expect(refreshes()).toBe(1);
    expect(accountRows()).toEqual([]);
  });

  it.each([400, -400])('never happens because the clock is %i days out', async (days) => {
    const farmer = await newTrader('farmer');
    shiftDeviceClock(days * DAY_MS);
    const app = await launchSignedIn(farmer);
    for (let call = 0; call < 3; call++) await app.api.get('/me');
    expect(refreshes()).toBe(0);
  });

  it("comes first, and once, when the token's lifetime has passed on this clock", async () => {
    const app = await launchSignedIn(await newTrader('farmer'));
    shiftDeviceClock(400 * DAY_MS);
    link.sent = [];
    await app.api.get('/me');
    await app.api.get('/me');
    expect(link.sent.map((request) => request.route)).toEqual(['POST /auth/refresh', 'GET /me', 'GET /me']);
  });

  it('keeps a profile that was saved while it was under way', async () => {
    const app = await launchSignedIn(await newTrader('farmer'));
    const refusal = JSON.stringify({ code: 'unauthenticated', message: 'Expired' });
    interceptOnce('GET /me', async () => new Response(refusal, { status: 401 }));
    const refresh = holdNextReply('POST /auth/refresh');
    const call = app.api.get('/me');
    await refresh.answered;
    await app.sendWrite('editProfile', '', { displayName: 'Aicha Amrani' });
    refresh.release();
    await call;
    expect(app.currentSession()?.user.displayName).toBe('Aicha Amrani');
  });
});

describe('ending a session', () => {
  it('works offline, at once and for good', async () => {
    const app = await launchSignedIn(await newTrader('farmer'));
    link.up = false;
    void app.signOut();
    expect(app.currentSession()).toBeNull();
    expect(phone.keychain.size).toBe(0);
    expect(launch().currentSession()).toBeNull();
  });

  it('reaches the server even with an expired access token', async () => {
    const app = await launchSignedIn(await newTrader('farmer'));
    const { accessToken } = app.currentSession()!;
    spoilAccessToken(app);
    let lastStatus = 0;
    intercept('POST /auth/logout', (_request, pass) =>
      pass().then((reply) => ((lastStatus = reply.status), reply)),
    );
    await app.signOut();
    await until(() => expect(lastStatus).toBe(204));
    await expect(withToken(accessToken).call('GET', '/me')).rejects.toThrow('401');
  });

  it('is not undone by a refresh that was under way', async () => {
    const app = await launchSignedIn(await newTrader('farmer'));
    spoilAccessToken(app);
    const refresh = holdNextReply('POST /auth/refresh');
    const call = app.api.get('/me');
    await refresh.answered;
    await app.signOut();
    refresh.release();
    await expect(call).rejects.toMatchObject({ code: 'unauthenticated' });
    expect(app.currentSession()).toBeNull();
  });

  it.each([false, true])(
    "never lends a call to the next user (first user's token expired: %s)",
    async (expired) => {
      const [first, next] = await Promise.all([newTrader('farmer'), newTrader('wholesaler')]);
      const app = await launchSignedIn(first);
      if (expired) spoilAccessToken(app);
      const reply = holdNextReply('GET /me');
      const call = app.api.get('/me');
      await reply.answered;
      await app.signOut();
      await app.signIn(next.credentials);
      reply.release();
      await expect(call).rejects.toMatchObject({ code: 'unauthenticated' });
      expect(sentTo('GET /me')).toHaveLength(1);
      expect(app.currentSession()?.user.role).toBe('wholesaler');
    },
  );

  it("erases the account's values but not the device's, and takes no late ones", async () => {
    const app = await launchSignedIn(await newTrader('farmer'));
    app.writePreference('language', 'fr');
    app.writeAccountValue('filters', `'); DROP TABLE entries; -- سوس`);
    expect(launch().readAccountValue('filters')).toBe(`'); DROP TABLE entries; -- سوس`);

    const restarted = launch();
    await restarted.sendWrite('deleteAccount', '', undefined);
    restarted.writeAccountValue('filters', 'late');
    expect(accountRows()).toEqual([]);
    expect(restarted.readPreference('language')).toBe('fr');
  });
});

describe('secure storage', () => {
  it('holds the longest possible user, on this device only, so that a start offline is signed in', async () => {
    const app = launch();
    const [local, domain] = [newCredentials().identifier.slice(0, 36).padEnd(64, 'a'), 'b'.repeat(60)];
    await app.register({ identifier: `${local}@${domain}.${domain}.${domain}.com`, password: PASSWORD });
    await app.sendWrite('onboard', '', {
      displayName: '🐔'.repeat(60),
      role: 'farmer',
      region: 'MA-09',
      phone: '+212612345678',
    });

    link.up = false;
    expect(launch().currentSession()?.user).toMatchObject({ role: 'farmer', displayName: '🐔'.repeat(60) });
    expect(phone.keychain.get('session')?.options).toEqual({
      keychainAccessible: 'after first unlock, this device only',
    });
  });

  it('erases nothing while it cannot be read', async () => {
    silenceWarnings();
    (await launchSignedIn(await newTrader('farmer'))).writeAccountValue('filters', 'MA-09');
    phone.keychainLocked = true;
    const app = launch();
    expect(app.currentSession()).toBeUndefined();

    phone.keychainLocked = false;
    expect(app.reloadSession()?.user.role).toBe('farmer');
    expect(app.readAccountValue('filters')).toBe('MA-09');
  });

  it('lets a session run when it cannot be written', async () => {
    silenceWarnings();
    const farmer = await newTrader('farmer');
    const app = launch();
    phone.keychainLocked = true;
    await app.signIn(farmer.credentials);
    await expect(app.api.get('/me')).resolves.toHaveProperty('role', 'farmer');
  });

  it('does not bring back a session that it refused to delete', async () => {
    silenceWarnings();
    const app = await launchSignedIn(await newTrader('farmer'));
    phone.keychainLocked = true;
    await app.signOut();
    phone.keychainLocked = false;
    expect(launch().currentSession()).toBeNull();
  });

  it('is cleared after a reinstall', async () => {
    await launchSignedIn(await newTrader('farmer'));
    eraseAppFiles();
    expect(launch().currentSession()).toBeNull();
    expect(phone.keychain.size).toBe(0);
  });

  it('treats a damaged entry as signed out', async () => {
    await launchSignedIn(await newTrader('farmer'));
    phone.keychain.get('session')!.value = '{"accessToken":';
    expect(launch().currentSession()).toBeNull();
  });
});

it("compiles no code at run time, which a browser's content security policy would report", async () => {
  const app = await launchSignedIn(await newTrader('farmer'));
  const compile = jest.spyOn(globalThis, 'Function');
  for (let call = 0; call < 5; call++) {
    await expect(app.api.get('/orders/unknown')).rejects.toMatchObject({ code: 'not_found' });
  }
  expect(compile).not.toHaveBeenCalled();
});
