import type { Notification } from '@poultry-market/domain';
import { nameView } from '../accounts/views';
import { instant } from '../wire';
import type { NotificationRow } from './queries';

export function notificationView(row: NotificationRow): Notification {
  return {
    id: row.id,
    orderId: row.orderId,
    offerId: row.offerId,
    type: row.type,
    read: row.read,
    createdAt: instant(row.createdAt),
    from: row.fromId === null ? null : { id: row.fromId, ...nameView(row.fromName) },
    requestedKg: row.requestedKg,
    totalMad: row.totalMad,
    loadedKg: row.loadedKg,
    dueMad: row.dueMad,
    availableFrom: row.availableFrom,
  };
}
