// What the phone knows of the market: each order, offer, person and notification, once.
import {
  type Changes,
  type Counts,
  isDeal,
  type Notification,
  type Offer,
  type Order,
} from '@poultry-market/domain';

export interface HeldOffer extends Offer {
  readonly seenAt: number;
  /** In no list until the server shows it again. A screen that is open on it keeps it. */
  readonly unlisted?: boolean;
}

interface HeldParty extends Partial<Order['buyer']> {
  /** Counts the changes heard of, so that a name changed and changed back is still newer than a late reply. */
  readonly edits?: number;
}

export interface Copy {
  /** Null until the open business has arrived. */
  readonly cursor: string | null;
  readonly orders: Readonly<Record<string, Order>>;
  readonly offers: Readonly<Record<string, HeldOffer>>;
  readonly parties: Readonly<Record<string, HeldParty>>;
  readonly notifications: Readonly<Record<string, Notification>>;
  readonly counts: Counts | null;
  readonly unread: number;
}

export type Table = 'orders' | 'offers' | 'notifications';
export type Rows = Partial<Pick<Changes, Table | 'parties'>>;

const NO_ROWS = { orders: {}, offers: {}, parties: {}, notifications: {} };
export const EMPTY_COPY: Copy = { ...NO_ROWS, cursor: null, counts: null, unread: 0 };

/**
 * Takes in a reply. `asked` is the copy as it was when the request left: a row written since may be newer
 * than the reply, so it stays. If it is older, the next catch-up brings the change.
 */
export function withRows(copy: Copy, rows: Rows, asked: Copy = copy): Copy {
  const orders = { ...copy.orders };
  const offers = { ...copy.offers };
  const parties = { ...copy.parties };
  const notifications = { ...copy.notifications };
  const isUntouched = (table: keyof Rows, id: string): boolean => copy[table][id] === asked[table][id];

  function meet(party: HeldParty & { id: string }): void {
    const held = parties[party.id];
    // Even a late reply adds what is not held, such as the party's standing.
    parties[party.id] = isUntouched('parties', party.id) ? { ...held, ...party } : { ...party, ...held };
  }

  for (const order of rows.orders ?? []) {
    if (isUntouched('orders', order.id)) orders[order.id] = order;
    // Outside a deal the phone is withheld, which says nothing of the number.
    for (const { phone, ...party } of [order.buyer, order.farmer])
      meet(isDeal(order.status) ? { ...party, phone } : party);
    const offer = offers[order.offerId];
    if (offer && isUntouched('offers', offer.id)) offers[offer.id] = { ...offer, ...movingPart(order.offer) };
  }
  for (const offer of rows.offers ?? []) {
    if (isUntouched('offers', offer.id)) offers[offer.id] = { ...offer, seenAt: Date.now() };
    meet(offer.farmer);
  }
  for (const notification of rows.notifications ?? []) {
    if (isUntouched('notifications', notification.id)) notifications[notification.id] = notification;
    if (notification.from) meet(notification.from);
  }
  for (const party of rows.parties ?? []) meet({ ...party, edits: (parties[party.id]?.edits ?? 0) + 1 });
  return { ...copy, orders, offers, parties, notifications };
}

type MovingPart = Pick<Offer, 'availableFrom' | 'remainingKg' | 'status' | 'label' | 'note'>;

/** What an order shows of its offer as it is now. The rest is as it was ordered. */
export function movingPart({ availableFrom, remainingKg, status, label, note }: MovingPart): MovingPart {
  return { availableFrom, remainingKg, status, label, note };
}

export function unlisting(copy: Copy, isGone: (offer: HeldOffer) => boolean): Copy {
  const gone = Object.values(copy.offers).filter(isGone);
  const marked = Object.fromEntries(gone.map((offer) => [offer.id, { ...offer, unlisted: true }]));
  return { ...copy, offers: { ...copy.offers, ...marked } };
}

/** A fresh start replaces the user's own business. Other farmers' offers stay, for Browse. */
export function withChanges(copy: Copy, changes: Changes, userId: string): Copy {
  const kept = changes.fresh
    ? { ...unlisting(copy, (offer) => offer.farmer.id === userId), orders: {}, notifications: {} }
    : copy;
  return { ...withRows(kept, changes), counts: changes.counts, unread: changes.unread };
}
