import { allow, type Decision, refuse } from './errors';
import { type Decimal, orderTotal } from './money';
import type { OfferState } from './offer-rules';
import type { Rejection } from './rejections';
import type { NewOrder, RejectInput } from './schemas/orders';
import { fitsStock, statusWithStock } from './stock';
import type { NotificationType, OrderStatus, Role } from './vocabulary';

export const ORDER_ACTIONS = ['accept', 'reject', 'cancel', 'complete'] as const;
export type OrderAction = (typeof ORDER_ACTIONS)[number];

export interface Transition {
  readonly from: OrderStatus;
  readonly to: OrderStatus;
  readonly by: Role;
  /** Sent to the other party. */
  readonly notifies: NotificationType | null;
}

export const ORDER_TRANSITIONS = {
  accept: { from: 'pending', to: 'accepted', by: 'farmer', notifies: 'order_accepted' },
  reject: { from: 'pending', to: 'rejected', by: 'farmer', notifies: 'order_rejected' },
  cancel: { from: 'pending', to: 'cancelled', by: 'wholesaler', notifies: 'order_cancelled' },
  complete: { from: 'accepted', to: 'completed', by: 'farmer', notifies: null },
} as const satisfies Record<OrderAction, Transition>;

export const NOTIFICATION_RECIPIENT = {
  order_created: 'farmer',
  order_accepted: 'wholesaler',
  order_rejected: 'wholesaler',
  order_cancelled: 'farmer',
} as const satisfies Record<NotificationType, Role>;

/** These orders hold stock, and their parties see each other's phone. */
export const DEAL_STATUSES = ['accepted', 'completed'] as const satisfies readonly OrderStatus[];

export function isDeal(status: OrderStatus): boolean {
  return DEAL_STATUSES.some((dealStatus) => dealStatus === status);
}

export function availableActions(status: OrderStatus, role: Role): OrderAction[] {
  return ORDER_ACTIONS.filter(
    (action) => ORDER_TRANSITIONS[action].from === status && ORDER_TRANSITIONS[action].by === role,
  );
}

/** Whether an order in this status has been through the action, so that a repeat of it is no failure. */
export function hasTakenEffect(action: OrderAction, status: OrderStatus): boolean {
  return action === 'accept' ? isDeal(status) : ORDER_TRANSITIONS[action].to === status;
}

type OfferStock = Pick<OfferState, 'remainingKg' | 'status'>;

export interface Placement {
  readonly unitPriceMad: Decimal;
  readonly totalMad: Decimal;
}

export function decidePlacement(
  offer: OfferStock & Pick<OfferState, 'termsVersion' | 'pricePerKgMad'>,
  request: Pick<NewOrder, 'requestedKg' | 'termsVersion'>,
  buyerHasPending: boolean,
): Decision<Placement> {
  if (offer.status !== 'active') return refuse('offer_not_active');
  if ((request.termsVersion ?? offer.termsVersion) !== offer.termsVersion) return refuse('offer_changed');
  if (buyerHasPending) return refuse('already_pending');
  if (!fitsStock(request.requestedKg, offer)) return refuse('not_enough_quantity');
  return allow({
    unitPriceMad: offer.pricePerKgMad,
    totalMad: orderTotal(request.requestedKg, offer.pricePerKgMad),
  });
}

export interface OrderOutcome {
  readonly status: OrderStatus;
  readonly notifies: NotificationType | null;
  /** The offer after the action. Only accepting moves it. */
  readonly offer: OfferStock;
  /** The code with which to reject the offer's other pending orders, when this one takes the last kilo. */
  readonly rejectsPendingAs: 'sold_out' | null;
}

export function decideOrderAction(
  action: OrderAction,
  role: Role,
  order: { readonly status: OrderStatus; readonly requestedKg: number },
  offer: OfferStock,
): Decision<OrderOutcome> {
  const { from, to, by, notifies } = ORDER_TRANSITIONS[action];
  if (role !== by) return refuse('forbidden');
  if (order.status !== from) return refuse('invalid_transition');

  const takenKg = action === 'accept' ? order.requestedKg : 0;
  if (!fitsStock(takenKg, offer)) return refuse('not_enough_quantity');
  const remainingKg = offer.remainingKg - takenKg;
  return allow({
    status: to,
    notifies,
    offer: { remainingKg, status: statusWithStock(offer.status, remainingKg) },
    rejectsPendingAs: takenKg > 0 && remainingKg === 0 ? 'sold_out' : null,
  });
}

export function rejectionFor(input: RejectInput, offer: Pick<OfferState, 'remainingKg'>): Rejection {
  return {
    rejectCode: input.reasonCode ?? null,
    rejectNote: input.reason ?? null,
    rejectRemainingKg: input.reasonCode === 'not_enough_left' ? offer.remainingKg : null,
  };
}
