import {
  hasTakenEffect,
  type NewOrder,
  newOrderBody,
  type Order,
  type OrderAction,
  type RejectInput,
} from '@poultry-market/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { api } from '@/lib/api';
import { ApiError } from '@/lib/api/failures';
import { type OrderFilters, queryKeys } from '@/lib/query-keys';
import { fetchDetail, type Resource, useDetail } from '../copy/use-detail';
import { type Paged, usePagedRoute } from '../copy/use-paged';
import { type SafeCreate, useSafeCreate } from '../writes/use-safe-create';
import { useTradeWrite } from '../writes/use-trade-write';

const ORDERS: Resource = { path: '/orders', lists: queryKeys.orderLists, detail: queryKeys.order };

export function useOrders(filters: OrderFilters): Paged<Order> {
  return usePagedRoute(queryKeys.orderList(filters), '/orders', {
    status: filters.statuses?.join(','),
    offerId: filters.offerId,
  });
}

export function useOrder(id: string): UseQueryResult<Order> {
  return useDetail(ORDERS, id);
}

export function usePlaceOrder(offerId: string): SafeCreate<NewOrder, Order> {
  const write = useTradeWrite();
  const { unsettled, create } = useSafeCreate<NewOrder, Order>(
    '/orders',
    `unsettled-order:${offerId}`,
    newOrderBody,
  );
  return { unsettled, create: (order) => write(ORDERS, () => create(order)) };
}

async function sendAction(id: string, action: OrderAction, body?: RejectInput): Promise<Order> {
  try {
    return await api.send<Order>('POST', `/orders/${id}/${action}`, { body });
  } catch (error) {
    // After a lost reply the order is already where the user wanted it, which is success.
    if (!(error instanceof ApiError && error.code === 'invalid_transition')) throw error;
    const order = await fetchDetail<Order>(ORDERS, id);
    if (hasTakenEffect(action, order.status)) return order;
    throw error;
  }
}

export function useOrderAction(
  order: Order,
): (action: OrderAction, rejection?: RejectInput) => Promise<Order> {
  const write = useTradeWrite();
  return (action, rejection) =>
    write(ORDERS, async () => {
      const next = await sendAction(order.id, action, rejection);
      // The reply leaves out each party's history, which would blink away until the next fetch.
      return {
        ...next,
        buyer: { ...order.buyer, ...next.buyer },
        farmer: { ...order.farmer, ...next.farmer },
      };
    });
}
