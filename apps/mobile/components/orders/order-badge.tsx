import type { OrderStatus } from '@poultry-market/domain';
import type { ReactElement } from 'react';
import { Badge, type BadgeLook, lookOf } from '@/components/ui/badge';
import { Ban, CheckCheck, CircleCheck, CircleX, Clock } from '@/components/ui/icons';
import { useWords } from '@/context/language';
import { useTrader } from '@/hooks/account/use-account';

export const ORDER_LOOKS: Record<OrderStatus, BadgeLook> = {
  pending: { tone: 'warning', icon: Clock },
  accepted: { tone: 'primary', icon: CircleCheck },
  rejected: { tone: 'danger', icon: CircleX },
  cancelled: { tone: 'muted', icon: Ban },
  completed: { tone: 'info', icon: CheckCheck },
};

export function OrderBadge({ status }: { status: OrderStatus }): ReactElement {
  return <Badge {...lookOf(ORDER_LOOKS, status)} label={useWords().orderStatus(status, useTrader().role)} />;
}
