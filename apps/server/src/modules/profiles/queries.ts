import { DEAL_STATUSES, type Role } from '@poultry-market/domain';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { isAmong, type OfUser, OTHER_PARTY, PARTY } from '../../db/fragments';
import { orders, users } from '../../db/schema';
import { db, rows, type Slots, variants } from '../../db/statement';
import { markEach, marking } from '../marks/queries';

/** A profile is seen by its owner and by whoever has shared an order with them. */
export const markProfile = variants(({ role }: { role: Role }) =>
  marking((v: Slots<OfUser>) => {
    const partners = db
      .selectDistinct({ id: orders[OTHER_PARTY[role]] })
      .from(orders)
      .where(eq(orders[PARTY[role]], v.userId))
      .as('partners');
    const own = sql`${v.userId}::uuid`;
    return {
      steps: [],
      marks: [markEach('party', own, own, sql`(select) once`), markEach('party', own, partners.id, partners)],
    };
  }),
);

/** The caller knows that the user may see their names. A phone is given to its owner and across a deal. */
export const findParties = variants(({ role }: { role: Role }) =>
  rows((v: Slots<OfUser & { ids: string[] }>) => {
    const deals = db
      .select({ id: orders.id })
      .from(orders)
      .where(
        and(
          eq(orders[PARTY[role]], v.userId),
          eq(orders[OTHER_PARTY[role]], users.id),
          inArray(orders.status, [...DEAL_STATUSES]),
        ),
      );
    const showsPhone = sql`${users.id} = ${v.userId} or exists ${deals}`;
    return db
      .select({
        id: users.id,
        displayName: users.displayName,
        region: users.region,
        phone: sql<string | null>`case when ${showsPhone} then ${users.phone} end`,
      })
      .from(users)
      .where(isAmong(users.id, v.ids));
  }),
);
