import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RefreshButton } from '@/components/ui/refresh-button';
import { BottomInset, Screen, ToastStrip } from '@/components/ui/screen';
import type { Paged } from '@/hooks/copy/use-list';
import { BellButton } from './bell-button';

interface ListScreenProps extends PropsWithChildren {
  title: string;
  list: Paged<unknown>;
  /** Its filters or tabs, which stay in reach while it scrolls. */
  controls?: ReactNode;
  /** Opened over the tabs, so it has Back in place of the bell. */
  back?: boolean;
}

export function ListScreen({ title, list, controls, back, children }: ListScreenProps): ReactElement {
  const actions = (
    <>
      <RefreshButton busy={list.refreshing} onPress={list.refresh} />
      {!back && <BellButton />}
    </>
  );
  return (
    <Screen title={title} back={back} actions={actions} updatedAt={list.loaded ? list.updatedAt : undefined}>
      <View className={controls ? 'px-3 pb-0.5 pt-1.5' : 'pt-2'}>{controls}</View>
      {children}
      <ToastStrip />
      <BottomInset />
    </Screen>
  );
}
