import { type ReactElement, useSyncExternalStore } from 'react';
import { Pressable, View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Bell, X } from '@/components/ui/icons';
import { Text } from '@/components/ui/text';
import { useWords } from '@/context/language';
import { useView } from '@/hooks/copy/use-view';
import { openNotification } from '@/hooks/notifications/use-notifications';
import { notificationText } from '@/lib/i18n/notification-text';
import { bannerId, onBannerChange, showBanner } from '@/lib/push/banner';

/** The event that has just come, until it is read or a few seconds have passed. */
export function NewsBanner(): ReactElement | null {
  const words = useWords();
  const id = useSyncExternalStore(onBannerChange, bannerId);
  const news = useView(({ notifications }) => notifications.find((row) => row.id === id && !row.read));
  if (!news) return null;
  const { title, body } = notificationText(news, words);
  return (
    <View testID="news-banner" aria-live="polite" className="flex-row items-center bg-primary pe-1">
      <Pressable
        role="button"
        onPress={() => openNotification(news)}
        className="min-h-12 flex-1 flex-row items-center gap-3 py-2 ps-4 active:opacity-70"
      >
        <Icon glyph={Bell} color="primary-foreground" />
        <View className="flex-1">
          <Text variant="strong" color="primary-foreground">
            {title}
          </Text>
          <Text variant="secondary" color="primary-foreground" numberOfLines={2} testID="excerpt">
            {body}
          </Text>
        </View>
      </Pressable>
      <IconButton
        label={words.t('notifications.hide')}
        icon={X}
        color="primary-foreground"
        onPress={() => showBanner(null)}
      />
    </View>
  );
}
