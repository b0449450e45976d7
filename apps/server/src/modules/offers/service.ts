import { randomUUID } from 'node:crypto';
import {
  type BrowseQuery,
  decideNewOffer,
  decideOfferChange,
  isAvailableDateAllowed,
  LIMITS,
  type MyOffersQuery,
  type NewOffer,
  type Offer,
  OFFER_STATUSES,
  type OfferPatch,
  type Page,
  weightClassOf,
} from '@poultry-market/domain';
import { fetchSize } from '../../db/fragments';
import { present } from '../../db/statement';
import type { Store } from '../../db/store';
import { holdUser } from '../accounts/locks';
import { standingView } from '../accounts/views';
import { allowed, ApiError, found } from '../api-error';
import type { Market, Trader } from '../context';
import type { RequestKey } from '../idempotency/keys';
import { writeOnce } from '../idempotency/service';
import { storeOutcome } from '../outcomes/service';
import { cursorOf, pageOf, positionOf, pricedCursorOf } from '../paging';
import { today } from '../wire';
import { browseOffers } from './browse-queries';
import { findOfferForBuyer, findOwnOffer, listOwnOffers, lockOffer } from './queries';
import { offerView } from './views';

export async function browse(store: Store, query: BrowseQuery): Promise<Page<Offer>> {
  const { sort, region, scale, limit } = query;
  const { minKg = String(LIMITS.avgWeightKg.min), maxKg = String(LIMITS.avgWeightKg.max) } = query;
  const byPrice = sort === 'price';
  const weightClass = weightClassOf(minKg);
  const plan = {
    sort,
    byRegion: region !== undefined,
    byScale: scale !== undefined,
    byClass: byPrice && weightClass === weightClassOf(maxKg),
    size: fetchSize(limit),
  };
  const values = { region, scale, weightClass, minKg, maxKg, ...positionOf(query.cursor, { byPrice }) };
  const walked = await browseOffers({ method: 'walk', ...plan })(store, values);
  const mayHaveStoppedShort = walked.length <= limit && (scale ?? query.minKg ?? query.maxKg) !== undefined;
  const rows = mayHaveStoppedShort
    ? await browseOffers({ method: 'gather', ...plan })(store, values)
    : walked;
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
        await holdUser(tx, userId);
        const offerId = randomUUID();
        const outcome = allowed(decideNewOffer({ ...body, id: offerId, farmerId: userId }, today()));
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

export async function changeOffer(
  { store, announce }: Market,
  userId: string,
  offerId: string,
  patch: OfferPatch,
  key?: RequestKey,
): Promise<Offer> {
  const own = { offerId, userId };
  const row = await writeOnce(store, {
    userId,
    key,
    repeat: () => findOwnOffer(store, own),
    write: (useKey) =>
      store.transaction(async (tx) => {
        const [, , loaded] = await Promise.all([
          holdUser(tx, userId),
          lockOffer(tx, own),
          findOwnOffer(tx, own),
        ]);
        if (!loaded && !isAvailableDateAllowed(patch.availableFrom ?? today(), today())) {
          // Bad input is answered before a missing offer.
          throw new ApiError('invalid_input', { fields: { availableFrom: 'date_range' } });
        }
        const current = found(loaded);
        const outcome = allowed(decideOfferChange(current, current.pendingOrders, patch, today()));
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
