import { seededDice } from '../support/random-trading/dice';
import { Run, WORTH_MEETING } from '../support/random-trading/run';

const STEPS_A_RUN = 350;
const RUNS = Number(process.env.PHONE_RUNS ?? 1);
const FIRST_SEED = Number(process.env.PHONE_SEED ?? 1);
const SEEDS = Array.from({ length: RUNS }, (_, run) => FIRST_SEED + run);

const met = new Set<string>();
afterAll(() => expect(WORTH_MEETING.filter((each) => !met.has(each))).toEqual([]));

describe.each([
  ['farmer', 'MA-11'],
  ['wholesaler', 'MA-12'],
] as const)("a %s's phone", (role, region) => {
  it.each(SEEDS)('shows what the server has after each catch-up, with seed %i', async (seed) => {
    const run = new Run(seededDice(seed), role, region);
    await run.start();
    try {
      for (let step = 0; step < STEPS_A_RUN; step++) await run.step();
      await run.step('compare');
    } catch (error) {
      console.error(`The last steps:\n${run.log.slice(-80).join('\n')}`);
      throw error;
    } finally {
      await run.end();
      run.met.forEach((each) => met.add(each));
    }
  });
});
