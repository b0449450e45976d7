import { afterAll, beforeAll, expect, test } from 'vitest';
import { FIXED_TOKEN, type StandIn, startStandIn, TEST_USER } from '../support/stand-in';
import { answerOf, Client, overHttp, PASSWORD } from '../support/traders';

let server: StandIn;
beforeAll(async () => {
  server = await startStandIn();
});
afterAll(() => server.close());

test('the test user signs in with the one known password', async () => {
  expect((await server.anyone.login(TEST_USER.identifier, PASSWORD)).body.user).toMatchObject(TEST_USER);
  expect(await answerOf(server.anyone.login(TEST_USER.identifier, 'another one'))).toBe(
    '401 wrong_credentials',
  );
});

test('the fixed token is an ordinary one, which ends with its session', async () => {
  const client = new Client(overHttp(await server.listen()), FIXED_TOKEN);
  expect(await client.read('/me')).toMatchObject(TEST_USER);
  expect(await answerOf(client.send('POST', '/auth/logout'))).toBe('204');
  expect(await answerOf(client.get('/me'))).toBe('401 unauthenticated');
});
