import { z } from 'zod';
import { isWithin, LIMITS, DEFAULT_PAGE_SIZE, type Range } from '../limits';
import { type Decimal, DECIMAL_PATTERN, fromHundredths, toHundredths } from '../money';
import type { FieldProblem } from '../problems';
import { REGION_CODES } from '../regions';
import { hasVisibleCharacter } from '../typing/normalise';

/** Zod carries a problem's key as the issue's message. This keeps the key type-checked. */
export function problem(key: FieldProblem): { error: FieldProblem } {
  return { error: key };
}

/** Refuses the value from inside a transform. */
export function fail(context: z.RefinementCtx, key: FieldProblem): never {
  context.addIssue({ code: 'custom', message: key });
  return z.NEVER;
}

export function decimalField(
  range: Range,
  unit: string,
  outOfRange: FieldProblem,
  tooFine: FieldProblem,
): z.ZodType<Decimal, string | number> {
  return z
    .union([z.string(), z.number()], problem(outOfRange))
    .transform((input, context) => {
      const text = String(input);
      if (!DECIMAL_PATTERN.test(text))
        return fail(context, /^\d+\.\d{3,}$/.test(text) ? tooFine : outOfRange);
      const hundredths = toHundredths(text);
      return isWithin(hundredths / 100, range) ? fromHundredths(hundredths) : fail(context, outOfRange);
    })
    .meta({ description: `In ${unit}, from ${range.min} to ${range.max}, with at most 2 decimals` });
}

export function kilosField(range: Range, outOfRange: FieldProblem): z.ZodNumber {
  return z.number(problem(outOfRange)).min(range.min).max(range.max).int(problem('kg_whole'));
}

/** With the u flag the range matches only a surrogate that has no partner. PostgreSQL stores neither it nor NUL. */
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** For the API's document, which cannot see into a refinement. */
export function lengthBounds({ min, max }: Range): { minLength: number; maxLength: number } {
  return { minLength: min, maxLength: max };
}

/** Outer spaces do not count towards the length. */
export function storableText(length: Range, wrongLength: FieldProblem, tooLong = wrongLength): z.ZodString {
  return z
    .string(problem('required'))
    .refine((text) => !UNSTORABLE.test(text), problem('text_invalid'))
    .refine((text) => Array.from(text.trim()).length >= length.min, problem(wrongLength))
    .refine((text) => Array.from(text.trim()).length <= length.max, problem(tooLong));
}

export function trimmedText(length: Range, wrongLength: FieldProblem): z.ZodType<string, string> {
  return z.string(problem('required')).trim().pipe(storableText(length, wrongLength));
}

/** A note, a message or a reason. Blank means none. */
export const writtenText = trimmedText(LIMITS.freeText, 'text_too_long').transform((text) => text || null);
export const freeText = writtenText
  .meta(lengthBounds(LIMITS.freeText))
  .nullable()
  .describe('Blank means none');

const LINE_BREAKS = /[\t-\r\u0085\u2028\u2029]\s*/g;

/** One line. Blank means none. */
export const labelText = z
  .string(problem('required'))
  .transform((text) => text.replace(LINE_BREAKS, ' '))
  .pipe(trimmedText(LIMITS.label, 'label_too_long'))
  .transform((text) => (hasVisibleCharacter(text) ? text : null));

/** A query parameter that holds one or more values, with commas. */
export function commaList<Value extends string>(
  values: readonly [Value, ...Value[]],
): z.ZodType<Value[], string> {
  return z
    .string()
    .transform((list) => [...new Set(list.split(','))])
    .pipe(z.array(z.enum(values)))
    .meta({ description: `One or more of ${values.join(', ')}, with commas` });
}

export const sellsOutField = z
  .boolean()
  .optional()
  .describe('False refuses a write that would take the last kilo');

export const regionField = z.enum(REGION_CODES, problem('region_invalid'));

export const pageQuery = z.strictObject({
  cursor: z.string().min(1).max(200).optional(),
  limit: z
    .string()
    .regex(/^\d+$/)
    .transform(Number)
    .pipe(z.number().min(LIMITS.pageSize.min).max(LIMITS.pageSize.max))
    .default(DEFAULT_PAGE_SIZE)
    .meta({
      description: `Items in a page, from ${LIMITS.pageSize.min} to ${LIMITS.pageSize.max}. Default: ${DEFAULT_PAGE_SIZE}`,
    }),
});
export type PageQuery = z.output<typeof pageQuery>;
