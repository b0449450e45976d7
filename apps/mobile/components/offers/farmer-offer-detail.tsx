import { isLockedByOrders, isUnderstood, type Offer, OPEN_ORDER_STATUSES } from '@poultry-market/domain';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { ShareButton } from '@/components/navigation/share-button';
import { OrderGroups } from '@/components/orders/order-groups';
import { ActionBar, UpdateBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { Banknote, CopyPlus, Lock, Pause, Pencil, Play, Weight } from '@/components/ui/icons';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { ScrollBody } from '@/components/ui/screen';
import { SubmitButton } from '@/components/ui/submit-button';
import { useWords } from '@/context/language';
import { useWrite } from '@/hooks/writes/use-write';
import { offerText } from '@/lib/i18n/shared-text';
import { OfferFacts } from './offer-facts';
import { OfferHeadline } from './offer-headline';
import { OfferSheet, type OfferSheetName } from './offer-sheets';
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

/** While orders lock them, these only explain why, so they step back. */
function QuickEdits({
  offer,
  onOpen,
}: {
  offer: Offer;
  onOpen: (sheet: OfferSheetName) => void;
}): ReactElement {
  const { t } = useWords();
  const locked = isLockedByOrders(offer.pendingOrders ?? 0) && ({ variant: 'outline', icon: Lock } as const);
  return (
    <Row>
      <Button
        writes
        icon={Banknote}
        {...locked}
        label={t('offer.changePrice')}
        onPress={() => onOpen('price')}
      />
      <Button
        writes
        variant="tinted"
        icon={Weight}
        {...locked}
        label={t('offer.correctRemaining')}
        onPress={() => onOpen('remaining')}
      />
    </Row>
  );
}

function ManageBar({ offer, onCloseOffer }: { offer: Offer; onCloseOffer: () => void }): ReactElement {
  const { t } = useWords();
  const paused = offer.status === 'paused';
  const toggle = useWrite('pauseOrResume', offer.id);
  return (
    <ActionBar writes progress={toggle}>
      <SubmitButton
        // A new status is a new button, so a second tap cannot undo the change.
        key={offer.status}
        variant="outline"
        icon={paused ? Play : Pause}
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
        icon={Pencil}
        label={t('offer.edit')}
        onPress={() => router.navigate(`/offer/${offer.id}/edit`)}
      />
      <Button writes variant="caution" label={t('offer.close')} onPress={onCloseOffer} />
    </ActionBar>
  );
}

export function FarmerOfferDetail({ offer }: { offer: Offer }): ReactElement {
  const words = useWords();
  const { t } = words;
  const [sheet, setSheet] = useState<OfferSheetName | null>(null);
  const understood = isUnderstood(offer);
  const open = understood && offer.status !== 'closed';
  const footer = !open ? (
    <ActionBar writes>
      <PostAgain offer={offer} variant="primary" />
    </ActionBar>
  ) : (
    <ManageBar offer={offer} onCloseOffer={() => setSheet('close')} />
  );
  return (
    <ScrollBody footer={understood ? footer : <UpdateBar />}>
      <OfferHeadline offer={offer}>
        <StockBar offer={offer} />
        {offer.status === 'paused' && (
          <Notice tone="warning" icon={Pause} text={t('offer.pausedExplained')} />
        )}
      </OfferHeadline>
      <OrderGroups offerId={offer.id} statuses={OPEN_ORDER_STATUSES} />
      {open && <QuickEdits offer={offer} onOpen={setSheet} />}
      <OfferFacts offer={offer} />
      {open && (
        <Row>
          <PostAgain offer={offer} variant="outline" />
          <ShareButton text={() => offerText(offer, words)} />
        </Row>
      )}
      <OrderGroups offerId={offer.id} statuses={['completed', 'rejected', 'cancelled']} />
      {sheet && <OfferSheet name={sheet} offer={offer} onClose={() => setSheet(null)} />}
    </ScrollBody>
  );
}
