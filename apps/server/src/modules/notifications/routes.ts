import { pageQuery } from '@poultry-market/domain';
import { inboxPageShape } from '@poultry-market/domain/shapes';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Market } from '../context';
import { idParams, noContent } from '../wire';
import { getInbox, readAll, readOne } from './service';

export const notificationRoutes: FastifyPluginAsyncZod<{ market: Market }> = async (
  app,
  { market: { store } },
) => {
  app.get(
    '/notifications',
    { schema: { summary: 'My inbox', querystring: pageQuery, response: { 200: inboxPageShape } } },
    (request) => getInbox(store, request.caller.userId, request.query),
  );

  app.post(
    '/notifications/:id/read',
    { schema: { summary: 'Mark one notification as read', params: idParams, response: noContent } },
    async (request, reply) =>
      reply.code(204).send(await readOne(store, request.caller.userId, request.params.id)),
  );

  app.post(
    '/notifications/read',
    { schema: { summary: 'Mark all my notifications as read', response: noContent } },
    async (request, reply) => reply.code(204).send(await readAll(store, request.caller.userId)),
  );
};
