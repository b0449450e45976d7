import { type Order, type OrderStatus, sumOrders } from '@poultry-market/domain';
import { createContext, memo, type ReactElement, use, useEffect, useMemo } from 'react';
import { ListScreen } from '@/components/navigation/list-screen';
import { ClipboardList } from '@/components/ui/icons';
import { Spread } from '@/components/ui/layout';
import { PagedList } from '@/components/ui/paged-list';
import { Segments } from '@/components/ui/segments';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useNow } from '@/context/clock';
import { useWords } from '@/context/language';
import { useTrader } from '@/hooks/account/use-account';
import { type Paged, useList } from '@/hooks/copy/use-list';
import { useView } from '@/hooks/copy/use-view';
import { useTabParam } from '@/hooks/navigation/use-tab-param';
import { countOrders, ordersList } from '@/lib/copy/lists';
import { byClosingDay, byNight, type GroupedOrder, type OrderGroup } from '@/lib/copy/order-groups';
import { GroupHeading } from './group-heading';
import { ListedStatus, OrderCard } from './order-card';
import { OrderSheetHost } from './order-sheet-host';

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

const ListContext = createContext<Paged<Order> | null>(null);

/** A day's sum is over all its orders, so a day that is cut off by the end of a page asks for the next. */
function RestOfDay(): null {
  const list = use(ListContext);
  useEffect(() => {
    if (!list?.moreFailed) list?.loadMore();
  }, [list]);
  return null;
}

function Heading({ group: { by, date, deals } }: { group: OrderGroup }): ReactElement {
  const words = useWords();
  const now = useNow();
  const titles =
    date === null
      ? { title: words.t('pickup.none') }
      : by === 'night'
        ? { title: words.night(date, now), datedTitle: words.datedNight(date) }
        : { title: words.day(date), datedTitle: words.date(date) };
  return (
    <>
      <GroupHeading {...titles} deals={deals} />
      {deals === undefined && <RestOfDay />}
    </>
  );
}

const GroupedCard = memo(function GroupedCard({ item }: { item: GroupedOrder }): ReactElement {
  return (
    <>
      {item.group && <Heading group={item.group} />}
      <OrderCard item={item} />
    </>
  );
});

/** How far a buyer's trucks are filled, and how far they may be. */
function TruckLoad(): ReactElement | null {
  const words = useWords();
  const [secured = 0, waiting = 0] = useView((view) =>
    (['accepted', 'pending'] as const).map(
      (status) => sumOrders(ordersList({ statuses: [status] }).select(view)).kg,
    ),
  );
  return secured + waiting === 0 ? null : (
    <Spread>
      <Text variant="label" color="primary" className="max-w-full">
        {words.t('orders.secured', { kg: words.kg(secured) })}
      </Text>
      <Text variant="label" color="warning" className="max-w-full">
        {words.t('orders.waiting', { kg: words.kg(waiting) })}
      </Text>
    </Spread>
  );
}

interface OrderListProps {
  title: string;
  tabs: readonly [OrderTab, ...OrderTab[]];
  emptyHint: string;
}

export function OrderList({ title, tabs, emptyHint }: OrderListProps): ReactElement {
  const { t } = useWords();
  const [tab, setTab] = useTabParam(tabs);
  const statuses: readonly OrderStatus[] | undefined = TAB_STATUSES[tab];
  const list = useList(ordersList({ statuses }));
  const { items, edge } = list;
  const grouped = useMemo(() => {
    if (tab === 'accepted') return byNight(items);
    return tab === 'completed' || tab === 'closed' ? byClosingDay(items, edge) : items;
  }, [tab, items, edge]);

  const counts = useView((view) => tabs.map((value) => countOrders(view, TAB_STATUSES[value])));
  const segments = tabs.map((value, index) => ({
    value,
    label: t(`orderTabs.${value}`),
    count: counts[index],
  }));
  const showsLoad = useTrader().role === 'wholesaler' && (tab === 'underReview' || tab === 'accepted');
  return (
    <ListScreen
      title={title}
      list={list}
      controls={<Segments as="tab" label={title} segments={segments} selected={tab} onSelect={setTab} />}
    >
      <OrderSheetHost>
        <ListContext value={list}>
          <ListedStatus value={statuses?.length === 1 ? statuses[0] : undefined}>
            <PagedList
              key={tab}
              list={{ ...list, items: grouped }}
              row={GroupedCard}
              header={showsLoad && <TruckLoad />}
              empty={<EmptyState icon={ClipboardList} title={t('orders.empty')} hint={emptyHint} />}
            />
          </ListedStatus>
        </ListContext>
      </OrderSheetHost>
    </ListScreen>
  );
}

/** The orders that hold one offer's terms. */
export function PendingOrders({ offerId }: { offerId: string }): ReactElement {
  const { t } = useWords();
  const list = useList(ordersList({ offerId, statuses: TAB_STATUSES.pending }));
  return (
    <ListScreen title={t('orders.pendingTitle')} list={list} back>
      <OrderSheetHost>
        <ListedStatus value="pending">
          <PagedList
            list={list}
            row={OrderCard}
            empty={<EmptyState icon={ClipboardList} title={t('orders.allAnswered')} />}
          />
        </ListedStatus>
      </OrderSheetHost>
    </ListScreen>
  );
}
