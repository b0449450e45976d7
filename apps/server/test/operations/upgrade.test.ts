import { cpSync } from 'node:fs';
import path from 'node:path';

import type { Offer, Order } from '@poultry-market/domain';
import { describe, expect, it } from 'vitest';

import { auditDatabase } from '../../src/audit/audit-database';
import { verifyBackup } from '../../src/backup/file';
import { load } from '../../src/backup/restore';
import { type Place, withDatabase } from '../../src/cli/databases';
import { applyMigrations } from '../../src/db/migrate';
import { inTransaction, READ_COMMITTED } from '../../src/db/transaction';
import { DEMO_PASSWORD } from '../../src/demo/traders';
import { readRecording, type RecordedUser } from '../samples/recording';
import { Client, ok, PASSWORD, Trader, type Transport, withKey } from '../support/traders';
import { serving, succeeds } from './commands';
import { SAMPLE_NAMES, SAMPLES_DIR } from './contents';
import { envOf, newDataFolder, newPostgres, signIn, whileServing } from './places';

const STARTED_AT = new Date().toISOString();
/** Or they would lapse as the sample ages. The market stays long unused, so upkeep leaves its offers and inboxes alone. */
const RENEW = `update sessions set refreshed_at = greatest(refreshed_at, now() - interval '100 days');
  update idempotency_keys set created_at = now();
  do $$ begin update calendar set believed_on = '2000-01-01'; exception when undefined_table then null; end $$`;

/** The database as the sample's release left it: its own migrations, and no later one. */
async function leaveAsReleased(sample: string, place: Place) {
  const backup = await verifyBackup(sample);
  await withDatabase(place, ({ pool }) =>
    inTransaction(pool, READ_COMMITTED, async (client) => {
      await applyMigrations(client, backup.migrations);
      await load(client, backup);
      await client.query(RENEW);
    }),
  );
}

function historyOf({ status, createdAt, decidedAt, completedAt }: Order) {
  return [
    { type: 'placed', at: createdAt },
    { type: status === 'completed' ? 'accepted' : status, at: decidedAt },
    { type: 'completed', at: completedAt },
  ].flatMap((event) => (event.at === null ? [] : { ...event, loadedKg: null }));
}

/** The API is only added to, so each reply holds all that it held. */
async function expectWhole(trader: Trader, replies: RecordedUser['replies']) {
  for (const [route, reply] of Object.entries(replies))
    expect(await trader.read(route), route).toMatchObject(reply);
  if (trader.me.role === null || JSON.stringify(replies).includes('confirmedAt')) return;
  // That release kept no ages and no history. An offer's age counts from the upgrade.
  for (const { confirmedAt } of await trader.all<Offer>(
    trader.me.role === 'farmer' ? '/me/offers' : '/offers',
  ))
    expect(confirmedAt > STARTED_AT).toBe(true);
  for (const order of await trader.all<Order>('/orders')) expect(order.history).toEqual(historyOf(order));
}

/** The one farmer of a sample who signed up by e-mail posted an offer with this key. */
async function expectKeyKnown(transport: Transport, users: RecordedUser[]) {
  const { session } = users.find(
    ({ session: { user } }) => user.role === 'farmer' && user.identifier.includes('@'),
  )!;
  const farmer = new Trader(transport, session);
  const { id, availableFrom } = (await farmer.all<Offer>('/me/offers'))[0]!;
  expect((await ok(farmer.tryOffer({ availableFrom }, withKey('sample')))).id).toBe(id);
  expect(await ok(farmer.settle('sample'))).toEqual({ kind: 'offer', id });
}

describe.each(SAMPLE_NAMES)('the data of %s', (name) => {
  const sample = path.join(SAMPLES_DIR, name);
  const users = readRecording(sample);

  async function expectSignedInAndWhole(place: Place) {
    const { transport, stop } = await serving(envOf(place));
    for (const { session, replies } of users) {
      await expectWhole(new Trader(transport, session), replies);
      expect((await ok(new Client(transport).refresh(session.refreshToken))).user).toMatchObject(
        session.user,
      );
    }
    await expectKeyKnown(transport, users);
    await stop();
    expect(await withDatabase(place, auditDatabase)).toEqual([]);
  }

  it('opens whole as a data folder, moved to PostgreSQL or in place, and its users stay signed in', async () => {
    const folder = await newDataFolder();
    await leaveAsReleased(sample, folder);
    const moved = await newPostgres();
    cpSync(folder.dataDir, moved.dataDir, { recursive: true });
    await succeeds(['move-to-postgres'], envOf(moved));
    await expectSignedInAndWhole(moved);
    await expectSignedInAndWhole(folder);
  });

  it('opens whole as a PostgreSQL database, and its users stay signed in', async () => {
    const place = await newPostgres();
    await leaveAsReleased(sample, place);
    await expectSignedInAndWhole(place);
  });

  it('opens whole as a backup whose sessions are kept, and its users stay signed in', async () => {
    const place = await newPostgres();
    await succeeds(['restore', sample, '--keep-sessions'], envOf(place));
    await withDatabase(place, ({ pool }) => pool.query(RENEW));
    await expectSignedInAndWhole(place);
  });

  it('opens whole as a backup, and its passwords work', async () => {
    const place = await newPostgres();
    await succeeds(['restore', sample], envOf(place));
    await withDatabase(place, ({ pool }) => pool.query(RENEW));
    await whileServing(place, async (transport) => {
      for (const { session, replies } of users) {
        const { identifier } = session.user;
        const password = identifier.includes('@') ? PASSWORD : DEMO_PASSWORD;
        await expectWhole(await signIn(transport, identifier, password), replies);
      }
    });
  });
});
