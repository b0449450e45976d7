import { withAccessToken } from '../session/tokens';
import { exchange, type Call, type QueryParameters, type WriteMethod } from './transport';

const OPEN_PATHS = ['/info'];

async function request<T>(call: Call): Promise<T> {
  const reply = OPEN_PATHS.includes(call.path)
    ? await exchange(call)
    : await withAccessToken((token) => exchange(call, token));
  return reply as T;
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
