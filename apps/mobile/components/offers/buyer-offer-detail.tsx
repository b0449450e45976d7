import { isUnderstood, type Offer } from '@poultry-market/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { PartySummary } from '@/components/account/party-summary';
import { ReportAndBlock } from '@/components/moderation/report-and-block';
import { ShareButton } from '@/components/navigation/share-button';
import { ActionBar, UpdateBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { Clock, Truck } from '@/components/ui/icons';
import { Notice } from '@/components/ui/notice';
import { ScrollBody } from '@/components/ui/screen';
import { useWords } from '@/context/language';
import { offerText } from '@/lib/i18n/shared-text';
import { OfferFacts } from './offer-facts';
import { OfferHeadline } from './offer-headline';

function PendingOrderBar({ orderId }: { orderId: string }): ReactElement {
  const { t } = useWords();
  return (
    <ActionBar summary={<Notice tone="warning" icon={Clock} title={t('errors.already_pending')} />}>
      <Button label={t('offer.seeMyOrder')} onPress={() => router.navigate(`/order/${orderId}`)} />
    </ActionBar>
  );
}

export function OrderBar({ offer }: { offer: Offer }): ReactElement {
  const { t } = useWords();
  if (offer.myPendingOrderId) return <PendingOrderBar orderId={offer.myPendingOrderId} />;
  if (!isUnderstood(offer)) return <UpdateBar />;
  const open = offer.status === 'active';
  return (
    <ActionBar writes={open} summary={!open && <Notice tone="muted" title={t('errors.offer_not_active')} />}>
      <Button
        writes
        disabled={!open}
        icon={Truck}
        label={t('offer.order')}
        onPress={() => router.navigate(`/offer/${offer.id}/order`)}
      />
    </ActionBar>
  );
}

export function BuyerOfferDetail({ offer }: { offer: Offer }): ReactElement {
  const words = useWords();
  return (
    <ScrollBody footer={<OrderBar offer={offer} />}>
      <OfferHeadline offer={offer}>
        <PartySummary party={offer.farmer} role="farmer" />
      </OfferHeadline>
      <OfferFacts offer={offer} />
      {offer.status === 'active' && <ShareButton text={() => offerText(offer, words)} />}
      <ReportAndBlock party={offer.farmer} about="offer" id={offer.id} />
    </ScrollBody>
  );
}
