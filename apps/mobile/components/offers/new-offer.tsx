import { type Offer, offerForm, type OfferFormText } from '@poultry-market/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/notice';
import { useWords } from '@/context/language';
import { useTrader } from '@/hooks/account/use-account';
import { useView } from '@/hooks/copy/use-view';
import { useSchemaForm } from '@/hooks/writes/use-schema-form';
import { useWrite } from '@/hooks/writes/use-write';
import { today } from '@/lib/device/plain-date';
import { offerAsTyped, OfferForm } from './offer-form';

/** The earlier offer itself, or what looks like it posted again. */
function sellsSameBirds(offer: Offer, earlier: Offer): boolean {
  const isAlike = (['label', 'region', 'avgWeightKg'] as const).every(
    (field) => offer[field] === earlier[field],
  );
  return offer.status !== 'closed' && offer.createdAt >= earlier.createdAt && isAlike;
}

/** Blank, or filled in from an earlier offer to post it again, whole or for `kg`. */
export function NewOfferForm({ earlier, kg }: { earlier?: Offer; kg?: number }): ReactElement {
  const words = useWords();
  const { t } = words;
  const { homeRegion } = useTrader();
  const first = useView(
    ({ offers }) =>
      earlier && offers.filter((offer) => !offer.unlisted && sellsSameBirds(offer, earlier)).at(-1),
  );
  const source = earlier ? `from=${earlier.id}&kg=${kg ?? ''}` : '';
  const write = useWrite('postOffer', source, ({ wasUnknown, resultId }) =>
    wasUnknown ? router.replace(`/offer/${resultId}`) : router.dismissTo('/my-offers?tab=active'),
  );

  function initial(): OfferFormText {
    const availableFrom = earlier && earlier.availableFrom > today() ? earlier.availableFrom : today();
    if (earlier) return offerAsTyped({ ...earlier, availableFrom, totalKg: kg ?? earlier.totalKg }, words);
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
  const warning = first && first.status !== 'closed' && (
    <Notice
      tone="warning"
      title={t(`offerForm.firstStays.${first.status}`, { kg: words.kg(first.remainingKg) })}
      text={t('offerForm.firstStaysAdvice')}
    />
  );
  return <OfferForm form={form} warning={warning} saveLabel={t('offerForm.post')} />;
}
