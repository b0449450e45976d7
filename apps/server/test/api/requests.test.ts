import type { Me, Session } from '@poultry-market/domain';
import { createSigner } from 'fast-jwt';
import type { OpenAPIV3_1 } from 'openapi-types';
import { describe, expect, test } from 'vitest';
import { createStore } from '../../src/db/store';
import { clearExpired } from '../../src/modules/system/service';
import { KEYED_WRITES, REPEATABLE_WRITES } from '../guards/keyed-writes';
import { contentsOf } from '../operations/contents';
import { onBothDatabases } from '../support/both-databases';
import { TEST_SECRET } from '../support/stand-in';
import {
  answerOf,
  Client,
  dayFromNow,
  newEmail,
  ok,
  orderIn,
  PASSWORD,
  type Trader,
  UNKNOWN_ID,
  withKey,
} from '../support/traders';

const KEY = withKey('k');
const REUSED = '422 idempotency_key_reused';
const NEW_PASSWORD = 'four hens now';

onBothDatabases((server) => {
  const stored = () => contentsOf(server.database);
  const sql = async (text: string, ...values: unknown[]) =>
    (await server.database.pool.query(text, values)).rows;
  const wrongGuesses = async () =>
    (await sql('select coalesce(sum(attempts), 0)::int as n from password_attempts'))[0].n;

  test('the writes tried here are all that take a key', async () => {
    const { paths = {} } = await server.anyone.read<OpenAPIV3_1.Document>('/openapi.json');
    const keyed = Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods!)
        .filter(([, operation]) => JSON.stringify(operation).includes('"idempotency-key"'))
        .map(([method]) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/, ':$1')}`),
    );
    expect(keyed.sort()).toEqual([...KEYED_WRITES.map(({ name }) => name), 'POST /auth/register'].sort());
  });

  test.each(REPEATABLE_WRITES)(
    '$name acts once, however it is repeated or settled',
    async ({ stage, kind }) => {
      const { user, send } = await stage(server);
      const [first, ...twins] = await Promise.all([1, 2, 3].map(() => send(user, 'k')));
      const after = await stored();

      expect(first!.status).toBeLessThan(300);
      expect(await ok(user.settle('k'))).toEqual({ kind, id: first!.body?.id ?? user.id });
      for (const repeat of [...twins, await send(user, 'k')])
        expect([repeat.answer, repeat.body]).toEqual([first!.answer, first!.body]);
      expect(await stored()).toEqual(after);
    },
  );

  test.each(KEYED_WRITES)('$name never happens once its key is given up', async ({ stage }) => {
    const { user, send } = await stage(server);
    expect(await answerOf(user.settle('k'))).toBe('204');
    const before = await stored();

    expect(await answerOf(send(user, 'k'))).toBe('409 request_abandoned');
    expect(await answerOf(user.settle('k'))).toBe('204');
    expect(await stored()).toEqual(before);
    expect((await send(user, 'another')).status).toBeLessThan(300);
  });

  test.each(KEYED_WRITES)('$name refuses the key of another request', async ({ stage }) => {
    const { user, send } = await stage(server);
    await ok(user.send('PATCH', '/me', {}, KEY));
    const before = await stored();

    expect(await answerOf(send(user, 'k'))).toBe(REUSED);
    expect(await stored()).toEqual(before);
  });

  describe('a key', () => {
    test('belongs to one action on one order', async () => {
      const [farmer, buyer] = [await server.farmer(), await server.wholesaler()];
      const [order, other] = [
        await orderIn('pending', farmer, buyer),
        await orderIn('pending', farmer, buyer),
      ];
      await ok(farmer.act(order, 'accept', {}, KEY));

      expect(await answerOf(farmer.act(other, 'accept', {}, KEY))).toBe(REUSED);
      expect(await answerOf(farmer.act(order, 'complete', {}, KEY))).toBe(REUSED);
      await ok(farmer.act(order, 'complete'));
      const repeat = farmer.act({ id: order.id.toUpperCase() }, 'accept', undefined, KEY);
      expect(await ok(repeat)).toMatchObject({ id: order.id, status: 'completed' });
    });

    test('is used by an edit that changes nothing, whose repeat undoes no later one', async () => {
      const farmer = await server.farmer();
      const offer = await farmer.offer({ pricePerKgMad: 15 });
      await ok(farmer.edit(offer, { pricePerKgMad: 15 }, KEY));
      await ok(farmer.edit(offer, { pricePerKgMad: 16 }));

      expect((await ok(farmer.edit(offer, { pricePerKgMad: '15.00' }, KEY))).pricePerKgMad).toBe('16.00');
      expect(await answerOf(farmer.edit(offer, { pricePerKgMad: 15, note: null }, KEY))).toBe(REUSED);
    });

    test('outlives a refusal', async () => {
      const [farmer, buyer] = [await server.farmer(), await server.wholesaler()];
      const order = await orderIn('pending', farmer, buyer);

      expect(await answerOf(farmer.act(order, 'complete', {}, KEY))).toBe('409 invalid_transition');
      expect(await answerOf(farmer.act(order, 'accept', {}, KEY))).toBe('200');
    });

    test('is settled for its own user only, whatever ASCII it holds', async () => {
      const [farmer, newcomer, key] = [await server.farmer(), await server.newcomer(), 'a/b ?#%~'];
      expect(await answerOf(newcomer.settle(key))).toBe('204');
      const { id } = await ok(farmer.tryOffer({}, withKey(key)));

      expect(await answerOf(newcomer.settle(key))).toBe('204');
      expect(await ok(farmer.settle(key))).toEqual({ kind: 'offer', id });
      expect(await answerOf(farmer.settle('طلب-1'))).toBe('400 invalid_input');
    });

    test('that was given up is forgotten after 30 days', async () => {
      const farmer = await server.farmer();
      await ok(farmer.settle('k'));
      const answerAfter = async (age: string) => {
        await sql(
          'update idempotency_keys set created_at = now() - $1::interval where user_id = $2',
          age,
          farmer.id,
        );
        await clearExpired(createStore(server.database.pool));
        return answerOf(farmer.tryOffer({}, KEY));
      };

      expect(await answerAfter('29 days')).toBe('409 request_abandoned');
      expect(await answerAfter('31 days')).toBe('201');
    });

    test('has the fingerprint that release 0.1.0 gave an order', async () => {
      const [offer, buyer] = [await (await server.farmer()).offer(), await server.wholesaler()];
      await ok(buyer.tryOrder({ id: offer.id.toUpperCase() }, 10, { termsVersion: 1 }, KEY));

      const released = "translate(encode(sha256(convert_to($1, 'utf8')), 'base64'), '+/=', '-_')";
      const sent = `{"offerId":"${offer.id}","requestedKg":10,"termsVersion":1}`;
      expect(await sql(`select key from idempotency_keys where fingerprint = ${released}`, sent)).toEqual([
        { key: 'k' },
      ]);
    });
  });

  describe('a repeated change of password', () => {
    const change = (user: Trader, newPassword = NEW_PASSWORD) =>
      answerOf(user.send('PUT', '/me/password', { currentPassword: PASSWORD, newPassword }, KEY));

    test('is no wrong guess, and ends no session opened since', async () => {
      const [user, before] = [await server.farmer(), await wrongGuesses()];
      await change(user);
      const { accessToken } = await ok(user.login(user.me.identifier, NEW_PASSWORD));

      expect(await change(user)).toBe('204');
      expect(await wrongGuesses()).toBe(before);
      expect(await answerOf(new Client(server.transport, accessToken).get('/me'))).toBe('200');
    });

    test('to another password is refused, and counted as a guess at the new one', async () => {
      const [user, before] = [await server.farmer(), await wrongGuesses()];
      await change(user);

      expect(await change(user, 'five hens instead')).toBe(REUSED);
      expect(await wrongGuesses()).toBe(before + 1);
    });
  });

  describe('a repeated sign-up', () => {
    const register = (identifier: string, password = PASSWORD, headers = KEY) =>
      server.anyone.send<Session>('POST', '/auth/register', { identifier, password }, headers);

    test('opens a session of the account that it made', async () => {
      const identifier = newEmail();
      const replies = await Promise.all([1, 2, 3].map(() => register(identifier)));
      replies.push(await register(identifier.toUpperCase()));

      for (const { answer, body } of replies) {
        expect(answer).toBe('201');
        expect(await new Client(server.transport, body.accessToken).read<Me>('/me')).toEqual(
          replies[0]!.body.user,
        );
      }
    });

    test('needs the key that made the account, and without it checks no password', async () => {
      const [identifier, before] = [newEmail(), await wrongGuesses()];
      const user = new Client(server.transport, (await ok(register(identifier))).accessToken);
      await ok(
        user.send(
          'PUT',
          '/me',
          { displayName: 'A', role: 'farmer', region: 'MA-01', phone: '0612345678' },
          withKey('used'),
        ),
      );

      for (const headers of [{}, withKey('unknown'), withKey('used')]) {
        for (const password of [PASSWORD, NEW_PASSWORD])
          expect(await answerOf(register(identifier, password, headers))).toBe('409 identifier_taken');
      }
      expect(await wrongGuesses()).toBe(before);
    });

    test('has the same ten guesses as signing in', async () => {
      const identifier = newEmail();
      await ok(register(identifier));
      for (let guess = 0; guess < 10; guess += 1)
        expect(await answerOf(register(identifier, `wrong guess ${guess}`))).toBe('409 identifier_taken');

      expect(await answerOf(register(identifier))).toBe('429 rate_limited');
      expect(await answerOf(server.anyone.login(identifier))).toBe('429 rate_limited');
    });
  });

  describe('a session that is refused', () => {
    const expired = (sub: string, key = TEST_SECRET) =>
      new Client(server.transport, createSigner({ key })({ sub, sid: UNKNOWN_ID, exp: 1 }));
    const refusalsTo = async (client: Client, { session }: Trader) =>
      (
        await Promise.all([
          client.send('DELETE', '/me', {}, KEY),
          client.settle('k'),
          client.refresh(session.refreshToken),
        ])
      ).map(({ answer, body }) => [answer, body.accountDeleted]);

    test('is told when its account is deleted, also with an expired token', async () => {
      const user = await server.farmer();
      await ok(user.send('DELETE', '/me', {}, KEY));

      for (const client of [user, expired(user.id)])
        expect(await refusalsTo(client, user)).toEqual(Array(3).fill(['401 unauthenticated', true]));
    });

    test('is not told so of a living account, nor without a signed token', async () => {
      const [signedOut, deleted] = [await server.farmer(), await server.farmer()];
      await ok(signedOut.send('POST', '/auth/logout'));
      await ok(deleted.send('DELETE', '/me'));
      const silent = Array(3).fill(['401 unauthenticated', undefined]);

      for (const client of [signedOut, expired(signedOut.id), expired(UNKNOWN_ID), expired('no id')])
        expect(await refusalsTo(client, signedOut)).toEqual(silent);
      for (const client of [server.anyone, expired(deleted.id, 'x'.repeat(40))])
        expect(await refusalsTo(client, deleted)).toEqual(silent);
    });

    test('does not spoil a valid refresh by being its bearer', async () => {
      const [user, deleted] = [await server.farmer(), await server.farmer()];
      await ok(deleted.send('DELETE', '/me'));

      for (const bearer of [expired(user.id), deleted])
        expect((await ok(bearer.refresh(user.session.refreshToken))).user.id).toBe(user.id);
    });
  });

  describe('a write that says what the trader saw', () => {
    test('changes only the part of the profile that it names', async () => {
      const [farmer, buyer] = [await server.farmer(), await server.wholesaler()];
      await orderIn('accepted', farmer, buyer);
      const { cursor } = await buyer.changes();
      const patch = (fields: object) => farmer.send<Me>('PATCH', '/me', fields);
      await ok(patch({ phone: '0611223344' }));
      const both = { displayName: 'Atlas', phone: '+212611223344' };

      expect(await ok(patch({ displayName: 'Atlas', role: 'farmer' }))).toEqual({ ...farmer.me, ...both });
      expect(await answerOf(patch({ role: 'wholesaler', region: 'MA-01' }))).toBe('409 role_fixed');
      expect(await farmer.read('/me')).toEqual({ ...farmer.me, ...both });
      expect((await buyer.changes(cursor)).changes?.parties).toMatchObject([both]);
    });

    test('leaves the kilos asked for, whatever has been sold meanwhile', async () => {
      const [farmer, buyer] = [await server.farmer(), await server.wholesaler()];
      const offer = await farmer.offer({ totalKg: 3000 });
      const order = await buyer.order(offer, 20);
      const leave = (remainingKg: number, more = {}) => farmer.edit(offer, { remainingKg, ...more });

      expect(await answerOf(leave(1000))).toBe('409 offer_has_pending_orders');
      await ok(farmer.act(order, 'accept'));
      expect(await ok(leave(1000))).toMatchObject({ remainingKg: 1000, totalKg: 1020, termsVersion: 1 });
      expect((await leave(29)).body.fieldCodes).toEqual({ remainingKg: 'correction_too_low' });
      expect((await leave(99_981)).body.fieldCodes).toEqual({ remainingKg: 'correction_too_high' });
      expect(await answerOf(leave(1000, { totalKg: 1020 }))).toBe('400 invalid_input');
    });

    test('orders nothing for a date that has moved', async () => {
      const [farmer, buyer] = [await server.farmer(), await server.wholesaler()];
      const offer = await farmer.offer();
      const moved = await ok(farmer.edit(offer, { availableFrom: dayFromNow(60) }));
      const orderAsIn = ({ availableFrom }: typeof offer) =>
        answerOf(buyer.tryOrder(offer, 10, { availableFrom }));

      expect(await orderAsIn(offer)).toBe('409 offer_changed');
      expect(await orderAsIn(moved)).toBe('201');
    });

    test('sells out only when the farmer was shown that it would', async () => {
      const [farmer, buyer, rival] = [
        await server.farmer(),
        await server.wholesaler(),
        await server.wholesaler(),
      ];
      const offer = await farmer.offer({ totalKg: 3000 });
      const [first, last] = [await rival.order(offer, 2000), await buyer.order(offer, 1000)];
      await ok(farmer.act(first, 'accept', { sellsOut: false }));

      expect(await answerOf(farmer.act(last, 'accept', { sellsOut: false }))).toBe('409 stock_changed');
      expect((await ok(farmer.act(last, 'accept', { sellsOut: true }))).offer.status).toBe('closed');
    });

    test.each([
      ['POST', '/orders/:order/complete', { loadedKg: 1100 }],
      ['PUT', '/orders/:order/loaded-kg', { loadedKg: 1200 }],
      ['PATCH', '/offers/:offer', { totalKg: 1000 }],
    ] as const)('%s %s takes the last kilo only if that was shown', async (method, route, body) => {
      const [farmer, buyer] = [await server.farmer(), await server.wholesaler()];
      const offer = await farmer.offer({ totalKg: 1100 });
      const order = await ok(farmer.act(await buyer.order(offer, 1000), 'accept'));
      if (method === 'PUT') await ok(farmer.act(order, 'complete', { loadedKg: 1099, sellsOut: false }));
      const path = route.replace(':order', order.id).replace(':offer', offer.id);

      expect(await answerOf(farmer.send(method, path, { ...body, sellsOut: false }))).toBe(
        '409 stock_changed',
      );
      await ok(farmer.send(method, path, { ...body, sellsOut: true }));
      expect(await farmer.readOffer(offer)).toMatchObject({ status: 'closed' });
    });
  });
});
