import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import type { OpenAPIV3_1 } from 'openapi-types';
import { describe, expect, test } from 'vitest';
import { buildApp } from '../../src/app';
import { migrate } from '../../src/db/migrate';
import { onBothDatabases } from '../support/both-databases';
import { openEvents, PATIENTLY } from '../support/event-stream';
import { TEST_SETTINGS } from '../support/stand-in';
import { answerOf, ok, orderIn, overHttp, overInject, signUp, withKey } from '../support/traders';

onBothDatabases((server) => {
  describe('idempotency keys', () => {
    test('a repeat answers with the same resource as it now is', async () => {
      const [farmer, buyer] = await Promise.all([server.farmer(), server.wholesaler()]);
      const offer = await ok(farmer.tryOffer({}, withKey('same')));
      const order = await ok(buyer.tryOrder(offer, 3000, {}, withKey('same')));
      await ok(farmer.act(order, 'accept'));

      const terms = { pricePerKgMad: 14.5, availableFrom: offer.availableFrom };
      const [offerAgain, orderAgain] = [
        await farmer.tryOffer(terms, withKey('same')),
        await buyer.tryOrder({ id: offer.id.toUpperCase() }, 3000, { termsVersion: null }, withKey('same')),
      ];
      expect(offerAgain).toMatchObject({ status: 201, body: { id: offer.id, status: 'closed' } });
      expect(orderAgain).toMatchObject({ status: 201, body: { id: order.id, status: 'accepted' } });
      expect(await farmer.toldOf(order)).toEqual(['order_created']);
      expect(await answerOf(farmer.tryOffer({ totalKg: 60 }, withKey('same')))).toBe(
        '422 idempotency_key_reused',
      );
      expect(await answerOf(buyer.tryOrder(offer, 1, {}, withKey('same')))).toBe(
        '422 idempotency_key_reused',
      );
    });

    test('simultaneous repeats create one', async () => {
      const farmer = await server.farmer();
      const offers = await Promise.all(
        Array.from({ length: 8 }, () => ok(farmer.tryOffer({}, withKey('tap')))),
      );
      expect(offers).toEqual(Array(8).fill(offers[0]));
      expect(await farmer.all('/me/offers')).toHaveLength(1);
    });

    test('a refusal does not use up the key, which holds 255 characters', async () => {
      const [offer, buyer] = await Promise.all([server.testUser.offer(), server.wholesaler()]);
      const ask = (kg: number, length: number) =>
        answerOf(buyer.tryOrder(offer, kg, {}, withKey('k'.repeat(length))));
      expect(await ask(10, 256)).toBe('400 invalid_input');
      expect(await ask(9000, 255)).toBe('409 not_enough_quantity');
      expect(await ask(10, 255)).toBe('201');
    });
  });

  describe('requests and replies', () => {
    test.each([
      ['no body', undefined, {}, '204'],
      ['an empty body labelled JSON', '', {}, '204'],
      ['an empty object', '{}', {}, '204'],
      ['a field that it does not take', '{"all":true}', {}, '400 invalid_input'],
      ['null', 'null', {}, '400 invalid_input'],
      ['broken JSON', '{', {}, '400 invalid_input'],
      ['plain text', '{}', { 'content-type': 'text/plain' }, '400 invalid_input'],
      ['16 KiB', '{}'.padEnd(16_384), {}, '204'],
      ['one byte more', '{}'.padEnd(16_385), {}, '413 too_large'],
    ])('a route with no fields, given %s', async (_, payload, headers, answer) => {
      expect(await answerOf(server.testUser.sendRaw('POST', '/notifications/read', payload, headers))).toBe(
        answer,
      );
    });

    test.each([
      ['{', 'application/json'],
      ['a=1', 'application/x-www-form-urlencoded'],
      ['{}', 'json'],
    ])('%s sent as %s is told that it is not JSON', async (payload, type) => {
      const reply = await server.anyone.sendRaw('POST', '/auth/login', payload, { 'content-type': type });
      expect(reply.body).toEqual({ code: 'invalid_input', message: expect.stringContaining('not JSON') });
    });

    test('who is calling is settled before what they sent', async () => {
      expect(await answerOf(server.anyone.sendRaw('POST', '/orders', '{'))).toBe('401 unauthenticated');
      expect(await answerOf(server.testUser.sendRaw('POST', '/orders', '{'))).toBe('403 forbidden');
    });

    test.each(['/nothing', '/offers/a/b', '/offers/%zz'])('%s is not found, in JSON', async (path) => {
      expect((await server.testUser.get(path)).body).toEqual({ code: 'not_found', message: 'Not found' });
    });

    test('a page of Browse is compressed on request, to under 3 KB with its headers', async () => {
      for (let count = 0; count < 20; count++)
        await (await server.farmer()).offer({ totalKg: 1000 + count * 37 });
      const authorization = `Bearer ${(await server.wholesaler()).token}`;
      const fetchAs = (encoding: string) =>
        server.app.inject({ url: '/api/offers', headers: { authorization, 'accept-encoding': encoding } });
      const plain = await fetchAs('identity');
      for (const [encoding, expand] of [
        ['br', brotliDecompressSync],
        ['gzip', gunzipSync],
      ] as const) {
        const { rawPayload, headers } = await fetchAs(encoding);
        expect(expand(rawPayload).toString()).toBe(plain.body);
        expect(rawPayload.length + JSON.stringify(headers).length).toBeLessThan(3000);
      }
    });

    test('the OpenAPI document describes every route', async () => {
      const { paths = {} } = await server.anyone.read<OpenAPIV3_1.Document>('/openapi.json');
      const described = Object.entries(paths).flatMap(([path, methods]) =>
        Object.keys(methods!).map(
          (method) => `${method.toUpperCase()} /api${path.replace(/\{(\w+)\}/, ':$1')}`,
        ),
      );
      expect(described.sort()).toEqual(
        server.app.apiRoutes.map(({ method, url }) => `${method} ${url}`).sort(),
      );
      expect(paths['/orders']?.post?.requestBody).toMatchObject({
        required: true,
        content: { 'application/json': { schema: { required: ['offerId', 'requestedKg'] } } },
      });
      expect(paths['/orders/{id}/reject']?.post?.requestBody).toMatchObject({ required: false });
    });

    test('the OpenAPI document gives the limits of fields, and no body for a 204', async () => {
      const { paths = {} } = await server.anyone.read<OpenAPIV3_1.Document>('/openapi.json');
      const taking = (properties: object) => ({
        content: { 'application/json': { schema: { properties } } },
      });
      const saying = (words: string) => ({ description: expect.stringContaining(words) });
      expect(paths['/offers']?.post?.requestBody).toMatchObject(
        taking({
          pricePerKgMad: saying('dirhams per kg, from 5 to 100'),
          avgWeightKg: saying('from 0.5 to 6'),
          note: { anyOf: [{ maxLength: 300 }, { type: 'null' }] },
        }),
      );
      expect(paths['/auth/register']?.post?.requestBody).toMatchObject(
        taking({ password: { minLength: 8, maxLength: 128 } }),
      );
      expect(paths['/me']?.put?.requestBody).toMatchObject(
        taking({ displayName: { minLength: 1, maxLength: 60 } }),
      );
      expect(paths['/orders']?.get?.parameters).toEqual(
        expect.arrayContaining([
          expect.objectContaining({ name: 'limit', ...saying('from 1 to 100') }),
          expect.objectContaining({ name: 'status', ...saying('pending, accepted') }),
        ]),
      );
      expect(paths['/auth/logout']?.post?.responses?.[204]).toEqual({ description: 'Done' });
    });

    test('health and info are open', async () => {
      expect(await server.anyone.read('/health')).toEqual({ status: 'ok' });
      expect(await server.anyone.read('/info')).toEqual({
        version: expect.stringMatching(/^\d/),
        supportContact: null,
      });
    });
  });

  describe('events', () => {
    test('both parties hear of each change, and nobody else', async () => {
      const [farmer, buyer, other] = await Promise.all([
        server.farmer(),
        server.wholesaler(),
        server.wholesaler(),
      ]);
      const origin = await server.listen();
      const [farmers, buyers, others] = await Promise.all(
        [farmer, buyer, other].map((user) => openEvents(origin, user)),
      );
      expect(farmers!.response.headers).toMatchObject({
        'content-type': 'text/event-stream',
        'x-accel-buffering': 'no',
      });
      await expect.poll(others!.text, PATIENTLY).toBe(': open\n\n');

      const offer = await farmer.offer();
      const order = await buyer.order(offer, 3000);
      await expect.poll(buyers!.orderIds, PATIENTLY).toEqual([order.id]);
      const outbid = await other.order(offer, 10);
      await expect.poll(others!.orderIds, PATIENTLY).toEqual([outbid.id]);
      await ok(farmer.act(order, 'accept'));
      await expect.poll(farmers!.orderIds, PATIENTLY).toEqual([order.id, outbid.id, order.id, outbid.id]);
      await expect.poll(buyers!.orderIds, PATIENTLY).toEqual([order.id, order.id]);
      await expect.poll(others!.orderIds, PATIENTLY).toEqual([outbid.id, outbid.id]);
    });
  });

  describe('starting and stopping', () => {
    test('closing ends the streams, and finishes the request in flight', async () => {
      const app = await buildApp(server.database, TEST_SETTINGS);
      let closed: Promise<unknown> | undefined;
      app.server.on(
        'request',
        ({ method }) => method === 'POST' && setImmediate(() => (closed = app.close())),
      );
      const origin = await app.listen({ host: '127.0.0.1', port: 0 });
      const stream = await openEvents(origin, server.testUser);
      expect(await answerOf(server.testUser.on(overHttp(origin)).tryOffer())).toBe('201');
      await Promise.all([stream.ended, closed]);
      expect(app.server.listening).toBe(false);
    });

    test('with no secret set, tokens outlive a restart', async () => {
      const start = () => buildApp(server.database, { ...TEST_SETTINGS, tokenSecret: undefined });
      const before = await start();
      const user = await signUp(overInject(before));
      await before.close();
      const after = await start();
      expect(await answerOf(user.on(overInject(after)).get('/me'))).toBe('200');
      expect(await answerOf(user.on(server.transport).get('/me'))).toBe('401 unauthenticated');
      await after.close();
    });

    test('migrating again changes nothing, and a database from a newer release is refused', async () => {
      const { pool } = server.database;
      await migrate(server.database);
      await pool.query("insert into drizzle.__drizzle_migrations (hash) values ('from the future')");
      await expect(migrate(server.database)).rejects.toThrow('newer release');
      await pool.query("delete from drizzle.__drizzle_migrations where hash = 'from the future'");
    });
  });

  test.each([
    ['offers set remaining_kg = -1', 'offers_closed_when_empty'],
    ['offers set remaining_kg = 0', 'offers_closed_when_empty'],
    ['offers set remaining_kg = total_kg + 1', 'offers_remaining_range'],
    ['offers set price_per_kg_mad = 4.99', 'offers_price_range'],
    ['orders set total_mad = total_mad + 0.01', 'orders_total_exact'],
    ["orders set status = 'accepted'", 'orders_decided_at'],
    ['orders set farmer_id = buyer_id', 'orders_offer_and_its_farmer'],
    ['users set deleted_at = now()', 'users_whole_or_erased'],
  ])('the database itself refuses: update %s', async (change, constraint) => {
    const order = await orderIn('pending', server.testUser, await server.wholesaler());
    const ids = [order.id, order.offerId, order.buyer.id];
    await expect(
      server.database.pool.query(`update ${change} where id = any($1)`, [ids]),
    ).rejects.toMatchObject({ constraint });
  });
});
