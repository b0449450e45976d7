import type { Notification } from '@poultry-market/domain';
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
  return {
    title: words.t(`notifications.types.${type}`),
    body: `${words.kg(requestedKg)} · ${words.money(totalMad)}\n${words.name(from)}`,
  };
}
