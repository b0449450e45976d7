import { z } from 'zod';
import { LIMITS } from '../limits';
import { plainName } from '../names';
import { hasVisibleCharacter, normaliseTyping } from '../typing/normalise';
import { readPhone } from '../typing/phone';
import { PLATFORMS, ROLES } from '../vocabulary';
import { fail, lengthBounds, problem, regionField, storableText } from './fields';

const email = z.email().max(254);

/** One spelling per account: a phone in E.164 or an e-mail address in lower case. */
export const identifierField = z
  .string(problem('identifier_invalid'))
  .transform((typed, context) => {
    const identifier = typed.includes('@') ? email.safeParse(normaliseTyping(typed)).data : readPhone(typed);
    return identifier ?? fail(context, 'identifier_invalid');
  })
  .describe('A Moroccan phone number or an e-mail address');

const phone = z
  .string(problem('phone_invalid'))
  .transform((typed, context) => readPhone(typed) ?? fail(context, 'phone_invalid'))
  .describe('A Moroccan phone number, in any usual spelling');

const displayName = z
  .string(problem('required'))
  .transform(plainName)
  .pipe(storableText(LIMITS.displayName, 'name_length'))
  .refine(hasVisibleCharacter, problem('name_length'))
  .meta(lengthBounds(LIMITS.displayName));

const newPassword = storableText(LIMITS.password, 'password_length', 'password_too_long').meta({
  ...lengthBounds(LIMITS.password),
  description: "Not a common password, nor the account's own phone or e-mail",
});
/** One that is too short is merely wrong, like any other. */
const existingPassword = z
  .string(problem('required'))
  .min(1)
  .pipe(storableText({ ...LIMITS.password, min: 0 }, 'password_too_long'))
  .meta({ maxLength: LIMITS.password.max });

const deviceId = z
  .string()
  .regex(/^[\w-]{16,128}$/)
  .optional()
  .describe('Random, secret, and made once for each installation');

const role = z.enum(ROLES, problem('role_invalid'));
/** Printable ASCII, short enough for a database index. */
const deviceToken = z.string().regex(/^[ -~]{1,1024}$/);

export const registerBody = z.strictObject({ identifier: identifierField, password: newPassword, deviceId });
export const loginBody = z.strictObject({
  identifier: identifierField,
  password: existingPassword,
  deviceId,
});
export const refreshBody = z.strictObject({ refreshToken: z.string().min(1) });
export const profileBody = z.strictObject({ displayName, role: role.optional(), region: regionField, phone });
export const onboardingBody = profileBody.extend({ role });
export const profilePatchBody = profileBody.partial();
export const passwordBody = z.strictObject({ currentPassword: existingPassword, newPassword });
export const identifierBody = z.strictObject({
  identifier: identifierField,
  currentPassword: existingPassword,
});
export const deviceTokenBody = z.strictObject({ token: deviceToken, platform: z.enum(PLATFORMS) });

export type Credentials = z.output<typeof loginBody>;
export type ProfileInput = z.output<typeof profileBody>;
export type ProfilePatch = z.output<typeof profilePatchBody>;
export type PasswordChange = z.output<typeof passwordBody>;
export type IdentifierChange = z.output<typeof identifierBody>;
export type DeviceTokenInput = z.output<typeof deviceTokenBody>;
