import { isUnderstood, needsConfirming, type Offer } from '@poultry-market/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ShareButton } from '@/components/navigation/share-button';
import { OrderGroups } from '@/components/orders/order-groups';
import { OrderSheetHost } from '@/components/orders/order-sheet-host';
import { ActionBar, UpdateBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { CopyPlus, Pause, Pencil } from '@/components/ui/icons';
import { Row } from '@/components/ui/layout';
import { Notice, ProgressNotice } from '@/components/ui/notice';
import { ScrollBody } from '@/components/ui/screen';
import { SubmitButton } from '@/components/ui/submit-button';
import { useNow } from '@/context/clock';
import { useWords } from '@/context/language';
import { useWrite } from '@/hooks/writes/use-write';
import { offerText } from '@/lib/i18n/shared-text';
import { OfferFacts } from './offer-facts';
import { OfferHeadline } from './offer-headline';
import { OfferSheetHost, useOfferSheet } from './offer-sheet-host';
import { StillForSale } from './still-for-sale';
import { StockBar } from './stock-bar';

function PostAgain({ offer, variant }: { offer: Offer; variant: 'primary' | 'outline' }): ReactElement {
  const { t } = useWords();
  return (
    <Button
      writes
      variant={variant}
      icon={CopyPlus}
      label={t('offer.postAgain')}
      onPress={() => router.navigate(`/offer/new?from=${offer.id}`)}
    />
  );
}

function ManageRow({ offer }: { offer: Offer }): ReactElement {
  const { t } = useWords();
  const openSheet = useOfferSheet();
  const paused = offer.status === 'paused';
  const toggle = useWrite('pauseOrResume', offer.id);
  return (
    <>
      <Row>
        <SubmitButton
          // A new status is a new button, so a second tap cannot undo the change.
          key={offer.status}
          variant={paused ? 'tinted' : 'outline'}
          label={t(paused ? 'offer.resume' : 'offer.pause')}
          submission={{
            ...toggle,
            canRetry: false,
            submit: () => toggle.submit({ status: paused ? 'active' : 'paused' }),
          }}
        />
        <Button
          writes
          variant="outline"
          label={t('offer.edit')}
          onPress={() => router.navigate(`/offer/${offer.id}/edit`)}
        />
        <Button
          writes
          variant="caution"
          label={t('offer.close')}
          onPress={() => openSheet('close', offer.id)}
        />
      </Row>
      <ProgressNotice progress={toggle} />
    </>
  );
}

/** What is done every day. */
function DailyBar({ offer }: { offer: Offer }): ReactElement {
  const words = useWords();
  const openSheet = useOfferSheet();
  if (!isUnderstood(offer)) return <UpdateBar />;
  return (
    <ActionBar writes>
      {offer.status === 'active' && <ShareButton text={() => offerText(offer, words)} />}
      {offer.status === 'closed' ? (
        <PostAgain offer={offer} variant="primary" />
      ) : (
        <Button
          writes
          icon={Pencil}
          label={words.t('offer.update')}
          onPress={() => openSheet('update', offer.id)}
        />
      )}
    </ActionBar>
  );
}

export function FarmerOfferDetail({ offer }: { offer: Offer }): ReactElement {
  const { t } = useWords();
  const now = useNow();
  const open = isUnderstood(offer) && offer.status !== 'closed';
  return (
    <OfferSheetHost>
      <OrderSheetHost>
        <ScrollBody footer={<DailyBar offer={offer} />}>
          <OfferHeadline offer={offer}>
            <StockBar offer={offer} />
            {offer.status === 'paused' && (
              <Notice tone="warning" icon={Pause} text={t('offer.pausedExplained')} />
            )}
            {needsConfirming(offer, now) && <StillForSale offer={offer} />}
          </OfferHeadline>
          {open && <ManageRow offer={offer} />}
          <OrderGroups offerId={offer.id} statuses={['pending', 'accepted']} />
          <OfferFacts offer={offer} />
          {open && <PostAgain offer={offer} variant="outline" />}
          <OrderGroups offerId={offer.id} statuses={['completed']} />
          <OrderGroups offerId={offer.id} statuses={['rejected', 'cancelled']} />
        </ScrollBody>
      </OrderSheetHost>
    </OfferSheetHost>
  );
}
