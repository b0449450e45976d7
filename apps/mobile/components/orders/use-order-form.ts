import {
  comesTooEarly,
  fitsStock,
  type FormText,
  type Offer,
  type Order,
  orderForm,
  type OrderRequest,
  pickupProblem,
} from '@poultry-market/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useWords } from '@/context/language';
import { useView } from '@/hooks/copy/use-view';
import { type SchemaForm, useSchemaForm } from '@/hooks/writes/use-schema-form';
import { useWrite } from '@/hooks/writes/use-write';
import { hasCode } from '@/lib/api/failures';
import { type MovedTerm, movedTerms, termsIn } from './moved-terms';

interface OrderFormState {
  form: SchemaForm<FormText<OrderRequest>, OrderRequest>;
  /** The offer as it was when the form opened, or when the buyer was last asked about a change. */
  seen: Offer;
  moved: MovedTerm[];
  /** The kilos about which the buyer is being asked. Submitting then orders them on the new terms. */
  askingKg: number | null;
  /** Takes the new terms onto the form without ordering. */
  dismissQuestion: () => void;
}

/** Blank, or what an earlier order on the offer asked for. */
function whatStillFits(earlier: Order | undefined, offer: Offer): FormText<OrderRequest> {
  const { requestedKg, pickupAt, message } = earlier ?? {};
  return {
    requestedKg: requestedKg && fitsStock(requestedKg, offer) ? String(requestedKg) : '',
    pickupAt: pickupAt && !pickupProblem(pickupAt, offer.availableFrom, Date.now()) ? pickupAt : '',
    message: message ?? '',
  };
}

export function useOrderForm(offer: Offer, earlierId?: string): OrderFormState {
  const earlier = useView(({ orders }) => orders.find(({ id }) => id === earlierId));
  const write = useWrite(
    'placeOrder',
    offer.id,
    ({ wasUnknown, resultId }) =>
      // By now it may have its answer, and be in another tab.
      wasUnknown ? router.replace(`/order/${resultId}`) : router.dismissTo('/my-orders?tab=underReview'),
    termsIn(offer),
  );
  const [seen, setSeen] = useState<Offer>({ ...offer, ...termsIn(write.draft) });
  const moved = movedTerms(seen, offer, useWords());
  const [confirmed, setConfirmed] = useState<OrderRequest | null>(null);
  const [asking, setAsking] = useState(false);

  // The question is only worth asking while the order could follow it. Otherwise the form says why not.
  const canAsk =
    moved.length > 0 &&
    confirmed !== null &&
    offer.status === 'active' &&
    fitsStock(confirmed.requestedKg, offer) &&
    !comesTooEarly(confirmed.pickupAt, offer.availableFrom);
  const askingKg = canAsk && (asking || hasCode(write.error, 'offer_changed')) ? confirmed.requestedKg : null;
  if (asking !== (askingKg !== null)) setAsking(!asking);

  const form = useSchemaForm({
    schema: orderForm(offer, Date.now),
    initial: whatStillFits(earlier, offer),
    checkedAgainst: `${offer.remainingKg} ${offer.availableFrom}`,
    progress: write,
    save(request) {
      setConfirmed(request);
      if (moved.length > 0 && askingKg === null) return setAsking(true);
      const { id: offerId, termsVersion, availableFrom } = offer;
      write.submit({ ...request, offerId, termsVersion, availableFrom });
    },
  });

  function dismissQuestion(): void {
    setSeen(offer);
    write.clear();
  }
  // The moved terms themselves say it better.
  const error = moved.length > 0 && hasCode(form.error, 'offer_changed') ? null : form.error;
  return {
    form: { ...form, error, canRetry: form.canRetry && moved.length === 0 },
    seen,
    moved,
    askingKg,
    dismissQuestion,
  };
}
