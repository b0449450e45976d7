import fc from 'fast-check';

export interface Dice {
  below(limit: number): number;
  /** Undefined only for an empty list. */
  pick<Choice>(choices: readonly Choice[]): Choice;
  /** A name, as often as its weight says. */
  weighted<Name extends string>(weights: Record<Name, number>): Name;
}

const ROLLS_AT_A_TIME = 1000;

export function seededDice(seed: number): Dice {
  const rolls: number[] = [];
  let batch = 0;

  function below(limit: number) {
    const options = { seed: seed * ROLLS_AT_A_TIME + batch, numRuns: ROLLS_AT_A_TIME, unbiased: true };
    if (rolls.length === 0) {
      rolls.push(...fc.sample(fc.nat(), options));
      batch += 1;
    }
    return rolls.pop()! % limit;
  }
  const pick: Dice['pick'] = (choices) => choices[below(choices.length)];
  return {
    below,
    pick,
    weighted: (weights) =>
      pick(Object.entries<number>(weights).flatMap(([name, weight]) => Array(weight).fill(name))),
  };
}
