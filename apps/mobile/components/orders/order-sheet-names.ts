import {
  availableActions,
  canCorrectWeight,
  fitsStock,
  LIMITS,
  type Order,
  type OrderAction,
  type Role,
} from '@poultry-market/domain';
import { createContext, use } from 'react';
import type { ButtonProps } from '@/components/ui/button';
import { Ban, Check, CheckCheck, Scale, X } from '@/components/ui/icons';

export type OrderSheetName = OrderAction | 'notCollected' | 'correctWeight';

export const SHEET_BUTTONS: Record<OrderSheetName, Required<Pick<ButtonProps, 'variant' | 'icon'>>> = {
  accept: { variant: 'primary', icon: Check },
  reject: { variant: 'caution', icon: X },
  cancel: { variant: 'caution', icon: Ban },
  complete: { variant: 'primary', icon: CheckCheck },
  notCollected: { variant: 'outline', icon: Ban },
  correctWeight: { variant: 'outline', icon: Scale },
};

export function noLongerFits(order: Order): boolean {
  return order.status === 'pending' && !fitsStock(order.requestedKg, order.offer);
}

/** What the order's status allows. The main action comes last, under the thumb. */
export function sheetsFor(order: Order, role: Role, now: number): OrderSheetName[] {
  if (role === 'farmer' && canCorrectWeight(order, now)) return ['correctWeight'];
  const actions = availableActions(order.status, role).reverse();
  return actions.includes('complete') ? ['notCollected', ...actions] : actions;
}

/** Those worth a button. */
export function actionsOn(order: Order, role: Role, now: number): OrderSheetName[] {
  return sheetsFor(order, role, now).filter((name) => name !== 'accept' || !noLongerFits(order));
}

/** Kilos that came back to a closed offer, if they are enough for a new one. */
export function kilosToRepost({ requestedKg, loadedKg, offer }: Order): number | undefined {
  const back = Math.min(requestedKg - (loadedKg ?? requestedKg), offer.remainingKg);
  return offer.status === 'closed' && back >= LIMITS.totalKg.min ? back : undefined;
}

export type OpenOrderSheet = (name: OrderSheetName, orderId: string) => void;

export const OrderSheetContext = createContext<OpenOrderSheet>(() => undefined);

export function useOrderSheet(): OpenOrderSheet {
  return use(OrderSheetContext);
}
