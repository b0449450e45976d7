import { z } from 'zod';
import { LIMITS } from '../limits';
import { READY_REASONS } from '../rejections';
import { ORDER_STATUSES } from '../vocabulary';
import { freeText, kilosField, pageQuery } from './fields';
import { offerFields } from './offers';

export const newOrderBody = z.strictObject({
  /** Any string: an id that is malformed is "not found", like one that is absent. */
  offerId: z.string(),
  requestedKg: kilosField(LIMITS.requestedKg, 'requested_range'),
  message: freeText.default(null),
  termsVersion: z.int().nonnegative().nullish(),
  availableFrom: offerFields.availableFrom.nullish(),
});

export const acceptBody = z.strictObject({
  sellsOut: z.boolean().optional().describe('False refuses an acceptance that would take the last kilo'),
});

export const rejectBody = z.strictObject({
  reason: freeText.optional(),
  reasonCode: z.enum(READY_REASONS).nullish(),
});

export const ordersQuery = pageQuery.extend({
  status: z
    .string()
    .transform((list) => [...new Set(list.split(','))])
    .pipe(z.array(z.enum(ORDER_STATUSES)))
    .optional()
    .meta({ description: `One or more of ${ORDER_STATUSES.join(', ')}, with commas` }),
  offerId: z.string().optional(),
});

export const readNotificationsBody = z.strictObject({
  orderId: z.string().optional().describe('Only the notifications about this order'),
});

export const changesQuery = z.strictObject({
  since: z.string().optional().describe('The cursor of the last answer. Any other text counts as none'),
});

export type NewOrder = z.output<typeof newOrderBody>;
export type AcceptInput = z.output<typeof acceptBody>;
export type RejectInput = z.output<typeof rejectBody>;
export type OrderActionInput = AcceptInput & RejectInput;
export type OrdersQuery = z.output<typeof ordersQuery>;
