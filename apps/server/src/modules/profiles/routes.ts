import { profileBody, profilePatchBody } from '@poultry-market/domain';
import { meShape } from '@poultry-market/domain/shapes';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Market } from '../context';
import { keyHeader, keyOf } from '../idempotency/keys';
import { noContent } from '../wire';
import { deleteAccount, updateProfile } from './service';

const config = { access: 'signed-in' } as const;

export const profileRoutes: FastifyPluginAsyncZod<{ market: Market }> = async (app, { market }) => {
  app.put(
    '/me',
    {
      config,
      schema: {
        summary: 'Save my profile',
        headers: keyHeader,
        body: profileBody,
        response: { 200: meShape },
      },
    },
    (request) => updateProfile(market, request.caller.userId, request.body, keyOf(request)),
  );

  app.patch(
    '/me',
    {
      schema: {
        summary: 'Change part of my profile',
        headers: keyHeader,
        body: profilePatchBody,
        response: { 200: meShape },
      },
    },
    (request) => updateProfile(market, request.caller.userId, request.body, keyOf(request)),
  );

  app.delete(
    '/me',
    { config, schema: { summary: 'Delete my account', headers: keyHeader, response: noContent } },
    async (request, reply) =>
      reply.code(204).send(await deleteAccount(market, request.caller.userId, keyOf(request))),
  );
};
