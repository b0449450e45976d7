import { withAccessToken } from '../session/tokens';
import { exchange, type Call, type QueryParameters, type WriteMethod } from './transport';

/** For the routes that take no access token. */
export function askAsAnyone<T>(call: Call): Promise<T> {
  return exchange(call) as Promise<T>;
}

function request<T>(call: Call): Promise<T> {
  return withAccessToken((token) => exchange(call, token)) as Promise<T>;
}

/** Paths are relative to /api. A call fails with an ApiError or a NetworkError. */
export const api = {
  get<T>(path: string, options?: { query?: QueryParameters; signal?: AbortSignal }): Promise<T> {
    return request({ method: 'GET', path, ...options });
  },
  send<T>(
    method: WriteMethod,
    path: string,
    options?: { body?: unknown; idempotencyKey?: string },
  ): Promise<T> {
    return request({ method, path, ...options });
  },
};
