import { inject } from 'vitest';

import { createDatabaseOn } from './postgres-cluster';

export { startCluster } from './postgres-cluster';

/** The URL of a new, empty database on the cluster that the whole run shares. */
export function createTestDatabase(): Promise<string> {
  return createDatabaseOn(inject('postgresUrl'));
}
