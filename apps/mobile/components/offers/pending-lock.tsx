import type { Offer } from '@poultry-market/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Lock } from '@/components/ui/icons';
import { Notice } from '@/components/ui/notice';
import { useWords } from '@/context/language';

/** Says why the terms cannot change, and leads to the orders that hold them. */
export function PendingLock({ offer, onLeave }: { offer: Offer; onLeave?: () => void }): ReactElement {
  const { t } = useWords();
  function showOrders(): void {
    onLeave?.();
    router.navigate(`/offer/${offer.id}/pending`);
  }
  return (
    <Notice
      tone="warning"
      icon={Lock}
      title={t('offer.pendingOrders', { count: offer.pendingOrders ?? 0 })}
      text={t('errors.offer_has_pending_orders')}
    >
      <Button variant="outline" label={t('offer.seePending')} onPress={showOrders} />
    </Notice>
  );
}
