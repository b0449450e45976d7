// What the model expects each reader to be shown.
import { isDeal, type ModelOffer, type ModelOrder, pendingOn, remainingKg, sumKg } from './market-model';

const AUTOMATIC_REASONS: Record<string, string> = { sold_out: 'Sold out', offer_closed: 'Offer closed' };

function totalOf({ requestedKg, agreed }: ModelOrder) {
  const centimes = BigInt(requestedKg) * BigInt(agreed.pricePerKgMad.replace('.', ''));
  return String(centimes).replace(/\d\d$/, '.$&');
}

export function offerSeenBy(role: string, offer: ModelOffer) {
  const { farmer, orders, ...fields } = offer;
  const pending = role === 'farmer' ? pendingOn(offer) : null;
  return {
    ...fields,
    farmer: { deleted: farmer.deleted },
    remainingKg: remainingKg(offer),
    pendingOrders: pending && pending.length,
    pendingKg: pending && sumKg(pending),
  };
}

export function orderSeenBy(role: string, order: ModelOrder) {
  const { offer, agreed, buyer, ...fields } = order;
  const party = ({ deleted, phone }: typeof buyer) => ({
    deleted,
    phone: isDeal(order) && !deleted ? phone : null,
  });
  return {
    ...fields,
    offerId: offer.id,
    buyer: party(buyer),
    farmer: party(offer.farmer),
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
