import type { BrowseFilters, OfferStatus, OrderStatus } from '@poultry-market/domain';

export interface OrderFilters {
  readonly statuses?: readonly OrderStatus[];
  readonly offerId?: string;
}

/** Every key is [resource, 'list' | 'detail' | …]. A 'list' holds pages; the others hold one reply. */
export const queryKeys = {
  offers: ['offers'],
  offerLists: ['offers', 'list'],
  browse: (filters: BrowseFilters) => ['offers', 'list', 'browse', filters] as const,
  myOffers: (status: OfferStatus) => ['offers', 'list', 'mine', status] as const,
  offer: (id: string) => ['offers', 'detail', id] as const,

  orders: ['orders'],
  orderLists: ['orders', 'list'],
  orderList: (filters: OrderFilters) => ['orders', 'list', filters] as const,
  order: (id: string) => ['orders', 'detail', id] as const,

  notifications: ['notifications'],
  inbox: ['notifications', 'list'],

  profile: ['profile'],
  counts: ['counts'],
  groups: ['groups'],
  info: ['info'],
} as const;
