// What a phone would hold if GET /me/changes were all that it ever heard. It shares no code with the app.
import type {
  Changes,
  ChangesReply,
  Counts,
  InboxPage,
  Notification,
  Offer,
  Order,
} from '@poultry-market/domain';
import type { Trader } from '../support/traders';

export const byId = <Item extends { id?: string }>(items: Iterable<Item>) =>
  [...items].sort((a, b) => a.id!.localeCompare(b.id!));

export function askChanges(trader: Trader, since?: string) {
  return trader.read<ChangesReply>(`/me/changes${since ? `?since=${encodeURIComponent(since)}` : ''}`);
}

export class PhoneCopy {
  cursor?: string;
  private orders = new Map<string, Order>();
  private offers = new Map<string, Offer>();
  private inbox = new Map<string, Notification>();
  private tallies?: Pick<Changes, 'counts' | 'unread'>;

  async catchUp(trader: Trader) {
    const { cursor, changes } = await askChanges(trader, this.cursor);
    this.cursor = cursor;
    if (changes) this.apply(structuredClone(changes));
    return changes;
  }

  private apply({ fresh, orders, offers, parties, notifications, counts, unread }: Changes) {
    if (fresh) for (const held of [this.orders, this.offers, this.inbox]) held.clear();
    for (const offer of offers) this.follow(offer);
    for (const party of parties) this.rename(party);
    for (const order of orders) this.orders.set(order.id, order);
    for (const row of notifications) this.inbox.set(row.id, row);
    this.tallies = { counts, unread };
  }

  private follow(offer: Offer) {
    this.offers.set(offer.id, offer);
    const { availableFrom, remainingKg, status, label, note, pendingOrders } = offer;
    for (const order of this.orders.values()) {
      if (order.offerId === offer.id)
        Object.assign(order.offer, { availableFrom, remainingKg, status, label, note, pendingOrders });
    }
  }

  private rename({ id, displayName, region, deleted, phone }: Changes['parties'][number]) {
    for (const { buyer, farmer, status } of this.orders.values()) {
      const shown = status === 'accepted' || status === 'completed' ? phone : null;
      for (const side of [buyer, farmer]) {
        if (side.id === id) Object.assign(side, { displayName, region, deleted, phone: shown });
      }
    }
    for (const { farmer } of this.offers.values()) {
      if (farmer.id === id) Object.assign(farmer, { displayName, region, deleted });
    }
    for (const { from } of this.inbox.values()) {
      if (from?.id === id) Object.assign(from, { displayName, deleted });
    }
  }

  held() {
    const [orders, offers] = [byId(this.orders.values()), byId(this.offers.values())];
    return { orders, offers, inbox: byId(this.inbox.values()), ...this.tallies };
  }
}

/** Without what is given only when one offer is fetched. */
function asListed({ myPendingOrderId, farmer: { memberSince, completedDeals, ...farmer }, ...offer }: Offer) {
  return { ...offer, farmer };
}

/** All that is the trader's, as the other routes give it, in the form of `held()`. */
export async function everythingOf(trader: Trader) {
  const orders = await trader.all<Order>('/orders');
  const orderedOn = [...new Set(orders.map(({ offerId }) => offerId))];
  const offers =
    trader.me.role === 'farmer'
      ? await trader.all<Offer>('/me/offers')
      : (await Promise.all(orderedOn.map((id) => trader.readOffer({ id })))).map(asListed);
  return {
    orders: byId(orders),
    offers: byId(offers),
    inbox: byId(await trader.all<Notification>('/notifications')),
    counts: await trader.read<Counts>('/me/counts'),
    unread: (await trader.read<InboxPage>('/notifications')).unread,
  };
}
