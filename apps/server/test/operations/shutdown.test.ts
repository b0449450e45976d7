import { once } from 'node:events';
import { Agent, type IncomingMessage, request } from 'node:http';

import { expect, it, onTestFinished } from 'vitest';

import { createTestDatabase } from '../support/postgres';
import { startServer } from '../support/server-process';
import { newEmail, overHttp, PASSWORD, signUp } from '../support/traders';

it.each(['SIGTERM', 'SIGINT'])(
  '%s, even twice, finishes the request in flight and ends the streams',
  async (signal) => {
    const server = await startServer({ DATABASE_URL: await createTestDatabase() });
    onTestFinished(async () => void (await server.kill()));
    const { token } = await signUp(overHttp(server.url), 'farmer');
    const stream = await fetch(`${server.url}/api/events`, { headers: { authorization: `Bearer ${token}` } });
    const inFlight = request(`${server.url}/api/auth/register`, {
      method: 'POST',
      agent: new Agent({ keepAlive: true }),
      headers: { 'content-type': 'application/json', expect: '100-continue' },
    });
    await once(inFlight, 'continue');

    process.kill(server.pid, signal);
    // The stream's end shows that the shutdown has begun.
    await stream.text();
    const stopped = server.stop();
    const [reply] = (await once(
      inFlight.end(JSON.stringify({ identifier: newEmail(), password: PASSWORD })),
      'response',
    )) as [IncomingMessage];
    expect(reply.resume().statusCode).toBe(201);
    expect(await stopped).toMatchObject({ code: 0, stderr: '' });
  },
);
