// The API's own fields, each behind a reader of what people really type.
import { z } from 'zod';
import { isAvailableDateAllowed, pickupProblem, type PlainDate } from '../dates';
import { LIMITS } from '../limits';
import { mostLoadedKg } from '../load';
import type { Decimal } from '../money';
import { correctionProblem, fitsStock, soldKg, type Stock } from '../stock';
import { readBirds, readBirdWeight, readKilos, readPrice, type Reading } from '../typing/figures';
import { normaliseTyping } from '../typing/normalise';
import { kilosOfBirds, type WeightRange } from '../weight';
import { onboardingBody, type ProfileInput } from './accounts';
import { fail, labelText, problem, writtenText } from './fields';
import { type BrowseFilters, isOrderedRange, type NewOffer, offerFields } from './offers';
import {
  type CompleteInput,
  type NewOrder,
  newOrderBody,
  pickupField,
  rejectBody,
  type RejectInput,
} from './orders';
import { type NewReport, reportBody } from './reports';
import type { Offer } from './shapes';

function valueOf<T>(reading: Reading<T>, context: z.RefinementCtx): T {
  return 'value' in reading ? reading.value : fail(context, reading.problem);
}

function typed<T>(read: (text: string) => Reading<T>): z.ZodType<T, string> {
  return z.string().transform((text, context) => valueOf(read(text), context));
}

function optional<T>(field: z.ZodType<T, string>): z.ZodType<T | undefined, string> {
  return z
    .string()
    .transform((text) => (normaliseTyping(text) === '' ? undefined : text))
    .pipe(field.optional());
}

export const typedPrice = typed<string | number>(readPrice).pipe(offerFields.pricePerKgMad);
export const typedBirdWeight = typed<string | number>(readBirdWeight).pipe(offerFields.avgWeightKg);
export const typedKilos = typed(readKilos);
export const typedRequestedKg = typedKilos.pipe(newOrderBody.shape.requestedKg);

/** A form holds text for every field, with '' for a choice not yet made. */
export type FormText<T> = { [Field in keyof T]-?: string };
export type FormSchema<T> = z.ZodType<T, FormText<T>>;

export type OfferFormText = FormText<NewOffer> & { unit: string };
type TypedQuantity = Pick<OfferFormText, 'totalKg' | 'unit' | 'avgWeightKg'>;

/** The quantity in kilos, in whichever unit it was typed. Birds count for nothing until their weight is readable. */
export function readQuantity({ totalKg, unit, avgWeightKg }: TypedQuantity): Reading<number> {
  if (unit !== 'birds') return readKilos(totalKg);
  const birds = readBirds(totalKg);
  const weight = typedBirdWeight.safeParse(avgWeightKg).data;
  if (!('value' in birds)) return birds;
  return weight ? { value: kilosOfBirds(birds.value, weight) } : { problem: 'birds_need_weight' };
}

export function offerForm(
  today: PlainDate,
  edited?: Stock & Pick<NewOffer, 'availableFrom'>,
): z.ZodType<NewOffer, OfferFormText> {
  const fields = z.object({
    avgWeightKg: typedBirdWeight,
    totalKg: z
      .custom<Reading<number>>()
      .transform(valueOf)
      .pipe(offerFields.totalKg)
      .refine((kg) => !edited || kg >= soldKg(edited), problem('below_sold')),
    pricePerKgMad: typedPrice,
    scaleType: z.string().pipe(offerFields.scaleType),
    region: z.string().pipe(offerFields.region),
    availableFrom: offerFields.availableFrom.refine(
      (date) => isAvailableDateAllowed(date, today, edited?.availableFrom),
      problem('date_range'),
    ),
    label: labelText,
    note: writtenText,
  });
  return z
    .custom<OfferFormText>()
    .transform(({ unit, ...text }) => ({ ...text, totalKg: readQuantity({ ...text, unit }) }))
    .pipe(fields);
}

export type OfferUpdate = Pick<NewOffer, 'pricePerKgMad' | 'avgWeightKg'> & { remainingKg: number };

/** What a farmer changes each morning. */
export function updateForm(stock: Stock): FormSchema<OfferUpdate> {
  return z.object({
    pricePerKgMad: typedPrice,
    avgWeightKg: typedBirdWeight,
    remainingKg: typedKilos.transform((kg, context) => {
      const fault = correctionProblem(stock, kg);
      return fault ? fail(context, fault) : kg;
    }),
  });
}

export type OrderRequest = Pick<NewOrder, 'requestedKg' | 'message' | 'pickupAt'>;

export function orderForm(
  offer: Pick<Offer, 'remainingKg' | 'availableFrom'>,
  now: () => number,
): FormSchema<OrderRequest> {
  return z.object({
    requestedKg: typedKilos
      .refine((kg) => fitsStock(kg, offer), problem('over_remaining'))
      .pipe(newOrderBody.shape.requestedKg),
    pickupAt: optional(
      pickupField.transform((at, context) => {
        const wrong = pickupProblem(at, offer.availableFrom, now());
        return wrong ? fail(context, wrong) : at;
      }),
    ),
    message: writtenText,
  });
}

/** Blank, where that is allowed, means that the load was not weighed. */
export function weighingForm(
  requestedKg: number,
  { required }: { required: boolean },
): FormSchema<Pick<CompleteInput, 'loadedKg'>> {
  const loadedKg = typedKilos.refine((kg) => kg <= mostLoadedKg(requestedKg), problem('loaded_range'));
  return z.object({ loadedKg: required ? loadedKg : optional(loadedKg) });
}

export const needsForm: FormSchema<Pick<BrowseFilters, 'minStockKg' | 'availableBy'>> = z.object({
  minStockKg: optional(
    typedKilos
      .refine((kg) => kg <= LIMITS.totalKg.max, problem('requested_range'))
      .transform((kg) => kg || undefined),
  ),
  availableBy: optional(offerFields.availableFrom),
});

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

export const reportForm: FormSchema<Pick<NewReport, 'reason' | 'note'>> = z.object({
  reason: z.string().pipe(reportBody.shape.reason),
  note: writtenText,
});
