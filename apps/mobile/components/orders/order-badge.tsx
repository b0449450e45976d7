import type { OrderStatus } from '@poultry-market/domain';
import type { ReactElement } from 'react';
import { Badge, type BadgeLook, lookOf } from '@/components/ui/badge';
import { Ban, CheckCheck, CircleCheck, CircleX, Clock } from '@/components/ui/icons';
import { useWords } from '@/context/language';
import { useTrader } from '@/hooks/account/use-account';

interface Standing {
  status: OrderStatus;
  loadedKg?: number | null;
}

export const ORDER_LOOKS: Record<OrderStatus, BadgeLook> = {
  pending: { tone: 'warning', icon: Clock },
  accepted: { tone: 'primary', icon: CircleCheck },
  rejected: { tone: 'danger', icon: CircleX },
  cancelled: { tone: 'muted', icon: Ban },
  completed: { tone: 'info', icon: CheckCheck },
};

const NOT_COLLECTED: BadgeLook = { tone: 'muted', icon: Ban };

export function orderLook({ status, loadedKg }: Standing): BadgeLook {
  return loadedKg === 0 ? NOT_COLLECTED : lookOf(ORDER_LOOKS, status);
}

/** `own` says whose it is, on the card of an offer. */
export function OrderBadge({ own, ...order }: Standing & { own?: boolean }): ReactElement {
  const words = useWords();
  const status = words.orderStatus(order, useTrader().role);
  return (
    <Badge
      {...orderLook(order)}
      label={own ? words.t(order.status === 'pending' ? 'browse.ordered' : 'browse.secured') : status}
    />
  );
}
