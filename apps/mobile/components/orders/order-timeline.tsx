import type { Order } from '@poultry-market/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { BadgeLook } from '@/components/ui/badge';
import { IconTile } from '@/components/ui/icon';
import { Send } from '@/components/ui/icons';
import { Spread } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useWords } from '@/context/language';
import { useTrader } from '@/hooks/account/use-account';
import { orderLook } from './order-badge';

interface Step extends BadgeLook {
  title: string;
  at: string | null;
}

export function OrderTimeline({ order }: { order: Order }): ReactElement {
  const words = useWords();
  const { role } = useTrader();
  const { t } = words;

  function stepOf({ type, at, loadedKg }: Order['history'][number]): Step {
    if (type === 'placed') return { tone: 'muted', icon: Send, title: t('order.sent'), at };
    const standing = { status: type === 'weighed' ? 'completed' : type, loadedKg } as const;
    const name = type === 'weighed' && loadedKg ? t('weighing.corrected') : words.orderStatus(standing, role);
    return { ...orderLook(standing), title: words.list(name, !!loadedKg && words.kg(loadedKg)), at };
  }
  const steps = order.history.map(stepOf);
  if (order.status === 'pending')
    steps.push({ ...orderLook(order), title: words.orderStatus(order, role), at: null });
  return (
    <View role="list">
      {steps.map(({ title, at, tone, icon }, index) => (
        <View key={index} role="listitem" className="flex-row gap-3">
          <View className="items-center">
            <IconTile glyph={icon} tone={tone} round />
            {index < steps.length - 1 && <View className="min-h-6 w-px flex-1 bg-outline" />}
          </View>
          <View className="flex-1 pt-1">
            <Spread>
              <Text variant="label">{title}</Text>
              {at !== null && <Text variant="secondary">{words.time(at)}</Text>}
            </Spread>
          </View>
        </View>
      ))}
    </View>
  );
}
