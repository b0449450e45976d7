import { reportBody } from '@poultry-market/domain';
import { receiptShape } from '@poultry-market/domain/shapes';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Store } from '../../db/store';
import { keyHeader, keyOf } from '../idempotency/keys';
import { sendReport } from './service';

export const reportRoutes: FastifyPluginAsyncZod<{ store: Store }> = async (app, { store }) => {
  app.post(
    '/reports',
    {
      schema: {
        summary: "Report an offer's farmer, or an order's other party, to the operator",
        headers: keyHeader,
        body: reportBody,
        response: { 201: receiptShape },
      },
    },
    async (request, reply) => {
      await sendReport(store, request.trader, request.body, keyOf(request));
      return reply.code(201).send({ received: true });
    },
  );
};
