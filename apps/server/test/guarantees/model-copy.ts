// Holds what GET /me/changes gives a user against the model.
import { expect } from 'vitest';
import type { Trader } from '../support/traders';
import { isDeal, type MarketModel, type ModelOffer, type ModelOrder, type ModelUser } from './market-model';
import { inboxOrder, noticeSeenBy, offerSeenBy, orderSeenBy, partySeen, talliesOf } from './model-views';
import { askChanges, byId, PhoneCopy } from './phone-copy';

export type User = ModelUser & { trader: Trader; copy: PhoneCopy };

const FRESH_NOTIFICATIONS = 20;

function expectToHold(
  copy: PhoneCopy,
  user: User,
  model: MarketModel,
  { orders, offers }: { orders: ModelOrder[]; offers: ModelOffer[] },
) {
  expect(copy.held()).toMatchObject({
    orders: byId(orders).map((order) => orderSeenBy(user.role, order)),
    offers: byId(new Set([...offers, ...orders.map(({ offer }) => offer)])).map((offer) =>
      offerSeenBy(user.role, offer),
    ),
    ...talliesOf(user, model),
  });
}

/** The copy has followed the user from the start, so it must hold all that is theirs. */
export async function catchUpAndCompare(user: User, model: MarketModel) {
  const { trader, copy } = user;
  const changes = await copy.catchUp(trader);
  const orders = model.ordersOf(user);
  expectToHold(copy, user, model, { orders, offers: model.offersOf(user) });
  expect(inboxOrder(copy.held().inbox)).toMatchObject(
    inboxOrder(user.inbox.map((notice) => noticeSeenBy(user, notice))),
  );

  // No stranger is named, and no other's phone is given without a deal.
  for (const party of changes?.parties ?? []) {
    const shared = orders.filter(({ buyer, offer }) => [buyer.id, offer.farmer.id].includes(party.id));
    const known = [user, ...shared.flatMap(({ buyer, offer }) => [buyer, offer.farmer])];
    const who = known.find(({ id }) => id === party.id);
    expect(party).toMatchObject(partySeen(who!, who === user || shared.some(isDeal)));
  }
  expect((await askChanges(trader, copy.cursor)).changes).toBeNull();
}

/** A phone with no cursor gets the open business, and no more. */
export async function compareNewPhone(user: User, model: MarketModel) {
  const copy = new PhoneCopy();
  expect(await copy.catchUp(user.trader)).toMatchObject({ fresh: true });

  // Rows of one instant have no order in the model, so the inbox's own first page says which are newest.
  const newest = (await user.trader.inbox()).items.slice(0, FRESH_NOTIFICATIONS);
  expect(copy.held().inbox).toEqual(byId(newest));
  const isWanted = ({ id, status }: ModelOrder) =>
    status === 'pending' || status === 'accepted' || newest.some(({ orderId }) => orderId === id);
  expectToHold(copy, user, model, {
    orders: model.ordersOf(user).filter(isWanted),
    offers: model
      .offersOf(user)
      .filter(({ id, status }) => status !== 'closed' || newest.some(({ offerId }) => offerId === id)),
  });
}
