import { router } from 'expo-router';
import { useLiveUpdates } from '@/hooks/copy/use-live-updates';
import { useOrders } from '@/hooks/orders/use-orders';
import { usePush } from '@/hooks/notifications/use-push';

const openOrder = (orderId: string): void => router.navigate(`/order/${orderId}`);

/** Draws nothing. It is a component of its own so that each event re-renders only this. */
export function LiveConnection(): null {
  useLiveUpdates();
  usePush(openOrder);
  // Keeps each accepted order, with its phone number, in the cache for a farm with no signal.
  useOrders({ statuses: ['accepted'] });
  return null;
}
