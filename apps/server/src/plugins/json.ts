import fastJsonStringify, { type Schema } from 'fast-json-stringify';
import fastifyPlugin from 'fastify-plugin';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { ApiError } from '../modules/api-error';
import { NOT_JSON, UNKNOWN_FIELD } from './errors';

const JSON_TYPE = /^application\/json\b/i;

const serialisers = new WeakMap<z.ZodType, (reply: unknown) => string>();

/** Compiled from the shape, it writes only the fields that the shape names. */
function serialiserFor(shape: z.ZodType): (reply: unknown) => string {
  const serialiser =
    serialisers.get(shape) ??
    fastJsonStringify(z.toJSONSchema(shape, { target: 'openapi-3.0', unrepresentable: 'any' }) as Schema);
  serialisers.set(shape, serialiser);
  return serialiser;
}

function refuseFields(sent: unknown): ApiError | undefined {
  if (typeof sent !== 'object' || sent === null || Array.isArray(sent)) return new ApiError('invalid_input');
  const fields = Object.keys(sent).map((field) => [field, UNKNOWN_FIELD]);
  return fields.length > 0
    ? new ApiError('invalid_input', { fields: Object.fromEntries(fields) })
    : undefined;
}

/** Requests are checked by the routes' zod schemas, and replies are written by them. */
export const json = fastifyPlugin(async (app) => {
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (reply) =>
        serialiserFor(schema)(reply),
  );

  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, text, done) => {
    // Many clients label even an empty body.
    if (text === '') done(null, undefined);
    else if (JSON_TYPE.test(request.headers['content-type'] ?? '')) void parseJson(request, text, done);
    else done(new ApiError('invalid_input', { message: NOT_JSON }));
  });

  // No body is the same as an empty one, and a route that declares no fields takes none.
  app.addHook('preValidation', (request, _reply, done) => {
    const { schema, config } = request.routeOptions;
    if (request.body === undefined) request.body = {};
    if (request.is404 || (config.access === 'public' && request.method !== 'POST')) return done();
    done(
      refuseFields(schema?.body ? {} : request.body) ??
        refuseFields(schema?.querystring ? {} : request.query),
    );
  });
});
