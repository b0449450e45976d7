import { writeFileSync } from 'node:fs';
import path from 'node:path';

import pg from 'pg';
import { expect, onTestFinished } from 'vitest';

import { createTestDatabase } from '../support/postgres';
import { runCommand, startServer, tempDir } from '../support/server-process';
import { overHttp } from '../support/traders';
import { SAMPLE } from './contents';

export type Env = Record<string, string>;

/** On a busy machine, any command may take long enough to show progress. */
export async function runQuietly(args: string[], env: Env) {
  const result = await runCommand(args, env);
  return { ...result, stderr: result.stderr.replace(/^.*…\n/gm, '') };
}

/** The setting that makes each thread of a command run this CommonJS first. */
export function preloading(code: string): Env {
  const file = path.join(tempDir(), 'preload.cjs');
  writeFileSync(file, code);
  return { NODE_OPTIONS: `--require "${file}"` };
}

export const eventually = <T>(read: () => T) => expect.poll(read, { timeout: 100_000 });

export async function succeeds(args: string[], env: Env) {
  const result = await runQuietly(args, env);
  expect(result).toMatchObject({ code: 0, stderr: '' });
  return result.stdout;
}

export async function failsInOneLine(args: string[], env: Env, message: RegExp) {
  const { code, stderr } = await runQuietly(args, env);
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
