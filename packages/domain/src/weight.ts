import { type Decimal, toHundredths } from './money';

export const WEIGHT_CLASSES = ['light', 'standard', 'heavy'] as const;
export type WeightClass = (typeof WEIGHT_CLASSES)[number];

/** Average bird weights, both ends included. An absent end is open. */
export interface WeightRange {
  readonly minKg?: Decimal;
  readonly maxKg?: Decimal;
}

export const WEIGHT_CLASS_RANGES = {
  light: { maxKg: '1.79' },
  standard: { minKg: '1.80', maxKg: '2.50' },
  heavy: { minKg: '2.51' },
} as const satisfies Record<WeightClass, WeightRange>;

export function weightClassOf(avgWeightKg: Decimal): WeightClass {
  const weight = toHundredths(avgWeightKg);
  if (weight <= toHundredths(WEIGHT_CLASS_RANGES.light.maxKg)) return 'light';
  return weight <= toHundredths(WEIGHT_CLASS_RANGES.standard.maxKg) ? 'standard' : 'heavy';
}

export function kilosOfBirds(birds: number, avgWeightKg: Decimal): number {
  return Math.round((birds * toHundredths(avgWeightKg)) / 100);
}

/** Any kilos at all are at least one bird. */
export function estimateBirds(kg: number, avgWeightKg: Decimal): number {
  return kg > 0 ? Math.max(1, Math.round((kg * 100) / toHundredths(avgWeightKg))) : 0;
}
