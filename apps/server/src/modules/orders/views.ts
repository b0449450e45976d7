import { isDeal, type Order, rejectReasonOf } from '@poultry-market/domain';
import { partyView } from '../accounts/views';
import { instant } from '../wire';
import type { OrderRow } from './queries';

/** The offer takes no order, and carries no words from the farmer. */
const ACROSS_A_BLOCK = { status: 'paused', label: null, note: null } as const;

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
      ...(row.seesOffer ? { status: row.offerStatus, label: row.label, note: row.note } : ACROSS_A_BLOCK),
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
