import type { Notification } from '@poultry-market/domain';

export type Tap = Pick<Notification, 'id' | 'orderId' | 'offerId'>;

export function screenOf({ orderId, offerId }: Tap): string {
  return orderId === null ? `/offer/${offerId}` : `/order/${orderId}`;
}
