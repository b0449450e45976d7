// Each write is stored before it is sent, and until the user has learnt how it ended.
import { REQUEST_KEY_DAYS } from '@poultry-market/domain';
import { z } from 'zod';
import { parseJson } from '../runtime/json';
import { accountKeysStartingWith, readAccountValue, writeAccountValue } from '../storage/preferences';
import { type WriteKind, WRITES } from './kinds';
import type { Slot, Write } from './write';

const PREFIX = 'unsettled-';
/** Stored names are fixed, since phones hold them across releases. */
const STORED_NAMES: Partial<Record<WriteKind, string>> = { postOffer: 'offer', placeOrder: 'order' };
const KINDS = Object.keys(WRITES) as WriteKind[];

/** After that the server has forgotten the key, and would say "not sent" of what was. */
const SETTLES_WITHIN_MS = (REQUEST_KEY_DAYS - 1) * 24 * 60 * 60 * 1000;

const savedWrite = z.object({ key: z.string(), body: z.looseObject({}).optional(), madeAt: z.number() });

function nameOf({ kind, subject }: Slot): string {
  return `${PREFIX}${STORED_NAMES[kind] ?? kind}${subject && `:${subject}`}`;
}

export function saveWrite({ key, body, madeAt, ...slot }: Write): void {
  writeAccountValue(nameOf(slot), JSON.stringify({ key, body, madeAt }));
}

export function eraseWrite(slot: Slot): void {
  writeAccountValue(nameOf(slot), null);
}

/** Whatever was known of them in the last run, the server is asked again. */
export function loadWrites(): Write[] {
  return accountKeysStartingWith(PREFIX).flatMap((name): Write[] => {
    const [, subject = ''] = name.split(':');
    const kind = KINDS.find((each) => nameOf({ kind: each, subject }) === name);
    const saved = savedWrite.safeParse(parseJson(readAccountValue(name))).data;
    if (kind && saved && Date.now() - saved.madeAt < SETTLES_WITHIN_MS)
      return [{ ...saved, kind, subject, state: 'unknown' }];
    writeAccountValue(name, null);
    return [];
  });
}
