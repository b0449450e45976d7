import {
  hasTakenEffect,
  type NewOrder,
  newOrderBody,
  type Order,
  type OrderAction,
  type RejectInput,
} from '@poultry-market/domain';
import { api } from '@/lib/api';
import { hasCode } from '@/lib/api/failures';
import { fetchDetail } from '@/lib/copy/details';
import { type SafeCreate, useSafeCreate } from '../writes/use-safe-create';
import { tradeWrite } from '../writes/use-trade-write';

export function usePlaceOrder(offerId: string): SafeCreate<NewOrder, Order> {
  const { unsettled, create } = useSafeCreate<NewOrder, Order>(
    '/orders',
    `unsettled-order:${offerId}`,
    newOrderBody,
  );
  return { unsettled, create: (order) => tradeWrite('orders', () => create(order)) };
}

async function sendAction(id: string, action: OrderAction, body?: RejectInput): Promise<Order> {
  try {
    return await api.send<Order>('POST', `/orders/${id}/${action}`, { body });
  } catch (error) {
    // After a lost reply the order is already where the user wanted it, which is success.
    if (!hasCode(error, 'invalid_transition')) throw error;
    const order = await fetchDetail('orders', id);
    if (hasTakenEffect(action, order.status)) return order;
    throw error;
  }
}

export function useOrderAction(
  order: Order,
): (action: OrderAction, rejection?: RejectInput) => Promise<Order> {
  return (action, rejection) => tradeWrite('orders', () => sendAction(order.id, action, rejection));
}
