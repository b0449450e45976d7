import { type Offer, stockShares } from '@poultry-market/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useWords } from '@/context/language';
import { cn } from '@/lib/look/cn';

export function StockBar({ offer }: { offer: Offer }): ReactElement {
  const words = useWords();
  const pendingKg = offer.pendingKg ?? 0;
  const { soldKg, askedKg, freeKg } = stockShares(offer, pendingKg);
  const parts = [
    { name: 'sold', fill: 'bg-muted-foreground', share: soldKg, kg: soldKg },
    // The bar stops at what remains, but the figure is all that was asked for.
    { name: 'asked', fill: 'bg-warning-fill', share: askedKg, kg: pendingKg },
    { name: offer.status === 'closed' ? 'unsold' : 'free', fill: 'bg-primary', share: freeKg, kg: freeKg },
  ] as const;
  return (
    <View className="gap-1">
      <View aria-hidden className="h-3 flex-row gap-0.5 overflow-hidden rounded-full">
        {parts.map(
          ({ name, fill, share }) =>
            share > 0 && <View key={name} className={cn('min-w-1', fill)} style={{ flexGrow: share }} />,
        )}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        {parts.map(({ name, fill, kg }) => (
          <View key={name} className="max-w-full">
            <View className="flex-row items-center gap-1">
              <View className={cn('size-2.5 rounded-full', fill)} />
              <Text variant="secondary" className="shrink">{`${words.t(`stock.${name}`)} `}</Text>
            </View>
            <Text variant="label">{words.kg(kg)}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
