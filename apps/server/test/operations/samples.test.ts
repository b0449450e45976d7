import path from 'node:path';

import type { Order } from '@poultry-market/domain';
import { describe, expect, it, onTestFinished } from 'vitest';

import { buildApp } from '../../src/app';
import { auditDatabase } from '../../src/audit/audit-database';
import { verifyBackup } from '../../src/backup/file';
import { restore } from '../../src/backup/restore';
import { migrate } from '../../src/db/migrate';
import { DATABASES } from '../support/both-databases';
import { TEST_SETTINGS } from '../support/stand-in';
import { Client, ok, overInject, Trader } from '../support/traders';
import { SAMPLE, SAMPLE_NAMES, SAMPLES_DIR } from './contents';
import { addMigration } from './migrations-folder';

/** The demo farmer's orders in each sample, the one of 2,500 kg, and what accepting it leaves. */
const HELD: Record<string, { count: number; totalMad: string; message: string; remainingKg: number }> = {
  '0.1.0.jsonl.gz': {
    count: 10,
    totalMad: '38750.00',
    message: 'هل يمكن التحميل غدا فجرا؟',
    remainingKg: 2000,
  },
  '0.2.0.jsonl.gz': { count: 22, totalMad: '38750.00', message: 'هل يمكن التحميل فجرا؟', remainingKg: 4389 },
};

it('has a sample of this release', () => {
  expect(SAMPLE_NAMES).toContain(path.basename(SAMPLE));
});

describe.each(DATABASES)('on $name', ({ open }) => {
  async function restored(file: string) {
    const database = await open();
    onTestFinished(() => database.close());
    await restore(database, await verifyBackup(file));
    return database;
  }

  it.each(SAMPLE_NAMES)('opens the sample %s, and trading goes on', async (name) => {
    const database = await restored(path.join(SAMPLES_DIR, name));
    await migrate(database);
    const app = await buildApp(database, TEST_SETTINGS);
    onTestFinished(() => app.close());
    const transport = overInject(app);
    const farmer = new Trader(
      transport,
      await ok(new Client(transport).login('0600000001', 'souk-djaj-demo')),
    );

    const { count, remainingKg, ...asked } = HELD[name]!;
    const orders = await farmer.all<Order>('/orders');
    expect(orders).toHaveLength(count);
    const waiting = orders.find((order) => order.requestedKg === 2500)!;
    expect(waiting).toMatchObject({ status: 'pending', ...asked });
    expect((await ok(farmer.act(waiting, 'accept'))).offer.remainingKg).toBe(remainingKg);
    expect(await auditDatabase(database)).toEqual([]);
  });

  it('loads an older backup into its own schema, and then migrates it', async () => {
    addMigration('ALTER TABLE orders RENAME requested_kg TO kilos');
    const database = await restored(SAMPLE);
    const { rows } = await database.pool.query("SELECT kilos FROM orders WHERE total_mad = '38750.00'");
    expect(rows).toEqual([{ kilos: 2500 }]);
  });
});
