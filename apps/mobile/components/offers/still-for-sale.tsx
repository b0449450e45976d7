import type { Offer } from '@poultry-market/domain';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Check } from '@/components/ui/icons';
import { CardFooter } from '@/components/ui/layout';
import { ProgressNotice } from '@/components/ui/notice';
import { SubmitButton } from '@/components/ui/submit-button';
import { useWords } from '@/context/language';
import { useWrite } from '@/hooks/writes/use-write';
import { useOfferSheet } from './offer-sheet-host';

export function StillForSale({ offer }: { offer: Offer }): ReactElement {
  const { t } = useWords();
  const write = useWrite('confirmOffer', offer.id);
  const openSheet = useOfferSheet();
  return (
    <>
      <CardFooter text={t('offer.stillForSale')} asking>
        <Button
          writes
          compact
          variant="outline"
          label={t('offer.notForSale')}
          onPress={() => openSheet('close', offer.id)}
        />
        <SubmitButton
          compact
          icon={Check}
          label={t('offer.forSale')}
          submission={{ ...write, submit: () => write.submit(undefined) }}
        />
      </CardFooter>
      <ProgressNotice progress={write} />
    </>
  );
}
