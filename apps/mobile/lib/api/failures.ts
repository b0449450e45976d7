import type { ErrorBody, ErrorCode } from '@poultry-market/domain';

/** Our server answered, and the answer was no. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields?: Record<string, string>;
  readonly fieldCodes?: Record<string, string>;
  readonly accountDeleted?: boolean;
  readonly limit?: ErrorBody['limit'];

  constructor(
    status: number,
    body: ErrorBody,
    readonly retryAfterSeconds?: number,
  ) {
    super(body.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code;
    this.fields = body.fields;
    this.fieldCodes = body.fieldCodes;
    this.accountDeleted = body.accountDeleted;
    this.limit = body.limit;
  }
}

/** No answer from our server: no signal, a missed deadline, or a page from a Wi-Fi portal or a proxy. */
export class NetworkError extends Error {
  constructor(message = 'The server could not be reached', options?: ErrorOptions) {
    super(message, options);
    this.name = 'NetworkError';
  }
}

/** True when a write that failed this way may have happened all the same. */
export function isOutcomeUnknown(error: unknown): boolean {
  return error instanceof NetworkError || (error instanceof ApiError && error.status >= 500);
}

export function hasCode(error: unknown, code: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
