import fc from 'fast-check';
import { queryKeys } from '@/lib/query-keys';
import { launch, launchSignedIn } from '../support/launch';
import { newTrader } from '../support/market';
import { reportNetwork } from '../support/phone';
import { until } from '../support/time';

const KEY = queryKeys.orderList({});
const PAGE_SIZE = 5;

/** Numbered rows, highest first, paged by a cursor as the server's lists are. */
async function scrolledList(app: ReturnType<typeof launch>, pages: number, total = 1000) {
  const source = { rows: new Set(Array.from({ length: total }, (_, n) => n + 1)), requests: 0 };
  const newestFirst = () => [...source.rows].sort((a, b) => b - a);
  const list = app.showPages(KEY, async (cursor) => {
    source.requests += 1;
    const rest = newestFirst().filter((row) => row < Number(cursor ?? Infinity));
    const items = rest.slice(0, PAGE_SIZE).map((row) => ({ id: `${row}` }));
    return { items, nextCursor: rest.length > PAGE_SIZE ? items.at(-1)!.id : null };
  });
  await app.client.getQueryCache().find({ queryKey: KEY })!.promise;
  for (let page = 1; page < pages; page++) await list.loadMore();
  source.requests = 0;
  return { ...list, source, newestFirst, shown: () => list.rows()!.map(({ id }) => Number(id)) };
}

it('refreshes a list 100 pages deep with three requests, and keeps the rows around the reader', async () => {
  const app = launch();
  const { source, shown, newestFirst } = await scrolledList(app, 100);
  source.rows.add(1001).delete(503);

  await app.refreshQueries(app.client, [queryKeys.orders]);
  expect(source.requests).toBe(3);
  expect(shown()).toEqual(newestFirst().slice(0, 501));
});

it('also refreshes the page of the row that was opened last', async () => {
  const app = launch();
  const { source, shown } = await scrolledList(app, 100);
  app.client.setQueryData(queryKeys.order('750'), { id: '750' });
  source.rows.delete(750);

  await app.refreshQueries(app.client, [queryKeys.orders]);
  expect(source.requests).toBe(4);
  expect(shown()).not.toContain(750);
});

it('is as sparing when the refetch comes from reconnecting', async () => {
  const app = launch();
  const { source, shown } = await scrolledList(app, 100);
  source.rows.add(1001);
  reportNetwork(false);
  reportNetwork(true);
  await until(() => expect(shown()[0]).toBe(1001));
  expect(source.requests).toBe(3);
});

it('starts again from one page when pulled to refresh, but gives up nothing offline', async () => {
  const app = launch();
  const { source, shown } = await scrolledList(app, 10);
  await app.refreshFromTop(app.client, [KEY]);
  expect([source.requests, shown().length]).toEqual([1, PAGE_SIZE]);

  const offline = launch();
  const deep = await scrolledList(offline, 10);
  reportNetwork(false);
  await offline.refreshFromTop(offline.client, [KEY]);
  expect(deep.shown()).toHaveLength(10 * PAGE_SIZE);
});

it('stores three pages, and holds no more in memory once the list is left', async () => {
  const app = await launchSignedIn(await newTrader('farmer'));
  const { leave } = await scrolledList(app, 10);
  leave();
  expect(app.client.getQueryData(KEY)).toHaveProperty('pages.length', 3);
  expect(launch().client.getQueryData(KEY)).toHaveProperty('pages.length', 3);
});

it('never repeats, reorders or skips a row, whatever comes and goes between refreshes', async () => {
  const app = launch();
  const change = fc.record({
    added: fc.nat(8),
    removed: fc.array(fc.integer({ min: 1, max: 60 }), { maxLength: 12 }),
    opened: fc.integer({ min: 1, max: 60 }),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 12 }),
      fc.array(change, { maxLength: 4 }),
      async (pages, changes) => {
        app.client.clear();
        const list = await scrolledList(app, pages, 60);
        let highest = 60;
        for (const { added, removed, opened } of changes) {
          for (let n = 0; n < added; n++) list.source.rows.add(++highest);
          removed.forEach((row) => list.source.rows.delete(row));
          app.client.setQueryData(queryKeys.order(`${opened}`), {});
          await app.refreshQueries(app.client, [queryKeys.orders]);
        }
        while (list.result().hasNextPage) await list.loadMore();

        const shown = list.shown();
        list.leave();
        expect(shown).toEqual([...new Set(shown)].sort((a, b) => b - a));
        expect(shown.filter((row) => list.source.rows.has(row))).toEqual(list.newestFirst());
      },
    ),
    { seed: 20, numRuns: 150 },
  );
});
