import { expect, test } from 'vitest';
import { setScene } from '../guards/routes';
import { onBothDatabases } from '../support/both-databases';
import { answerOf, ok, UNKNOWN_ID } from '../support/traders';

onBothDatabases((server) => {
  test('a report is stored against the other trader, who is told nothing', async () => {
    const { farmer, wholesaler, offer, pending } = await setScene(server);
    const { cursor } = await farmer.changes();
    expect(await answerOf(wholesaler.report({ offerId: offer.id, note: ' No such farm ' }))).toBe('201');
    await ok(farmer.report({ orderId: pending.id, reason: 'abuse' }));

    const { rows } = await server.database.pool.query(
      'select * from reports where subject_id = any($1) order by created_at',
      [[offer.id, pending.id]],
    );
    expect(rows).toMatchObject([
      { reporter_id: wholesaler.id, reported_id: farmer.id, reason: 'fake', note: 'No such farm' },
      { reporter_id: farmer.id, reported_id: wholesaler.id, reason: 'abuse', note: null },
    ]);
    expect((await farmer.changes(cursor)).changes).toBeNull();
  });

  test("it names one thing of someone else's that the reporter can see", async () => {
    const { farmer, wholesaler, offer, pending } = await setScene(server);
    const stranger = await server.wholesaler();
    for (const subject of [{}, { offerId: offer.id, orderId: pending.id }])
      expect(await answerOf(wholesaler.report(subject))).toBe('400 invalid_input');
    for (const [user, subject] of [
      [stranger, { orderId: pending.id }],
      [stranger, { offerId: pending.offerId }],
      [stranger, { offerId: UNKNOWN_ID }],
      [farmer, { offerId: offer.id }],
      [await server.farmer(), { offerId: offer.id }],
    ] as const)
      expect(await answerOf(user.report(subject))).toBe('404 not_found');
  });

  test("a buyer can report after their own block, and cannot learn of the farmer's by trying", async () => {
    const { farmer, wholesaler, offer } = await setScene(server);
    await ok(farmer.block(wholesaler));
    expect(await answerOf(wholesaler.report({ offerId: offer.id }))).toBe('404 not_found');
    await ok(wholesaler.block(farmer));
    expect(await answerOf(wholesaler.report({ offerId: offer.id }))).toBe('201');
  });

  test('an account sends 20 in a day, however many come at once', async () => {
    const { wholesaler, offer } = await setScene(server);
    const send = () => wholesaler.report({ offerId: offer.id });
    const replies = await Promise.all(Array.from({ length: 22 }, send));
    expect(replies.filter(({ status }) => status !== 201)).toMatchObject(
      Array(2).fill({ status: 429, body: { limit: { kind: 'reportsPerDay', max: 20 } } }),
    );
    await server.database.pool.query("update reports set created_at = created_at - interval '1 day'");
    expect(await answerOf(send())).toBe('201');
  });
});
