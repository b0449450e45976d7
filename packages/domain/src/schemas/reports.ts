import { z } from 'zod';
import { REPORT_REASONS } from '../vocabulary';
import { freeText, problem } from './fields';

export const reportBody = z
  .strictObject({
    offerId: z.string().nullish(),
    orderId: z.string().nullish(),
    reason: z.enum(REPORT_REASONS, problem('reason_invalid')),
    note: freeText.default(null),
  })
  .refine(({ offerId, orderId }) => (typeof offerId === 'string') !== (typeof orderId === 'string'), {
    error: 'Send either offerId or orderId',
    path: ['offerId'],
  });

export type NewReport = z.output<typeof reportBody>;
