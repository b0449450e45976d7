import { isLockedByOrders, type Offer, offerForm, patchBetween } from '@poultry-market/domain';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Notice } from '@/components/ui/notice';
import { useToast } from '@/components/ui/toast';
import { useWords } from '@/context/language';
import { useChangeOffer } from '@/hooks/offers/use-offers';
import { useSchemaForm } from '@/hooks/writes/use-schema-form';
import { today } from '@/lib/device/plain-date';
import { offerAsTyped, OfferForm } from './offer-form';
import { PendingLock } from './pending-lock';

export function EditOfferForm({ offer }: { offer: Offer }): ReactElement {
  const words = useWords();
  const toast = useToast();
  const change = useChangeOffer(offer.id);
  const form = useSchemaForm({
    schema: offerForm(today(), offer.availableFrom),
    initial: offerAsTyped(offer, words),
    follows: true,
    save: async (wanted) => {
      const { status } = await change(patchBetween(offer, wanted));
      toast(words.t('common.saved'));
      router.dismissTo(`/my-offers?tab=${status}`);
    },
  });
  const held = isLockedByOrders(offer.pendingOrders ?? 0);
  // An order that arrives mid-edit locks nothing already typed, which could then be neither saved nor undone.
  const [heldWhenClean, setHeldWhenClean] = useState(held);
  if (!form.dirty && heldWhenClean !== held) setHeldWhenClean(held);
  return (
    <OfferForm form={form} termsLocked={held && heldWhenClean}>
      {held && <PendingLock offer={offer} />}
      {offer.status === 'closed' && <Notice tone="muted" title={words.t('errors.offer_closed')} />}
    </OfferForm>
  );
}
