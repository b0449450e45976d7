// The copy between two runs of the app. It is one value, so its rows and its cursor never part.
import { byNewest, isOneOf, OPEN_OFFER_STATUSES, OPEN_ORDER_STATUSES } from '@poultry-market/domain';
import { parseJson } from '../runtime/json';
import { accountKeysStartingWith, readAccountValue, writeAccountValue } from '../storage/preferences';
import { type Copy, EMPTY_COPY } from './copy';
import { viewOf } from './view';

const CACHE = 'cache.';
/** Raise the number when the copy changes shape. One of another shape is erased, and fetched again. */
const SLOT = `${CACHE}copy-1`;

/** Besides the open business, which is always saved whole. */
export const MOST_SAVED = { orders: 60, offers: 100, notifications: 40 };

function byId<Row extends { id: string }>(rows: Row[]): Record<string, Row> {
  return Object.fromEntries(rows.map((row) => [row.id, row]));
}

function only<Row>(
  table: Readonly<Record<string, Row>>,
  ids: (string | null | undefined)[],
): Record<string, Row> {
  const kept = new Set(ids);
  return Object.fromEntries(Object.entries(table).filter(([id]) => kept.has(id)));
}

function bounded(copy: Copy): Copy {
  const inbox = Object.values(copy.notifications).sort(byNewest).slice(0, MOST_SAVED.notifications);
  const latestChanged = Object.values(copy.orders)
    .map(({ id, status, history }) => ({ id, status, createdAt: history.at(-1)?.at ?? '' }))
    .sort(byNewest);
  const orders = only(copy.orders, [
    ...latestChanged
      .filter(({ status }, rank) => rank < MOST_SAVED.orders || isOneOf(OPEN_ORDER_STATUSES, status))
      .map(({ id }) => id),
    ...inbox.map(({ orderId }) => orderId),
  ]);
  const offers = only(copy.offers, [
    ...Object.values(copy.offers)
      .filter(({ unlisted }) => !unlisted)
      .sort((a, b) => b.seenAt - a.seenAt)
      .filter(
        ({ pendingOrders, status }, rank) =>
          rank < MOST_SAVED.offers || (pendingOrders !== null && isOneOf(OPEN_OFFER_STATUSES, status)),
      )
      .map(({ id }) => id),
    ...Object.values(orders).map(({ offerId }) => offerId),
  ]);
  const parties = only(copy.parties, [
    ...Object.values(orders).flatMap(({ buyer, farmer }) => [buyer.id, farmer.id]),
    ...Object.values(offers).map(({ farmer }) => farmer.id),
    ...inbox.map(({ from }) => from?.id),
  ]);
  return {
    ...copy,
    orders,
    offers,
    parties,
    notifications: byId(inbox),
  };
}

/** Rows are saved as they are shown, so that none keeps a name or a phone that has been erased since it came. */
export function saveCopy(copy: Copy): void {
  const { orders, offers, notifications } = viewOf(copy);
  const shown = { orders: byId(orders), offers: byId(offers), notifications: byId(notifications) };
  writeAccountValue(SLOT, JSON.stringify(bounded({ ...copy, ...shown })));
}

export function loadCopy(): Copy {
  for (const key of accountKeysStartingWith(CACHE)) if (key !== SLOT) writeAccountValue(key, null);
  return (parseJson(readAccountValue(SLOT)) as Copy | undefined) ?? EMPTY_COPY;
}
