import { deviceTokenBody, identifierBody, passwordBody } from '@poultry-market/domain';
import { meShape, settledShape } from '@poultry-market/domain/shapes';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Store } from '../../db/store';
import type { Market } from '../context';
import { keyHeader, keyOf, keyParams } from '../idempotency/keys';
import { noContent } from '../wire';
import { registerDevice } from './devices';
import {
  changeIdentifier,
  changePassword,
  confirmPassword,
  getAccount,
  getMe,
  settleRequest,
} from './service';

const config = { access: 'signed-in' } as const;
const currentPasswordOnly = passwordBody.pick({ currentPassword: true }).loose();

/** A wrong current password is answered before any fault in the rest. */
async function refuseIfInvalid(
  store: Store,
  { caller, body, validationError }: FastifyRequest,
): Promise<void> {
  if (!validationError) return;
  const current = currentPasswordOnly.safeParse(body).data?.currentPassword;
  if (current !== undefined)
    await confirmPassword(store, caller, await getAccount(store, caller.userId), current);
  throw validationError;
}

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
      await refuseIfInvalid(store, request);
      const key = keyOf(request, { body: false });
      return reply.code(204).send(await changePassword(store, request.caller, request.body, key));
    },
  );

  app.put(
    '/me/identifier',
    {
      config,
      attachValidation: true,
      schema: {
        summary: 'Change the phone or e-mail that I sign in with',
        headers: keyHeader,
        body: identifierBody,
        response: { 200: meShape },
      },
    },
    async (request) => {
      await refuseIfInvalid(store, request);
      const key = keyOf(request, { body: request.body.identifier });
      return changeIdentifier(store, request.caller, request.body, key);
    },
  );

  app.put(
    '/me/device-token',
    {
      config,
      schema: { summary: "Store this device's push token", body: deviceTokenBody, response: noContent },
    },
    async (request, reply) => reply.code(204).send(await registerDevice(store, request.caller, request.body)),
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
