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
  soldKg,
  sumKg,
} from './market-model';

const AUTOMATIC_REASONS: Record<string, string> = {
  sold_out: 'Sold out',
  offer_closed: 'Offer closed',
  price_moved: 'The price has changed',
  terms_changed: 'The terms have changed',
};

function priceOf(kg: number | null, { agreed }: ModelOrder) {
  if (kg === null) return null;
  const centimes = BigInt(kg) * BigInt(agreed.pricePerKgMad.replace('.', ''));
  return String(centimes).padStart(3, '0').replace(/\d\d$/, '.$&');
}

function nameSeen({ id, displayName, deleted }: ModelUser) {
  return { id, displayName: deleted ? 'Deleted user' : displayName, deleted };
}

export function partySeen(user: ModelUser, sharesDeal: boolean) {
  return { ...nameSeen(user), region: user.region, phone: sharesDeal && !user.deleted ? user.phone : null };
}

export function offerSeenBy(role: string, offer: ModelOffer) {
  const { farmer, orders, daysUnconfirmed, ...fields } = offer;
  const pending = role === 'farmer' ? pendingOn(offer) : null;
  return {
    ...fields,
    farmer: { ...nameSeen(farmer), region: farmer.region },
    remainingKg: remainingKg(offer),
    soldKg: pending && soldKg(offer),
    pendingOrders: pending && pending.length,
    pendingKg: pending && sumKg(pending),
  };
}

export function orderSeenBy(role: string, order: ModelOrder) {
  const { offer, agreed, buyer, daysCompleted, ...fields } = order;
  return {
    ...fields,
    offerId: offer.id,
    buyer: partySeen(buyer, isDeal(order)),
    farmer: partySeen(offer.farmer, isDeal(order)),
    offer: {
      avgWeightKg: agreed.avgWeightKg,
      scaleType: agreed.scaleType,
      region: agreed.region,
      availableFrom: offer.availableFrom,
      remainingKg: remainingKg(offer),
      status: offer.status,
      label: offer.label,
      note: offer.note,
      pendingOrders: role === 'farmer' ? pendingOn(offer).length : null,
    },
    orderedAvailableFrom: agreed.availableFrom,
    unitPriceMad: agreed.pricePerKgMad,
    totalMad: priceOf(order.requestedKg, order),
    dueMad: priceOf(order.loadedKg, order),
    rejectReason: order.rejectNote ?? AUTOMATIC_REASONS[order.rejectCode ?? ''] ?? null,
  };
}

export function noticeSeenBy(user: ModelUser, { type, offer, order, loadedKg, availableFrom, read }: Notice) {
  return {
    type,
    read,
    orderId: order?.id ?? null,
    offerId: offer.id!,
    from: order ? nameSeen(otherParty(user, order)) : null,
    requestedKg: order?.requestedKg ?? null,
    totalMad: order ? priceOf(order.requestedKg, order) : null,
    loadedKg: loadedKg ?? null,
    dueMad: order ? priceOf(loadedKg ?? null, order) : null,
    availableFrom: availableFrom ?? null,
  };
}

type NoticeRow = Omit<ReturnType<typeof noticeSeenBy>, 'from'>;

/** The model knows no notification's id, and tells them apart by what they say. */
export const gistOf = (row: NoticeRow) =>
  [row.offerId, row.orderId, row.type, row.loadedKg, row.availableFrom, row.read].join();

export function inboxOrder<Row extends NoticeRow>(rows: Row[]) {
  return [...rows].sort((a, b) => gistOf(a).localeCompare(gistOf(b)));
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
