import type { FieldProblem } from './problems';
import type { LimitKind } from './vocabulary';

export const ERRORS = {
  invalid_input: { status: 400, message: 'Some of the details are not valid' },
  unauthenticated: { status: 401, message: 'Sign in to continue' },
  wrong_credentials: { status: 401, message: 'Wrong phone, e-mail or password' },
  forbidden: { status: 403, message: 'Your role cannot do this' },
  onboarding_required: { status: 403, message: 'Finish your profile first' },
  wrong_password: { status: 403, message: 'The current password is wrong' },
  suspended: { status: 403, message: 'This account is suspended. Contact support.' },
  not_found: { status: 404, message: 'Not found' },
  identifier_taken: { status: 409, message: 'This phone or e-mail already has an account' },
  role_fixed: { status: 409, message: 'A role cannot change once it is saved' },
  not_enough_quantity: { status: 409, message: 'Not enough quantity left' },
  offer_not_active: { status: 409, message: 'This offer is not taking orders' },
  offer_changed: { status: 409, message: 'The terms of this offer have changed' },
  already_pending: { status: 409, message: 'You already have an order under review on this offer' },
  offer_closed: { status: 409, message: 'This offer is closed' },
  offer_has_pending_orders: {
    status: 409,
    message: 'Answer the pending orders first. Until then only the date and the note can change.',
  },
  total_below_sold: { status: 409, message: 'The total cannot be less than the kg already sold' },
  invalid_transition: { status: 409, message: 'The status of this order no longer allows that' },
  stock_changed: { status: 409, message: 'The stock has changed: this would now leave nothing on the offer' },
  too_many_open: { status: 409, message: 'You have too many open. Close or cancel one first.' },
  request_abandoned: { status: 409, message: 'This request was given up before it arrived' },
  too_large: { status: 413, message: 'The request is too large' },
  idempotency_key_reused: { status: 422, message: 'This request was already sent with other details' },
  update_required: { status: 426, message: 'Update the app' },
  rate_limited: { status: 429, message: 'Too many tries. Wait a little, then try again.' },
  internal: { status: 500, message: 'Something went wrong on the server' },
  unavailable: { status: 503, message: 'The service is unavailable. Try again shortly.' },
} as const;

export type ErrorCode = keyof typeof ERRORS;

export function isErrorCode(text: string): text is ErrorCode {
  return Object.hasOwn(ERRORS, text);
}

export interface Refusal {
  readonly ok: false;
  readonly code: ErrorCode;
  readonly fields?: Readonly<Record<string, FieldProblem>>;
  readonly limit?: { readonly kind: LimitKind; readonly max: number };
  readonly retryAfterSeconds?: number;
}

/** What a rule answers: the outcome to store, or why not. */
export type Decision<T> = { readonly ok: true; readonly value: T } | Refusal;

export function allow<T>(value: T): Decision<T> {
  return { ok: true, value };
}

export function refuse(code: ErrorCode, fields?: Refusal['fields']): Refusal {
  return { ok: false, code, ...(fields && { fields }) };
}
