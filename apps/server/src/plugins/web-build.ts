import path from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

/** Expo puts a hash of the content in these names, so a changed file always has a new address. */
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\./;
const NEVER_A_SCREEN = /^\/(api|_expo|assets|\.well-known)(\/|$)|\.\w+$/;

function isScreen(request: FastifyRequest): boolean {
  const [pathname = ''] = request.url.split('?');
  return !NEVER_A_SCREEN.test(pathname);
}

/** Serves the app's web build at `/`, to anyone. The build has a Brotli and a gzip twin of each text file. */
export async function webBuild(app: FastifyInstance, { dir }: { dir: string }): Promise<void> {
  await app.register(fastifyStatic, {
    root: dir,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'ignore',
    setHeaders(reply, file) {
      const isHashed = HASHED_NAME.test(path.basename(file));
      reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });

  app.get<{ Params: { '*': string } }>(
    '/*',
    { schema: { hide: true }, compress: false },
    // The app routes in the browser, so each of its screens is the same page.
    (request, reply) => reply.sendFile(isScreen(request) ? 'index.html' : request.params['*']),
  );
}
