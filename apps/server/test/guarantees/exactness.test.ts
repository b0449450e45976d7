import { type Offer, orderForm, orderTotal, type Page, typedPrice } from '@poultry-market/domain';
import { expect, it } from 'vitest';
import { onBothDatabases } from '../support/both-databases';
import type { Trader } from '../support/traders';

onBothDatabases((server) => {
  it('makes 99,999 kg at 19.99 come to 1,998,980.01 in the form, the API and the database', async () => {
    const [farmer, buyer] = [await server.farmer(), await server.wholesaler()];
    const offer = await farmer.offer({ totalKg: 100_000, pricePerKgMad: typedPrice.parse('19,99') });
    const { requestedKg } = orderForm(offer, Date.now).parse({
      requestedKg: '99 999',
      message: '',
      pickupAt: '',
    });
    const order = await buyer.order(offer, requestedKg);
    const stored = await server.database.pool.query('select total_mad::text from orders where id = $1', [
      order.id,
    ]);

    expect(orderTotal(requestedKg, offer.pricePerKgMad)).toBe('1998980.01');
    expect(order.totalMad).toBe('1998980.01');
    expect((await farmer.inbox()).items).toMatchObject([{ totalMad: '1998980.01' }]);
    expect(stored.rows).toEqual([{ total_mad: '1998980.01' }]);
  });

  it('pages once through each of 45 rows with one timestamp while others are added', async () => {
    const [farmer, buyer] = [await server.farmer(), await server.wholesaler()];
    const trade = async () => buyer.order(await farmer.offer({ region: 'MA-12' }), 10);
    await Promise.all(Array.from({ length: 45 }, trade));
    // The microseconds matter: a cursor that kept only milliseconds would skip every row after the first page.
    const tie = (table: string, owner: string) =>
      server.database.pool.query<{ id: string }>(
        `update ${table} set created_at = '2026-01-01 10:00:00.123456Z' where ${owner} = $1 returning id`,
        [farmer.id],
      );
    const offers = await tie('offers', 'farmer_id');
    const orders = await tie('orders', 'farmer_id');
    const inbox = await tie('notifications', 'user_id');

    const lists: [Trader, string, typeof offers][] = [
      [buyer, '/offers?region=MA-12&limit=20', offers],
      [buyer, '/offers?region=MA-12&sort=price&limit=20', offers],
      [buyer, '/offers?region=MA-12&minKg=2&scale=public_weighbridge&limit=7', offers],
      [farmer, '/me/offers?limit=20', offers],
      [farmer, '/orders?limit=20', orders],
      [buyer, '/orders?status=pending,accepted&limit=15', orders],
      [farmer, '/notifications?limit=20', inbox],
    ];
    for (const [reader, path, tied] of lists) {
      const present = await reader.all<Offer>(path.replace(/.limit=\d+/, ''));
      const seen: string[] = [];
      for (let cursor: string | null = ''; cursor !== null;) {
        const page: Page<Offer> = await reader.read(cursor ? `${path}&cursor=${cursor}` : path);
        seen.push(...page.items.map(({ id }) => id));
        cursor = page.nextCursor;
        await trade();
      }
      expect(seen, path).toEqual(present.map(({ id }) => id));
      expect(seen.slice(-45).sort(), path).toEqual(tied.rows.map(({ id }) => id).sort());
    }
  });
});
