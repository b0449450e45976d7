import { newOrderBody, ORDER_TRANSITIONS, ordersQuery, rejectBody } from '@poultry-market/domain';
import { countsShape, orderPageShape, orderShape } from '@poultry-market/domain/shapes';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Market } from '../context';
import { idempotencyHeader } from '../idempotency/service';
import { idParams } from '../wire';
import { actOnOrder, countMine, getOrder, listMyOrders, placeOrder } from './service';

const oneOrder = { params: idParams, response: { 200: orderShape } };

export const orderRoutes: FastifyPluginAsyncZod<{ market: Market }> = async (app, { market }) => {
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
        headers: idempotencyHeader,
        body: newOrderBody,
        response: { 201: orderShape },
      },
    },
    async ({ trader, body, headers }, reply) =>
      reply.code(201).send(await placeOrder(market, trader, body, headers['idempotency-key'])),
  );

  app.get('/orders/:id', { schema: { summary: 'One order', ...oneOrder } }, (request) =>
    getOrder(store, request.trader, request.params.id),
  );

  for (const action of ['accept', 'cancel', 'complete'] as const) {
    const { from, to, by } = ORDER_TRANSITIONS[action];
    app.post(
      `/orders/:id/${action}`,
      { config: { access: by }, schema: { summary: `Move an order from ${from} to ${to}`, ...oneOrder } },
      (request) => actOnOrder(market, request.trader, request.params.id, action),
    );
  }

  app.post(
    '/orders/:id/reject',
    {
      config: { access: ORDER_TRANSITIONS.reject.by },
      schema: { summary: 'Reject a pending order, with or without a reason', body: rejectBody, ...oneOrder },
    },
    (request) => actOnOrder(market, request.trader, request.params.id, 'reject', request.body),
  );
};
