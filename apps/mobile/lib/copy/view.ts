import {
  byNewest,
  type Counts,
  isDeal,
  type Notification,
  OPEN_OFFER_STATUSES,
  OPEN_ORDER_STATUSES,
  type Order,
} from '@poultry-market/domain';
import { type Copy, type HeldOffer, movingPart } from './copy';

/** The copy as the screens show it, newest first. Every list, count and detail is a part of this. */
export interface View {
  readonly orders: Order[];
  readonly offers: HeldOffer[];
  readonly notifications: Notification[];
  /** Null until the open business has arrived. */
  readonly counts: Counts | null;
  readonly unread: number;
}

function newestFirst<Row extends { id: string; createdAt: string }>(table: Record<string, Row>): Row[] {
  return Object.values(table).sort((a, b) => byNewest(a, b) || (a.id < b.id ? 1 : -1));
}

function counted(statuses: readonly string[], rows: { status: string }[]): Record<string, number> {
  return Object.fromEntries(
    statuses.map((status) => [status, rows.filter((row) => row.status === status).length]),
  );
}

function build(copy: Copy): View {
  const heldOrders = newestFirst(copy.orders);
  const pending = heldOrders.filter((order) => order.status === 'pending');
  const pendingOn = (offerId: string): Order[] => pending.filter((order) => order.offerId === offerId);
  const current = <Party extends { id: string }>(party: Party): Party => ({
    ...party,
    ...copy.parties[party.id],
  });

  const orders = heldOrders.map((order) => {
    const withheld = !isDeal(order.status) && { phone: null };
    return {
      ...order,
      buyer: { ...current(order.buyer), ...withheld },
      farmer: { ...current(order.farmer), ...withheld },
      offer: {
        ...order.offer,
        ...movingPart(copy.offers[order.offerId] ?? order.offer),
        ...(order.offer.pendingOrders !== null && { pendingOrders: pendingOn(order.offerId).length }),
      },
    };
  });
  const offers = newestFirst(copy.offers).map((offer) => {
    const asking = pendingOn(offer.id);
    const pendingKg = asking.reduce((sum, order) => sum + order.requestedKg, 0);
    return {
      ...offer,
      farmer: current(offer.farmer),
      ...(offer.pendingOrders === null
        ? { myPendingOrderId: asking[0]?.id ?? null }
        : { pendingOrders: asking.length, pendingKg }),
    };
  });
  const ownOffers = offers.filter((offer) => offer.pendingOrders !== null && !offer.unlisted);
  return {
    orders,
    offers,
    notifications: newestFirst(copy.notifications).map((row) => ({
      ...row,
      from: row.from && current(row.from),
    })),
    // The open business is here whole, so it is counted here, and a count cannot differ from its list.
    counts: copy.counts && {
      orders: { ...copy.counts.orders, ...counted(OPEN_ORDER_STATUSES, orders) },
      offers: { ...copy.counts.offers, ...counted(OPEN_OFFER_STATUSES, ownOffers) },
    },
    unread: copy.unread,
  };
}

const views = new WeakMap<Copy, View>();

export function viewOf(copy: Copy): View {
  const view = views.get(copy) ?? build(copy);
  views.set(copy, view);
  return view;
}
