import type { Offer, Order } from '@poultry-market/domain';
import { api } from '../api';
import { hasCode } from '../api/failures';
import { unlisting } from './copy';
import { absorb, changeCopy } from './store';

export interface Details {
  offers: Offer;
  orders: Order;
}

/** Brings one row, with its parties' standing. The id may come from a link, so it is not trusted to be one path segment. */
export async function fetchDetail<Table extends keyof Details>(
  table: Table,
  id: string,
  signal?: AbortSignal,
): Promise<Details[Table]> {
  try {
    return await absorb(
      () => api.get<Details[Table]>(`/${table}/${encodeURIComponent(id)}`, { signal }),
      (row) => ({ [table]: [row] }),
    );
  } catch (error) {
    if (hasCode(error, 'not_found')) changeCopy((copy) => unlisting(copy, (offer) => offer.id === id));
    throw error;
  }
}
