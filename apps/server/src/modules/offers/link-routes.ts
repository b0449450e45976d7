import { offerFiguresShape } from '@poultry-market/domain/shapes';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Store } from '../../db/store';
import { found } from '../api-error';
import { idParams } from '../wire';
import { findOfferFigures } from './link-queries';

export const linkRoutes: FastifyPluginAsyncZod<{ store: Store }> = async (app, { store }) => {
  app.get(
    '/offers/:id/figures',
    {
      config: { access: 'public' },
      schema: {
        summary: "An active offer's figures, for whoever holds its link",
        params: idParams,
        response: { 200: offerFiguresShape },
      },
    },
    async (request) => found(await findOfferFigures(store, { offerId: request.params.id })),
  );
};
