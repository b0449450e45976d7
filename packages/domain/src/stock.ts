import { LIMITS } from './limits';
import type { FieldProblem } from './problems';
import type { OfferStatus } from './vocabulary';

export interface Stock {
  readonly totalKg: number;
  readonly remainingKg: number;
  /** Where it is known. Only after a heavy load is it more than the total less what remains. */
  readonly soldKg?: number | null;
}

/** Kilos of accepted and completed orders. A pending order reserves nothing. */
export function soldKg(stock: Stock): number {
  return stock.remainingKg > 0
    ? stock.totalKg - stock.remainingKg
    : Math.max(stock.totalKg, stock.soldKg ?? 0);
}

export function fitsStock(requestedKg: number, stock: Pick<Stock, 'remainingKg'>): boolean {
  return requestedKg <= stock.remainingKg;
}

export interface Sale {
  readonly remainingKg: number;
  /** The offer closes, and its other pending orders are rejected. */
  readonly sellsOut: boolean;
}

/** What accepting an order that fits would leave. */
export function stockAfterSale(requestedKg: number, stock: Pick<Stock, 'remainingKg'>): Sale {
  const remainingKg = stock.remainingKg - requestedKg;
  return { remainingKg, sellsOut: remainingKg === 0 };
}

/** An offer with nothing left is closed, whatever else was asked. */
export function statusWithStock(status: OfferStatus, remainingKg: number): OfferStatus {
  return remainingKg === 0 ? 'closed' : status;
}

/** The total that leaves `remainingKg`: how a farmer records kilos sold elsewhere or lost. */
export function totalForRemaining(stock: Stock, remainingKg: number): number {
  return soldKg(stock) + remainingKg;
}

/** Why no total can leave `remainingKg`, if none can. */
export function correctionProblem(stock: Stock, remainingKg: number): FieldProblem | undefined {
  const totalKg = totalForRemaining(stock, remainingKg);
  if (totalKg < LIMITS.totalKg.min) return 'correction_too_low';
  return totalKg > LIMITS.totalKg.max ? 'correction_too_high' : undefined;
}

/** A write would take the last kilo, though its farmer was shown that some would be left. */
export function sellsOutUnseen(
  offer: { readonly remainingKg: number },
  leftKg: number,
  shownAsSellOut: boolean | undefined,
): boolean {
  return shownAsSellOut === false && offer.remainingKg > 0 && leftKg === 0;
}
