import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { batched } from './batched';

test('items that come together share a run, and a late one waits for a run of its own', async () => {
  let late: Promise<string> | undefined;
  const join = batched<string, string>(nextTurn, async (items) => {
    late ??= join('c');
    await nextTurn();
    return items.join('');
  });
  expect(await Promise.all([join('a'), join('b')])).toEqual(['ab', 'ab']);
  expect(await late).toBe('c');
});

test('a failed run fails its own callers only', async () => {
  const check = batched<number, number>(nextTurn, async ([item = 0]) => {
    if (item < 0) throw new Error('negative');
    return item;
  });
  await expect(check(-1)).rejects.toThrow('negative');
  expect(await check(1)).toBe(1);
});
