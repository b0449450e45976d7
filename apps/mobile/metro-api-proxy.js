const http = require('node:http');

/** The web app calls its own origin, so under `npm run dev` Metro passes /api on to the server. */
function proxyApi(metroMiddleware) {
  const origin = process.env.DEV_API_ORIGIN;
  return (request, response, next) => {
    if (!origin || !request.url.startsWith('/api/')) return metroMiddleware(request, response, next);
    const { method, headers } = request;
    const upstream = http.request(origin + request.url, { method, headers }, (reply) => {
      // no-transform keeps Metro from compressing, and so from holding back, the event stream.
      response.writeHead(reply.statusCode, { ...reply.headers, 'cache-control': 'no-store, no-transform' });
      reply.on('error', () => response.destroy()).pipe(response);
    });
    upstream.on('error', () => response.destroy());
    response.on('close', () => upstream.destroy());
    request.pipe(upstream);
  };
}

module.exports = { proxyApi };
