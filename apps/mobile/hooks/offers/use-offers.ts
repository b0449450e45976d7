import {
  type Group,
  isPatchApplied,
  type NewOffer,
  newOfferBody,
  type Offer,
  type OfferPatch,
} from '@poultry-market/domain';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/lib/api';
import { hasCode } from '@/lib/api/failures';
import { fetchDetail } from '@/lib/copy/details';
import { HINTS } from '../copy/use-list';
import { type SafeCreate, useSafeCreate } from '../writes/use-safe-create';
import { tradeWrite } from '../writes/use-trade-write';

/** As long as the server keeps its own copy of them. */
const GROUPS_FRESH_MS = 10_000;

/** Undefined until known. They only ever add a hint, so a failure shows nothing. */
export function useGroups(): Group[] | undefined {
  return useQuery({
    queryKey: [HINTS, 'groups'],
    queryFn: ({ signal }) => api.get<{ items: Group[] }>('/offers/groups', { signal }),
    staleTime: GROUPS_FRESH_MS,
  }).data?.items;
}

export function usePostOffer(): SafeCreate<NewOffer, Offer> {
  const { unsettled, create } = useSafeCreate<NewOffer, Offer>('/offers', 'unsettled-offer', newOfferBody);
  return { unsettled, create: (offer) => tradeWrite('offers', () => create(offer)) };
}

async function patchOffer(id: string, patch: OfferPatch): Promise<Offer> {
  try {
    return await api.send<Offer>('PATCH', `/offers/${id}`, { body: patch });
  } catch (error) {
    // The change that closed it may be this very one, whose reply was lost.
    if (!hasCode(error, 'offer_closed')) throw error;
    const offer = await fetchDetail('offers', id);
    if (isPatchApplied(patch, offer)) return offer;
    throw error;
  }
}

export function useChangeOffer(id: string): (patch: OfferPatch) => Promise<Offer> {
  return (patch) => tradeWrite('offers', () => patchOffer(id, patch));
}
