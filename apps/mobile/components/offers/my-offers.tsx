import { OFFER_STATUSES } from '@poultry-market/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListScreen } from '@/components/navigation/list-screen';
import { ConnectHint } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { Package, Plus } from '@/components/ui/icons';
import { PagedList } from '@/components/ui/paged-list';
import { Segments } from '@/components/ui/segments';
import { EmptyState } from '@/components/ui/states';
import { useWords } from '@/context/language';
import { useCounts } from '@/hooks/account/use-account';
import { useList } from '@/hooks/copy/use-list';
import { useTabParam } from '@/hooks/navigation/use-tab-param';
import { ownOffersList } from '@/lib/copy/lists';
import { MyOfferCard } from './offer-card';
import { OfferSheetHost } from './offer-sheet-host';

export function MyOffers(): ReactElement {
  const { t } = useWords();
  const [status, setStatus] = useTabParam(OFFER_STATUSES);
  const list = useList(ownOffersList(status));
  const counts = useCounts()?.offers;
  const hasPosted = OFFER_STATUSES.some((each) => counts?.[each]);

  const header = (
    <View className="gap-2 py-1">
      <Button writes icon={Plus} label={t('myOffers.new')} onPress={() => router.navigate('/offer/new')} />
      <ConnectHint />
    </View>
  );
  const controls = (
    <Segments
      as="tab"
      label={t('tabs.myOffers')}
      segments={OFFER_STATUSES.map((value) => ({
        value,
        label: t(`offerStatuses.${value}`),
        count: counts?.[value],
      }))}
      selected={status}
      onSelect={setStatus}
    />
  );
  const empty = hasPosted ? (
    <EmptyState icon={Package} title={t(`myOffers.none.${status}`)} />
  ) : (
    <EmptyState icon={Package} title={t('myOffers.empty')} hint={t('myOffers.emptyHint')} />
  );
  return (
    <ListScreen title={t('tabs.myOffers')} list={list} controls={controls}>
      <OfferSheetHost>
        <PagedList key={status} list={list} row={MyOfferCard} header={header} empty={empty} />
      </OfferSheetHost>
    </ListScreen>
  );
}
