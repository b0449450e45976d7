import { type ErrorBody, ERRORS, FIELD_PROBLEMS, isFieldProblem } from '@poultry-market/domain';
import type { FastifyError, FastifyReply, FastifyRequest, FastifySchemaValidationError } from 'fastify';
import { DatabaseUnavailableError } from '../db/store';
import { ApiError } from '../modules/api-error';

export const UNKNOWN_FIELD = 'This route does not take this field';
export const NOT_JSON = 'The body is not JSON. Send valid JSON, with Content-Type: application/json';
const NOT_JSON_CODES = ['FST_ERR_CTP_INVALID_JSON_BODY', 'FST_ERR_CTP_INVALID_MEDIA_TYPE'];

/** The first fault of each field. A body that is no object at all has no field to name. */
function badFields(issues: FastifySchemaValidationError[]): Record<string, string> {
  const faults = issues.flatMap(({ instancePath, keyword, params, message = '' }): [string, string][] => {
    if (keyword === 'unrecognized_keys') return (params.keys as string[]).map((key) => [key, UNKNOWN_FIELD]);
    const [, field] = instancePath.split('/');
    return field ? [[field, message]] : [];
  });
  return Object.fromEntries(faults.reverse());
}

function asApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof DatabaseUnavailableError) return new ApiError('unavailable');
  if (error.validation) return new ApiError('invalid_input', { fields: badFields(error.validation) });
  if (NOT_JSON_CODES.includes(error.code)) return new ApiError('invalid_input', { message: NOT_JSON });
  const status = error.statusCode ?? 500;
  if (status === 413) return new ApiError('too_large');
  if (status === 403 || status === 404 || error instanceof URIError) return new ApiError('not_found');
  return new ApiError(status < 500 ? 'invalid_input' : 'internal');
}

function bodyOf({ code, message, details }: ApiError): ErrorBody {
  const faults = Object.entries(details.fields ?? {});
  if (faults.length === 0)
    return { code, message, accountDeleted: details.accountDeleted, limit: details.limit };
  return {
    code,
    message,
    fields: Object.fromEntries(
      faults.map(([field, fault]) => [field, isFieldProblem(fault) ? FIELD_PROBLEMS[fault] : fault]),
    ),
    fieldCodes: Object.fromEntries(faults.filter(([, fault]) => isFieldProblem(fault))),
  };
}

/** The one place where a failure becomes a reply. The cause of a 5xx goes to the log only. */
export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = asApiError(error);
  const { status } = ERRORS[refusal.code];
  if (status >= 500) {
    request.log.error(
      { err: error, method: request.method, route: request.routeOptions.url },
      'Request failed',
    );
  }
  const { retryAfterSeconds } = refusal.details;
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
  void reply.code(status).send(bodyOf(refusal));
}

export function answerNotFound(): never {
  throw new ApiError('not_found');
}

/** For the log. A database error's other properties can quote a whole row, phone and password hash included. */
export function describeError(error: Error & { code?: unknown }): {
  type: string;
  message: string;
  stack: string;
  [more: string]: unknown;
} {
  const { name, message, stack = '', code, cause } = error;
  return {
    type: name,
    message,
    stack,
    code,
    cause: cause instanceof Error ? describeError(cause) : undefined,
  };
}
