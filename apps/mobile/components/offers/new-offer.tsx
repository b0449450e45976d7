import { type Offer, offerForm, type OfferFormText } from '@poultry-market/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/notice';
import { useWords } from '@/context/language';
import { useTrader } from '@/hooks/account/use-account';
import { useSchemaForm } from '@/hooks/writes/use-schema-form';
import { useWrite } from '@/hooks/writes/use-write';
import { today } from '@/lib/device/plain-date';
import { offerAsTyped, OfferForm } from './offer-form';

/** Blank, or filled in from an earlier offer to post it again. */
export function NewOfferForm({ earlier }: { earlier?: Offer }): ReactElement {
  const words = useWords();
  const { t } = words;
  const { homeRegion } = useTrader();
  const write = useWrite('postOffer', '', ({ wasUnknown, resultId }) =>
    wasUnknown ? router.replace(`/offer/${resultId}`) : router.dismissTo('/my-offers?tab=active'),
  );

  function initial(): OfferFormText {
    const availableFrom = earlier && earlier.availableFrom > today() ? earlier.availableFrom : today();
    if (earlier) return offerAsTyped({ ...earlier, availableFrom }, words);
    return {
      avgWeightKg: '',
      totalKg: '',
      pricePerKgMad: '',
      scaleType: '',
      region: homeRegion ?? '',
      availableFrom,
      label: '',
      note: '',
      unit: 'kg',
    };
  }

  const form = useSchemaForm({
    schema: offerForm(today()),
    initial: initial(),
    follows: true,
    progress: write,
    save: write.submit,
  });
  const warning = earlier && earlier.status !== 'closed' && (
    <Notice
      tone="warning"
      title={t(`offerForm.firstStays.${earlier.status}`, { kg: words.kg(earlier.remainingKg) })}
      text={t('offerForm.firstStaysAdvice')}
    />
  );
  return <OfferForm form={form} warning={warning} saveLabel={t('offerForm.post')} />;
}
