import {
  isLockedByOrders,
  isUnderstood,
  type Offer,
  offerForm,
  patchBetween,
  readQuantity,
  soldKg,
} from '@poultry-market/domain';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Notice } from '@/components/ui/notice';
import { useWords } from '@/context/language';
import { useSchemaForm } from '@/hooks/writes/use-schema-form';
import { useWrite } from '@/hooks/writes/use-write';
import { today } from '@/lib/device/plain-date';
import { offerAsTyped, OfferForm } from './offer-form';
import { PendingLock } from './pending-lock';

export function EditOfferForm({ offer }: { offer: Offer }): ReactElement {
  const words = useWords();
  const { t } = words;
  const write = useWrite('editOffer', offer.id, () => router.dismissTo(`/my-offers?tab=${offer.status}`));
  const sold = soldKg(offer);
  const form = useSchemaForm({
    schema: offerForm(today(), offer),
    initial: offerAsTyped(offer, words),
    follows: true,
    checkedAgainst: sold,
    progress: write,
    save: (wanted) => write.submit({ ...patchBetween(offer, wanted), sellsOut: wanted.totalKg === sold }),
  });
  const [totalKg, unit, avgWeightKg] = useWatch({
    control: form.control,
    name: ['totalKg', 'unit', 'avgWeightKg'],
  });
  const typed = readQuantity({ totalKg, unit, avgWeightKg });
  const closes = 'value' in typed && typed.value === sold && sold > 0;
  const held = isLockedByOrders(offer.pendingOrders ?? 0);
  // An order that arrives mid-edit locks nothing already typed, which could then be neither saved nor undone.
  const [heldWhenClean, setHeldWhenClean] = useState(held);
  if (!form.dirty && heldWhenClean !== held) setHeldWhenClean(held);

  const frozenBy = !isUnderstood(offer)
    ? t('unknown.actions')
    : offer.status === 'closed' && t('errors.offer_closed');
  return (
    <OfferForm
      form={form}
      soldKg={sold}
      termsLocked={held && heldWhenClean}
      frozenBy={frozenBy || undefined}
      saveLabel={closes ? t('offerForm.saveAndClose') : undefined}
      warning={closes && <Notice tone="warning" title={t('offer.zeroCloses')} urgent />}
    >
      {held && <PendingLock offer={offer} />}
    </OfferForm>
  );
}
