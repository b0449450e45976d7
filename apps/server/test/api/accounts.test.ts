import type { Me } from '@poultry-market/domain';
import { createDecoder } from 'fast-jwt';
import { describe, expect, test } from 'vitest';
import { resetPassword } from '../../src/modules/accounts';
import { clearExpired } from '../../src/modules/system/service';
import { createStore } from '../../src/db/store';
import { onBothDatabases } from '../support/both-databases';
import { answerOf, newEmail, ok, orderIn, PASSWORD, signUp, Trader, withKey } from '../support/traders';

const PROFILE = { displayName: 'Fatima', role: 'farmer', region: 'MA-07', phone: '06 12 34 56 78' };
const claimsOf = createDecoder();

onBothDatabases((server) => {
  const sql = async (text: string, ...values: unknown[]) =>
    (await server.database.pool.query(text, values)).rows;
  const secondDevice = async (user: Trader, password = PASSWORD) =>
    new Trader(server.transport, await ok(server.anyone.login(user.me.identifier, password)));

  describe('signing up and in', () => {
    test('an account exists before its role, and its token works on after onboarding', async () => {
      const user = await signUp(server.transport);
      expect(user.me).toMatchObject({ role: null, displayName: null, region: null, phone: null });
      const claims = claimsOf(user.token!);
      expect(claims).toMatchObject({ sub: user.id, role: null });
      expect([900, 901]).toContain(claims.exp - claims.iat);
      expect(await answerOf(user.get('/orders'))).toBe('403 onboarding_required');
      await user.onboard('farmer');
      expect(await answerOf(user.tryOffer())).toBe('201');
      const { accessToken } = await ok(server.anyone.refresh(user.session.refreshToken));
      expect(claimsOf(accessToken).role).toBe('farmer');
      const [stored] = await sql('select password_hash from users where id = $1', user.id);
      expect(stored.password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,/);
    });

    test.each([
      ['07 01 02 03 04', '+212701020304', '٠٧٠١٠٢٠٣٠٤'],
      [' Amina@Example.COM ', 'amina@example.com', 'AMINA@example.com'],
    ])('%s is one identifier however it is typed', async (typed, identifier, retyped) => {
      const reply = await server.anyone.register(typed);
      expect([reply.status, reply.body.user.identifier]).toEqual([201, identifier]);
      expect(await answerOf(server.anyone.register(retyped))).toBe('409 identifier_taken');
      expect((await ok(server.anyone.login(retyped))).user).toEqual(reply.body.user);
    });

    test.each([
      ['7 letters', 'kx3v9qp', 'password_length'],
      ['8 letters', 'kx3v9qpz', undefined],
      ['128 code points', `abc${'🐔'.repeat(125)}`, undefined],
      ['129 code points', `abc${'🐔'.repeat(126)}`, 'password_too_long'],
      ['one letter, too many times to be common', 'x'.repeat(64), undefined],
      ['a common word', 'Password', 'password_common'],
      ['a run of digits', '123456789', 'password_common'],
      ['a key held down', '0000000000000', 'password_common'],
      ['digits counting up', '23456789012', 'password_common'],
      ['digits counting down', '٩٨٧٦٥٤٣٢', 'password_common'],
      ['the example phone', '0612345678', 'password_common'],
      ['a short repeat', '123123123', 'password_common'],
      ['a long repeat', '123'.repeat(8), undefined],
      ['a local favourite', 'Maroc123', 'password_common'],
      ['a phrase with that word', 'maroc sous la pluie', undefined],
      ['digits in no order', '83920571', undefined],
      ['the top row of a French keyboard', 'azertyuiop', 'password_common'],
    ])('a password of %s', async (_, password, problem) => {
      const reply = await server.anyone.register(newEmail(), password);
      expect([reply.status, reply.body.fieldCodes?.password]).toEqual([problem ? 400 : 201, problem]);
    });

    test.each([
      ['0655512399', '+212 655-512399'],
      ['+212655512399', '٠٦٥٥٥١٢٣٩٩'],
      ['karim@example.com', 'Karim@Example.com'],
    ])('%s cannot have %s as its password', async (identifier, password) => {
      const reply = await server.anyone.register(identifier, password);
      expect(reply.body.fieldCodes).toEqual({ password: 'password_common' });
    });

    test("a new password cannot be the account's e-mail or its profile's phone", async () => {
      const user = await server.farmer();
      for (const newPassword of [user.me.identifier, user.me.phone!.replace('+212', '0')]) {
        const reply = await user.send<object>('PUT', '/me/password', {
          currentPassword: PASSWORD,
          newPassword,
        });
        expect(reply.body.fieldCodes).toEqual({ newPassword: 'password_common' });
      }
    });

    test('an unknown identifier and a wrong password get the same answer', async () => {
      const wrong = await server.anyone.login((await server.farmer()).me.identifier, 'short');
      expect(wrong.answer).toBe('401 wrong_credentials');
      expect((await server.anyone.login(newEmail())).text).toBe(wrong.text);
    });

    test('the wait after wrong passwords doubles up to 15 minutes, and a right one ends it', async () => {
      const { identifier } = (await server.farmer()).me;
      await sql('delete from password_attempts');
      await server.anyone.login(identifier, 'wrong');
      for (const [attempts, seconds] of [
        [10, 30],
        [11, 60],
        [15, 900],
        [5000, 900],
      ] as const) {
        // Dated ahead, so that the wait does not run out while this test runs.
        await sql("update password_attempts set attempts = $1, last_at = now() + interval '55 s'", attempts);
        const wait = Number((await server.anyone.login(identifier)).headers['retry-after']) - 55;
        expect(wait).toBeLessThanOrEqual(seconds);
        expect(wait).toBeGreaterThan(seconds / 2);
      }
      await sql("update password_attempts set last_at = now() - interval '900 s'");
      expect(await answerOf(server.anyone.login(identifier))).toBe('200');
      expect(await sql('select from password_attempts')).toEqual([]);
    });
  });

  describe('sessions', () => {
    test('a refresh token is good until its successor is presented, and then ends the session', async () => {
      const user = await server.farmer();
      const first = user.session.refreshToken;
      const lost = await ok(server.anyone.refresh(first));
      const second = await ok(server.anyone.refresh(first));
      expect(new Set([first, lost.refreshToken, second.refreshToken]).size).toBe(3);
      const third = await ok(server.anyone.refresh(second.refreshToken));
      expect(await answerOf(user.get('/me'))).toBe('200');

      expect(await answerOf(server.anyone.refresh(first))).toBe('401 unauthenticated');
      expect(await answerOf(server.anyone.refresh(third.refreshToken))).toBe('401 unauthenticated');
      expect(await answerOf(new Trader(server.transport, third).get('/me'))).toBe('401 unauthenticated');
    });

    test('neither kind of token passes for the other', async () => {
      const { session } = await server.farmer();
      expect(await answerOf(server.anyone.refresh(session.accessToken))).toBe('401 unauthenticated');
      const swapped = new Trader(server.transport, { ...session, accessToken: session.refreshToken });
      expect(await answerOf(swapped.get('/me'))).toBe('401 unauthenticated');
      expect(await answerOf(server.anyone.refresh(7))).toBe('400 invalid_input');
    });

    test('a session lasts 180 days from its last refresh', async () => {
      const user = await server.farmer();
      const age = (days: number) =>
        sql(
          "update sessions set refreshed_at = refreshed_at - $2 * interval '1 day' where user_id = $1",
          user.id,
          days,
        );
      for (const [days, answer] of [
        [179.9, '200'],
        [179.9, '200'],
        [180.1, '401 unauthenticated'],
      ] as const) {
        await age(days);
        expect(await answerOf(server.anyone.refresh(user.session.refreshToken))).toBe(answer);
      }
    });

    test('signing out ends this session only, at once', async () => {
      const phone = await server.farmer();
      const tablet = await secondDevice(phone);
      expect(await answerOf(phone.send('POST', '/auth/logout'))).toBe('204');
      expect(await answerOf(phone.get('/me'))).toBe('401 unauthenticated');
      expect(await answerOf(server.anyone.refresh(phone.session.refreshToken))).toBe('401 unauthenticated');
      expect(await answerOf(tablet.get('/me'))).toBe('200');
    });

    test('changing the password needs the current one, and ends the other sessions', async () => {
      const phone = await server.farmer();
      const tablet = await secondDevice(phone);
      const change = (currentPassword: string, newPassword: string) =>
        phone.send<object>('PUT', '/me/password', { currentPassword, newPassword });
      expect(await answerOf(change('not this', 'a fine new one'))).toBe('403 wrong_password');
      expect(await answerOf(change('not this', 'short'))).toBe('403 wrong_password');
      expect((await change(PASSWORD, 'short')).body.fieldCodes).toEqual({ newPassword: 'password_length' });
      expect((await change(PASSWORD, 'password1')).body.fieldCodes).toEqual({
        newPassword: 'password_common',
      });
      expect(await answerOf(tablet.get('/me'))).toBe('200');

      expect(await answerOf(change(PASSWORD, 'caf\u00e9 au lait froid'))).toBe('204');
      expect(await answerOf(tablet.get('/me'))).toBe('401 unauthenticated');
      expect(await answerOf(phone.get('/me'))).toBe('200');
      expect(await answerOf(server.anyone.login(phone.me.identifier))).toBe('401 wrong_credentials');
      expect((await secondDevice(phone, 'cafe\u0301 au lait froid')).id).toBe(phone.id);
    });

    test("the operator's reset ends every session and lifts the wait", async () => {
      const user = await server.farmer();
      await server.anyone.login(user.me.identifier, 'wrong');
      await sql('update password_attempts set attempts = 50');
      const password = await resetPassword(server.database, user.me.identifier.toUpperCase());
      expect(await answerOf(user.get('/me'))).toBe('401 unauthenticated');
      expect((await secondDevice(user, password!)).id).toBe(user.id);
      expect(await resetPassword(server.database, newEmail())).toBeNull();
      expect(await resetPassword(server.database, 'nobody')).toBeNull();
    });

    test('clearing takes dead sessions and old keys, and leaves the rest', async () => {
      const [stale, fresh] = await Promise.all([server.farmer(), server.farmer()]);
      for (const user of [stale, fresh]) await ok(user.tryOffer({}, withKey('k')));
      await sql(
        "update sessions set refreshed_at = now() - interval '181 days' where user_id = $1",
        stale.id,
      );
      await sql(
        "update idempotency_keys set created_at = now() - interval '31 days' where user_id = $1",
        stale.id,
      );
      await clearExpired(createStore(server.database.pool));
      for (const table of ['sessions', 'idempotency_keys']) {
        const left = await sql(`select user_id from ${table} where user_id = any($1)`, [stale.id, fresh.id]);
        expect(left).toEqual([{ user_id: fresh.id }]);
      }
    });
  });

  describe('the profile', () => {
    test('needs a role the first time, and keeps it from then on', async () => {
      const user = await server.newcomer();
      const save = (fields: object) => user.send<Me>('PUT', '/me', { ...PROFILE, ...fields });
      expect((await save({ role: undefined })).body.fieldCodes).toEqual({ role: 'role_invalid' });
      expect((await save({})).body).toEqual({ ...user.me, ...PROFILE, phone: '+212612345678' });
      expect(await answerOf(save({ role: 'wholesaler' }))).toBe('409 role_fixed');
      const renamed = await ok(save({ role: undefined, displayName: ` ${'ف'.repeat(60)} ` }));
      expect(renamed).toMatchObject({ role: 'farmer', displayName: 'ف'.repeat(60) });
      expect(await user.read('/me')).toEqual(renamed);
    });

    test.each([
      [{ displayName: ' ' }, 'name_length'],
      [{ displayName: 'x'.repeat(61) }, 'name_length'],
      [{ displayName: 'Deleted user' }, 'name_reserved'],
      [{ displayName: 'UTILISATEUR  supprime.' }, 'name_reserved'],
      [{ displayName: 'حِساب محـذوف\u200b' }, 'name_reserved'],
      [{ region: 'Casablanca' }, 'region_invalid'],
      [{ phone: '+33612345678' }, 'phone_invalid'],
      [{ role: 'admin' }, 'role_invalid'],
    ])('refuses %j', async (fields, problem) => {
      const reply = await server.testUser.send<Me>('PUT', '/me', { ...PROFILE, ...fields });
      expect(reply.body.fieldCodes).toEqual({ [Object.keys(fields)[0]!]: problem });
    });

    test.each([
      ['Ferme\r\n  Atlas\u2028Sud', 'Ferme Atlas Sud'],
      ['\u202eضيعة\u200f \u2066Atlas\u2069', 'ضيعة Atlas'],
      ['Atlas\u001b[2J', 'Atlas [2J'],
      ['Not a deleted user 👩\u200d🌾', 'Not a deleted user 👩\u200d🌾'],
    ])('saves the name %j as one plain line', async (displayName, saved) => {
      expect((await (await server.newcomer()).onboard('farmer', { displayName })).me.displayName).toBe(saved);
    });

    test.each(['Deleted user', 'Deleted\nuser\u202e'])(
      'with the stored name %j can still be edited',
      async (displayName) => {
        const user = await server.farmer();
        await sql('update users set display_name = $2 where id = $1', user.id, displayName);
        expect(await ok(user.send('PATCH', '/me', { region: 'MA-01' }))).toMatchObject({ displayName });
        expect(await answerOf(user.send('PUT', '/me', { ...PROFILE, displayName }))).toBe('200');
      },
    );

    test('a session keeps its three latest device tokens, until it signs out', async () => {
      const phone = await server.farmer();
      const store = (device: Trader, token: string) =>
        ok(device.send('PUT', '/me/device-token', { token, platform: 'ios' }));
      const stored = async () =>
        (await sql('select token from device_tokens where user_id = $1 order by 1', phone.id)).map(
          ({ token }) => token,
        );
      await store(await secondDevice(phone), 'tablet');
      await Promise.all([...'stuvwxyz'].map((token) => store(phone, token)));
      for (const token of 'abcad') {
        await sql("update device_tokens set updated_at = updated_at - interval '1 s'");
        await store(phone, token);
      }
      expect(await stored()).toEqual(['a', 'c', 'd', 'tablet']);
      await ok(phone.send('POST', '/auth/logout'));
      expect(await stored()).toEqual(['tablet']);
    });

    test('a device token belongs to its latest user', async () => {
      const users = await Promise.all([server.farmer(), server.newcomer()]);
      for (const user of users)
        await ok(user.send('PUT', '/me/device-token', { token: 'shared', platform: 'android' }));
      expect(await sql("select user_id from device_tokens where token = 'shared'")).toEqual([
        { user_id: users[1].id },
      ]);
    });
  });

  describe('deleting an account', () => {
    const DELETED = { displayName: 'Deleted user', deleted: true, phone: null };

    async function expectNoTraceOf(user: Trader, ...texts: string[]) {
      const tables = await sql("select tablename from pg_tables where schemaname = 'public'");
      const dump = JSON.stringify(
        await Promise.all(tables.map(({ tablename }) => sql(`select * from ${tablename}`))),
      );
      for (const text of [user.me.identifier, user.me.phone, ...texts]) expect(dump).not.toContain(text);
      expect(dump).not.toContain(`"user_id":"${user.id}"`);
      expect(await answerOf(user.get('/me'))).toBe('401 unauthenticated');
      expect(await answerOf(server.anyone.login(user.me.identifier))).toBe('401 wrong_credentials');
      expect((await ok(server.anyone.register(user.me.identifier))).user.id).not.toBe(user.id);
    }

    test("closes a farmer's offers, rejects what is pending and erases what they wrote", async () => {
      const [farmer, buyer] = await Promise.all([server.farmer(), server.wholesaler()]);
      const [deal, pending, rejected] = [
        await orderIn('accepted', farmer, buyer, { message: 'Kept' }),
        await orderIn('pending', farmer, buyer),
        await orderIn('pending', farmer, buyer),
      ];
      await ok(farmer.act(rejected, 'reject', { reason: 'A private reason', reasonCode: 'price_moved' }));
      await ok(farmer.edit({ id: pending.offerId }, { status: 'paused', note: 'A private note' }));
      await ok(farmer.edit({ id: rejected.offerId }, { status: 'closed', note: 'A private note' }));
      await ok(farmer.send('PUT', '/me/device-token', { token: 'farm phone', platform: 'ios' }));

      expect(await answerOf(farmer.send('DELETE', '/me'))).toBe('204');
      expect(await buyer.all('/orders')).toMatchObject([
        { status: 'rejected', rejectReason: 'The price has changed' },
        { status: 'rejected', rejectCode: 'offer_closed', offer: { status: 'closed' } },
        { id: deal.id, status: 'accepted', message: 'Kept', farmer: DELETED, offer: { status: 'closed' } },
      ]);
      expect((await buyer.inbox()).items.slice(0, 2)).toMatchObject([
        { type: 'party_left', orderId: deal.id, from: { deleted: true } },
        { type: 'order_rejected', orderId: pending.id, from: { deleted: true } },
      ]);
      await expectNoTraceOf(farmer, 'A private');
    });

    test("cancels a wholesaler's pending orders and erases their messages", async () => {
      const [farmer, buyer] = await Promise.all([server.farmer(), server.wholesaler()]);
      const deal = await orderIn('accepted', farmer, buyer, { message: 'A private message' });
      const pending = await ok(
        buyer.tryOrder({ id: deal.offerId }, 5, { message: 'A private one' }, withKey('k')),
      );

      expect(await answerOf(buyer.send('DELETE', '/me'))).toBe('204');
      expect(await farmer.toldOf(pending)).toEqual(['order_cancelled', 'order_created']);
      expect(await ok(farmer.act(deal, 'complete'))).toMatchObject({
        buyer: DELETED,
        offer: { remainingKg: 2900 },
      });
      await expectNoTraceOf(buyer, 'A private');
    });

    test('works before onboarding', async () => {
      const user = await server.newcomer();
      expect(await answerOf(user.send('DELETE', '/me'))).toBe('204');
      expect(await answerOf(user.get('/me'))).toBe('401 unauthenticated');
    });
  });
});
