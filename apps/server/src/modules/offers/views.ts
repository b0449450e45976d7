import type { Offer, RegionCode } from '@poultry-market/domain';
import type { offers } from '../../db/schema';
import { partyView } from '../accounts/views';
import { instant } from '../wire';

type OfferRow = typeof offers.$inferSelect & {
  farmerName: string | null;
  farmerRegion: RegionCode | null;
  /** Loaded for the offer's farmer only. */
  soldKg?: number;
  pendingOrders?: number;
  pendingKg?: number;
};

export function offerView(row: OfferRow): Offer {
  return {
    id: row.id,
    farmer: partyView(row.farmerId, row.farmerName, row.farmerRegion),
    avgWeightKg: row.avgWeightKg,
    totalKg: row.totalKg,
    remainingKg: row.remainingKg,
    scaleType: row.scaleType,
    pricePerKgMad: row.pricePerKgMad,
    region: row.region,
    availableFrom: row.availableFrom,
    label: row.label,
    note: row.note,
    status: row.status,
    termsVersion: row.termsVersion,
    createdAt: instant(row.createdAt),
    updatedAt: instant(row.updatedAt),
    confirmedAt: instant(row.confirmedAt),
    soldKg: row.soldKg ?? null,
    pendingOrders: row.pendingOrders ?? null,
    pendingKg: row.pendingKg ?? null,
  };
}
