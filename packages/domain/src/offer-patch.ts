import type { OfferPatch } from './schemas/offers';

/** The part of `wanted` that differs from the offer. Sending only this never undoes another device's change. */
export function patchBetween(offer: Required<OfferPatch>, wanted: OfferPatch): OfferPatch {
  return Object.fromEntries(
    Object.entries(wanted).filter(([field, value]) => value !== offer[field as keyof OfferPatch]),
  );
}

export function isPatchApplied(patch: OfferPatch, offer: Required<OfferPatch>): boolean {
  return Object.keys(patchBetween(offer, patch)).length === 0;
}
