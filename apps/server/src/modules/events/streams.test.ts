import type { ServerResponse } from 'node:http';
import { PassThrough } from 'node:stream';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createStreams } from './streams';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function openOne(lifetimeMs: number, isSessionLive = async () => true) {
  const streams = createStreams(isSessionLive);
  const response: PassThrough = Object.assign(new PassThrough({ encoding: 'utf8' }), {
    setTimeout: () => response,
  });
  const caller = { userId: 'user', sessionId: 'session', role: null, expiresAt: Date.now() + lifetimeMs };
  streams.open(caller, response as unknown as ServerResponse);
  return { streams, response };
}

test('a stream beats every 25 s and ends when its token does', async () => {
  const { response } = openOne(60_000);
  await vi.advanceTimersByTimeAsync(59_999);
  expect([response.read(), response.writableEnded]).toEqual([': open\n\n: beat\n\n: beat\n\n', false]);
  await vi.advanceTimersByTimeAsync(1);
  expect([response.writableEnded, vi.getTimerCount()]).toEqual([true, 0]);
});

test('a reader that takes nothing is dropped before it fills the memory', () => {
  const { streams, response } = openOne(60_000);
  for (let count = 0; count < 20_000; count++) streams.hear(`order ${count} user another`);
  expect(response.writableEnded).toBe(true);
  expect(response.writableLength).toBeLessThan(300 * 1024);
});

test('after a gap, the reader is told, and a session that ended unheard loses its stream', async () => {
  let isLive = true;
  const { streams, response } = openOne(60_000, async () => isLive);
  streams.resync();
  await vi.advanceTimersByTimeAsync(0);
  expect([response.read(), response.writableEnded]).toEqual([': open\n\nevent: resync\ndata: {}\n\n', false]);
  isLive = false;
  streams.resync();
  await vi.advanceTimersByTimeAsync(0);
  expect(response.writableEnded).toBe(true);
});
