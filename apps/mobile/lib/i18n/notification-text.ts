import { isOneOf, type Notification, NOTIFICATION_TYPES, PAUSE_AFTER_DAYS } from '@poultry-market/domain';
import { currentCopy } from '../copy/store';
import { currentLanguage } from './index';
import { Wording } from './wording';

export interface NotificationText {
  title: string;
  body: string;
}

export function notificationText(
  notification: Notification,
  words: Wording = new Wording(currentLanguage()),
): NotificationText {
  const { t } = words;
  const { type, from, requestedKg, totalMad, loadedKg, dueMad, availableFrom, offerId } = notification;
  const known = isOneOf(NOTIFICATION_TYPES, type);
  const [kg, mad] = loadedKg ? [loadedKg, dueMad] : [requestedKg, totalMad];
  const offer = from ? undefined : currentCopy().offers[offerId];
  const facts = [
    kg !== null && mad !== null && words.sum({ kg, mad }),
    !!loadedKg && requestedKg !== null && t('order.orderedWas', { kg: words.kg(requestedKg) }),
    availableFrom && t('offer.availableOn', { date: words.date(availableFrom) }),
    from && words.name(from),
    offer && words.list(words.offerTitle(offer), words.kg(offer.remainingKg)),
    type === 'offer_paused' && t('notifications.pausedAdvice', { days: PAUSE_AFTER_DAYS }),
  ];
  return {
    title: t(
      loadedKg === 0 ? 'orderStatuses.notCollected' : known ? `notifications.types.${type}` : 'unknown.news',
    ),
    body: facts.filter(Boolean).join('\n'),
  };
}
