import { isOneOf, type Notification, NOTIFICATION_TYPES } from '@poultry-market/domain';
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
  const { type, from, requestedKg, totalMad } = notification;
  const terms =
    requestedKg !== null && totalMad !== null && `${words.kg(requestedKg)} · ${words.money(totalMad)}`;
  return {
    title: words.t(isOneOf(NOTIFICATION_TYPES, type) ? `notifications.types.${type}` : 'unknown.news'),
    body: [terms, from && words.name(from)].filter(Boolean).join('\n'),
  };
}
