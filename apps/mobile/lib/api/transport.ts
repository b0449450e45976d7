import { LIMIT_KINDS } from '@poultry-market/domain';
import { onlineManager } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { z } from 'zod';
import { ApiError, NetworkError } from './failures';
import { parseJson } from '../runtime/json';
import { apiOrigin } from './origin';

export type WriteMethod = 'POST' | 'PUT' | 'PATCH' | 'DELETE';
export type QueryParameters = Record<string, string | number | undefined>;

export interface Call {
  readonly method: 'GET' | WriteMethod;
  readonly path: string;
  readonly query?: QueryParameters;
  readonly body?: unknown;
  readonly idempotencyKey?: string;
  readonly signal?: AbortSignal;
}

/** Phones set no deadline of their own. A write gets longer, since giving up leaves its outcome unknown. */
export const READ_DEADLINE_MS = 10_000;
export const WRITE_DEADLINE_MS = 15_000;

const VERSION = Constants.expoConfig?.version;

const messages = z.record(z.string(), z.string()).optional();
const errorBody = z.object({
  code: z.string(),
  message: z.string(),
  fields: messages,
  fieldCodes: messages,
  accountDeleted: z.boolean().optional(),
  // A newer server may have other limits.
  limit: z
    .object({ kind: z.enum(LIMIT_KINDS), max: z.number() })
    .optional()
    .catch(undefined),
});

let requestsSoFar = 0;
/** The number of the last request sent before the signal was lost. */
let lostAfter = 0;
/** The number of the last request sent before the latest reply came. */
let heardAfter = 0;

export function urlOf(path: string, query: QueryParameters = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return `${apiOrigin()}/api${path}${pairs.length > 0 ? `?${pairs.join('&')}` : ''}`;
}

/** Only a refusal in our own format is believed: a portal or a proxy can answer with any status. */
export function failureOf(status: number, text: string, retryAfter?: string | null): ApiError | NetworkError {
  const body = errorBody.safeParse(parseJson(text)).data;
  return body
    ? new ApiError(status, body, Number(retryAfter) || undefined)
    : new NetworkError(`Something else answered, with status ${status}`);
}

async function fetchWhole(
  url: string,
  call: Call,
  token?: string,
): Promise<{ status: number; text: string; retryAfter: string | null }> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const deadline = setTimeout(abort, call.method === 'GET' ? READ_DEADLINE_MS : WRITE_DEADLINE_MS);
  if (call.signal?.aborted) abort();
  call.signal?.addEventListener('abort', abort);
  try {
    const response = await fetch(url, {
      method: call.method,
      headers: {
        ...(VERSION && { 'App-Version': VERSION }),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(call.body !== undefined && { 'Content-Type': 'application/json' }),
        ...(call.idempotencyKey && { 'Idempotency-Key': call.idempotencyKey }),
      },
      body: JSON.stringify(call.body),
      signal: controller.signal,
    });
    return {
      status: response.status,
      text: await response.text(),
      retryAfter: response.headers.get('Retry-After'),
    };
  } catch (cause) {
    throw new NetworkError(undefined, { cause });
  } finally {
    clearTimeout(deadline);
    call.signal?.removeEventListener('abort', abort);
  }
}

/** The signal went after the given request was sent, or else just now. */
export function noteNetworkLoss(request: number = requestsSoFar): void {
  lostAfter = Math.max(lostAfter, request);
  onlineManager.setOnline(false);
}

function noteReply(request: number): void {
  // A reply that was on its way when the signal went does not show that it is back.
  if (request <= lostAfter) return;
  heardAfter = requestsSoFar;
  onlineManager.setOnline(true);
}

/** One request, never repeated. Its outcome is what tells the app whether it is online. */
export async function exchange(call: Call, token?: string): Promise<unknown> {
  const url = urlOf(call.path, call.query);
  const request = ++requestsSoFar;
  try {
    const { status, text, retryAfter } = await fetchWhole(url, call, token);
    const body = parseJson(text);
    const succeeded = status === 204 || (status >= 200 && status < 300 && typeof body === 'object');
    if (!succeeded) throw failureOf(status, text, retryAfter);
    noteReply(request);
    return body;
  } catch (error) {
    if (error instanceof ApiError) noteReply(request);
    // A request that its caller dropped, or that later ones overtook, says nothing about the signal.
    else if (!call.signal?.aborted && request > heardAfter) noteNetworkLoss(request);
    throw error;
  }
}
