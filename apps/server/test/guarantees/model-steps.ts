// Random steps that make sense in any state of the market, which lets fast-check shrink a failing run.
import fc from 'fast-check';
import { dayFromNow } from '../support/traders';

const weighted = <Choice extends string>(weights: Record<Choice, number>) =>
  fc.constantFrom(
    ...Object.entries<number>(weights).flatMap(([choice, weight]) =>
      Array<Choice>(weight).fill(choice as Choice),
    ),
  );
const oneIn = (chances: number) => fc.nat(chances - 1).map((draw) => draw === 1);

const text = fc.constantFrom(null, 'Before dawn', 'دجاج بلدي');

const offerFields = {
  totalKg: fc.constantFrom(50, 101, 300, 3000, 100_000),
  pricePerKgMad: fc.constantFrom('14.50', '19.99', '8.35'),
  avgWeightKg: fc.constantFrom('2.20', '1.79'),
  scaleType: fc.constantFrom('farm_scale', 'buyer_scale'),
  region: fc.constantFrom('MA-09', 'MA-06'),
  availableFrom: fc.constantFrom(dayFromNow(-9), dayFromNow(1), dayFromNow(5)),
  note: text,
  label: text,
};

const step = fc.record({
  kind: weighted({
    post: 7,
    edit: 12,
    status: 4,
    correct: 8,
    order: 30,
    accept: 16,
    reject: 3,
    cancel: 3,
    complete: 9,
    weigh: 7,
    confirm: 2,
    wait: 3,
    resend: 6,
    profile: 5,
    read: 7,
    leave: 1,
  }),
  /** A dropped reply is never read, and the request is sent again. A double tap sends it twice at once. */
  delivery: weighted({ once: 6, dropped: 1, 'double tap': 1 }),
  /** Whether the step is taken by anyone on anything, or by whoever fits on what is still open. */
  isWild: oneIn(7),
  who: fc.nat(99),
  what: fc.nat(99),
  fields: fc.record(offerFields),
  edited: fc.subarray(Object.keys(offerFields) as (keyof typeof offerFields)[], { maxLength: 3 }),
  status: weighted({ active: 3, paused: 2, closed: 1 }),
  /** Of the kilos left. More than all of them must be refused. */
  share: fc.constantFrom(0.01, 0.2, 0.5, 0.6, 1, 1, 1.01),
  termsSeen: weighted({ none: 2, current: 3, first: 1 }),
  dateSeen: weighted({ none: 3, current: 6, near: 1 }),
  pickupAt: fc.constantFrom(null, null, ...[2, 6, 6, 6].map((days) => `${dayFromNow(days)}T02:00:00.000Z`)),
  /** Of the kilos ordered. Three times as many must be refused, but for the smallest orders. */
  load: fc.constantFrom(undefined, 0, 0.9, 1, 1.04, 2, 3),
  rejecting: weighted({ none: 1, all: 2, first: 1 }),
  sellsOut: fc.constantFrom(undefined, true, true, false),
  /** Whether a correction gives the kilos left in place of the total, and a profile only one of its fields. */
  isPartial: fc.boolean(),
  /** Often the same as before in all but one field, or in all. */
  profile: fc.record({
    displayName: fc.constantFrom('Ferme Atlas', 'دواجن سوس'),
    region: offerFields.region,
    phone: fc.constantFrom('+212611111111', '+212622222222', '+212633333333'),
  }),
  reads: weighted({ one: 3, order: 3, all: 1 }),
  /** Whose phones ask what has changed after the step. The others fall further behind. */
  askers: fc.array(fc.nat(99), { maxLength: 2 }),
  key: weighted({ fresh: 7, none: 2, reused: 1 }),
  /** When the phone asks what became of the key: before its request arrives, or after. */
  settles: weighted({ never: 15, before: 1, after: 4 }),
  text,
});

export type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

export const runs = fc.array(fc.noBias(step), { maxLength: 200, size: 'max' });
