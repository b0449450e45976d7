import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { CornerCount } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/button';
import { Bell } from '@/components/ui/icons';
import { useWords } from '@/context/language';
import { useUnreadCount } from '@/hooks/notifications/use-notifications';

export function BellButton(): ReactElement {
  const { t } = useWords();
  const unread = useUnreadCount();
  const label =
    unread > 0 ? t('notifications.withUnread', { figure: String(unread) }) : t('notifications.title');
  return (
    <IconButton label={label} icon={Bell} color="primary" onPress={() => router.navigate('/notifications')}>
      {unread > 0 && <CornerCount count={unread} />}
    </IconButton>
  );
}
