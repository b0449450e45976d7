import type { Notification, NotificationType, OrderStatus } from '@poultry-market/domain';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { ORDER_LOOKS } from '@/components/orders/order-badge';
import { IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useWords } from '@/context/language';
import { cn } from '@/lib/look/cn';
import { notificationText } from '@/lib/i18n/notification-text';

const ANNOUNCED_STATUS: Record<NotificationType, OrderStatus> = {
  order_created: 'pending',
  order_accepted: 'accepted',
  order_rejected: 'rejected',
  order_cancelled: 'cancelled',
};

export const NotificationRow = memo(function NotificationRow({ item }: { item: Notification }): ReactElement {
  const words = useWords();
  const { title, body } = notificationText(item, words);
  const { icon, tone } = ORDER_LOOKS[ANNOUNCED_STATUS[item.type]];
  return (
    <Pressable
      role="link"
      onPress={() => router.navigate(`/order/${item.orderId}`)}
      className={cn(
        'flex-row gap-3 rounded-xl border p-3 active:bg-muted',
        item.read ? 'border-border bg-card' : 'border-primary/20 bg-primary/5',
      )}
    >
      <IconTile glyph={icon} tone={tone} round />
      <View className="flex-1">
        <Text variant={item.read ? 'body' : 'strong'}>{title}</Text>
        <Text variant="secondary" color="foreground">
          {body}
        </Text>
        <Text variant="secondary">{words.time(item.createdAt)}</Text>
      </View>
      {!item.read && (
        <View
          role="img"
          aria-label={words.t('notifications.unread')}
          className="mt-2 size-2.5 rounded-full bg-primary"
        />
      )}
    </Pressable>
  );
});
