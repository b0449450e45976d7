import {
  acceptBody,
  completeBody,
  type MarketLimits,
  newOrderBody,
  ORDER_ACTIONS,
  ORDER_TRANSITIONS,
  type OrderAction,
  type OrderActionInput,
  ordersQuery,
  rejectBody,
  weighBody,
} from '@poultry-market/domain';
import { countsShape, orderPageShape, orderShape } from '@poultry-market/domain/shapes';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import type { Market } from '../context';
import { creationKeyOf, keyHeader, keyOf } from '../idempotency/keys';
import { idOf, idParams } from '../wire';
import { actOnOrder, countMine, getOrder, listMyOrders, placeOrder, weighOrder } from './service';

const oneOrder = { params: idParams, response: { 200: orderShape } };

const ACTION_BODIES: Partial<Record<OrderAction, z.ZodType<OrderActionInput>>> = {
  accept: acceptBody,
  reject: rejectBody,
  complete: completeBody,
};

export const orderRoutes: FastifyPluginAsyncZod<{ market: Market; limits: MarketLimits }> = async (
  app,
  { market, limits },
) => {
  const { store } = market;

  app.get(
    '/orders',
    { schema: { summary: 'My orders', querystring: ordersQuery, response: { 200: orderPageShape } } },
    (request) => listMyOrders(store, request.trader, request.query),
  );

  app.get(
    '/me/counts',
    { schema: { summary: 'My offers and orders, counted by status', response: { 200: countsShape } } },
    (request) => countMine(store, request.trader),
  );

  app.post(
    '/orders',
    {
      config: { access: 'wholesaler' },
      schema: {
        summary: 'Place an order',
        headers: keyHeader,
        body: newOrderBody,
        response: { 201: orderShape },
      },
    },
    async (request, reply) => {
      const order = { ...request.body, offerId: idOf(request.body.offerId) };
      return reply
        .code(201)
        .send(await placeOrder(market, limits, request.trader, order, creationKeyOf(request, order)));
    },
  );

  app.get('/orders/:id', { schema: { summary: 'One order', ...oneOrder } }, (request) =>
    getOrder(store, request.trader, request.params.id),
  );

  for (const action of ORDER_ACTIONS) {
    const { from, to, by } = ORDER_TRANSITIONS[action];
    const body = ACTION_BODIES[action];
    app.post(
      `/orders/:id/${action}`,
      {
        config: { access: by },
        schema: {
          summary: `Move an order from ${from} to ${to}`,
          headers: keyHeader,
          ...(body && { body }),
          ...oneOrder,
        },
      },
      (request) =>
        actOnOrder(
          market,
          request.trader,
          request.params.id,
          action,
          request.body as OrderActionInput,
          keyOf(request),
        ),
    );
  }

  app.put(
    '/orders/:id/loaded-kg',
    {
      config: { access: 'farmer' },
      schema: {
        summary: 'Correct the weighed kilos of a completed order',
        headers: keyHeader,
        body: weighBody,
        ...oneOrder,
      },
    },
    (request) => weighOrder(market, request.trader, request.params.id, request.body, keyOf(request)),
  );
};
