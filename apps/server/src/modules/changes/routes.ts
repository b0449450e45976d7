import { changesQuery } from '@poultry-market/domain';
import { changesShape } from '@poultry-market/domain/shapes';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Store } from '../../db/store';
import { getChanges } from './service';

export const changeRoutes: FastifyPluginAsyncZod<{ store: Store }> = async (app, { store }) => {
  app.get(
    '/me/changes',
    {
      schema: {
        summary: 'What of mine has changed since I last asked',
        querystring: changesQuery,
        response: { 200: changesShape },
      },
    },
    (request) => getChanges(store, request.trader, request.query.since),
  );
};
