// PostgreSQL 15 cannot use an enum's new value in the transaction that added it (55P04),
// and a restore migrates and loads in one transaction.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { newestBackup } from '../../src/backup/folder';
import { migrate } from '../../src/db/migrate';
import { openPostgres } from '../../src/db/postgres';
import { migrationsDir } from '../../src/paths';
import { createTestDatabase } from '../support/postgres';
import { ok, orderIn, signUp } from '../support/traders';
import { succeeds } from './commands';
import { envOf, newDataFolder, newPostgres, signIn, whileServing } from './places';

it('keeps enum types to the vocabularies that cannot grow', async () => {
  const database = await openPostgres(await createTestDatabase());
  onTestFinished(() => database.close());
  await migrate(database);
  const { rows } = await database.pool.query("select typname from pg_type where typtype = 'e' order by 1");
  expect(rows.map(({ typname }) => typname)).toEqual(['region', 'role']);
});

it('has no migration that adds a value to an enum', () => {
  const adding = readdirSync(migrationsDir).filter(
    (name) =>
      name.endsWith('.sql') && /add\s+value/i.test(readFileSync(path.join(migrationsDir, name), 'utf8')),
  );
  expect(adding).toEqual([]);
});

it('moves and restores to PostgreSQL a value that the first migration lacks', async () => {
  const folder = await newDataFolder();
  const { identifier, order } = await whileServing(folder, async (transport) => {
    const [farmer, buyer] = [await signUp(transport, 'farmer'), await signUp(transport, 'wholesaler')];
    const order = await orderIn('accepted', farmer, buyer);
    await ok(buyer.send('DELETE', '/me'));
    return { identifier: farmer.me.identifier, order };
  });

  const [moved, restored] = [await newPostgres(folder.dataDir), await newPostgres()];
  await succeeds(['move-to-postgres'], envOf(moved));
  await succeeds(['restore', (await newestBackup(folder.dataDir))!], envOf(restored));
  for (const place of [moved, restored]) {
    const told = await whileServing(place, async (transport) =>
      (await signIn(transport, identifier)).toldOf(order),
    );
    expect(told).toEqual(['party_left', 'order_created']);
  }
});
