// The shipped server, and traders who reach it through the API to set a scene or to check one.
import { cp } from 'node:fs/promises';
import path from 'node:path';

import type { Role } from '@poultry-market/domain';

import { runCommand, startServer, tempDir } from '../../apps/server/test/support/server-process';
import { Client, overHttp, signUp, type Trader } from '../../apps/server/test/support/traders';

export const SUPPORT_CONTACT = 'Souk desk: 05 28 00 00 00';

const PROFILES = {
  farmer: { displayName: 'Ferme Atlas', phone: '+212611223344' },
  wholesaler: { displayName: 'Volailles du Sud', phone: '+212755667788' },
};

export const emptyDataDir = () => path.join(process.env.TEST_SCRATCH_DIR!, 'empty');

export async function openMarket(settings: Record<string, string> = {}, root?: string) {
  const dataDir = tempDir();
  await cp(emptyDataDir(), dataDir, { recursive: true });
  const server = await startServer({ DATA_DIR: dataDir, SUPPORT_CONTACT, ...settings }, ['serve'], root);
  const transport = overHttp(server.url);
  const farmers: Trader[] = [];

  async function join(role: Role, profile: Record<string, string> = {}) {
    const trader = await (await signUp(transport)).onboard(role, { ...PROFILES[role], ...profile });
    if (role === 'farmer') farmers.push(trader);
    return trader;
  }

  return {
    url: server.url,
    anyone: new Client(transport),
    newcomer: () => signUp(transport),
    farmer: (profile?: Record<string, string>) => join('farmer', profile),
    wholesaler: (profile?: Record<string, string>) => join('wholesaler', profile),
    /** Active offers are all that strangers share, and deleting a farmer closes theirs. */
    empty: () => Promise.all(farmers.splice(0).map((farmer) => farmer.send('DELETE', '/me'))),
    /** What the operator's command prints, run beside the server. */
    command: async (...args: string[]) => (await runCommand(args, { DATA_DIR: dataDir })).stdout,
    close: server.stop,
  };
}

export type Market = Awaited<ReturnType<typeof openMarket>>;
