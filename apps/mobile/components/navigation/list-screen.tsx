import type { PropsWithChildren, ReactElement } from 'react';
import { IconButton } from '@/components/ui/button';
import { RefreshCw } from '@/components/ui/icons';
import { Screen } from '@/components/ui/screen';
import { useWords } from '@/context/language';
import type { Paged } from '@/hooks/use-paged';
import { BellButton } from './bell-button';

interface ListScreenProps extends PropsWithChildren {
  title: string;
  list: Paged<unknown>;
  /** Opened over the tabs, so it has Back in place of the bell. */
  back?: boolean;
}

/** Its Refresh button is for those who do not know to pull, and for browsers, where pulling does nothing. */
export function ListScreen({ title, list, back, children }: ListScreenProps): ReactElement {
  const { t } = useWords();
  const actions = (
    <>
      <IconButton
        label={t('common.refresh')}
        icon={RefreshCw}
        color={list.refreshing ? 'outline' : 'primary'}
        onPress={list.refresh}
      />
      {!back && <BellButton />}
    </>
  );
  return (
    <Screen title={title} back={back} actions={actions} updatedAt={list.updatedAt}>
      {children}
    </Screen>
  );
}
