import type { Notification, NotificationType } from '@poultry-market/domain';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { ORDER_LOOKS } from '@/components/orders/order-badge';
import { type BadgeLook, lookOf } from '@/components/ui/badge';
import { IconTile } from '@/components/ui/icon';
import { Calendar, Pause, Scale, TriangleAlert } from '@/components/ui/icons';
import { Text } from '@/components/ui/text';
import { useWords } from '@/context/language';
import { openNotification } from '@/hooks/notifications/use-notifications';
import { cn } from '@/lib/look/cn';
import { notificationText } from '@/lib/i18n/notification-text';

const LOOKS: Record<NotificationType, BadgeLook> = {
  order_created: ORDER_LOOKS.pending,
  order_accepted: ORDER_LOOKS.accepted,
  order_rejected: ORDER_LOOKS.rejected,
  order_cancelled: ORDER_LOOKS.cancelled,
  party_left: { tone: 'warning', icon: TriangleAlert },
  order_weighed: { tone: 'info', icon: Scale },
  order_date_moved: { tone: 'warning', icon: Calendar },
  offer_paused: { tone: 'warning', icon: Pause },
};

export const NotificationRow = memo(function NotificationRow({ item }: { item: Notification }): ReactElement {
  const words = useWords();
  const { title, body } = notificationText(item, words);
  const { icon, tone } = lookOf(LOOKS, item.type);
  return (
    <Pressable
      role="link"
      onPress={() => openNotification(item)}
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
