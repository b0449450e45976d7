import { changedTerms, type Offer, orderTotal, type TermField } from '@poultry-market/domain';
import type { ReactElement } from 'react';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { TriangleAlert } from '@/components/ui/icons';
import { FactRow, Section } from '@/components/ui/layout';
import { useWords } from '@/context/language';
import type { Submission } from '@/hooks/writes/use-attempt';

interface TermsChangedSheetProps {
  seen: Offer;
  current: Offer;
  requestedKg: number;
  submission: Submission;
  onClose: () => void;
}

export function TermsChangedSheet({
  seen,
  current,
  requestedKg,
  submission,
  onClose,
}: TermsChangedSheetProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const terms: Record<TermField | 'total', { title: string; of: (offer: Offer) => string }> = {
    pricePerKgMad: { title: t('offer.price'), of: (offer) => words.money(offer.pricePerKgMad) },
    avgWeightKg: { title: t('offer.avgWeight'), of: (offer) => words.weight(offer.avgWeightKg) },
    scaleType: { title: t('offer.scale'), of: (offer) => words.scale(offer.scaleType) },
    region: { title: t('offer.region'), of: (offer) => words.region(offer.region) },
    total: {
      title: t('order.total'),
      of: (offer) => words.money(orderTotal(requestedKg, offer.pricePerKgMad)),
    },
  };
  const changed = changedTerms(seen, current);
  const shown = changed.includes('pricePerKgMad') ? [...changed, 'total' as const] : changed;
  return (
    <ConfirmSheet
      title={t('errors.offer_changed')}
      icon={TriangleAlert}
      tone="warning"
      confirmLabel={t('orderForm.acceptTerms')}
      submission={submission}
      onClose={onClose}
    >
      {shown.map((term) => (
        <Section key={term} title={terms[term].title}>
          <FactRow label={t('orderForm.before')} value={terms[term].of(seen)} />
          <FactRow label={t('orderForm.now')} value={terms[term].of(current)} />
        </Section>
      ))}
    </ConfirmSheet>
  );
}
