import { isDeal, type Order } from '@poultry-market/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { BadgeLook } from '@/components/ui/badge';
import { IconTile } from '@/components/ui/icon';
import { Send } from '@/components/ui/icons';
import { Spread } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useWords } from '@/context/language';
import { useTrader } from '@/hooks/account/use-account';
import { ORDER_LOOKS, orderStatusName } from './order-badge';

interface Step extends BadgeLook {
  title: string;
  at: string | null;
}

export function OrderTimeline({ order }: { order: Order }): ReactElement {
  const words = useWords();
  const { role } = useTrader();
  const step = (status: Order['status'], at: string | null): Step => ({
    ...ORDER_LOOKS[status],
    title: orderStatusName(status, role, words),
    at,
  });
  const steps: Step[] = [
    { tone: 'muted', icon: Send, title: words.t('order.sent'), at: order.createdAt },
    step(isDeal(order.status) ? 'accepted' : order.status, order.decidedAt),
    ...(order.status === 'completed' ? [step('completed', order.completedAt)] : []),
  ];
  return (
    <View role="list">
      {steps.map(({ title, at, tone, icon }, index) => (
        <View key={title} role="listitem" className="flex-row gap-3">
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
