import { z } from 'zod';
import { LIMITS } from '../limits';
import { mostLoadedKg } from '../load';
import { READY_REASONS } from '../rejections';
import { CLOSED_ORDER_STATUSES, isOneOf, ORDER_SORTS, ORDER_STATUSES } from '../vocabulary';
import { commaList, freeText, kilosField, pageQuery, problem, sellsOutField } from './fields';
import { offerFields } from './offers';

export const pickupField = z.iso.datetime({ offset: true, ...problem('pickup_invalid') });

export const newOrderBody = z.strictObject({
  /** Any string: an id that is malformed is "not found", like one that is absent. */
  offerId: z.string(),
  requestedKg: kilosField(LIMITS.requestedKg, 'requested_range'),
  message: freeText.default(null),
  termsVersion: z.int().nonnegative().nullish(),
  availableFrom: offerFields.availableFrom.nullish(),
  pickupAt: pickupField.nullish(),
});

export const acceptBody = z.strictObject({ sellsOut: sellsOutField });

const loadedKg = z
  .number(problem('kg_unreadable'))
  .min(0)
  .max(mostLoadedKg(LIMITS.requestedKg.max), problem('loaded_range'))
  .int(problem('kg_whole'));
export const completeBody = z.strictObject({ loadedKg: loadedKg.nullish(), sellsOut: sellsOutField });
export const weighBody = z.strictObject({ loadedKg, sellsOut: sellsOutField });

export const rejectBody = z.strictObject({
  reason: freeText.optional(),
  reasonCode: z.enum(READY_REASONS).nullish(),
});

export const ordersQuery = pageQuery
  .extend({
    status: commaList(ORDER_STATUSES).optional(),
    sort: z.enum(ORDER_SORTS).default('newest'),
    offerId: z.string().optional(),
  })
  .refine(
    ({ sort, status }) => sort !== 'closed' || status?.every((each) => isOneOf(CLOSED_ORDER_STATUSES, each)),
    {
      error: `With sort=closed, ask for one or more of ${CLOSED_ORDER_STATUSES.join(', ')}`,
      path: ['status'],
    },
  );

export const readNotificationsBody = z.strictObject({
  orderId: z.string().optional().describe('Only the notifications about this order'),
});

export const changesQuery = z.strictObject({
  since: z.string().optional().describe('The cursor of the last answer. Any other text counts as none'),
});

export type NewOrder = z.output<typeof newOrderBody>;
export type AcceptInput = z.output<typeof acceptBody>;
export type CompleteInput = z.output<typeof completeBody>;
export type WeighInput = z.output<typeof weighBody>;
export type RejectInput = z.output<typeof rejectBody>;
export type OrderActionInput = AcceptInput & RejectInput & CompleteInput;
export type OrdersQuery = z.output<typeof ordersQuery>;
