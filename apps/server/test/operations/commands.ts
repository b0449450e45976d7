import pg from 'pg';
import { expect, onTestFinished } from 'vitest';

import { createTestDatabase } from '../support/postgres';
import { runCommand, startServer } from '../support/server-process';
import { overHttp } from '../support/traders';
import { SAMPLE } from './contents';

export type Env = Record<string, string>;

export async function succeeds(args: string[], env: Env) {
  const result = await runCommand(args, env);
  expect(result).toMatchObject({ code: 0, stderr: '' });
  return result.stdout;
}

export async function failsInOneLine(args: string[], env: Env, message: RegExp) {
  const { code, stderr } = await runCommand(args, env);
  expect(stderr).toMatch(message);
  expect(stderr).toMatch(/^.+\n$/);
  expect(code).toBe(1);
  return stderr;
}

export async function serving(env: Env, args?: string[]) {
  const server = await startServer(env, args);
  onTestFinished(async () => void (await server.kill()));
  return { ...server, transport: overHttp(server.url) };
}

export async function sql(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function sampleOnPostgres() {
  const env = { DATABASE_URL: await createTestDatabase() };
  await succeeds(['restore', SAMPLE], env);
  return env;
}
