// Live birds are paid by the kilos weighed at loading.
import { type Decimal, fromHundredths, toHundredths } from './money';
import type { Order } from './schemas/shapes';

const HOUR_MS = 3_600_000;
export const CORRECTION_HOURS = 48;

export function mostLoadedKg(requestedKg: number): number {
  return 2 * requestedKg + 100;
}

/** More than a fifth off the order, which is likelier a slip than a load. */
export function isFarFromOrder(requestedKg: number, loadedKg: number): boolean {
  return Math.abs(loadedKg - requestedKg) * 5 > requestedKg;
}

export function isNotCollected({ loadedKg }: Pick<Order, 'loadedKg'>): boolean {
  return loadedKg === 0;
}

/** The weighed figure where there is one, and otherwise the ordered. */
export function dealKg({ loadedKg, requestedKg }: Pick<Order, 'loadedKg' | 'requestedKg'>): number {
  return loadedKg ?? requestedKg;
}

export function dealMad({ dueMad, totalMad }: Pick<Order, 'dueMad' | 'totalMad'>): Decimal {
  return dueMad ?? totalMad;
}

export interface Sum {
  readonly kg: number;
  readonly mad: Decimal;
}

export function sumOrders(orders: readonly Order[]): Sum {
  return {
    kg: orders.reduce((kg, order) => kg + dealKg(order), 0),
    mad: fromHundredths(orders.reduce((centimes, order) => centimes + toHundredths(dealMad(order)), 0)),
  };
}

/** What an offer has left once one of its deals weighs `loadedKg`. A heavy load is never refused: it leaves 0. */
export function remainingAfterWeighing(
  order: Pick<Order, 'loadedKg' | 'requestedKg'>,
  offer: { readonly totalKg: number; readonly soldKg: number },
  loadedKg: number,
): number {
  return Math.max(0, offer.totalKg - (offer.soldKg - dealKg(order) + loadedKg));
}

export function canCorrectWeight({ completedAt }: Pick<Order, 'completedAt'>, now: number): boolean {
  return completedAt !== null && now - Date.parse(completedAt) <= CORRECTION_HOURS * HOUR_MS;
}
