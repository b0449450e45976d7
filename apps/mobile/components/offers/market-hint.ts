import { isOneOf, REGION_CODES, typicalPriceIn } from '@poultry-market/domain';
import { useWords } from '@/context/language';
import { useGroups } from '@/hooks/offers/use-groups';

/** What other farmers are asking. */
export function useMarketHint(region: string): string | null {
  const words = useWords();
  const prices = useGroups()?.typicalPrices;
  const typical = prices && isOneOf(REGION_CODES, region) && typicalPriceIn(prices, region);
  if (!typical) return null;
  return words.t('market.typical', {
    place: typical.region ? words.region(typical.region) : words.t('market.country'),
    price: words.price(typical.priceMad),
  });
}
