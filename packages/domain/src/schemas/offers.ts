import { z } from 'zod';
import { LIMITS } from '../limits';
import { toHundredths } from '../money';
import { REGION_CODES } from '../regions';
import { OFFER_SORTS, OFFER_STATUSES, SCALE_TYPES } from '../vocabulary';
import type { WeightRange } from '../weight';
import {
  commaList,
  decimalField,
  freeText,
  kilosField,
  labelText,
  lengthBounds,
  pageQuery,
  problem,
  regionField,
  sellsOutField,
} from './fields';

export const offerFields = {
  avgWeightKg: decimalField(LIMITS.avgWeightKg, 'kg per bird', 'weight_range', 'weight_decimals'),
  totalKg: kilosField(LIMITS.totalKg, 'total_range'),
  scaleType: z.enum(SCALE_TYPES, problem('scale_invalid')),
  pricePerKgMad: decimalField(LIMITS.pricePerKgMad, 'dirhams per kg', 'price_range', 'price_decimals'),
  region: regionField,
  availableFrom: z.iso.date(problem('date_invalid')),
  note: freeText,
  label: labelText.meta(lengthBounds(LIMITS.label)).nullable().describe('Blank means none'),
};

export const newOfferBody = z.strictObject({
  ...offerFields,
  note: freeText.default(null),
  label: offerFields.label.default(null),
});
export const offerPatchBody = z
  .strictObject({
    ...offerFields,
    remainingKg: z
      .number(problem('kg_whole'))
      .min(0, problem('correction_too_low'))
      .max(LIMITS.totalKg.max, problem('correction_too_high'))
      .int(),
    status: z.enum(OFFER_STATUSES),
    sellsOut: sellsOutField,
    rejectPending: z.literal(true).describe('Rejects the pending orders if they lock this edit'),
    rejectOnly: z
      .array(z.string())
      .describe('With rejectPending: refuses the edit if an order with another id is pending'),
  })
  .partial()
  .refine((patch) => patch.totalKg === undefined || patch.remainingKg === undefined, {
    error: 'Send remainingKg or totalKg, not both',
    path: ['remainingKg'],
  });

export function isOrderedRange({ minKg, maxKg }: WeightRange): boolean {
  return minKg === undefined || maxKg === undefined || toHundredths(minKg) <= toHundredths(maxKg);
}

/** A filter may reach past what any offer weighs: "from 0" is a fair thing to ask. */
const weightBound = decimalField(
  { min: 0, max: 99.99 },
  'kg per bird',
  'weight_range',
  'weight_decimals',
).optional();

export const browseQuery = pageQuery
  .extend({
    region: commaList(REGION_CODES).optional(),
    minStockKg: z
      .string()
      .regex(/^\d{1,9}$/)
      .transform(Number)
      .optional(),
    // The calendar has no year 0.
    availableBy: offerFields.availableFrom
      .refine((date) => date >= '0001', problem('date_invalid'))
      .optional(),
    minKg: weightBound,
    maxKg: weightBound,
    scale: offerFields.scaleType.optional(),
    sort: z.enum(OFFER_SORTS).default('newest'),
  })
  .refine(isOrderedRange, { ...problem('weight_order'), path: ['maxKg'] });

export const myOffersQuery = pageQuery.extend({ status: z.enum(OFFER_STATUSES).optional() });

export type NewOffer = z.output<typeof newOfferBody>;
export type OfferPatch = z.output<typeof offerPatchBody>;
export type BrowseQuery = z.output<typeof browseQuery>;
export type BrowseFilters = Omit<BrowseQuery, 'cursor' | 'limit'>;
export type MyOffersQuery = z.output<typeof myOffersQuery>;
