import { afterAll, beforeAll, describe, expect } from 'vitest';
import type { AppSettings } from '../../src/app';
import { auditDatabase } from '../../src/audit/audit-database';
import { openMemoryDatabase } from '../../src/db/embedded';
import { openPostgres } from '../../src/db/postgres';
import { createTestDatabase } from './postgres';
import { type StandIn, startStandIn } from './stand-in';

export const DATABASES = [
  { name: 'embedded', open: openMemoryDatabase },
  { name: 'PostgreSQL', open: async () => openPostgres(await createTestDatabase()) },
];

/** Runs the suite on each kind of database, then audits what it left. `server` is ready once the tests run. */
export function onBothDatabases(suite: (server: StandIn) => void, settings?: Partial<AppSettings>) {
  describe.each(DATABASES)('on $name', ({ open }) => {
    const server = {} as StandIn;
    beforeAll(async () => {
      Object.assign(server, await startStandIn({ database: await open(), settings }));
    });
    afterAll(async () => {
      const violations = await auditDatabase(server.database).finally(server.close);
      expect(violations).toEqual([]);
    });
    suite(server);
  });
}
