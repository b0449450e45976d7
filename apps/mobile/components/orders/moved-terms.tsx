import { isOneOf, type Offer, orderTotal, TERM_FIELDS } from '@poultry-market/domain';
import type { ReactElement } from 'react';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { TriangleAlert } from '@/components/ui/icons';
import { FactRow, Section } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useWords } from '@/context/language';
import type { Submission } from '@/hooks/writes/submission';
import type { Wording } from '@/lib/i18n/wording';
import { OrderTotals } from './order-totals';

const AGREED = [...TERM_FIELDS, 'availableFrom'] as const;

/** Those of a buyer's terms that an offer, or the draft of an order on it, holds. */
export function termsIn(source: object = {}): Partial<Offer> {
  return Object.fromEntries(Object.entries(source).filter(([field]) => isOneOf(AGREED, field)));
}

export interface MovedTerm {
  title: string;
  before: string;
  now: string;
}

/** What a buyer agrees to, where it differs between the offer that they saw and the offer as it is. */
export function movedTerms(seen: Offer, current: Offer, words: Wording): MovedTerm[] {
  const { t } = words;
  const terms: Record<(typeof AGREED)[number], [title: string, of: (offer: Offer) => string]> = {
    pricePerKgMad: [t('offer.price'), (offer) => words.money(offer.pricePerKgMad)],
    avgWeightKg: [t('offer.avgWeight'), (offer) => words.weight(offer.avgWeightKg)],
    scaleType: [t('offer.scale'), (offer) => words.scale(offer.scaleType)],
    region: [t('offer.region'), (offer) => words.region(offer.region)],
    availableFrom: [t('offer.availableFrom'), (offer) => words.date(offer.availableFrom)],
  };
  return AGREED.filter((field) => seen[field] !== current[field]).map((field) => {
    const [title, of] = terms[field];
    return { title, before: of(seen), now: of(current) };
  });
}

export function MovedTermsNotice({ moved }: { moved: MovedTerm[] }): ReactElement | null {
  const { t } = useWords();
  const lines = moved.map(({ title, before, now }) => t('orderForm.moved', { title, before, now }));
  return moved.length === 0 ? null : (
    <Notice tone="warning" title={t('errors.offer_changed')} text={lines.join('\n')} urgent />
  );
}

interface MovedTermsSheetProps {
  seen: Offer;
  current: Offer;
  requestedKg: number;
  submission: Submission;
  onClose: () => void;
}

export function MovedTermsSheet({
  seen,
  current,
  requestedKg,
  ...sheet
}: MovedTermsSheetProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const [before, now] = [
    orderTotal(requestedKg, seen.pricePerKgMad),
    orderTotal(requestedKg, current.pricePerKgMad),
  ];
  const moved = movedTerms(seen, current, words);
  if (before !== now)
    moved.push({ title: t('order.total'), before: words.money(before), now: words.money(now) });
  return (
    <ConfirmSheet
      {...sheet}
      title={t('errors.offer_changed')}
      icon={TriangleAlert}
      tone="warning"
      confirmLabel={t('orderForm.acceptTerms')}
      terms={JSON.stringify(moved)}
    >
      {moved.map((term) => (
        <Section key={term.title} title={term.title}>
          <FactRow label={t('orderForm.before')} value={term.before} />
          <FactRow label={t('orderForm.now')} value={term.now} />
        </Section>
      ))}
      <Text variant="section">{words.name(current.farmer)}</Text>
      <OrderTotals
        order={{ requestedKg, totalMad: now, unitPriceMad: current.pricePerKgMad, offer: current }}
      />
    </ConfirmSheet>
  );
}
