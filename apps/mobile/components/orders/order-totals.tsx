import type { Order } from '@poultry-market/domain';
import type { ReactElement } from 'react';
import { BigFigure, TotalsPanel } from '@/components/ui/metrics';
import { useWords } from '@/context/language';

type Totals = Pick<Order, 'requestedKg' | 'totalMad' | 'unitPriceMad'> &
  Partial<Pick<Order, 'loadedKg' | 'dueMad'>> & { offer: Pick<Order['offer'], 'avgWeightKg'> };

/** The kilos and the amount: as weighed, beside what was ordered, once there is a weight. */
export function OrderTotals({ order }: { order: Totals }): ReactElement {
  const words = useWords();
  const { t } = words;
  const { requestedKg, loadedKg, dueMad } = order;
  const price = words.price(order.unitPriceMad);
  return loadedKg != null && dueMad ? (
    <TotalsPanel>
      <BigFigure
        compact
        label={t('weighing.weighed')}
        value={words.kg(loadedKg)}
        detail={t('order.orderedWas', { kg: words.kg(requestedKg) })}
      />
      <BigFigure compact label={t('weighing.due')} value={words.money(dueMad)} detail={price} />
    </TotalsPanel>
  ) : (
    <TotalsPanel>
      <BigFigure
        compact
        label={t('metrics.quantity')}
        value={words.kg(requestedKg)}
        detail={words.birds(requestedKg, order.offer.avgWeightKg)}
      />
      <BigFigure compact label={t('order.total')} value={words.money(order.totalMad)} detail={price} />
    </TotalsPanel>
  );
}
