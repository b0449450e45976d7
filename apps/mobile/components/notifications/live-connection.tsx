import { router } from 'expo-router';
import { useLiveUpdates } from '@/hooks/use-live-updates';
import { usePush } from '@/hooks/use-push';

const openOrder = (orderId: string): void => router.navigate(`/order/${orderId}`);

/** Draws nothing. It is a component of its own so that each event re-renders only this. */
export function LiveConnection(): null {
  useLiveUpdates();
  usePush(openOrder);
  return null;
}
