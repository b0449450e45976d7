import {
  type Decision,
  type ErrorCode,
  ERRORS,
  type FieldProblem,
  LIMIT_TEMPLATES,
  type Refusal,
} from '@poultry-market/domain';

export interface ErrorDetails extends Pick<Refusal, 'limit' | 'retryAfterSeconds'> {
  /** Each bad field with its FieldProblem key, or with English where the domain has no key for the fault. */
  readonly fields?: Readonly<Record<string, FieldProblem | (string & {})>>;
  /** In place of the code's usual one. */
  readonly message?: string;
  readonly accountDeleted?: true;
}

function messageOf(code: ErrorCode, { limit }: ErrorDetails): string {
  return limit ? LIMIT_TEMPLATES[limit.kind].replace('{{max}}', String(limit.max)) : ERRORS[code].message;
}

/** An expected refusal. Throwing one rolls back the transaction and answers the request. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: ErrorDetails = {},
  ) {
    super(details.message ?? messageOf(code, details));
  }
}

export function allowed<Value>(decision: Decision<Value>): Value {
  if (!decision.ok) throw new ApiError(decision.code, decision);
  return decision.value;
}

export function found<Row>(row: Row | undefined): Row {
  if (row === undefined) throw new ApiError('not_found');
  return row;
}
