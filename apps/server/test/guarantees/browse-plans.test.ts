import { OFFER_SORTS } from '@poultry-market/domain';
import type { QueryArrayConfig } from 'pg';
import { beforeAll, expect, test } from 'vitest';
import { createStore } from '../../src/db/store';
import { BROWSE_FILTERS, browseOffers } from '../../src/modules/offers/browse-queries';
import { onBothDatabases } from '../support/both-databases';

const INDEX_OF = { newest: 'offers_newest', price: 'offers_cheapest' };
const PLANS = OFFER_SORTS.flatMap((sort) =>
  [true, false].flatMap((isOneRegion) =>
    [[], ...BROWSE_FILTERS.map((filter) => [filter]), BROWSE_FILTERS].map((filters) => ({
      sort,
      isOneRegion,
      filters,
      size: 21,
    })),
  ),
);

onBothDatabases((server) => {
  beforeAll(() =>
    server.database.pool.query(`
      insert into offers (farmer_id, avg_weight_kg, total_kg, remaining_kg, scale_type, price_per_kg_mad, region,
        available_from, status)
      select '${server.testUser.id}', 1 + n % 20 / 10.0, 100 + n, 100 + n, 'farm_scale', 12 + n % 7,
        (enum_range(null::region))[1 + n % 12], current_date + n % 9, case when n % 5 = 0 then 'active' else 'closed' end
      from generate_series(1, 20000) n;
      analyze`),
  );

  async function explain(plan: (typeof PLANS)[number]) {
    const { text, values = [] } = await new Promise<QueryArrayConfig>((caught) => {
      const anyValues = new Proxy({} as never, { has: () => true });
      void browseOffers(plan)({ run: (query) => new Promise(() => caught(query)) }, anyValues);
    });
    const steps = [
      `prepare browse as ${text}`,
      `explain execute browse(${values.map(() => 'null')})`,
      'deallocate browse',
    ];
    const [, explained] = await createStore(server.database.pool).transaction((tx) =>
      tx.commitWith(steps.map((step) => tx.run({ text: step, rowMode: 'array' }))),
    );
    return explained!.rows.join('\n');
  }

  test.each(PLANS)(
    'Browse by $sort with $filters, one region $isOneRegion, reads its index in order',
    async (plan) => {
      const explained = await explain(plan);
      expect(explained).toMatch(
        new RegExp(`Scan Backward using ${INDEX_OF[plan.sort]} .*\\n *Index Cond: .*region`),
      );
      expect(explained).not.toMatch(plan.isOneRegion ? /Seq Scan|Sort/ : /Seq Scan/);
    },
  );
});
