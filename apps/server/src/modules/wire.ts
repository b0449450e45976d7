// Between the database's way of writing values and the API's.
import type { PlainDate } from '@poultry-market/domain';
import { z } from 'zod';

export const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/;
const WHOLE_UUID = new RegExp(`^${UUID.source}$`, 'i');

/** No row has it. */
const NO_ID = '00000000-0000-0000-0000-000000000000';

/** A malformed id is looked up as one that does not exist, and so gets the same answer. */
export function idOf(text: string): string {
  return WHOLE_UUID.test(text) ? text.toLowerCase() : NO_ID;
}

export const idParams = z.object({ id: z.string().transform(idOf) });

/** The API's document gives no body to a reply of type null. */
export const noContent = { 204: z.void().meta({ type: 'null', description: 'Done' }) };

/** The six decimals of a stored instant, "2027-01-06 07:01:01.5+00", which PostgreSQL writes without end zeros. */
export function microsecondsOf(stored: string): string {
  return stored.slice(20, -3).padEnd(6, '0');
}

export function instant(stored: string): string {
  return `${stored.slice(0, 10)}T${stored.slice(11, 19)}.${microsecondsOf(stored).slice(0, 3)}Z`;
}

/** Morocco keeps UTC. */
export function today(): PlainDate {
  return new Date().toISOString().slice(0, 10);
}
