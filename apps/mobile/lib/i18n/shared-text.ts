import { dealKg, dealMad, type Offer, type Order, type Role, sumOrders } from '@poultry-market/domain';
import { apiOrigin } from '../api/origin';
import type { Wording } from './wording';

type Fact = [label: string, value: string] | false;

function lines({ t }: Wording, heading: string, facts: Fact[]): string {
  // The value is joined outside the catalogue, so that nothing in a name is read as a placeholder.
  return [
    heading,
    ...facts.flatMap((fact) => (fact ? `${fact[0]}${t('common.colon')} ${fact[1]}` : [])),
    t('common.appName'),
  ].join('\n');
}

export function offerText(offer: Offer, words: Wording): string {
  const { t } = words;
  const facts: Fact[] = [
    offer.label !== null && [t('offer.title'), words.written(offer.label)],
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
  return `${lines(words, t('link.heading'), facts)}\n${apiOrigin()}/offer/${offer.id}`;
}

/** For a buyer to send to the farmer. The address opens for those two alone. */
export function reminderText(order: Order, words: Wording): string {
  const { t } = words;
  const facts: Fact[] = [
    [t('order.requested'), words.kg(order.requestedKg)],
    [t('roles.wholesaler'), words.name(order.buyer)],
  ];
  return `${lines(words, t('share.reminderHeading'), facts)}\n${apiOrigin()}/order/${order.id}`;
}

/** It holds no phone number: the other party gave theirs for this deal, not for passing on. */
export function dealText(order: Order, words: Wording): string {
  const { t } = words;
  return lines(words, t('share.dealHeading'), [
    [t('order.requested'), words.kgInBirds(order.requestedKg, order.offer.avgWeightKg)],
    order.loadedKg !== null && [t('weighing.weighed'), words.kg(dealKg(order))],
    [t('offer.price'), words.price(order.unitPriceMad)],
    [t(order.dueMad ? 'weighing.due' : 'order.total'), words.money(dealMad(order))],
    order.pickupAt !== null && [t('pickup.title'), words.weekdayTime(order.pickupAt)],
    order.offer.label !== null && [t('offer.title'), words.written(order.offer.label)],
    [t('offer.avgWeight'), words.weight(order.offer.avgWeightKg)],
    [t('offer.scale'), words.scale(order.offer.scaleType)],
    [t('offer.region'), words.region(order.offer.region)],
    [t('offer.availableFrom'), words.date(order.offer.availableFrom)],
    [t('roles.farmer'), words.name(order.farmer)],
    [t('roles.wholesaler'), words.name(order.buyer)],
  ]);
}

/** A day's deals, one to a line, and their sum. */
export function statementText(title: string, deals: Order[], role: Role | null, words: Wording): string {
  const { t } = words;
  return lines(words, `${t('share.statementHeading')}${t('common.colon')} ${title}`, [
    ...deals.map((order): Fact => {
      const kg = words.kg(dealKg(order));
      const figure = order.loadedKg === null ? kg : t('weighing.asWeighed', { kg });
      const other = role === 'farmer' ? order.buyer : order.farmer;
      return [
        words.name(other),
        words.list(figure, words.price(order.unitPriceMad), words.money(dealMad(order))),
      ];
    }),
    [t('order.total'), words.sum(sumOrders(deals))],
  ]);
}
