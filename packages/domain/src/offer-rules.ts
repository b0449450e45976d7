import { isAvailableDateAllowed, type PlainDate } from './dates';
import { allow, type Decision, refuse } from './errors';
import { changeOffers } from './order-rules';
import type { OfferRecord, Outcome } from './outcomes';
import { patchBetween } from './patch';
import type { NewOffer, OfferPatch } from './schemas/offers';
import { correctionProblem, soldKg, statusWithStock, totalForRemaining } from './stock';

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
): Decision<Outcome> {
  if (!isAvailableDateAllowed(input.availableFrom, today)) {
    return refuse('invalid_input', { availableFrom: 'date_range' });
  }
  return allow({ posted: { ...input, remainingKg: input.totalKg, status: 'active', termsVersion: 1 } });
}

export function decideOfferChange(
  offer: OfferRecord,
  pendingOrders: number,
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
    status: patch.status ?? offer.status,
  };
  if (!isAvailableDateAllowed(wanted.availableFrom, today, offer.availableFrom)) {
    return refuse('invalid_input', { availableFrom: 'date_range' });
  }
  const fault = correctionProblem(offer, corrected);
  if (fault) return refuse('invalid_input', { remainingKg: fault });
  if (offer.status === 'closed') return refuse('offer_closed');

  const termsMove = changedTerms(offer, wanted).length > 0;
  if ((termsMove || wanted.totalKg !== offer.totalKg) && isLockedByOrders(pendingOrders)) {
    return refuse('offer_has_pending_orders');
  }
  const remainingKg = wanted.totalKg - soldKg(offer);
  if (remainingKg < 0) return refuse('total_below_sold');
  if (Object.keys(patchBetween(offer, wanted)).length === 0) return allow({});

  const status = statusWithStock(wanted.status, remainingKg);
  const termsVersion = offer.termsVersion + (termsMove ? 1 : 0);
  return allow(changeOffers({ offerId: offer.id }, { ...wanted, remainingKg, status, termsVersion }));
}
