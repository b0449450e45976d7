import type { NewOffer, NewOrder, Role } from '@poultry-market/domain';
import type { View } from '../copy/view';
import type { WriteKind } from '../writes/kinds';
import type { Write } from '../writes/write';
import type { Wording } from './wording';

const SHARED_WORDS = {
  editOffer: 'changeOffer',
  updateOffer: 'changeOffer',
  pauseOrResume: 'changeOffer',
  onboard: 'editProfile',
  reportOffer: 'report',
  reportOrder: 'report',
} as const satisfies Partial<Record<WriteKind, string>>;

type WordsKey = Exclude<WriteKind, keyof typeof SHARED_WORDS> | 'changeOffer';

export function writeTitle({ kind, state, subject }: Write, { offers }: View, { t }: Wording): string {
  if (state === 'sending' || state === 'unknown') return t(`writes.${state}`);
  const key = (SHARED_WORDS[kind as keyof typeof SHARED_WORDS] ?? kind) as WordsKey;
  if (state !== 'done') return t(`writes.${key}.failed`);
  const closed = key === 'changeOffer' && offers.find(({ id }) => id === subject)?.status === 'closed';
  return t(`writes.${closed ? 'closeOffer' : key}.done`);
}

/** What a write was about, for a user who has since moved on. */
export function writeSubject(
  { kind, subject, body }: Write,
  view: View,
  role: Role | null,
  words: Wording,
): string | undefined {
  const order = view.orders.find(({ id }) => id === subject);
  const offer = view.offers.find(({ id }) => id === subject);
  if (order) return words.orderLine(order, role);
  if (kind === 'placeOrder')
    return [offer && words.name(offer.farmer), words.kg((body as NewOrder).requestedKg)]
      .filter(Boolean)
      .join(' · ');
  const terms = kind === 'postOffer' ? (body as NewOffer) : offer;
  return (
    terms && `${words.offerTitle(terms)} · ${words.kg(terms.totalKg)} · ${words.price(terms.pricePerKgMad)}`
  );
}
