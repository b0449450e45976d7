import type { Outcome } from '@poultry-market/domain';
import type { Transaction } from '../../db/store';
import type { Mark } from '../context';
import { insertOffer, insertOrder, updateOffers, updateOrders } from './queries';

const { keys } = Object;

/**
 * Every trade writes its offers, orders, history and notifications here. The caller holds the offers' locks.
 * Every statement is started before this returns, so it can be given to `commitWith`.
 */
export async function storeOutcome(tx: Transaction, outcome: Outcome): Promise<Mark[]> {
  const { posted, placed, offers = [], orders = [] } = outcome;
  const marks = await Promise.all([
    posted ? insertOffer({ fields: keys(posted) })(tx, { ...posted }) : [],
    placed
      ? insertOrder({ fields: keys(placed.order), event: placed.event, notice: placed.notice })(tx, {
          ...placed.order,
        })
      : [],
    ...offers.map(({ scope, change, ...rest }) =>
      updateOffers({ scope: keys(scope), change: keys(change), ...rest })(tx, { ...scope, ...change }),
    ),
    ...orders.map(({ scope, change = {}, news = {}, ...rest }) =>
      updateOrders({ scope: keys(scope), change: keys(change), news: keys(news), ...rest })(tx, {
        ...scope,
        ...change,
        ...news,
      }),
    ),
  ]);
  return marks.flat();
}
