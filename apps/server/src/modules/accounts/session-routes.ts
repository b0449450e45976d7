import { normalizeIP } from '@fastify/rate-limit';
import { loginBody, refreshBody, registerBody } from '@poultry-market/domain';
import { sessionShape } from '@poultry-market/domain/shapes';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { keyHeader, keyOf } from '../idempotency/keys';
import { noContent } from '../wire';
import { admitByRefreshToken, BY_REFRESH_TOKEN } from './by-refresh-token';
import type { Sessions } from './sessions';

export const sessionRoutes: FastifyPluginAsyncZod<{ sessions: Sessions }> = async (app, { sessions }) => {
  app.post(
    '/auth/register',
    {
      config: { access: 'public', signsIn: true },
      schema: {
        summary: 'Create an account',
        headers: keyHeader,
        body: registerBody,
        response: { 201: sessionShape },
      },
    },
    async (request, reply) =>
      reply
        .code(201)
        .send(
          await sessions.register(request.body, normalizeIP(request.ip), keyOf(request, { body: false })),
        ),
  );

  app.post(
    '/auth/login',
    {
      config: { access: 'public', signsIn: true },
      schema: { summary: 'Sign in', body: loginBody, response: { 200: sessionShape } },
    },
    (request) => sessions.signIn(request.body, normalizeIP(request.ip)),
  );

  app.post(
    '/auth/refresh',
    {
      ...BY_REFRESH_TOKEN,
      schema: { summary: 'Get new tokens', body: refreshBody, response: { 200: sessionShape } },
    },
    async (request) => {
      const { session, claims } = await admitByRefreshToken(request, sessions, request.body.refreshToken);
      return sessions.refresh(session, claims);
    },
  );

  app.post(
    '/auth/logout',
    { config: { access: 'signed-in' }, schema: { summary: 'End this session', response: noContent } },
    async (request, reply) => reply.code(204).send(await sessions.signOut(request.caller.sessionId)),
  );
};
