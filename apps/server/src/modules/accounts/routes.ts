import { deviceTokenBody, passwordBody } from '@poultry-market/domain';
import { meShape, settledShape } from '@poultry-market/domain/shapes';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Market } from '../context';
import { keyHeader, keyOf, keyParams } from '../idempotency/keys';
import { noContent } from '../wire';
import { changePassword, confirmPassword, getAccount, getMe, registerDevice, settleRequest } from './service';

const config = { access: 'signed-in' } as const;
const currentPasswordOnly = passwordBody.pick({ currentPassword: true }).loose();

export const accountRoutes: FastifyPluginAsyncZod<{ market: Market }> = async (app, { market }) => {
  const { store } = market;

  app.get('/me', { config, schema: { summary: 'My account', response: { 200: meShape } } }, (request) =>
    getMe(store, request.caller.userId),
  );

  app.put(
    '/me/password',
    {
      config,
      attachValidation: true,
      schema: {
        summary: 'Change my password and end my other sessions',
        headers: keyHeader,
        body: passwordBody,
        response: noContent,
      },
    },
    async (request, reply) => {
      const { caller, body, validationError } = request;
      if (validationError) {
        // A wrong current password is answered before any fault in the rest.
        const current = currentPasswordOnly.safeParse(body).data?.currentPassword;
        if (current !== undefined)
          await confirmPassword(store, await getAccount(store, caller.userId), current);
        throw validationError;
      }
      return reply
        .code(204)
        .send(await changePassword(store, caller, body, keyOf(request, { withBody: false })));
    },
  );

  app.put(
    '/me/device-token',
    {
      config,
      schema: { summary: "Store this device's push token", body: deviceTokenBody, response: noContent },
    },
    async (request, reply) =>
      reply.code(204).send(await registerDevice(store, request.caller.userId, request.body)),
  );

  app.delete(
    '/requests/:key',
    {
      config,
      schema: {
        summary: "Learn whether an idempotency key's write happened, and if not, see that it never does",
        params: keyParams,
        response: { 200: settledShape, ...noContent },
      },
    },
    async ({ caller, params }, reply) => {
      const settled = await settleRequest(store, caller.userId, params.key);
      return settled ? reply.code(200).send(settled) : reply.code(204).send();
    },
  );
};
