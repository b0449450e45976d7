import type { Offer, Order } from '@poultry-market/domain';
import type { Wording } from './wording';

function lines({ t }: Wording, heading: string, facts: [label: string, value: string][]): string {
  // The value is joined outside the catalogue, so that nothing in a name is read as a placeholder.
  return [
    heading,
    ...facts.map(([label, value]) => `${label}${t('common.colon')} ${value}`),
    t('common.appName'),
  ].join('\n');
}

export function offerText(offer: Offer, words: Wording): string {
  const { t } = words;
  const facts: [string, string][] = [
    [t('offer.price'), words.price(offer.pricePerKgMad)],
    [t('offer.avgWeight'), words.weight(offer.avgWeightKg)],
    [t('offer.remaining'), words.kgInBirds(offer.remainingKg, offer.avgWeightKg)],
    [t('offer.scale'), words.scale(offer.scaleType)],
    [t('offer.region'), words.region(offer.region)],
    [t('offer.availableFrom'), words.date(offer.availableFrom)],
    [t('roles.farmer'), words.name(offer.farmer)],
  ];
  // On one line, so that a note cannot pass for another row of terms.
  if (offer.note) facts.push([t('offer.note'), words.written(offer.note.replace(/\s+/g, ' '))]);
  return lines(words, t('share.offerHeading'), facts);
}

/** It holds no phone number: the other party gave theirs for this deal, not for passing on. */
export function dealText(order: Order, words: Wording): string {
  const { t } = words;
  return lines(words, t('share.dealHeading'), [
    [t('order.requested'), words.kgInBirds(order.requestedKg, order.offer.avgWeightKg)],
    [t('offer.price'), words.price(order.unitPriceMad)],
    [t('order.total'), words.money(order.totalMad)],
    [t('offer.avgWeight'), words.weight(order.offer.avgWeightKg)],
    [t('offer.scale'), words.scale(order.offer.scaleType)],
    [t('offer.region'), words.region(order.offer.region)],
    [t('offer.availableFrom'), words.date(order.offer.availableFrom)],
    [t('roles.farmer'), words.name(order.farmer)],
    [t('roles.wholesaler'), words.name(order.buyer)],
  ]);
}
