import fastifyPlugin from 'fastify-plugin';
import { ApiError } from '../modules/api-error';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Answers an app of any age. */
    anyVersion?: boolean;
  }
}

const VERSION = /^\d+\.\d+\.\d+/;
const byNumbers = new Intl.Collator('en', { numeric: true });

/** Turns away an app that is older than `minimum`. A caller that names no version is no app, and passes. */
export const appVersion = fastifyPlugin<{ minimum?: string }>(async (app, { minimum }) => {
  if (minimum === undefined) return;
  app.addHook('onRequest', async (request) => {
    const [version = minimum] = VERSION.exec(String(request.headers['app-version'])) ?? [];
    if (byNumbers.compare(version, minimum) < 0 && !request.routeOptions.config.anyVersion) {
      throw new ApiError('update_required');
    }
  });
});
