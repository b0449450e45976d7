import { describe, expect, test } from 'vitest';
import { buildApp } from '../../src/app';
import { ageOrder } from '../support/aging';
import { onBothDatabases } from '../support/both-databases';
import { TEST_SETTINGS } from '../support/stand-in';
import { answerOf, dayFromNow, ok, orderIn, withKey } from '../support/traders';
import { contentsOf } from './contents';

onBothDatabases((server) => {
  const sql = async (text: string, ...values: unknown[]) =>
    (await server.database.pool.query(text, values)).rows;

  /** Answers with its log. */
  async function startAndStop() {
    let log = '';
    const logStream = { write: (line: string) => void (log += line) };
    await (await buildApp(server.database, { ...TEST_SETTINGS, logLevel: 'warn', logStream })).close();
    return log;
  }

  /** The database's clock cannot be set, so every stored time moves the other way. */
  async function moveClock(days: number) {
    const tables = await sql(
      `select format('update %I set %s', table_name,
         string_agg(format('%1$I = %1$I - %2$L::interval', column_name, $1::text), ', ')) as statement
       from information_schema.columns
       where table_schema = 'public' and udt_name in ('date', 'timestamptz') group by table_name`,
      `${days} days`,
    );
    for (const { statement } of tables) await sql(statement);
    await sql(
      'update password_checks set times = array(select unnest(times) - $1::interval)',
      `${days} days`,
    );
  }

  test('read notifications go after 90 days, and unread ones stay', async () => {
    const [farmer, buyer] = [await server.farmer(), await server.wholesaler()];
    const told = [];
    for (const [days, read] of [
      [91, true],
      [91, false],
      [88, true],
    ] as const) {
      const order = await orderIn('pending', farmer, buyer);
      await ageOrder(server.database, order, days * 24);
      await sql(
        "update notifications set read = $3, created_at = now() - $2 * interval '1 day' where order_id = $1",
        order.id,
        days,
        read,
      );
      await startAndStop();
      told.push(await farmer.toldOf(order));
    }
    expect(told).toEqual([[], ['order_created'], ['order_created']]);
  });

  test('a clock that is now and then a year behind redates nothing', async () => {
    await orderIn('completed', await server.farmer(), await server.wholesaler());
    const { calendar, ...before } = await contentsOf(server.database);
    for (const days of [-365, 365, -365, 365]) {
      await moveClock(days);
      await startAndStop();
    }
    await sql('update calendar set believed_on = current_date, doubted_since = null');
    expect(await contentsOf(server.database)).toMatchObject(before);
  });

  describe('a clock that is a year ahead', () => {
    test.each([
      ['any start', 'select'],
      ['the first start after an upgrade', 'delete from calendar'],
    ])('at %s clears nothing and pauses nothing', async (_, preparation) => {
      const farmer = await server.farmer();
      const pickupAt = `${dayFromNow(3)}T23:00:00Z`;
      await (await server.wholesaler()).order(await farmer.offer(), 100, { pickupAt });
      await ok(farmer.send('POST', '/notifications/read', {}, withKey('k')));
      await farmer.login(farmer.me.identifier, 'wrong');
      const { calendar, ...before } = await contentsOf(server.database);
      await sql(preparation);

      await moveClock(365);
      expect(await startAndStop()).toContain('Check the clock');
      await moveClock(-365);
      expect(await startAndStop()).toBe('');
      expect(await contentsOf(server.database)).toMatchObject(before);
      expect(await answerOf(farmer.refresh(farmer.session.refreshToken))).toBe('200');
    });

    test('leaves no offer, order or notification in the future', async () => {
      await moveClock(365);
      await startAndStop();
      const [farmer, buyer] = [await server.farmer(), await server.wholesaler()];
      const misdated = await orderIn('completed', farmer, buyer);
      await moveClock(-365);
      await startAndStop();

      const later = await orderIn('pending', farmer, buyer);
      expect(await buyer.read('/offers?limit=1')).toMatchObject({ items: [{ id: later.offerId }] });
      expect(await buyer.all('/orders')).toMatchObject([{ id: later.id }, { id: misdated.id }]);
      expect((await farmer.inbox()).items[0]).toMatchObject({ orderId: later.id });
      for (const user of [farmer, buyer]) await ok(user.send('DELETE', '/me'));
    });

    test('leaves no wait behind for the wrong passwords that it dated', async () => {
      const { identifier } = (await server.farmer()).me;
      await moveClock(365);
      await server.anyone.login(identifier, 'wrong');
      await sql('update password_attempts set attempts = 20');
      await sql('update password_checks set times = array_fill(now(), array[100])');
      expect(await answerOf(server.anyone.login(identifier))).toBe('429 rate_limited');

      await moveClock(-365);
      expect(await answerOf(server.anyone.login(identifier))).toBe('200');
    });

    test('is believed after three days, since the server may really have been off', async () => {
      await server.testUser.offer();
      await server.anyone.login('nobody@example.com', 'wrong');
      const left = () =>
        sql(`select 'session' from sessions union select 'attempt' from password_attempts
          union select 'check' from password_checks union select 'offer' from offers where status = 'active'`);
      for (const [days, kinds] of [
        [365, 4],
        [1, 4],
        [2, 0],
      ] as const) {
        await moveClock(days);
        await startAndStop();
        expect(await left()).toHaveLength(kinds);
      }
    });

    test('is doubted again, after it was once believed and then set right', async () => {
      for (const days of [365, 3, -368]) {
        await moveClock(days);
        await startAndStop();
      }
      await moveClock(365);
      expect(await startAndStop()).toContain('Check the clock');
    });
  });
});
