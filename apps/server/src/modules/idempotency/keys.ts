// Reads a request's idempotency key, with the fingerprint that tells its repeats from other requests.
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { digest } from '../digest';

const keyField = z
  .string()
  .min(1)
  .max(255)
  .refine((key) => !key.includes('\0'));

export const keyHeader = z.looseObject({ 'idempotency-key': keyField.optional() });
/** A header and a path spell other characters differently, and a key that is not found means "not sent". */
export const keyParams = z.object({ key: keyField.regex(/^[ -~]+$/, 'Use printable ASCII') });

export interface RequestKey {
  readonly key: string;
  readonly fingerprint: string;
}

/** As its schemas give it, so that two spellings of one request are the same. */
type KeyedRequest = Pick<FastifyRequest, 'method' | 'params' | 'body'> & {
  readonly routeOptions: { readonly url?: string };
  readonly headers: z.output<typeof keyHeader>;
};

function keyFor({ headers }: KeyedRequest, describe: () => string): RequestKey | undefined {
  const key = headers['idempotency-key'];
  return key === undefined ? undefined : { key, fingerprint: digest(describe()) };
}

/** A fingerprint is stored, so a request that holds a password gives the rest as `body`, or false. */
export function keyOf(request: KeyedRequest, { body }: { body: unknown } = request): RequestKey | undefined {
  return keyFor(request, () =>
    JSON.stringify([request.method, request.routeOptions.url, request.params, body]),
  );
}

/** A new offer or order is known by its body alone, in which null is the same as absent. Stored keys rely on it. */
export function creationKeyOf(request: KeyedRequest, body = request.body): RequestKey | undefined {
  return keyFor(request, () => JSON.stringify(body, (_field, value: unknown) => value ?? undefined));
}
