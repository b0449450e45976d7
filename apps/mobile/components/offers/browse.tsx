import type { ReactElement } from 'react';
import { ListScreen } from '@/components/navigation/list-screen';
import { SearchX } from '@/components/ui/icons';
import { PagedList } from '@/components/ui/paged-list';
import { EmptyState } from '@/components/ui/states';
import { useWords } from '@/context/language';
import { useList } from '@/hooks/copy/use-list';
import { useBrowseFilters } from '@/hooks/offers/use-browse-filters';
import { browseList } from '@/lib/copy/lists';
import { FilterBar } from './filter-bar';
import { BrowseCard } from './offer-card';

export function Browse(): ReactElement {
  const { t } = useWords();
  const controls = useBrowseFilters();
  const list = useList(browseList(controls.filters));
  const empty = (
    <EmptyState
      icon={SearchX}
      title={t('browse.empty')}
      hint={controls.narrowed ? undefined : t('browse.emptyMarket')}
    />
  );
  return (
    <ListScreen title={t('browse.title')} list={list} controls={<FilterBar {...controls} />}>
      <PagedList key={JSON.stringify(controls.filters)} list={list} row={BrowseCard} empty={empty} />
    </ListScreen>
  );
}
