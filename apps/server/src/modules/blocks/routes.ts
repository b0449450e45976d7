import { pageQuery } from '@poultry-market/domain';
import { blockedPageShape } from '@poultry-market/domain/shapes';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Market } from '../context';
import { keyHeader, keyOf } from '../idempotency/keys';
import { idParams, noContent } from '../wire';
import { block, getBlocked, unblock } from './service';

const oneBlock = { params: z.object({ userId: idParams.shape.id }), headers: keyHeader, response: noContent };

export const blockRoutes: FastifyPluginAsyncZod<{ market: Market }> = async (app, { market }) => {
  app.get(
    '/me/blocks',
    {
      schema: { summary: 'Whom I have blocked', querystring: pageQuery, response: { 200: blockedPageShape } },
    },
    (request) => getBlocked(market.store, request.trader, request.query),
  );

  app.put(
    '/me/blocks/:userId',
    { schema: { summary: 'Block a trader of the other role', ...oneBlock } },
    async (request, reply) =>
      reply.code(204).send(await block(market, request.trader, request.params.userId, keyOf(request))),
  );

  app.delete(
    '/me/blocks/:userId',
    { schema: { summary: 'Lift my block', ...oneBlock } },
    async (request, reply) =>
      reply.code(204).send(await unblock(market, request.trader, request.params.userId, keyOf(request))),
  );
};
