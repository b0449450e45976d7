// `npm run sample` stores this release's sample: the demo market, plus a row in each table that it leaves empty,
// and what the release answers to its users.
import path from 'node:path';

import { buildApp } from '../../src/app';
import { backUp } from '../../src/backup/back-up';
import { BACKUP_EXTENSION } from '../../src/backup/file';
import { readConfig } from '../../src/config';
import { openMemoryDatabase } from '../../src/db/embedded';
import { migrate } from '../../src/db/migrate';
import { seedDemo } from '../../src/demo/seed';
import { version } from '../../src/paths';
import { Client, ok, overInject, PASSWORD, signUp, withKey } from '../support/traders';
import { writeRecording } from './recording';

const config = readConfig({ LOG_LEVEL: 'error' });
const database = await openMemoryDatabase();
await migrate(database);
await seedDemo(database, config);

const app = await buildApp(database, config);
const transport = overInject(app);
const [farmer, leaver] = [await signUp(transport, 'farmer'), await signUp(transport, 'wholesaler')];
await signUp(transport);
const offer = await ok(farmer.tryOffer({}, withKey('sample')));
await ok(farmer.act(await leaver.order(offer, 100), 'accept'));
await ok(leaver.send('DELETE', '/me'));
await ok(farmer.send('PUT', '/me/device-token', { token: 'sample', platform: 'android' }));
await new Client(transport).login('nobody@example.com');
const buyer = await signUp(transport, 'wholesaler');
const weighed = await buyer.order(offer, 200, { pickupAt: `${offer.availableFrom}T23:30:00Z` });
await ok(farmer.act(weighed, 'accept'));
await ok(farmer.act(weighed, 'complete', { loadedKg: 204 }));
await ok(farmer.weigh(weighed, 190));
await ok(farmer.report({ orderId: weighed.id, note: 'Came late' }));
await ok(farmer.block(leaver));
await ok(buyer.login(buyer.me.identifier, PASSWORD, 'the-phone-of-the-sample'));

const file = path.join(import.meta.dirname, version + BACKUP_EXTENSION);
console.log(`Saved ${await backUp(database, file)} rows to ${file}`);
await writeRecording(file, database, transport);
await app.close();
await database.close();
