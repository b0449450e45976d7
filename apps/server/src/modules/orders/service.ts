import {
  type Counts,
  decideOrderAction,
  decidePlacement,
  type NewOrder,
  OFFER_STATUSES,
  type Order,
  ORDER_STATUSES,
  type OrderAction,
  type OrdersQuery,
  type Page,
  type RejectInput,
  rejectionFor,
} from '@poultry-market/domain';
import { fetchSize } from '../../db/fragments';
import { present } from '../../db/statement';
import type { Store } from '../../db/store';
import { holdUser } from '../accounts/locks';
import { standingView } from '../accounts/views';
import { allowed, found } from '../api-error';
import type { Market, Trader } from '../context';
import { createOnce } from '../idempotency/service';
import { countOffersOf, lockOffer, lockOfferOfOrder, saveStock } from '../offers/queries';
import { pageOf, positionOf } from '../paging';
import { idOf } from '../wire';
import {
  countOrdersOf,
  findOrder,
  findOrderState,
  findPendingOrder,
  findStandings,
  insertOrder,
  listOrders,
} from './queries';
import { moveOrder, rejectPending } from './transition-queries';
import { orderView } from './views';

export async function placeOrder(
  market: Market,
  { userId, role }: Trader,
  body: NewOrder,
  key?: string,
): Promise<Order> {
  const { store, announce } = market;
  const offerId = idOf(body.offerId);
  const row = await createOnce(store, {
    userId,
    key,
    body: { ...body, offerId },
    find: (orderId) => findOrder({ role })(store, { orderId, userId }),
    create: (orderId, useKey) =>
      store.transaction(async (tx) => {
        const [, locked, pending] = await Promise.all([
          holdUser(tx, userId),
          lockOffer(tx, { offerId }),
          findPendingOrder(tx, { offerId, userId }),
        ]);
        const offer = found(locked);
        const placement = allowed(decidePlacement(offer, body, pending !== undefined));
        const parties = { id: orderId, buyerId: userId, farmerId: offer.farmerId };
        const [, , placed] = await tx.commitWith([
          useKey(tx),
          insertOrder(tx, {
            offerId,
            requestedKg: body.requestedKg,
            message: body.message,
            avgWeightKg: offer.avgWeightKg,
            scaleType: offer.scaleType,
            region: offer.region,
            orderedAvailableFrom: offer.availableFrom,
            ...parties,
            ...placement,
          }),
          findOrder({ role })(tx, { orderId, userId }),
        ]);
        announce([parties]);
        return placed;
      }),
  });
  return orderView(present(row));
}

export async function actOnOrder(
  market: Market,
  { userId, role }: Trader,
  orderId: string,
  action: OrderAction,
  reason: RejectInput = {},
): Promise<Order> {
  const own = { orderId, userId };
  const [moved, , soldOut, row] = await market.store.transaction(async (tx) => {
    const [, locked, order] = await Promise.all([
      holdUser(tx, userId),
      lockOfferOfOrder({ role })(tx, own),
      findOrderState(tx, own),
    ]);
    const offer = found(locked);
    const { offer: after, rejectsPendingAs } = allowed(
      decideOrderAction(action, role, present(order), offer),
    );
    return tx.commitWith([
      moveOrder(tx, action, orderId, rejectionFor(reason, offer)),
      after.remainingKg !== offer.remainingKg && saveStock(tx, { offerId: offer.id, ...after }),
      rejectsPendingAs ? rejectPending(tx, 'offerId', offer.id, rejectsPendingAs) : [],
      findOrder({ role })(tx, own),
    ]);
  });
  market.announce([...moved, ...soldOut]);
  return orderView(present(row));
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
  const list = listOrders({ role, byOffer: offerId !== undefined, size: fetchSize(query.limit) });
  const statuses = query.status ?? ORDER_STATUSES;
  return pageOf(
    await list(store, { ...positionOf(query.cursor), userId, statuses, offerId }),
    query.limit,
    orderView,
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

export async function countMine(store: Store, { userId, role }: Trader): Promise<Counts> {
  const [offers, orders] = await Promise.all([
    role === 'farmer' ? countOffersOf(store, { userId }) : [],
    countOrdersOf({ role })(store, { userId }),
  ]);
  return { offers: perStatus(OFFER_STATUSES, offers), orders: perStatus(ORDER_STATUSES, orders) };
}
