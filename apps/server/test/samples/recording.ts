// What a release answered to each user of its sample, and the tokens that it signed for them.
import { readFileSync, writeFileSync } from 'node:fs';
import { gunzipSync, gzipSync } from 'node:zlib';

import type { Me, Offer, Order, Session } from '@poultry-market/domain';

import { BACKUP_EXTENSION } from '../../src/backup/file';
import type { Database } from '../../src/db/database';
import { createStore } from '../../src/db/store';
import { createTokens, storedTokenSecret } from '../../src/modules/accounts/tokens';
import { Client, type Transport } from '../support/traders';

export interface RecordedUser {
  session: Session;
  /** By path. */
  replies: Record<string, object>;
}

const CENTURY_SECONDS = 100 * 365 * 86_400;

const recordingOf = (sample: string) => sample.replace(BACKUP_EXTENSION, '.replies.json.gz');

export async function repliesTo(client: Client, { role }: Pick<Me, 'role'>) {
  const paths = ['/me'];
  if (role) {
    const offersPath = role === 'farmer' ? '/me/offers' : '/offers';
    const [orders, offers] = [await client.all<Order>('/orders'), await client.all<Offer>(offersPath)];
    const offerIds = new Set([...offers.map(({ id }) => id), ...orders.map(({ offerId }) => offerId)]);
    paths.push('/me/counts', '/offers/groups');
    paths.push(...['/orders', '/notifications', offersPath].map((list) => `${list}?limit=100`));
    paths.push(...orders.map(({ id }) => `/orders/${id}`), ...[...offerIds].map((id) => `/offers/${id}`));
  }
  const replies: RecordedUser['replies'] = {};
  for (const path of paths) replies[path] = await client.read(path);
  return replies;
}

export async function writeRecording(sample: string, { pool }: Database, transport: Transport) {
  const tokens = createTokens(await storedTokenSecret(createStore(pool)), CENTURY_SECONDS);
  const { rows } = await pool.query<{ sub: string; sid: string; role: Me['role']; generation: number }>(
    'select users.id as sub, sessions.id as sid, role, generation from sessions join users on users.id = user_id',
  );
  const users: RecordedUser[] = [];
  for (const { sub, sid, role, generation } of rows) {
    const accessToken = tokens.signAccess({ sub, sid, role });
    const refreshToken = tokens.signRefresh({ sid, generation: generation + 1 });
    const replies = await repliesTo(new Client(transport, accessToken), { role });
    users.push({ session: { accessToken, refreshToken, user: replies['/me'] as Me }, replies });
  }
  writeFileSync(recordingOf(sample), gzipSync(JSON.stringify(users)));
}

export function readRecording(sample: string): RecordedUser[] {
  return JSON.parse(gunzipSync(readFileSync(recordingOf(sample))).toString());
}
