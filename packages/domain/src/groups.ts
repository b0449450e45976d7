import { type Decimal, toHundredths } from './money';
import type { RegionCode } from './regions';
import type { Group, TypicalPrice } from './schemas/shapes';

export interface MarketSummary {
  readonly offers: number;
  readonly minPriceMad: Decimal;
  readonly maxPriceMad: Decimal;
}

export interface GroupFilter extends Partial<Pick<Group, 'scaleType' | 'weightClass'>> {
  readonly regions?: readonly RegionCode[];
}

/** With fewer, one farmer's price would be the typical one, or move it. */
const FEWEST_VOICES = 3;

/** The region's, or else the whole country's, if enough farmers stand behind it. */
export function typicalPriceIn(
  prices: readonly TypicalPrice[],
  region: RegionCode,
): TypicalPrice | undefined {
  const sound = prices.filter(({ farmers }) => farmers >= FEWEST_VOICES);
  return sound.find((price) => price.region === region) ?? sound.find((price) => price.region === null);
}

/** The count and the price range of the groups that match, or null when none does. */
export function summariseGroups(groups: readonly Group[], filter: GroupFilter): MarketSummary | null {
  const matching = groups.filter(
    ({ region, scaleType, weightClass }) =>
      (filter.regions?.includes(region) ?? true) &&
      (filter.scaleType ?? scaleType) === scaleType &&
      (filter.weightClass ?? weightClass) === weightClass,
  );
  const prices = matching.flatMap((group) => [group.minPriceMad, group.maxPriceMad]);
  prices.sort((a, b) => toHundredths(a) - toHundredths(b));
  const [minPriceMad, maxPriceMad] = [prices[0], prices[prices.length - 1]];
  if (minPriceMad === undefined || maxPriceMad === undefined) return null;
  return { offers: matching.reduce((sum, group) => sum + group.offers, 0), minPriceMad, maxPriceMad };
}
