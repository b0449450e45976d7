import type { Info } from '@poultry-market/domain';
import { infoShape } from '@poultry-market/domain/shapes';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Database } from '../../db/database';
import { DatabaseUnavailableError, type Store } from '../../db/store';
import { createHealthCheck } from './service';

export const systemRoutes: FastifyPluginAsyncZod<{ database: Database; store: Store; info: Info }> = async (
  app,
  { database, store, info },
) => {
  const checkHealth = createHealthCheck(store);

  app.get(
    '/health',
    {
      config: { access: 'public', uncounted: true, anyVersion: true },
      schema: {
        summary: 'Whether the database answers, and its files can grow',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await checkHealth();
      await database.checkRoom?.().catch((error: unknown) => {
        throw new DatabaseUnavailableError(error);
      });
      return { status: 'ok' as const };
    },
  );

  app.get(
    '/info',
    {
      config: { access: 'public', anyVersion: true },
      schema: { summary: 'About this server', response: { 200: infoShape } },
    },
    async () => info,
  );

  app.get('/openapi.json', { config: { access: 'public' }, schema: { summary: 'This document' } }, async () =>
    app.swagger(),
  );
};
