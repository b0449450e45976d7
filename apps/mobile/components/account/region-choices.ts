import { REGION_CODES, type RegionCode } from '@poultry-market/domain';
import type { Choice } from '@/components/ui/choices';
import type { Wording } from '@/lib/i18n/wording';

export function regionChoices(words: Wording, home: RegionCode | null): Choice<RegionCode>[] {
  const codes = home === null ? REGION_CODES : [home, ...REGION_CODES.filter((code) => code !== home)];
  return codes.map((code) => ({ value: code, label: words.region(code) }));
}
