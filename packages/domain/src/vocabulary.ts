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

export const NOTIFICATION_TYPES = [
  'order_created',
  'order_accepted',
  'order_rejected',
  'order_cancelled',
] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

export const PLATFORMS = ['android', 'ios', 'web'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const DELETED_USER_NAME = 'Deleted user';
