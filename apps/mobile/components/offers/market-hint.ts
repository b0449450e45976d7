import { REGION_CODES, summariseGroups } from '@poultry-market/domain';
import { useWords } from '@/context/language';
import { useGroups } from '@/hooks/offers/use-groups';

/** Today's asking prices in a region, and how many offers stand behind them. */
export function useMarketHint(chosen: string): string | null {
  const words = useWords();
  const groups = useGroups();
  const region = REGION_CODES.find((code) => code === chosen);
  if (groups === undefined || region === undefined) return null;
  return `${words.t('market.today', { region: words.region(region) })}\n${words.market(summariseGroups(groups, { region }))}`;
}
