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
import { useAttempt } from '@/hooks/writes/use-attempt';
import { useChangeOffer } from '@/hooks/offers/use-offers';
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
  const change = useChangeOffer(offer.id);
  const paused = offer.status === 'paused';
  const toggle = useAttempt(() => change({ status: paused ? 'active' : 'paused' }));
  return (
    <ActionBar writes error={toggle.error}>
      <SubmitButton
        variant="outline"
        icon={paused ? Play : Pause}
        label={t(paused ? 'offer.resume' : 'offer.pause')}
        submission={toggle}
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
    // A new status is a new bar, so neither a second tap nor a retry can undo the change.
    <ManageBar key={offer.status} offer={offer} onCloseOffer={() => setSheet('close')} />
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
