import { Socket } from 'node:net';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createTestDatabase } from '../../test/support/postgres';
import { openPostgres } from './postgres';

it("probes an idle connection after 10 seconds, not the system's two hours", async () => {
  const url = await createTestDatabase();
  const setKeepAlive = vi.spyOn(Socket.prototype, 'setKeepAlive');
  onTestFinished(() => setKeepAlive.mockRestore());
  await (await openPostgres(url)).close();
  expect(setKeepAlive).toHaveBeenCalledWith(true, 10_000);
});
