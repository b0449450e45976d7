// The server for tests: the real routes, with only the limits lifted, on a database of their own.
import { randomUUID } from 'node:crypto';
import { type Me, NO_MARKET_LIMITS, type Role } from '@poultry-market/domain';
import { drizzle } from 'drizzle-orm/node-postgres';
import { createSigner } from 'fast-jwt';
import { type AppSettings, buildApp } from '../../src/app';
import type { Database } from '../../src/db/database';
import { openMemoryDatabase } from '../../src/db/embedded';
import { migrate } from '../../src/db/migrate';
import { sessions, users } from '../../src/db/schema';
import { hashPassword } from '../../src/modules/accounts';
import { createTokens } from '../../src/modules/accounts/tokens';
import { Client, newEmail, newPhone, overInject, PASSWORD, Trader, type Transport } from './traders';

export const TEST_SECRET = 'a secret that only the tests sign with';

export const TEST_SETTINGS: AppSettings = {
  tokenSecret: TEST_SECRET,
  accessTokenSeconds: 900,
  rateLimitPerMinute: 1_000_000,
  limits: NO_MARKET_LIMITS,
  trustProxy: false,
  supportContact: null,
  logLevel: 'error',
};

/** A farmer who signs in with PASSWORD. */
export const TEST_USER = {
  id: '11111111-1111-4111-8111-111111111111',
  identifier: 'test@example.com',
  role: 'farmer',
  displayName: 'Test Farmer',
  region: 'MA-09',
  phone: '+212600000001',
} as const;
const TEST_SESSION_ID = '22222222-2222-4222-8222-222222222222';

/** The same on every run. It passes the usual checks: signed with the test secret, for a session that is seeded. */
export const FIXED_TOKEN = createSigner({ key: TEST_SECRET })({
  sub: TEST_USER.id,
  sid: TEST_SESSION_ID,
  role: TEST_USER.role,
  iat: Date.UTC(2026, 0) / 1000,
  exp: Date.UTC(2100, 0) / 1000,
});

const tokens = createTokens(TEST_SECRET, 3600);
let knownHash: Promise<string> | undefined;

async function seedSession(database: Database, user: Omit<Me, 'createdAt'>, sid: string) {
  const db = drizzle(database.pool);
  const passwordHash = await (knownHash ??= hashPassword(PASSWORD));
  const [saved] = await db
    .insert(users)
    .values({ ...user, passwordHash })
    .returning({ createdAt: users.createdAt });
  await db.insert(sessions).values({ id: sid, userId: user.id });
  return {
    accessToken: tokens.signAccess({ sub: user.id, sid, role: user.role }),
    refreshToken: tokens.signRefresh({ sid, generation: 1 }),
    user: { ...user, createdAt: new Date(saved!.createdAt).toISOString() },
  };
}

/** A signed-in user written straight to the database, which spares a password hash. The server must use TEST_SECRET. */
export async function seedTrader(database: Database, transport: Transport, role: Role | null) {
  const profile = role
    ? { displayName: `A ${role}`, region: 'MA-09' as const, phone: newPhone() }
    : { displayName: null, region: null, phone: null };
  const user = { id: randomUUID(), identifier: newEmail(), role, ...profile };
  return new Trader(transport, await seedSession(database, user, randomUUID()));
}

/** On an in-memory database unless given an empty one. Closing it closes the database too. */
export async function startStandIn(options: { database?: Database; settings?: Partial<AppSettings> } = {}) {
  const database = options.database ?? (await openMemoryDatabase());
  await migrate(database);
  const app = await buildApp(database, { ...TEST_SETTINGS, ...options.settings });
  const transport = overInject(app);
  const testSession = await seedSession(database, TEST_USER, TEST_SESSION_ID);
  let origin: Promise<string> | undefined;
  return {
    app,
    database,
    transport,
    anyone: new Client(transport),
    testUser: new Trader(transport, { ...testSession, accessToken: FIXED_TOKEN }),
    newcomer: () => seedTrader(database, transport, null),
    farmer: () => seedTrader(database, transport, 'farmer'),
    wholesaler: () => seedTrader(database, transport, 'wholesaler'),
    /** Also serves it on a free port, and gives the origin. */
    listen: () => (origin ??= app.listen({ host: '127.0.0.1', port: 0 })),
    async close() {
      await app.close();
      await database.close();
    },
  };
}

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;
