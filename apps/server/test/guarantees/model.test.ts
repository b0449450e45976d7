import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { auditDatabase } from '../../src/audit/audit-database';
import { DATABASES } from '../support/both-databases';
import { startStandIn } from '../support/stand-in';
import { ModelRun } from './model-run';
import { runs } from './model-steps';

const STEPS = Number(process.env.MODEL_STEPS ?? 1000);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const COMPARE_EVERY = 50;
const RUNS_PER_SEED = 3;

const OUTCOMES = `done unauthenticated forbidden not_found idempotency_key_reused
  offer_not_active offer_changed already_pending not_enough_quantity invalid_transition
  offer_closed offer_has_pending_orders total_below_sold invalid_input stock_changed request_abandoned`.split(
  /\s+/,
);

const TOLD = [
  'order_created',
  'order_accepted',
  'order_rejected',
  'order_cancelled',
  'party_left',
  'order_weighed',
  'order_date_moved',
  'offer_paused',
];
const REJECTED = ['sold_out', 'offer_closed', 'price_moved', 'terms_changed'];

const met = new Set<string>();
afterAll(() => {
  const told = TOLD.map((type) => `told ${type}`);
  const rejected = REJECTED.map((code) => `rejected as ${code}`);
  expect(met).toEqual(new Set([...OUTCOMES, ...told, ...rejected, 'sold past the total', 'not collected']));
});

it.for(DATABASES)(
  `agrees with the model for ${STEPS} steps on $name`,
  { timeout: Math.max(120_000, STEPS * 100) },
  async ({ open }, { onTestFinished }) => {
    const server = await startStandIn({ database: await open() });
    onTestFinished(server.close);
    let taken = 0;

    const agrees = fc.asyncProperty(runs, async (steps) => {
      await server.database.pool.query('truncate users, order_events, notifications cascade');
      const run = new ModelRun(server, met);
      for (const role of ['farmer', 'farmer', 'wholesaler', 'wholesaler', 'wholesaler'] as const)
        await run.join(role);
      for (const [index, step] of steps.entries()) {
        if (await run.take(step)) taken += 1;
        if (index % COMPARE_EVERY === COMPARE_EVERY - 1) await run.compareAll();
      }
      await run.compareAll();
      expect(await auditDatabase(server.database)).toEqual([]);
    });

    for (let seed = SEED; taken < STEPS; seed += 1) await fc.assert(agrees, { seed, numRuns: RUNS_PER_SEED });
  },
);
