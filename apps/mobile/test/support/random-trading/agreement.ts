// What the app shows, held against the server's ordinary routes.
import type { InboxPage, Notification, Offer, Order, Role } from '@poultry-market/domain';
import type { Paged } from '@/hooks/copy/use-list';
import type { View } from '@/lib/copy/view';
import { idsOf, type Trader } from '../market';

export interface Row {
  id: string;
  createdAt: string;
}

const isOpen = ({ status }: { status: string }) => !/rejected|cancelled|completed|closed/.test(status);

/** The phone's own notes on a row, and what only the route for one row gives. */
const UNLISTED_FIELDS = ['seenAt', 'unlisted', 'edits', 'myPendingOrderId', 'memberSince', 'completedDeals'];

function comparable(row: Row) {
  const shown = JSON.parse(
    JSON.stringify(row, (key, value) => (UNLISTED_FIELDS.includes(key) ? undefined : value)),
  );
  // A party is held once, so an offer or a notification may know more of them than its route tells.
  if ('totalKg' in shown) delete shown.farmer.phone;
  if (shown.from) shown.from = { ...shown.from, phone: undefined, region: undefined };
  return shown;
}

/** Nothing tells a buyer of an offer on which their orders are all over. */
function withoutPastOffer<Held extends Row>(row: Held, role: Role) {
  const order = row as Row as Order;
  if (role === 'farmer' || !order.buyer || isOpen(order)) return row;
  return { ...order, offer: { ...order.offer, availableFrom: null, remainingKg: null, status: null } };
}

/** Each held row is the server's, and each needed row is held. */
function expectRows(role: Role, held: Row[], stored: Row[], needed: Row[]) {
  const byId = new Map(stored.map((row) => [row.id, row]));
  const shape = (row?: Row) => row && comparable(withoutPastOffer(row, role));
  for (const row of held) expect(shape(row)).toEqual(shape(byId.get(row.id)));
  const ids = new Set(idsOf(held));
  expect(needed.filter(({ id }) => !ids.has(id))).toEqual([]);
}

export async function expectViewToAgree(view: View, trader: Trader, role: Role) {
  const orders = await trader.all<Order>('/orders');
  expectRows(role, view.orders, orders, orders.filter(isOpen));
  const inbox = await trader.all<Notification>('/notifications');
  const { items: newest, unread } = await trader.call<InboxPage>('GET', '/notifications');
  expectRows(role, view.notifications, inbox, newest);
  expect(view.unread).toBe(unread);
  expect(view.counts).toEqual(await trader.call('GET', '/me/counts'));

  if (role === 'farmer') {
    const offers = await trader.all<Offer>('/me/offers');
    const listed = view.offers.filter(({ unlisted }) => !unlisted);
    expectRows(role, listed, offers, offers.filter(isOpen));
    return;
  }
  for (const { offerId } of orders.filter(isOpen).slice(0, 5)) {
    const offer = await trader.call<Offer>('GET', `/offers/${offerId}`);
    const held = view.offers.filter(({ id }) => id === offerId);
    expectRows(role, held, [offer], [offer]);
    expect(held[0].myPendingOrderId).toBe(offer.myPendingOrderId);
  }
}

/** The list is the top of the server's, with no gap, and all of it unless it offers more. */
export function expectListToAgree({ items, hasMore, loaded, error }: Paged<Row>, stored: Row[], role: Role) {
  expect({ loaded, error }).toEqual({ loaded: true, error: null });
  // Rows of one millisecond may come in either order, and either side of a page's end.
  const times = (rows: Row[]) => rows.map(({ createdAt }) => createdAt);
  expect(times(items)).toEqual(times(hasMore ? stored.slice(0, items.length) : stored));
  expect(new Set(idsOf(items)).size).toBe(items.length);
  expectRows(role, items, stored, []);
}
