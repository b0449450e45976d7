import { closedAt, isDeal, isNotCollected, type Order, type PlainDate } from '@poultry-market/domain';
import { nightOf } from '../device/nights';
import { toPlainDate } from '../device/plain-date';

export interface OrderGroup {
  readonly by: 'night' | 'day';
  /** Null for accepted orders with no pickup time. */
  readonly date: PlainDate | null;
  /** Those of its orders that count in a sum. Undefined while some may be further down than the list has loaded. */
  readonly deals: Order[] | undefined;
}

/** The first order of each group carries the group. */
export type GroupedOrder = Order & { readonly group?: OrderGroup };

export function countingDeals(orders: readonly Order[]): Order[] {
  return orders.filter((order) => isDeal(order.status) && !isNotCollected(order));
}

function grouped(
  orders: Order[],
  by: OrderGroup['by'],
  dateOf: (order: Order) => PlainDate | null,
  isWhole: (date: PlainDate | null) => boolean,
): GroupedOrder[] {
  const groups = new Map<PlainDate | null, Order[]>();
  for (const order of orders) {
    const date = dateOf(order);
    groups.set(date, [...(groups.get(date) ?? []), order]);
  }
  return [...groups].flatMap(([date, members]) => {
    const group = { by, date, deals: isWhole(date) ? countingDeals(members) : undefined };
    return members.map((order, index) => (index === 0 ? { ...order, group } : order));
  });
}

/** Accepted orders, soonest truck first, and those with no time last. */
export function byNight(orders: Order[]): GroupedOrder[] {
  const due = ({ pickupAt }: Order): number => (pickupAt ? Date.parse(pickupAt) : Number.MAX_SAFE_INTEGER);
  const soonestFirst = [...orders].sort((a, b) => due(a) - due(b));
  return grouped(
    soonestFirst,
    'night',
    ({ pickupAt }) => pickupAt && nightOf(pickupAt),
    () => true,
  );
}

/** Closed orders, latest first. `edge` is the last that the list has loaded: null with all of them, undefined with none. */
export function byClosingDay(orders: Order[], edge: Order | null | undefined): GroupedOrder[] {
  const dayOf = (order: Order): PlainDate => toPlainDate(new Date(closedAt(order)));
  return grouped(
    orders,
    'day',
    dayOf,
    (day) => edge === null || (edge !== undefined && dayOf(edge) < (day ?? '')),
  );
}
