import { randomUUID } from 'node:crypto';
import {
  type BrowseQuery,
  decideConfirmation,
  decideForgotten,
  decideNewOffer,
  decideOfferChange,
  type Decision,
  forgottenSince,
  isAvailableDateAllowed,
  type MarketLimits,
  type MyOffersQuery,
  type NewOffer,
  type Offer,
  OFFER_STATUSES,
  type OfferPatch,
  type Outcome,
  type Page,
  REGION_CODES,
} from '@poultry-market/domain';
import { fetchSize } from '../../db/fragments';
import { present } from '../../db/statement';
import type { Store } from '../../db/store';
import { holdUser, takeTurn } from '../accounts/locks';
import { standingView } from '../accounts/views';
import { allowed, ApiError, found } from '../api-error';
import type { Market, Trader } from '../context';
import type { RequestKey } from '../idempotency/keys';
import { writeOnce } from '../idempotency/service';
import { storeOutcome } from '../outcomes/service';
import { cursorOf, pageOf, positionOf, pricedCursorOf } from '../paging';
import { today } from '../wire';
import { BROWSE_FILTERS, browseOffers } from './browse-queries';
import {
  countOpenOffers,
  findOfferForBuyer,
  findOwnOffer,
  listOwnOffers,
  listPendingOn,
  lockForgottenOffers,
  lockOffer,
} from './queries';
import { offerView } from './views';

export async function browse(store: Store, userId: string, query: BrowseQuery): Promise<Page<Offer>> {
  const { sort, region: regions = REGION_CODES, limit } = query;
  const byPrice = sort === 'price';
  const filters = BROWSE_FILTERS.filter((filter) => query[filter] !== undefined);
  const list = browseOffers({ sort, filters, isOneRegion: regions.length === 1, size: fetchSize(limit) });
  const rows = await list(store, { ...query, userId, regions, ...positionOf(query.cursor, { byPrice }) });
  return pageOf(rows, limit, offerView, byPrice ? pricedCursorOf : cursorOf);
}

export async function listMyOffers(store: Store, userId: string, query: MyOffersQuery): Promise<Page<Offer>> {
  const statuses = query.status ? [query.status] : OFFER_STATUSES;
  const list = listOwnOffers({ size: fetchSize(query.limit) });
  return pageOf(await list(store, { ...positionOf(query.cursor), userId, statuses }), query.limit, offerView);
}

export async function getOffer(store: Store, { userId, role }: Trader, offerId: string): Promise<Offer> {
  const row = found(await (role === 'farmer' ? findOwnOffer : findOfferForBuyer)(store, { offerId, userId }));
  const offer = offerView(row);
  return {
    ...offer,
    farmer: { ...offer.farmer, ...standingView(row.farmerSince, row.farmerDeals) },
    ...('myPendingOrderId' in row && { myPendingOrderId: row.myPendingOrderId }),
  };
}

export async function createOffer(
  { store, announce }: Market,
  limits: MarketLimits,
  userId: string,
  body: NewOffer,
  key?: RequestKey,
): Promise<Offer> {
  const row = await writeOnce(store, {
    userId,
    key,
    repeat: (offerId) => findOwnOffer(store, { offerId, userId }),
    write: (useKey) =>
      store.transaction(async (tx) => {
        const [, open] = await Promise.all([
          takeTurn(tx, userId),
          countOpenOffers(tx, { ...limits, userId }),
        ]);
        const offerId = randomUUID();
        const offer = { ...body, id: offerId, farmerId: userId };
        const outcome = allowed(decideNewOffer(offer, today(), present(open).count, limits));
        const [, marks, created] = await tx.commitWith([
          useKey(tx, offerId),
          storeOutcome(tx, outcome),
          findOwnOffer(tx, { offerId, userId }),
        ]);
        announce(marks);
        return created;
      }),
  });
  return offerView(present(row));
}

async function writeOffer(
  { store, announce }: Market,
  userId: string,
  offerId: string,
  key: RequestKey | undefined,
  decide: (offer: Awaited<ReturnType<typeof findOwnOffer>>, pendingIds: string[]) => Decision<Outcome>,
): Promise<Offer> {
  const own = { offerId, userId };
  const row = await writeOnce(store, {
    userId,
    key,
    repeat: () => findOwnOffer(store, own),
    write: (useKey) =>
      store.transaction(async (tx) => {
        const [, , loaded, pending] = await Promise.all([
          holdUser(tx, userId),
          lockOffer(tx, own),
          findOwnOffer(tx, own),
          listPendingOn(tx, own),
        ]);
        const pendingIds = pending.map(({ id }) => id);
        const outcome = allowed(decide(loaded, pendingIds));
        const [, marks, changed] = await tx.commitWith([
          useKey(tx, offerId),
          storeOutcome(tx, outcome),
          findOwnOffer(tx, own),
        ]);
        announce(marks);
        return changed;
      }),
  });
  return offerView(present(row));
}

export function changeOffer(
  market: Market,
  userId: string,
  offerId: string,
  patch: OfferPatch,
  key?: RequestKey,
): Promise<Offer> {
  return writeOffer(market, userId, offerId, key, (loaded, pendingIds) => {
    if (!loaded && !isAvailableDateAllowed(patch.availableFrom ?? today(), today())) {
      // Bad input is answered before a missing offer.
      throw new ApiError('invalid_input', { fields: { availableFrom: 'date_range' } });
    }
    return decideOfferChange(found(loaded), pendingIds, patch, today());
  });
}

export function confirmOffer(
  market: Market,
  userId: string,
  offerId: string,
  key?: RequestKey,
): Promise<Offer> {
  return writeOffer(market, userId, offerId, key, (loaded) => decideConfirmation(found(loaded)));
}

const PAUSED_AT_A_TIME = 100;

/** Several servers may run it at once: whichever has an offer's lock first pauses it. */
export async function pauseForgottenOffers({ store, announce }: Market): Promise<void> {
  const batch = { since: forgottenSince(Date.now()), most: PAUSED_AT_A_TIME };
  let paused: number;
  do {
    paused = await store.transaction(async (tx) => {
      const forgotten = await lockForgottenOffers(tx, batch);
      const [marks] = await tx.commitWith([storeOutcome(tx, decideForgotten(forgotten.map(({ id }) => id)))]);
      announce(marks);
      return forgotten.length;
    });
  } while (paused > 0);
}
