import type { OfferFigures } from '@poultry-market/domain';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { askAsAnyone } from '@/lib/api';

/** What an offer's link shows to someone who may not open the offer. It fails unless the offer is active. */
export function useOfferFigures(id: string | undefined): UseQueryResult<OfferFigures> {
  return useQuery({
    queryKey: ['figures', id],
    queryFn: id
      ? ({ signal }) =>
          askAsAnyone<OfferFigures>({
            method: 'GET',
            path: `/offers/${encodeURIComponent(id)}/figures`,
            signal,
          })
      : skipToken,
  });
}
