import type { PropsWithChildren, ReactElement } from 'react';
import { RefreshButton } from '@/components/ui/refresh-button';
import { Screen } from '@/components/ui/screen';
import type { Paged } from '@/hooks/copy/use-list';
import { BellButton } from './bell-button';

interface ListScreenProps extends PropsWithChildren {
  title: string;
  list: Paged<unknown>;
  /** Opened over the tabs, so it has Back in place of the bell. */
  back?: boolean;
}

export function ListScreen({ title, list, back, children }: ListScreenProps): ReactElement {
  const actions = (
    <>
      <RefreshButton busy={list.refreshing} onPress={list.refresh} />
      {!back && <BellButton />}
    </>
  );
  return (
    <Screen title={title} back={back} actions={actions} updatedAt={list.loaded ? list.updatedAt : undefined}>
      {children}
    </Screen>
  );
}
