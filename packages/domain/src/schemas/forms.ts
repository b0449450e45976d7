// The API's own fields, each behind a reader of what people really type.
import { z } from 'zod';
import { isAvailableDateAllowed, type PlainDate } from '../dates';
import { LIMITS } from '../limits';
import type { Decimal } from '../money';
import { correctionProblem, fitsStock, soldKg, type Stock } from '../stock';
import { readBirdWeight, readKilos, readPrice, type Reading } from '../typing/figures';
import type { WeightRange } from '../weight';
import { onboardingBody, type ProfileInput } from './accounts';
import { fail, problem, writtenText } from './fields';
import { isOrderedRange, type NewOffer, offerFields } from './offers';
import { type NewOrder, newOrderBody, rejectBody, type RejectInput } from './orders';

function typed<T>(read: (text: string) => Reading<T>): z.ZodType<T, string> {
  return z.string().transform((text, context) => {
    const reading = read(text);
    return 'value' in reading ? reading.value : fail(context, reading.problem);
  });
}

export const typedPrice = typed<string | number>(readPrice).pipe(offerFields.pricePerKgMad);
export const typedBirdWeight = typed<string | number>(readBirdWeight).pipe(offerFields.avgWeightKg);
export const typedKilos = typed(readKilos);
export const typedTotalKg = typedKilos.pipe(offerFields.totalKg);
export const typedRequestedKg = typedKilos.pipe(newOrderBody.shape.requestedKg);

/** A form holds text for every field, with '' for a choice not yet made. */
export type FormText<T> = { [Field in keyof T]-?: string };
export type FormSchema<T> = z.ZodType<T, FormText<T>>;

export function offerForm(
  today: PlainDate,
  edited?: Stock & Pick<NewOffer, 'availableFrom'>,
): FormSchema<NewOffer> {
  return z.object({
    avgWeightKg: typedBirdWeight,
    totalKg: typedTotalKg.refine((kg) => !edited || kg >= soldKg(edited), problem('below_sold')),
    pricePerKgMad: typedPrice,
    scaleType: z.string().pipe(offerFields.scaleType),
    region: z.string().pipe(offerFields.region),
    availableFrom: offerFields.availableFrom.refine(
      (date) => isAvailableDateAllowed(date, today, edited?.availableFrom),
      problem('date_range'),
    ),
    note: writtenText,
  });
}

export const priceForm: FormSchema<Pick<NewOffer, 'pricePerKgMad'>> = z.object({ pricePerKgMad: typedPrice });

export function remainingForm(stock: Stock): FormSchema<{ remainingKg: number }> {
  return z.object({
    remainingKg: typedKilos.transform((kg, context) => {
      const fault = correctionProblem(stock, kg);
      return fault ? fail(context, fault) : kg;
    }),
  });
}

export type OrderRequest = Pick<NewOrder, 'requestedKg' | 'message'>;

export function orderForm(stock: Pick<Stock, 'remainingKg'>): FormSchema<OrderRequest> {
  return z.object({
    requestedKg: typedKilos
      .refine((kg) => fitsStock(kg, stock), problem('over_remaining'))
      .pipe(newOrderBody.shape.requestedKg),
    message: writtenText,
  });
}

/** Past this a figure is grams or a slip, rather than a way of saying "any". */
const HEAVIEST_BOUND_KG = 100;

/** One end of a range. Blank, 0, and a figure beyond what any bird weighs on that side all leave it open. */
function weightBound(isBeyond: (kg: number) => boolean): z.ZodType<Decimal | undefined, string> {
  return z
    .string()
    .transform((text) => {
      const reading = readBirdWeight(text);
      const isOpen =
        'value' in reading
          ? Number(reading.value) === 0 || isBeyond(Number(reading.value))
          : reading.problem === 'required';
      return isOpen ? undefined : text;
    })
    .pipe(typedBirdWeight.optional());
}

export const weightRangeForm: FormSchema<WeightRange> = z
  .object({
    minKg: weightBound((kg) => kg < LIMITS.avgWeightKg.min),
    maxKg: weightBound((kg) => kg > LIMITS.avgWeightKg.max && kg <= HEAVIEST_BOUND_KG),
  })
  .refine(isOrderedRange, { ...problem('weight_order'), path: ['maxKg'] });

export const profileForm: FormSchema<ProfileInput> = onboardingBody.extend({
  role: z.string().pipe(onboardingBody.shape.role),
  region: z.string().pipe(onboardingBody.shape.region),
});

export const rejectForm: FormSchema<RejectInput> = z.object({
  reason: writtenText,
  reasonCode: z
    .string()
    .transform((code): unknown => code || null)
    .pipe(rejectBody.shape.reasonCode),
});
