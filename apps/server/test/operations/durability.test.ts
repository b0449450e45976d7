import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Order } from '@poultry-market/domain';
import { expect, it, onTestFinished } from 'vitest';

import { runCommand, startServer, tempDir } from '../support/server-process';
import { ok, overHttp, signUp, type Trader } from '../support/traders';

const ROUNDS = Number(process.env.KILL_ROUNDS ?? 3);
const WRITERS = 4;

/** What the server has acknowledged, by id: the status that it answered with. */
type Acknowledged = Map<string, string>;

async function tradeUntilCut(farmer: Trader, buyer: Trader, acknowledged: Acknowledged) {
  try {
    for (;;) {
      const offer = await farmer.offer();
      acknowledged.set(offer.id, offer.status);
      const order = await buyer.order(offer, 100);
      acknowledged.set(order.id, order.status);
      acknowledged.set(order.id, (await ok(farmer.act(order, 'accept'))).status);
    }
  } catch (error) {
    // How fetch reports a cut connection. A refusal is another kind of error, and fails the test.
    if (!(error instanceof TypeError)) throw error;
  }
}

it(
  `loses no acknowledged write to ${ROUNDS} SIGKILLs in mid-write`,
  { timeout: 60_000 * (ROUNDS + 1) },
  async () => {
    const env = { DATA_DIR: tempDir(), ACCESS_TOKEN_SECONDS: '86400' };
    let server = await startServer(env);
    onTestFinished(async () => void (await server.kill()));
    const farmer = await signUp(overHttp(server.url), 'farmer');
    const buyer = await signUp(overHttp(server.url), 'wholesaler');
    const acknowledged: Acknowledged = new Map();

    for (let round = 0; round < ROUNDS; round++) {
      const [before, transport] = [acknowledged.size, overHttp(server.url)];
      const writers = Array.from({ length: WRITERS }, () =>
        tradeUntilCut(farmer.on(transport), buyer.on(transport), acknowledged),
      );
      await expect
        .poll(() => acknowledged.size, { timeout: 50_000, interval: 5 })
        .toBeGreaterThan(before + 20);
      await sleep((round * 37) % 200);
      await server.kill();
      await Promise.all(writers);

      server = await startServer(env);
      const reader = farmer.on(overHttp(server.url));
      const rows = [...(await reader.all<Order>('/me/offers')), ...(await reader.all<Order>('/orders'))];
      const stored = new Map<string, string>(rows.map((row) => [row.id, row.status]));
      // An acceptance may have been committed without its reply arriving.
      const lost = [...acknowledged].filter(
        ([id, status]) => ![status, 'accepted'].includes(stored.get(id) ?? ''),
      );
      expect(lost).toEqual([]);
    }

    await server.kill();
    expect(await runCommand(['check'], env)).toMatchObject({ code: 0 });
    const accepted = [...acknowledged.values()].filter((status) => status === 'accepted');
    console.info(`${acknowledged.size + accepted.length} acknowledged writes survived`);
  },
);

it('stops, and acknowledges nothing, when the disk cannot sync', async () => {
  const [breaker, broken] = [path.join(tempDir(), 'breaker.cjs'), path.join(tempDir(), 'broken')];
  writeFileSync(
    breaker,
    `const fs = require('node:fs'), { fsyncSync } = fs;
    fs.fsyncSync = (fd) => {
      if (fs.existsSync(process.env.BROKEN)) throw Object.assign(new Error(), { code: 'EIO' });
      fsyncSync(fd);
    };`,
  );
  const server = await startServer({ NODE_OPTIONS: `--require "${breaker}"`, BROKEN: broken });
  onTestFinished(async () => void (await server.kill()));
  const farmer = await signUp(overHttp(server.url), 'farmer');

  writeFileSync(broken, '');
  await expect(farmer.tryOffer()).rejects.toThrow(TypeError);
  expect(await server.ended).toMatchObject({ code: 1, stderr: expect.stringMatching(/could not fsync/) });
});
