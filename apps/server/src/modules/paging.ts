// A cursor names the last row of a page, so rows added meanwhile move nothing.
import { type Decimal, fromHundredths, type Page, toHundredths } from '@poultry-market/domain';
import type { Position } from '../db/fragments';
import { ApiError } from './api-error';
import { instant, microsecondsOf, UUID } from './wire';

export interface PricedPosition extends Position {
  readonly pricePerKgMad: Decimal;
}

const CURSOR = new RegExp(`^(\\d{1,13})(\\d{3})_(${UUID.source})(?:_(\\d{1,6}))?$`);

/** Before every row, in either order. */
const START: PricedPosition = {
  createdAt: 'infinity',
  id: 'ffffffff-ffff-ffff-ffff-ffffffffffff',
  pricePerKgMad: '0.00',
};

export function cursorOf({ createdAt, id }: Position): string {
  return `${Date.parse(instant(createdAt))}${microsecondsOf(createdAt).slice(3)}_${id}`;
}

export function pricedCursorOf(row: PricedPosition): string {
  return `${cursorOf(row)}_${toHundredths(row.pricePerKgMad)}`;
}

export function positionOf(cursor: string | undefined, { byPrice = false } = {}): PricedPosition {
  if (cursor === undefined) return START;
  const [, milliseconds, microseconds, id, centimes] = CURSOR.exec(cursor) ?? [];
  if (id === undefined || byPrice !== (centimes !== undefined)) {
    throw new ApiError('invalid_input', { fields: { cursor: 'Send the nextCursor that this list gave' } });
  }
  return {
    createdAt: new Date(Number(milliseconds)).toISOString().replace('Z', `${microseconds}Z`),
    id,
    pricePerKgMad: fromHundredths(Number(centimes ?? 0)),
  };
}

/** `rows` holds more than `limit` when another page follows. */
export function pageOf<Row extends Position, Item>(
  rows: readonly Row[],
  limit: number,
  present: (row: Row) => Item,
  cursorAt: (row: Row) => string = cursorOf,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit).map(present), nextCursor: last ? cursorAt(last) : null };
}
