import {
  type BrowseFilters,
  type Group,
  isPatchApplied,
  type NewOffer,
  newOfferBody,
  type Offer,
  type OfferPatch,
  type OfferStatus,
} from '@poultry-market/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/lib/api';
import { ApiError } from '@/lib/api/failures';
import { queryKeys } from '@/lib/query-keys';
import { fetchDetail, type Resource, useDetail } from '../copy/use-detail';
import { type Paged, usePagedRoute } from '../copy/use-paged';
import { type SafeCreate, useSafeCreate } from '../writes/use-safe-create';
import { useTradeWrite } from '../writes/use-trade-write';

const OFFERS: Resource = { path: '/offers', lists: queryKeys.offerLists, detail: queryKeys.offer };

export function useBrowse(filters: BrowseFilters): Paged<Offer> {
  return usePagedRoute(queryKeys.browse(filters), '/offers', filters);
}

export function useMyOffers(status: OfferStatus): Paged<Offer> {
  return usePagedRoute(queryKeys.myOffers(status), '/me/offers', { status });
}

export function useOffer(id: string): UseQueryResult<Offer> {
  return useDetail(OFFERS, id);
}

export function fetchOffer(id: string): Promise<Offer> {
  return fetchDetail(OFFERS, id);
}

/** As long as the server keeps its own copy of them. */
const GROUPS_FRESH_MS = 10_000;

/** Undefined until known. They only ever add a hint, so a failure shows nothing. */
export function useGroups(): Group[] | undefined {
  return useQuery({
    queryKey: queryKeys.groups,
    queryFn: ({ signal }) => api.get<{ items: Group[] }>('/offers/groups', { signal }),
    staleTime: GROUPS_FRESH_MS,
  }).data?.items;
}

export function usePostOffer(): SafeCreate<NewOffer, Offer> {
  const write = useTradeWrite();
  const { unsettled, create } = useSafeCreate<NewOffer, Offer>('/offers', 'unsettled-offer', newOfferBody);
  return { unsettled, create: (offer) => write(OFFERS, () => create(offer)) };
}

async function patchOffer(id: string, patch: OfferPatch): Promise<Offer> {
  try {
    return await api.send<Offer>('PATCH', `/offers/${id}`, { body: patch });
  } catch (error) {
    // The change that closed it may be this very one, whose reply was lost.
    if (!(error instanceof ApiError && error.code === 'offer_closed')) throw error;
    const offer = await fetchOffer(id);
    if (isPatchApplied(patch, offer)) return offer;
    throw error;
  }
}

export function useChangeOffer(id: string): (patch: OfferPatch) => Promise<Offer> {
  const write = useTradeWrite();
  return (patch) => write(OFFERS, () => patchOffer(id, patch));
}
