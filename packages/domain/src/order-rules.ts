import { pickupProblem } from './dates';
import { allow, type Decision, refuse } from './errors';
import { type MarketLimits, refusalIfFull, refusalIfTooFast } from './fair-use';
import { canCorrectWeight, dealKg, mostLoadedKg, remainingAfterWeighing } from './load';
import { orderTotal } from './money';
import {
  type Happening,
  type Load,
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
import type { NewOrder, OrderActionInput, RejectInput, WeighInput } from './schemas/orders';
import type { Order } from './schemas/shapes';
import { fitsStock, stockAfterSale, sellsOutUnseen } from './stock';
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
  weighed: { type: 'order_weighed', to: 'wholesaler' },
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
  { rejectCode = 'offer_closed', confirms }: { rejectCode?: RejectCode; confirms?: boolean } = {},
): Outcome {
  const rejections = change.status === 'closed' ? [transition('reject', scope, { rejectCode })] : [];
  return { offers: [{ scope, change, confirms }], orders: rejections };
}

/** Where a buyer stands, with one offer and with the market. */
export interface BuyerState {
  readonly hasPending: boolean;
  /** By the offer's farmer, or the other way round. */
  readonly isBlocked: boolean;
  readonly pendingOrders: number;
  /** For each order of the last hour, the seconds until it is an hour old. */
  readonly recentOrders: readonly number[];
}

export function decidePlacement(
  offer: Omit<OfferRecord, 'totalKg' | 'excessKg' | 'note' | 'label'>,
  request: Omit<NewOrder, 'offerId'> & Pick<PlacedOrder, 'id' | 'buyerId'>,
  buyer: BuyerState,
  now: number,
  limits: MarketLimits,
): Decision<Outcome> {
  // Against the date that the buyer saw: if that has moved, they must hear of the move instead.
  const seenDate = request.availableFrom ?? offer.availableFrom;
  const fault = request.pickupAt && pickupProblem(request.pickupAt, seenDate, now);
  if (fault) return refuse('invalid_input', { pickupAt: fault });
  // A block looks like a pause, so that the other is not told of it.
  if (offer.status !== 'active' || buyer.isBlocked) return refuse('offer_not_active');
  if ((request.termsVersion ?? offer.termsVersion) !== offer.termsVersion) return refuse('offer_changed');
  if (seenDate !== offer.availableFrom) return refuse('offer_changed');
  if (buyer.hasPending) return refuse('already_pending');
  if (!fitsStock(request.requestedKg, offer)) return refuse('not_enough_quantity');
  const overLimit =
    refusalIfFull('pendingOrders', buyer.pendingOrders, limits) ??
    refusalIfTooFast('ordersPerHour', buyer.recentOrders, limits.ordersPerHour);
  if (overLimit) return overLimit;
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
    pickupAt: request.pickupAt ? new Date(request.pickupAt).toISOString() : null,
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

export type OrderState = Pick<
  Order,
  'id' | 'offerId' | 'status' | 'requestedKg' | 'unitPriceMad' | 'loadedKg' | 'completedAt'
>;
export type OfferStock = Pick<OfferState, 'totalKg' | 'remainingKg'> & { readonly soldKg: number };

function changeStock(offerId: string, stock: Partial<OfferState>, confirms?: boolean): Outcome {
  const change: Partial<OfferState> = stock.remainingKg === 0 ? { ...stock, status: 'closed' } : stock;
  return changeOffers({ offerId }, change, { rejectCode: 'sold_out', confirms });
}

/** `step` with the figure on it, and the stock that follows. A closed offer stays closed. */
function weigh(
  step: OrderStep,
  order: OrderState,
  offer: OfferStock,
  { loadedKg, sellsOut }: WeighInput,
): Decision<Outcome> {
  const load: Load = { loadedKg, dueMad: orderTotal(loadedKg, order.unitPriceMad) };
  const weighed = { ...step, change: { ...step.change, ...load }, notice: EVENT_NOTICES.weighed, news: load };
  const stock = {
    remainingKg: remainingAfterWeighing(order, offer, loadedKg),
    excessKg: Math.max(0, offer.soldKg - dealKg(order) + loadedKg - offer.totalKg),
  };
  if (sellsOutUnseen(offer, stock.remainingKg, sellsOut)) return refuse('stock_changed');
  return allow(together({ orders: [weighed] }, changeStock(order.offerId, stock)));
}

const TOO_HEAVY = refuse('invalid_input', { loadedKg: 'loaded_range' });

export function decideOrderAction(
  action: OrderAction,
  role: Role,
  order: OrderState,
  offer: OfferStock,
  input: OrderActionInput = {},
): Decision<Outcome> {
  const { from, by } = ORDER_TRANSITIONS[action];
  const loadedKg = action === 'complete' ? (input.loadedKg ?? null) : null;
  if (role !== by) return refuse('forbidden');
  if (loadedKg !== null && loadedKg > mostLoadedKg(order.requestedKg)) return TOO_HEAVY;
  if (order.status !== from) return refuse('invalid_transition');

  const details = action === 'reject' ? rejectionFor(input, offer) : undefined;
  const step = transition(action, { orderId: order.id }, details);
  if (loadedKg !== null) return weigh(step, order, offer, { ...input, loadedKg });
  if (action !== 'accept') return allow({ orders: [step] });

  if (!fitsStock(order.requestedKg, offer)) return refuse('not_enough_quantity');
  const { remainingKg } = stockAfterSale(order.requestedKg, offer);
  if (sellsOutUnseen(offer, remainingKg, input.sellsOut)) return refuse('stock_changed');
  return allow(together({ orders: [step] }, changeStock(order.offerId, { remainingKg }, true)));
}

/** The farmer corrects the weighed kilos of a completed order, or gives them late. */
export function decideWeighing(
  order: OrderState,
  offer: OfferStock,
  input: WeighInput,
  now: number,
): Decision<Outcome> {
  if (input.loadedKg > mostLoadedKg(order.requestedKg)) return TOO_HEAVY;
  if (!canCorrectWeight(order, now)) return refuse('invalid_transition');
  if (input.loadedKg === order.loadedKg) return allow({});
  return weigh({ scope: { orderId: order.id }, event: 'weighed' }, order, offer, input);
}
