import type { ReactElement } from 'react';
import { ListScreen } from '@/components/navigation/list-screen';
import { ConnectHint } from '@/components/ui/action-bar';
import { CheckCheck, Inbox as InboxIcon } from '@/components/ui/icons';
import { ProgressNotice } from '@/components/ui/notice';
import { PagedList } from '@/components/ui/paged-list';
import { EmptyState } from '@/components/ui/states';
import { SubmitButton } from '@/components/ui/submit-button';
import { useWords } from '@/context/language';
import { useList } from '@/hooks/copy/use-list';
import { useUnreadCount } from '@/hooks/notifications/use-notifications';
import { useWrite } from '@/hooks/writes/use-write';
import { inboxList } from '@/lib/copy/lists';
import { NotificationRow } from './notification-row';
import { PermissionBanner } from './notification-settings';

function MarkAllRead(): ReactElement | null {
  const { t } = useWords();
  const write = useWrite('markAllRead');
  return useUnreadCount() === 0 ? null : (
    <>
      <SubmitButton
        variant="tinted"
        icon={CheckCheck}
        label={t('notifications.markAllRead')}
        submission={{ ...write, submit: () => write.submit(undefined) }}
      />
      <ConnectHint />
      <ProgressNotice progress={write} />
    </>
  );
}

export function Inbox(): ReactElement {
  const { t } = useWords();
  const list = useList(inboxList);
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
