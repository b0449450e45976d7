// Stored, because a phone's browser may drop the page while its user looks up their number.
import { readPreference, writePreference } from '../storage/preferences';

const SLOT = 'return-path';
const SHAREABLE = /^\/(offer|order)\/[0-9a-f-]{36}/;

function heldFor(userId?: string): string | undefined {
  const [path, owner] = readPreference(SLOT)?.split(' ') ?? [];
  return !owner || owner === userId ? path : undefined;
}

/** Keeps the address of an offer or an order during sign-in: for anyone, or for the user whose session ended there. */
export function holdReturnPath(address: string, userId = ''): void {
  const path = SHAREABLE.exec(address)?.[0];
  if (path) writePreference(SLOT, `${path} ${userId}`);
}

/** The offer whose link has brought a stranger here. */
export function linkedOfferId(): string | undefined {
  return heldFor()?.split('/offer/')[1];
}

export function takeReturnPath(userId: string): string | undefined {
  const path = heldFor(userId);
  writePreference(SLOT, null);
  return path;
}
