import type { OrderStatus } from '@poultry-market/domain';
import type { ReactElement } from 'react';
import { ListScreen } from '@/components/navigation/list-screen';
import { ClipboardList } from '@/components/ui/icons';
import { PagedList } from '@/components/ui/paged-list';
import { Segments } from '@/components/ui/segments';
import { EmptyState } from '@/components/ui/states';
import { useWords } from '@/context/language';
import { useList } from '@/hooks/copy/use-list';
import { useView } from '@/hooks/copy/use-view';
import { useTabParam } from '@/hooks/navigation/use-tab-param';
import { countOrders, ordersList } from '@/lib/copy/lists';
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
  const list = useList(ordersList({ statuses: TAB_STATUSES[tab] }));
  const counts = useView((view) => tabs.map((value) => countOrders(view, TAB_STATUSES[value])));
  const segments = tabs.map((value, index) => ({
    value,
    label: t(`orderTabs.${value}`),
    count: counts[index],
  }));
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
  const list = useList(ordersList({ offerId, statuses: TAB_STATUSES.pending }));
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
