import { type FormText, type NewOffer, type Offer, offerForm } from '@poultry-market/domain';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useToast } from '@/components/ui/toast';
import { useWords } from '@/context/language';
import { useTrader } from '@/hooks/account/use-account';
import { usePostOffer } from '@/hooks/offers/use-offers';
import { useSchemaForm } from '@/hooks/writes/use-schema-form';
import { today } from '@/lib/device/plain-date';
import { offerAsTyped, OfferForm } from './offer-form';

/** Blank, or filled in from an earlier offer to post it again. */
export function NewOfferForm({ earlier }: { earlier?: Offer }): ReactElement {
  const words = useWords();
  const toast = useToast();
  const { homeRegion } = useTrader();
  const { unsettled, create } = usePostOffer();
  const [restored] = useState(unsettled);

  function initial(): FormText<NewOffer> {
    if (restored) return offerAsTyped(restored, words);
    const availableFrom = earlier && earlier.availableFrom > today() ? earlier.availableFrom : today();
    if (earlier) return offerAsTyped({ ...earlier, availableFrom }, words);
    return {
      avgWeightKg: '',
      totalKg: '',
      pricePerKgMad: '',
      scaleType: '',
      region: homeRegion ?? '',
      availableFrom,
      note: '',
    };
  }

  const form = useSchemaForm({
    schema: offerForm(today()),
    initial: initial(),
    follows: unsettled === null,
    unsettled,
    save: async (offer) => {
      await create(offer);
      toast(words.t('offerForm.posted'));
      router.dismissTo('/my-offers?tab=active');
    },
  });
  return <OfferForm form={form} />;
}
