import {
  browseQuery,
  type MarketLimits,
  myOffersQuery,
  newOfferBody,
  offerPatchBody,
} from '@poultry-market/domain';
import { groupsShape, offerPageShape, offerShape } from '@poultry-market/domain/shapes';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Market } from '../context';
import { creationKeyOf, keyHeader, keyOf } from '../idempotency/keys';
import { idParams } from '../wire';
import { createGroupReader } from './groups';
import { browse, changeOffer, confirmOffer, createOffer, getOffer, listMyOffers } from './service';

export const offerRoutes: FastifyPluginAsyncZod<{ market: Market; limits: MarketLimits }> = async (
  app,
  { market, limits },
) => {
  const { store } = market;
  const readGroups = createGroupReader(store);

  app.get(
    '/offers',
    {
      config: { access: 'wholesaler' },
      schema: {
        summary: 'Browse active offers',
        querystring: browseQuery,
        response: { 200: offerPageShape },
      },
    },
    (request) => browse(store, request.caller.userId, request.query),
  );

  app.get(
    '/offers/groups',
    {
      schema: {
        summary: 'Active offers by region, scale type and weight class, and typical prices',
        response: { 200: groupsShape },
      },
    },
    () => readGroups(),
  );

  app.get(
    '/me/offers',
    {
      config: { access: 'farmer' },
      schema: { summary: 'My offers', querystring: myOffersQuery, response: { 200: offerPageShape } },
    },
    (request) => listMyOffers(store, request.caller.userId, request.query),
  );

  app.post(
    '/offers',
    {
      config: { access: 'farmer' },
      schema: {
        summary: 'Post an offer',
        headers: keyHeader,
        body: newOfferBody,
        response: { 201: offerShape },
      },
    },
    async (request, reply) =>
      reply
        .code(201)
        .send(await createOffer(market, limits, request.caller.userId, request.body, creationKeyOf(request))),
  );

  app.get(
    '/offers/:id',
    { schema: { summary: 'One offer', params: idParams, response: { 200: offerShape } } },
    (request) => getOffer(store, request.trader, request.params.id),
  );

  app.patch(
    '/offers/:id',
    {
      config: { access: 'farmer' },
      schema: {
        summary: 'Edit, pause, resume or close my offer',
        params: idParams,
        headers: keyHeader,
        body: offerPatchBody,
        response: { 200: offerShape },
      },
    },
    (request) => changeOffer(market, request.caller.userId, request.params.id, request.body, keyOf(request)),
  );

  app.post(
    '/offers/:id/confirm',
    {
      config: { access: 'farmer' },
      schema: {
        summary: 'Say that my offer is still for sale',
        params: idParams,
        headers: keyHeader,
        response: { 200: offerShape },
      },
    },
    (request) => confirmOffer(market, request.caller.userId, request.params.id, keyOf(request)),
  );
};
