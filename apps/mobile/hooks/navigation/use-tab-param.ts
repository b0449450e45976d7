import { useLocalSearchParams, useRouter } from 'expo-router';

/** The chosen segment lives in the address, so Back and reload return to it. The first is the default. */
export function useTabParam<Tab extends string>(tabs: readonly [Tab, ...Tab[]]): [Tab, (tab: Tab) => void] {
  const { tab } = useLocalSearchParams();
  const router = useRouter();
  return [tabs.find((known) => known === tab) ?? tabs[0], (chosen) => router.setParams({ tab: chosen })];
}
