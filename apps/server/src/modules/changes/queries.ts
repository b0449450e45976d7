import { OPEN_ORDER_STATUSES, type Role } from '@poultry-market/domain';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { type OfUser, PARTY } from '../../db/fragments';
import { offers, orders } from '../../db/schema';
import { command, db, rows, type Slots, variants } from '../../db/statement';
import { isOpenOfferOf } from '../offers/queries';

/** First in a transaction, it makes all that follows see one instant. */
export const holdSnapshot = command(() => sql`set transaction isolation level repeatable read, read only`);

export const listOpenOrders = variants(({ role }: { role: Role }) =>
  rows((v: Slots<OfUser>) =>
    db
      .select({ id: orders.id })
      .from(orders)
      .where(and(eq(orders[PARTY[role]], v.userId), inArray(orders.status, [...OPEN_ORDER_STATUSES]))),
  ),
);

export const listOpenOffers = rows((v: Slots<OfUser>) =>
  db.select({ id: offers.id }).from(offers).where(isOpenOfferOf(v.userId)),
);
