import {
  changedTerms,
  type FormText,
  type Offer,
  orderForm,
  type OrderRequest,
} from '@poultry-market/domain';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useToast } from '@/components/ui/toast';
import { useWords } from '@/context/language';
import { fetchOffer } from '@/hooks/use-offers';
import { usePlaceOrder } from '@/hooks/use-orders';
import { type SchemaForm, useSchemaForm } from '@/hooks/use-schema-form';
import { ApiError } from '@/lib/failures';

export interface TermsChange {
  seen: Offer;
  current: Offer;
  requestedKg: number;
}

interface OrderFormState {
  form: SchemaForm<FormText<OrderRequest>, OrderRequest>;
  /** The terms on screen, and the only ones that an order is ever sent on. */
  terms: Offer;
  change: TermsChange | null;
  /** Takes the changed terms onto the screen; with `send`, orders on them too. */
  resolveChange: (send: boolean) => void;
}

export function useOrderForm(offer: Offer): OrderFormState {
  const words = useWords();
  const toast = useToast();
  const { unsettled, create } = usePlaceOrder(offer.id);
  // Held still while the offer refreshes behind it, so a price cannot move under the thumb.
  const [terms, setTerms] = useState(offer);
  // The same, for a save that starts before the next render.
  const agreed = useRef(offer);
  const [change, setChange] = useState<TermsChange | null>(null);

  function agreeTo(next: Offer): void {
    agreed.current = next;
    setTerms(next);
  }

  async function place({ requestedKg, message }: OrderRequest): Promise<void> {
    const seen = agreed.current;
    try {
      await create({ offerId: offer.id, requestedKg, message, termsVersion: seen.termsVersion });
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'offer_changed')) throw error;
      const current = await fetchOffer(offer.id);
      if (changedTerms(seen, current).length > 0) return setChange({ seen, current, requestedKg });
      // Nothing differs from the screen: they changed and changed back, or the try that was refused was an old one.
      agreeTo(current);
      throw error;
    }
    toast(words.t('orderForm.sent'));
    router.dismissTo('/my-orders?tab=underReview');
  }

  const form = useSchemaForm({
    schema: orderForm(offer),
    initial: { requestedKg: words.editable(unsettled?.requestedKg ?? ''), message: unsettled?.message ?? '' },
    unsettled,
    save: place,
  });

  function resolveChange(send: boolean): void {
    if (change) agreeTo(change.current);
    setChange(null);
    if (send) form.submit();
  }
  return { form, terms, change, resolveChange };
}
