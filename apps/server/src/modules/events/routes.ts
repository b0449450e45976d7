import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Streams } from './streams';

const eventStream = {
  description:
    '`order` with data `{ orderId }` after each change to an order of the caller, `changed` after any other change that GET /me/changes has for them, and `resync` when some may have been lost',
  content: { 'text/event-stream': { schema: z.string() } },
};

export const eventRoutes: FastifyPluginAsyncZod<{ streams: Streams }> = async (app, { streams }) => {
  app.get(
    '/events',
    {
      exposeHeadRoute: false,
      schema: { summary: 'Hear of changes to what is mine', response: { 200: eventStream } },
    },
    (request, reply) => {
      reply.hijack();
      reply.raw.writeHead(200, {
        'content-type': 'text/event-stream',
        'cache-control': 'no-store, no-transform',
        'x-content-type-options': 'nosniff',
        // Or nginx would hold the events back.
        'x-accel-buffering': 'no',
        connection: 'close',
      });
      streams.open(request.caller, reply.raw);
    },
  );
};
