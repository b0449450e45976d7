// Forms whose choices start empty.
import { z } from 'zod';
import { onboardingBody, type ProfileInput } from './accounts';
import { writtenText } from './fields';
import type { FormSchema } from './forms';
import { rejectBody, type RejectInput } from './orders';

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
