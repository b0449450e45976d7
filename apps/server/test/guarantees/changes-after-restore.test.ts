// A phone may have seen changes that the database then loses. Its cursor must never pass for a current one.
import { cpSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import { expect, it } from 'vitest';
import { backUp } from '../../src/backup/back-up';
import { verifyBackup } from '../../src/backup/file';
import { restore } from '../../src/backup/restore';
import { type Place, withDatabase } from '../../src/cli/databases';
import { sql } from '../operations/commands';
import { newDataFolder, newPostgres, signIn, whileServing } from '../operations/places';
import { tempDir } from '../support/server-process';
import { newEmail, ok, signUp, type Trader } from '../support/traders';
import { askChanges, everythingOf, PhoneCopy } from './phone-copy';

/** Saves the stopped market. Gives the way back to what was saved, which gives the place to serve it from. */
type Save = (place: Place) => Promise<() => Promise<Place>>;

async function backUpFor(target: Place, source = target) {
  const file = path.join(tempDir(), 'backup.jsonl.gz');
  await withDatabase(source, (database) => backUp(database, file));
  return async () => {
    await withDatabase(target, async (database) => restore(database, await verifyBackup(file)));
    return target;
  };
}

const copyFolder: Save = async (place) => {
  const copy = tempDir();
  cpSync(place.dataDir, copy, { recursive: true });
  return async () => {
    rmSync(place.dataDir, { recursive: true });
    renameSync(copy, place.dataDir);
    return place;
  };
};

const copyInPostgres: Save = async (place) => {
  const url = place.databaseUrl!;
  const name = path.basename(url);
  await sql(url.replace(name, 'postgres'), `create database ${name}_copy template ${name}`);
  return async () => ({ ...place, databaseUrl: `${url}_copy` });
};

const SETBACKS: [string, () => Promise<Place>, Save][] = [
  ['a restore of the embedded database', newDataFolder, backUpFor],
  ['a restore on PostgreSQL', newPostgres, backUpFor],
  [
    'a move that the old server outlived',
    newDataFolder,
    async (from) => backUpFor(await newPostgres(), from),
  ],
  ['a data folder copied back', newDataFolder, copyFolder],
  ["a return to PostgreSQL's own copy", newPostgres, copyInPostgres],
];

const LOST_DEALS = 2;

type Pair = [farmer: Trader, buyer: Trader];

const catchUp = (phones: PhoneCopy[], pair: Pair) =>
  Promise.all(pair.map((trader, side) => phones[side]!.catchUp(trader)));

/** The deal stays open, so that a fresh reply is all that the two have. */
async function trade([farmer, buyer]: Pair, afterEachWrite: () => Promise<unknown>) {
  const offer = await farmer.offer();
  await afterEachWrite();
  const order = await buyer.order(offer, 100);
  await afterEachWrite();
  await ok(farmer.act(order, 'accept'));
  await afterEachWrite();
}

it.each(SETBACKS)(
  'a phone starts afresh after %s, however much is written since',
  async (_, newPlace, save) => {
    const place = await newPlace();
    const [farmerEmail, buyerEmail] = [newEmail(), newEmail()];
    const withPair = (at: Place, work: (pair: Pair) => Promise<void>) =>
      whileServing(at, async (transport) =>
        work([await signIn(transport, farmerEmail), await signIn(transport, buyerEmail)]),
      );
    // One pair of phones sees the writes that will be lost, and the other sleeps through them.
    const awake = [new PhoneCopy(), new PhoneCopy()];
    const asleep = [new PhoneCopy(), new PhoneCopy()];

    await whileServing(place, async (transport) => {
      const pair: Pair = [
        await signUp(transport, 'farmer', farmerEmail),
        await signUp(transport, 'wholesaler', buyerEmail),
      ];
      await catchUp(asleep, pair);
      await trade(pair, () => catchUp(awake, pair));
    });
    const goBack = await save(place);

    const lostCursors: { side: number; cursor?: string }[] = [];
    await withPair(place, async (pair) => {
      await catchUp(awake, pair);
      async function keepCursors() {
        for (const [side, changes] of (await catchUp(awake, pair)).entries()) {
          if (changes?.fresh === false) lostCursors.push({ side, cursor: awake[side]!.cursor });
        }
      }
      for (let deal = 0; deal < LOST_DEALS; deal++) await trade(pair, keepCursors);
    });
    // The farmer hears of each deal's three writes, and the buyer of two.
    expect(lostCursors).toHaveLength(LOST_DEALS * 5);

    await withPair(await goBack(), async (pair) => {
      async function expectAllFresh() {
        for (const { side, cursor } of lostCursors)
          expect((await askChanges(pair[side]!, cursor)).changes).toMatchObject({ fresh: true });
      }
      await expectAllFresh();
      for (let deal = 0; deal < LOST_DEALS * 2; deal++) await trade(pair, expectAllFresh);

      const truth = await Promise.all(pair.map(everythingOf));
      for (const phones of [awake, asleep]) {
        await catchUp(phones, pair);
        expect(phones.map((phone) => phone.held())).toEqual(truth);
      }
    });
  },
);
