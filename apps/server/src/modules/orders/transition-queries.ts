// Moves orders along the domain's table of transitions. The caller holds the locks of their offers.
import { ORDER_TRANSITIONS, type OrderAction, type Rejection } from '@poultry-market/domain';
import { and, eq } from 'drizzle-orm';
import { NOW, orders } from '../../db/schema';
import { db, rows, type Slots, variants } from '../../db/statement';
import type { Transaction } from '../../db/store';
import type { OrderParties } from '../context';
import { notifying } from '../notifications/queries';
import { partyFields } from './queries';

type Selector = 'id' | 'offerId' | 'farmerId' | 'buyerId';

const NO_REJECTION: Rejection = { rejectCode: null, rejectNote: null, rejectRemainingKg: null };

/** One statement changes the orders and writes their notifications, be they one or a thousand. */
const move = variants(({ action, by }: { action: OrderAction; by: Selector }) =>
  rows((v: Slots<Rejection & { id: string }>) => {
    const { from, to, notifies } = ORDER_TRANSITIONS[action];
    const { rejectCode, rejectNote, rejectRemainingKg } = v;
    const moved = db.$with('moved').as(
      db
        .update(orders)
        .set({
          status: to,
          [to === 'completed' ? 'completedAt' : 'decidedAt']: NOW,
          ...(to === 'rejected' && { rejectCode, rejectNote, rejectRemainingKg }),
        })
        .where(and(eq(orders[by], v.id), eq(orders.status, from)))
        .returning(partyFields),
    );
    return db
      .with(moved, ...(notifies ? [notifying(moved, notifies)] : []))
      .select()
      .from(moved);
  }),
);

export function moveOrder(
  tx: Transaction,
  action: OrderAction,
  id: string,
  rejection: Rejection,
): Promise<OrderParties[]> {
  return move({ action, by: 'id' })(tx, { id, ...rejection });
}

export function rejectPending(
  tx: Transaction,
  by: 'offerId' | 'farmerId',
  id: string,
  rejectCode: 'sold_out' | 'offer_closed',
): Promise<OrderParties[]> {
  return move({ action: 'reject', by })(tx, { ...NO_REJECTION, rejectCode, id });
}

export function cancelPendingOf(tx: Transaction, buyerId: string): Promise<OrderParties[]> {
  return move({ action: 'cancel', by: 'buyerId' })(tx, { ...NO_REJECTION, id: buyerId });
}
