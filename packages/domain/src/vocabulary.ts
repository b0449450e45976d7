export const ROLES = ['farmer', 'wholesaler'] as const;
export type Role = (typeof ROLES)[number];

export const SCALE_TYPES = ['farm_scale', 'public_weighbridge', 'buyer_scale'] as const;
export type ScaleType = (typeof SCALE_TYPES)[number];

export const OFFER_STATUSES = ['active', 'paused', 'closed'] as const;
export type OfferStatus = (typeof OFFER_STATUSES)[number];

export const OFFER_SORTS = ['newest', 'price'] as const;
export type OfferSort = (typeof OFFER_SORTS)[number];

export const ORDER_STATUSES = ['pending', 'accepted', 'rejected', 'cancelled', 'completed'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** `closed` is latest closed first, for orders that are no longer open. */
export const ORDER_SORTS = ['newest', 'closed'] as const;

/** These still wait on someone. The rest are history. */
export const OPEN_ORDER_STATUSES = ['pending', 'accepted'] as const satisfies readonly OrderStatus[];
export const CLOSED_ORDER_STATUSES = [
  'rejected',
  'cancelled',
  'completed',
] as const satisfies readonly OrderStatus[];
export const OPEN_OFFER_STATUSES = ['active', 'paused'] as const satisfies readonly OfferStatus[];

/** What an order's history records. */
export const ORDER_EVENTS = ['placed', 'accepted', 'rejected', 'cancelled', 'completed', 'weighed'] as const;
export type OrderEventType = (typeof ORDER_EVENTS)[number];

export const NOTIFICATION_TYPES = [
  'order_created',
  'order_accepted',
  'order_rejected',
  'order_cancelled',
  'party_left',
  'order_weighed',
  'order_date_moved',
  'offer_paused',
] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

export const PLATFORMS = ['android', 'ios', 'web'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const REPORT_REASONS = ['fake', 'abuse', 'other'] as const;

export const LIMIT_KINDS = ['openOffers', 'pendingOrders', 'ordersPerHour', 'reportsPerDay'] as const;
export type LimitKind = (typeof LIMIT_KINDS)[number];

/** Vocabularies grow, so a value from a newer server may be none of those known here. */
export function isOneOf<Value extends string>(known: readonly Value[], value: unknown): value is Value {
  return known.includes(value as Value);
}
