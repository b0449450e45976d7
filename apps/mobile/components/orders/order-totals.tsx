import type { Order } from '@poultry-market/domain';
import type { ReactElement } from 'react';
import { BigFigure, TotalsPanel } from '@/components/ui/metrics';
import { useWords } from '@/context/language';

type Totals = Pick<Order, 'requestedKg' | 'totalMad' | 'unitPriceMad'> & {
  offer: Pick<Order['offer'], 'avgWeightKg'>;
};

export function OrderTotals({ order }: { order: Totals }): ReactElement {
  const words = useWords();
  return (
    <TotalsPanel>
      <BigFigure
        compact
        label={words.t('metrics.quantity')}
        value={words.kg(order.requestedKg)}
        detail={words.birds(order.requestedKg, order.offer.avgWeightKg)}
      />
      <BigFigure
        compact
        label={words.t('order.total')}
        value={words.money(order.totalMad)}
        detail={words.price(order.unitPriceMad)}
      />
    </TotalsPanel>
  );
}
