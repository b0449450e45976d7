import { type Offer, soldKg } from '@poultry-market/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Spread } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useWords } from '@/context/language';

/** What is sold beside what remains. Pending orders reserve nothing, so they only mark a part of the rest. */
export function StockBar({ offer }: { offer: Offer }): ReactElement {
  const words = useWords();
  const { t } = words;
  const sold = soldKg(offer);
  const pendingKg = offer.pendingKg ?? 0;
  const askedShare = `${Math.min(100, (100 * pendingKg) / offer.remainingKg)}%` as const;
  return (
    <View className="gap-1">
      <View aria-hidden className="h-3 flex-row gap-0.5 overflow-hidden rounded-full">
        {sold > 0 && <View className="min-w-1 bg-muted-foreground" style={{ flexGrow: sold }} />}
        {offer.remainingKg > 0 && (
          <View className="min-w-1 basis-0 bg-primary" style={{ flexGrow: offer.remainingKg }}>
            <View className="h-full bg-warning-fill" style={{ width: askedShare }} />
          </View>
        )}
      </View>
      <Spread>
        <Text variant="secondary">
          {t('stock.sold', { kg: words.kg(sold), total: words.kg(offer.totalKg) })}
        </Text>
        {pendingKg > 0 && (
          <Text variant="label" color="warning" className="max-w-full">
            {t('stock.askedFor', { kg: words.kg(pendingKg) })}
          </Text>
        )}
      </Spread>
    </View>
  );
}
