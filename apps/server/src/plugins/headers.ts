import fastifyHelmet from '@fastify/helmet';
import fastifyPlugin from 'fastify-plugin';

/** Phones on prepaid data pay for each of these on every poll, and JSON needs no more. */
export const API_HEADERS = { 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' };

export const apiHeaders = fastifyPlugin(async (app) => {
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(API_HEADERS);
    done();
  });
});

/** Requests are not upgraded to HTTPS, since the web build must also work over plain HTTP on a local network. */
export const pageHeaders = fastifyPlugin(async (app) => {
  await app.register(fastifyHelmet, {
    frameguard: { action: 'deny' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'"],
        // React Native for Web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
});
