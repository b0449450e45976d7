import fastifySwagger from '@fastify/swagger';
import { errorShape } from '@poultry-market/domain/shapes';
import type { FastifySchema } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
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
    transform: (document) =>
      jsonSchemaTransform({
        ...document,
        schema: withCommonParts(document.schema, document.route.config?.access ?? DEFAULT_ACCESS),
      }),
  });
});
