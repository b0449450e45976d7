import { pageQuery, readNotificationsBody } from '@poultry-market/domain';
import { inboxPageShape } from '@poultry-market/domain/shapes';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Market } from '../context';
import { keyHeader, keyOf } from '../idempotency/keys';
import { idParams, noContent } from '../wire';
import { getInbox, readAll, readOne } from './service';

export const notificationRoutes: FastifyPluginAsyncZod<{ market: Market }> = async (app, { market }) => {
  app.get(
    '/notifications',
    { schema: { summary: 'My inbox', querystring: pageQuery, response: { 200: inboxPageShape } } },
    (request) => getInbox(market.store, request.caller.userId, request.query),
  );

  app.post(
    '/notifications/:id/read',
    { schema: { summary: 'Mark one notification as read', params: idParams, response: noContent } },
    async (request, reply) =>
      reply.code(204).send(await readOne(market, request.caller.userId, request.params.id)),
  );

  app.post(
    '/notifications/read',
    {
      schema: {
        summary: 'Mark my notifications as read: all, or those about one order',
        headers: keyHeader,
        body: readNotificationsBody,
        response: noContent,
      },
    },
    async (request, reply) =>
      reply
        .code(204)
        .send(await readAll(market, request.caller.userId, request.body.orderId, keyOf(request))),
  );
};
