import { expect, it } from 'vitest';
import { readConfig } from '../../src/config';
import { answerOf } from '../support/traders';
import { ROUTES, sharedServer } from './routes';

const server = sharedServer({ minAppVersion: readConfig({ MIN_APP_VERSION: '1.9.2' }).minAppVersion });
const withNoMinimum = sharedServer();
const from = (version: string) => ({ 'app-version': version });

it.each(ROUTES)('$name tells an older app to update, unless it is /health or /info', async (route) => {
  const answer = await answerOf(
    server.testUser.send(route.method, route.pathOf({ id: 'any' }), undefined, from('1.9.1')),
  );
  expect(answer).toBe(['GET /health', 'GET /info'].includes(route.name) ? '200' : '426 update_required');
});

it.each([
  ['0.99.99', '426 update_required'],
  ['1.8.10-beta', '426 update_required'],
  ['1.9.2', '200'],
  ['1.9.10', '200'],
  ['1.10.0', '200'],
  ['', '200'],
  ['no version', '200'],
])('compares "%s" with 1.9.2 by its numbers', async (version, answer) => {
  expect(await answerOf(server.testUser.send('GET', '/me', undefined, from(version)))).toBe(answer);
});

it('serves a caller that names no version, and any app when no minimum is set', async () => {
  expect(await answerOf(server.testUser.get('/me'))).toBe('200');
  expect(await answerOf(withNoMinimum.testUser.send('GET', '/me', undefined, from('0.0.1')))).toBe('200');
});

it('refuses a minimum that is no version', () => {
  expect(() => readConfig({ MIN_APP_VERSION: 'v2' })).toThrow('MIN_APP_VERSION must be');
});
