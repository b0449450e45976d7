import { type Decimal, toHundredths } from './money';
import type { Group } from './schemas/shapes';

export interface MarketSummary {
  readonly offers: number;
  readonly minPriceMad: Decimal;
  readonly maxPriceMad: Decimal;
}

export type GroupFilter = Partial<Pick<Group, 'region' | 'scaleType' | 'weightClass'>>;

const FACETS = ['region', 'scaleType', 'weightClass'] as const;

/** The count and the price range of the groups that match, or null when none does. */
export function summariseGroups(groups: readonly Group[], filter: GroupFilter): MarketSummary | null {
  const matching = groups.filter((group) =>
    FACETS.every((facet) => (filter[facet] ?? group[facet]) === group[facet]),
  );
  const prices = matching.flatMap((group) => [group.minPriceMad, group.maxPriceMad]);
  prices.sort((a, b) => toHundredths(a) - toHundredths(b));
  const [minPriceMad, maxPriceMad] = [prices[0], prices[prices.length - 1]];
  if (minPriceMad === undefined || maxPriceMad === undefined) return null;
  return { offers: matching.reduce((sum, group) => sum + group.offers, 0), minPriceMad, maxPriceMad };
}
