// Every route of the API, who may call it, and one request that succeeds. Written from the contract, not the code.
import { afterAll, beforeAll } from 'vitest';
import type { AppSettings } from '../../src/app';
import { openPostgres } from '../../src/db/postgres';
import { createTestDatabase } from '../support/postgres';
import { type StandIn, startStandIn } from '../support/stand-in';
import { dayFromNow, type Method, newEmail, offerTerms, orderIn, PASSWORD } from '../support/traders';

export async function startGuardedServer(settings?: Partial<AppSettings>) {
  return startStandIn({ database: await openPostgres(await createTestDatabase()), settings });
}

/** One server for a whole file, ready once its tests run. */
export function sharedServer(settings?: Partial<AppSettings>) {
  const server = {} as StandIn;
  beforeAll(async () => void Object.assign(server, await startGuardedServer(settings)));
  afterAll(() => server.close());
  return server;
}

/** Two traders with a pending, an accepted and a completed order between them, and an offer that nobody has ordered on. */
export async function setScene(server: Pick<StandIn, Role>) {
  const [farmer, wholesaler] = await Promise.all([server.farmer(), server.wholesaler()]);
  const [pending, accepted, completed, offer] = await Promise.all([
    orderIn('pending', farmer, wholesaler),
    orderIn('accepted', farmer, wholesaler),
    orderIn('completed', farmer, wholesaler),
    farmer.offer(),
  ]);
  await farmer.edit({ id: pending.offerId }, { status: 'paused' });
  const noticeOf = {
    farmer: (await farmer.inbox()).items[0]!,
    wholesaler: (await wholesaler.inbox()).items[0]!,
  };
  return { farmer, wholesaler, pending, accepted, completed, offer, noticeOf };
}

export type Scene = Awaited<ReturnType<typeof setScene>>;
type Role = 'farmer' | 'wholesaler';
type Fields = Record<string, unknown>;

interface Sample {
  /** Something of the scene's traders, which no stranger may reach. */
  id?: string;
  key?: string;
  body?: Fields;
  query?: Fields;
}

type Row = [
  route: `${Method} /${string}`,
  openTo: 'anyone' | 'signed in' | 'either role' | Role,
  sample?: (scene: Scene, role: Role) => Sample,
];

const paged =
  (query: Fields = {}) =>
  () => ({ query: { limit: 5, cursor: undefined, ...query } });

const otherTrader = (scene: Scene, role: Role) => ({
  id: scene[role === 'farmer' ? 'wholesaler' : 'farmer'].id,
});
const deviceId = 'one-installation-of-the-app';

