import type { Socket } from 'node:net';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { DATABASES } from '../../test/support/both-databases';
import { createTestDatabase } from '../../test/support/postgres';
import type { Database } from './database';
import { openPostgres } from './postgres';
import { createStore, type Runner, type Store, type Transaction } from './store';

const write = (on: Runner, mark: number) =>
  on.run({ name: 'write', text: 'insert into marks values ($1)', values: [mark], rowMode: 'array' });

describe.each(DATABASES)('a transaction on $name', ({ open }) => {
  let database: Database;
  let store: Store;
  const marks = async () =>
    (await store.run({ text: 'table marks order by 1', rowMode: 'array' })).rows.flat();

  beforeAll(async () => {
    database = await open();
    store = createStore(database.pool);
    await database.pool.query('create table marks (mark int primary key)');
  });
  beforeEach(() => database.pool.query('truncate marks'));
  afterAll(() => database.close());

  it('commits the writes that are started together', async () => {
    await store.transaction((tx) => tx.commitWith([write(tx, 1), Promise.all([write(tx, 2), write(tx, 3)])]));
    expect(await marks()).toEqual([1, 2, 3]);
  });

  it('fails and stores nothing when it returns without commitWith', async () => {
    await expect(store.transaction((tx) => write(tx, 1))).rejects.toThrow('without commitWith');
    expect(await marks()).toEqual([]);
  });

  it.each([
    ['lets the refusal through', (late: Promise<unknown>) => late],
    ['swallows the refusal', (late: Promise<unknown>) => late.catch(() => null)],
  ])('refuses a write that awaited another inside commitWith, and fails if it %s', async (_, handle) => {
    const twoWrites = (tx: Transaction) => handle(write(tx, 1).then(() => write(tx, 2)));
    const done = store.transaction((tx) => tx.commitWith([twoWrites(tx)]));
    await expect(done).rejects.toThrow('after commitWith');
    expect(await marks()).not.toContain(2);
  });

  it.each([
    ['throws', () => Promise.reject(new Error('A bad value')), 'A bad value'],
    [
      'yields and then writes',
      (tx: Transaction) => Promise.resolve().then(() => write(tx, 2)),
      'after commitWith',
    ],
  ])('stores nothing when a part of commitWith %s before any reply', async (_, part, message) => {
    await expect(store.transaction((tx) => tx.commitWith([write(tx, 1), part(tx)]))).rejects.toThrow(message);
    expect(await marks()).toEqual([]);
  });

  it('fails when a swallowed SQL error has turned COMMIT into a rollback', async () => {
    const done = store.transaction((tx) => tx.commitWith([write(tx, 1), write(tx, 1).catch(() => null)]));
    await expect(done).rejects.toThrow(/rolled back|duplicate key/);
    expect(await marks()).toEqual([]);
  });

  it('answers alike before and after its statements are prepared', async () => {
    const text = `select $1::int, null, true, '["د"]'::json from generate_series(1, $1)`;
    const read = (tx: Transaction, count: number) =>
      tx.run({ name: 'read', text, values: [count], rowMode: 'array' });
    for (const mark of [1, 2]) {
      expect(
        await store.transaction((tx) => tx.commitWith([read(tx, 2), write(tx, mark), read(tx, 0)])),
      ).toMatchObject([
        { command: 'SELECT', rowCount: 2, rows: Array(2).fill([2, null, true, ['د']]) },
        { command: 'INSERT', rowCount: 1, rows: [] },
        { command: 'SELECT', rowCount: 0, rows: [] },
      ]);
    }
  });

  it('leaves no transaction open when it throws at once', async () => {
    const refuse = () => {
      throw new Error('Refused');
    };
    await expect(store.transaction(refuse)).rejects.toThrow('Refused');
    await write(store, 1);
    await expect(store.transaction(async () => refuse())).rejects.toThrow('Refused');
    expect(await marks()).toEqual([1]);
  });

  it('rolls back when it throws just after starting a statement that fails', async () => {
    for (const mark of [1, 2]) {
      const done = store.transaction(async (tx) => {
        await write(tx, mark);
        write(tx, mark).catch(() => null);
        throw new Error('Refused');
      });
      await expect(done).rejects.toThrow('Refused');
      expect(await marks()).toEqual([]);
    }
  });

  it('refuses a statement once it has rolled back, when its connection serves others', async () => {
    let kept: Transaction | undefined;
    const done = store.transaction(async (tx) => {
      kept = tx;
      throw new Error('Refused');
    });
    await expect(done).rejects.toThrow('Refused');
    await expect(write(kept!, 1)).rejects.toThrow('after commitWith');
    expect(await marks()).toEqual([]);
  });
});

it('keeps a connection whose statements were answered within a query_timeout', async () => {
  const database = await openPostgres(`${await createTestDatabase()}?query_timeout=30000`);
  onTestFinished(() => database.close());
  const query = { name: 'backend', text: 'select pg_backend_pid()', rowMode: 'array' } as const;
  const backend = async () => {
    const { rows } = await createStore(database.pool).run(query);
    // By then its connection is back in the pool.
    await new Promise(setImmediate);
    return rows;
  };
  const first = await backend();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldClearNativeTimers: true });
  onTestFinished(() => void vi.useRealTimers());
  await backend();
  await vi.advanceTimersByTimeAsync(31_000);
  expect(await backend()).toEqual(first);
});

it('sends COMMIT in the same write as the last statements', async () => {
  const database = await openPostgres(await createTestDatabase());
  onTestFinished(() => database.close());
  const store = createStore(database.pool);
  await store.run({ text: 'create table marks (mark int)', rowMode: 'array' });
  const client = await database.pool.connect();
  const writes = vi.spyOn(client.connection.stream as Required<Socket>, '_writev');
  client.release();

  await store.transaction(async (tx) => {
    await tx.run({ text: 'lock marks', rowMode: 'array' });
    await tx.commitWith([write(tx, 1), write(tx, 2)]);
  });
  // By now Node has replaced each entry with its buffer.
  const sent = writes.mock.calls.map(([buffers]) => buffers.join(''));
  expect(sent.map((text) => [...new Set(text.match(/begin|lock|insert|commit/g))])).toEqual([
    ['begin', 'lock'],
    ['insert', 'commit'],
  ]);
});
