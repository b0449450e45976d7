import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import type { Client } from './traders';

/** For `expect.poll`: only a test that is going to fail waits this long. */
export const PATIENTLY = { timeout: 60_000, interval: 10 };

/** Resolves once the server has answered, so no later event can be missed. */
export async function openEvents(origin: string, user: Client) {
  const headers = { authorization: `Bearer ${user.token}`, 'accept-encoding': 'br, gzip' };
  const [response] = (await once(get(`${origin}/api/events`, { headers }), 'response')) as [IncomingMessage];
  let text = '';
  response.setEncoding('utf8').on('data', (chunk) => (text += chunk));
  return {
    response,
    ended: new Promise<void>((resolve) => response.once('close', resolve)),
    text: () => text,
    orderIds: () =>
      [...text.matchAll(/^event: order\ndata: (.*)\n\n/gm)].map(([, data]) => JSON.parse(data!).orderId),
  };
}
