import { isAvailableDateAllowed, type PlainDate } from './dates';
import { allow, type Decision, refuse } from './errors';
import { type MarketLimits, refusalIfFull } from './fair-use';
import type { Decimal } from './money';
import { changeOffers, transition } from './order-rules';
import {
  type OfferRecord,
  type OfferScope,
  type OfferStep,
  type OrderStep,
  type Outcome,
  together,
} from './outcomes';
import { patchBetween } from './patch';
import type { NewOffer, OfferPatch } from './schemas/offers';
import { correctionProblem, soldKg, statusWithStock, totalForRemaining, sellsOutUnseen } from './stock';
import { OPEN_ORDER_STATUSES } from './vocabulary';

/** What a buyer agrees to. A change to any of them raises `termsVersion`. */
export const TERM_FIELDS = ['pricePerKgMad', 'avgWeightKg', 'scaleType', 'region'] as const;
export type TermField = (typeof TERM_FIELDS)[number];
export type Terms = Pick<NewOffer, TermField>;

export function changedTerms(before: Terms, after: Terms): TermField[] {
  return TERM_FIELDS.filter((field) => before[field] !== after[field]);
}

/** While it holds, only the note, the date and the status may change. */
export function isLockedByOrders(pendingOrders: number): boolean {
  return pendingOrders > 0;
}

export function decideNewOffer(
  input: NewOffer & Pick<OfferRecord, 'id' | 'farmerId'>,
  today: PlainDate,
  openOffers: number,
  limits: MarketLimits,
): Decision<Outcome> {
  if (!isAvailableDateAllowed(input.availableFrom, today)) {
    return refuse('invalid_input', { availableFrom: 'date_range' });
  }
  const full = refusalIfFull('openOffers', openOffers, limits);
  if (full) return full;
  return allow({
    posted: { ...input, remainingKg: input.totalKg, excessKg: 0, status: 'active', termsVersion: 1 },
  });
}

function rejectionForEdit(scope: OfferScope, newPrice: Decimal | undefined): OrderStep {
  return transition(
    'reject',
    scope,
    newPrice ? { rejectCode: 'price_moved', rejectPriceMad: newPrice } : { rejectCode: 'terms_changed' },
  );
}

function dateMoved(scope: OfferScope, availableFrom: PlainDate): OrderStep[] {
  const notice = { type: 'order_date_moved', to: 'wholesaler' } as const;
  return OPEN_ORDER_STATUSES.map((from) => ({ scope, from, notice, news: { availableFrom } }));
}

export function decideOfferChange(
  offer: OfferRecord,
  pendingIds: readonly string[],
  patch: OfferPatch,
  today: PlainDate,
): Decision<Outcome> {
  const corrected = patch.remainingKg ?? offer.remainingKg;
  const wanted = {
    pricePerKgMad: patch.pricePerKgMad ?? offer.pricePerKgMad,
    avgWeightKg: patch.avgWeightKg ?? offer.avgWeightKg,
    scaleType: patch.scaleType ?? offer.scaleType,
    region: patch.region ?? offer.region,
    totalKg: patch.totalKg ?? totalForRemaining(offer, corrected),
    availableFrom: patch.availableFrom ?? offer.availableFrom,
    note: patch.note === undefined ? offer.note : patch.note,
    label: patch.label === undefined ? offer.label : patch.label,
    status: patch.status ?? offer.status,
  };
  if (!isAvailableDateAllowed(wanted.availableFrom, today, offer.availableFrom)) {
    return refuse('invalid_input', { availableFrom: 'date_range' });
  }
  const fault = patch.remainingKg !== undefined && correctionProblem(offer, corrected);
  if (fault) return refuse('invalid_input', { remainingKg: fault });
  if (offer.status === 'closed') return refuse('offer_closed');

  const changed = patchBetween(offer, wanted);
  const termsMove = changedTerms(offer, wanted).length > 0;
  const isLocked =
    (termsMove || 'totalKg' in changed || 'label' in changed) && isLockedByOrders(pendingIds.length);
  const mayReject = patch.rejectPending && pendingIds.every((id) => patch.rejectOnly?.includes(id) ?? true);
  if (isLocked && !mayReject) return refuse('offer_has_pending_orders');
  const remainingKg = wanted.totalKg - soldKg(offer);
  if (remainingKg < 0) return refuse('total_below_sold');
  if (sellsOutUnseen(offer, remainingKg, patch.sellsOut)) return refuse('stock_changed');
  if (Object.keys(changed).length === 0) return allow({});

  const scope = { offerId: offer.id };
  const status = statusWithStock(wanted.status, remainingKg);
  const termsVersion = offer.termsVersion + (termsMove ? 1 : 0);
  // Pausing or closing, and no more, says nothing of the birds being for sale.
  const confirms = status === 'active' || Object.keys(changed).some((field) => field !== 'status');
  return allow(
    together(
      { orders: isLocked ? [rejectionForEdit(scope, changed.pricePerKgMad)] : [] },
      changeOffers(scope, { ...wanted, remainingKg, status, termsVersion }, { confirms }),
      { orders: changed.availableFrom ? dateMoved(scope, changed.availableFrom) : [] },
    ),
  );
}

/** The farmer says that it is still for sale. A paused offer stays paused. */
export function decideConfirmation(offer: Pick<OfferRecord, 'id' | 'status'>): Decision<Outcome> {
  if (offer.status === 'closed') return refuse('offer_closed');
  return allow(changeOffers({ offerId: offer.id }, {}, { confirms: true }));
}

/** The operator closes it, with the same effect as its farmer would. */
export function decideClosing(offer: Pick<OfferRecord, 'id' | 'status'>): Decision<Outcome> {
  if (offer.status === 'closed') return refuse('offer_closed');
  return allow(changeOffers({ offerId: offer.id }, { status: 'closed' }));
}

/** For active offers that `forgottenSince` has caught up with. Their pending orders stay. */
export function decideForgotten(offerIds: readonly string[]): Outcome {
  return {
    offers: offerIds.map((offerId): OfferStep => ({
      scope: { offerId },
      change: { status: 'paused' },
      notice: 'offer_paused',
    })),
  };
}
