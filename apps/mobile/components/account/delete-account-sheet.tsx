import type { Role } from '@poultry-market/domain';
import type { ReactElement } from 'react';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Trash2 } from '@/components/ui/icons';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useWords } from '@/context/language';
import { useCounts } from '@/hooks/account/use-account';
import { useWrite } from '@/hooks/writes/use-write';

export function DeleteAccountSheet({ role, onClose }: { role: Role; onClose: () => void }): ReactElement {
  const { t } = useWords();
  const deletion = useWrite('deleteAccount');
  const accepted = useCounts()?.orders.accepted ?? 0;
  return (
    <ConfirmSheet
      title={t('deletion.title')}
      icon={Trash2}
      tone="danger"
      confirmLabel={t('deletion.confirm')}
      submission={{ ...deletion, submit: () => deletion.submit(undefined) }}
      onClose={onClose}
    >
      {accepted > 0 && (
        <Notice
          tone="warning"
          title={t('deletion.accepted', { count: accepted })}
          text={t('deletion.acceptedAdvice')}
        />
      )}
      <Text>{t(`deletion.${role}`)}</Text>
      <Text>{t('deletion.erased')}</Text>
    </ConfirmSheet>
  );
}
