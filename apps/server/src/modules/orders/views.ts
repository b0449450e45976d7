import { isDeal, type Order, rejectReasonOf } from '@poultry-market/domain';
import { partyView } from '../accounts/views';
import { instant } from '../wire';
import type { OrderRow } from './queries';

/** Across a block, the offer takes no order and carries no words from the farmer. */
function asSeen({
  seesOffer,
  offerStatus: status,
  label,
  note,
}: OrderRow): Pick<Order['offer'], 'status' | 'label' | 'note'> {
  return seesOffer
    ? { status, label, note }
    : { status: status === 'active' ? 'paused' : status, label: null, note: null };
}

export function orderView(row: OrderRow): Order {
  const showsPhones = isDeal(row.status);
  return {
    id: row.id,
    offerId: row.offerId,
    buyer: {
      phone: showsPhones ? row.buyerPhone : null,
      ...partyView(row.buyerId, row.buyerName, row.buyerRegion),
    },
    farmer: {
      phone: showsPhones ? row.farmerPhone : null,
      ...partyView(row.farmerId, row.farmerName, row.farmerRegion),
    },
    offer: {
      avgWeightKg: row.avgWeightKg,
      scaleType: row.scaleType,
      region: row.region,
      availableFrom: row.availableFrom,
      remainingKg: row.remainingKg,
      ...asSeen(row),
      pendingOrders: row.pendingOrders,
    },
    orderedAvailableFrom: row.orderedAvailableFrom,
    requestedKg: row.requestedKg,
    unitPriceMad: row.unitPriceMad,
    totalMad: row.totalMad,
    loadedKg: row.loadedKg,
    dueMad: row.dueMad,
    pickupAt: row.pickupAt && instant(row.pickupAt),
    message: row.message,
    status: row.status,
    rejectReason: rejectReasonOf(row),
    rejectCode: row.rejectCode,
    rejectNote: row.rejectNote,
    rejectRemainingKg: row.rejectRemainingKg,
    rejectPriceMad: row.rejectPriceMad,
    createdAt: instant(row.createdAt),
    decidedAt: row.decidedAt && instant(row.decidedAt),
    completedAt: row.completedAt && instant(row.completedAt),
    history: row.history.map(([type, at, loadedKg]) => ({
      type,
      at: instant(at),
      loadedKg: loadedKg === null ? null : Number(loadedKg),
    })),
  };
}