const ROWS: Row[] = [
  [
    'POST /auth/register',
    'anyone',
    () => ({ body: { identifier: newEmail(), password: PASSWORD, deviceId } }),
  ],
  [
    'POST /auth/login',
    'anyone',
    ({ farmer }) => ({ body: { identifier: farmer.me.identifier, password: PASSWORD, deviceId } }),
  ],
  ['POST /auth/refresh', 'anyone', ({ farmer }) => ({ body: { refreshToken: farmer.session.refreshToken } })],
  ['GET /health', 'anyone'],
  ['GET /offers/:id/figures', 'anyone', ({ offer }) => ({ id: offer.id })],
  [
    'POST /auth/news',
    'anyone',
    (scene, role) => ({
      body: { refreshToken: scene[role].session.refreshToken, after: scene.noticeOf[role].id },
    }),
  ],
  ['GET /info', 'anyone'],
  ['GET /openapi.json', 'anyone'],
  ['POST /auth/logout', 'signed in'],
  ['GET /me', 'signed in'],
  [
    'PUT /me',
    'signed in',
    (_, role) => ({ body: { displayName: 'New', role, region: 'MA-01', phone: '0612345678' } }),
  ],
  [
    'PATCH /me',
    'either role',
    (_, role) => ({ body: { displayName: 'New', role, region: 'MA-01', phone: '0612345678' } }),
  ],
  ['DELETE /requests/:key', 'signed in', () => ({ key: 'lost' })],
  [
    'PUT /me/password',
    'signed in',
    () => ({ body: { currentPassword: PASSWORD, newPassword: 'four hens now' } }),
  ],
  [
    'PUT /me/identifier',
    'signed in',
    () => ({ body: { identifier: newEmail(), currentPassword: PASSWORD } }),
  ],
  ['PUT /me/device-token', 'signed in', () => ({ body: { token: 'a device', platform: 'android' } })],
  ['DELETE /me', 'signed in'],
  ['GET /me/counts', 'either role'],
  ['GET /me/changes', 'either role', () => ({ query: { since: undefined } })],
  ['GET /me/offers', 'farmer', paged({ status: 'active' })],
  [
    'GET /offers',
    'wholesaler',
    paged({
      region: 'MA-09',
      minKg: 1,
      maxKg: 3,
      scale: 'public_weighbridge',
      minStockKg: 100,
      availableBy: dayFromNow(3),
      sort: 'newest',
    }),
  ],
  ['GET /offers/groups', 'either role'],
  ['POST /offers', 'farmer', () => ({ body: offerTerms({ note: 'Ready', label: 'House 1' }) })],
  ['GET /offers/:id', 'either role', ({ pending }) => ({ id: pending.offerId })],
  [
    'PATCH /offers/:id',
    'farmer',
    ({ offer }) => ({
      id: offer.id,
      body: offerTerms({
        note: 'Later',
        status: 'paused',
        remainingKg: undefined,
        label: 'House 2',
        rejectPending: true,
        rejectOnly: [],
        sellsOut: false,
      }),
    }),
  ],
  ['POST /offers/:id/confirm', 'farmer', ({ offer }) => ({ id: offer.id })],
  ['GET /orders', 'either role', paged({ status: 'pending,accepted', offerId: undefined, sort: 'newest' })],
  [
    'POST /orders',
    'wholesaler',
    ({ offer }) => ({
      body: {
        offerId: offer.id,
        requestedKg: 10,
        message: 'Hello',
        termsVersion: 1,
        availableFrom: offer.availableFrom,
        pickupAt: `${offer.availableFrom}T23:00:00Z`,
      },
    }),
  ],
  ['GET /orders/:id', 'either role', ({ accepted }) => ({ id: accepted.id })],
  ['POST /orders/:id/accept', 'farmer', ({ pending }) => ({ id: pending.id, body: { sellsOut: false } })],
  [
    'POST /orders/:id/reject',
    'farmer',
    ({ pending }) => ({ id: pending.id, body: { reason: 'No', reasonCode: 'price_moved' } }),
  ],
  ['POST /orders/:id/cancel', 'wholesaler', ({ pending }) => ({ id: pending.id })],
  [
    'POST /orders/:id/complete',
    'farmer',
    ({ accepted }) => ({ id: accepted.id, body: { loadedKg: 104, sellsOut: false } }),
  ],
  [
    'PUT /orders/:id/loaded-kg',
    'farmer',
    ({ completed }) => ({ id: completed.id, body: { loadedKg: 96, sellsOut: false } }),
  ],
  ['GET /notifications', 'either role', paged()],
  ['POST /notifications/:id/read', 'either role', ({ noticeOf }, role) => ({ id: noticeOf[role].id })],
  ['POST /notifications/read', 'either role', ({ accepted }) => ({ body: { orderId: accepted.id } })],
  ['GET /me/blocks', 'either role', paged()],
  ['PUT /me/blocks/:userId', 'either role', otherTrader],
  ['DELETE /me/blocks/:userId', 'either role', otherTrader],
  [
    'POST /reports',
    'either role',
    ({ accepted }) => ({ body: { offerId: undefined, orderId: accepted.id, reason: 'abuse', note: 'Rude' } }),
  ],
  ['GET /events', 'either role'],
];

export const ROUTES = ROWS.map(([name, openTo, sample = (): Sample => ({})]) => {
  const [method, pattern] = name.split(' ') as [Method, string];
  const roles = (['farmer', 'wholesaler'] as const).filter(
    (role) => openTo === role || !['farmer', 'wholesaler'].includes(openTo),
  );
  return {
    name,
    method,
    openTo,
    roles,
    sample,
    pathOf({ id = '', key = '', query = {} }: Sample) {
      const pairs = Object.entries(query).flatMap(([field, value]) =>
        [value ?? []].flat().map((each): [string, string] => [field, String(each)]),
      );
      return (
        pattern.replace(/:id|:userId/, () => id).replace(':key', () => key) +
        (pairs.length > 0 ? `?${new URLSearchParams(pairs)}` : '')
      );
    },
  };
});

export type Route = (typeof ROUTES)[number];
