import {
  changedTerms,
  type FormText,
  type Offer,
  orderForm,
  type OrderRequest,
} from '@poultry-market/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useToast } from '@/components/ui/toast';
import { useWords } from '@/context/language';
import { usePlaceOrder } from '@/hooks/orders/use-orders';
import { type SchemaForm, useSchemaForm } from '@/hooks/writes/use-schema-form';
import { ApiError } from '@/lib/api/failures';
import { fetchDetail } from '@/lib/copy/details';

export interface TermsChange {
  seen: Offer;
  current: Offer;
  requestedKg: number;
}

interface OrderFormState {
  form: SchemaForm<FormText<OrderRequest>, OrderRequest>;
  /** The terms on screen, and the only ones that an order is ever sent on. */
  terms: Offer;
  /** While there is one, submitting orders on its new terms. */
  change: TermsChange | null;
  /** Takes the new terms onto the form without ordering. */
  dismissChange: () => void;
}

export function useOrderForm(offer: Offer): OrderFormState {
  const words = useWords();
  const toast = useToast();
  const { unsettled, create } = usePlaceOrder(offer.id);
  // Held still from the first keystroke, so that a price cannot move under the thumb.
  const [terms, setTerms] = useState(offer);
  const [change, setChange] = useState<TermsChange | null>(null);

  async function place({ requestedKg, message }: OrderRequest): Promise<void> {
    const seen = change?.current ?? terms;
    setTerms(seen);
    setChange(null);
    try {
      const order = await create({
        offerId: offer.id,
        requestedKg,
        message,
        termsVersion: seen.termsVersion,
      });
      // The date is no term, so the server takes the order even if it has just moved. The buyer is told.
      const date = order.offer.availableFrom;
      const moved = date === offer.availableFrom ? '' : `\n${words.availability(date)}`;
      toast(words.t('orderForm.sent') + moved);
      router.dismissTo('/my-orders?tab=underReview');
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'offer_changed')) throw error;
      const current = await fetchDetail('offers', offer.id);
      if (changedTerms(seen, current).length > 0) return setChange({ seen, current, requestedKg });
      // Nothing differs from the screen: they changed and changed back, or the try that was refused was an old one.
      setTerms(current);
      throw error;
    }
  }

  const form = useSchemaForm({
    schema: orderForm(offer),
    initial: { requestedKg: words.editable(unsettled?.requestedKg ?? ''), message: unsettled?.message ?? '' },
    unsettled,
    save: place,
  });
  if (!form.dirty && !form.locked && offer.termsVersion > terms.termsVersion) setTerms(offer);

  function dismissChange(): void {
    if (change) setTerms(change.current);
    setChange(null);
  }
  return { form, terms, change, dismissChange };
}
