import type { Groups, Offer } from '@poultry-market/domain';
import { beforeAll, expect, test } from 'vitest';
import { onBothDatabases } from '../support/both-databases';
import { dayFromNow, ok, type Trader } from '../support/traders';

/** For each farmer: region, price, kilos, and days until the birds are ready. */
const MARKET = [
  [
    ['MA-06', '5.00', 100, 0],
    ['MA-06', '5.00', 200, 1],
    ['MA-06', '5.00', 5000, 5],
    ['MA-06', '5.00', 400, 2],
  ],
  [
    ['MA-06', '14.50', 3000, 1],
    ['MA-06', '14.55', 2000, 3],
    ['MA-04', '16.00', 8000, -2],
  ],
  [['MA-06', '15.00', 2500, 0]],
  [['MA-04', '17.01', 1999, 1]],
  [['MA-12', '20.00', 900, 9]],
] as const;

onBothDatabases((server) => {
  let buyer: Trader;

  beforeAll(async () => {
    buyer = await server.wholesaler();
    for (const offers of MARKET) {
      const farmer = await server.farmer();
      for (const [region, pricePerKgMad, totalKg, days] of offers) {
        const offer = await farmer.offer({ region, pricePerKgMad, totalKg, availableFrom: dayFromNow(days) });
        if (totalKg === 2500) await ok(farmer.act(await buyer.order(offer, 600), 'accept'));
      }
      await ok(farmer.edit(await farmer.offer({ region: 'MA-06', pricePerKgMad: 99 }), { status: 'paused' }));
    }
  });

  test.each([
    ['region=MA-04,MA-12,MA-04', [900, 1999, 8000]],
    ['region=MA-04,MA-06&minStockKg=1999&sort=price', [5000, 3000, 2000, 8000, 1999]],
    ['minStockKg=2000', [8000, 2000, 3000, 5000]],
    ['minStockKg=0&region=MA-12', [900]],
    [`availableBy=${dayFromNow(0)}`, [1900, 8000, 100]],
    [`availableBy=${dayFromNow(1)}&minStockKg=1900&region=MA-06,MA-01`, [1900, 3000]],
    ['minStockKg=999999999', []],
    ['availableBy=0001-01-01', []],
    ['region=MA-01,MA-02', []],
  ])('Browse, case %#, gives those kilos in order, page by page', async (query, kilos) => {
    expect((await buyer.all<Offer>(`/offers?${query}`, 2)).map(({ remainingKg }) => remainingKg)).toEqual(
      kilos,
    );
  });

  test('the typical price gives each farmer one voice, over active offers, in whole centimes', async () => {
    expect((await buyer.read<Groups>('/offers/groups')).typicalPrices).toEqual([
      { region: 'MA-04', priceMad: '16.51', farmers: 2 },
      { region: 'MA-06', priceMad: '14.53', farmers: 3 },
      { region: 'MA-12', priceMad: '20.00', farmers: 1 },
      { region: null, priceMad: '15.00', farmers: 5 },
    ]);
  });
});
