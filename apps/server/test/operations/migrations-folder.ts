import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { onTestFinished, vi } from 'vitest';

import * as paths from '../../src/paths';
import { tempDir } from '../support/server-process';

/** Until the test ends, the server reads a copy of its migrations in which this file is rewritten. */
export function rewriteMigrationFile(name: string, rewrite: (text: string) => string) {
  const folder = tempDir();
  cpSync(paths.migrationsDir, folder, { recursive: true });
  const file = path.join(folder, name);
  writeFileSync(file, rewrite(readFileSync(file, { encoding: 'utf8', flag: 'a+' })));
  const spy = vi.spyOn(paths, 'migrationsDir', 'get').mockReturnValue(folder);
  onTestFinished(() => spy.mockRestore());
}

/** The migrations as a later release might have them. */
export function addMigration(sql: string) {
  rewriteMigrationFile('later.sql', () => sql);
  rewriteMigrationFile('meta/_journal.json', (text) => {
    const journal = JSON.parse(text);
    journal.entries.push({ tag: 'later', when: journal.entries.at(-1).when + 1 });
    return JSON.stringify(journal);
  });
}
