import type { Database } from '../../src/db/database';
import { createStore } from '../../src/db/store';
import { pauseForgottenOffers } from '../../src/modules/offers/service';

/** As if its farmer had last confirmed it so many hours earlier. */
export async function ageOffer({ pool }: Database, offer: { id: string }, hours: number) {
  const sql = "update offers set confirmed_at = confirmed_at - $2 * interval '1 hour' where id = $1";
  await pool.query(sql, [offer.id, hours]);
}

/** As if all that has happened to it had happened so many hours earlier. */
export async function ageOrder({ pool }: Database, order: { id: string }, hours: number) {
  const back = (column: string) => `${column} = ${column} - $2 * interval '1 hour'`;
  await pool.query(
    `with history as (update order_events set ${back('created_at')} where order_id = $1)
     update orders set ${['created_at', 'decided_at', 'completed_at'].map(back).join()} where id = $1`,
    [order.id, hours],
  );
}

/** What a server does every hour. */
export function pauseForgotten({ pool }: Database) {
  return pauseForgottenOffers({ store: createStore(pool), announce: () => {} });
}
