import type { OrderStatus, Role } from '@poultry-market/domain';
import type { ReactElement } from 'react';
import { Badge, type BadgeLook } from '@/components/ui/badge';
import { Ban, CheckCheck, CircleCheck, CircleX, Clock } from '@/components/ui/icons';
import { useWords } from '@/context/language';
import { useTrader } from '@/hooks/account/use-account';
import type { Wording } from '@/lib/i18n/wording';

export const ORDER_LOOKS: Record<OrderStatus, BadgeLook> = {
  pending: { tone: 'warning', icon: Clock },
  accepted: { tone: 'primary', icon: CircleCheck },
  rejected: { tone: 'danger', icon: CircleX },
  cancelled: { tone: 'muted', icon: Ban },
  completed: { tone: 'info', icon: CheckCheck },
};

export function orderStatusName(status: OrderStatus, role: Role | null, { t }: Wording): string {
  return t(
    status === 'pending' && role === 'wholesaler' ? 'orderStatuses.underReview' : `orderStatuses.${status}`,
  );
}

export function OrderBadge({ status }: { status: OrderStatus }): ReactElement {
  return <Badge {...ORDER_LOOKS[status]} label={orderStatusName(status, useTrader().role, useWords())} />;
}
