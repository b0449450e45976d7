import type { Offer, OfferStatus } from '@poultry-market/domain';
import type { ReactElement } from 'react';
import { Badge, type BadgeLook } from '@/components/ui/badge';
import { CircleCheck, Lock, Pause } from '@/components/ui/icons';
import { useWords } from '@/context/language';

const LOOKS: Record<OfferStatus, BadgeLook> = {
  active: { tone: 'primary', icon: CircleCheck },
  paused: { tone: 'warning', icon: Pause },
  closed: { tone: 'muted', icon: Lock },
};

export function OfferBadge({ offer }: { offer: Pick<Offer, 'status' | 'remainingKg'> }): ReactElement {
  const { t } = useWords();
  const status = t(`offerStatuses.${offer.status}`);
  return (
    <Badge
      {...LOOKS[offer.status]}
      label={offer.remainingKg === 0 ? `${status} · ${t('rejectReasons.sold_out')}` : status}
    />
  );
}
