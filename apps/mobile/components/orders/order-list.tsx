import { ORDER_STATUSES, type OrderStatus } from '@poultry-market/domain';
import type { ReactElement } from 'react';
import { ListScreen } from '@/components/navigation/list-screen';
import { ClipboardList } from '@/components/ui/icons';
import { PagedList } from '@/components/ui/paged-list';
import { Segments } from '@/components/ui/segments';
import { EmptyState } from '@/components/ui/states';
import { useWords } from '@/context/language';
import { useCounts } from '@/hooks/account/use-account';
import { useOrders } from '@/hooks/orders/use-orders';
import { useTabParam } from '@/hooks/navigation/use-tab-param';
import { OrderCard } from './order-card';

const TAB_STATUSES = {
  pending: ['pending'],
  underReview: ['pending'],
  accepted: ['accepted'],
  rejected: ['rejected'],
  completed: ['completed'],
  closed: ['completed', 'cancelled'],
  all: undefined,
} as const satisfies Record<string, readonly OrderStatus[] | undefined>;

type OrderTab = keyof typeof TAB_STATUSES;

interface OrderListProps {
  title: string;
  tabs: readonly [OrderTab, ...OrderTab[]];
  emptyHint: string;
}

export function OrderList({ title, tabs, emptyHint }: OrderListProps): ReactElement {
  const { t } = useWords();
  const [tab, setTab] = useTabParam(tabs);
  const list = useOrders({ statuses: TAB_STATUSES[tab] });
  const counts = useCounts()?.orders;

  const segments = tabs.map((value) => {
    const statuses: readonly OrderStatus[] = TAB_STATUSES[value] ?? ORDER_STATUSES;
    return {
      value,
      label: t(`orderTabs.${value}`),
      count: counts && statuses.reduce((sum, status) => sum + counts[status], 0),
    };
  });
  return (
    <ListScreen title={title} list={list}>
      <PagedList
        list={list}
        row={OrderCard}
        header={<Segments as="tab" label={title} segments={segments} selected={tab} onSelect={setTab} />}
        empty={<EmptyState icon={ClipboardList} title={t('orders.empty')} hint={emptyHint} />}
      />
    </ListScreen>
  );
}

/** The orders that hold one offer's terms. */
export function PendingOrders({ offerId }: { offerId: string }): ReactElement {
  const { t } = useWords();
  const list = useOrders({ offerId, statuses: TAB_STATUSES.pending });
  return (
    <ListScreen title={t('orders.pendingTitle')} list={list} back>
      <PagedList
        list={list}
        row={OrderCard}
        empty={<EmptyState icon={ClipboardList} title={t('orders.allAnswered')} />}
      />
    </ListScreen>
  );
}
