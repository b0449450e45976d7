import type { ReactElement } from 'react';
import { ListScreen } from '@/components/navigation/list-screen';
import { ConnectHint } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { BellOff, CheckCheck, Inbox as InboxIcon } from '@/components/ui/icons';
import { FailureNotice, Notice } from '@/components/ui/notice';
import { PagedList } from '@/components/ui/paged-list';
import { EmptyState } from '@/components/ui/states';
import { useWords } from '@/context/language';
import { useInbox, useMarkAllRead, useUnreadCount } from '@/hooks/notifications/use-notifications';
import { usePages } from '@/hooks/copy/use-paged';
import { useNotificationPermission } from '@/hooks/notifications/use-push';
import { queryKeys } from '@/lib/query-keys';
import { NotificationRow } from './notification-row';

function PermissionBanner(): ReactElement | null {
  const { t } = useWords();
  const { denied, canOpenSettings, openSettings } = useNotificationPermission();
  if (!denied) return null;
  return (
    <Notice
      tone="warning"
      icon={BellOff}
      title={t('notifications.off')}
      text={t(canOpenSettings ? 'notifications.offAdvice' : 'notifications.offAdviceBrowser')}
    >
      {canOpenSettings && (
        <Button variant="outline" label={t('notifications.openSettings')} onPress={openSettings} />
      )}
    </Notice>
  );
}

function MarkAllRead(): ReactElement | null {
  const { t } = useWords();
  const { mutate, isPending, error } = useMarkAllRead();
  return useUnreadCount() === 0 ? null : (
    <>
      <Button
        writes
        variant="tinted"
        icon={CheckCheck}
        label={t('notifications.markAllRead')}
        busy={isPending}
        onPress={mutate}
      />
      <ConnectHint />
      <FailureNotice error={error} />
    </>
  );
}

export function Inbox(): ReactElement {
  const { t } = useWords();
  const list = usePages(queryKeys.inbox, useInbox());
  const header = (
    <>
      <PermissionBanner />
      <MarkAllRead />
    </>
  );
  return (
    <ListScreen title={t('notifications.title')} list={list} back>
      <PagedList
        list={list}
        row={NotificationRow}
        header={header}
        empty={
          <EmptyState icon={InboxIcon} title={t('notifications.empty')} hint={t('notifications.emptyHint')} />
        }
      />
    </ListScreen>
  );
}
