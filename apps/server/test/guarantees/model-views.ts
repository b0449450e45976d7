// What the model expects each reader to be shown.
import {
  isDeal,
  type MarketModel,
  type ModelUser,
  type Notice,
  otherParty,
  type ModelOffer,
  type ModelOrder,
  pendingOn,
  remainingKg,
  sumKg,
} from './market-model';

const AUTOMATIC_REASONS: Record<string, string> = { sold_out: 'Sold out', offer_closed: 'Offer closed' };

function totalOf({ requestedKg, agreed }: ModelOrder) {
  const centimes = BigInt(requestedKg) * BigInt(agreed.pricePerKgMad.replace('.', ''));
  return String(centimes).replace(/\d\d$/, '.$&');
}

function nameSeen({ id, displayName, deleted }: ModelUser) {
  return { id, displayName: deleted ? 'Deleted user' : displayName, deleted };
}

export function partySeen(user: ModelUser, sharesDeal: boolean) {
  return { ...nameSeen(user), region: user.region, phone: sharesDeal && !user.deleted ? user.phone : null };
}

export function offerSeenBy(role: string, offer: ModelOffer) {
  const { farmer, orders, ...fields } = offer;
  const pending = role === 'farmer' ? pendingOn(offer) : null;
  return {
    ...fields,
    farmer: { ...nameSeen(farmer), region: farmer.region },
    remainingKg: remainingKg(offer),
    pendingOrders: pending && pending.length,
    pendingKg: pending && sumKg(pending),
  };
}

export function orderSeenBy(role: string, order: ModelOrder) {
  const { offer, agreed, buyer, history, ...fields } = order;
  return {
    ...fields,
    offerId: offer.id,
    buyer: partySeen(buyer, isDeal(order)),
    farmer: partySeen(offer.farmer, isDeal(order)),
    history: history.map((type) => ({ type })),
    offer: {
      avgWeightKg: agreed.avgWeightKg,
      scaleType: agreed.scaleType,
      region: agreed.region,
      availableFrom: offer.availableFrom,
      remainingKg: remainingKg(offer),
      status: offer.status,
      pendingOrders: role === 'farmer' ? pendingOn(offer).length : null,
    },
    orderedAvailableFrom: agreed.availableFrom,
    unitPriceMad: agreed.pricePerKgMad,
    totalMad: totalOf(order),
    rejectReason: order.rejectNote ?? AUTOMATIC_REASONS[order.rejectCode ?? ''] ?? null,
  };
}

export function noticeSeenBy(user: ModelUser, { type, order, read }: Notice) {
  return {
    type,
    read,
    orderId: order.id!,
    offerId: order.offer.id,
    from: nameSeen(otherParty(user, order)),
    requestedKg: order.requestedKg,
    totalMad: totalOf(order),
  };
}

/** The model knows no notification's id, and tells them apart by order and type. */
export function inboxOrder<Row extends { orderId: string | null; type: string }>(rows: Row[]) {
  return [...rows].sort((a, b) => `${a.orderId} ${a.type}`.localeCompare(`${b.orderId} ${b.type}`));
}

export function talliesOf(user: ModelUser, model: MarketModel) {
  const count = (items: { status: string }[], statuses: string[]) =>
    Object.fromEntries(statuses.map((each) => [each, items.filter(({ status }) => status === each).length]));
  return {
    counts: {
      offers: count(model.offersOf(user), ['active', 'paused', 'closed']),
      orders: count(model.ordersOf(user), ['pending', 'accepted', 'rejected', 'cancelled', 'completed']),
    },
    unread: user.inbox.filter(({ read }) => !read).length,
  };
}
