import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { CornerCount } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { ClipboardList, type LucideIcon, Package, Search, User } from '@/components/ui/icons';
import { Text } from '@/components/ui/text';
import { useWords } from '@/context/language';
import { useCounts } from '@/hooks/account/use-account';
import { cn } from '@/lib/look/cn';

const TABS = {
  '(farmer)/my-offers': { icon: Package, label: 'tabs.myOffers' },
  '(farmer)/incoming-orders': { icon: ClipboardList, label: 'tabs.orders' },
  '(wholesaler)/browse': { icon: Search, label: 'tabs.browse' },
  '(wholesaler)/my-orders': { icon: ClipboardList, label: 'tabs.myOrders' },
  profile: { icon: User, label: 'tabs.profile' },
} as const satisfies Record<string, { icon: LucideIcon; label: string }>;

/** The stock bar has a fixed height, which clips Arabic labels and large text. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useWords();
  const pending = useCounts()?.orders.pending ?? 0;
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-background"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const tab = TABS[route.name as keyof typeof TABS];
        const current = index === state.index;
        const count = route.name === '(farmer)/incoming-orders' ? pending : 0;
        const color = current ? 'foreground' : 'muted-foreground';
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-selected={current}
            aria-label={
              count > 0
                ? `${t(tab.label)}, ${t('offer.pendingBadge', { figure: String(count) })}`
                : t(tab.label)
            }
            onPress={() => {
              // A list that is already in front hears this, and returns to its top.
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              if (!current) navigation.navigate(route.name, route.params);
            }}
            className="min-h-14 flex-1 flex-col-reverse items-center justify-end px-0.5 py-1 active:bg-muted"
          >
            <Text variant="caption" color={color} centered className="max-w-full">
              {t(tab.label)}
            </Text>
            <View
              className={cn('h-8 w-16 items-center justify-center rounded-full', current && 'bg-primary/10')}
            >
              <Icon glyph={tab.icon} color={current ? 'primary' : color} size={24} />
              {count > 0 && <CornerCount count={count} />}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
