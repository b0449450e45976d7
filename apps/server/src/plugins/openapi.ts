import fastifySwagger from '@fastify/swagger';
import { errorShape } from '@poultry-market/domain/shapes';
import type { FastifySchema } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { OpenAPIV3_1 } from 'openapi-types';
import { version } from '../paths';
import { type Access, DEFAULT_ACCESS } from './access';

export interface ApiRoute {
  readonly method: string;
  readonly url: string;
  readonly access: Access;
}

declare module 'fastify' {
  interface FastifyInstance {
    readonly apiRoutes: ApiRoute[];
  }
}

const OPEN_TO = {
  public: 'anyone',
  'signed-in': 'any account, with or without a role',
  trader: 'farmers and wholesalers',
  farmer: 'farmers',
  wholesaler: 'wholesalers',
} as const satisfies Record<Access, string>;

function withCommonParts(schema: FastifySchema, access: Access): FastifySchema {
  return {
    ...schema,
    description: `Open to ${OPEN_TO[access]}.`,
    security: access === 'public' ? [] : [{ accessToken: [] }],
    response: { ...(schema.response as object), default: errorShape.describe('A refusal or a failure') },
  };
}

/** The generator calls every body required, but one with no required field may be left out. */
function markOptionalBodies(document: OpenAPIV3_1.Document): OpenAPIV3_1.Document {
  for (const path of Object.values(document.paths ?? {})) {
    for (const operation of [path?.post, path?.put, path?.patch]) {
      const body = operation?.requestBody;
      if (body && 'content' in body)
        body.required = 'required' in (body.content['application/json']?.schema ?? {});
    }
  }
  return document;
}

/** Describes the routes registered after it, from their own schemas, and lists them in `apiRoutes`. */
export const openApi = fastifyPlugin(async (app) => {
  app.addHook('onRoute', ({ method, url, config }) => {
    if (method !== 'HEAD')
      app.apiRoutes.push({ method: String(method), url, access: config?.access ?? DEFAULT_ACCESS });
  });
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Poultry Market API', version },
      servers: [{ url: app.prefix }],
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      },
    },
    transformObject: (document) =>
      markOptionalBodies((document as { openapiObject: OpenAPIV3_1.Document }).openapiObject),
    transform: (document) =>
      jsonSchemaTransform({
        ...document,
        schema: withCommonParts(document.schema, document.route.config?.access ?? DEFAULT_ACCESS),
      }),
  });
});
