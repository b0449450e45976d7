import { allow, type Decision, refuse } from './errors';
import { orderTotal } from './money';
import {
  type Happening,
  type OfferRecord,
  type OfferScope,
  type OfferState,
  type OrderScope,
  type OrderStep,
  type Outcome,
  type PlacedOrder,
  together,
} from './outcomes';
import type { RejectCode, Rejection } from './rejections';
import type { NewOrder, OrderActionInput, RejectInput } from './schemas/orders';
import { fitsStock, stockAfterSale } from './stock';
import type { OrderEventType, OrderStatus, Role } from './vocabulary';

export const ORDER_ACTIONS = ['accept', 'reject', 'cancel', 'complete'] as const;
export type OrderAction = (typeof ORDER_ACTIONS)[number];

export interface Transition {
  readonly from: OrderStatus;
  readonly to: OrderStatus;
  readonly by: Role;
}

export const ORDER_TRANSITIONS = {
  accept: { from: 'pending', to: 'accepted', by: 'farmer' },
  reject: { from: 'pending', to: 'rejected', by: 'farmer' },
  cancel: { from: 'pending', to: 'cancelled', by: 'wholesaler' },
  complete: { from: 'accepted', to: 'completed', by: 'farmer' },
} as const satisfies Record<OrderAction, Transition>;

/** Who is told of each event in an order's history. */
export const EVENT_NOTICES: Record<OrderEventType, Happening['notice']> = {
  placed: { type: 'order_created', to: 'farmer' },
  accepted: { type: 'order_accepted', to: 'wholesaler' },
  rejected: { type: 'order_rejected', to: 'wholesaler' },
  cancelled: { type: 'order_cancelled', to: 'farmer' },
  completed: undefined,
};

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

function happening(event: OrderEventType): Happening {
  return { event, notice: EVENT_NOTICES[event] };
}

/** Takes the orders in scope through the action, those whose status allows it. */
export function transition(action: OrderAction, scope: OrderScope, details?: OrderStep['change']): OrderStep {
  const { from, to } = ORDER_TRANSITIONS[action];
  return { scope, from, change: { status: to, ...details }, ...happening(to) };
}

/** A closed offer has no pending order, so a change that closes offers rejects theirs. */
export function changeOffers(
  scope: OfferScope,
  change: Partial<OfferState>,
  rejectCode: RejectCode = 'offer_closed',
): Outcome {
  const rejections = change.status === 'closed' ? [transition('reject', scope, { rejectCode })] : [];
  return { offers: [{ scope, change }], orders: rejections };
}

export function decidePlacement(
  offer: Omit<OfferRecord, 'totalKg' | 'note'>,
  request: Omit<NewOrder, 'offerId'> & Pick<PlacedOrder, 'id' | 'buyerId'>,
  buyerHasPending: boolean,
): Decision<Outcome> {
  if (offer.status !== 'active') return refuse('offer_not_active');
  if ((request.termsVersion ?? offer.termsVersion) !== offer.termsVersion) return refuse('offer_changed');
  if ((request.availableFrom ?? offer.availableFrom) !== offer.availableFrom) return refuse('offer_changed');
  if (buyerHasPending) return refuse('already_pending');
  if (!fitsStock(request.requestedKg, offer)) return refuse('not_enough_quantity');
  const order: PlacedOrder = {
    id: request.id,
    offerId: offer.id,
    buyerId: request.buyerId,
    farmerId: offer.farmerId,
    status: 'pending',
    requestedKg: request.requestedKg,
    unitPriceMad: offer.pricePerKgMad,
    totalMad: orderTotal(request.requestedKg, offer.pricePerKgMad),
    avgWeightKg: offer.avgWeightKg,
    scaleType: offer.scaleType,
    region: offer.region,
    orderedAvailableFrom: offer.availableFrom,
    message: request.message,
  };
  return allow({ placed: { order, ...happening('placed') } });
}

export function rejectionFor(input: RejectInput, offer: Pick<OfferState, 'remainingKg'>): Rejection {
  return {
    rejectCode: input.reasonCode ?? null,
    rejectNote: input.reason ?? null,
    rejectRemainingKg: input.reasonCode === 'not_enough_left' ? offer.remainingKg : null,
  };
}

export function decideOrderAction(
  action: OrderAction,
  role: Role,
  order: Pick<PlacedOrder, 'id' | 'offerId' | 'status' | 'requestedKg'>,
  offer: Pick<OfferState, 'remainingKg'>,
  input: OrderActionInput = {},
): Decision<Outcome> {
  const { from, by } = ORDER_TRANSITIONS[action];
  if (role !== by) return refuse('forbidden');
  if (order.status !== from) return refuse('invalid_transition');

  const details = action === 'reject' ? rejectionFor(input, offer) : undefined;
  const moved = { orders: [transition(action, { orderId: order.id }, details)] };
  if (action !== 'accept') return allow(moved);

  if (!fitsStock(order.requestedKg, offer)) return refuse('not_enough_quantity');
  const { remainingKg, sellsOut } = stockAfterSale(order.requestedKg, offer);
  if (sellsOut && input.sellsOut === false) return refuse('stock_changed');
  const stock: Partial<OfferState> = sellsOut ? { remainingKg, status: 'closed' } : { remainingKg };
  return allow(together(moved, changeOffers({ offerId: order.offerId }, stock, 'sold_out')));
}
