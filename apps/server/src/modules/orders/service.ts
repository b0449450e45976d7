import { randomUUID } from 'node:crypto';
import {
  closedAt,
  type Counts,
  decideOrderAction,
  decidePlacement,
  decideWeighing,
  type Decision,
  type MarketLimits,
  type NewOrder,
  OFFER_STATUSES,
  type OfferStock,
  type Order,
  ORDER_STATUSES,
  type OrderAction,
  type OrderActionInput,
  type OrdersQuery,
  type OrderState,
  type Outcome,
  type Page,
  pickupProblem,
  type WeighInput,
} from '@poultry-market/domain';
import { fetchSize } from '../../db/fragments';
import { present } from '../../db/statement';
import type { Runner, Store } from '../../db/store';
import { holdUser, takeTurn } from '../accounts/locks';
import { standingView } from '../accounts/views';
import { allowed, ApiError, found } from '../api-error';
import type { Market, Trader } from '../context';
import type { RequestKey } from '../idempotency/keys';
import { writeOnce } from '../idempotency/service';
import { countOffersOf, lockOffer, lockOfferOfOrder } from '../offers/queries';
import { storeOutcome } from '../outcomes/service';
import { cursorOf, pageOf, positionOf } from '../paging';
import { idOf, instant, today } from '../wire';
import {
  countOrdersOf,
  findBuyerState,
  findOrder,
  findOrderState,
  findStandings,
  listOrders,
} from './queries';
import { orderView } from './views';

export async function placeOrder(
  { store, announce }: Market,
  limits: MarketLimits,
  { userId, role }: Trader,
  body: NewOrder,
  key?: RequestKey,
): Promise<Order> {
  const { offerId } = body;
  const row = await writeOnce(store, {
    userId,
    key,
    repeat: (orderId) => findOrder({ role })(store, { orderId, userId }),
    write: (useKey) =>
      store.transaction(async (tx) => {
        const [, locked, buyer] = await Promise.all([
          takeTurn(tx, userId),
          lockOffer(tx, { offerId }),
          findBuyerState(tx, { ...limits, offerId, userId }),
        ]);
        // Bad input is answered before a missing offer.
        const fault = !locked && body.pickupAt && pickupProblem(body.pickupAt, today(), Date.now());
        if (fault) throw new ApiError('invalid_input', { fields: { pickupAt: fault } });
        const orderId = randomUUID();
        const request = { ...body, id: orderId, buyerId: userId };
        const outcome = allowed(decidePlacement(found(locked), request, present(buyer), Date.now(), limits));
        const [, marks, placed] = await tx.commitWith([
          useKey(tx, orderId),
          storeOutcome(tx, outcome),
          findOrder({ role })(tx, { orderId, userId }),
        ]);
        announce(marks);
        return placed;
      }),
  });
  return orderView(present(row));
}

async function writeOrder(
  { store, announce }: Market,
  { userId, role }: Trader,
  orderId: string,
  key: RequestKey | undefined,
  decide: (order: OrderState, offer: OfferStock) => Decision<Outcome>,
): Promise<Order> {
  const own = { orderId, userId };
  const row = await writeOnce(store, {
    userId,
    key,
    repeat: () => findOrder({ role })(store, own),
    write: (useKey) =>
      store.transaction(async (tx) => {
        const [, locked, stored] = await Promise.all([
          holdUser(tx, userId),
          lockOfferOfOrder({ role })(tx, own),
          findOrderState(tx, own),
        ]);
        const offer = found(locked);
        const order = present(stored);
        const completedAt = order.completedAt && instant(order.completedAt);
        const outcome = allowed(decide({ ...order, completedAt }, offer));
        const [, marks, moved] = await tx.commitWith([
          useKey(tx, orderId),
          storeOutcome(tx, outcome),
          findOrder({ role })(tx, own),
        ]);
        announce(marks);
        return moved;
      }),
  });
  return orderView(present(row));
}

export function actOnOrder(
  market: Market,
  trader: Trader,
  orderId: string,
  action: OrderAction,
  input: OrderActionInput,
  key?: RequestKey,
): Promise<Order> {
  return writeOrder(market, trader, orderId, key, (order, offer) =>
    decideOrderAction(action, trader.role, order, offer, input),
  );
}

export function weighOrder(
  market: Market,
  farmer: Trader,
  orderId: string,
  input: WeighInput,
  key?: RequestKey,
): Promise<Order> {
  return writeOrder(market, farmer, orderId, key, (order, offer) =>
    decideWeighing(order, offer, input, Date.now()),
  );
}

export async function getOrder(store: Store, { userId, role }: Trader, orderId: string): Promise<Order> {
  const order = orderView(found(await findOrder({ role })(store, { orderId, userId })));
  const standing = present(await findStandings(store, { orderId }));
  return {
    ...order,
    buyer: { ...order.buyer, ...standingView(standing.buyerSince, standing.buyerDeals) },
    farmer: { ...order.farmer, ...standingView(standing.farmerSince, standing.farmerDeals) },
  };
}

export async function listMyOrders(
  store: Store,
  { userId, role }: Trader,
  query: OrdersQuery,
): Promise<Page<Order>> {
  const offerId = query.offerId === undefined ? undefined : idOf(query.offerId);
  const byClosing = query.sort === 'closed';
  const list = listOrders({ role, byOffer: offerId !== undefined, byClosing, size: fetchSize(query.limit) });
  const statuses = query.status ?? ORDER_STATUSES;
  return pageOf(
    await list(store, { ...positionOf(query.cursor), userId, statuses, offerId }),
    query.limit,
    orderView,
    byClosing ? (row) => cursorOf({ id: row.id, createdAt: closedAt(row) }) : cursorOf,
  );
}

function perStatus<Status extends string>(
  statuses: readonly Status[],
  counted: readonly { status: Status; count: number }[],
): Record<Status, number> {
  const entries = statuses.map((status) => [
    status,
    counted.find((row) => row.status === status)?.count ?? 0,
  ]);
  return Object.fromEntries(entries) as Record<Status, number>;
}

export async function countMine(on: Runner, { userId, role }: Trader): Promise<Counts> {
  const [offers, orders] = await Promise.all([
    role === 'farmer' ? countOffersOf(on, { userId }) : [],
    countOrdersOf({ role })(on, { userId }),
  ]);
  return { offers: perStatus(OFFER_STATUSES, offers), orders: perStatus(ORDER_STATUSES, orders) };
}
