import type { Offer, OfferStatus } from '@poultry-market/domain';
import type { ReactElement } from 'react';
import { Badge, type BadgeLook, lookOf } from '@/components/ui/badge';
import { CircleCheck, Lock, Pause } from '@/components/ui/icons';
import { useWords } from '@/context/language';

const LOOKS: Record<OfferStatus, BadgeLook> = {
  active: { tone: 'primary', icon: CircleCheck },
  paused: { tone: 'warning', icon: Pause },
  closed: { tone: 'muted', icon: Lock },
};

export function OfferBadge({ offer }: { offer: Pick<Offer, 'status' | 'remainingKg'> }): ReactElement {
  const words = useWords();
  const status = words.offerStatus(offer.status);
  return (
    <Badge
      {...lookOf(LOOKS, offer.status)}
      label={offer.remainingKg === 0 ? `${status} · ${words.t('rejectReasons.sold_out')}` : status}
    />
  );
}
